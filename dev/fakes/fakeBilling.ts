import { addMonths } from 'date-fns/addMonths';

import type { Billing, BillingPeriod, Entitlement, Offer } from '@/services/billing/billing';
import type { Clock } from '@/services/clock/clock';

import type { DevSettingsStore } from './devSettings';
import { encodeFakeReceipt } from './fakeReceipt';

const OFFERS: Offer[] = [
  { id: 'yearly', period: 'year', priceText: '€29.99' },
  { id: 'monthly', period: 'month', priceText: '€4.99' },
];

export function createFakeEntitlement(period: BillingPeriod, now: Date): Entitlement {
  const premiumUntil = addMonths(now, period === 'year' ? 12 : 1).toISOString();
  const transactionId = Math.random().toString(36).slice(2);
  return { period, premiumUntil, receipt: encodeFakeReceipt({ transactionId, premiumUntil }) };
}

export function createFakeBilling(settings: DevSettingsStore, clock: Clock): Billing {
  function requireConnection(): void {
    if (settings.getState().billingBehavior === 'offline') throw new Error('The store is offline.');
  }

  return {
    async getOffers() {
      requireConnection();
      return settings.getState().billingBehavior === 'noOffers' ? [] : OFFERS;
    },

    async purchase(offerId) {
      requireConnection();
      const { billingBehavior } = settings.getState();
      const offer = OFFERS.find(({ id }) => id === offerId);
      if (!offer || billingBehavior === 'fail') throw new Error(`Purchasing "${offerId}" failed.`);
      if (billingBehavior === 'cancel') return null;
      if (billingBehavior === 'pending') return new Promise(() => undefined);
      const purchase = createFakeEntitlement(offer.period, clock.getCurrentTime());
      settings.setState({ purchase });
      return purchase;
    },

    async restore() {
      requireConnection();
      settings.setState((state) => ({ purchase: state.restorablePurchase ?? state.purchase }));
      return settings.getState().purchase;
    },

    async getEntitlement() {
      requireConnection();
      return settings.getState().purchase;
    },
  };
}
