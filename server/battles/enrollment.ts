import type { Transaction } from 'firebase-admin/firestore';

import { isBattleOpen, type Player } from '@shared/battles/battle';
import type { RefusalReason, Result } from '@shared/callables';
import { getPlan, PLAN_LIMITS } from '@shared/plans';
import { profileSchema } from '@shared/profile';

import {
  getBattleCollection,
  getEnrollmentRef,
  getEntitlementCollection,
  getProfileRef,
} from '../collections';
import type { CallerContext } from '../context';
import { isValidTimeZone } from './schedule';
import { settleStoredBattle } from './updateBattle';

/** Frees the slots of the caller's overdue battles. Call it before the enrolling transaction. */
export async function settleCallerBattles(context: CallerContext): Promise<void> {
  const dueBattles = await getBattleCollection(context.firestore)
    .where('participantUids', 'array-contains', context.caller.uid)
    .where('dueAt', '<=', context.now.toISOString())
    .get();
  await Promise.all(dueBattles.docs.map(({ id }) => settleStoredBattle(context, id)));
}

/**
 * Takes one of the caller's battle slots for `battleId`, and returns the caller as a player.
 * Every enrollment of a user rewrites one document, which serializes concurrent requests.
 * It writes on success, so `transaction` cannot read afterwards.
 */
export async function enrollCaller(
  context: CallerContext,
  transaction: Transaction,
  { battleId, timeZone }: { battleId: string; timeZone: string },
): Promise<Result<Player, RefusalReason<'createBattle'>>> {
  const { firestore, caller, now } = context;
  if (caller.isAnonymous) return { error: 'accountRequired' };
  if (!isValidTimeZone(timeZone)) return { error: 'invalidTimeZone' };

  const [profileSnapshot, entitlementSnapshot, openBattleIds] = await Promise.all([
    transaction.get(getProfileRef(firestore, caller.uid)),
    transaction.get(getEntitlementCollection(firestore).doc(caller.uid)),
    listOpenBattleIds(context, transaction),
  ]);
  const profile = profileSchema.safeParse(profileSnapshot.data()).data;
  if (!profile) return { error: 'nicknameRequired' };

  const plan = getPlan(entitlementSnapshot.data()?.premiumUntil ?? null, now);
  if (openBattleIds.length >= PLAN_LIMITS[plan].openBattleCount) {
    return { error: plan === 'free' ? 'premiumRequired' : 'battleLimitReached' };
  }

  const battleIds = [...openBattleIds, battleId];
  transaction.set(getEnrollmentRef(firestore, caller.uid), { battleIds });
  return { data: { nickname: profile.nickname, timeZone, schedule: [] } };
}

async function listOpenBattleIds(
  { firestore, caller }: CallerContext,
  transaction: Transaction,
): Promise<string[]> {
  const enrollment = (await transaction.get(getEnrollmentRef(firestore, caller.uid))).data();
  if (!enrollment) return [];

  const battleRefs = enrollment.battleIds.map((id) => getBattleCollection(firestore).doc(id));
  const battles = (await transaction.getAll(...battleRefs)).map((snapshot) => snapshot.data());
  return battles.flatMap((battle) => (battle && isBattleOpen(battle) ? [battle.id] : []));
}
