import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SectionHeading } from '@/components/display/Headings';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { palette } from '@/constants/theme';
import { useHealthStore } from '@/hooks/useHealthSync';
import { useProfile } from '@/hooks/useProfile';

import { useLastSyncText } from '../dataSource/useLastSyncText';

export function DataSection(): ReactNode {
  const navigation = useNavigation();
  const isWearable = useProfile().source === 'wearable';
  const { storeName } = useHealthStore();
  const lastSyncText = useLastSyncText();
  return (
    <>
      <SectionHeading title="Your nights" />
      <RowGroup>
        <ListRow
          icon={isWearable ? 'watch' : 'edit-3'}
          color={palette.success}
          title="Data source"
          subtitle={isWearable ? [storeName, lastSyncText].filter(Boolean).join(' · ') : 'By hand'}
          onPress={() => navigation.navigate('DataSource')}
        />
        <ListRow
          icon="download"
          title="Import"
          subtitle="From Oura, WHOOP, Fitbit and more"
          onPress={() => navigation.navigate('Import', { origin: 'files' })}
        />
        <ListRow
          icon="share"
          title="Export CSV"
          subtitle="One row per night, for a spreadsheet"
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          icon="archive"
          color={palette.coach}
          title="Backup and restore"
          subtitle="Take everything to a new phone"
          onPress={() => navigation.navigate('Backup')}
        />
      </RowGroup>
    </>
  );
}
