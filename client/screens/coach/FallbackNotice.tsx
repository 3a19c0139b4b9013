import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '@/components/controls/TextButton';
import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import { Column, Row } from '@/components/layout/Stack';
import { palette, radius, space, withAlpha } from '@/constants/theme';
import type { FallbackReason } from '@/domain/coach/coachMode';
import { usePlan } from '@/hooks/usePlan';

import { FALLBACK_NOTICES } from './coachText';

/** Says why a reply or brief in cloud mode was written on the phone. */
export function FallbackNotice({ reason }: { reason: FallbackReason }): ReactNode {
  const navigation = useNavigation();
  const offersPremium = usePlan() === 'free' && reason === 'allowanceSpent';
  const { icon, message } = FALLBACK_NOTICES[reason];
  return (
    <Row style={styles.notice}>
      <Icon name={icon} size={14} color={palette.stardust} />
      <Column gap={space.sm} style={styles.text}>
        <AppText variant="caption" role="alert">
          {message}
        </AppText>
        {offersPremium && (
          <TextButton
            label="Get unlimited replies"
            color={palette.stardust}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm + 2,
    borderRadius: radius.sm,
    backgroundColor: withAlpha(palette.stardust, 0.08),
  },
  text: { flexShrink: 1 },
});
