import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/display/AppText';
import { SubmitButton } from '@/components/feedback/SubmitButton';
import { Sheet } from '@/components/layout/Sheet';
import { palette, space } from '@/constants/theme';
import { ADULT_AGE } from '@/domain/coach/coachMode';
import { useAction } from '@/hooks/useAction';
import { usePlan } from '@/hooks/usePlan';
import { grantCloudConsent } from '@/stores/coach/coachSettings';

import { FREE_REPLY_COUNT } from './coachText';
import { PayloadDisclosure } from './PayloadDisclosure';

export function CloudConsentSheet({ onClose }: { onClose: () => void }): ReactNode {
  const consent = useAction(grantCloudConsent, { onSuccess: onClose });
  const terms =
    usePlan() === 'premium'
      ? 'Your replies are unlimited, and each new night gets a cloud brief too.'
      : `You get ${FREE_REPLY_COUNT} free replies or briefs a week.`;
  return (
    <Sheet
      title="Use the cloud coach?"
      onClose={onClose}
      footer={
        <>
          <AppText variant="caption" color={palette.textSecondary} isCentered style={styles.age}>
            By turning it on, you confirm you are {ADULT_AGE} or older.
          </AppText>
          <SubmitButton label="Turn on cloud mode" action={consent} onPress={() => consent.run()} />
          <ActionButton label="Stay on this phone" variant="plain" onPress={onClose} />
        </>
      }
    >
      <AppText color={palette.textSecondary}>{terms} You can switch back at any time.</AppText>
      <PayloadDisclosure />
    </Sheet>
  );
}

const styles = StyleSheet.create({ age: { paddingBottom: space.xs } });
