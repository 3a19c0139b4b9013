import { useState } from 'react';

import type { Exchange } from '@/domain/coach/exchange';
import {
  mapLoad,
  useAvailableDocuments,
  useLazyDocument,
  type Load,
  type PendingLoad,
} from '@/hooks/useDocuments';
import {
  chatMonthsDocument,
  exchangeCollection,
  MAX_EXCHANGES_PER_MONTH,
} from '@/stores/coach/chatHistory';

/** Two, so that the chat is not nearly empty at the start of a month. */
const INITIAL_MONTH_COUNT = 2;

export interface ChatHistory {
  /** The loaded exchanges, oldest first. */
  exchanges: Exchange[];
  /** Whether a loaded month is at `MAX_EXCHANGES_PER_MONTH`, so that it drops its oldest. */
  hasFullMonth: boolean;
  /** The state of an earlier month that is not loaded yet. */
  earlierLoad: PendingLoad | null;
  /** Null when every month is shown. */
  loadEarlier: (() => void) | null;
}

export function useChatHistory(): Load<ChatHistory> {
  const [monthCount, setMonthCount] = useState(INITIAL_MONTH_COUNT);
  const monthsLoad = useLazyDocument(chatMonthsDocument);
  const months = monthsLoad.status === 'ready' ? monthsLoad.value : [];
  const { values, pendingLoad } = useAvailableDocuments(
    months.slice(-monthCount).map(exchangeCollection.getMonthDocument),
  );
  if (pendingLoad && values.length === 0) return pendingLoad;
  return mapLoad(monthsLoad, () => ({
    exchanges: values.flat(),
    hasFullMonth: values.some((exchanges) => exchanges.length >= MAX_EXCHANGES_PER_MONTH),
    earlierLoad: pendingLoad,
    loadEarlier: months.length > monthCount ? () => setMonthCount(monthCount + 1) : null,
  }));
}
