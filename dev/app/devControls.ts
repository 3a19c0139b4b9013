import { createStore } from 'zustand/vanilla';

import type { Night } from '@/domain/nights/night';

import { createDevServices, deviceStorage } from './createDevServices';
import { createDevBackends } from '../backend/devBackends';
import { createDevSettings, type DevSettings } from '../fakes/devSettings';
import { addFakeBattle, seedBattles } from '../scenarios/battleScenarios';
import { seedNights } from '../scenarios/insightScenarios';
import type { Scenario } from '../scenarios/scenarios';
import { seedScenario } from '../scenarios/seedScenario';

const SETTINGS_KEY = 'dev/settings';

const settings = createDevSettings();
const services = createDevServices(settings);
const backends = createDevBackends(settings, services);

/** The app is unmounted while `isRunning` is false. A new `launchCount` remounts it. */
const session = createStore(() => ({
  isRunning: false,
  launchCount: 0,
  appServices: backends.getAppServices(),
}));

/** Stops the app, runs `prepare`, and starts the app again from storage. */
async function restart(prepare?: () => Promise<unknown>): Promise<void> {
  session.setState({ isRunning: false });
  await prepare?.();
  await backends.syncServerClock();
  session.setState({ appServices: backends.getAppServices() });
  session.setState(({ launchCount }) => ({ isRunning: true, launchCount: launchCount + 1 }));
}

/** Replaces all data with `scenario`; null gives a fresh install. */
function loadScenario(scenario: Scenario | null): Promise<void> {
  return restart(async () => {
    settings.setState({ storageFault: 'none' });
    await backends.getAppServices().backend.signOut();
    const keys = await deviceStorage.getAllKeys();
    const appKeys = keys.filter((key) => key !== SETTINGS_KEY);
    if (appKeys.length > 0) await deviceStorage.multiRemove(appKeys);
    if (scenario) await seedScenario(services, scenario);
  });
}

/** Adds `nights` to the stored data. */
function addNights(nights: Night[]): Promise<void> {
  return restart(() => seedNights(services, nights));
}

/** Launches with the settings of the previous launch, so that a reload keeps the clock. */
function launch(): Promise<void> {
  return restart(async () => {
    const text = await deviceStorage.getItem(SETTINGS_KEY);
    settings.setState(JSON.parse(text ?? '{}') as Partial<DevSettings>);
    settings.subscribe((state) => void deviceStorage.setItem(SETTINGS_KEY, JSON.stringify(state)));
  });
}

/** What the dev menu, the screenshots and the browser tests can do to the running app. */
export const devControls = {
  settings,
  services,
  backends,
  session,
  launch,
  restart,
  loadScenario,
  addNights,
  seedBattles,
  addFakeBattle,
};

export type DevControls = typeof devControls;
