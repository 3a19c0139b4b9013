import { millisecondsInMinute } from 'date-fns/constants';

import type { RecordedInstant } from './recordedInstant';

/** `asleep` is sleep of an unknown stage. */
export type SleepStage = 'awake' | 'asleep' | 'light' | 'deep' | 'rem';

/** Milliseconds since the epoch. */
export interface TimeWindow {
  startMs: number;
  endMs: number;
}

export interface StageInterval extends TimeWindow {
  stage: SleepStage;
}

/** Minutes may be fractional. `deepMin` and `remMin` are absent when they were not measured. */
export interface SleepTotals {
  sleepMin: number;
  deepMin?: number;
  remMin?: number;
}

/**
 * A period in bed, as one source recorded it. An absent field was not measured.
 *
 * - A loose stage sample is a session with one interval.
 * - An in-bed sample is a session with neither `intervals` nor `totals`.
 * - A sleep session without stages has one `asleep` interval.
 */
export interface SleepSession {
  /** Shown to the user. Only sessions with the same name are joined into one night. */
  sourceName: string;
  start: RecordedInstant;
  end: RecordedInstant;
  /** The vendor's own flag. */
  isNap?: boolean;
  /** In any order, and possibly overlapping. Time that no interval covers is awake time. */
  intervals?: StageInterval[];
  /** Takes precedence over the sums of `intervals`. A source sets it on all sessions or none. */
  totals?: SleepTotals;
  /** Used only without `intervals`. */
  latencyMin?: number;
  /** Used only without `intervals`. Omit a count that includes every brief arousal. */
  awakenings?: number;
  snoring?: boolean;
  /** Beats per minute. */
  hrAvg?: number;
  /** A percentage: 97, not 0.97. */
  spo2Avg?: number;
  /** A percentage. */
  spo2Min?: number;
}

export type SessionPeriod = Pick<SleepSession, 'start' | 'end'>;

/** Not rounded. */
export function getDurationMinutes({ start, end }: SessionPeriod): number {
  return (end.epochMs - start.epochMs) / millisecondsInMinute;
}
