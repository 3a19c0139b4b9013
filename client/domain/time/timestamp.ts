import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatISO } from 'date-fns/formatISO';
import { z } from 'zod';

import type { CalendarDate } from './calendarDate';
import type { ClockTime } from './clockTime';

/** An ISO 8601 instant with the UTC offset where it occurred: `2027-01-10T23:00:00+01:00`. */
export type Timestamp = string;
export const timestampSchema = z.iso.datetime({ offset: true });

export function toTimestamp(instant: Date): Timestamp {
  return formatISO(instant);
}

/** The date where `timestamp` was recorded, regardless of the phone's current zone. */
export function getRecordedDate(timestamp: Timestamp): CalendarDate {
  return timestamp.slice(0, 10);
}

/** The clock time where `timestamp` was recorded, regardless of the phone's current zone. */
export function getRecordedTime(timestamp: Timestamp): ClockTime {
  return timestamp.slice(11, 16);
}

export function getElapsedMinutes(start: Timestamp, end: Timestamp): number {
  return differenceInMinutes(end, start);
}

/** `Z` or `±HH:mm`. */
export function getRecordedOffset(timestamp: Timestamp): string {
  return timestamp.endsWith('Z') ? 'Z' : timestamp.slice(-6);
}
