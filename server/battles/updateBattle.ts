import type { Transaction } from 'firebase-admin/firestore';

import type { Battle } from '@shared/battles/battle';
import { settleBattle } from '@shared/battles/outcome';
import type { Result } from '@shared/callables';

import { getBattleCollection } from '../collections';
import type { RequestContext } from '../context';
import { runTransaction } from '../transaction';

type BattleChange<Reason> = (
  battle: Battle,
  transaction: Transaction,
) => Result<Battle, Reason> | Promise<Result<Battle, Reason>>;

/**
 * The one transaction that modifies a stored battle. It settles the battle before and after
 * `change`, and stores a settlement even when `change` refuses.
 */
export function updateBattle<Reason>(
  { firestore, now }: RequestContext,
  battleId: string,
  change: BattleChange<Reason>,
): Promise<Result<Battle, Reason | 'battleNotOpen'>> {
  const battleRef = getBattleCollection(firestore).doc(battleId);
  return runTransaction(firestore, async (transaction) => {
    const storedBattle = (await transaction.get(battleRef)).data();
    if (!storedBattle) return { error: 'battleNotOpen' };

    const currentBattle = settleBattle(storedBattle, now);
    const result = await change(currentBattle, transaction);
    const nextBattle = 'data' in result ? settleBattle(result.data, now) : currentBattle;
    if (nextBattle !== storedBattle) transaction.set(battleRef, nextBattle);
    return 'data' in result ? { data: nextBattle } : result;
  });
}

/** Expires or finishes the battle if it is due. Idempotent. */
export async function settleStoredBattle(context: RequestContext, battleId: string): Promise<void> {
  await updateBattle(context, battleId, (battle) => ({ data: battle }));
}
