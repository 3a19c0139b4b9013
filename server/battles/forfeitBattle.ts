import { getRivalUid } from '@shared/battles/battle';
import { hasFirstNightLocked } from '@shared/battles/nights';
import { endBattle } from '@shared/battles/outcome';
import type { CallableRequest, CallableResult } from '@shared/callables';

import type { CallerContext } from '../context';
import { updateBattle } from './updateBattle';

export function forfeitBattle(
  context: CallerContext,
  { battleId }: CallableRequest<'forfeitBattle'>,
): Promise<CallableResult<'forfeitBattle'>> {
  const { uid } = context.caller;
  const { now } = context;
  return updateBattle<'battleNotOpen'>(context, battleId, (battle) => {
    const isRetry = battle.state === 'finished' && battle.endedByUid === uid;
    if (isRetry) return { data: battle };
    if (battle.state !== 'active' || !battle.participantUids.includes(uid)) {
      return { error: 'battleNotOpen' };
    }

    const winnerUid = hasFirstNightLocked(battle, now) ? getRivalUid(battle, uid) : null;
    return { data: endBattle(battle, { state: 'finished', winnerUid, endedByUid: uid }, now) };
  });
}
