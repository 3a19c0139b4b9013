import {
  dismissSignal,
  restoreSignal,
  signalDismissalsSchema,
  type SignalDismissals,
} from '@/domain/insights/signalDismissal';
import { SIGNAL_DAY_COUNT, type HealthSignal } from '@/domain/insights/signals';
import { getTrailingRange, listMonthKeys, type MonthKey } from '@/domain/time/calendarDate';

import type { AppContext } from '../appContext';
import { nightCollection } from '../nights/nightDocuments';
import {
  getCachedValue,
  type DocumentCache,
  type StoredDocument,
} from '../persistence/storedDocument';

export const signalDismissalsDocument: StoredDocument<SignalDismissals> = {
  key: 'signalDismissals',
  label: 'dismissed health signals',
  schema: signalDismissalsSchema,
  defaultValue: {},
};

export function setSignalDismissed(
  { database }: AppContext,
  signal: HealthSignal,
  isDismissed: boolean,
): Promise<void> {
  const applyChange = isDismissed ? dismissSignal : restoreSignal;
  return database.runTransaction(({ update }) =>
    update(signalDismissalsDocument, (dismissals) => applyChange(dismissals, signal)),
  );
}

/**
 * The latest of `measuredMonths` that is not loaded yet or still holds a measured night. Loading
 * a month whose measured nights were all removed moves the result to the month listed before it.
 */
export function selectLatestMeasuredMonth(
  cache: DocumentCache,
  measuredMonths: MonthKey[],
): MonthKey | undefined {
  return measuredMonths.findLast((month) => {
    const nights = getCachedValue(cache, nightCollection.getMonthDocument(month));
    return nights === undefined || nights.some((night) => !night.hrEstimated);
  });
}

/** The months that a signal window can cover when it ends on any day of `month`. */
export function listSignalWindowMonths(month: MonthKey): MonthKey[] {
  return listMonthKeys(getTrailingRange(`${month}-01`, SIGNAL_DAY_COUNT));
}
