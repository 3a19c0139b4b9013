import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import type { ClockTime } from './clockTime';

/** A local date as `YYYY-MM-DD`. String comparison orders these chronologically. */
export type CalendarDate = string;
export const calendarDateSchema = z.iso.date();

/** A month as `YYYY-MM`. */
export type MonthKey = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export const ROUTINE_DAY_START_HOUR = 4;

export function toCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** The instant at which the phone's clock shows `time` on `date`. */
export function toLocalInstant(date: CalendarDate, time: ClockTime): Date {
  return parseISO(`${date}T${time}`);
}

export function shiftDate(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** The routine day runs from 04:00 to 04:00 local time and is named after its first date. */
export function getRoutineDay(now: Date): CalendarDate {
  return toCalendarDate(now.getHours() < ROUTINE_DAY_START_HOUR ? addDays(now, -1) : now);
}

/** The range of `dayCount` days whose last day is `endDate`. */
export function getTrailingRange(endDate: CalendarDate, dayCount: number): DateRange {
  return { startDate: shiftDate(endDate, 1 - dayCount), endDate };
}

export function isInRange(date: CalendarDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

export function listDates({ startDate, endDate }: DateRange): CalendarDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => shiftDate(startDate, index));
}

export function getMonthKey(date: CalendarDate): MonthKey {
  return date.slice(0, 7);
}

export function listMonthKeys({ startDate, endDate }: DateRange): MonthKey[] {
  const months = eachMonthOfInterval({ start: parseISO(startDate), end: parseISO(endDate) });
  return months.map((month) => getMonthKey(toCalendarDate(month)));
}
