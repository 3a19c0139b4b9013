import type { HealthSource } from '@/services/health/healthSource';
import { openHealthSettings } from '@/stores/health/healthActions';
import type { HealthSyncState } from '@/stores/health/healthSyncState';

import { useAction } from './useAction';
import { useAppContext } from './useAppContext';
import { useEnvironment } from './useEnvironment';

export function useHealthSyncState(): HealthSyncState {
  return useEnvironment(({ healthSync }) => healthSync);
}

export function useHealthStore(): Pick<HealthSource, 'storeName'> & { openSettings: () => void } {
  const { storeName } = useAppContext().services.healthSource;
  const opening = useAction(openHealthSettings, { failureNotice: `${storeName} didn’t open.` });
  return { storeName, openSettings: opening.run };
}
