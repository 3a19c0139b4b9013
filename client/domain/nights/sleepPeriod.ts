import type { Night } from './night';
import { shiftDate, toLocalInstant, type CalendarDate } from '../time/calendarDate';
import type { ClockTime } from '../time/clockTime';
import { getRecordedDate, getRecordedTime, toTimestamp } from '../time/timestamp';

export interface SleepTimes {
  bedTime: ClockTime;
  wakeTime: ClockTime;
}

export interface DatedSleepTimes extends SleepTimes {
  /** The local wake date. */
  date: CalendarDate;
}

export type SleepPeriod = Pick<Night, 'bedAt' | 'wakeAt'>;
export type TimeInBedError = 'timeInBedTooShort' | 'timeInBedTooLong';

const MIN_TIME_IN_BED_MIN = 60;
const MAX_TIME_IN_BED_MIN = 16 * 60;

export function findTimeInBedError(timeInBedMin: number): TimeInBedError | null {
  if (timeInBedMin < MIN_TIME_IN_BED_MIN) return 'timeInBedTooShort';
  if (timeInBedMin > MAX_TIME_IN_BED_MIN) return 'timeInBedTooLong';
  return null;
}

export function getSleepTimes({ bedAt, wakeAt }: SleepPeriod): DatedSleepTimes {
  return {
    date: getRecordedDate(wakeAt),
    bedTime: getRecordedTime(bedAt),
    wakeTime: getRecordedTime(wakeAt),
  };
}

/**
 * Converts clock times to instants in the phone's zone. When `times` equal those of
 * `originalPeriod`, that period is kept, so editing a night after travel does not move it.
 */
export function resolveSleepPeriod(
  times: DatedSleepTimes,
  originalPeriod?: SleepPeriod,
): SleepPeriod {
  if (originalPeriod && hasSameTimes(times, getSleepTimes(originalPeriod))) {
    return { bedAt: originalPeriod.bedAt, wakeAt: originalPeriod.wakeAt };
  }
  const bedDate = times.wakeTime > times.bedTime ? times.date : shiftDate(times.date, -1);
  return {
    bedAt: toTimestamp(toLocalInstant(bedDate, times.bedTime)),
    wakeAt: toTimestamp(toLocalInstant(times.date, times.wakeTime)),
  };
}

function hasSameTimes(first: DatedSleepTimes, second: DatedSleepTimes): boolean {
  return (
    first.date === second.date &&
    first.bedTime === second.bedTime &&
    first.wakeTime === second.wakeTime
  );
}
