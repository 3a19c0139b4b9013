import { mean } from 'simple-statistics';

import type { NightGroup } from './trendPeriod';
import { roundHalfUp } from '../math';
import { computeStagePercent, getSleepMinutes, type Night } from '../nights/night';

export type TrendMetric =
  'sleepMin' | 'score' | 'hrAvg' | 'spo2Avg' | 'spo2Min' | 'deepPercent' | 'remPercent';

/** A mean over the nights that have the metric. */
export interface TrendValue {
  value: number;
  nightCount: number;
  /** True when at least one of those nights holds an estimate. */
  estimated: boolean;
}

export interface TrendSeries {
  /** One per bucket; null where no night has the metric. */
  points: (TrendValue | null)[];
  /** The mean over the period's nights, not over `points`. */
  average: TrendValue | null;
}

interface MetricDefinition {
  getValue: (night: Night) => number | null;
  estimateFlag?: 'hrEstimated' | 'stagesEstimated';
  decimalCount?: number;
}

const METRICS: Record<TrendMetric, MetricDefinition> = {
  sleepMin: { getValue: getSleepMinutes },
  score: { getValue: (night) => night.score },
  hrAvg: { getValue: (night) => night.hrAvg, estimateFlag: 'hrEstimated' },
  spo2Avg: { getValue: (night) => night.spo2Avg, estimateFlag: 'hrEstimated' },
  spo2Min: { getValue: (night) => night.spo2Min, estimateFlag: 'hrEstimated' },
  deepPercent: {
    getValue: (night) => computeStagePercent(night, 'deepMin'),
    estimateFlag: 'stagesEstimated',
    decimalCount: 1,
  },
  remPercent: {
    getValue: (night) => computeStagePercent(night, 'remMin'),
    estimateFlag: 'stagesEstimated',
    decimalCount: 1,
  },
};

export function computeTrendValue(nights: Night[], metric: TrendMetric): TrendValue | null {
  const { getValue, estimateFlag, decimalCount } = METRICS[metric];
  const values = nights.map(getValue).filter((value) => value !== null);
  if (values.length === 0) return null;
  return {
    value: roundHalfUp(mean(values), decimalCount),
    nightCount: values.length,
    estimated:
      estimateFlag !== undefined &&
      nights.some((night) => night[estimateFlag] && getValue(night) !== null),
  };
}

/** `groups` must be a partition of `nights`. */
export function computeTrendSeries(
  nights: Night[],
  groups: NightGroup[],
): Record<TrendMetric, TrendSeries> {
  function computeSeries(metric: TrendMetric): TrendSeries {
    return {
      points: groups.map((group) => computeTrendValue(group.nights, metric)),
      average: computeTrendValue(nights, metric),
    };
  }

  return {
    sleepMin: computeSeries('sleepMin'),
    score: computeSeries('score'),
    hrAvg: computeSeries('hrAvg'),
    spo2Avg: computeSeries('spo2Avg'),
    spo2Min: computeSeries('spo2Min'),
    deepPercent: computeSeries('deepPercent'),
    remPercent: computeSeries('remPercent'),
  };
}
