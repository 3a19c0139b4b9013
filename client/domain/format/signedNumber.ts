import { roundHalfUp } from '../math';

/** 2 gives "+2" and -2 gives "−2". A `value` that rounds to zero has no sign. */
export function formatSigned(value: number, decimalCount = 0): string {
  const magnitude = roundHalfUp(Math.abs(value), decimalCount);
  const sign = value > 0 ? '+' : '−';
  return `${magnitude === 0 ? '' : sign}${magnitude.toFixed(decimalCount)}`;
}
