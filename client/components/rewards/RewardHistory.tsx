import { useState, type ReactNode } from 'react';

import { getDatedKey, type RewardEvent } from '@/domain/rewards/rewards';
import { useAvailableDocuments, useDocument } from '@/hooks/useDocuments';
import { useFormatter } from '@/hooks/useEnvironment';
import { rewardCollection, rewardIndexDocument } from '@/stores/rewards/rewardDocuments';

import { describeReward, formatRewardAmounts } from './rewardText';
import { ActionButton } from '../controls/ActionButton';
import { Banner } from '../feedback/Banner';
import { LoadPlaceholder } from '../feedback/LoadPlaceholder';
import { ListRow } from '../layout/ListRow';
import { RowGroup } from '../layout/RowGroup';

const PAGE_SIZE = 12;

interface RewardHistoryProps {
  isListed: (event: RewardEvent) => boolean;
  emptyMessage: string;
}

/** Reward events, newest first. It reads older months only as the user asks for more. */
export function RewardHistory({ isListed, emptyMessage }: RewardHistoryProps): ReactNode {
  const { formatDate } = useFormatter();
  const months = Object.keys(useDocument(rewardIndexDocument).totalsByMonth).sort().reverse();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [monthCount, setMonthCount] = useState(1);
  const { values, pendingLoad } = useAvailableDocuments(
    months.slice(0, monthCount).map(rewardCollection.getMonthDocument),
  );
  const events = values.flatMap((monthEvents) => monthEvents.filter(isListed).reverse());
  const hasMore = events.length > visibleCount;
  if (!hasMore && !pendingLoad && monthCount < months.length) setMonthCount(monthCount + 1);

  if (events.length === 0 && !pendingLoad) return <Banner tone="info" message={emptyMessage} />;
  return (
    <>
      {events.length > 0 && (
        <RowGroup>
          {events.slice(0, visibleCount).map((event) => (
            <ListRow
              key={getDatedKey(event)}
              {...describeReward(event)}
              subtitle={`${formatDate(event.date)} · ${formatRewardAmounts(event)}`}
            />
          ))}
        </RowGroup>
      )}
      {pendingLoad && <LoadPlaceholder load={pendingLoad} />}
      {hasMore && (
        <ActionButton
          label="Show earlier"
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
