import { z } from 'zod';

import type { Collectible } from './collectibles';
import type { Night } from '../nights/night';
import type { ActivityKind } from '../routine/activities';
import type { QuestKind } from '../routine/quests';
import {
  calendarDateSchema,
  getTrailingRange,
  isInRange,
  toCalendarDate,
  type CalendarDate,
} from '../time/calendarDate';

export const REWARD_AMOUNTS = {
  activity: { xp: 10, stardust: 0 },
  quest: { xp: 25, stardust: 3 },
  highScore: { xp: 0, stardust: 5 },
  battleWin: { xp: 100, stardust: 20 },
};

export const HIGH_SCORE_THRESHOLD = 80;

export const STREAK_MILESTONES = [
  { dayCount: 7, stardust: 10 },
  { dayCount: 30, stardust: 50 },
  { dayCount: 100, stardust: 200 },
];

export type StreakMilestone = (typeof STREAK_MILESTONES)[number];

export const rewardEventSchema = z.object({
  kind: z.enum(['activity', 'quest', 'highScore', 'battleWin', 'milestone', 'forge']),
  /** The activity kind, quest kind, battle ID, streak length or collectible ID. */
  subject: z.string(),
  date: calendarDateSchema,
  xp: z.int(),
  /** The part of `xp` that counts toward levels. */
  levelXp: z.int(),
  stardust: z.int(),
});

export type RewardEvent = z.infer<typeof rewardEventSchema>;

/** A reward that is due. Granting it decides its `levelXp`. */
export type Reward = Omit<RewardEvent, 'levelXp'>;

/** These rewards are granted once in total. Every other one is granted once per date. */
export function isOneTimeReward({ kind }: Pick<Reward, 'kind'>): boolean {
  return kind === 'milestone' || kind === 'forge';
}

/** The key of a one-time reward. */
export function getOneTimeKey({ kind, subject }: Pick<Reward, 'kind' | 'subject'>): string {
  return `${kind}/${subject}`;
}

export function getDatedKey(reward: Reward): string {
  return `${reward.date}/${getOneTimeKey(reward)}`;
}

export function containsReward(events: RewardEvent[], { date, kind, subject }: Reward): boolean {
  return events.some(
    (event) => event.date === date && event.kind === kind && event.subject === subject,
  );
}

export function createActivityReward(kind: ActivityKind, date: CalendarDate): Reward {
  return { kind: 'activity', subject: kind, date, ...REWARD_AMOUNTS.activity };
}

export function createQuestReward(kind: QuestKind, date: CalendarDate): Reward {
  return { kind: 'quest', subject: kind, date, ...REWARD_AMOUNTS.quest };
}

export function createHighScoreReward(date: CalendarDate): Reward {
  return { kind: 'highScore', subject: '', date, ...REWARD_AMOUNTS.highScore };
}

/** `endDate` must come from the battle, not from the clock, so that a repeat has the same date. */
export function createBattleWinReward(battleId: string, endDate: CalendarDate): Reward {
  return { kind: 'battleWin', subject: battleId, date: endDate, ...REWARD_AMOUNTS.battleWin };
}

export function createForgeReward(collectible: Collectible, date: CalendarDate): Reward {
  return { kind: 'forge', subject: collectible.id, date, xp: 0, stardust: -collectible.cost };
}

/** Only a night dated today or yesterday earns Stardust, so backfilling earns none. */
export function listNightRewards(night: Night, now: Date): Reward[] {
  const isRecent = isInRange(night.date, getTrailingRange(toCalendarDate(now), 2));
  return isRecent && night.score >= HIGH_SCORE_THRESHOLD ? [createHighScoreReward(night.date)] : [];
}

export function listMilestoneRewards(streakLength: number, date: CalendarDate): Reward[] {
  return STREAK_MILESTONES.filter(({ dayCount }) => dayCount <= streakLength).map(
    ({ dayCount, stardust }) => ({
      kind: 'milestone',
      subject: `${dayCount}`,
      date,
      xp: 0,
      stardust,
    }),
  );
}
