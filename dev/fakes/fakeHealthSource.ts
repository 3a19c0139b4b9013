import type { HealthSource } from '@/services/health/healthSource';

import type { DevSettingsStore } from './devSettings';

export function createFakeHealthSource(settings: DevSettingsStore): HealthSource {
  return { requestAccess: async () => settings.getState().healthAccess };
}
