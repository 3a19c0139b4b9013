import { z } from 'zod';

import { listReachedMilestones, type RewardIndex } from '@/domain/rewards/rewardIndex';
import type { StreakMilestone } from '@/domain/rewards/rewards';

import type { AppContext } from '../appContext';
import type { StoredDocument } from '../persistence/storedDocument';

const celebrationsSchema = z.object({
  level: z.int(),
  milestoneDayCount: z.int(),
  hasSeenStardustTooltip: z.boolean(),
});

/** The highest level and milestone that the user has been shown. */
type Celebrations = z.infer<typeof celebrationsSchema>;

export type Celebration =
  { kind: 'milestone'; milestone: StreakMilestone } | { kind: 'level'; level: number };

export const celebrationsDocument: StoredDocument<Celebrations> = {
  key: 'celebrations',
  label: 'list of seen rewards',
  schema: celebrationsSchema,
  defaultValue: { level: 1, milestoneDayCount: 0, hasSeenStardustTooltip: false },
};

export function selectPendingCelebration(
  celebrations: Celebrations,
  index: RewardIndex,
  level: number,
): Celebration | null {
  const milestone = listReachedMilestones(index).find(
    ({ dayCount }) => dayCount > celebrations.milestoneDayCount,
  );
  if (milestone) return { kind: 'milestone', milestone };
  return level > celebrations.level ? { kind: 'level', level } : null;
}

export function markCelebrated(
  { database }: AppContext,
  changes: Partial<Celebrations>,
): Promise<void> {
  return database.runTransaction(({ update }) =>
    update(celebrationsDocument, (celebrations) => ({ ...celebrations, ...changes })),
  );
}
