import { useState, type ReactNode } from 'react';

import { Footnote } from '@/components/display/Headings';
import { NIGHT_ERROR_MESSAGES } from '@/components/nights/nightText';
import { EveningPlanCard } from '@/components/routine/EveningPlanCard';
import { TimeCard } from '@/components/time/TimeCard';
import { formatDuration } from '@/domain/format/duration';
import { findScheduleError, getScheduledMinutes } from '@/domain/profile/profile';
import { useFormatter } from '@/hooks/useEnvironment';
import { useProfile } from '@/hooks/useProfile';

import { ActivitySheet, type ActivitySheetProps } from './ActivitySheet';

export function BedtimePlanSheet({ onClose }: ActivitySheetProps): ReactNode {
  const profile = useProfile();
  const { formatTime } = useFormatter();
  const [bedtimeTarget, setBedtimeTarget] = useState(profile.bedtimeTarget);
  const schedule = { bedtimeTarget, wakeTarget: profile.wakeTarget };
  const error = findScheduleError(schedule);

  return (
    <ActivitySheet
      completion={{ kind: 'bedtimePlan', bedtimeTarget }}
      submitLabel={`Aim for ${formatTime(bedtimeTarget)}`}
      error={error ? NIGHT_ERROR_MESSAGES[error] : undefined}
      onClose={onClose}
    >
      <TimeCard
        icon="moon"
        label="Target bedtime"
        time={bedtimeTarget}
        caption={`${formatDuration(getScheduledMinutes(schedule))} in bed until ${formatTime(profile.wakeTarget)}`}
        onChange={setBedtimeTarget}
      />
      <EveningPlanCard bedtime={bedtimeTarget} />
      <Footnote>
        This stays your bedtime, and your reminder follows it, until you change it.
      </Footnote>
    </ActivitySheet>
  );
}
