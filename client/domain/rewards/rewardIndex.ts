import { z } from 'zod';

import type { Collectible } from './collectibles';
import {
  getDatedKey,
  getOneTimeKey,
  isOneTimeReward,
  STREAK_MILESTONES,
  type RewardEvent,
  type StreakMilestone,
} from './rewards';
import { getMonthKey } from '../time/calendarDate';

/** More than two days can earn. */
const LATEST_KEY_COUNT = 30;

const rewardTotalsSchema = z.object({ xp: z.int(), levelXp: z.int(), stardust: z.int() });

/** A summary of all reward events, so that the balance needs no old month. */
export const rewardIndexSchema = z.object({
  totalsByMonth: z.record(z.string(), rewardTotalsSchema),
  oneTimeKeys: z.array(z.string()),
  /** Keeps the latest rewards from being granted again when their month is unreadable. */
  latestKeys: z.array(z.string()),
});

export type RewardTotals = z.infer<typeof rewardTotalsSchema>;
export type RewardIndex = z.infer<typeof rewardIndexSchema>;

export const EMPTY_REWARD_INDEX: RewardIndex = {
  totalsByMonth: {},
  oneTimeKeys: [],
  latestKeys: [],
};

export function sumRewards(amounts: RewardTotals[]): RewardTotals {
  const totals = { xp: 0, levelXp: 0, stardust: 0 };
  for (const amount of amounts) {
    totals.xp += amount.xp;
    totals.levelXp += amount.levelXp;
    totals.stardust += amount.stardust;
  }
  return totals;
}

export function getRewardTotals(index: RewardIndex): RewardTotals {
  return sumRewards(Object.values(index.totalsByMonth));
}

export function addToRewardIndex(index: RewardIndex, events: RewardEvent[]): RewardIndex {
  const totalsByMonth = { ...index.totalsByMonth };
  for (const event of events) {
    const month = getMonthKey(event.date);
    const monthTotals = totalsByMonth[month];
    totalsByMonth[month] = sumRewards(monthTotals ? [monthTotals, event] : [event]);
  }
  const newKeys = events.filter(isOneTimeReward).map(getOneTimeKey);
  return {
    totalsByMonth,
    oneTimeKeys: [...index.oneTimeKeys, ...newKeys],
    latestKeys: [...index.latestKeys, ...events.map(getDatedKey)].slice(-LATEST_KEY_COUNT),
  };
}

export function isCollectibleOwned(index: RewardIndex, { id, cost }: Collectible): boolean {
  return cost === 0 || index.oneTimeKeys.includes(getOneTimeKey({ kind: 'forge', subject: id }));
}

export function listReachedMilestones(index: RewardIndex): StreakMilestone[] {
  return STREAK_MILESTONES.filter(({ dayCount }) =>
    index.oneTimeKeys.includes(getOneTimeKey({ kind: 'milestone', subject: `${dayCount}` })),
  );
}
