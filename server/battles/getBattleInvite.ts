import { settleBattle } from '@shared/battles/outcome';
import type { CallableRequest, CallableResult } from '@shared/callables';

import { getBattleCollection } from '../collections';
import type { RequestContext } from '../context';

/** What any holder of the link may know about a pending battle. */
export async function getBattleInvite(
  { firestore, now }: RequestContext,
  { battleId }: CallableRequest<'getBattleInvite'>,
): Promise<CallableResult<'getBattleInvite'>> {
  const battle = (await getBattleCollection(firestore).doc(battleId).get()).data();
  const creator = battle?.players[battle.creatorUid];
  if (!creator || settleBattle(battle, now).state !== 'pending') return { error: 'battleNotOpen' };
  return { data: { nickname: creator.nickname, nights: battle.nights } };
}
