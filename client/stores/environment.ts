import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDateFormatter, type DateFormatter } from '@/domain/format/dateFormatter';
import type { AppServices } from '@/services/appServices';
import type { NotificationPermission } from '@/services/notifier/notifier';

import type { AppContext } from './appContext';
import type { HealthSyncState } from './health/healthSyncState';

/** What the phone controls. It is never stored. */
export interface Environment {
  /** For rendering; updated once a minute. Actions read the clock instead. */
  now: Date;
  formatter: DateFormatter;
  /** Null until the phone has answered. */
  notificationPermission: NotificationPermission | null;
  healthSync: HealthSyncState;
}

export type EnvironmentStore = StoreApi<Environment>;

export function createEnvironmentStore({ clock, getLocale }: AppServices): EnvironmentStore {
  return createStore<Environment>(() => ({
    now: clock.getCurrentTime(),
    formatter: createDateFormatter(getLocale()),
    notificationPermission: null,
    healthSync: { status: 'idle' },
  }));
}

export function refreshCurrentTime({ environment, services }: AppContext): void {
  environment.setState({ now: services.clock.getCurrentTime() });
}

export function refreshLocale({ environment, services }: AppContext): void {
  environment.setState({ formatter: createDateFormatter(services.getLocale()) });
}
