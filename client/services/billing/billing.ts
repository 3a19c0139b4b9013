import { z } from 'zod';

const billingPeriodSchema = z.enum(['month', 'year']);

export const entitlementSchema = z.object({
  period: billingPeriodSchema,
  premiumUntil: z.iso.datetime({ offset: true }),
  /** Proof of purchase for the server to verify. */
  receipt: z.string(),
});

export type BillingPeriod = z.infer<typeof billingPeriodSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;

export interface Offer {
  id: string;
  period: BillingPeriod;
  /** Formatted by the store in the user's currency. */
  priceText: string;
}

/** The app store's subscriptions. Every method rejects when the store fails or is unreachable. */
export interface Billing {
  getOffers: () => Promise<Offer[]>;
  /** Resolves to null when the user cancels. */
  purchase: (offerId: string) => Promise<Entitlement | null>;
  /** Resolves to null when the store account has no purchase. */
  restore: () => Promise<Entitlement | null>;
  getEntitlement: () => Promise<Entitlement | null>;
}

/** For a build without a billing vendor. The paywall then says that Premium is not available. */
export const unavailableBilling: Billing = {
  getOffers: () => Promise.resolve([]),
  purchase: (offerId) => Promise.reject(new Error(`No offer has the ID "${offerId}".`)),
  restore: () => Promise.resolve(null),
  getEntitlement: () => Promise.resolve(null),
};
