import {
  addToRewardIndex,
  EMPTY_REWARD_INDEX,
  rewardIndexSchema,
  type RewardIndex,
} from '@/domain/rewards/rewardIndex';
import { rewardEventSchema } from '@/domain/rewards/rewards';

import { defineMonthlyCollection, listStoredMonths } from '../persistence/monthlyCollection';
import type { StoredDocument } from '../persistence/storedDocument';

/** Append-only. An unreadable month keeps its totals in the index, so no balance is lost. */
export const rewardCollection = defineMonthlyCollection({
  name: 'rewards',
  label: 'reward history',
  itemSchema: rewardEventSchema,
});

export const rewardIndexDocument: StoredDocument<RewardIndex> = {
  key: 'rewardIndex',
  label: 'reward totals',
  schema: rewardIndexSchema,
  defaultValue: EMPTY_REWARD_INDEX,
  // Its totals are sums of events that were validated when they were written.
  validateUpdate: () => undefined,
  async recover(transaction) {
    for (const month of await listStoredMonths(transaction, rewardCollection)) {
      const events = await transaction.read(rewardCollection.getMonthDocument(month));
      await transaction.update(rewardIndexDocument, (index) => addToRewardIndex(index, events));
    }
  },
};
