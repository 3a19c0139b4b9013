import { z } from 'zod';

import { battleScoreSchema, type Battle } from '@shared/battles/battle';
import { findPlayerNight } from '@shared/battles/nights';

import type { FirstScore } from './firstScores';
import { calendarDateSchema } from '../time/calendarDate';

/** The refusals of `submitScore` that no retry can change. */
export const scoreRejectionSchema = z.enum([
  'nightLocked',
  'scoreAlreadySubmitted',
  'battleNotOpen',
  'dateNotInBattle',
  'invalidRequest',
]);

export const queuedScoreSchema = z.object({
  uid: z.string(),
  battleId: z.string(),
  date: calendarDateSchema,
  score: battleScoreSchema,
  /** The server refuses the score before this instant. */
  opensAt: z.iso.datetime(),
  /** A rejected score stays in the queue, so that its battle can explain it. */
  rejection: scoreRejectionSchema.nullable(),
});

export type QueuedScore = z.infer<typeof queuedScoreSchema>;
export type ScoreRejection = z.infer<typeof scoreRejectionSchema>;

export function hasSameKey(first: QueuedScore, second: QueuedScore): boolean {
  return (
    first.uid === second.uid && first.battleId === second.battleId && first.date === second.date
  );
}

/** Appends each final score that one of `battles` lacks. Returns `queue` itself if there is none. */
export function appendMissingScores(
  queue: QueuedScore[],
  uid: string,
  battles: Battle[],
  firstScores: FirstScore[],
): QueuedScore[] {
  const missingScores = battles
    .flatMap((battle) =>
      firstScores.flatMap(({ date, score, countsAt }): QueuedScore[] => {
        const night = findPlayerNight(battle, uid, date);
        if (countsAt !== null || !night || night.score !== null) return [];
        return [{ uid, battleId: battle.id, date, score, opensAt: night.opensAt, rejection: null }];
      }),
    )
    .filter((entry) => !queue.some((queued) => hasSameKey(queued, entry)));
  return missingScores.length > 0 ? [...queue, ...missingScores] : queue;
}

export function listUploadableScores(queue: QueuedScore[], uid: string, now: Date): QueuedScore[] {
  return queue.filter(
    (entry) => entry.uid === uid && entry.rejection === null && new Date(entry.opensAt) <= now,
  );
}
