import type { SleepTotals } from '../sleepSession';

interface ReportedMinutes {
  lightMin?: number;
  deepMin?: number;
  remMin?: number;
  /** The vendor's own total, which is used only when the stages are incomplete. */
  sleepMin?: number;
}

/** Stages count as measured when all three are present and deep or REM is above 0. */
export function toSleepTotals({
  lightMin,
  deepMin,
  remMin,
  sleepMin,
}: ReportedMinutes): SleepTotals {
  const stageSumMin = (lightMin ?? 0) + (deepMin ?? 0) + (remMin ?? 0);
  const hasStages =
    lightMin !== undefined && deepMin !== undefined && remMin !== undefined && deepMin + remMin > 0;
  if (hasStages) return { sleepMin: stageSumMin, deepMin, remMin };
  return { sleepMin: sleepMin ?? stageSumMin };
}
