import { createHealthKitSource } from '@/services/health/healthKitSource';
import { buildSleepSample, createFakeHealthKit } from '@dev/fakes/fakeHealthKit';
import { buildNight } from '@tests/support/builders';
import { readStoredNights, startWearableApp } from '@tests/support/dataSteps';
import { readRewardTotals, readStoredDocument, startTestApp } from '@tests/support/headlessApp';

import { syncHealthNights } from './healthActions';
import { lastSyncDocument } from './healthDocuments';
import { deleteNight, saveNight } from '../nights/nightActions';
import { profileDocument } from '../profile/profile';

const ASLEEP = 1;

/** The test can add to `samples` between syncs. */
function startWithSamples(samples, time) {
  const library = createFakeHealthKit(samples);
  return startWearableApp({
    healthSource: createHealthKitSource(async () => library, jest.fn()),
    time,
  });
}

test('the first sync stores 90 days', async () => {
  const app = await startWearableApp();

  await app.sync();

  const dates = (await readStoredNights(app)).map(({ date }) => date);
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([90, '2026-10-14', '2027-01-11']);
});

test('the first sync reports its progress up to 1', async () => {
  const app = await startWearableApp();
  const fractions = [];
  app.context.environment.subscribe(({ healthSync }) =>
    fractions.push(healthSync.backfillFraction),
  );

  await app.sync();

  expect(fractions.filter(Boolean)).toEqual(
    Array.from({ length: 90 }, (_, index) => (index + 1) / 90),
  );
});

test('a later sync reads only the last three nights', async () => {
  const app = await startWearableApp();
  await app.sync();
  const readVitals = jest.spyOn(app.services.healthSource, 'readVitals');

  await app.sync();

  expect(readVitals).toHaveBeenCalledTimes(3);
});

test('a second sync changes no night', async () => {
  const app = await startWearableApp();
  await app.sync();
  const expectedNights = await readStoredNights(app);

  await app.sync();

  expect(await readStoredNights(app)).toEqual(expectedNights);
});

test('concurrent syncs read the health store once', async () => {
  const app = await startWearableApp();
  const getAccess = jest.spyOn(app.services.healthSource, 'getAccess');

  await Promise.all([app.sync(), app.sync()]);

  expect(getAccess).toHaveBeenCalledTimes(1);
});

test('a night that was synced at 03:00 is completed in the morning', async () => {
  const samples = [buildSleepSample(ASLEEP, '2027-01-10T23:00', '2027-01-11T02:50')];
  const app = await startWithSamples(samples, '2027-01-11T03:00');
  await app.sync();
  samples.push(buildSleepSample(ASLEEP, '2027-01-11T03:10', '2027-01-11T07:00'));
  app.setTime('2027-01-11T08:00');

  await app.sync();

  expect(await readStoredNights(app)).toMatchObject([{ wakeAt: '2027-01-11T07:00:00+01:00' }]);
});

test('a night that the watch uploads a week late is stored', async () => {
  const samples = [buildSleepSample(ASLEEP, '2027-01-01T23:00', '2027-01-02T07:00')];
  const app = await startWithSamples(samples);
  await app.sync();
  samples.push(buildSleepSample(ASLEEP, '2027-01-02T23:00', '2027-01-03T07:00'));

  await app.sync();

  expect(await readStoredNights(app)).toHaveLength(2);
});

test.each([
  ['within a month', '2027-01-08', '2027-01-09', '2027-01-10'],
  ['across the end of a month', '2026-12-30', '2026-12-31', '2027-01-01'],
])('a flight west moves no night that lacks a time zone, %s', async (_name, ...dates) => {
  const app = await startWithSamples([
    buildSleepSample(ASLEEP, `${dates[0]}T23:00`, `${dates[1]}T05:00`),
    buildSleepSample(ASLEEP, `${dates[1]}T23:00`, `${dates[2]}T07:00`),
  ]);
  await app.sync();
  const expectedNights = await readStoredNights(app);
  setTimeZone('America/Los_Angeles');

  await app.sync();

  expect(await readStoredNights(app)).toEqual(expectedNights);
});

test('only a recent night earns Stardust', async () => {
  const app = await startWithSamples([
    buildSleepSample(ASLEEP, '2026-12-01T23:00', '2026-12-02T07:00'),
    buildSleepSample(ASLEEP, '2027-01-09T23:00', '2027-01-10T07:00'),
  ]);

  await app.sync();

  expect((await readRewardTotals(app)).stardust).toBe(5);
});

test('a deleted night stays deleted', async () => {
  const app = await startWearableApp();
  await app.sync();
  await deleteNight(app.context, (await readStoredNights(app)).at(-1));

  await app.sync();

  expect((await readStoredNights(app)).at(-1).date).toBe('2027-01-10');
});

test('a night that was moved to another date does not return', async () => {
  const app = await startWithSamples([
    buildSleepSample(ASLEEP, '2027-01-10T23:00', '2027-01-11T07:00'),
  ]);
  await app.sync();
  const night = buildNight({ date: '2027-01-10' });
  await saveNight(app.context, { night, originalDate: '2027-01-11', canReplace: false });

  await app.sync();

  expect(await readStoredNights(app)).toEqual([night]);
});

test('a manual night is not replaced', async () => {
  const app = await startWearableApp();
  const night = buildNight();
  await saveNight(app.context, { night, canReplace: false });

  await app.sync();

  expect((await readStoredNights(app)).at(-1)).toEqual(night);
});

test.each(['denied', 'unavailable'])('%s access switches to manual entry', async (healthAccess) => {
  const app = await startWearableApp({ settings: { healthAccess } });

  await app.sync();

  expect(await readStoredDocument(app, profileDocument)).toMatchObject({ source: 'manual' });
});

test('access that is allowed after an empty sync still gets 90 days', async () => {
  const app = await startWearableApp({ settings: { healthData: 'none' } });
  await app.sync();
  app.settings.setState({ healthData: 'nights' });

  await app.sync();

  expect(await readStoredNights(app)).toHaveLength(90);
});

test('a failed sync is reported and records no sync time', async () => {
  const app = await startWearableApp({ settings: { healthData: 'fail' } });

  const outcome = await app.sync();

  expect([outcome, await readStoredDocument(app, lastSyncDocument)]).toEqual(['failed', null]);
});

test('with manual entry, the health store is not contacted', async () => {
  const app = await startTestApp();
  const getAccess = jest.spyOn(app.services.healthSource, 'getAccess');

  await syncHealthNights(app.context);

  expect(getAccess).not.toHaveBeenCalled();
});
