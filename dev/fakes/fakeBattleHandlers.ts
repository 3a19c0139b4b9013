import type { StoreApi } from 'zustand/vanilla';

import type { Identity } from '@/services/backend/backend';
import type { Clock } from '@/services/clock/clock';
import { isBattleOpen, type Battle, type Player } from '@shared/battles/battle';
import { settleBattle } from '@shared/battles/outcome';
import type { RefusalReason, Result } from '@shared/callables';
import { PLAN_LIMITS, type Plan } from '@shared/plans';

import type { FakeHandlers } from './fakeBackend';
import {
  applyDecline,
  applyForfeit,
  applyScore,
  buildPendingBattle,
  startBattle,
} from '../../server/battles/transitions';

interface FakeBattleState {
  clock: Clock;
  battles: StoreApi<Record<string, Battle>>;
  nicknames: Map<string, string>;
  getUserPlan: (uid: string) => Plan;
}

type BattleHandlers = Required<
  Pick<
    FakeHandlers,
    `${'create' | 'accept' | 'decline' | 'forfeit'}Battle` | 'getBattleInvite' | 'submitScore'
  >
>;

/** Applies the server's own transitions to battles in memory. */
export function createFakeBattleHandlers(state: FakeBattleState): BattleHandlers {
  const { clock, battles, nicknames, getUserPlan } = state;
  const battleIdsByRequestId = new Map<string, string>();

  function findBattle(battleId: string): Battle | undefined {
    const battle = battles.getState()[battleId];
    return battle && settleBattle(battle, clock.getCurrentTime());
  }

  function storeBattle(battle: Battle): { data: Battle } {
    const data = settleBattle(battle, clock.getCurrentTime());
    battles.setState({ [battle.id]: data });
    return { data };
  }

  function updateBattle<Reason>(
    battleId: string,
    caller: Identity | null,
    change: (battle: Battle, caller: Identity, now: Date) => Result<Battle, Reason>,
  ): Result<Battle, Reason | 'signInRequired' | 'battleNotOpen'> {
    if (!caller) return { error: 'signInRequired' };
    const battle = findBattle(battleId);
    if (!battle) return { error: 'battleNotOpen' };
    const result = change(battle, caller, clock.getCurrentTime());
    return 'data' in result ? storeBattle(result.data) : result;
  }

  function enroll(
    { uid, email }: Identity,
    timeZone: string,
  ): Result<Player, RefusalReason<'createBattle'>> {
    const nickname = nicknames.get(uid);
    if (email === null) return { error: 'accountRequired' };
    if (nickname === undefined) return { error: 'nicknameRequired' };
    const plan = getUserPlan(uid);
    const openBattles = Object.keys(battles.getState())
      .flatMap((battleId) => findBattle(battleId) ?? [])
      .filter((battle) => isBattleOpen(battle) && battle.participantUids.includes(uid));
    if (openBattles.length >= PLAN_LIMITS[plan].openBattleCount) {
      return { error: plan === 'free' ? 'premiumRequired' : 'battleLimitReached' };
    }
    return { data: { nickname, timeZone, schedule: [] } };
  }

  return {
    createBattle({ requestId, nights, timeZone }, caller) {
      if (!caller) return { error: 'signInRequired' };
      const previousBattle = findBattle(battleIdsByRequestId.get(requestId) ?? '');
      if (previousBattle) return { data: previousBattle };
      const creator = enroll(caller, timeZone);
      if ('error' in creator) return creator;
      const id = requestId.replaceAll('-', '');
      battleIdsByRequestId.set(requestId, id);
      const now = clock.getCurrentTime();
      return storeBattle(buildPendingBattle({ id, nights }, caller.uid, creator.data, now));
    },

    getBattleInvite({ battleId }) {
      const battle = findBattle(battleId);
      const creator = battle?.players[battle.creatorUid];
      if (!creator || battle.state !== 'pending') return { error: 'battleNotOpen' };
      return { data: { nickname: creator.nickname, nights: battle.nights } };
    },

    acceptBattle: ({ battleId, timeZone }, caller) =>
      updateBattle<RefusalReason<'acceptBattle'>>(battleId, caller, (battle, user, now) => {
        if (battle.state !== 'pending') return { error: 'battleNotOpen' };
        if (battle.creatorUid === user.uid) return { error: 'ownBattle' };
        const opponent = enroll(user, timeZone);
        if ('error' in opponent) return opponent;
        return { data: startBattle(battle, user.uid, opponent.data, now) };
      }),

    declineBattle({ battleId }, caller) {
      const result = updateBattle(battleId, caller, (battle, { uid }, now) =>
        applyDecline(battle, uid, now),
      );
      return 'error' in result ? result : { data: null };
    },

    forfeitBattle: ({ battleId }, caller) =>
      updateBattle(battleId, caller, (battle, { uid }, now) => applyForfeit(battle, uid, now)),

    submitScore: (request, caller) =>
      updateBattle(request.battleId, caller, (battle, { uid }, now) =>
        applyScore(battle, uid, request, now),
      ),
  };
}
