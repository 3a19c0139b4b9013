import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/controls/TextButton';
import { AppText } from '@/components/display/AppText';
import { Entrance } from '@/components/layout/Entrance';
import { Row } from '@/components/layout/Stack';
import { palette, radius, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useDocument } from '@/hooks/useDocuments';
import { useRewardTotals } from '@/hooks/useRewards';
import { celebrationsDocument, markCelebrated } from '@/stores/rewards/celebrations';

/** Points at the badge from the first earned Stardust until the user dismisses it. */
export function StardustTooltip(): ReactNode {
  const navigation = useNavigation();
  const { stardust } = useRewardTotals();
  const { hasSeenStardustTooltip } = useDocument(celebrationsDocument);
  const marking = useAction(markCelebrated, { failureNotice: 'That didn’t save.' });
  const dismiss = (): void => marking.run({ hasSeenStardustTooltip: true });

  if (hasSeenStardustTooltip || stardust === 0) return null;
  return (
    <Entrance distance={-space.sm} style={styles.bubble}>
      <View style={styles.pointer} />
      <AppText variant="detail" color={palette.onAccent}>
        <AppText variant="detailBold" color={palette.onAccent}>
          Your first Stardust.
        </AppText>{' '}
        High scores, quests and battle wins earn more. Spend it on ring skins and card frames.
      </AppText>
      <Row gap={space.xl}>
        <TextButton
          label="Open the forge"
          color={palette.onAccent}
          onPress={() => {
            dismiss();
            navigation.navigate('Stardust');
          }}
        />
        <TextButton label="Got it" color={palette.onAccent} onPress={dismiss} />
      </Row>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  bubble: {
    marginTop: space.xs,
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: palette.stardust,
  },
  pointer: {
    position: 'absolute',
    top: -5,
    right: 76,
    width: 12,
    height: 12,
    backgroundColor: palette.stardust,
    transform: [{ rotate: '45deg' }],
  },
});
