import type { CallableRequest, CallableResult } from '@shared/callables';

import type { CallerContext } from '../context';
import { applyForfeit } from './transitions';
import { updateBattle } from './updateBattle';

export function forfeitBattle(
  context: CallerContext,
  { battleId }: CallableRequest<'forfeitBattle'>,
): Promise<CallableResult<'forfeitBattle'>> {
  const { caller, now } = context;
  return updateBattle(context, battleId, (battle) => applyForfeit(battle, caller.uid, now));
}
