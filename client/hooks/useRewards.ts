import { computeLevelProgress, type LevelProgress } from '@/domain/rewards/levels';
import { getRewardTotals, type RewardTotals } from '@/domain/rewards/rewardIndex';
import { rewardIndexDocument } from '@/stores/rewards/rewardDocuments';

import { useDocument } from './useDocuments';
import { usePlan } from './usePlan';

export function useRewardTotals(): RewardTotals {
  return getRewardTotals(useDocument(rewardIndexDocument));
}

export function useLevelProgress(): LevelProgress {
  return computeLevelProgress(useRewardTotals().levelXp, usePlan());
}
