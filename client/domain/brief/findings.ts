import type { Baseline } from '../nights/baseline';
import { getSleepMinutes, type Night } from '../nights/night';
import { isShortNight, isUnrested } from '../nights/rating';
import { getSignedDistance } from '../time/clockTime';
import { getRecordedTime } from '../time/timestamp';

export const RECOMMENDED_SLEEP_MIN = 420;
export const LONG_SLEEP_MIN = 600;
export const SLOW_ONSET_MIN = 30;
export const FREQUENT_AWAKENINGS = 3;
const BEDTIME_SHIFT_MIN = 45;
/** Fewer nights than this do not establish a usual bedtime. */
const MIN_BASELINE_NIGHTS = 3;

/** Minutes after the usual bedtime; 0 while there is no usual bedtime. */
export function getBedtimeShift(night: Night, baseline: Baseline | null): number {
  if (!baseline || baseline.nightCount < MIN_BASELINE_NIGHTS) return 0;
  return getSignedDistance(baseline.bedTime, getRecordedTime(night.bedAt));
}

/** In order of importance. */
const FINDING_RULES = [
  { kind: 'racingHeart', matches: (night) => night.racingHeart === true },
  { kind: 'veryShortSleep', matches: isShortNight },
  { kind: 'slowOnset', matches: (night) => night.latencyMin >= SLOW_ONSET_MIN },
  { kind: 'frequentAwakenings', matches: (night) => night.awakenings >= FREQUENT_AWAKENINGS },
  { kind: 'snoring', matches: (night) => night.snoring === true },
  { kind: 'unrested', matches: isUnrested },
  {
    kind: 'shortSleep',
    matches: (night) => !isShortNight(night) && getSleepMinutes(night) < RECOMMENDED_SLEEP_MIN,
  },
  {
    kind: 'shiftedBedtime',
    matches: (night, baseline) => Math.abs(getBedtimeShift(night, baseline)) >= BEDTIME_SHIFT_MIN,
  },
  { kind: 'longSleep', matches: (night) => getSleepMinutes(night) >= LONG_SLEEP_MIN },
] as const satisfies {
  kind: string;
  matches: (night: Night, baseline: Baseline | null) => boolean;
}[];

export type FindingKind = (typeof FINDING_RULES)[number]['kind'] | 'noConcern';

/** What stands out in `night`, most important first. Never empty. */
export function listFindings(night: Night, baseline: Baseline | null): FindingKind[] {
  const kinds = FINDING_RULES.filter((rule) => rule.matches(night, baseline)).map(
    (rule) => rule.kind,
  );
  return kinds.length > 0 ? kinds : ['noConcern'];
}
