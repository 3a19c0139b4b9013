import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SectionHeading } from '@/components/display/Headings';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { NightRow } from '@/components/nights/NightRow';
import { palette } from '@/constants/theme';
import { formatCount } from '@/domain/format/count';
import type { Night } from '@/domain/nights/night';
import { useNightCount } from '@/hooks/useNights';

const VISIBLE_NIGHT_COUNT = 3;

export function RecentNights({ nights }: { nights: Night[] }): ReactNode {
  const navigation = useNavigation();
  const nightCount = useNightCount();
  return (
    <>
      <SectionHeading title="Your nights" />
      <RowGroup>
        {nights
          .slice(-VISIBLE_NIGHT_COUNT)
          .reverse()
          .map((night) => (
            <NightRow
              key={night.date}
              night={night}
              onPress={() => navigation.navigate('MorningReview', { date: night.date })}
            />
          ))}
        <ListRow
          icon="list"
          color={palette.textSecondary}
          title="History"
          value={formatCount(nightCount, 'night')}
          onPress={() => navigation.navigate('History')}
        />
      </RowGroup>
    </>
  );
}
