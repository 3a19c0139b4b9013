import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BACKFILL_DAY_COUNT } from '@/domain/imports/syncWindow';
import { useAction } from '@/hooks/useAction';
import { useHealthStore, useHealthSyncState } from '@/hooks/useHealthSync';
import { syncHealthNights } from '@/stores/health/healthActions';

import { ACCESS_LOCATIONS, ACCESS_PROBLEMS } from './healthText';
import { Banner } from '../feedback/Banner';
import { ProgressCard } from '../feedback/ProgressCard';

/** The progress of the first sync, or the reason why nights are not arriving. */
export function HealthSyncBanner(): ReactNode {
  const navigation = useNavigation();
  const state = useHealthSyncState();
  const { storeName, openSettings } = useHealthStore();
  const sync = useAction(syncHealthNights);

  switch (state.status) {
    case 'idle':
    case 'synced':
      return null;
    case 'syncing':
      return (
        state.backfillFraction !== undefined && (
          <ProgressCard
            title={`Reading your last ${BACKFILL_DAY_COUNT} days`}
            fraction={state.backfillFraction}
          />
        )
      );
    case 'noNights':
      return (
        <Banner
          tone="info"
          icon="watch"
          title={`No nights found in ${storeName}`}
          message={`${ACCESS_LOCATIONS[storeName]} Meanwhile, you can log nights by hand.`}
          action={{ label: `Open ${storeName}`, onPress: openSettings }}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="error"
          title="The sync didn’t finish"
          message={`Your latest nights are still in ${storeName}.`}
          action={{ label: 'Try again', onPress: sync.run }}
        />
      );
    case 'updateRequired':
      return <Banner tone="warning" {...ACCESS_PROBLEMS[state.status]} />;
    case 'denied':
    case 'unavailable':
      return (
        <Banner
          tone="warning"
          {...ACCESS_PROBLEMS[state.status]}
          action={{
            label: 'Choose a data source',
            onPress: () => navigation.navigate('DataSource'),
          }}
        />
      );
  }
}
