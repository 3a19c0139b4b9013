import type { ReactNode } from 'react';

import { palette } from '@/constants/theme';
import type { Night } from '@/domain/nights/night';

import { RESTFULNESS_NAMES } from './nightText';
import { ListRow } from '../layout/ListRow';
import { RowGroup } from '../layout/RowGroup';

/** What the user reported. A measured night can have none of it. */
export function FeelingRows({ night }: { night: Night }): ReactNode {
  const { restfulness, snoring, racingHeart } = night;
  return (
    <RowGroup>
      {restfulness !== null && (
        <ListRow
          icon={restfulness >= 3 ? 'smile' : 'frown'}
          title="Restfulness"
          value={`${RESTFULNESS_NAMES[restfulness - 1]} · ${restfulness}/5`}
        />
      )}
      {snoring !== null && (
        <ListRow icon="wind" color={palette.coach} title="Snoring" value={snoring ? 'Yes' : 'No'} />
      )}
      {racingHeart !== null && (
        <ListRow
          icon="activity"
          color={palette.error}
          title="Racing heart"
          value={racingHeart ? 'Yes' : 'No'}
        />
      )}
    </RowGroup>
  );
}
