import type { CallableRequest, CallableResult } from '@shared/callables';

import type { CallerContext } from '../context';
import { applyDecline } from './transitions';
import { updateBattle } from './updateBattle';

export async function declineBattle(
  context: CallerContext,
  { battleId }: CallableRequest<'declineBattle'>,
): Promise<CallableResult<'declineBattle'>> {
  const { caller, now } = context;
  const result = await updateBattle(context, battleId, (battle) =>
    applyDecline(battle, caller.uid, now),
  );
  return 'error' in result ? result : { data: null };
}
