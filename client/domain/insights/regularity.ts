import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { mean } from 'simple-statistics';

import { sortNights } from './nightSelection';
import { roundHalfUp } from '../math';
import type { Night } from '../nights/night';
import { MINUTES_PER_DAY } from '../time/clockTime';

export const MIN_REGULARITY_PAIR_COUNT = 5;

/** `startMin` and `endMin` count from 00:00 UTC of the night's date, so 24 h later is equal. */
interface SleepInterval {
  epochDay: number;
  startMin: number;
  endMin: number;
}

/**
 * The Sleep Regularity Index of all `nights`, from -100 to 100 with one decimal, or null with fewer
 * than `MIN_REGULARITY_PAIR_COUNT` pairs of consecutive dates.
 */
export function computeRegularityIndex(nights: Night[]): number | null {
  const intervals = sortNights(nights).map(toSleepInterval);
  const mismatches = intervals.flatMap((interval, index) => {
    const nextInterval = intervals[index + 1];
    const isPair = nextInterval?.epochDay === interval.epochDay + 1;
    return isPair ? [countMismatchedMinutes(interval, nextInterval)] : [];
  });
  if (mismatches.length < MIN_REGULARITY_PAIR_COUNT) return null;
  const matchingShare = 1 - mean(mismatches) / MINUTES_PER_DAY;
  return roundHalfUp(200 * matchingShare - 100, 1);
}

// This runs once per night of a year, so it uses the native Date.parse instead of date-fns.
function toSleepInterval(night: Night): SleepInterval {
  const originMs = Date.parse(night.date);
  return {
    epochDay: originMs / millisecondsInDay,
    startMin: (Date.parse(night.bedAt) - originMs) / millisecondsInMinute + night.latencyMin,
    endMin: (Date.parse(night.wakeAt) - originMs) / millisecondsInMinute,
  };
}

/** The minutes that lie in exactly one of the two intervals, at most one day. */
function countMismatchedMinutes(first: SleepInterval, second: SleepInterval): number {
  const overlapMin =
    Math.min(first.endMin, second.endMin) - Math.max(first.startMin, second.startMin);
  const totalMin = first.endMin - first.startMin + (second.endMin - second.startMin);
  return Math.min(totalMin - 2 * Math.max(overlapMin, 0), MINUTES_PER_DAY);
}
