import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';

import type { Night } from '../nights/night';
import {
  countDaysBetween,
  getTrailingRange,
  isInRange,
  listDates,
  listMonthKeys,
  shiftDate,
  toCalendarDate,
  type CalendarDate,
  type DateRange,
} from '../time/calendarDate';

export type TrendPeriod = 'week' | 'month' | 'year';

const DAY_COUNTS = { week: 7, month: 30 };
const MONTHS_PER_YEAR = 12;

/** The nights of one chart column. */
export interface NightGroup {
  range: DateRange;
  nights: Night[];
}

/** A week and a month are trailing days. A year is 12 calendar months, the last one incomplete. */
export function getPeriodRange(period: TrendPeriod, today: CalendarDate): DateRange {
  if (period !== 'year') return getTrailingRange(today, DAY_COUNTS[period]);
  const firstMonth = subMonths(parseISO(today), MONTHS_PER_YEAR - 1);
  return { startDate: toCalendarDate(startOfMonth(firstMonth)), endDate: today };
}

/** The range of equal length that ends on the day before `range` starts. */
export function getPreviousRange({ startDate, endDate }: DateRange): DateRange {
  return getTrailingRange(shiftDate(startDate, -1), countDaysBetween(startDate, endDate) + 1);
}

/** The dates whose nights `computeTrends` reads: the period and the one before it. */
export function getTrendInputRange(period: TrendPeriod, today: CalendarDate): DateRange {
  return { startDate: getPreviousRange(getPeriodRange(period, today)).startDate, endDate: today };
}

/** One group per day of `range`, or per month when `period` is a year. A group may be empty. */
export function groupNights(nights: Night[], period: TrendPeriod, range: DateRange): NightGroup[] {
  const startDates =
    period === 'year' ? listMonthKeys(range).map((month) => `${month}-01`) : listDates(range);
  return startDates.map((startDate, index) => {
    const nextStartDate = startDates[index + 1];
    const groupRange = {
      startDate,
      endDate: nextStartDate ? shiftDate(nextStartDate, -1) : range.endDate,
    };
    return {
      range: groupRange,
      nights: nights.filter((night) => isInRange(night.date, groupRange)),
    };
  });
}
