import { millisecondsInMinute } from 'date-fns/constants';

import type { SleepStage, StageInterval } from './sleepSession';

/** Minutes count from the night's `bedAt`. */
export interface HypnogramRun {
  stage: SleepStage;
  startMin: number;
  endMin: number;
}

const STAGE_LETTERS: Record<SleepStage, string> = {
  awake: 'W',
  asleep: 'S',
  light: 'L',
  deep: 'D',
  rem: 'R',
};
const STAGES = Object.keys(STAGE_LETTERS) as SleepStage[];

/** Boundaries are rounded to minutes, not lengths, so the runs add up to the time in bed. */
export function encodeHypnogram(timeline: StageInterval[], startMs: number): string {
  let hypnogram = '';
  let previousEndMin = 0;
  for (const run of timeline) {
    const endMin = Math.round((run.endMs - startMs) / millisecondsInMinute);
    if (endMin > previousEndMin) hypnogram += STAGE_LETTERS[run.stage] + (endMin - previousEndMin);
    previousEndMin = endMin;
  }
  return hypnogram;
}

/** `hypnogram` is the field of a night that `nightSchema` accepted. */
export function decodeHypnogram(hypnogram: string): HypnogramRun[] {
  let endMin = 0;
  return (hypnogram.match(/\D\d+/g) ?? []).map((token) => {
    const stage = STAGES.find((candidate) => token.startsWith(STAGE_LETTERS[candidate]));
    if (!stage) throw new Error(`hypnogram has an unknown stage letter in "${token}".`);
    const startMin = endMin;
    endMin += Number(token.slice(1));
    return { stage, startMin, endMin };
  });
}
