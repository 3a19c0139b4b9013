import { getTrailingRange, listDates } from '@/domain/time/calendarDate';
import { generateFitbitFiles, generateOuraFile } from '@dev/scenarios/exportFiles';
import { SCENARIOS } from '@dev/scenarios/scenarios';
import { buildNight } from '@tests/support/builders';
import {
  getSharedFile,
  ignoreProgress,
  importFiles,
  previewFiles,
  readStoredNights,
  startWearableApp,
} from '@tests/support/dataSteps';
import { startTestApp } from '@tests/support/headlessApp';

import { exportNights } from './exportNights';
import { confirmImport, previewHealthImport } from './importActions';
import { deleteNight, saveNight } from '../nights/nightActions';

const DATES = listDates(getTrailingRange('2027-01-11', 70));
const FILE = generateOuraFile(DATES);

describe('import', () => {
  test('a preview stores nothing', async () => {
    const app = await startTestApp();

    await previewFiles(app, FILE);

    expect(await readStoredNights(app)).toEqual([]);
  });

  test('cancelling the picker gives no preview', async () => {
    expect(await previewFiles(await startTestApp())).toBeNull();
  });

  test('every night is stored in date order', async () => {
    const app = await startTestApp();

    await importFiles(app, FILE);

    expect((await readStoredNights(app)).map(({ date }) => date)).toEqual(DATES);
  });

  test('importing twice changes nothing', async () => {
    const app = await startTestApp();
    await importFiles(app, FILE);
    const expectedEntries = new Map(app.storage.entries);

    await importFiles(app, FILE);

    expect(app.storage.entries).toEqual(expectedEntries);
  });

  test('only the confirmed conflicts are replaced', async () => {
    const app = await startTestApp({ scenario: SCENARIOS.thirtyNights });
    const preview = await previewFiles(app, generateOuraFile(DATES.slice(-30)));

    await confirmImport(
      app.context,
      preview,
      new Set(['2026-12-20', '2027-01-11']),
      ignoreProgress,
    );

    const measuredNights = (await readStoredNights(app)).filter(({ source }) => source === 'watch');
    expect(measuredNights.map(({ date }) => date)).toEqual(['2026-12-20', '2027-01-11']);
  });

  test('a night that is logged after the preview is kept', async () => {
    const app = await startTestApp();
    const preview = await previewFiles(app, FILE);
    const night = buildNight();
    await saveNight(app.context, { night, canReplace: false });

    await confirmImport(app.context, preview, new Set(), ignoreProgress);

    expect((await readStoredNights(app)).at(-1)).toEqual(night);
  });

  test('a retry completes an interrupted import', async () => {
    const app = await startTestApp();
    const preview = await previewFiles(app, FILE);
    const failAfterFirstMonth = (fraction) =>
      app.settings.setState({ storageFault: fraction > 0 ? 'writes' : 'none' });
    await expect(
      confirmImport(app.context, preview, new Set(), failAfterFirstMonth),
    ).rejects.toThrow();
    app.settings.setState({ storageFault: 'none' });

    await confirmImport(app.context, preview, new Set(), ignoreProgress);

    expect(await readStoredNights(app)).toHaveLength(DATES.length);
  });

  test('ten years write no value above 100 kB', async () => {
    const app = await startTestApp();
    const setItem = jest.spyOn(app.storage, 'setItem');

    await importFiles(app, ...generateFitbitFiles(listDates(getTrailingRange('2027-01-11', 3653))));

    expect(Math.max(...setItem.mock.calls.map(([, value]) => value.length))).toBeLessThan(100_000);
  });

  test('comparing with the health store offers a deleted night again', async () => {
    const app = await startWearableApp();
    await app.sync();
    await deleteNight(app.context, (await readStoredNights(app)).at(-1));

    const { plan } = await previewHealthImport(app.context, ignoreProgress);

    expect(plan.newNights).toMatchObject([{ date: '2027-01-11' }]);
  });
});

describe('export', () => {
  const scenario = SCENARIOS.thirtyNights;

  test('imports back to the same nights, including those that free History hides', async () => {
    const oldPhone = await startTestApp({ scenario });
    await importFiles(oldPhone, ...generateFitbitFiles(DATES));
    const newPhone = await startTestApp();
    const readNightData = async (app) =>
      (await readStoredNights(app)).map((night) => ({ ...night, id: '', createdAt: '' }));

    await exportNights(oldPhone.context);
    await importFiles(newPhone, getSharedFile(oldPhone));

    expect(await readNightData(newPhone)).toEqual(await readNightData(oldPhone));
  });

  test('the second free export of a month is refused', async () => {
    const app = await startTestApp({ scenario });
    await exportNights(app.context);

    expect(await exportNights(app.context)).toBe('limitReached');
  });

  test('a new calendar month has a new free export', async () => {
    const app = await startTestApp({ scenario, time: '2027-01-31T23:00' });
    await exportNights(app.context);
    app.setTime('2027-02-01T00:10');

    expect(await exportNights(app.context)).toBe('shared');
  });

  test('an export that does not reach the share sheet is not counted', async () => {
    const app = await startTestApp({ scenario, settings: { shareBehavior: 'fail' } });
    await expect(exportNights(app.context)).rejects.toThrow();
    app.settings.setState({ shareBehavior: 'succeed' });

    expect(await exportNights(app.context)).toBe('shared');
  });

  test('Premium has no limit', async () => {
    const app = await startTestApp({ scenario, isPremium: true });
    await exportNights(app.context);

    expect(await exportNights(app.context)).toBe('shared');
  });
});
