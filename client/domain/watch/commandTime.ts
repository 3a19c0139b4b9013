import { differenceInDays } from 'date-fns/differenceInDays';
import { parseISO } from 'date-fns/parseISO';

import { toLocalInstant } from '../time/calendarDate';
import { getRecordedDate, getRecordedTime, type Timestamp } from '../time/timestamp';

const COMMAND_LIFETIME_DAYS = 30;

/**
 * The time at which to record a command, or null when it has expired. The watch's clock reading
 * is kept, so that travel before delivery does not change the routine day. An `occurredAt` after
 * `now` comes from a wrong clock, and is replaced by `now`.
 */
export function resolveCommandTime(occurredAt: Timestamp, now: Date): Date | null {
  const instant = parseISO(occurredAt);
  if (instant > now) return now;
  if (differenceInDays(now, instant) >= COMMAND_LIFETIME_DAYS) return null;
  return toLocalInstant(getRecordedDate(occurredAt), getRecordedTime(occurredAt));
}
