import { getBattleCollection } from '../collections';
import type { RequestContext } from '../context';
import { readPages } from '../pagination';
import { settleStoredBattle } from './updateBattle';

/** Expires or finishes every due battle. A battle that fails does not block the others. */
export async function expireBattles(context: RequestContext): Promise<void> {
  const dueBattles = getBattleCollection(context.firestore)
    .where('dueAt', '<=', context.now.toISOString())
    .orderBy('dueAt');

  const errors: Error[] = [];
  for await (const page of readPages(dueBattles)) {
    await Promise.all(
      page.map(({ id }) =>
        settleStoredBattle(context, id).catch((cause: unknown) => {
          errors.push(new Error(`Failed to settle battle ${id}.`, { cause }));
        }),
      ),
    );
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `Failed to settle ${errors.length} of the due battles.`);
  }
}
