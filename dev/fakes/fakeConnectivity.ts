import type { Connectivity } from '@/services/connectivity/connectivity';

import type { DevSettingsStore } from './devSettings';

export function createFakeConnectivity(settings: DevSettingsStore): Connectivity {
  const isOnline = (): boolean => settings.getState().network !== 'offline';
  return {
    isOnline: async () => isOnline(),
    subscribe(listener) {
      listener(isOnline());
      return settings.subscribe(({ network }, previous) => {
        if (network !== previous.network) listener(isOnline());
      });
    },
  };
}
