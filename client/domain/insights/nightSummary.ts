import { median, standardDeviation } from 'simple-statistics';

import { sortNights } from './nightSelection';
import { computeMeanBy, removeFloatError } from './statistics';
import { computeModulo } from '../math';
import { computeStagePercent, getSleepMinutes, type Night } from '../nights/night';
import type { DateRange } from '../time/calendarDate';
import {
  computeCircularMean,
  getSignedDistance,
  MINUTES_PER_DAY,
  toClockTime,
  toMinuteOfDay,
  type ClockTime,
} from '../time/clockTime';
import { getRecordedTime } from '../time/timestamp';

/** The archetype and sleep age read this many of the latest nights, whatever their dates. */
export const SUMMARY_NIGHT_COUNT = 30;
export const GOOD_EFFICIENCY_PERCENT = 85;

/** Each number is an unrounded mean per night, unless its name says otherwise. */
export interface NightSummary {
  nightCount: number;
  /** From the first to the last summarized night. */
  range: DateRange;
  /** Rounded to a minute, for display. */
  medianBedtime: ClockTime;
  /** The same median as a minute of the day. An even `nightCount` can make it end in .5. */
  medianBedtimeMin: number;
  /** The population standard deviation. */
  bedtimeDeviationMin: number;
  sleepMin: number;
  deepPercent: number;
  remPercent: number;
  efficiencyPercent: number;
  awakenings: number;
  score: number;
  /** True when more than half of the nights have estimated stages. */
  stagesEstimated: boolean;
  manualNightCount: number;
}

/** Summarizes the latest `SUMMARY_NIGHT_COUNT` of `nights`, or returns null if there are none. */
export function summarizeLatestNights(nights: Night[]): NightSummary | null {
  const latestNights = sortNights(nights).slice(-SUMMARY_NIGHT_COUNT);
  const [firstNight] = latestNights;
  const lastNight = latestNights.at(-1);
  if (!firstNight || !lastNight) return null;

  const bedtimes = latestNights.map((night) => getRecordedTime(night.bedAt));
  const meanBedtime = computeCircularMean(bedtimes);
  const bedtimeDistances = bedtimes.map((bedtime) => getSignedDistance(meanBedtime, bedtime));
  const medianBedtimeMin = computeModulo(
    toMinuteOfDay(meanBedtime) + median(bedtimeDistances),
    MINUTES_PER_DAY,
  );
  const estimatedNightCount = latestNights.filter((night) => night.stagesEstimated).length;
  return {
    nightCount: latestNights.length,
    range: { startDate: firstNight.date, endDate: lastNight.date },
    medianBedtime: toClockTime(medianBedtimeMin),
    medianBedtimeMin,
    bedtimeDeviationMin: removeFloatError(standardDeviation(bedtimeDistances)),
    sleepMin: computeMeanBy(latestNights, getSleepMinutes),
    deepPercent: computeMeanBy(latestNights, (night) => computeStagePercent(night, 'deepMin')),
    remPercent: computeMeanBy(latestNights, (night) => computeStagePercent(night, 'remMin')),
    efficiencyPercent: computeMeanBy(latestNights, (night) => 100 * night.efficiency),
    awakenings: computeMeanBy(latestNights, (night) => night.awakenings),
    score: computeMeanBy(latestNights, (night) => night.score),
    stagesEstimated: estimatedNightCount > latestNights.length / 2,
    manualNightCount: latestNights.filter((night) => night.source === 'manual').length,
  };
}
