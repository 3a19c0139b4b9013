import { addHours } from 'date-fns/addHours';
import { randomBytes } from 'node:crypto';

import { INVITE_LIFETIME_HOURS, type Battle } from '@shared/battles/battle';
import type { CallableRequest, CallableResult } from '@shared/callables';

import { getBattleCollection, getCreateRequestRef } from '../collections';
import type { CallerContext } from '../context';
import { runTransaction } from '../transaction';
import { enrollCaller, settleCallerBattles } from './enrollment';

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

    const battle: Battle = {
      id: battleId,
      state: 'pending',
      nights,
      creatorUid: caller.uid,
      opponentUid: null,
      participantUids: [caller.uid],
      players: { [caller.uid]: creator.data },
      scores: {},
      startDate: null,
      winnerUid: null,
      endedByUid: null,
      createdAt: now.toISOString(),
      dueAt: addHours(now, INVITE_LIFETIME_HOURS).toISOString(),
      endedAt: null,
    };
    transaction.create(battles.doc(battleId), battle);
    transaction.set(requestRef, { battleId });
    return { data: battle };
  });
}
