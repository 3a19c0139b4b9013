import {
  hasSameKey,
  listUploadableScores,
  scoreRejectionSchema,
  type QueuedScore,
} from '@/domain/battles/scoreQueue';

import { scoreQueueDocument } from './battleDocuments';
import { putBattle } from './storeBattles';
import { callServer } from '../account/identity';
import { reconcileSession } from '../account/session';
import type { AppContext } from '../appContext';

/**
 * Sends the signed-in user's queued scores, oldest first. A score stays queued until the server
 * accepts or rejects it, and the server accepts a repeat, so overlapping calls are harmless.
 */
export async function uploadScores(context: AppContext): Promise<void> {
  const account = await reconcileSession(context);
  if (!account) return;

  // The queue is read again after each score, to include those that were queued meanwhile.
  const attemptedScores: QueuedScore[] = [];
  for (;;) {
    const queue = await context.database.runTransaction(({ read }) => read(scoreQueueDocument));
    const now = context.services.clock.getCurrentTime();
    const entry = listUploadableScores(queue, account.uid, now).find(
      (queued) => !attemptedScores.some((attempted) => hasSameKey(attempted, queued)),
    );
    // With another user's session the server would reject the score, or count it as theirs.
    const identity = await context.services.backend.getIdentity();
    if (!entry || entry.uid !== identity?.uid) return;
    if (!(await uploadScore(context, entry))) return;
    attemptedScores.push(entry);
  }
}

/** Resolves to false when the server gave no answer about the score. */
async function uploadScore(context: AppContext, entry: QueuedScore): Promise<boolean> {
  const { database, services } = context;
  const { uid, battleId, date, score } = entry;
  const result = await callServer(context, 'submitScore', { battleId, date, score });

  if ('data' in result) {
    await database.runTransaction(async (transaction) => {
      await putBattle(transaction, uid, result.data, services.clock.getCurrentTime());
      await transaction.update(scoreQueueDocument, (queue) =>
        queue.filter((queued) => !hasSameKey(queued, entry)),
      );
    });
    return true;
  }

  const rejection = scoreRejectionSchema.safeParse(result.error).data;
  if (!rejection) return result.error === 'nightInFuture';
  await database.runTransaction(({ update }) =>
    update(scoreQueueDocument, (queue) =>
      queue.map((queued) => (hasSameKey(queued, entry) ? { ...queued, rejection } : queued)),
    ),
  );
  return true;
}
