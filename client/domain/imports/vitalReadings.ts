import { millisecondsInMinute } from 'date-fns/constants';
import { mean, min } from 'simple-statistics';

import { roundHalfUp } from '../math';
import type { NightData } from './nightBatch';
import type { TimeWindow } from './sleepSession';
import { isPlausibleVital, type VitalName } from './vitals';

export interface VitalReading {
  sourceName: string;
  epochMs: number;
  value: number;
}

export interface VitalReadings {
  /** Beats per minute. */
  heartRates: VitalReading[];
  /** Percentages: 97, not 0.97. */
  oxygenLevels: VitalReading[];
}

/** From sleep onset to the end of the night. */
export function getSleepWindow(night: NightData): TimeWindow {
  return {
    startMs: Date.parse(night.bedAt) + night.latencyMin * millisecondsInMinute,
    endMs: Date.parse(night.wakeAt),
  };
}

/** Sets the vitals of `night` from the readings inside its sleep window. */
export function applyVitalReadings(night: NightData, readings: VitalReadings): NightData {
  const heartRates = selectValues(night, readings.heartRates, 'hrAvg');
  const oxygenLevels = selectValues(night, readings.oxygenLevels, 'spo2Avg');
  return {
    ...night,
    hrAvg: summarizeValues(heartRates, mean),
    spo2Avg: summarizeValues(oxygenLevels, mean),
    spo2Min: summarizeValues(oxygenLevels, min),
  };
}

function summarizeValues(values: number[], statistic: (values: number[]) => number): number | null {
  return values.length > 0 ? roundHalfUp(statistic(values)) : null;
}

/** Sources are never mixed: the night's own source wins, and otherwise the one with most values. */
function selectValues(night: NightData, readings: VitalReading[], name: VitalName): number[] {
  const { startMs, endMs } = getSleepWindow(night);
  const valuesBySource = new Map<string | undefined, number[]>();
  for (const { sourceName, epochMs, value } of readings) {
    if (epochMs < startMs || epochMs > endMs || !isPlausibleVital(name, value)) continue;
    const values = valuesBySource.get(sourceName) ?? [];
    values.push(value);
    valuesBySource.set(sourceName, values);
  }
  const [longestSeries = []] = [...valuesBySource.values()].sort(
    (first, second) => second.length - first.length,
  );
  return valuesBySource.get(night.sourceName) ?? longestSeries;
}
