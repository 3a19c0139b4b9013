import type { Battle, BattleNight } from './battle';

export interface PlayerNight extends BattleNight {
  /** Zero-based. The two players' nights are compared by index, not by date. */
  index: number;
  score: number | null;
}

export type NightStatus = 'future' | 'open' | 'locked';

/** Empty when `uid` is not a participant or the battle was never accepted. */
export function listPlayerNights(battle: Battle, uid: string): PlayerNight[] {
  const schedule = battle.players[uid]?.schedule ?? [];
  return schedule.map((night, index) => ({
    ...night,
    index,
    score: battle.scores[uid]?.[index] ?? null,
  }));
}

export function findPlayerNight(battle: Battle, uid: string, date: string): PlayerNight | null {
  const schedule = battle.players[uid]?.schedule ?? [];
  const index = schedule.findIndex((night) => night.date === date);
  const night = schedule[index];
  return night ? { ...night, index, score: battle.scores[uid]?.[index] ?? null } : null;
}

export function getNightStatus(night: BattleNight, now: Date): NightStatus {
  if (now.getTime() < Date.parse(night.opensAt)) return 'future';
  return now.getTime() < Date.parse(night.locksAt) ? 'open' : 'locked';
}

/** The earliest night for which `uid` can still submit a score; its deadline is `locksAt`. */
export function findNextDueNight(battle: Battle, uid: string, now: Date): PlayerNight | null {
  if (battle.state !== 'active') return null;
  const dueNight = listPlayerNights(battle, uid).find(
    (night) => night.score === null && getNightStatus(night, now) !== 'locked',
  );
  return dueNight ?? null;
}

/** Whether either player's first night has locked. Until then a forfeit awards nothing. */
export function hasFirstNightLocked(battle: Battle, now: Date): boolean {
  return Object.values(battle.players).some(({ schedule }) =>
    schedule.some((night) => getNightStatus(night, now) === 'locked'),
  );
}
