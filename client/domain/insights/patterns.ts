import {
  extent,
  linearRegression,
  linearRegressionLine,
  sampleCorrelation,
} from 'simple-statistics';

import { selectNightsInRange } from './nightSelection';
import { computeCorrelationPValue, computeMeanBy, removeFloatError } from './statistics';
import { roundHalfUp } from '../math';
import type { Night } from '../nights/night';
import type { HabitLog } from '../routine/habitLog';
import {
  getTrailingRange,
  shiftDate,
  type CalendarDate,
  type DateRange,
} from '../time/calendarDate';

export const PATTERN_DAY_COUNT = 30;
export const MIN_PATTERN_NIGHT_COUNT = 10;
export const SIGNIFICANCE_LEVEL = 0.05;

export type Habit = 'exercise' | 'caffeine' | 'stress' | 'mood';
export type PatternStrength = 'none' | 'weak' | 'moderate' | 'strong';

const HABIT_FIELDS = {
  exercise: 'exerciseMin',
  caffeine: 'caffeineCups',
  stress: 'stress',
  mood: 'mood',
} as const;

export interface PatternPoint {
  /** The night's date. `habitValue` is from the routine day before it. */
  date: CalendarDate;
  habitValue: number;
  score: number;
}

export interface HabitGroup {
  minValue: number;
  maxValue: number;
  nightCount: number;
  /** Rounded to an integer. */
  meanScore: number;
}

export interface HabitComparison {
  lower: HabitGroup;
  higher: HabitGroup;
  /** `higher.meanScore - lower.meanScore` */
  scoreDifference: number;
}

export interface PendingPattern {
  status: 'needsNights';
  habit: Habit;
  nightCount: number;
  missingNightCount: number;
}

export interface ReadyPattern {
  status: 'ready';
  habit: Habit;
  nightCount: number;
  /** Pearson's r; null when the habit or the score has no variance. */
  correlation: number | null;
  strength: PatternStrength;
  /** True for a link that is not statistically significant. False when `strength` is `none`. */
  isEarlyHint: boolean;
  points: PatternPoint[];
  /** Null when the habit has no variance. */
  comparison: HabitComparison | null;
}

export type Pattern = PendingPattern | ReadyPattern;

/** The dates whose nights and habit logs `computePatterns` reads. */
export function getPatternInputRange(today: CalendarDate): DateRange {
  return getTrailingRange(today, PATTERN_DAY_COUNT + 1);
}

export function computePatterns(
  nights: Night[],
  habitLogs: HabitLog[],
  today: CalendarDate,
): Record<Habit, Pattern> {
  const logsByDate = new Map(habitLogs.map((log) => [log.date, log]));
  const pairs = selectNightsInRange(nights, getTrailingRange(today, PATTERN_DAY_COUNT)).map(
    (night) => ({ night, log: logsByDate.get(shiftDate(night.date, -1)) }),
  );

  function computePattern(habit: Habit): Pattern {
    const points = pairs.flatMap(({ night, log }) => {
      const habitValue = log?.[HABIT_FIELDS[habit]] ?? null;
      return habitValue === null ? [] : [{ date: night.date, habitValue, score: night.score }];
    });
    return analyzePoints(habit, points);
  }

  return {
    exercise: computePattern('exercise'),
    caffeine: computePattern('caffeine'),
    stress: computePattern('stress'),
    mood: computePattern('mood'),
  };
}

/** The least-squares score for a habit value. */
export function createScoreFit(points: PatternPoint[]): (habitValue: number) => number {
  return linearRegressionLine(
    linearRegression(points.map(({ habitValue, score }) => [habitValue, score])),
  );
}

function analyzePoints(habit: Habit, points: PatternPoint[]): Pattern {
  const nightCount = points.length;
  const missingNightCount = MIN_PATTERN_NIGHT_COUNT - nightCount;
  if (missingNightCount > 0) return { status: 'needsNights', habit, nightCount, missingNightCount };

  const correlation = computeCorrelation(points);
  const strength = classifyStrength(correlation ?? 0);
  const isSignificant = computeCorrelationPValue(correlation ?? 0, nightCount) < SIGNIFICANCE_LEVEL;
  return {
    status: 'ready',
    habit,
    nightCount,
    correlation,
    strength,
    isEarlyHint: strength !== 'none' && !isSignificant,
    points,
    comparison: compareHabitGroups(points),
  };
}

function computeCorrelation(points: PatternPoint[]): number | null {
  const habitValues = points.map((point) => point.habitValue);
  const scores = points.map((point) => point.score);
  const hasVariance = new Set(habitValues).size > 1 && new Set(scores).size > 1;
  return hasVariance ? removeFloatError(sampleCorrelation(habitValues, scores)) : null;
}

export function classifyStrength(correlation: number): PatternStrength {
  const magnitude = Math.abs(correlation);
  if (magnitude < 0.2) return 'none';
  if (magnitude < 0.4) return 'weak';
  return magnitude < 0.6 ? 'moderate' : 'strong';
}

/** Splits `points` as evenly as possible while equal habit values stay in one group. */
function compareHabitGroups(points: PatternPoint[]): HabitComparison | null {
  const sortedPoints = [...points].sort((first, second) => first.habitValue - second.habitValue);
  const values = sortedPoints.map((point) => point.habitValue);
  const middleIndex = values.length / 2;
  const splitIndices = [...new Set(values)].slice(1).map((value) => values.indexOf(value));
  if (splitIndices.length === 0) return null;

  const splitIndex = splitIndices.reduce((bestIndex, index) =>
    Math.abs(index - middleIndex) < Math.abs(bestIndex - middleIndex) ? index : bestIndex,
  );
  const lower = summarizeGroup(sortedPoints.slice(0, splitIndex));
  const higher = summarizeGroup(sortedPoints.slice(splitIndex));
  return { lower, higher, scoreDifference: higher.meanScore - lower.meanScore };
}

function summarizeGroup(points: PatternPoint[]): HabitGroup {
  const [minValue, maxValue] = extent(points.map((point) => point.habitValue));
  const meanScore = roundHalfUp(computeMeanBy(points, (point) => point.score));
  return { minValue, maxValue, nightCount: points.length, meanScore };
}
