import { z } from 'zod';

import type { ImportFile } from '@/domain/imports/files/readImportFiles';
import { runSteps, visitInSteps, type StepOptions, type Steps } from '@/domain/imports/steps';
import { getSleepMinutes, type Night } from '@/domain/nights/night';
import { getMonthKey, type MonthKey } from '@/domain/time/calendarDate';
import { timestampSchema, type Timestamp } from '@/domain/time/timestamp';

import { BackupError } from './backupError';
import { findBackedUpDocument, isPerPhoneKey } from './backupRegistry';
import { nightCollection, nightCountsDocument, type NightCounts } from '../nights/nightDocuments';
import {
  getFormatVersion,
  migrateDocuments,
  MIGRATIONS,
  type DocumentSnapshot,
  type Migration,
} from '../persistence/migrations';
import type { DatedItem } from '../persistence/monthlyCollection';
import { parseStoredValue } from '../persistence/parseStoredValue';
import { getCachedValue } from '../persistence/storedDocument';
import { profileDocument } from '../profile/profile';

/** `documents` are valid, and in the current format version. */
export interface Backup {
  createdAt: Timestamp;
  documents: DocumentSnapshot;
}

const FORMAT_NAME = 'duskwell-backup';
/** Ten years of daily use take under a fifth of this. */
const MAX_FILE_SIZE_BYTES = 50_000_000;

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), formatVersion: z.int().min(1) });
const contentSchema = z.object({
  createdAt: timestampSchema,
  documents: z.record(z.string(), z.unknown()),
});

/** The text of a JSON file. It is serialized one document per step. */
export function* formatBackup({ createdAt, documents }: Backup): Steps<string> {
  const members: string[] = [];
  yield* visitInSteps(Object.entries(documents), ([key, value]) => {
    members.push(`${JSON.stringify(key)}:${JSON.stringify(value)}`);
  });
  const header = `"format":"${FORMAT_NAME}","formatVersion":${getFormatVersion(MIGRATIONS)},"createdAt":"${createdAt}"`;
  return `{${header},"documents":{\n${members.join(',\n')}\n}}\n`;
}

/** Migrates and validates every document. Rejects with a `BackupError` unless all are usable. */
export async function readBackupFile(
  { name, sizeBytes, readText }: ImportFile,
  options?: StepOptions,
  migrations: Migration[] = MIGRATIONS,
): Promise<Backup> {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) throw new BackupError('tooLarge', name);
  const text = await readText().catch(() => {
    throw new BackupError('unreadable', name);
  });
  if (!text.includes(`"${FORMAT_NAME}"`)) throw new BackupError('notBackup', name);

  // `trim` also removes a byte-order mark.
  const json = parseStoredValue(text.trim(), z.unknown());
  const header = headerSchema.safeParse(json).data;
  if (header && header.formatVersion > getFormatVersion(migrations)) {
    throw new BackupError('newerVersion', name);
  }
  const content = contentSchema.safeParse(json).data;
  if (!header || !content) throw new BackupError('damaged', name);

  const documents = migrateDocuments(content.documents, header.formatVersion, migrations);
  const validation = validateDocuments(documents, name);
  return { createdAt: content.createdAt, documents: await runSteps(validation, options) };
}

function* validateDocuments(snapshot: DocumentSnapshot, fileName: string): Steps<DocumentSnapshot> {
  const documents: DocumentSnapshot = {};
  const nightCounts: NightCounts = {};
  const keys = Object.keys(snapshot).filter((key) => !isPerPhoneKey(key));

  yield* visitInSteps(keys, (key) => {
    const document = findBackedUpDocument(key);
    // A release can add a document without a migration, so the version number does not show this.
    if (!document) throw new BackupError('newerVersion', fileName);
    const result = document.schema.safeParse(snapshot[key]);
    if (!result.success) throw new BackupError('damaged', fileName);
    documents[key] = result.data;

    const { month } = document;
    if (!month) return;
    // The schema of a month's document is an array of dated items.
    if (!isValidMonth(result.data as DatedItem[], month))
      throw new BackupError('damaged', fileName);
    if (key !== nightCollection.getMonthDocument(month).key) return;
    const nights = result.data as Night[];
    if (!areValidNights(nights)) throw new BackupError('damaged', fileName);
    nightCounts[month] = nights.length;
  });

  if (!getCachedValue(documents, profileDocument)) throw new BackupError('damaged', fileName);
  const declaredCounts = getCachedValue(documents, nightCountsDocument) ?? {};
  const hasAllNights = Object.keys({ ...declaredCounts, ...nightCounts }).every(
    (month) => (declaredCounts[month] ?? 0) === (nightCounts[month] ?? 0),
  );
  if (!hasAllNights) throw new BackupError('damaged', fileName);
  return documents;
}

/** Order is not checked, because the chat is in the order of asking, whatever the dates. */
function isValidMonth(items: DatedItem[], month: MonthKey): boolean {
  return items.every(({ date }) => getMonthKey(date) === month);
}

function areValidNights(nights: Night[]): boolean {
  return nights.every(
    (night, index) => getSleepMinutes(night) > 0 && night.date > (nights[index - 1]?.date ?? ''),
  );
}
