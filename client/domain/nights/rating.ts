import { getSleepMinutes, type Night } from './night';

export type NightRating = 'excellent' | 'good' | 'fair' | 'poor' | 'short' | 'unrested';

const SHORT_SLEEP_LIMIT_MIN = 360;

export function isShortNight(night: Night): boolean {
  return getSleepMinutes(night) < SHORT_SLEEP_LIMIT_MIN;
}

export function isUnrested({ restfulness }: Pick<Night, 'restfulness'>): boolean {
  return restfulness !== null && restfulness <= 2;
}

/**
 * The score formula is generous: five hours in bed can reach 82. A short or unrested night
 * therefore has its own rating instead of `good` or `excellent`.
 */
export function rateNight(night: Night): NightRating {
  if (night.score < 70) return 'poor';
  if (night.score < 80) return 'fair';
  if (isShortNight(night)) return 'short';
  if (isUnrested(night)) return 'unrested';
  return night.score < 90 ? 'good' : 'excellent';
}
