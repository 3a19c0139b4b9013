import { mean } from 'simple-statistics';

import { computeMeanBy } from '../insights/statistics';
import { roundHalfUp } from '../math';
import type { Night } from '../nights/night';

/** A symptom is typical when it was noticed on more than this share of the nights. */
const TYPICAL_SHARE = 1 / 3;

/**
 * The latest of `nights` with its sleep figures replaced by their means, so that the rules for one
 * night (its rating and findings) also judge a period. `nights` must not be empty.
 */
export function computeAverageNight(nights: Night[]): Night {
  const latestNight = nights.at(-1);
  if (!latestNight) throw new RangeError('nights must not be empty.');
  const ratings = nights.flatMap((night) => night.restfulness ?? []);
  const isTypical = (symptom: 'snoring' | 'racingHeart'): boolean =>
    nights.filter((night) => night[symptom]).length > nights.length * TYPICAL_SHARE;
  return {
    ...latestNight,
    score: roundHalfUp(computeMeanBy(nights, (night) => night.score)),
    latencyMin: roundHalfUp(computeMeanBy(nights, (night) => night.latencyMin)),
    awakenings: computeMeanBy(nights, (night) => night.awakenings),
    awakeMin: computeMeanBy(nights, (night) => night.awakeMin),
    lightMin: computeMeanBy(nights, (night) => night.lightMin),
    deepMin: computeMeanBy(nights, (night) => night.deepMin),
    remMin: computeMeanBy(nights, (night) => night.remMin),
    restfulness: ratings.length > 0 ? roundHalfUp(mean(ratings)) : null,
    snoring: isTypical('snoring'),
    racingHeart: isTypical('racingHeart'),
  };
}
