import { findPlayerNight, getNightStatus, listPlayerNights } from '@shared/battles/nights';
import type { CallableRequest, CallableResult, RefusalReason } from '@shared/callables';

import type { CallerContext } from '../context';
import { updateBattle } from './updateBattle';

export function submitScore(
  context: CallerContext,
  { battleId, date, score }: CallableRequest<'submitScore'>,
): Promise<CallableResult<'submitScore'>> {
  const { uid } = context.caller;
  return updateBattle<RefusalReason<'submitScore'>>(context, battleId, (battle) => {
    if (!battle.participantUids.includes(uid)) return { error: 'battleNotOpen' };

    const night = findPlayerNight(battle, uid, date);
    if (!night) return { error: 'dateNotInBattle' };
    // A retry succeeds even if the night has locked or the battle has ended since.
    if (night.score === score) return { data: battle };
    if (night.score !== null) return { error: 'scoreAlreadySubmitted' };

    const status = getNightStatus(night, context.now);
    if (status === 'locked') return { error: 'nightLocked' };
    if (battle.state !== 'active') return { error: 'battleNotOpen' };
    if (status === 'future') return { error: 'nightInFuture' };

    const scores = listPlayerNights(battle, uid).map((entry) =>
      entry.date === date ? score : entry.score,
    );
    return { data: { ...battle, scores: { ...battle.scores, [uid]: scores } } };
  });
}
