import { syncHealthNights } from '@/stores/health/healthActions';
import { confirmImport, previewFileImport } from '@/stores/imports/importActions';
import { readMonths } from '@/stores/imports/readMonths';
import { nightCountsDocument } from '@/stores/nights/nightDocuments';
import { updateProfile } from '@/stores/profile/profile';
import { startHeadlessApp } from '@dev/scenarios/seedScenario';

import { createTestPhone } from './headlessApp';

export const ignoreProgress = () => undefined;

/** Reads after a restart, so that only stored data counts. Oldest first. */
export async function readStoredNights({ services }) {
  const { database } = await startHeadlessApp(services);
  const counts = await database.runTransaction(({ read }) => read(nightCountsDocument));
  return readMonths(database, Object.keys(counts).sort());
}

export function previewFiles({ context, services }, ...files) {
  services.filePicker.selectFiles(...files);
  return previewFileImport(context, ignoreProgress);
}

export async function importFiles(app, ...files) {
  await confirmImport(app.context, await previewFiles(app, ...files), new Set(), ignoreProgress);
}

/** A running test app whose data source is a wearable. It has not synced yet. */
export async function startWearableApp({ healthSource, ...options } = {}) {
  const phone = await createTestPhone(options);
  const services = { ...phone.services, healthSource: healthSource ?? phone.services.healthSource };
  const context = await startHeadlessApp(services);
  await services.healthSource.requestAccess();
  await updateProfile(context, { source: 'wearable' });

  /** Resolves to the outcome. */
  async function sync() {
    await syncHealthNights(context);
    return context.environment.getState().healthSync.status;
  }
  return { ...phone, services, context, sync };
}

/** The nights that a first sync with `healthSource` stores on 2027-01-11 at 20:00. */
export async function syncNights(healthSource) {
  const app = await startWearableApp({ healthSource, time: '2027-01-11T20:00' });
  const outcome = await app.sync();
  if (outcome === 'failed') throw new Error('The sync failed.');
  return readStoredNights(app);
}

/** A local date and time in the night that ends on 2027-01-11. */
export function toNightTime(clockTime) {
  return `${clockTime >= '20:00' ? '2027-01-10' : '2027-01-11'}T${clockTime}`;
}

/** The file that the app shared last, as the file picker would offer it. */
export function getSharedFile({ services }) {
  const { name, content } = services.shareSheet.sharedItems.at(-1);
  return { name, text: content };
}
