import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Footnote, SectionHeading } from '@/components/display/Headings';
import { Icon } from '@/components/display/Icon';
import { HealthSyncBanner } from '@/components/health/HealthSyncBanner';
import { Entrance } from '@/components/layout/Entrance';
import { ListRow } from '@/components/layout/ListRow';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { RowGroup } from '@/components/layout/RowGroup';
import { Screen } from '@/components/layout/Screen';
import { palette } from '@/constants/theme';
import { BACKFILL_DAY_COUNT } from '@/domain/imports/syncWindow';
import { useAction } from '@/hooks/useAction';
import { useHealthStore, useHealthSyncState } from '@/hooks/useHealthSync';
import { useProfile } from '@/hooks/useProfile';
import type { ScreenProps } from '@/navigation/routes';
import { setDataSource, syncHealthNights } from '@/stores/health/healthActions';

import { useLastSyncText } from './useLastSyncText';
import { SourceOptions } from '../profile/SourceOptions';

export function DataSourceScreen({ navigation }: ScreenProps<'DataSource'>): ReactNode {
  const { source } = useProfile();
  const { storeName, openSettings } = useHealthStore();
  const isSyncing = useHealthSyncState().status === 'syncing';
  const lastSyncText = useLastSyncText();
  const sourceChange = useAction(setDataSource, { failureNotice: 'That setting didn’t save.' });
  const sync = useAction(syncHealthNights);

  return (
    <Screen header={<NavigationBar title="Data source" />}>
      <Entrance>
        <SourceOptions source={source} onChange={sourceChange.run} />
        {source === 'wearable' && (
          <>
            <SectionHeading title={storeName} />
            <HealthSyncBanner />
            <RowGroup>
              <ListRow
                icon="heart"
                color={palette.success}
                title="Sync now"
                subtitle={lastSyncText}
                accessory={
                  isSyncing ? (
                    <ActivityIndicator color={palette.action} aria-hidden />
                  ) : (
                    <Icon name="refresh-cw" size={18} color={palette.textMuted} />
                  )
                }
                onPress={sync.run}
              />
              <ListRow
                icon="layers"
                color={palette.coach}
                title={`Compare the last ${BACKFILL_DAY_COUNT} days`}
                subtitle="See the nights that a sync leaves alone"
                onPress={() => navigation.navigate('Import', { origin: 'healthStore' })}
              />
              <ListRow
                icon="sliders"
                title="Manage access"
                subtitle={`Opens ${storeName}`}
                onPress={openSettings}
              />
            </RowGroup>
          </>
        )}
        <Footnote>
          Duskwell only reads from {storeName}, and never writes to it. A sync never replaces a
          night that you entered or edited, and never brings back one that you deleted.
        </Footnote>
      </Entrance>
    </Screen>
  );
}
