import type { Backend } from '@/services/backend/backend';
import { createFirebaseBackend } from '@/services/backend/firebaseBackend';
import type { FirebaseClient } from '@/services/backend/firebaseClient';
import type { Connectivity } from '@/services/connectivity/connectivity';
import type { SecureStore } from '@/services/secureStore/secureStore';

import { getFunctionsUrl, type EmulatorSettings } from '../emulators/settings';

export interface EmulatorBackend extends Backend {
  /** Signs in to the test account of `nickname`, which is created on first use. */
  signInTestUser: (nickname: string) => Promise<void>;
  moveServerClock: (now: Date) => Promise<void>;
}

interface EmulatorBackendOptions {
  suite: EmulatorSettings;
  connectivity: Connectivity;
  /** Null in a browser, which keeps the session in its local storage. */
  secureStore: SecureStore | null;
  appName?: string;
}

/** The production adapter on an emulator suite. Like production, it loads Firebase on first use. */
export function createEmulatorBackend(options: EmulatorBackendOptions): EmulatorBackend {
  const { suite, connectivity, secureStore, appName } = options;
  let clientPromise: Promise<FirebaseClient> | undefined;

  function loadClient(): Promise<FirebaseClient> {
    clientPromise ??= import('./emulatorClient').then(({ createEmulatorClient }) =>
      createEmulatorClient(suite, secureStore, appName),
    );
    return clientPromise;
  }

  return {
    ...createFirebaseBackend({ functionsUrl: getFunctionsUrl(suite), connectivity, loadClient }),
    signInTestUser: async (nickname) =>
      (await import('./emulatorClient')).signInTestUser(await loadClient(), nickname),
    moveServerClock: async (now) =>
      (await import('./emulatorClient')).moveServerClock(await loadClient(), now),
  };
}
