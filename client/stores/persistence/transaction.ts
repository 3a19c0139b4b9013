import type { StorageEntry } from '@/services/storage/keyValueStorage';

import { listDocumentKeys } from './generations';
import type { Journal } from './journal';
import { getKeyPrefix, type Manifest } from './manifest';
import { parseStoredValue } from './parseStoredValue';
import { createQuarantineEntry, quarantineReportsDocument } from './quarantine';
import {
  getCachedValue,
  type DocumentCache,
  type StoredDocument,
  type Transaction,
} from './storedDocument';

interface TransactionOptions {
  journal: Journal;
  manifest: Manifest;
  cache: DocumentCache;
  now: Date;
}

interface OpenTransaction {
  transaction: Transaction;
  serializeWrites: () => StorageEntry[];
  /** The documents that the cache must add or replace once the writes are stored. */
  values: DocumentCache;
}

export function beginTransaction(options: TransactionOptions): OpenTransaction {
  const { journal, manifest, cache, now } = options;
  const prefix = getKeyPrefix(manifest);
  const values: DocumentCache = {};
  const writtenKeys = new Set<string>();
  const quarantineEntries: StorageEntry[] = [];
  const transaction: Transaction = { read, update, listKeys };

  async function read<Value>(document: StoredDocument<Value>): Promise<Value> {
    const knownValue = getCachedValue(document.key in values ? values : cache, document);
    if (knownValue !== undefined) return knownValue;

    const text = await journal.read(prefix + document.key);
    const value = text === null ? document.defaultValue : parseStoredValue(text, document.schema);
    if (value === undefined) return quarantine(document, text ?? '');
    values[document.key] = value;
    return value;
  }

  async function update<Value>(
    document: StoredDocument<Value>,
    getNextValue: (value: Value) => Value,
  ): Promise<void> {
    const value = await read(document);
    const nextValue = getNextValue(value);
    if (nextValue === value) return;
    // This refuses a value that the next start-up would have to quarantine.
    if (document.validateUpdate) document.validateUpdate(value, nextValue);
    else document.schema.parse(nextValue);
    values[document.key] = nextValue;
    writtenKeys.add(document.key);
  }

  async function quarantine<Value>(document: StoredDocument<Value>, text: string): Promise<Value> {
    const { key, label, month } = document;
    quarantineEntries.push(createQuarantineEntry(key, text, now));
    values[key] = document.salvage?.(text) ?? document.defaultValue;
    writtenKeys.add(key);
    await update(quarantineReportsDocument, (reports) => [...reports, { label, month }]);
    await document.recover?.(transaction);
    return read(document);
  }

  async function listKeys(): Promise<string[]> {
    return [...new Set([...(await listDocumentKeys(journal, manifest)), ...writtenKeys])];
  }

  function serializeWrites(): StorageEntry[] {
    const entries = [...writtenKeys].map((key): StorageEntry => [
      prefix + key,
      JSON.stringify(values[key]),
    ]);
    return [...quarantineEntries, ...entries];
  }

  return { transaction, serializeWrites, values };
}
