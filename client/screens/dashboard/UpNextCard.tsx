import type { ReactNode } from 'react';

import { Icon } from '@/components/display/Icon';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { ACTIVITY_STYLES } from '@/components/routine/routineText';
import { palette } from '@/constants/theme';
import { ACTIVITY_ARCS, type ActivityKind } from '@/domain/routine/activities';
import { findNextActivity } from '@/domain/routine/eveningPlan';
import { ACTIVITIES_PER_ARC, computeArcProgress } from '@/domain/routine/ring';
import type { RoutineDay } from '@/domain/routine/routineDay';
import { useClockTime, useFormatter } from '@/hooks/useEnvironment';
import { useProfile } from '@/hooks/useProfile';

interface UpNextCardProps {
  day: RoutineDay;
  onOpen: (kind: ActivityKind) => void;
}

export function UpNextCard({ day, onOpen }: UpNextCardProps): ReactNode {
  const profile = useProfile();
  const { formatTime } = useFormatter();
  const next = findNextActivity(day, profile, useClockTime());

  if (!next) {
    return (
      <RowGroup accent={palette.coach}>
        <ListRow
          icon="moon"
          color={palette.coach}
          title="That’s all for today"
          subtitle={`Sleep well. See you at ${formatTime(profile.wakeTarget)}.`}
        />
      </RowGroup>
    );
  }

  const { icon, title } = ACTIVITY_STYLES[next.kind];
  const arc = computeArcProgress(day, ACTIVITY_ARCS[next.kind]);
  const purpose =
    arc.doneCount === ACTIVITIES_PER_ARC - 1
      ? `Closes your ${arc.kind} arc`
      : `For your ${arc.kind} arc`;
  const timing = next.isDue
    ? `bed at ${formatTime(profile.bedtimeTarget)}`
    : `around ${formatTime(next.dueTime)}`;
  return (
    <RowGroup accent={palette.action}>
      <ListRow
        icon={icon}
        title={`Up next: ${title}`}
        subtitle={`${purpose} · ${timing}`}
        accessory={<Icon name="chevron-right" color={palette.action} />}
        onPress={() => onOpen(next.kind)}
      />
    </RowGroup>
  );
}
