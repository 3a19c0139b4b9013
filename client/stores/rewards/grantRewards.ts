import { computeLevelXpGain } from '@/domain/rewards/levels';
import { addToRewardIndex, getRewardTotals } from '@/domain/rewards/rewardIndex';
import {
  containsReward,
  getDatedKey,
  getOneTimeKey,
  isOneTimeReward,
  type Reward,
} from '@/domain/rewards/rewards';
import { getMonthKey } from '@/domain/time/calendarDate';

import { rewardCollection, rewardIndexDocument } from './rewardDocuments';
import type { Transaction } from '../persistence/storedDocument';
import { entitlementDocument, selectPlan } from '../premium/entitlement';

/** Appends each of `rewards` that has not been granted before. */
export async function grantRewards(
  transaction: Transaction,
  rewards: Reward[],
  now: Date,
): Promise<void> {
  const plan = selectPlan(await transaction.read(entitlementDocument), now);

  for (const reward of rewards) {
    const index = await transaction.read(rewardIndexDocument);
    const monthDocument = rewardCollection.getMonthDocument(getMonthKey(reward.date));
    const isGranted = isOneTimeReward(reward)
      ? index.oneTimeKeys.includes(getOneTimeKey(reward))
      : index.latestKeys.includes(getDatedKey(reward)) ||
        containsReward(await transaction.read(monthDocument), reward);
    if (isGranted) continue;

    const levelXp = computeLevelXpGain(reward.xp, getRewardTotals(index).levelXp, plan);
    const event = { ...reward, levelXp };
    await transaction.update(monthDocument, (events) => [
      ...events.filter(({ date }) => date <= event.date),
      event,
      ...events.filter(({ date }) => date > event.date),
    ]);
    await transaction.update(rewardIndexDocument, () => addToRewardIndex(index, [event]));
  }
}
