import { watchActivitySchema, type WatchSummary } from './contract';
import type { DateFormatter } from '../format/dateFormatter';
import { formatDuration } from '../format/duration';
import { getSleepMinutes, type Night } from '../nights/night';
import { ACTIVITIES_PER_ARC, computeRing } from '../routine/ring';
import { findRoutineDay, isActivityDone, type RoutineDay } from '../routine/routineDay';
import { computeCurrentStreak } from '../routine/streak';
import type { CalendarDate } from '../time/calendarDate';

interface SummaryInput {
  profileId: string;
  today: CalendarDate;
  /** Must cover `today` and the day before. */
  days: RoutineDay[];
  lastNight: Night | undefined;
  formatter: DateFormatter;
}

export function createWatchSummary(input: SummaryInput): WatchSummary {
  const { profileId, today, days, lastNight, formatter } = input;
  const day = findRoutineDay(days, today);
  return {
    profileId,
    routineDay: today,
    dateText: formatter.formatDate(today),
    lastNight: lastNight
      ? { score: lastNight.score, sleepText: formatDuration(getSleepMinutes(lastNight)) }
      : null,
    arcs: computeRing(day).map(({ kind, doneCount }) => ({
      kind,
      doneCount,
      targetCount: ACTIVITIES_PER_ARC,
    })),
    streakLength: computeCurrentStreak(days, today),
    doneActivities: watchActivitySchema.options.filter((kind) => isActivityDone(day, kind)),
  };
}
