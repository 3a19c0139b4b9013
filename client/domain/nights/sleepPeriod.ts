import type { Night } from './night';
import { shiftDate, toLocalInstant, type CalendarDate } from '../time/calendarDate';
import { getLocalClockTime, type ClockTime } from '../time/clockTime';
import {
  getRecordedDate,
  getRecordedOffset,
  getRecordedTime,
  toTimestamp,
} from '../time/timestamp';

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
 * Converts clock times to instants in the phone's zone. An edit of an `originalPeriod` from
 * another zone keeps that zone's offsets, so that it does not move the night.
 */
export function resolveSleepPeriod(
  times: DatedSleepTimes,
  originalPeriod?: SleepPeriod,
): SleepPeriod {
  if (originalPeriod && hasSameTimes(times, getSleepTimes(originalPeriod))) {
    return { bedAt: originalPeriod.bedAt, wakeAt: originalPeriod.wakeAt };
  }
  const bedDate = times.wakeTime > times.bedTime ? times.date : shiftDate(times.date, -1);
  if (originalPeriod && isFromAnotherZone(originalPeriod)) {
    return {
      bedAt: `${bedDate}T${times.bedTime}:00${getRecordedOffset(originalPeriod.bedAt)}`,
      wakeAt: `${times.date}T${times.wakeTime}:00${getRecordedOffset(originalPeriod.wakeAt)}`,
    };
  }
  return {
    bedAt: toTimestamp(toLocalInstant(bedDate, times.bedTime)),
    wakeAt: toTimestamp(toLocalInstant(times.date, times.wakeTime)),
  };
}

function isFromAnotherZone({ wakeAt }: SleepPeriod): boolean {
  return getRecordedTime(wakeAt) !== getLocalClockTime(new Date(wakeAt));
}

function hasSameTimes(first: DatedSleepTimes, second: DatedSleepTimes): boolean {
  return (
    first.date === second.date &&
    first.bedTime === second.bedTime &&
    first.wakeTime === second.wakeTime
  );
}
