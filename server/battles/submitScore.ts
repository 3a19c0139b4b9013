import type { CallableRequest, CallableResult } from '@shared/callables';

import type { CallerContext } from '../context';
import { applyScore } from './transitions';
import { updateBattle } from './updateBattle';

export function submitScore(
  context: CallerContext,
  request: CallableRequest<'submitScore'>,
): Promise<CallableResult<'submitScore'>> {
  const { caller, now } = context;
  return updateBattle(context, request.battleId, (battle) =>
    applyScore(battle, caller.uid, request, now),
  );
}
