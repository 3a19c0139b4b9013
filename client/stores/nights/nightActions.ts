import type { Brief } from '@/domain/brief/brief';
import type { Night } from '@/domain/nights/night';
import { createHighScoreReward, listNightRewards } from '@/domain/rewards/rewards';
import type { CalendarDate } from '@/domain/time/calendarDate';

import type { AppContext } from '../appContext';
import { briefCollection, nightCollection, putNight, removeNight } from './nightDocuments';
import { recordBattleScore } from '../battles/queueScores';
import { markNightDeleted } from '../health/healthDocuments';
import { putItem, readItem } from '../persistence/monthlyCollection';
import type { Transaction } from '../persistence/storedDocument';
import { grantRewards, isRewardGranted } from '../rewards/grantRewards';
import { advanceQuestsAndStreak } from '../routine/advanceQuestsAndStreak';

interface SaveNightRequest {
  night: Night;
  /** The date that the night had before this edit. */
  originalDate?: CalendarDate;
  /** Whether the user has confirmed replacing another night of the same date. */
  canReplace: boolean;
}

export type SaveNightResult =
  { status: 'saved'; night: Night } | { status: 'conflict'; existingNight: Night };

export interface DeletedNight {
  night: Night;
  brief: Brief | undefined;
}

export function saveNight(
  { database, services }: AppContext,
  { night, originalDate, canReplace }: SaveNightRequest,
): Promise<SaveNightResult> {
  return database.runTransaction(async (transaction) => {
    const existingNight = await readItem(transaction, nightCollection, night.date);
    if (existingNight && night.date !== originalDate && !canReplace) {
      return { status: 'conflict', existingNight };
    }
    const isMoved = originalDate !== undefined && originalDate !== night.date;
    if (isMoved) {
      await removeNight(transaction, originalDate);
      await markNightDeleted(transaction, originalDate);
    }
    const wasRewarded =
      isMoved && (await isRewardGranted(transaction, createHighScoreReward(originalDate)));
    await recordNight(transaction, night, services.clock.getCurrentTime(), { wasRewarded });
    return { status: 'saved', night };
  });
}

/**
 * Stores `night` together with everything that follows from logging it. `wasRewarded` is for a
 * night that earned its Stardust under another date.
 */
export async function recordNight(
  transaction: Transaction,
  night: Night,
  now: Date,
  { wasRewarded = false } = {},
): Promise<void> {
  await putNight(transaction, night);
  if (!wasRewarded) await grantRewards(transaction, listNightRewards(night, now), now);
  await advanceQuestsAndStreak(transaction, now);
  await recordBattleScore(transaction, night, now);
}

/** Returns what `restoreNight` needs to undo the deletion. Rewards are not taken back. */
export function deleteNight({ database }: AppContext, night: Night): Promise<DeletedNight> {
  return database.runTransaction(async (transaction) => {
    const brief = await readItem(transaction, briefCollection, night.date);
    await removeNight(transaction, night.date);
    await markNightDeleted(transaction, night.date);
    return { night, brief };
  });
}

/** Returns false, changing nothing, when another night has been logged for the date since. */
export function restoreNight(
  { database, services }: AppContext,
  { night, brief }: DeletedNight,
): Promise<boolean> {
  return database.runTransaction(async (transaction) => {
    if (await readItem(transaction, nightCollection, night.date)) return false;
    await putNight(transaction, night);
    if (brief) await putItem(transaction, briefCollection, brief);
    await advanceQuestsAndStreak(transaction, services.clock.getCurrentTime());
    return true;
  });
}
