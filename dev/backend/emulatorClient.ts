import { browserLocalPersistence, connectAuthEmulator, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import {
  createFirebaseClient,
  createSecurePersistence,
  type FirebaseClient,
} from '@/services/backend/firebaseClient';
import type { SecureStore } from '@/services/secureStore/secureStore';

import type { EmulatorSettings } from '../emulators/settings';
import { createTestLoginToken, runExpireBattles, setServerClock } from '../functions/devCallables';

/** The app's own client, pointed at an emulator suite. A browser has no `secureStore`. */
export function createEmulatorClient(
  { projectId, host, ports }: EmulatorSettings,
  secureStore: SecureStore | null,
  appName?: string,
): FirebaseClient {
  const persistence = secureStore ? createSecurePersistence(secureStore) : browserLocalPersistence;
  const client = createFirebaseClient({ projectId, apiKey: 'demo-key' }, persistence, appName);
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}

export async function signInTestUser(client: FirebaseClient, nickname: string): Promise<void> {
  await signInWithCustomToken(client.auth, await createTestLoginToken(client.functions, nickname));
}

/** Also expires and finishes the battles that are due at `now`, as the scheduler would. */
export async function moveServerClock({ functions }: FirebaseClient, now: Date): Promise<void> {
  await setServerClock(functions, now);
  await runExpireBattles(functions);
}
