import {
  addFirstScore,
  finalizeScores,
  isDueToCount,
  type FirstScore,
} from '@/domain/battles/firstScores';
import { appendMissingScores } from '@/domain/battles/scoreQueue';
import type { Night } from '@/domain/nights/night';
import { shiftDate, toCalendarDate, type CalendarDate } from '@/domain/time/calendarDate';

import { firstScoresDocument, getBattlesDocument, scoreQueueDocument } from './battleDocuments';
import { accountDocument } from '../account/accountDocuments';
import type { AppContext } from '../appContext';
import { nightCollection } from '../nights/nightDocuments';
import { readItem } from '../persistence/monthlyCollection';
import type { Transaction } from '../persistence/storedDocument';

/** Keeps the score of `night` if it is the first of its date, and queues it for each battle. */
export async function recordBattleScore(
  transaction: Transaction,
  night: Night,
  now: Date,
): Promise<void> {
  await transaction.update(firstScoresDocument, (scores) => addFirstScore(scores, night, now));
  await queueScores(transaction, now);
}

/** Queues every final score that an open battle of the signed-in user lacks. */
export async function queueScores(transaction: Transaction, now: Date): Promise<void> {
  const account = await transaction.read(accountDocument);
  if (!account) return;
  const battles = await transaction.read(getBattlesDocument(account.uid, 'open'));
  if (battles.length === 0) return;

  const today = toCalendarDate(now);
  for (const date of [shiftDate(today, -1), today]) await recoverFirstScore(transaction, date, now);

  const firstScores = await transaction.read(firstScoresDocument);
  await transaction.update(scoreQueueDocument, (queue) =>
    appendMissingScores(queue, account.uid, battles, firstScores),
  );
}

/** A night that was restored from a backup has no first score on this phone. */
async function recoverFirstScore(
  transaction: Transaction,
  date: CalendarDate,
  now: Date,
): Promise<void> {
  const scores = await transaction.read(firstScoresDocument);
  if (scores.some((entry) => entry.date === date)) return;
  const night = await readItem(transaction, nightCollection, date);
  if (night) await transaction.update(firstScoresDocument, () => addFirstScore(scores, night, now));
}

function countScores(
  { database, services }: AppContext,
  isMatch: (score: FirstScore, now: Date) => boolean,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const now = services.clock.getCurrentTime();
    await transaction.update(firstScoresDocument, (scores) =>
      finalizeScores(scores, (score) => isMatch(score, now)),
    );
    await queueScores(transaction, now);
  });
}

/** Makes the synced night of `date` count, because the user has seen its review. */
export function countReviewedScore(context: AppContext, date: CalendarDate): Promise<void> {
  return countScores(context, (score) => score.date === date);
}

/** Makes each synced night count whose delay has passed. */
export function countDueScores(context: AppContext): Promise<void> {
  return countScores(context, isDueToCount);
}
