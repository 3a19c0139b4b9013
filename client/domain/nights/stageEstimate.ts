import { roundHalfUp } from '../math';
import type { StageMinutes } from './night';

/** Shares of the sleep time, from 0 to 100. */
export interface StagePercents {
  deepPercent: number;
  remPercent: number;
}

/** Applies to every night whose stages were not measured. */
export const TYPICAL_STAGE_PERCENTS: StagePercents = { deepPercent: 18, remPercent: 22 };

/** Whole minutes that add up to `sleepMin`. Light sleep absorbs the rounding. */
export function splitSleepMinutes(
  sleepMin: number,
  { deepPercent, remPercent }: StagePercents,
): Omit<StageMinutes, 'awakeMin'> {
  const deepMin = roundHalfUp((sleepMin * deepPercent) / 100);
  const remMin = Math.min(roundHalfUp((sleepMin * remPercent) / 100), sleepMin - deepMin);
  return { lightMin: sleepMin - deepMin - remMin, deepMin, remMin };
}
