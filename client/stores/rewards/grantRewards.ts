import { computeLevelXpGain } from '@/domain/rewards/levels';
import { addToRewardIndex, getRewardTotals } from '@/domain/rewards/rewardIndex';
import {
  containsReward,
  getDatedKey,
  getOneTimeKey,
  isOneTimeReward,
  type Reward,
  type RewardEvent,
} from '@/domain/rewards/rewards';
import { getMonthKey } from '@/domain/time/calendarDate';

import { rewardCollection, rewardIndexDocument } from './rewardDocuments';
import type { StoredDocument, Transaction } from '../persistence/storedDocument';
import { entitlementDocument, selectPlan } from '../premium/entitlement';

function getMonthDocument({ date }: Reward): StoredDocument<RewardEvent[]> {
  return rewardCollection.getMonthDocument(getMonthKey(date));
}

export async function isRewardGranted(transaction: Transaction, reward: Reward): Promise<boolean> {
  const index = await transaction.read(rewardIndexDocument);
  if (isOneTimeReward(reward)) return index.oneTimeKeys.includes(getOneTimeKey(reward));
  if (index.latestKeys.includes(getDatedKey(reward))) return true;
  return containsReward(await transaction.read(getMonthDocument(reward)), reward);
}

/** Appends each of `rewards` that has not been granted before. */
export async function grantRewards(
  transaction: Transaction,
  rewards: Reward[],
  now: Date,
): Promise<void> {
  const plan = selectPlan(await transaction.read(entitlementDocument), now);

  for (const reward of rewards) {
    if (await isRewardGranted(transaction, reward)) continue;

    const index = await transaction.read(rewardIndexDocument);
    const levelXp = computeLevelXpGain(reward.xp, getRewardTotals(index).levelXp, plan);
    const event = { ...reward, levelXp };
    await transaction.update(getMonthDocument(reward), (events) => [
      ...events.filter(({ date }) => date <= event.date),
      event,
      ...events.filter(({ date }) => date > event.date),
    ]);
    await transaction.update(rewardIndexDocument, () => addToRewardIndex(index, [event]));
  }
}
