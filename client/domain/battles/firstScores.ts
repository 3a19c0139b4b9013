import { addHours } from 'date-fns/addHours';
import { z } from 'zod';

import { battleScoreSchema } from '@shared/battles/battle';

import type { Night } from '../nights/night';
import { calendarDateSchema, shiftDate, toCalendarDate } from '../time/calendarDate';

/** A tracker can report half a night, so a synced night waits this long for the rest. */
const SYNC_DELAY_HOURS = 2;
/** A night locks on the next day. The other days cover a phone that has changed its time zone. */
const RETENTION_DAY_COUNT = 3;

export const firstScoreSchema = z.object({
  date: calendarDateSchema,
  score: battleScoreSchema,
  /** Until it counts, a synced night's score is provisional and can be replaced. Null once final. */
  countsAt: z.iso.datetime().nullable(),
});

/** The score that a date has in every battle. */
export type FirstScore = z.infer<typeof firstScoreSchema>;

/** Returns `scores` itself when the date of `night` has a final score, or is too old to count. */
export function addFirstScore(scores: FirstScore[], night: Night, now: Date): FirstScore[] {
  const { date, score } = night;
  const oldestDate = shiftDate(toCalendarDate(now), -RETENTION_DAY_COUNT);
  const hasFinalScore = scores.some((entry) => entry.date === date && entry.countsAt === null);
  if (date < oldestDate || hasFinalScore) return scores;

  const delayEnd = addHours(night.wakeAt, SYNC_DELAY_HOURS);
  const countsAt = night.source === 'watch' && now < delayEnd ? delayEnd.toISOString() : null;
  const otherScores = scores.filter((entry) => entry.date >= oldestDate && entry.date !== date);
  return [...otherScores, { date, score, countsAt }];
}

export function isDueToCount({ countsAt }: FirstScore, now: Date): boolean {
  return countsAt !== null && new Date(countsAt) <= now;
}

/** Returns `scores` itself when no provisional score matches. */
export function finalizeScores(
  scores: FirstScore[],
  isMatch: (score: FirstScore) => boolean,
): FirstScore[] {
  if (!scores.some((entry) => entry.countsAt !== null && isMatch(entry))) return scores;
  return scores.map((entry) => (isMatch(entry) ? { ...entry, countsAt: null } : entry));
}
