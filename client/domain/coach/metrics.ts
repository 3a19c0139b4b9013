import type { Topic } from '@shared/coach/question';

import { emphasize, type ComparisonRow } from './reply';
import type { NightGroup, Scope } from './scope';
import { formatCount } from '../format/count';
import { formatCompactDuration, formatDuration } from '../format/duration';
import { computeMeanBy } from '../insights/statistics';
import { roundHalfUp } from '../math';
import { computeStagePercent, getSleepMinutes, type Night } from '../nights/night';

export type MetricTopic = Extract<
  Topic,
  'score' | 'duration' | 'latency' | 'awakenings' | 'deepSleep' | 'remSleep'
>;

/** A number that every night has. */
export interface Metric {
  /** Follows "your". */
  name: string;
  getValue: (night: Night) => number;
  decimalCount: number;
  isHigherBetter: boolean;
  /** A smaller difference reads as "about the same". */
  minDifference: number;
  /** The value of a full bar, unless a larger value is shown. */
  scale: number;
  formatValue: (value: number) => string;
  formatDifference: (difference: number) => string;
  /** The words for a higher and for a lower value. */
  directions: [string, string];
  /** A clause that follows `Scope.opening`. `value` is the mean of `nights`. */
  describeValue: (value: number, nights: Night[]) => string;
  /** A clause around `change`, which is the text of `describeDifference`. */
  describeChange: (change: string) => string;
}

function getAverageSuffix(nights: Night[]): string {
  return nights.length > 1 ? ' on average' : '';
}

export function hasEstimatedStages(nights: Night[]): boolean {
  return nights.some((night) => night.stagesEstimated);
}

function defineStageMetric(stage: 'deepMin' | 'remMin', name: string): Metric {
  return {
    name,
    getValue: (night) => computeStagePercent(night, stage),
    decimalCount: 0,
    isHigherBetter: true,
    minDifference: 2,
    scale: 30,
    formatValue: (value) => `${value}%`,
    formatDifference: (difference) => formatCount(difference, 'percentage point'),
    directions: ['higher', 'lower'],
    describeChange: (change) => `your ${name} was ${change}`,
    describeValue(value, nights) {
      const duration = formatDuration(computeMeanBy(nights, (night) => night[stage]));
      const qualifier = hasEstimatedStages(nights) ? 'an estimated ' : '';
      return `${name} was ${qualifier}${emphasize(`${value}%`)} of your sleep (${duration}${getAverageSuffix(nights)})`;
    },
  };
}

function describeAwakenings(value: number, nights: Night[]): string {
  if (value === 0) return `you ${emphasize('slept through')}`;
  const count = value === 1 ? 'once' : `${value} times`;
  return `you woke ${emphasize(count)}${nights.length > 1 ? ' a night' : ''}`;
}

export const METRICS: Record<MetricTopic, Metric> = {
  score: {
    name: 'score',
    getValue: (night) => night.score,
    decimalCount: 0,
    isHigherBetter: true,
    minDifference: 2,
    scale: 100,
    formatValue: String,
    formatDifference: (difference) => formatCount(difference, 'point'),
    directions: ['higher', 'lower'],
    describeChange: (change) => `your score was ${change}`,
    describeValue: (value, nights) => `you scored ${emphasize(value)}${getAverageSuffix(nights)}`,
  },
  duration: {
    name: 'sleep time',
    getValue: getSleepMinutes,
    decimalCount: 0,
    isHigherBetter: true,
    minDifference: 10,
    scale: 540,
    formatValue: formatCompactDuration,
    formatDifference: formatDuration,
    directions: ['more', 'less'],
    describeChange: (change) => `you slept ${change}`,
    describeValue: (value, nights) =>
      `you slept ${emphasize(formatDuration(value))}${getAverageSuffix(nights)}`,
  },
  latency: {
    name: 'time to fall asleep',
    getValue: (night) => night.latencyMin,
    decimalCount: 0,
    isHigherBetter: false,
    minDifference: 5,
    scale: 45,
    formatValue: formatCompactDuration,
    formatDifference: formatDuration,
    directions: ['longer', 'shorter'],
    describeChange: (change) => `your wait for sleep was ${change}`,
    describeValue: (value, nights) =>
      `you fell asleep ${emphasize(value > 0 ? `in ${formatDuration(value)}` : 'at once')}${getAverageSuffix(nights)}`,
  },
  awakenings: {
    name: 'awakenings',
    getValue: (night) => night.awakenings,
    decimalCount: 1,
    isHigherBetter: false,
    minDifference: 0.5,
    scale: 5,
    formatValue: String,
    formatDifference: String,
    directions: ['more', 'fewer'],
    describeChange: (change) => `you had ${change} awakenings a night`,
    describeValue: describeAwakenings,
  },
  deepSleep: defineStageMetric('deepMin', 'deep sleep'),
  remSleep: defineStageMetric('remMin', 'REM'),
};

export function isMetricTopic(topic: Topic): topic is MetricTopic {
  return topic in METRICS;
}

/** Rounded as it is shown, so that a stated difference equals that of the stated values. */
export function computeMetric(metric: Metric, nights: Night[]): number {
  return roundHalfUp(computeMeanBy(nights, metric.getValue), metric.decimalCount);
}

/** The metric of `nights` minus that of `otherNights`; 0 when they are about the same. */
export function computeDifference(metric: Metric, nights: Night[], otherNights: Night[]): number {
  const difference = roundHalfUp(
    computeMetric(metric, nights) - computeMetric(metric, otherNights),
    metric.decimalCount,
  );
  return Math.abs(difference) < metric.minDifference ? 0 : difference;
}

export function isImprovement(metric: Metric, difference: number): boolean {
  return metric.isHigherBetter ? difference > 0 : difference < 0;
}

/** "9 points lower". `difference` must not be 0. */
export function describeDifference(metric: Metric, difference: number): string {
  return `${metric.formatDifference(Math.abs(difference))} ${metric.directions[difference > 0 ? 0 : 1]}`;
}

/** "you slept 7 h on average, 18 min longer than the week before" */
export function describeWithReference(metric: Metric, { nights, reference }: Scope): string {
  const clause = metric.describeValue(computeMetric(metric, nights), nights);
  if (!reference) return clause;
  const difference = computeDifference(metric, nights, reference.nights);
  if (difference === 0) return `${clause}, about the same as ${reference.name}`;
  return `${clause}, ${describeDifference(metric, difference)} than ${reference.name}`;
}

export function describeMetric(metric: Metric, scope: Scope): string {
  return `${scope.opening} ${describeWithReference(metric, scope)}.`;
}

export function compareGroups(
  metric: Metric,
  first: NightGroup,
  second: NightGroup,
): ComparisonRow[] {
  const scale = Math.max(
    metric.scale,
    computeMetric(metric, first.nights),
    computeMetric(metric, second.nights),
  );
  function createRow({ label, nights }: NightGroup, other: NightGroup): ComparisonRow {
    const value = computeMetric(metric, nights);
    const difference = computeDifference(metric, nights, other.nights);
    const changeTone = isImprovement(metric, difference) ? 'better' : 'worse';
    return {
      label,
      nightCount: nights.length,
      valueText: metric.formatValue(value),
      fraction: roundHalfUp(value / scale, 2),
      tone: difference === 0 ? 'neutral' : changeTone,
    };
  }
  return [createRow(first, second), createRow(second, first)];
}

/** Empty when `scope` has no reference. */
export function compareWithReference(metric: Metric, scope: Scope): ComparisonRow[] {
  return scope.reference ? compareGroups(metric, scope, scope.reference) : [];
}
