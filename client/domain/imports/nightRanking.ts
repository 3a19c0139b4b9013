import type { NightData, SkipReason } from './nightBatch';
import { getSleepMinutes } from '../nights/night';

export function compareDates(first: NightData, second: NightData): number {
  if (first.date === second.date) return 0;
  return first.date < second.date ? -1 : 1;
}

export function haveOverlap(first: NightData, second: NightData): boolean {
  return (
    Date.parse(first.bedAt) < Date.parse(second.wakeAt) &&
    Date.parse(second.bedAt) < Date.parse(first.wakeAt)
  );
}

/**
 * Of two records of the same sleep, the one with measured stages is better. Otherwise the one
 * with more sleep is. A tie favours `currentBest`.
 */
export function isBetterNight(candidate: NightData, currentBest: NightData): boolean {
  if (
    candidate.stagesEstimated !== currentBest.stagesEstimated &&
    haveOverlap(candidate, currentBest)
  ) {
    return currentBest.stagesEstimated;
  }
  return getSleepMinutes(candidate) > getSleepMinutes(currentBest);
}

/** Why `rejected` is skipped in favour of `kept`. */
export function getRejectionReason(rejected: NightData, kept: NightData): SkipReason {
  if (!haveOverlap(rejected, kept)) return 'shorterSleep';
  return rejected.sourceName === kept.sourceName ? 'duplicate' : 'otherSource';
}
