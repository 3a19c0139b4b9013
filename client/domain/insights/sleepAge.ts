import { sum } from 'simple-statistics';

import { GOOD_EFFICIENCY_PERCENT, summarizeLatestNights, type NightSummary } from './nightSummary';
import { removeFloatError } from './statistics';
import { clamp } from '../math';
import { SLEEP_GOAL_MIN, type Night } from '../nights/night';
import type { CalendarDate } from '../time/calendarDate';

export const MIN_SLEEP_AGE = 18;
export const MAX_SLEEP_AGE = 90;

export type SleepAgeFactorKind = 'duration' | 'efficiency' | 'deep' | 'rem';

export interface SleepAgeFactor {
  kind: SleepAgeFactorKind;
  /**
   * The user's mean: whole minutes for `duration`, else a percentage with one decimal. It is
   * rounded toward `reference`, so that the displayed numbers reproduce `years`.
   */
  value: number;
  reference: number;
  /** Positive makes the sleep age older. */
  years: number;
}

export interface SleepAge {
  realAge: number;
  sleepAge: number;
  /** Their `years` sum to `sleepAge - realAge`, unless `isClamped`. */
  factors: SleepAgeFactor[];
  isClamped: boolean;
  estimated: boolean;
  nightCount: number;
  /** The factor that adds the most years, and the fall in `sleepAge` if it met its reference. */
  bestChange: { factor: SleepAgeFactor; yearsSaved: number } | null;
}

interface SleepAgeOptions {
  birthYear: number;
  today: CalendarDate;
}

/** Approximate values; docs/insights.md states their origin. */
function getStageNorms(age: number): Pick<NightSummary, 'deepPercent' | 'remPercent'> {
  if (age < 30) return { deepPercent: 21, remPercent: 20 };
  if (age < 40) return { deepPercent: 20, remPercent: 20 };
  if (age < 50) return { deepPercent: 20, remPercent: 19 };
  if (age < 60) return { deepPercent: 19, remPercent: 19 };
  return { deepPercent: 18, remPercent: 18 };
}

/** `nights` must include the latest `SUMMARY_NIGHT_COUNT` stored nights. Null if it is empty. */
export function computeSleepAge(
  nights: Night[],
  { birthYear, today }: SleepAgeOptions,
): SleepAge | null {
  const summary = summarizeLatestNights(nights);
  if (!summary) return null;

  const realAge = Number(today.slice(0, 4)) - birthYear;
  const norms = getStageNorms(realAge);
  const factors = [
    createDurationFactor(summary.sleepMin),
    createPercentFactor('efficiency', summary.efficiencyPercent, GOOD_EFFICIENCY_PERCENT),
    createPercentFactor('deep', summary.deepPercent, norms.deepPercent),
    createPercentFactor('rem', summary.remPercent, norms.remPercent),
  ];
  const unclampedAge = realAge + sum(factors.map((factor) => factor.years));
  const sleepAge = clampAge(unclampedAge);

  // A tie goes to the earlier factor, which the user controls more directly.
  const largestFactor = factors.reduce((largest, factor) =>
    factor.years > largest.years ? factor : largest,
  );
  const yearsSaved = sleepAge - clampAge(unclampedAge - largestFactor.years);

  return {
    realAge,
    sleepAge,
    factors,
    isClamped: sleepAge !== unclampedAge,
    estimated: summary.stagesEstimated,
    nightCount: summary.nightCount,
    bestChange: largestFactor.years > 0 ? { factor: largestFactor, yearsSaved } : null,
  };
}

function createDurationFactor(sleepMin: number): SleepAgeFactor {
  const minutesPerYear = 15;
  const excessMin = truncateTowardZero(sleepMin - SLEEP_GOAL_MIN);
  return {
    kind: 'duration',
    value: SLEEP_GOAL_MIN + excessMin,
    reference: SLEEP_GOAL_MIN,
    years: truncateTowardZero(Math.abs(excessMin) / minutesPerYear),
  };
}

function createPercentFactor(
  kind: Exclude<SleepAgeFactorKind, 'duration'>,
  percent: number,
  reference: number,
): SleepAgeFactor {
  const pointsPerYear = kind === 'efficiency' ? 2 : 1;
  const deficit = truncateTowardZero(10 * (reference - percent)) / 10;
  return {
    kind,
    value: removeFloatError(reference - deficit),
    reference,
    years: truncateTowardZero(deficit / pointsPerYear),
  };
}

/** Unlike `Math.trunc`, this tolerates floating-point error and never returns -0. */
function truncateTowardZero(value: number): number {
  return Math.trunc(removeFloatError(value)) || 0;
}

function clampAge(age: number): number {
  return clamp(age, MIN_SLEEP_AGE, MAX_SLEEP_AGE);
}
