import { millisecondsInDay } from 'date-fns/constants';

import type { TimeWindow } from './sleepSession';
import { shiftDate, toCalendarDate, toLocalInstant, type CalendarDate } from '../time/calendarDate';

export const BACKFILL_DAY_COUNT = 90;
/** Watches revise recent nights. */
const REVISED_DAY_COUNT = 3;
/** Covers the longest night in the farthest time zone, so that no night is read in part. */
const LOOKBACK_DAY_COUNT = 2;
/** Keeps each query's result small enough to convert within a frame or two. */
const QUERY_DAY_COUNT = 10;

/**
 * The earliest wake date that a sync stores. It counts back from the latest night that a sync has
 * found, not from the latest sync, so that nights which a watch uploads late are not missed.
 */
export function getFirstSyncDate(latestNightDate: CalendarDate | null, now: Date): CalendarDate {
  const today = toCalendarDate(now);
  const backfillDate = shiftDate(today, 1 - BACKFILL_DAY_COUNT);
  if (latestNightDate === null) return backfillDate;
  const anchorDate = latestNightDate < today ? latestNightDate : today;
  const revisionDate = shiftDate(anchorDate, 1 - REVISED_DAY_COUNT);
  return revisionDate > backfillDate ? revisionDate : backfillDate;
}

/** Consecutive windows that hold the whole of every night dated `firstDate` or later. */
export function listQueryWindows(firstDate: CalendarDate, now: Date): TimeWindow[] {
  const windows: TimeWindow[] = [];
  let startMs = toLocalInstant(shiftDate(firstDate, -LOOKBACK_DAY_COUNT), '00:00').getTime();
  while (startMs < now.getTime()) {
    const endMs = Math.min(startMs + QUERY_DAY_COUNT * millisecondsInDay, now.getTime());
    windows.push({ startMs, endMs });
    startMs = endMs;
  }
  return windows;
}
