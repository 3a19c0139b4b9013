import type { Profile } from '@/domain/profile/profile';
import type { HealthAccess } from '@/services/health/healthSource';

import type { HealthSyncOutcome, HealthSyncState } from './healthSyncState';
import type { AppContext } from '../appContext';
import { getCachedValue } from '../persistence/storedDocument';
import { profileDocument, updateProfile } from '../profile/profile';

export function requestHealthAccess({ services }: AppContext): Promise<HealthAccess> {
  return services.healthSource.requestAccess();
}

export function openHealthSettings({ services }: AppContext): Promise<void> {
  return services.healthSource.openSettings();
}

/** Resolves once `source` is stored. The sync that it starts reports through the environment. */
export async function setDataSource(context: AppContext, source: Profile['source']): Promise<void> {
  await updateProfile(context, { source });
  void syncHealthNights(context);
}

/**
 * Stores the health store's new and revised nights, if the data source is a wearable and no sync
 * is running. It never rejects: the outcome is `healthSync` in the environment.
 */
export async function syncHealthNights(context: AppContext): Promise<void> {
  const { database, environment } = context;
  const setState = (healthSync: HealthSyncState): void => environment.setState({ healthSync });
  if (environment.getState().healthSync.status === 'syncing') return;
  if (getCachedValue(database.cache.getState(), profileDocument)?.source !== 'wearable') {
    setState({ status: 'idle' });
    return;
  }

  setState({ status: 'syncing' });
  const status = await runSync(context, (backfillFraction) =>
    setState({ status: 'syncing', backfillFraction }),
  ).catch(() => 'failed' as const);
  setState({ status });
}

async function runSync(
  context: AppContext,
  onBackfillProgress: (fraction: number) => void,
): Promise<HealthSyncOutcome> {
  const access = await context.services.healthSource.getAccess();
  if (access !== 'granted') {
    // An update of the health store restores access by itself, so the user's choice stays.
    if (access !== 'updateRequired') await updateProfile(context, { source: 'manual' });
    return access;
  }
  const { storeHealthNights } = await import('./healthNights');
  return (await storeHealthNights(context, onBackfillProgress)) > 0 ? 'synced' : 'noNights';
}
