import { shallow } from 'zustand/vanilla/shallow';

import { entitlementSchema, type Entitlement, type Offer } from '@/services/billing/billing';
import { getPlan, type Plan } from '@shared/plans';

import type { AppContext } from '../appContext';
import type { StoredDocument } from '../persistence/storedDocument';

/** The store's last answer, so that Premium works offline until `premiumUntil`. */
export const entitlementDocument: StoredDocument<Entitlement | null> = {
  key: 'entitlement',
  label: 'subscription details',
  schema: entitlementSchema.nullable(),
  defaultValue: null,
};

/** The only place on the phone that decides whether the user has Premium. */
export function selectPlan(entitlement: Entitlement | null, now: Date): Plan {
  return getPlan(entitlement?.premiumUntil ?? null, now);
}

function cacheEntitlement(
  { database }: AppContext,
  entitlement: Entitlement | null,
): Promise<void> {
  return database.runTransaction(({ update }) =>
    update(entitlementDocument, (cached) => (shallow(cached, entitlement) ? cached : entitlement)),
  );
}

export function loadOffers({ services }: AppContext): Promise<Offer[]> {
  return services.billing.getOffers();
}

/** Picks up renewals and refunds. When it rejects, the cached entitlement stays. */
export async function refreshEntitlement(context: AppContext): Promise<void> {
  await cacheEntitlement(context, await context.services.billing.getEntitlement());
}

export async function purchasePremium(
  context: AppContext,
  offerId: string,
): Promise<'subscribed' | 'cancelled'> {
  const entitlement = await context.services.billing.purchase(offerId);
  if (!entitlement) return 'cancelled';
  await cacheEntitlement(context, entitlement);
  return 'subscribed';
}

export async function restorePremium(
  context: AppContext,
): Promise<'subscribed' | 'nothingToRestore'> {
  const { billing, clock } = context.services;
  const entitlement = await billing.restore();
  if (selectPlan(entitlement, clock.getCurrentTime()) === 'free') return 'nothingToRestore';
  await cacheEntitlement(context, entitlement);
  return 'subscribed';
}
