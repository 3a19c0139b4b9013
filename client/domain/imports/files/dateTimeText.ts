import { millisecondsInMinute } from 'date-fns/constants';
import { isExists } from 'date-fns/isExists';

import { AmbiguousValueError, InvalidValueError } from './importError';
import { quoteValue } from './valueText';
import { MINUTES_PER_HOUR } from '../../time/clockTime';
import type { RecordedInstant } from '../recordedInstant';

/** The order of the first two numbers in a date that ends with the year. */
export type DateOrder = 'dayFirst' | 'monthFirst';

interface DateTimeOptions {
  dateOrder?: DateOrder;
  /** Applies when the text has no offset. Without either, the time is in the phone's zone. */
  defaultOffsetMin?: number;
}

const DATE_TIME_PATTERN =
  /^(\d{1,4})[-/.](\d\d?)[-/.](\d{1,4})[T,\s]+(\d\d?):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)?\s*([AP]M)?\s*(.*)$/i;
const YEAR_LAST_PATTERN = /^(\d\d?)[-/.](\d\d?)[-/.]\d{4}/;
const UTC_OFFSET_PATTERN = /^(?:UTC|GMT)?(?:Z|([+-])(0?\d|1[0-4])(?::?([0-5]\d))?)?$/i;
const MONTHS_PER_YEAR = 12;
const MIN_YEAR = 1970;
const MAX_YEAR = 2999;

/** The order that `text` proves, by having a number that is too large for a month. */
export function inferDateOrder(text: string): DateOrder | undefined {
  const match = YEAR_LAST_PATTERN.exec(text);
  if (!match) return undefined;
  if (Number(match[1]) > MONTHS_PER_YEAR) return 'dayFirst';
  return Number(match[2]) > MONTHS_PER_YEAR ? 'monthFirst' : undefined;
}

/** Reads `Z`, `+02:00`, `-0700` and `UTC+05:30` as minutes east of UTC. */
export function parseUtcOffset(text: string): number {
  const match = UTC_OFFSET_PATTERN.exec(text);
  if (!match) throw new InvalidValueError(`${quoteValue(text)} is not a time zone offset.`);
  const minutes = Number(match[2] ?? 0) * MINUTES_PER_HOUR + Number(match[3] ?? 0);
  return match[1] === '-' ? -minutes : minutes;
}

/** Reads a numeric date followed by a time, and optionally by a UTC offset. */
export function parseDateTime(text: string, options: DateTimeOptions = {}): RecordedInstant {
  const match = DATE_TIME_PATTERN.exec(text);
  if (!match) throw createInvalidDateError(text);

  const [year, month, day] = orderDateParts(text, match.slice(1, 4), options.dateOrder);
  const hour = toHourOfDay(Number(match[4]), match[7]);
  if (year < MIN_YEAR || year > MAX_YEAR || hour > 23 || !isExists(year, month - 1, day)) {
    throw createInvalidDateError(text);
  }

  const parts = [year, month - 1, day, hour, Number(match[5]), Number(match[6] ?? 0)] as const;
  const utcOffsetMin = match[8] ? parseUtcOffset(match[8]) : options.defaultOffsetMin;
  if (utcOffsetMin === undefined) return { epochMs: new Date(...parts).getTime() };
  return { epochMs: Date.UTC(...parts) - utcOffsetMin * millisecondsInMinute, utcOffsetMin };
}

/** Returns the year, the month and the day. */
function orderDateParts(
  text: string,
  [first = '', second = '', third = '']: string[],
  dateOrder?: DateOrder,
): [number, number, number] {
  if (first.length === 4) return [Number(first), Number(second), Number(third)];
  if (third.length !== 4 || !dateOrder) {
    throw new AmbiguousValueError(
      `the date ${quoteValue(text)} is ambiguous, because the order of day, month and year is unclear. Dates like 2026-01-31 are safe.`,
    );
  }
  const [month, day] = dateOrder === 'monthFirst' ? [first, second] : [second, first];
  return [Number(third), Number(month), Number(day)];
}

function toHourOfDay(hour: number, meridiem?: string): number {
  if (!meridiem || hour > 12) return hour;
  return (hour % 12) + (meridiem.toUpperCase() === 'PM' ? 12 : 0);
}

function createInvalidDateError(text: string): InvalidValueError {
  return new InvalidValueError(`${quoteValue(text)} is not a date and time like 2026-01-31 23:00.`);
}
