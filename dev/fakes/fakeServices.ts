import type { AppServices } from '@/services/appServices';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import { createAdjustableClock, type AdjustableClock } from './adjustableClock';
import type { DevSettingsStore } from './devSettings';
import { createFakeBilling } from './fakeBilling';
import { createFakeHealthSource } from './fakeHealthSource';
import { createFakeNotifier, type FakeNotifier } from './fakeNotifier';
import { createFakeShareSheet } from './fakeShareSheet';
import { createFakeWatch, type FakeWatch } from './fakeWatch';
import { createFaultyStorage } from './faultyStorage';

export interface FakeServices extends AppServices {
  clock: AdjustableClock;
  notifier: FakeNotifier;
  watch: FakeWatch;
}

/** Services that run on Node alone. The dev entry replaces those that a phone can provide. */
export function createFakeServices(
  settings: DevSettingsStore,
  storage: KeyValueStorage,
): FakeServices {
  const clock = createAdjustableClock(settings);
  return {
    clock,
    storage: createFaultyStorage(
      storage,
      (operation) => settings.getState().storageFault === operation,
    ),
    createId: () => globalThis.crypto.randomUUID(),
    getLocale: () => ({ languageTag: 'en-GB', uses24HourClock: true }),
    DateTimePicker: () => null,
    shareSheet: createFakeShareSheet(settings),
    notifier: createFakeNotifier(settings),
    billing: createFakeBilling(settings, clock),
    healthSource: createFakeHealthSource(settings),
    watch: createFakeWatch(settings, clock),
  };
}
