import { z } from 'zod';

import { calendarDateSchema, type CalendarDate } from '@/domain/time/calendarDate';
import { timestampSchema, type Timestamp } from '@/domain/time/timestamp';

import type { StoredDocument, Transaction } from '../persistence/storedDocument';

/** The date of the latest night that a sync has found. It belongs to the history, not the phone. */
export const syncCursorDocument: StoredDocument<CalendarDate | null> = {
  key: 'syncCursor',
  label: 'sync position',
  schema: calendarDateSchema.nullable(),
  defaultValue: null,
};

export const lastSyncDocument: StoredDocument<Timestamp | null> = {
  key: 'device/lastHealthSync',
  label: 'last sync time',
  schema: timestampSchema.nullable(),
  defaultValue: null,
};

/** The dates on which a sync adds no night. A night that exists on such a date is unaffected. */
export const deletedDatesDocument: StoredDocument<CalendarDate[]> = {
  key: 'deletedDates',
  label: 'list of deleted nights',
  schema: z.array(calendarDateSchema),
  defaultValue: [],
};

export function markNightDeleted(transaction: Transaction, date: CalendarDate): Promise<void> {
  return transaction.update(deletedDatesDocument, (dates) =>
    dates.includes(date) ? dates : [...dates, date],
  );
}
