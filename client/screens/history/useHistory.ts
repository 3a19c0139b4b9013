import { useState } from 'react';

import type { Night } from '@/domain/nights/night';
import { getMonthKey, getTrailingRange, type MonthKey } from '@/domain/time/calendarDate';
import { useAvailableDocuments, useDocument, type PendingLoad } from '@/hooks/useDocuments';
import { useToday } from '@/hooks/useEnvironment';
import { usePlan } from '@/hooks/usePlan';
import { nightCollection, nightCountsDocument } from '@/stores/nights/nightDocuments';
import { countNights, listLatestMonths } from '@/stores/nights/nightSelectors';
import { PLAN_LIMITS } from '@shared/plans';

const PAGE_NIGHT_COUNT = 30;

export type HistoryItem = { kind: 'month'; month: MonthKey } | { kind: 'night'; night: Night };

interface History {
  /** Newest first, with a heading before each month. */
  items: HistoryItem[];
  /** The nights that the plan hides. */
  lockedCount: number;
  pendingLoad: PendingLoad | null;
  loadNextPage: () => void;
}

export function useHistory(): History {
  const counts = useDocument(nightCountsDocument);
  const today = useToday();
  const { historyDayCount } = PLAN_LIMITS[usePlan()];
  const [requestedCount, setRequestedCount] = useState(PAGE_NIGHT_COUNT);

  const isLimited = Number.isFinite(historyDayCount);
  const firstVisibleDate = isLimited ? getTrailingRange(today, historyDayCount).startDate : '';
  const months = listLatestMonths(counts, requestedCount)
    .filter((month) => month >= getMonthKey(firstVisibleDate))
    .reverse();
  const { values, pendingLoad } = useAvailableDocuments(
    months.map(nightCollection.getMonthDocument),
  );
  const nights = values
    .flatMap((monthNights) => [...monthNights].reverse())
    .filter(({ date }) => date >= firstVisibleDate);

  return {
    items: nights.flatMap((night, index): HistoryItem[] => {
      const month = getMonthKey(night.date);
      const startsMonth = !nights[index - 1]?.date.startsWith(month);
      return startsMonth
        ? [
            { kind: 'month', month },
            { kind: 'night', night },
          ]
        : [{ kind: 'night', night }];
    }),
    lockedCount: isLimited && !pendingLoad ? countNights(counts) - nights.length : 0,
    pendingLoad,
    loadNextPage: () => setRequestedCount(nights.length + PAGE_NIGHT_COUNT),
  };
}
