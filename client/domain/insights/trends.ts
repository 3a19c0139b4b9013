import { sum } from 'simple-statistics';

import { selectNightsInRange } from './nightSelection';
import { computeRegularityIndex } from './regularity';
import { computeScheduleChart, type ScheduleChart } from './scheduleChart';
import { getPeriodRange, getPreviousRange, groupNights, type TrendPeriod } from './trendPeriod';
import {
  computeTrendSeries,
  computeTrendValue,
  type TrendMetric,
  type TrendSeries,
} from './trendSeries';
import { getSleepMinutes, SLEEP_GOAL_MIN, type Night } from '../nights/night';
import type { SleepTimes } from '../nights/sleepPeriod';
import type { CalendarDate, DateRange } from '../time/calendarDate';

interface TrendOptions {
  period: TrendPeriod;
  today: CalendarDate;
  /** The user's target schedule. */
  target: SleepTimes;
}

/** One chart column: a day, or a calendar month when the period is a year. */
export interface TrendBucket extends DateRange {
  nightIds: string[];
}

export interface Trends {
  period: TrendPeriod;
  range: DateRange;
  nightCount: number;
  /** Oldest first. `schedule.spans` and each series' `points` have the same indices. */
  buckets: TrendBucket[];
  schedule: ScheduleChart;
  series: Record<TrendMetric, TrendSeries>;
  /** Average sleep minus that of the previous period; null when either has no night. */
  sleepChangeMin: number | null;
  regularityIndex: number | null;
  /** Null when the period has no night. */
  sleepDebtMin: number | null;
}

/** `nights` must cover `getTrendInputRange(period, today)`; other nights are ignored. */
export function computeTrends(nights: Night[], { period, today, target }: TrendOptions): Trends {
  const range = getPeriodRange(period, today);
  const periodNights = selectNightsInRange(nights, range);
  const groups = groupNights(periodNights, period, range);
  const series = computeTrendSeries(periodNights, groups);

  const averageSleep = series.sleepMin.average;
  const previousNights = selectNightsInRange(nights, getPreviousRange(range));
  const previousAverageSleep = computeTrendValue(previousNights, 'sleepMin');

  return {
    period,
    range,
    nightCount: periodNights.length,
    buckets: groups.map((group) => ({
      ...group.range,
      nightIds: group.nights.map((night) => night.id),
    })),
    schedule: computeScheduleChart(groups, target),
    series,
    sleepChangeMin:
      averageSleep && previousAverageSleep ? averageSleep.value - previousAverageSleep.value : null,
    regularityIndex: computeRegularityIndex(periodNights),
    sleepDebtMin: computeSleepDebt(periodNights),
  };
}

/** A long night does not offset a short one. */
export function computeSleepDebt(nights: Night[]): number | null {
  if (nights.length === 0) return null;
  return sum(nights.map((night) => Math.max(SLEEP_GOAL_MIN - getSleepMinutes(night), 0)));
}
