import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import {
  isInRange,
  listMonthKeys,
  type DateRange,
  type MonthKey,
} from '@/domain/time/calendarDate';
import type { DatedItem, MonthlyCollection } from '@/stores/persistence/monthlyCollection';
import { getCachedValue, type StoredDocument } from '@/stores/persistence/storedDocument';

import { useAppContext } from './useAppContext';

export type PendingLoad = { status: 'loading' } | { status: 'failed'; retry: () => void };
export type Load<Value> = PendingLoad | { status: 'ready'; value: Value };

export function mapLoad<Value, Result>(
  load: Load<Value>,
  transform: (value: Value) => Result,
): Load<Result> {
  return load.status === 'ready' ? { status: 'ready', value: transform(load.value) } : load;
}

/** Ready when both loads are. When both have failed, one retry repeats both. */
export function combineLoads<First, Second>(
  first: Load<First>,
  second: Load<Second>,
): Load<[First, Second]> {
  if (first.status === 'failed' && second.status === 'failed') {
    return { status: 'failed', retry: () => [first, second].forEach((load) => load.retry()) };
  }
  return first.status === 'ready' ? mapLoad(second, (value) => [first.value, value]) : first;
}

/** Subscribes to one of the documents that `startApp` loads. */
export function useDocument<Value>(document: StoredDocument<Value>): Value {
  const { cache } = useAppContext().database;
  const value = useStore(cache, (documents) => getCachedValue(documents, document));
  if (value === undefined) throw new Error(`"${document.key}" is not a start-up document.`);
  return value;
}

/**
 * Subscribes to `documents`, and reads those that are not in the cache from storage.
 * `values` holds the ones that are loaded, so that a list can show them while it pages.
 */
export function useAvailableDocuments<Value>(documents: StoredDocument<Value>[]): {
  values: Value[];
  pendingLoad: PendingLoad | null;
} {
  const { cache, runTransaction } = useAppContext().database;
  const values = useStore(
    cache,
    useShallow((cached) => documents.map((document) => getCachedValue(cached, document))),
  );
  const missingDocuments = documents.filter((_, index) => values[index] === undefined);
  const missingKeys = missingDocuments.map(({ key }) => key).join();
  const [failedKeys, setFailedKeys] = useState<string | null>(null);
  const isLoading = missingKeys !== '' && missingKeys !== failedKeys;

  const readMissingDocuments = useEffectEvent(() => {
    runTransaction(async ({ read }) => {
      for (const document of missingDocuments) await read(document);
    }).catch(() => setFailedKeys(missingKeys));
  });
  useEffect(() => {
    if (isLoading) readMissingDocuments();
  }, [isLoading, missingKeys]);

  const failure: PendingLoad = { status: 'failed', retry: () => setFailedKeys(null) };
  const pendingLoad: PendingLoad = isLoading ? { status: 'loading' } : failure;
  return {
    values: values.filter((value) => value !== undefined),
    pendingLoad: missingKeys === '' ? null : pendingLoad,
  };
}

/** Subscribes to a document that `startApp` does not load. */
export function useLazyDocument<Value>(document: StoredDocument<Value>): Load<Value> {
  const { values, pendingLoad } = useAvailableDocuments([document]);
  return pendingLoad ?? { status: 'ready', value: values[0] ?? document.defaultValue };
}

/** The items of `months`, in the order of `months`. */
export function useMonths<Item extends DatedItem>(
  collection: MonthlyCollection<Item>,
  months: MonthKey[],
): Load<Item[]> {
  const { values, pendingLoad } = useAvailableDocuments(months.map(collection.getMonthDocument));
  return pendingLoad ?? { status: 'ready', value: values.flat() };
}

/** The items dated inside `range`, oldest first. */
export function useRange<Item extends DatedItem>(
  collection: MonthlyCollection<Item>,
  range: DateRange,
): Load<Item[]> {
  return mapLoad(useMonths(collection, listMonthKeys(range)), (items) =>
    items.filter(({ date }) => isInRange(date, range)),
  );
}
