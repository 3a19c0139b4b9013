import { z } from 'zod';

import type { StorageEntry } from '@/services/storage/keyValueStorage';

import type { StoredDocument } from './storedDocument';

const quarantineReportSchema = z.object({ label: z.string(), month: z.string().optional() });
export type QuarantineReport = z.infer<typeof quarantineReportSchema>;

/** The unreadable values that the user has not yet acknowledged. */
export const quarantineReportsDocument: StoredDocument<QuarantineReport[]> = {
  key: 'quarantineReports',
  label: 'list of storage problems',
  schema: z.array(quarantineReportSchema),
  defaultValue: [],
};

/** The entry that preserves the unreadable `text`. It is outside every generation. */
export function createQuarantineEntry(key: string, text: string, now: Date): StorageEntry {
  return [`duskwell/quarantine/${key}/${now.toISOString()}`, text];
}
