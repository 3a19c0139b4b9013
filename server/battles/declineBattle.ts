import { endBattle } from '@shared/battles/outcome';
import type { CallableRequest, CallableResult } from '@shared/callables';

import type { CallerContext } from '../context';
import { updateBattle } from './updateBattle';

/** Declines a pending battle, or withdraws it when the caller is its creator. */
export async function declineBattle(
  context: CallerContext,
  { battleId }: CallableRequest<'declineBattle'>,
): Promise<CallableResult<'declineBattle'>> {
  const { caller, now } = context;
  const result = await updateBattle<'battleNotOpen'>(context, battleId, (battle) => {
    if (battle.state === 'declined') return { data: battle };
    if (battle.state !== 'pending') return { error: 'battleNotOpen' };

    // Only a participant's UID is stored, because `deleteAccount` finds battles by participant.
    const endedByUid = caller.uid === battle.creatorUid ? caller.uid : null;
    return { data: endBattle(battle, { state: 'declined', endedByUid }, now) };
  });
  return 'error' in result ? result : { data: null };
}
