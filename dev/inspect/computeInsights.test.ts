import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getTrailingRange, listDates, shiftDate } from '@/domain/time/calendarDate';
import { buildNightInput } from '@tests/support/builders';

import { computeInsights } from './computeInsights';

const TODAY = '2027-01-11';
const DATES = listDates(getTrailingRange(TODAY, 14));

async function inspectInput(overrides) {
  const directory = await mkdtemp(path.join(tmpdir(), 'insights-'));
  const file = path.join(directory, 'input.json');
  await writeFile(
    file,
    JSON.stringify({ currentDate: TODAY, birthYear: 1992, nights: [], ...overrides }),
  );
  return computeInsights([file]).finally(() => rm(directory, { recursive: true }));
}

test('reports null where there is too little data', async () => {
  expect(await inspectInput({})).toEqual({
    archetype: null,
    sleepAge: null,
    patterns: { exercise: null, caffeine: null, stress: null, mood: null },
    signals: [],
    regularityIndex: null,
  });
});

test('reports every insight of 14 nights', async () => {
  const nights = DATES.map((date, index) =>
    buildNightInput({ date, snoring: true, awakenings: index % 2 }),
  );
  const habitLogs = DATES.map((date, index) => ({
    date: shiftDate(date, -1),
    caffeineCups: index % 2,
  }));

  expect(await inspectInput({ nights, habitLogs })).toMatchObject({
    archetype: 'sleepChampion',
    sleepAge: 27,
    patterns: { caffeine: { correlation: -1, nightCount: 14 }, mood: null },
    signals: [{ kind: 'apnea', estimated: true }],
    regularityIndex: 100,
  });
});

test('counts a repeated date once', async () => {
  const report = await inspectInput({ nights: DATES.map(() => buildNightInput()) });

  expect(report.archetype).toBeNull();
});

test('skips a night after currentDate with a warning', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);

  const report = await inspectInput({ nights: [buildNightInput({ date: '2027-01-12' })] });

  expect(report.sleepAge).toBeNull();
  expect(warn).toHaveBeenCalledWith('Skipped nights[0], dated 2027-01-12: futureDate');
});

test('names an invalid field', async () => {
  await expect(inspectInput({ birthYear: 'unknown' })).rejects.toThrow('birthYear');
});
