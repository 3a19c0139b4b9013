import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppServices } from '@/services/appServices';
import type { StorageEntry } from '@/services/storage/keyValueStorage';

import {
  eraseStorage,
  listDocumentKeys,
  migrateGeneration,
  serializeDocuments,
  switchGeneration,
} from './generations';
import { openJournal } from './journal';
import { createManifestEntry, getKeyPrefix, readManifest } from './manifest';
import { getFormatVersion, MIGRATIONS, type DocumentSnapshot, type Migration } from './migrations';
import { quarantineReportsDocument } from './quarantine';
import type { DocumentCache, Transaction } from './storedDocument';
import { beginTransaction } from './transaction';

export interface Database {
  /** Changes only after a write is stored, so the UI never shows unsaved data. */
  cache: StoreApi<DocumentCache>;
  /** Transactions run one at a time, so `work` must not start one or wait for the network. */
  runTransaction: <Result>(work: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
  /**
   * Replaces every document whose key fails `isKept`, all or nothing, and closes the database.
   * The app must restart.
   */
  replaceAll: (documents: DocumentSnapshot, isKept?: (key: string) => boolean) => Promise<void>;
  /** Removes everything that the app has stored, and closes the database. The app must restart. */
  eraseAll: () => Promise<void>;
}

/** Throws `NewerFormatError`, having written nothing, when a later release stored the data. */
export async function openDatabase(
  { storage, clock }: Pick<AppServices, 'storage' | 'clock'>,
  migrations: Migration[] = MIGRATIONS,
): Promise<Database> {
  const formatVersion = getFormatVersion(migrations);
  const storedManifest = await readManifest(storage, formatVersion, clock.getCurrentTime());
  const journal = await openJournal(storage, clock.getCurrentTime());
  const manifest =
    storedManifest && storedManifest.formatVersion < formatVersion
      ? await migrateGeneration(storage, journal, storedManifest, migrations)
      : (storedManifest ?? { formatVersion, generation: 1 });

  const cache = createStore<DocumentCache>(() => ({}));
  const mutex = new Mutex();
  let isManifestStored = storedManifest !== null;
  let isClosed = false;

  async function commit(entries: StorageEntry[]): Promise<void> {
    if (entries.length === 0) return;
    if (!isManifestStored) await storage.setItem(...createManifestEntry(manifest));
    isManifestStored = true;
    await journal.commit(entries);
  }

  const runTransaction: Database['runTransaction'] = (work) =>
    mutex.runExclusive(async () => {
      if (isClosed) throw new Error('The database was closed by replaceAll or eraseAll.');
      const { transaction, serializeWrites, values } = beginTransaction({
        journal,
        manifest,
        cache: cache.getState(),
        now: clock.getCurrentTime(),
      });
      const result = await work(transaction);
      await commit(serializeWrites());
      if (Object.keys(values).length > 0) cache.setState(values);
      return result;
    });

  function replaceAll(
    documents: DocumentSnapshot,
    isKept?: (key: string) => boolean,
  ): Promise<void> {
    return mutex.runExclusive(async () => {
      const entries = serializeDocuments(documents);
      for (const key of await listDocumentKeys(journal, manifest)) {
        const text = isKept?.(key) ? await journal.read(getKeyPrefix(manifest) + key) : null;
        if (text !== null) entries.push([key, text]);
      }
      const nextManifest = { formatVersion, generation: manifest.generation + 1 };
      await switchGeneration(storage, manifest, nextManifest, entries);
      isClosed = true;
    });
  }

  function eraseAll(): Promise<void> {
    return mutex.runExclusive(() => {
      // Closed first: after a partial erase, a write to the old generation would be lost.
      isClosed = true;
      return eraseStorage(storage, manifest);
    });
  }

  if (journal.wasUnreadable) {
    await runTransaction(({ update }) =>
      update(quarantineReportsDocument, (reports) => [...reports, { label: 'latest change' }]),
    );
  }
  return { cache, runTransaction, replaceAll, eraseAll };
}
