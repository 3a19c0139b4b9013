import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { palette } from '@/constants/theme';

export function PrivacyRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="shield"
        color={palette.success}
        title="Privacy"
        subtitle="What stays on your phone, and what leaves it"
        onPress={() => navigation.navigate('Privacy')}
      />
    </RowGroup>
  );
}
