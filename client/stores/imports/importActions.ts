import { readImportFiles } from '@/domain/imports/files/readImportFiles';
import { planImport, type ImportPlan } from '@/domain/imports/importPlan';
import type { NightBatch, NightData } from '@/domain/imports/nightBatch';
import { runSteps, type ProgressListener } from '@/domain/imports/steps';
import { getFirstSyncDate } from '@/domain/imports/syncWindow';
import type { CalendarDate } from '@/domain/time/calendarDate';

import { readMonths } from './readMonths';
import { listComparedMonths, storeNights } from './storeNights';
import type { AppContext } from '../appContext';
import { readHealthNights } from '../health/healthNights';

export interface ImportPreview {
  /** Oldest first. */
  nights: NightData[];
  plan: ImportPlan;
}

/** Null when the user cancels the picker. Rejects with an `ImportError` for an unusable file. */
export function previewFileImport(
  context: AppContext,
  onProgress: ProgressListener,
): Promise<ImportPreview | null> {
  return context.services.filePicker.openFiles({ isMultiple: true }, async (files) => {
    onProgress(0);
    return createPreview(context, await readImportFiles(files, { onProgress }));
  });
}

/** Unlike a sync, this offers the nights that the user deleted, entered or edited. */
export async function previewHealthImport(
  context: AppContext,
  onProgress: ProgressListener,
): Promise<ImportPreview> {
  onProgress(0);
  const { healthSource, clock } = context.services;
  const access = await healthSource.getAccess();
  if (access !== 'granted') throw new Error(`Health access is "${access}", not "granted".`);
  const firstDate = getFirstSyncDate(null, clock.getCurrentTime());
  return createPreview(context, await readHealthNights(context, firstDate, onProgress));
}

/** `confirmedDates` are the conflicts to replace. */
export function confirmImport(
  context: AppContext,
  { nights }: ImportPreview,
  confirmedDates: ReadonlySet<CalendarDate>,
  onProgress: ProgressListener,
): Promise<void> {
  onProgress(0);
  return storeNights(context, nights, { confirmedDates, onProgress });
}

async function createPreview(
  { database, services: { clock, createId } }: AppContext,
  batch: NightBatch,
): Promise<ImportPreview> {
  const storedNights = await readMonths(database, listComparedMonths(batch.nights));
  const planning = planImport(batch, { storedNights, now: clock.getCurrentTime(), createId });
  return { nights: batch.nights, plan: await runSteps(planning) };
}
