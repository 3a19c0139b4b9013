import type { CallableRequest, CallableResult, RefusalReason } from '@shared/callables';

import type { CallerContext } from '../context';
import { enrollCaller, settleCallerBattles } from './enrollment';
import { startBattle } from './transitions';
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
