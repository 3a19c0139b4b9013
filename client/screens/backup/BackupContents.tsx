import type { ReactNode } from 'react';

import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { palette } from '@/constants/theme';
import { formatCount } from '@/domain/format/count';

interface BackupContentsProps {
  nightCount: number;
  xp: number;
  stardust: number;
}

export function BackupContents({ nightCount, xp, stardust }: BackupContentsProps): ReactNode {
  return (
    <RowGroup>
      <ListRow
        icon="moon"
        title={formatCount(nightCount, 'night')}
        subtitle="With your check-ins, journal and coach chat"
      />
      <ListRow
        icon="sparkle"
        color={palette.stardust}
        title={`${xp} XP and ${stardust} Stardust`}
        subtitle="With your streak and collectibles"
      />
      <ListRow
        icon="user"
        color={palette.coach}
        title="Your profile"
        subtitle="With your usual night and reminders"
      />
    </RowGroup>
  );
}
