import { Platform } from 'react-native';

import type { AppServices } from '@/services/appServices';
import { unavailableBackend } from '@/services/backend/backend';
import { phoneClipboard } from '@/services/clipboard/phoneClipboard';
import { createPhoneLinks } from '@/services/links/phoneLinks';
import { getPhoneTimeZone } from '@/services/locale/phoneTimeZone';
import { phoneSecureStore } from '@/services/secureStore/phoneSecureStore';
import { reconcileSession } from '@/stores/account/session';

import { createEmulatorBackend, type EmulatorBackend } from './emulatorBackend';
import { EMULATOR_SUITES } from '../emulators/settings';
import type { DevSettingsStore } from '../fakes/devSettings';
import type { FakeServices } from '../fakes/fakeServices';
import { signInFakeUser } from '../scenarios/battleScenarios';
import { startHeadlessApp } from '../scenarios/seedScenario';

export const TEST_LOGINS = ['Robin', 'Sam', 'Alex'];

export interface DevBackends {
  /** `services` with the backend that the `backend` setting names now. */
  getAppServices: () => AppServices;
  /** Moves an emulator's clock to the phone's, if that has moved. It never rejects. */
  syncServerClock: () => Promise<void>;
  /** The app must not be running. */
  signInTestUser: (nickname: string) => Promise<void>;
}

export function createDevBackends(settings: DevSettingsStore, services: FakeServices): DevBackends {
  const isBrowser = Platform.OS === 'web';
  const { connectivity, clock } = services;
  const secureStore = isBrowser ? null : phoneSecureStore;
  const backends = {
    dev: createEmulatorBackend({ suite: EMULATOR_SUITES.dev, connectivity, secureStore }),
    test: createEmulatorBackend({ suite: EMULATOR_SUITES.test, connectivity, secureStore }),
    fake: services.backend,
    none: unavailableBackend,
  };
  const links = isBrowser ? services.links : createPhoneLinks();
  let serverOffsetMs = 0;

  function findEmulatorBackend(): EmulatorBackend | null {
    const name = settings.getState().backend;
    return name === 'dev' || name === 'test' ? backends[name] : null;
  }

  function getAppServices(): AppServices {
    const backend = backends[settings.getState().backend];
    return {
      ...services,
      backend,
      links,
      clipboard: phoneClipboard,
      getTimeZone: getPhoneTimeZone,
    };
  }

  return {
    getAppServices,

    async syncServerClock() {
      const { clockOffsetMs } = settings.getState();
      const emulatorBackend = findEmulatorBackend();
      if (!emulatorBackend || clockOffsetMs === serverOffsetMs) return;
      try {
        await emulatorBackend.moveServerClock(clock.getCurrentTime());
        serverOffsetMs = clockOffsetMs;
      } catch (error) {
        console.warn('Moving the server clock failed. Are the emulators running?', error);
      }
    },

    async signInTestUser(nickname) {
      try {
        await (findEmulatorBackend()?.signInTestUser(nickname) ??
          signInFakeUser(services.backend, nickname));
        await reconcileSession(await startHeadlessApp(getAppServices()));
      } catch (error) {
        console.warn(`The test login "${nickname}" failed. Are the emulators running?`, error);
      }
    },
  };
}
