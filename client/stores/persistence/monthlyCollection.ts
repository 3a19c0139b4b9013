import { z } from 'zod';

import {
  getMonthKey,
  isInRange,
  listMonthKeys,
  type CalendarDate,
  type DateRange,
  type MonthKey,
} from '@/domain/time/calendarDate';

import { parseStoredValue } from './parseStoredValue';
import type { StoredDocument, Transaction } from './storedDocument';

export interface DatedItem {
  date: CalendarDate;
}

/** A history stored as one document per month, each sorted by date, oldest first. */
export interface MonthlyCollection<Item extends DatedItem> {
  name: string;
  getMonthDocument: (month: MonthKey) => StoredDocument<Item[]>;
}

interface MonthlyCollectionOptions<Item> {
  name: string;
  label: string;
  itemSchema: z.ZodType<Item>;
  recoverMonth?: (transaction: Transaction, month: MonthKey) => Promise<void>;
}

export function defineMonthlyCollection<Item extends DatedItem>(
  options: MonthlyCollectionOptions<Item>,
): MonthlyCollection<Item> {
  const { name, label, itemSchema, recoverMonth } = options;
  const schema = z.array(itemSchema);
  const defaultValue: Item[] = [];
  return {
    name,
    getMonthDocument: (month) => ({
      key: `${name}/${month}`,
      label,
      month,
      schema,
      defaultValue,
      validateUpdate(items, nextItems) {
        const validItems = new Set(items);
        schema.parse(nextItems.filter((item) => !validItems.has(item)));
      },
      salvage: (text) =>
        (parseStoredValue(text, z.array(z.unknown())) ?? []).flatMap(
          (item) => itemSchema.safeParse(item).data ?? [],
        ),
      recover: async (transaction) => recoverMonth?.(transaction, month),
    }),
  };
}

/** Scans every storage key, so it is for recovery and whole-history work only. */
export async function listStoredMonths(
  transaction: Transaction,
  collection: MonthlyCollection<DatedItem>,
): Promise<MonthKey[]> {
  const prefix = `${collection.name}/`;
  const keys = (await transaction.listKeys()).filter((key) => key.startsWith(prefix));
  return keys.map((key) => key.slice(prefix.length)).sort();
}

export async function readRange<Item extends DatedItem>(
  transaction: Transaction,
  collection: MonthlyCollection<Item>,
  range: DateRange,
): Promise<Item[]> {
  const items: Item[] = [];
  for (const month of listMonthKeys(range)) {
    items.push(...(await transaction.read(collection.getMonthDocument(month))));
  }
  return items.filter((item) => isInRange(item.date, range));
}

export async function readItem<Item extends DatedItem>(
  transaction: Transaction,
  collection: MonthlyCollection<Item>,
  date: CalendarDate,
): Promise<Item | undefined> {
  const items = await transaction.read(collection.getMonthDocument(getMonthKey(date)));
  return items.find((item) => item.date === date);
}

/** Inserts `item`, or replaces the item that has its date. */
export function putItem<Item extends DatedItem>(
  transaction: Transaction,
  collection: MonthlyCollection<Item>,
  item: Item,
): Promise<void> {
  return transaction.update(collection.getMonthDocument(getMonthKey(item.date)), (items) => [
    ...items.filter(({ date }) => date < item.date),
    item,
    ...items.filter(({ date }) => date > item.date),
  ]);
}

export function removeItem<Item extends DatedItem>(
  transaction: Transaction,
  collection: MonthlyCollection<Item>,
  date: CalendarDate,
): Promise<void> {
  return transaction.update(collection.getMonthDocument(getMonthKey(date)), (items) =>
    items.some((item) => item.date === date) ? items.filter((item) => item.date !== date) : items,
  );
}
