import { z } from 'zod';

import type { KeyValueStorage, StorageEntry } from '@/services/storage/keyValueStorage';

import type { Journal } from './journal';
import {
  createManifestEntry,
  getKeyPrefix,
  MANIFEST_KEY,
  parseGeneration,
  type Manifest,
} from './manifest';
import {
  getFormatVersion,
  migrateDocuments,
  type DocumentSnapshot,
  type Migration,
} from './migrations';
import { parseStoredValue } from './parseStoredValue';

const APP_KEY_PREFIX = 'duskwell/';

export async function listDocumentKeys(journal: Journal, manifest: Manifest): Promise<string[]> {
  const prefix = getKeyPrefix(manifest);
  const keys = await journal.listKeys();
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

/** Converts the current generation to the latest format version, all or nothing. */
export async function migrateGeneration(
  storage: KeyValueStorage,
  journal: Journal,
  manifest: Manifest,
  migrations: Migration[],
): Promise<Manifest> {
  const documents: DocumentSnapshot = {};
  const unreadableEntries: StorageEntry[] = [];
  for (const key of await listDocumentKeys(journal, manifest)) {
    const text = (await journal.read(getKeyPrefix(manifest) + key)) ?? '';
    const value = parseStoredValue(text, z.unknown());
    // An unreadable value is copied unchanged, and is quarantined when it is next read.
    if (value === undefined) unreadableEntries.push([key, text]);
    else documents[key] = value;
  }

  const migratedDocuments = migrateDocuments(documents, manifest.formatVersion, migrations);
  const nextManifest = {
    formatVersion: getFormatVersion(migrations),
    generation: manifest.generation + 1,
  };
  await switchGeneration(storage, manifest, nextManifest, [
    ...unreadableEntries,
    ...serializeDocuments(migratedDocuments),
  ]);
  return nextManifest;
}

export function serializeDocuments(documents: DocumentSnapshot): StorageEntry[] {
  return Object.entries(documents).map(([key, value]) => [key, JSON.stringify(value)]);
}

/** Writes `entries` under a new key prefix, then moves the pointer with one write. */
export async function switchGeneration(
  storage: KeyValueStorage,
  manifest: Manifest,
  nextManifest: Manifest,
  entries: StorageEntry[],
): Promise<void> {
  // An interrupted switch can have left keys under the new prefix.
  await removeOtherGenerations(storage, manifest);
  const prefix = getKeyPrefix(nextManifest);
  for (const [key, text] of entries) await storage.setItem(prefix + key, text);
  await storage.setItem(...createManifestEntry(nextManifest));
  // The switch has succeeded. If the old keys remain, the next switch removes them.
  await removeOtherGenerations(storage, nextManifest).catch(() => undefined);
}

async function removeOtherGenerations(storage: KeyValueStorage, manifest: Manifest): Promise<void> {
  const keys = await storage.getAllKeys();
  const prefix = getKeyPrefix(manifest);
  const obsoleteKeys = keys.filter(
    (key) => parseGeneration(key) !== null && !key.startsWith(prefix),
  );
  if (obsoleteKeys.length > 0) await storage.multiRemove(obsoleteKeys);
}

/** Removes every key of the app. If it is interrupted, the app opens either whole or empty. */
export async function eraseStorage(storage: KeyValueStorage, manifest: Manifest): Promise<void> {
  await switchGeneration(
    storage,
    manifest,
    { ...manifest, generation: manifest.generation + 1 },
    [],
  );
  const keys = await storage.getAllKeys();
  const dataKeys = keys.filter((key) => key.startsWith(APP_KEY_PREFIX) && key !== MANIFEST_KEY);
  if (dataKeys.length > 0) await storage.multiRemove(dataKeys);
  await storage.multiRemove([MANIFEST_KEY]);
}
