import { sampleCorrelation } from 'simple-statistics';

import type { CoachData } from './coachData';
import { computeDifference, describeDifference, isImprovement, type Metric } from './metrics';
import { capitalize, emphasize } from './reply';
import type { NightGroup } from './scope';
import {
  classifyStrength,
  computePatterns,
  SIGNIFICANCE_LEVEL,
  type Habit,
  type Pattern,
} from '../insights/patterns';
import { formatHabitRange } from '../insights/patternText';
import { computeCorrelationPValue } from '../insights/statistics';
import { getRoutineDay } from '../time/calendarDate';

/** A habit's pattern, with its groups of nights applied to any metric. */
export interface HabitLink {
  habit: Habit;
  metric: Metric;
  lower: NightGroup;
  higher: NightGroup;
  /** The metric after `higher` days minus that after `lower` days; 0 without a clear link. */
  difference: number;
  /** The two-sided p-value of the correlation. */
  pValue: number;
  /** Completes "after days with". */
  higherRange: string;
}

export function computeCoachPatterns(data: CoachData): Record<Habit, Pattern> {
  return computePatterns(data.nights, data.routineDays, getRoutineDay(data.now));
}

/** Null when `pattern` has too few nights, or its habit never varies. */
export function computeHabitLink(
  data: CoachData,
  pattern: Pattern,
  metric: Metric,
): HabitLink | null {
  if (pattern.status !== 'ready' || !pattern.comparison) return null;
  const { habit, comparison, points } = pattern;
  const habitValues = new Map(points.map(({ date, habitValue }) => [date, habitValue]));
  const pairs = data.nights.flatMap((night) => {
    const habitValue = habitValues.get(night.date);
    return habitValue === undefined ? [] : [{ night, habitValue }];
  });
  const metricValues = pairs.map(({ night }) => metric.getValue(night));
  const correlation =
    new Set(metricValues).size > 1
      ? sampleCorrelation(
          pairs.map(({ habitValue }) => habitValue),
          metricValues,
        )
      : 0;

  function createGroup(side: 'lower' | 'higher'): NightGroup {
    const { minValue, maxValue } = comparison[side];
    return {
      label: capitalize(formatHabitRange(habit, comparison[side])),
      nights: pairs
        .filter(({ habitValue }) => habitValue >= minValue && habitValue <= maxValue)
        .map(({ night }) => night),
    };
  }

  const lower = createGroup('lower');
  const higher = createGroup('higher');
  const difference = computeDifference(metric, higher.nights, lower.nights);
  const isClear = classifyStrength(correlation) !== 'none' && correlation * difference > 0;
  const range = formatHabitRange(habit, comparison.higher);
  return {
    habit,
    metric,
    lower,
    higher,
    difference: isClear ? difference : 0,
    pValue: computeCorrelationPValue(Math.min(Math.abs(correlation), 1), pairs.length),
    higherRange: habit === 'exercise' ? `${range} of exercise` : range,
  };
}

export function isSignificant(link: HabitLink): boolean {
  return link.difference !== 0 && link.pValue < SIGNIFICANCE_LEVEL;
}

/** The most significant link to `metric` that advice agrees with, such as caffeine with worse. */
export function findStrongestLink(data: CoachData, metric: Metric): HabitLink | null {
  const { caffeine, stress, exercise } = computeCoachPatterns(data);
  const links = [caffeine, stress, exercise]
    .flatMap((pattern) => computeHabitLink(data, pattern, metric) ?? [])
    .filter(isSignificant)
    .filter((link) => isImprovement(metric, link.difference) === (link.habit === 'exercise'));
  return links.sort((first, second) => first.pValue - second.pValue)[0] ?? null;
}

/** `link.difference` must not be 0. */
export function describeLink({ metric, difference, higherRange }: HabitLink): string {
  const change = emphasize(describeDifference(metric, difference));
  return `In the last 30 days ${metric.describeChange(change)} after days with ${higherRange}.`;
}
