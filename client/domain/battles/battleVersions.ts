import { isBattleOpen, type Battle } from '@shared/battles/battle';

import { createBattleWinReward, type Reward } from '../rewards/rewards';

/** Every change to a battle raises this number. */
function computeRevision(battle: Battle): number {
  if (!isBattleOpen(battle)) return Infinity;
  const scores = Object.values(battle.scores).flat();
  return battle.state === 'pending' ? 0 : 1 + scores.filter((score) => score !== null).length;
}

/** A function's response and a snapshot can arrive in either order. A tie keeps `stored`. */
export function selectNewerBattle(stored: Battle | undefined, received: Battle): Battle {
  return stored && computeRevision(stored) >= computeRevision(received) ? stored : received;
}

/** The reward is dated in the winner's fixed zone, so every phone derives the same date. */
export function listWinRewards(battles: Battle[], uid: string): Reward[] {
  return battles.flatMap(({ id, winnerUid, endedAt, players }) => {
    const lastNight = players[uid]?.schedule.at(-1);
    if (winnerUid !== uid || endedAt === null || !lastNight) return [];
    const utcOffsetMs = Date.parse(lastNight.date) - Date.parse(lastNight.opensAt);
    const localEnd = new Date(Date.parse(endedAt) + utcOffsetMs).toISOString();
    return [createBattleWinReward(id, localEnd.slice(0, 'YYYY-MM-DD'.length))];
  });
}
