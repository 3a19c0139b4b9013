import { PLAN_LIMITS, type Plan } from '@shared/plans';

import { clamp } from '../math';

const XP_PER_LEVEL_STEP = 100;

export interface LevelProgress {
  level: number;
  /** XP earned inside `level`. */
  earnedXp: number;
  /** XP that leaving `level` costs. */
  requiredXp: number;
  /** True when `plan` allows no further level. */
  isCapped: boolean;
}

/** Leaving level n costs 100 × n XP, so levels 2, 3, 4 and 5 start at 100, 300, 600 and 1,000. */
function getLevelStartXp(level: number): number {
  return (XP_PER_LEVEL_STEP * level * (level - 1)) / 2;
}

export function computeLevelProgress(levelXp: number, plan: Plan): LevelProgress {
  let level = 1;
  while (getLevelStartXp(level + 1) <= levelXp) level += 1;
  return {
    level,
    earnedXp: levelXp - getLevelStartXp(level),
    requiredXp: XP_PER_LEVEL_STEP * level,
    isCapped: level >= PLAN_LIMITS[plan].maxLevel,
  };
}

/** The part of a reward's `xp` that counts toward levels for a user who has `levelXp`. */
export function computeLevelXpGain(xp: number, levelXp: number, plan: Plan): number {
  return clamp(getLevelStartXp(PLAN_LIMITS[plan].maxLevel) - levelXp, 0, xp);
}
