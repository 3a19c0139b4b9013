import type { ActivityKind } from './activities';
import { isActivityDone, type RoutineDay } from './routineDay';
import { getScheduledMinutes, type TargetSchedule } from '../profile/profile';
import { ROUTINE_DAY_START_HOUR } from '../time/calendarDate';
import {
  getForwardDistance,
  MINUTES_PER_HOUR,
  toClockTime,
  shiftClockTime,
  type ClockTime,
} from '../time/clockTime';

/** Minutes before bedtime. */
const PLAN_LEAD_MIN = { lastCaffeine: 540, windDown: 60, screensOff: 30, bedtime: 0 };

const MIN_LATE_WINDOW_MIN = 180;

/** When each activity becomes due, in minutes before bedtime, earliest first. */
const ACTIVITY_SCHEDULE: { kind: ActivityKind; leadMin: number }[] = [
  { kind: 'caffeine', leadMin: PLAN_LEAD_MIN.lastCaffeine },
  { kind: 'bedtimePlan', leadMin: 300 },
  { kind: 'stretch', leadMin: 150 },
  { kind: 'journal', leadMin: 90 },
  { kind: 'breathing', leadMin: PLAN_LEAD_MIN.windDown },
  { kind: 'screenOff', leadMin: PLAN_LEAD_MIN.screensOff },
  { kind: 'lightsOff', leadMin: PLAN_LEAD_MIN.bedtime },
];

export type PlanStepKind = keyof typeof PLAN_LEAD_MIN;
export type EveningPlan = Record<PlanStepKind, ClockTime>;

export interface NextActivity {
  kind: ActivityKind;
  dueTime: ClockTime;
  isDue: boolean;
}

export function computeEveningPlan(bedtime: ClockTime): EveningPlan {
  return {
    lastCaffeine: shiftClockTime(bedtime, -PLAN_LEAD_MIN.lastCaffeine),
    windDown: shiftClockTime(bedtime, -PLAN_LEAD_MIN.windDown),
    screensOff: shiftClockTime(bedtime, -PLAN_LEAD_MIN.screensOff),
    bedtime,
  };
}

/** How long the user counts as late for bed: at least until a routine day that ends overnight. */
function getLateWindowMinutes(schedule: TargetSchedule): number {
  const dayEnd = toClockTime(ROUTINE_DAY_START_HOUR * MINUTES_PER_HOUR);
  const minutesUntilDayEnd = getForwardDistance(schedule.bedtimeTarget, dayEnd);
  const endsOvernight = minutesUntilDayEnd < getScheduledMinutes(schedule);
  return Math.max(MIN_LATE_WINDOW_MIN, endsOvernight ? minutesUntilDayEnd : 0);
}

/** Zero or negative while the user is late for bed. */
export function getMinutesUntilBedtime(schedule: TargetSchedule, time: ClockTime): number {
  const minutesSinceBedtime = getForwardDistance(schedule.bedtimeTarget, time);
  if (minutesSinceBedtime < getLateWindowMinutes(schedule)) return -minutesSinceBedtime;
  return getForwardDistance(time, schedule.bedtimeTarget);
}

export function isPlanStepReached(step: PlanStepKind, minutesUntilBedtime: number): boolean {
  return minutesUntilBedtime <= PLAN_LEAD_MIN[step];
}

/**
 * The open activity that became due last, or else the one that becomes due first.
 * Null when nothing is open, or when the lights are off and bedtime is near.
 */
export function findNextActivity(
  day: RoutineDay,
  schedule: TargetSchedule,
  time: ClockTime,
): NextActivity | null {
  const minutesUntilBedtime = getMinutesUntilBedtime(schedule, time);
  if (isActivityDone(day, 'lightsOff') && isPlanStepReached('windDown', minutesUntilBedtime)) {
    return null;
  }
  const openEntries = ACTIVITY_SCHEDULE.filter(({ kind }) => !isActivityDone(day, kind));
  const dueEntry = openEntries.filter(({ leadMin }) => minutesUntilBedtime <= leadMin).at(-1);
  const entry = dueEntry ?? openEntries[0];
  if (!entry) return null;
  return {
    kind: entry.kind,
    dueTime: shiftClockTime(schedule.bedtimeTarget, -entry.leadMin),
    isDue: entry === dueEntry,
  };
}

export function isAfterCaffeineCutoff(schedule: TargetSchedule, time: ClockTime): boolean {
  return getMinutesUntilBedtime(schedule, time) < PLAN_LEAD_MIN.lastCaffeine;
}

/** The caffeine cut-off, or `currentTime` while the cut-off is still ahead. */
export function suggestLastCupTime(schedule: TargetSchedule, currentTime: ClockTime): ClockTime {
  return isAfterCaffeineCutoff(schedule, currentTime)
    ? computeEveningPlan(schedule.bedtimeTarget).lastCaffeine
    : currentTime;
}
