import { millisecondsInMinute } from 'date-fns/constants';

import { roundHalfUp } from '../math';
import type { SleepTotals, StageInterval } from './sleepSession';
import type { Night, StageMinutes } from '../nights/night';
import { splitSleepMinutes, TYPICAL_STAGE_PERCENTS } from '../nights/stageEstimate';

/** A timeline without any REM comes from a source that does not measure stages. */
export function sumTimeline(timeline: StageInterval[]): SleepTotals {
  const minutes = { awake: 0, asleep: 0, light: 0, deep: 0, rem: 0 };
  for (const run of timeline) {
    minutes[run.stage] += (run.endMs - run.startMs) / millisecondsInMinute;
  }
  const sleepMin = minutes.asleep + minutes.light + minutes.deep + minutes.rem;
  return minutes.rem > 0 ? { sleepMin, deepMin: minutes.deep, remMin: minutes.rem } : { sleepMin };
}

/** The sum has a stage only when both terms have it. */
export function addTotals(first: SleepTotals, second: SleepTotals): SleepTotals {
  return {
    sleepMin: first.sleepMin + second.sleepMin,
    deepMin: addMeasured(first.deepMin, second.deepMin),
    remMin: addMeasured(first.remMin, second.remMin),
  };
}

function addMeasured(first?: number, second?: number): number | undefined {
  return first === undefined || second === undefined ? undefined : first + second;
}

/** Whole minutes that add up to `timeInBedMin`. Light sleep absorbs the rounding. */
export function computeStageMinutes(
  totals: SleepTotals,
  timeInBedMin: number,
): StageMinutes & Pick<Night, 'stagesEstimated'> {
  const sleepMin = Math.min(roundHalfUp(totals.sleepMin), timeInBedMin);
  const awakeMin = timeInBedMin - sleepMin;
  if (totals.deepMin === undefined || totals.remMin === undefined) {
    return {
      awakeMin,
      ...splitSleepMinutes(sleepMin, TYPICAL_STAGE_PERCENTS),
      stagesEstimated: true,
    };
  }
  const deepMin = Math.min(roundHalfUp(totals.deepMin), sleepMin);
  const remMin = Math.min(roundHalfUp(totals.remMin), sleepMin - deepMin);
  const lightMin = sleepMin - deepMin - remMin;
  return { awakeMin, lightMin, deepMin, remMin, stagesEstimated: false };
}
