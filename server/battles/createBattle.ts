import { randomBytes } from 'node:crypto';

import type { CallableRequest, CallableResult } from '@shared/callables';

import { getBattleCollection, getCreateRequestRef } from '../collections';
import type { CallerContext } from '../context';
import { runTransaction } from '../transaction';
import { enrollCaller, settleCallerBattles } from './enrollment';
import { buildPendingBattle } from './transitions';

const BATTLE_ID_BYTE_COUNT = 16;

export async function createBattle(
  context: CallerContext,
  { requestId, nights, timeZone }: CallableRequest<'createBattle'>,
): Promise<CallableResult<'createBattle'>> {
  const { firestore, caller, now } = context;
  const battles = getBattleCollection(firestore);
  const requestRef = getCreateRequestRef(firestore, caller.uid, requestId);
  const battleId = randomBytes(BATTLE_ID_BYTE_COUNT).toString('hex');

  await settleCallerBattles(context);
  return runTransaction(firestore, async (transaction) => {
    const previousId = (await transaction.get(requestRef)).data()?.battleId;
    const previousBattle = previousId && (await transaction.get(battles.doc(previousId))).data();
    if (previousBattle) return { data: previousBattle };

    const creator = await enrollCaller(context, transaction, { battleId, timeZone });
    if ('error' in creator) return creator;

    const battle = buildPendingBattle({ id: battleId, nights }, caller.uid, creator.data, now);
    transaction.create(battles.doc(battleId), battle);
    transaction.set(requestRef, { battleId });
    return { data: battle };
  });
}
