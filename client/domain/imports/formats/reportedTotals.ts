import { InvalidValueError } from '../files/importError';
import { getDurationMinutes, type SessionPeriod, type SleepTotals } from '../sleepSession';

/** A blank value is undefined, which differs from 0. */
interface ReportedMinutes {
  lightMin?: number;
  deepMin?: number;
  remMin?: number;
  /** This and `awakeMin` are used only when a stage is blank. */
  sleepMin?: number;
  awakeMin?: number;
  /** True for a vendor with devices that do not measure REM and write 0 for it. */
  isRemOptional?: boolean;
}

export function toSleepTotals(period: SessionPeriod, reported: ReportedMinutes): SleepTotals {
  const { lightMin, deepMin, remMin, sleepMin, awakeMin, isRemOptional } = reported;
  const stageSumMin = (lightMin ?? 0) + (deepMin ?? 0) + (remMin ?? 0);
  if (stageSumMin === 0) return { sleepMin: sleepMin ?? 0 };

  if (lightMin !== undefined && deepMin !== undefined && remMin !== undefined) {
    const hasStages = remMin > 0 || (deepMin > 0 && !isRemOptional);
    return hasStages ? { sleepMin: stageSumMin, deepMin, remMin } : { sleepMin: stageSumMin };
  }

  // With a blank stage, the sum of the others would understate the sleep time.
  if (sleepMin !== undefined) return { sleepMin };
  if (awakeMin !== undefined) return { sleepMin: getDurationMinutes(period) - awakeMin };
  throw new InvalidValueError('the length of a sleep stage is missing.');
}
