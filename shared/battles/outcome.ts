import type { Battle } from './battle';

/** `cancelled` is a forfeit before the first lock, which has no winner. */
export type BattleOutcome =
  'win' | 'loss' | 'draw' | 'cancelled' | 'withdrawn' | 'declined' | 'expired';

type BattleEnding = Pick<Battle, 'state'> & Partial<Pick<Battle, 'winnerUid' | 'endedByUid'>>;

/** A missing night counts as 0. */
export function computeTotal(battle: Battle, uid: string): number {
  return (battle.scores[uid] ?? []).reduce<number>((total, score) => total + (score ?? 0), 0);
}

/** The participant with the higher total, or null when the totals are equal. */
function findLeaderUid(battle: Battle): string | null {
  const { creatorUid, opponentUid } = battle;
  if (opponentUid === null) return null;
  const creatorLead = computeTotal(battle, creatorUid) - computeTotal(battle, opponentUid);
  if (creatorLead === 0) return null;
  return creatorLead > 0 ? creatorUid : opponentUid;
}

/** How the battle ended for the participant `uid`, or null while it is open. */
export function getBattleOutcome(battle: Battle, uid: string): BattleOutcome | null {
  switch (battle.state) {
    case 'pending':
    case 'active':
      return null;
    case 'expired':
      return 'expired';
    case 'declined':
      return battle.endedByUid === null ? 'declined' : 'withdrawn';
    case 'finished':
      if (battle.winnerUid !== null) return battle.winnerUid === uid ? 'win' : 'loss';
      return battle.endedByUid === null ? 'draw' : 'cancelled';
  }
}

export function endBattle(battle: Battle, ending: BattleEnding, now: Date): Battle {
  return { ...battle, ...ending, dueAt: null, endedAt: now.toISOString() };
}

/**
 * Expires a pending battle that is due, and finishes an active one that is due or has every score.
 * Returns the same object when neither applies.
 */
export function settleBattle(battle: Battle, now: Date): Battle {
  const isDue = battle.dueAt !== null && now >= new Date(battle.dueAt);
  if (battle.state === 'pending' && isDue) return endBattle(battle, { state: 'expired' }, now);

  const hasAllScores = Object.values(battle.scores).every((scores) => !scores.includes(null));
  if (battle.state === 'active' && (isDue || hasAllScores)) {
    return endBattle(battle, { state: 'finished', winnerUid: findLeaderUid(battle) }, now);
  }
  return battle;
}
