import { useEffect, useState } from 'react';

import type { BackendFailure } from '@/services/backend/backend';
import { reconcileSession } from '@/stores/account/session';
import { getBattlesDocument } from '@/stores/battles/battleDocuments';
import { storeBattleList } from '@/stores/battles/storeBattles';
import type { StoredDocument } from '@/stores/persistence/storedDocument';
import type { Battle } from '@shared/battles/battle';

import { useAccount } from './useAccount';
import { useAppContext } from './useAppContext';
import { useAvailableDocuments, type Load } from './useDocuments';

export interface BattleSubscription {
  status: 'connecting' | 'live' | BackendFailure | 'storageFault';
  retry: () => void;
}

/** Has the document's default value until it is loaded. */
export function useLoadedValue<Value>(document: StoredDocument<Value>): Value {
  return useAvailableDocuments([document]).values[0] ?? document.defaultValue;
}

/** The stored battles of the signed-in user. The list is empty while nobody is signed in. */
export function useStoredBattles(...groups: ('open' | 'ended')[]): Load<Battle[]> {
  const uid = useAccount()?.uid;
  const documents = uid ? groups.map((group) => getBattlesDocument(uid, group)) : [];
  const { values, pendingLoad } = useAvailableDocuments(documents);
  return pendingLoad ?? { status: 'ready', value: values.flat() };
}

export function useOpenBattles(): Battle[] {
  const load = useStoredBattles('open');
  return load.status === 'ready' ? load.value : [];
}

/** Keeps the signed-in user's stored battles current while `isEnabled`. This loads Firebase. */
export function useBattleSubscription(isEnabled: boolean): BattleSubscription {
  const context = useAppContext();
  const uid = useAccount()?.uid;
  const [status, setStatus] = useState<BattleSubscription['status']>('connecting');
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    if (!uid || !isEnabled) return undefined;
    return context.services.backend.subscribeToBattles(uid, {
      onBattles: (battles) =>
        storeBattleList(context, uid, battles).then(
          () => setStatus('live'),
          () => setStatus('storageFault'),
        ),
      onFailure(failure) {
        setStatus(failure);
        // The security rules refuse a listener whose session has ended.
        if (failure === 'serverFault') reconcileSession(context).catch(() => undefined);
      },
    });
  }, [context, uid, isEnabled, attemptIndex]);

  return {
    status,
    retry() {
      setStatus('connecting');
      setAttemptIndex(attemptIndex + 1);
    },
  };
}
