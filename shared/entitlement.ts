import { z } from 'zod';

/** The document `entitlements/{uid}`. */
export const entitlementSchema = z.object({
  /** The store's ID of the subscription, which stays the same across renewals. */
  transactionId: z.string(),
  premiumUntil: z.iso.datetime({ offset: true }),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
