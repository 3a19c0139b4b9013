import type { ReactNode } from 'react';

import { formatCount } from '@/domain/format/count';
import type { DateFormatter } from '@/domain/format/dateFormatter';
import { formatDuration } from '@/domain/format/duration';
import { REWARD_AMOUNTS } from '@/domain/rewards/rewards';
import type { ActivityKind } from '@/domain/routine/activities';
import type { RoutineDay } from '@/domain/routine/routineDay';
import type { ClockTime } from '@/domain/time/clockTime';
import { getRecordedTime } from '@/domain/time/timestamp';
import { useFormatter } from '@/hooks/useEnvironment';
import { useProfile } from '@/hooks/useProfile';

import { ACTIVITY_STYLES, MOOD_NAMES, STRESS_NAMES } from './routineText';
import { Badge } from '../display/Badge';
import { CheckMark } from '../display/CheckMark';
import { ListRow } from '../layout/ListRow';

interface RoutineActivityItemProps {
  kind: ActivityKind;
  day: RoutineDay;
  onOpen: (kind: ActivityKind) => void;
}

/** Null when the activity has no answer to show. */
function describeAnswers(
  { kind, day }: RoutineActivityItemProps,
  bedtimeTarget: ClockTime,
  { formatTime }: DateFormatter,
): string | null {
  if (kind === 'caffeine' && day.caffeineCups !== null) {
    if (day.lastCaffeineAt === null) return 'No caffeine today';
    return `${formatCount(day.caffeineCups, 'cup')}, last at ${formatTime(day.lastCaffeineAt)}`;
  }
  if (kind === 'stretch' && day.exerciseMin !== null) {
    return `${formatDuration(day.exerciseMin)} of exercise today`;
  }
  if (kind === 'journal' && day.stress !== null && day.mood !== null) {
    return `${STRESS_NAMES[day.stress - 1]} · ${MOOD_NAMES[day.mood - 1]} mood`;
  }
  return kind === 'bedtimePlan' ? `Aiming for ${formatTime(bedtimeTarget)}` : null;
}

export function RoutineActivityItem(props: RoutineActivityItemProps): ReactNode {
  const { kind, day, onOpen } = props;
  const formatter = useFormatter();
  const { bedtimeTarget } = useProfile();
  const completedAt = day.completedAt[kind];
  const rowProps = { ...ACTIVITY_STYLES[kind], onPress: () => onOpen(kind) };

  if (!completedAt) {
    const reward = `+${REWARD_AMOUNTS.activity.xp} XP`;
    return <ListRow {...rowProps} accessory={<Badge label={reward} />} accessoryLabel={reward} />;
  }
  const subtitle =
    describeAnswers(props, bedtimeTarget, formatter) ??
    `Done at ${formatter.formatTime(getRecordedTime(completedAt))}`;
  return (
    <ListRow {...rowProps} subtitle={subtitle} accessory={<CheckMark />} accessoryLabel="done" />
  );
}
