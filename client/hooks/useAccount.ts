import { useEffect } from 'react';

import { accountDocument, type Account } from '@/stores/account/accountDocuments';
import { reconcileSession } from '@/stores/account/session';

import { useAppContext } from './useAppContext';
import { useDocument } from './useDocuments';

/** Null while nobody is signed in. */
export function useAccount(): Account | null {
  return useDocument(accountDocument);
}

/** False in a build without Firebase settings. */
export function useIsBackendAvailable(): boolean {
  return useAppContext().services.backend.functionsUrl !== null;
}

/** Checks the stored account against the session on mount. This loads Firebase. */
export function useSessionCheck(): void {
  const context = useAppContext();
  useEffect(() => {
    // After a failure the stored account stays in force, and the server refuses a dead session.
    reconcileSession(context).catch(() => undefined);
  }, [context]);
}
