import type { z } from 'zod';

import type { MonthKey } from '@/domain/time/calendarDate';

/** Describes one JSON value in storage. */
export interface StoredDocument<Value> {
  key: string;
  /** Names the contents to the user when the value is unreadable, for example "nights". */
  label: string;
  month?: MonthKey;
  schema: z.ZodType<Value>;
  /** The value of a document that has never been written. */
  defaultValue: Value;
  /**
   * Throws when `nextValue` is invalid. The default parses all of it with `schema`; a document
   * that grows checks only what changed, so that a save does not get slower.
   */
  validateUpdate?(value: Value, nextValue: Value): void;
  /** The valid part of an invalid value. The default is `defaultValue`. */
  salvage?: (text: string) => Value;
  /** Runs after an unreadable value was quarantined and replaced. */
  recover?: (transaction: Transaction) => Promise<void>;
}

/** Reads see the transaction's own writes. The writes are stored together or not at all. */
export interface Transaction {
  read: <Value>(document: StoredDocument<Value>) => Promise<Value>;
  update: <Value>(
    document: StoredDocument<Value>,
    getNextValue: (value: Value) => Value,
  ) => Promise<void>;
  listKeys: () => Promise<string[]>;
}

/** The documents that have been read or written since start-up, by key. */
export type DocumentCache = Record<string, unknown>;

/** Returns undefined when `document` has not been loaded. */
export function getCachedValue<Value>(
  cache: DocumentCache,
  document: StoredDocument<Value>,
): Value | undefined {
  // Only values that passed `document.schema` enter the cache.
  return cache[document.key] as Value | undefined;
}
