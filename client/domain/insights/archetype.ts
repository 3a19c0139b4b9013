import { GOOD_EFFICIENCY_PERCENT, summarizeLatestNights, type NightSummary } from './nightSummary';
import { removeFloatError } from './statistics';
import { roundHalfUp } from '../math';
import type { Night } from '../nights/night';
import { MINUTES_PER_DAY, toMinuteOfDay, type ClockTime } from '../time/clockTime';

export const MIN_ARCHETYPE_NIGHT_COUNT = 14;

/** In priority order. */
export const ARCHETYPE_CODES = [
  'sleepChampion',
  'nightOwl',
  'earlyBird',
  'deepDiver',
  'dreamWeaver',
  'powerNapper',
  'restlessWanderer',
  'rhythmKeeper',
] as const;

export type ArchetypeCode = (typeof ARCHETYPE_CODES)[number];

export const ARCHETYPE_THRESHOLDS = {
  score: 85,
  lateBedtime: '00:30',
  earlyBedtime: '22:00',
  deepPercent: 22,
  remPercent: 25,
  sleepMin: 360,
  awakenings: 3,
  bedtimeDeviationMin: 30,
};

/** The clock time at which a very late bedtime becomes a very early one. */
const BEDTIME_WRAP_TIME = '16:00';

export interface Archetype {
  code: ArchetypeCode;
  /** True when no type's condition is met and `code` is the closest type. */
  isNearestMatch: boolean;
  /** The next matching type in priority order. */
  secondCode: ArchetypeCode | null;
  /** Its stage percentages are rounded to one decimal, as the conditions read them. */
  summary: NightSummary;
}

export type ArchetypeResult =
  { status: 'needsNights'; nightCount: number } | { status: 'ready'; archetype: Archetype };

/** `nights` must include the latest `SUMMARY_NIGHT_COUNT` stored nights. */
export function computeArchetype(nights: Night[]): ArchetypeResult {
  const exactSummary = summarizeLatestNights(nights);
  if (!exactSummary || exactSummary.nightCount < MIN_ARCHETYPE_NIGHT_COUNT) {
    return { status: 'needsNights', nightCount: nights.length };
  }

  const summary = {
    ...exactSummary,
    deepPercent: roundHalfUp(exactSummary.deepPercent, 1),
    remPercent: roundHalfUp(exactSummary.remPercent, 1),
  };
  const [firstCode, secondCode] = listMatchingCodes(summary);
  return {
    status: 'ready',
    archetype: {
      code: firstCode ?? findNearestCode(summary),
      isNearestMatch: firstCode === undefined,
      secondCode: secondCode ?? null,
      summary,
    },
  };
}

function listMatchingCodes(summary: NightSummary): ArchetypeCode[] {
  const thresholds = ARCHETYPE_THRESHOLDS;
  const bedtimeMin = summary.medianBedtimeMin;
  const wrapMin = toMinuteOfDay(BEDTIME_WRAP_TIME);
  const matches: Record<ArchetypeCode, boolean> = {
    sleepChampion: summary.score >= thresholds.score,
    nightOwl: bedtimeMin > toMinuteOfDay(thresholds.lateBedtime) && bedtimeMin < wrapMin,
    earlyBird: bedtimeMin >= wrapMin && bedtimeMin < toMinuteOfDay(thresholds.earlyBedtime),
    deepDiver: summary.deepPercent >= thresholds.deepPercent,
    dreamWeaver: summary.remPercent >= thresholds.remPercent,
    powerNapper:
      summary.sleepMin < thresholds.sleepMin &&
      summary.efficiencyPercent >= GOOD_EFFICIENCY_PERCENT,
    restlessWanderer: summary.awakenings >= thresholds.awakenings,
    rhythmKeeper: summary.bedtimeDeviationMin < thresholds.bedtimeDeviationMin,
  };
  return ARCHETYPE_CODES.filter((code) => matches[code]);
}

/** Each divisor is the difference that counts as one unit. A tie goes to the higher priority. */
function findNearestCode(summary: NightSummary): ArchetypeCode {
  const thresholds = ARCHETYPE_THRESHOLDS;
  const getBedtimeDistance = (threshold: ClockTime): number => {
    const differenceMin = Math.abs(summary.medianBedtimeMin - toMinuteOfDay(threshold));
    return Math.min(differenceMin, MINUTES_PER_DAY - differenceMin) / 60;
  };
  const differences: Record<ArchetypeCode, number> = {
    sleepChampion: Infinity,
    nightOwl: getBedtimeDistance(thresholds.lateBedtime),
    earlyBird: getBedtimeDistance(thresholds.earlyBedtime),
    deepDiver: (summary.deepPercent - thresholds.deepPercent) / 3,
    dreamWeaver: (summary.remPercent - thresholds.remPercent) / 3,
    powerNapper: (summary.sleepMin - thresholds.sleepMin) / 60,
    restlessWanderer: (summary.awakenings - thresholds.awakenings) / 1.5,
    rhythmKeeper: (summary.bedtimeDeviationMin - thresholds.bedtimeDeviationMin) / 30,
  };
  const getDistance = (code: ArchetypeCode): number =>
    removeFloatError(Math.abs(differences[code]));
  return ARCHETYPE_CODES.reduce((nearestCode, code) =>
    getDistance(code) < getDistance(nearestCode) ? code : nearestCode,
  );
}
