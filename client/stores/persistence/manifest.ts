import { z } from 'zod';

import type { KeyValueStorage, StorageEntry } from '@/services/storage/keyValueStorage';

import { parseStoredValue } from './parseStoredValue';
import { createQuarantineEntry } from './quarantine';

export const MANIFEST_KEY = 'duskwell/manifest';
const versionSchema = z.object({ formatVersion: z.int().min(1) });
const manifestSchema = versionSchema.extend({ generation: z.int().min(1) });

/** Points to the current generation: the key prefix under which all documents are stored. */
export type Manifest = z.infer<typeof manifestSchema>;

export class NewerFormatError extends Error {}

/** Returns null on a fresh install. Throws when the data is newer than `supportedVersion`. */
export async function readManifest(
  storage: KeyValueStorage,
  supportedVersion: number,
  now: Date,
): Promise<Manifest | null> {
  const text = await storage.getItem(MANIFEST_KEY);
  if (text === null) return null;

  // A later release can change every other field.
  const formatVersion = parseStoredValue(text, versionSchema)?.formatVersion ?? supportedVersion;
  if (formatVersion > supportedVersion) {
    throw new NewerFormatError(
      `The stored formatVersion is ${formatVersion}; this build reads up to ${supportedVersion}.`,
    );
  }

  const storedManifest = parseStoredValue(text, manifestSchema);
  if (storedManifest) return storedManifest;
  const manifest = { formatVersion, generation: await findOldestGeneration(storage) };
  await storage.setItem(...createQuarantineEntry('manifest', text, now));
  await storage.setItem(...createManifestEntry(manifest));
  return manifest;
}

/** Beside it there can only be a newer generation, which may be incomplete. */
async function findOldestGeneration(storage: KeyValueStorage): Promise<number> {
  const generations = (await storage.getAllKeys()).flatMap((key) => parseGeneration(key) ?? []);
  return generations.length > 0 ? Math.min(...generations) : 1;
}

/** Returns null for a key that is outside every generation. */
export function parseGeneration(key: string): number | null {
  const match = /^duskwell\/(\d+)\//.exec(key);
  return match ? Number(match[1]) : null;
}

export function createManifestEntry(manifest: Manifest): StorageEntry {
  return [MANIFEST_KEY, JSON.stringify(manifest)];
}

export function getKeyPrefix({ generation }: Manifest): string {
  return `duskwell/${generation}/`;
}
