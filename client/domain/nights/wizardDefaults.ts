import { roundToStep } from '../math';
import { computeBaseline } from './baseline';
import type { ManualNightInput } from './manualNight';
import type { Night } from './night';
import { getSleepTimes } from './sleepPeriod';
import type { TargetSchedule } from '../profile/profile';
import type { CalendarDate } from '../time/calendarDate';
import { toClockTime, toMinuteOfDay, type ClockTime } from '../time/clockTime';

export const WIZARD_MINUTE_STEP = 5;
const DEFAULT_LATENCY_MIN = 15;

/** Symptoms are never carried over, because a repeated default would look like a pattern. */
const DEFAULT_SYMPTOMS = { awakenings: 1, restfulness: 3, snoring: false, racingHeart: false };

/** Prefills times and latency from `recentNights`, or from `schedule` when there are none. */
export function createDefaultInput(
  date: CalendarDate,
  schedule: TargetSchedule,
  recentNights: Night[],
): ManualNightInput {
  const baseline = computeBaseline(recentNights);
  return {
    date,
    bedTime: baseline ? roundClockTime(baseline.bedTime) : schedule.bedtimeTarget,
    wakeTime: baseline ? roundClockTime(baseline.wakeTime) : schedule.wakeTarget,
    latencyMin: roundToStep(baseline?.latencyMin ?? DEFAULT_LATENCY_MIN, WIZARD_MINUTE_STEP),
    ...DEFAULT_SYMPTOMS,
  };
}

export function createEditInput(night: Night): ManualNightInput {
  return {
    ...getSleepTimes(night),
    latencyMin: night.latencyMin,
    awakenings: night.awakenings,
    restfulness: night.restfulness ?? DEFAULT_SYMPTOMS.restfulness,
    snoring: night.snoring ?? DEFAULT_SYMPTOMS.snoring,
    racingHeart: night.racingHeart ?? DEFAULT_SYMPTOMS.racingHeart,
  };
}

function roundClockTime(time: ClockTime): ClockTime {
  return toClockTime(roundToStep(toMinuteOfDay(time), WIZARD_MINUTE_STEP));
}
