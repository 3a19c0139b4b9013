import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import { ImportError } from '@/domain/imports/files/importError';
import { readImportFiles, type ImportFile } from '@/domain/imports/files/readImportFiles';
import { planImport } from '@/domain/imports/importPlan';
import { nightDataSchema } from '@/domain/imports/nightBatch';
import { runSteps } from '@/domain/imports/steps';

/**
 * What importing `paths` into an empty history gives. The nights have no `id` or `createdAt`,
 * so the same files always give the same value.
 */
export async function importFiles(paths: string[]): Promise<unknown> {
  const batch = await readImportFiles(await Promise.all(paths.map(openFile)));
  const planning = planImport(batch, { storedNights: [], now: new Date(), createId: randomUUID });
  const { newNights, skippedRecords } = await runSteps(planning);
  return { nights: newNights.map((night) => nightDataSchema.parse(night)), skippedRecords };
}

async function openFile(path: string): Promise<ImportFile> {
  const name = basename(path);
  const { size } = await stat(path).catch(() => {
    throw new ImportError('unreadable', name);
  });
  return { name, sizeBytes: size, readText: () => readFile(path, 'utf8') };
}
