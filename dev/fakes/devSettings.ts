import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entitlement } from '@/services/billing/billing';
import type { HealthAccess } from '@/services/health/healthSource';
import type { NotificationPermission } from '@/services/notifier/notifier';
import type { WatchStatus } from '@/services/watch/watchConnection';

/** The state of the simulated world outside the app. The dev menu and the tests change it. */
export interface DevSettings {
  clockOffsetMs: number;
  storageFault: 'none' | 'writes' | 'reads';
  /** `timeout`, `serverFault` and `pending`, which never answers, affect the fake backend only. */
  network: 'online' | 'offline' | 'timeout' | 'serverFault' | 'pending';
  /** The dev entry's backend: an emulator suite, the in-memory fake, or no Firebase settings. */
  backend: 'dev' | 'test' | 'fake' | 'none';
  /** How the app store behaves. `pending` never answers a purchase. */
  billingBehavior: 'succeed' | 'cancel' | 'fail' | 'pending' | 'offline' | 'noOffers';
  /** The subscription on this install. */
  purchase: Entitlement | null;
  /** A subscription that the store reveals only to `restore`. */
  restorablePurchase: Entitlement | null;
  notificationPermission: NotificationPermission;
  /** What the user answers to the notification prompt. */
  notificationAnswer: 'granted' | 'denied';
  healthAccess: HealthAccess;
  /** What the health store holds, and how it answers. */
  healthData: 'nights' | 'lowOxygen' | 'slow' | 'none' | 'fail';
  shareBehavior: 'succeed' | 'fail';
  /** `failing` rejects the calls to the watch. */
  watchStatus: WatchStatus | 'failing';
}

export type DevSettingsStore = StoreApi<DevSettings>;

export function createDevSettings(overrides: Partial<DevSettings> = {}): DevSettingsStore {
  return createStore<DevSettings>(() => ({
    clockOffsetMs: 0,
    storageFault: 'none',
    network: 'online',
    backend: 'dev',
    billingBehavior: 'succeed',
    purchase: null,
    restorablePurchase: null,
    notificationPermission: 'undetermined',
    notificationAnswer: 'granted',
    healthAccess: 'granted',
    healthData: 'nights',
    shareBehavior: 'succeed',
    watchStatus: 'noWatch',
    ...overrides,
  }));
}
