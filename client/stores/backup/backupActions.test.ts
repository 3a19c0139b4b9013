import { createFaultyStorage } from '@dev/fakes/faultyStorage';
import { SCENARIOS } from '@dev/scenarios/scenarios';
import { startHeadlessApp } from '@dev/scenarios/seedScenario';
import { getSharedFile, ignoreProgress } from '@tests/support/dataSteps';
import { readStoredDocument, startTestApp } from '@tests/support/headlessApp';
import { buildFile } from '@tests/support/importBuilders';

import { openBackup, restoreBackup, shareBackup } from './backupActions';
import { readBackupFile } from './backupFile';
import { findBackedUpDocument, isPerPhoneKey } from './backupRegistry';
import { exportNights } from '../imports/exportNights';
import { entitlementDocument } from '../premium/entitlement';

const scenario = SCENARIOS.thirtyNights;

/** The current generation's documents, by key. */
function listDocuments({ storage: { entries } }) {
  const prefix = `duskwell/${JSON.parse(entries.get('duskwell/manifest')).generation}/`;
  const documentEntries = [...entries].filter(([key]) => key.startsWith(prefix));
  return Object.fromEntries(
    documentEntries.map(([key, text]) => [key.slice(prefix.length), JSON.parse(text)]),
  );
}

async function createBackupFile(app) {
  await shareBackup(app.context);
  return getSharedFile(app);
}

/** A backup of 30 nights after `edit` has changed its parsed JSON. */
async function createEditedFile(edit) {
  const { name, text } = await createBackupFile(await startTestApp({ scenario }));
  const json = JSON.parse(text);
  edit(json);
  return { name, text: JSON.stringify(json) };
}

async function restoreFile(context, file) {
  context.services.filePicker.selectFiles(file);
  await restoreBackup(context, await openBackup(context, ignoreProgress));
}

test('backup, wipe and restore gives identical documents', async () => {
  const app = await startTestApp({ scenario: { dayCount: 120 } });
  const expectedEntries = Object.entries(listDocuments(app)).filter(([key]) => !isPerPhoneKey(key));
  const file = await createBackupFile(app);
  await app.context.database.eraseAll();

  await restoreFile(await startHeadlessApp(app.services), file);

  expect(listDocuments(app)).toEqual(Object.fromEntries(expectedEntries));
});

test('every key that ordinary use stores is backed up or per-phone', async () => {
  const app = await startTestApp({ scenario, isPremium: true });
  await exportNights(app.context);

  const keys = Object.keys(listDocuments(app));

  expect(keys.filter((key) => !findBackedUpDocument(key) && !isPerPhoneKey(key))).toEqual([]);
});

test('a backup carries neither the subscription nor the export counter', async () => {
  const app = await startTestApp({ scenario, isPremium: true });
  await exportNights(app.context);

  const { text } = await createBackupFile(app);

  expect(text).not.toMatch(/entitlement|premiumUntil|device\//);
});

test('a restore keeps this phone’s subscription', async () => {
  const file = await createBackupFile(await startTestApp({ scenario }));
  const app = await startTestApp({ isPremium: true });

  await restoreFile(app.context, file);

  expect(await readStoredDocument(app, entitlementDocument)).not.toBeNull();
});

test('a restore does not renew the free export', async () => {
  const app = await startTestApp({ scenario });
  const file = await createBackupFile(app);
  await exportNights(app.context);

  await restoreFile(app.context, file);

  expect(await exportNights(await startHeadlessApp(app.services))).toBe('limitReached');
});

test('a subscription inside a backup file is ignored', async () => {
  const { entitlement } = listDocuments(await startTestApp({ isPremium: true }));
  const file = await createEditedFile((json) => (json.documents.entitlement = entitlement));
  const app = await startTestApp();

  await restoreFile(app.context, file);

  expect(await readStoredDocument(app, entitlementDocument)).toBeNull();
});

test('a phone with a damaged month still makes a backup that restores', async () => {
  const app = await startTestApp({ scenario });
  app.storage.entries.set('duskwell/1/nights/2026-12', '[{"id":');
  const { text } = await createBackupFile({
    ...app,
    context: await startHeadlessApp(app.services),
  });

  const { documents } = await readBackupFile(buildFile(text));

  expect(documents.nightCounts).toEqual({ '2026-12': 0, '2027-01': 11 });
});

test('a restore that is interrupted at any write leaves the old state', async () => {
  const file = await createBackupFile(await startTestApp({ scenario }));
  const documentCount = Object.keys(JSON.parse(file.text).documents).length;

  // The last write is the manifest.
  for (let allowedCount = 0; allowedCount <= documentCount; allowedCount += 1) {
    const app = await startTestApp({ scenario: SCENARIOS.thirteenNights });
    const expectedDocuments = listDocuments(app);
    let writeCount = 0;
    const shouldFail = (operation) => operation === 'writes' && (writeCount += 1) > allowedCount;
    const storage = createFaultyStorage(app.storage, shouldFail);

    const restoration = restoreFile(await startHeadlessApp({ ...app.services, storage }), file);

    await expect(restoration).rejects.toThrow('Injected fault');
    expect(listDocuments(app)).toEqual(expectedDocuments);
  }
});

test('an older backup is migrated before it is validated', async () => {
  const { text } = await createEditedFile(
    ({ documents }) => (documents.profile.birthYear = '1992'),
  );
  const parseBirthYear = ({ profile, ...documents }) => ({
    ...documents,
    profile: { ...profile, birthYear: Number(profile.birthYear) },
  });

  const { documents } = await readBackupFile(buildFile(text), {}, [parseBirthYear]);

  expect(documents.profile.birthYear).toBe(1992);
});

test('a byte-order mark is accepted', async () => {
  const { text } = await createBackupFile(await startTestApp({ scenario }));

  const { documents } = await readBackupFile(buildFile(`\uFEFF${text}`));

  expect(documents.profile.birthYear).toBe(1992);
});

describe('refusals', () => {
  test.each([
    ['a newer format version', 'newerVersion', (json) => (json.formatVersion += 1)],
    ['an unknown document', 'newerVersion', ({ documents }) => (documents.dreams = [])],
    ['no profile', 'damaged', ({ documents }) => delete documents.profile],
    [
      'an invalid night',
      'damaged',
      ({ documents }) => (documents['nights/2027-01'][0].score = 101),
    ],
    ['a missing month', 'damaged', ({ documents }) => delete documents['nights/2026-12']],
    ['unsorted nights', 'damaged', ({ documents }) => documents['nights/2027-01'].reverse()],
    [
      'a night in the wrong month',
      'damaged',
      ({ documents }) => (documents['nights/2027-01'][0].date = '2026-12-31'),
    ],
    [
      'two nights on one date',
      'damaged',
      ({ documents }) => (documents['nights/2027-01'][0].date = '2027-01-02'),
    ],
  ])('a backup with %s is refused as %s', async (_name, code, edit) => {
    const { text } = await createEditedFile(edit);

    await expect(readBackupFile(buildFile(text))).rejects.toMatchObject({ code });
  });

  test.each([
    ['a cut-off file', 'damaged', buildFile('{"format":"duskwell-backup","formatVer')],
    ['a CSV file', 'notBackup', buildFile('date,bed_at\n')],
    ['a file over 50 MB', 'tooLarge', buildFile('', { sizeBytes: 50_000_001 })],
    ['a binary file', 'unreadable', buildFile('', { readText: () => Promise.reject(new Error()) })],
  ])('%s is refused as %s', async (_name, code, file) => {
    await expect(readBackupFile(file)).rejects.toMatchObject({ code });
  });
});
