import { z } from 'zod';

import { briefSchema } from '@/domain/brief/brief';
import { nightSchema, type Night } from '@/domain/nights/night';
import { getMonthKey, type CalendarDate, type MonthKey } from '@/domain/time/calendarDate';

import {
  defineMonthlyCollection,
  listStoredMonths,
  putItem,
  removeItem,
  type MonthlyCollection,
} from '../persistence/monthlyCollection';
import type { StoredDocument, Transaction } from '../persistence/storedDocument';

export type NightCounts = Record<MonthKey, number>;

export const nightCollection: MonthlyCollection<Night> = defineMonthlyCollection({
  name: 'nights',
  label: 'nights',
  itemSchema: nightSchema,
  recoverMonth: recountNights,
});

export const briefCollection = defineMonthlyCollection({
  name: 'briefs',
  label: 'briefs',
  itemSchema: briefSchema,
});

/** The number of nights in each month, so that counting and paging need no old month. */
export const nightCountsDocument: StoredDocument<NightCounts> = {
  key: 'nightCounts',
  label: 'list of months',
  schema: z.record(z.string(), z.int().min(0)),
  defaultValue: {},
  // Its values are array lengths, which are always valid.
  validateUpdate: () => undefined,
  recover: recountAllMonths,
};

/**
 * Every month that holds a measured night, oldest first. A month stays listed after its last
 * measured night is removed, so a month of manual nights never reads or writes this document.
 */
export const measuredMonthsDocument: StoredDocument<MonthKey[]> = {
  key: 'measuredMonths',
  label: 'list of wearable months',
  schema: z.array(z.string()),
  defaultValue: [],
  recover: recountAllMonths,
};

async function recountAllMonths(transaction: Transaction): Promise<void> {
  for (const month of await listStoredMonths(transaction, nightCollection)) {
    await recountNights(transaction, month);
  }
}

export async function recountNights(transaction: Transaction, month: MonthKey): Promise<void> {
  const nights = await transaction.read(nightCollection.getMonthDocument(month));
  const { length } = nights;
  await transaction.update(nightCountsDocument, (counts) =>
    counts[month] === length ? counts : { ...counts, [month]: length },
  );
  if (nights.every((night) => night.hrEstimated)) return;
  await transaction.update(measuredMonthsDocument, (months) =>
    months.includes(month) ? months : [...months, month].sort(),
  );
}

/** Replaces any night of the same date, and discards that night's brief. */
export async function putNight(transaction: Transaction, night: Night): Promise<void> {
  await putItem(transaction, nightCollection, night);
  await removeItem(transaction, briefCollection, night.date);
  await recountNights(transaction, getMonthKey(night.date));
}

export async function removeNight(transaction: Transaction, date: CalendarDate): Promise<void> {
  await removeItem(transaction, nightCollection, date);
  await removeItem(transaction, briefCollection, date);
  await recountNights(transaction, getMonthKey(date));
}
