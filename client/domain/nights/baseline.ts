import { mean, median } from 'simple-statistics';

import { roundHalfUp } from '../math';
import { getSleepMinutes, type Night } from './night';
import type { SleepTimes } from './sleepPeriod';
import {
  getTrailingRange,
  shiftDate,
  type CalendarDate,
  type DateRange,
} from '../time/calendarDate';
import { computeCircularMedian } from '../time/clockTime';
import { getRecordedTime } from '../time/timestamp';

const BASELINE_DAY_COUNT = 14;

/** What is usual for the user. Times and latency are medians; the rest are rounded means. */
export interface Baseline extends SleepTimes {
  nightCount: number;
  sleepMin: number;
  latencyMin: number;
  score: number;
}

/** The dates whose nights form the baseline of the night dated `date`. */
export function getBaselineRange(date: CalendarDate): DateRange {
  return getTrailingRange(shiftDate(date, -1), BASELINE_DAY_COUNT);
}

export function computeBaseline(nights: Night[]): Baseline | null {
  if (nights.length === 0) return null;
  return {
    nightCount: nights.length,
    bedTime: computeCircularMedian(nights.map((night) => getRecordedTime(night.bedAt))),
    wakeTime: computeCircularMedian(nights.map((night) => getRecordedTime(night.wakeAt))),
    latencyMin: roundHalfUp(median(nights.map((night) => night.latencyMin))),
    sleepMin: roundHalfUp(mean(nights.map(getSleepMinutes))),
    score: roundHalfUp(mean(nights.map((night) => night.score))),
  };
}
