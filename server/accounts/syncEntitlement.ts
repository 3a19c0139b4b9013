import { isAfter } from 'date-fns/isAfter';

import type { CallableRequest, CallableResult } from '@shared/callables';

import { getEntitlementCollection } from '../collections';
import type { CallerContext } from '../context';
import { runTransaction } from '../transaction';

/** Moves the subscription of a verified receipt from its previous holder to the caller. */
export async function syncEntitlement(
  { firestore, receiptVerifier, caller }: CallerContext,
  { receipt }: CallableRequest<'syncEntitlement'>,
): Promise<CallableResult<'syncEntitlement'>> {
  const verified = await receiptVerifier.verifyReceipt(receipt);
  if (!verified) return { error: 'invalidReceipt' };

  const entitlements = getEntitlementCollection(firestore);
  const callerRef = entitlements.doc(caller.uid);
  return runTransaction(firestore, async (transaction) => {
    const current = (await transaction.get(callerRef)).data();
    const holders = await transaction.get(
      entitlements.where('transactionId', '==', verified.transactionId),
    );
    for (const holder of holders.docs) {
      if (holder.id !== caller.uid) transaction.delete(holder.ref);
    }

    // The receipt of an older subscription, sent by a second phone, must not shorten premium.
    const hasLongerSubscription =
      current !== undefined &&
      current.transactionId !== verified.transactionId &&
      isAfter(current.premiumUntil, verified.premiumUntil);
    const entitlement = hasLongerSubscription ? current : verified;
    transaction.set(callerRef, entitlement);
    return { data: { premiumUntil: entitlement.premiumUntil } };
  });
}
