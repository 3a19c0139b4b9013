import { max } from 'date-fns/max';

import type { Battle, Player } from '@shared/battles/battle';
import type { CallableRequest, CallableResult, RefusalReason } from '@shared/callables';

import type { CallerContext } from '../context';
import { enrollCaller, settleCallerBattles } from './enrollment';
import { buildSchedule } from './schedule';
import { updateBattle } from './updateBattle';

export async function acceptBattle(
  context: CallerContext,
  request: CallableRequest<'acceptBattle'>,
): Promise<CallableResult<'acceptBattle'>> {
  const { caller, now } = context;
  await settleCallerBattles(context);
  return updateBattle<RefusalReason<'acceptBattle'>>(
    context,
    request.battleId,
    async (battle, transaction) => {
      const isRetry = battle.state === 'active' && battle.opponentUid === caller.uid;
      if (isRetry) return { data: battle };
      if (battle.state !== 'pending') return { error: 'battleNotOpen' };
      if (battle.creatorUid === caller.uid) return { error: 'ownBattle' };

      const opponent = await enrollCaller(context, transaction, request);
      if ('error' in opponent) return opponent;
      return { data: startBattle(battle, caller.uid, opponent.data, now) };
    },
  );
}

function startBattle(battle: Battle, opponentUid: string, opponent: Player, now: Date): Battle {
  const players: Battle['players'] = {};
  const scores: Battle['scores'] = {};
  for (const [uid, player] of Object.entries({ ...battle.players, [opponentUid]: opponent })) {
    const schedule = buildSchedule(now, player.timeZone, battle.nights);
    players[uid] = { ...player, schedule };
    scores[uid] = schedule.map(() => null);
  }
  const allNights = Object.values(players).flatMap((player) => player.schedule);
  return {
    ...battle,
    state: 'active',
    opponentUid,
    participantUids: [battle.creatorUid, opponentUid],
    players,
    scores,
    startDate: players[opponentUid]?.schedule[0]?.date ?? null,
    dueAt: max(allNights.map((night) => night.locksAt)).toISOString(),
  };
}
