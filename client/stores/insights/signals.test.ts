import { generateMeasuredNights, seedNights } from '@dev/scenarios/insightScenarios';
import { buildNight } from '@tests/support/builders';
import { readStoredDocument, startTestApp } from '@tests/support/headlessApp';

import { listSignalWindowMonths, selectLatestMeasuredMonth } from './signals';
import { saveNight } from '../nights/nightActions';
import { measuredMonthsDocument } from '../nights/nightDocuments';

describe('the list of measured months', () => {
  test('holds each month once, oldest first', async () => {
    const app = await startTestApp();

    await seedNights(app.services, [
      ...generateMeasuredNights(2, '2026-08-10'),
      buildNight(),
      ...generateMeasuredNights(1, '2026-03-10'),
    ]);

    expect(await readStoredDocument(app, measuredMonthsDocument)).toEqual(['2026-03', '2026-08']);
  });

  test('is not read when a manual night is saved', async () => {
    const { context } = await startTestApp();

    await saveNight(context, { night: buildNight(), canReplace: false });

    expect(context.database.cache.getState()).not.toHaveProperty(measuredMonthsDocument.key);
  });

  test('is rebuilt when it is unreadable', async () => {
    const app = await startTestApp();
    await seedNights(app.services, generateMeasuredNights(1, '2026-03-10'));

    await app.storage.setItem(`duskwell/1/${measuredMonthsDocument.key}`, '{');

    expect(await readStoredDocument(app, measuredMonthsDocument)).toEqual(['2026-03']);
  });
});

test('a listed month that now holds only manual nights is skipped', () => {
  const cache = { 'nights/2027-01': [buildNight()] };

  expect(selectLatestMeasuredMonth(cache, ['2026-03', '2027-01'])).toBe('2026-03');
});

test('a window that ends in March can start in January', () => {
  expect(listSignalWindowMonths('2027-03')).toEqual(['2027-01', '2027-02', '2027-03']);
});
