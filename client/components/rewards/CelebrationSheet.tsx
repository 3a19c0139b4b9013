import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { palette, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useDocument } from '@/hooks/useDocuments';
import { useLevelProgress } from '@/hooks/useRewards';
import {
  celebrationsDocument,
  markCelebrated,
  selectPendingCelebration,
  type Celebration,
} from '@/stores/rewards/celebrations';
import { rewardIndexDocument } from '@/stores/rewards/rewardDocuments';

import { Emblem } from './Emblem';
import { ActionButton } from '../controls/ActionButton';
import { playHaptic } from '../controls/haptics';
import { AppText } from '../display/AppText';
import { Badge } from '../display/Badge';
import { Sheet } from '../layout/Sheet';
import { Column } from '../layout/Stack';

/** Lets the previous sheet close and the ring fill first. */
const OPENING_DELAY_MS = 900;

/** Shows each streak milestone and level-up once, while its screen is in front. */
export function CelebrationSheet(): ReactNode {
  const celebration = selectPendingCelebration(
    useDocument(celebrationsDocument),
    useDocument(rewardIndexDocument),
    useLevelProgress().level,
  );
  const isFocused = useIsFocused();
  if (!celebration || !isFocused) return null;
  return <DelayedCelebration key={JSON.stringify(celebration)} celebration={celebration} />;
}

function DelayedCelebration({ celebration }: { celebration: Celebration }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { requiredXp, isCapped } = useLevelProgress();
  // When this write fails, the sheet opens again on the next visit; the reward is already stored.
  const marking = useAction(markCelebrated);

  useEffect(() => {
    const timeout = setTimeout(() => {
      playHaptic('success');
      setIsOpen(true);
    }, OPENING_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  function closeSheet(): void {
    setIsOpen(false);
    if (celebration.kind === 'level') marking.run({ level: celebration.level });
    else marking.run({ milestoneDayCount: celebration.milestone.dayCount });
  }

  if (!isOpen) return null;
  const footer = <ActionButton label="Keep going" onPress={closeSheet} />;

  if (celebration.kind === 'level') {
    return (
      <Sheet title="Level up" onClose={closeSheet} footer={footer}>
        <Emblem color={palette.coach}>
          <AppText variant="hero">{celebration.level}</AppText>
        </Emblem>
        <AppText color={palette.textSecondary} isCentered>
          You reached level {celebration.level}.{'\n'}
          {isCapped
            ? 'That’s the top of the free plan. Quests, streaks and Stardust carry on.'
            : `The next one takes ${requiredXp} XP.`}
        </AppText>
      </Sheet>
    );
  }

  const { dayCount, stardust } = celebration.milestone;
  return (
    <Sheet title={`${dayCount}-day streak`} onClose={closeSheet} footer={footer}>
      <Emblem color={palette.stardust}>
        <AppText variant="hero">{dayCount}</AppText>
      </Emblem>
      <Column isCentered gap={space.md}>
        <Badge icon="sparkle" label={`+${stardust} Stardust`} color={palette.stardust} />
        <AppText color={palette.textSecondary} isCentered>
          For {dayCount} days in a row you logged your night and made time for your evening.
        </AppText>
      </Column>
    </Sheet>
  );
}
