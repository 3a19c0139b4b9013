import type { AppServices } from '@/services/appServices';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import { createAdjustableClock, type AdjustableClock } from './adjustableClock';
import type { DevSettingsStore } from './devSettings';
import { createFakeBackend, type FakeBackend } from './fakeBackend';
import { createFakeBilling } from './fakeBilling';
import { createFakeClipboard } from './fakeClipboard';
import { createFakeCoachHandler } from './fakeCoachHandler';
import { createFakeConnectivity } from './fakeConnectivity';
import { createFakeFilePicker } from './fakeFilePicker';
import { createFakeHealthSource } from './fakeHealthSource';
import { createFakeLinks, type FakeLinks } from './fakeLinks';
import { createFakeNotifier, type FakeNotifier } from './fakeNotifier';
import { createFakeServer } from './fakeServer';
import { createFakeShareSheet } from './fakeShareSheet';
import { createFakeWatch, type FakeWatch } from './fakeWatch';
import { createFaultyStorage } from './faultyStorage';

export interface FakeServices extends AppServices {
  clock: AdjustableClock;
  notifier: FakeNotifier;
  watch: FakeWatch;
  backend: FakeBackend;
  links: FakeLinks;
}

/** Services that run on Node alone. The dev entry replaces those that a phone can provide. */
export function createFakeServices(
  settings: DevSettingsStore,
  storage: KeyValueStorage,
): FakeServices {
  const clock = createAdjustableClock(settings);
  const backend = createFakeBackend(settings, createFakeServer(clock));
  backend.handlers.coachReply = createFakeCoachHandler(backend.server, clock);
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
    backend,
    connectivity: createFakeConnectivity(settings),
    links: createFakeLinks(),
    clipboard: createFakeClipboard(),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    healthSource: createFakeHealthSource(settings),
    watch: createFakeWatch(settings, clock),
    filePicker: createFakeFilePicker(),
  };
}
