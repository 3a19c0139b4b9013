import { z } from 'zod';

import type { KeyValueStorage, StorageEntry } from '@/services/storage/keyValueStorage';

import { parseStoredValue } from './parseStoredValue';
import { createQuarantineEntry } from './quarantine';

const JOURNAL_KEY = 'duskwell/journal';
const journalSchema = z.array(z.tuple([z.string(), z.string()]));

export interface Journal {
  /** Stores all of `entries`, or rejects and stores none. Calls must not overlap. */
  commit: (entries: StorageEntry[]) => Promise<void>;
  /** Reads a key, including committed entries that have not been applied yet. */
  read: (key: string) => Promise<string | null>;
  listKeys: () => Promise<string[]>;
  /** True when the previous run left an unreadable journal, which is now quarantined. */
  wasUnreadable: boolean;
}

/**
 * `multiSet` is not atomic on iOS. So a commit first stores its entries as one value, and only
 * then applies them to their keys. Opening the journal applies what an interrupted run left.
 */
export async function openJournal(storage: KeyValueStorage, now: Date): Promise<Journal> {
  let unappliedEntries = new Map<string, string>();

  async function applyEntries(): Promise<void> {
    try {
      await storage.multiSet([...unappliedEntries]);
      await storage.multiRemove([JOURNAL_KEY]);
      unappliedEntries = new Map();
    } catch {
      // The entries are safe in the journal. The next commit or start-up applies them again.
    }
  }

  async function commit(entries: StorageEntry[]): Promise<void> {
    const nextEntries = new Map([...unappliedEntries, ...entries]);
    await storage.setItem(JOURNAL_KEY, JSON.stringify([...nextEntries]));
    unappliedEntries = nextEntries;
    await applyEntries();
  }

  const text = await storage.getItem(JOURNAL_KEY);
  const storedEntries = text === null ? [] : parseStoredValue(text, journalSchema);
  if (text !== null) {
    unappliedEntries = new Map(storedEntries ?? [createQuarantineEntry('journal', text, now)]);
    await applyEntries();
  }

  return {
    commit,
    read: async (key) => unappliedEntries.get(key) ?? storage.getItem(key),
    listKeys: async () => [
      ...new Set([...(await storage.getAllKeys()), ...unappliedEntries.keys()]),
    ],
    wasUnreadable: storedEntries === undefined,
  };
}
