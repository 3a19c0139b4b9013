import { mean } from 'simple-statistics';

import { roundHalfUp } from '../math';

const SIGNIFICANT_DECIMAL_COUNT = 6;

/** Rounds off floating-point error, so that a `value` that equals a threshold compares equal. */
export function removeFloatError(value: number): number {
  return roundHalfUp(value, SIGNIFICANT_DECIMAL_COUNT);
}

/** `items` must not be empty. */
export function computeMeanBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return removeFloatError(mean(items.map(getValue)));
}

/**
 * The two-sided p-value of a Pearson `correlation` over `pairCount` pairs (3 or more), by Student's
 * t-test. simple-statistics has no t distribution, so this sums its finite series for integer
 * degrees of freedom, in the angle whose sine is the absolute correlation.
 */
export function computeCorrelationPValue(correlation: number, pairCount: number): number {
  const degreesOfFreedom = pairCount - 2;
  const isOdd = degreesOfFreedom % 2 === 1;
  const sine = Math.abs(correlation);
  const cosineSquared = 1 - sine ** 2;

  let seriesSum = 0;
  let term = isOdd ? Math.sqrt(cosineSquared) : 1;
  for (let power = isOdd ? 1 : 0; power < degreesOfFreedom; power += 2) {
    seriesSum += term;
    term *= (cosineSquared * (power + 1)) / (power + 2);
  }
  return 1 - (isOdd ? (2 / Math.PI) * (Math.asin(sine) + sine * seriesSum) : sine * seriesSum);
}
