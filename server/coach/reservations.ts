import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { getPlan, PLAN_LIMITS, type Plan } from '@shared/plans';

import {
  getDailyUsageRef,
  getInstallationRef,
  parseDailyCount,
  parseUsage,
  type Reservation,
} from './usageDocuments';
import { getCoachUsageRef, getEntitlementCollection } from '../collections';
import type { CallerContext } from '../context';
import { runTransaction } from '../transaction';

const FREE_WINDOW_HOURS = 7 * 24;
const PREMIUM_BURST_LIMIT = { replyCount: 30, windowMin: 10 };

interface Grant {
  status: 'reserved';
  plan: Plan;
  reservation: Reservation;
  renewalTimes: string[];
}

type ReserveResult =
  | Grant
  | { status: 'allowanceSpent'; renewalTimes: string[] }
  | { status: 'dailyCapReached' | 'burstLimitReached' };

/** When each spent reply is available again in both counts, earliest first. */
function listRenewalTimes(first: Reservation[], second: Reservation[]): string[] {
  const length = Math.max(first.length, second.length);
  return Array.from({ length }, (_, index) => {
    // The lists are aligned at their ends, because the latest reservations expire last.
    const firstExpiry = first.at(index - length)?.expiresAt ?? '';
    const secondExpiry = second.at(index - length)?.expiresAt ?? '';
    return firstExpiry > secondExpiry ? firstExpiry : secondExpiry;
  });
}

async function reservePremiumReply(
  transaction: Transaction,
  { firestore, caller, now }: CallerContext,
): Promise<ReserveResult> {
  const userRef = getCoachUsageRef(firestore, caller.uid);
  const { free, premium } = parseUsage(await transaction.get(userRef), now);
  if (premium.length >= PREMIUM_BURST_LIMIT.replyCount) return { status: 'burstLimitReached' };

  const expiresAt = addMinutes(now, PREMIUM_BURST_LIMIT.windowMin).toISOString();
  const reservation = { id: randomUUID(), expiresAt };
  transaction.set(userRef, { free, premium: [...premium, reservation] });
  return { status: 'reserved', plan: 'premium', reservation, renewalTimes: [] };
}

async function reserveFreeReply(
  transaction: Transaction,
  { firestore, caller, now, coach }: CallerContext,
  installationId: string,
): Promise<ReserveResult> {
  const userRef = getCoachUsageRef(firestore, caller.uid);
  const installationRef = getInstallationRef(firestore, installationId);
  const userUsage = parseUsage(await transaction.get(userRef), now);
  const installationUsage = parseUsage(await transaction.get(installationRef), now);
  const renewalTimes = listRenewalTimes(userUsage.free, installationUsage.free);
  if (renewalTimes.length >= PLAN_LIMITS.free.cloudRepliesPerWeek) {
    return { status: 'allowanceSpent', renewalTimes };
  }

  const dailyRef = getDailyUsageRef(firestore, now);
  const dailyCount = parseDailyCount(await transaction.get(dailyRef));
  if (dailyCount >= coach.getDailyCap()) return { status: 'dailyCapReached' };

  const expiry = addHours(now, FREE_WINDOW_HOURS);
  const reservation = { id: randomUUID(), expiresAt: expiry.toISOString() };
  transaction.set(userRef, { ...userUsage, free: [...userUsage.free, reservation] });
  transaction.set(installationRef, {
    free: [...installationUsage.free, reservation],
    deleteAt: expiry,
  });
  transaction.set(dailyRef, { replyCount: dailyCount + 1 });
  return {
    status: 'reserved',
    plan: 'free',
    reservation,
    renewalTimes: [...renewalTimes, reservation.expiresAt],
  };
}

/** Counts one reply before the model runs, so that concurrent requests cannot exceed a limit. */
export function reserveReply(
  context: CallerContext,
  installationId: string,
): Promise<ReserveResult> {
  const { firestore, caller, now } = context;
  return runTransaction(firestore, async (transaction) => {
    const entitlement = await transaction.get(getEntitlementCollection(firestore).doc(caller.uid));
    return getPlan(entitlement.data()?.premiumUntil ?? null, now) === 'premium'
      ? reservePremiumReply(transaction, context)
      : reserveFreeReply(transaction, context, installationId);
  });
}

/** Undoes `reserveReply`. It does not recreate the document of a user who was deleted meanwhile. */
export function refundReply(
  { firestore, caller, now }: CallerContext,
  installationId: string,
  { plan, reservation }: Grant,
): Promise<void> {
  const userRef = getCoachUsageRef(firestore, caller.uid);
  const removal = { [plan]: FieldValue.arrayRemove(reservation) };
  return runTransaction(firestore, async (transaction) => {
    if ((await transaction.get(userRef)).exists) transaction.update(userRef, removal);
    if (plan === 'free') {
      transaction.update(getInstallationRef(firestore, installationId), removal);
      transaction.update(getDailyUsageRef(firestore, now), {
        replyCount: FieldValue.increment(-1),
      });
    }
  });
}
