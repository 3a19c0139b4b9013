import { z } from 'zod';

import type { KeyValueStorage, StorageEntry } from '@/services/storage/keyValueStorage';

export const MANIFEST_KEY = 'duskwell/manifest';
const manifestSchema = z.object({ formatVersion: z.int().min(1), generation: z.int().min(1) });

/** Points to the current generation: the key prefix under which all documents are stored. */
export type Manifest = z.infer<typeof manifestSchema>;

export class NewerFormatError extends Error {}

/** Returns null on a fresh install. Throws when the data is newer than `supportedVersion`. */
export async function readManifest(
  storage: KeyValueStorage,
  supportedVersion: number,
): Promise<Manifest | null> {
  const text = await storage.getItem(MANIFEST_KEY);
  if (text === null) return null;
  const manifest = manifestSchema.parse(JSON.parse(text));
  if (manifest.formatVersion > supportedVersion) {
    throw new NewerFormatError(
      `The stored formatVersion is ${manifest.formatVersion}; this build reads up to ${supportedVersion}.`,
    );
  }
  return manifest;
}

export function createManifestEntry(manifest: Manifest): StorageEntry {
  return [MANIFEST_KEY, JSON.stringify(manifest)];
}

export function getKeyPrefix({ generation }: Manifest): string {
  return `duskwell/${generation}/`;
}
