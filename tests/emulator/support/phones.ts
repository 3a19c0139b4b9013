import { deleteApp, getApps } from 'firebase/app';
import { randomUUID } from 'node:crypto';

import { signUp } from '@/stores/account/session';
import { createBattle } from '@/stores/battles/battleActions';
import { getBattlesDocument } from '@/stores/battles/battleDocuments';
import { storeBattleList } from '@/stores/battles/storeBattles';
import { createEmulatorBackend } from '@dev/backend/emulatorBackend';
import { EMULATOR_SUITES } from '@dev/emulators/settings';
import { createFakeSecureStore } from '@dev/fakes/fakeSecureStore';
import { startHeadlessApp } from '@dev/scenarios/seedScenario';
import { createTestPhone } from '@tests/support/headlessApp';

import { PASSWORD, unwrapResult } from './clients';

/** The app's own stores and Firebase adapter, in UTC, at the server's initial time. */
export async function startPhone({ suite = EMULATOR_SUITES.test, ...options } = {}) {
  const testPhone = await createTestPhone({ time: '2027-06-01T09:00Z', ...options });
  const secureStore = createFakeSecureStore();
  const appName = randomUUID();
  const phone = { ...testPhone, secureStore, restart };

  /** Discards everything in memory, the Firebase client included. */
  async function restart() {
    await Promise.all(
      getApps()
        .filter(({ name }) => name === appName)
        .map(deleteApp),
    );
    const { connectivity } = testPhone.services;
    phone.backend = createEmulatorBackend({ suite, connectivity, secureStore, appName });
    phone.services = { ...testPhone.services, backend: phone.backend, getTimeZone: () => 'UTC' };
    phone.context = await startHeadlessApp(phone.services);
  }

  await restart();
  return phone;
}

export function createCredentials() {
  return { email: `${randomUUID()}@duskwell.test`, password: PASSWORD };
}

export async function startSignedInPhone(nickname, options) {
  const phone = await startPhone(options);
  const credentials = createCredentials();
  const { uid } = unwrapResult(await signUp(phone.context, { ...credentials, nickname }));
  return Object.assign(phone, { uid, credentials });
}

export function requestBattle({ context }, nights = 3) {
  return createBattle(context, { requestId: randomUUID(), nights });
}

/** Stores the next list that the listener receives, and resolves to the stored open battles. */
export async function syncBattles({ backend, context, uid }) {
  const battles = await new Promise((resolve) => {
    const unsubscribe = backend.subscribeToBattles(uid, {
      onBattles(receivedBattles) {
        unsubscribe();
        resolve(receivedBattles);
      },
      onFailure: () => undefined,
    });
  });
  await storeBattleList(context, uid, battles);
  return context.database.runTransaction(({ read }) => read(getBattlesDocument(uid, 'open')));
}
