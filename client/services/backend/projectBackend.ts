import { FUNCTIONS_REGION } from '@shared/callables';

import { unavailableBackend, type Backend } from './backend';
import { createFirebaseBackend } from './firebaseBackend';
import type { FirebaseProject } from './firebaseClient';
import type { Connectivity } from '../connectivity/connectivity';
import type { SecureStore } from '../secureStore/secureStore';

/** The backend of a deployed Firebase project. It is unavailable when a setting is missing. */
export function createProjectBackend(
  { apiKey, projectId }: Partial<FirebaseProject>,
  secureStore: SecureStore,
  connectivity: Connectivity,
): Backend {
  if (!apiKey || !projectId) return unavailableBackend;
  return createFirebaseBackend({
    functionsUrl: `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
    connectivity,
    async loadClient() {
      const { createFirebaseClient, createSecurePersistence } = await import('./firebaseClient');
      return createFirebaseClient({ apiKey, projectId }, createSecurePersistence(secureStore));
    },
  });
}
