import { assembleNights } from '@/domain/imports/assembleNights';
import type { NightBatch, NightData } from '@/domain/imports/nightBatch';
import type { SleepSession } from '@/domain/imports/sleepSession';
import { runSteps, type ProgressListener } from '@/domain/imports/steps';
import { getFirstSyncDate, listQueryWindows } from '@/domain/imports/syncWindow';
import { applyVitalReadings, getSleepWindow } from '@/domain/imports/vitalReadings';
import type { CalendarDate } from '@/domain/time/calendarDate';
import { toTimestamp } from '@/domain/time/timestamp';

import { lastSyncDocument, syncCursorDocument } from './healthDocuments';
import type { AppContext } from '../appContext';
import { storeNights } from '../imports/storeNights';

/** The health store's nights dated `firstDate` or later. Progress is reported once per night. */
export async function readHealthNights(
  { services: { healthSource, clock } }: AppContext,
  firstDate: CalendarDate,
  onProgress?: ProgressListener,
): Promise<NightBatch> {
  const sessions: SleepSession[] = [];
  for (const window of listQueryWindows(firstDate, clock.getCurrentTime())) {
    sessions.push(...(await healthSource.readSessions(window)));
  }
  const batch = await runSteps(assembleNights(sessions));

  // An earlier night can be cut off by the start of the first window.
  const wholeNights = batch.nights.filter(({ date }) => date >= firstDate);
  const nights: NightData[] = [];
  for (const night of wholeNights) {
    nights.push(applyVitalReadings(night, await healthSource.readVitals(getSleepWindow(night))));
    onProgress?.(nights.length / wholeNights.length);
  }
  const skippedRecords = batch.skippedRecords.filter(({ date }) => !date || date >= firstDate);
  return { nights, skippedRecords };
}

/** Returns the number of nights that the health store has in the sync window. */
export async function storeHealthNights(
  context: AppContext,
  onBackfillProgress: ProgressListener,
): Promise<number> {
  const { database, services } = context;
  const now = services.clock.getCurrentTime();
  const cursor = await database.runTransaction(({ read }) => read(syncCursorDocument));
  const { nights } = await readHealthNights(
    context,
    getFirstSyncDate(cursor, now),
    cursor === null ? onBackfillProgress : undefined,
  );
  await storeNights(context, nights, { skipsDeletedDates: true });

  // Written last, so that an interrupted sync is repeated in full.
  await database.runTransaction(async ({ update }) => {
    await update(syncCursorDocument, () => nights.at(-1)?.date ?? cursor);
    await update(lastSyncDocument, () => toTimestamp(now));
  });
  return nights.length;
}
