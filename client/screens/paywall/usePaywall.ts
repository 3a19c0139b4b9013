import { useEffect, useEffectEvent, useState } from 'react';

import { playHaptic } from '@/components/controls/haptics';
import { useAction } from '@/hooks/useAction';
import type { Offer } from '@/services/billing/billing';
import { loadOffers, purchasePremium, restorePremium } from '@/stores/premium/entitlement';

export type PaywallOutcome = 'cancelled' | 'purchaseFailed' | 'nothingToRestore' | 'restoreFailed';

interface Paywall {
  /** Null until the store has answered. */
  offers: Offer[] | null;
  haveOffersFailed: boolean;
  reloadOffers: () => void;
  pendingRequest: 'purchase' | 'restore' | null;
  /** How the latest request ended, unless it succeeded. */
  outcome: PaywallOutcome | null;
  purchase: (offer: Offer) => void;
  restore: () => void;
}

export function usePaywall(): Paywall {
  const [offers, setOffers] = useState<Offer[] | null>(null);
  const [outcome, setOutcome] = useState<PaywallOutcome | null>(null);

  function handleResult(result: 'subscribed' | PaywallOutcome): void {
    if (result === 'subscribed') playHaptic('success');
    else setOutcome(result);
  }

  const loading = useAction(loadOffers, { onSuccess: setOffers });
  const purchasing = useAction(purchasePremium, {
    onSuccess: handleResult,
    onFailure: () => setOutcome('purchaseFailed'),
  });
  const restoring = useAction(restorePremium, {
    onSuccess: handleResult,
    onFailure: () => setOutcome('restoreFailed'),
  });

  const loadOnMount = useEffectEvent(loading.run);
  useEffect(() => loadOnMount(), []);

  return {
    offers,
    haveOffersFailed: loading.hasFailed,
    reloadOffers: loading.run,
    pendingRequest: purchasing.isPending ? 'purchase' : restoring.isPending ? 'restore' : null,
    outcome,
    purchase(offer) {
      setOutcome(null);
      purchasing.run(offer.id);
    },
    restore() {
      setOutcome(null);
      restoring.run();
    },
  };
}
