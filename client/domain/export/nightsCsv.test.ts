import Papa from 'papaparse';

import { buildNight, buildNights } from '@tests/support/builders';
import { listSkipReasons, readTexts } from '@tests/support/importBuilders';
import { FITBIT_LOG } from '@tests/support/importFixtures';

import { formatNightsCsv } from './nightsCsv';
import { planImport } from '../imports/importPlan';
import { nightDataSchema } from '../imports/nightBatch';
import { completeSteps } from '../imports/steps';

const FITBIT_TEXT = JSON.stringify([FITBIT_LOG]);
const SOURCE_NAMES = ['=SUM(A1)', '+1', '-1', '@name', "'=quoted", '=a\nb'];

function formatCsv(nights) {
  return completeSteps(formatNightsCsv(nights));
}

function parseRows(text) {
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

test('writes one row per night, oldest first', () => {
  const rows = parseRows(formatCsv(buildNights(2, '2026-03-14').reverse()));
  expect(rows).toMatchObject([
    { date: '2026-03-13', bed_at: '2026-03-12T23:00:00+01:00', score: '96', efficiency: '0.9417' },
    { date: '2026-03-14' },
  ]);
});

test('manual, measured and edited nights import back unchanged in another zone', async () => {
  const [measuredNight] = (await readTexts(FITBIT_TEXT)).nights;
  const nights = [{ ...measuredNight, edited: true }, ...buildNights(3, '2026-10-26')];
  const text = formatCsv(nights);
  setTimeZone('Pacific/Auckland');
  expect((await readTexts(text)).nights).toEqual(nightDataSchema.array().parse(nights));
});

test('importing an export into the history that it came from changes nothing', async () => {
  const storedNights = buildNights(3, '2026-03-14');
  const batch = await readTexts(formatCsv(storedNights));
  const options = { storedNights, now: new Date('2026-04-01'), createId: () => 'new' };
  expect(completeSteps(planImport(batch, options)).presentNights).toEqual(storedNights);
});

test("an exported night takes precedence over a vendor's file in the same import", async () => {
  const { nights } = await readTexts(FITBIT_TEXT, formatCsv([buildNight({ date: '2026-03-14' })]));
  expect(nights).toMatchObject([{ source: 'manual' }]);
});

test('a row whose minutes do not match its times is skipped', async () => {
  const batch = await readTexts(formatCsv([{ ...buildNight(), lightMin: 20 }]));
  expect(listSkipReasons(batch)).toEqual(['inconsistentDurations']);
});

test.each([...SOURCE_NAMES, '\t=1', ' =1'])('the text %j cannot become a formula', (sourceName) => {
  const [row] = parseRows(formatCsv([{ ...buildNight(), sourceName }]));
  expect(row.source_name).toBe(`'${sourceName}`);
});

test.each([...SOURCE_NAMES, 'None', 'Zoë’s "Watch", 2'])(
  'the text %j imports back',
  async (sourceName) => {
    const { nights } = await readTexts(formatCsv([{ ...buildNight(), sourceName }]));
    expect(nights[0].sourceName).toBe(sourceName);
  },
);
