import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Choice } from '@/components/controls/ChoiceGroup';
import { IconButton } from '@/components/controls/IconButton';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { CapsuleHeader } from '@/components/layout/CapsuleHeader';
import { Row } from '@/components/layout/Stack';
import { palette, sizes, space } from '@/constants/theme';
import type { CoachMode } from '@/domain/coach/coachMode';
import { useAction } from '@/hooks/useAction';
import { useFormatter } from '@/hooks/useEnvironment';
import { clearChat } from '@/stores/coach/chatHistory';

import { describeAllowance } from './coachText';
import type { CoachStatus } from './useCoachStatus';
import { useModeSwitch } from './useModeSwitch';

const MODE_CHOICES: Choice<CoachMode>[] = [
  { value: 'device', label: 'On phone' },
  { value: 'cloud', label: 'Cloud' },
];

function ClearChatButton(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const clearing = useAction(clearChat, { failureNotice: 'The chat couldn’t be cleared.' });
  return (
    <>
      <IconButton icon="trash-2" label="Clear chat" isPlain onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Clear this chat?"
          message="Every question and reply will be deleted from this phone. Your nights stay."
          confirmLabel="Delete messages"
          cancelLabel="Keep chat"
          onConfirm={() => {
            setIsConfirming(false);
            clearing.run();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

interface CoachHeaderProps {
  /** Null while the settings load. */
  status: CoachStatus | null;
  canClear: boolean;
}

export function CoachHeader({ status, canClear }: CoachHeaderProps): ReactNode {
  const { selectMode, consentSheet } = useModeSwitch(status?.hasConsent ?? false);
  const formatter = useFormatter();
  const isCloud = status?.mode === 'cloud';
  return (
    <>
      <CapsuleHeader icon="message-circle" title="Coach">
        {status && (
          <SegmentedControl choices={MODE_CHOICES} value={status.mode} onChange={selectMode} />
        )}
      </CapsuleHeader>
      {status && (
        <Row gap={0} style={styles.statusBar}>
          <Row gap={6} style={styles.status}>
            <Icon name={isCloud ? 'cloud' : 'lock'} size={12} color={palette.textSecondary} />
            <AppText variant="caption" color={palette.textSecondary} maxFontSizeMultiplier={1.3}>
              {isCloud ? describeAllowance(status.allowance, formatter) : 'Private. Works offline.'}
            </AppText>
          </Row>
          <View style={styles.action}>{canClear && <ClearChatButton />}</View>
        </Row>
      )}
      {consentSheet}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin takes back the header's padding, which the touch target already gives.
  statusBar: {
    minHeight: sizes.touchTarget,
    marginBottom: -space.sm,
    paddingLeft: sizes.touchTarget,
  },
  status: { flex: 1, justifyContent: 'center' },
  action: { width: sizes.touchTarget },
});
