import fc from 'fast-check';

import { buildFile, readTexts, STEP_OPTIONS } from '@tests/support/importBuilders';
import { CSV_FIXTURES, FITBIT_LOG, GARMIN_RECORD } from '@tests/support/importFixtures';

import { ImportError } from './importError';
import { readImportFiles } from './readImportFiles';
import { nightDataSchema } from '../nightBatch';

const OURA_TEXT = CSV_FIXTURES.ouraSessions.join('\n');
const FITBIT_TEXT = JSON.stringify([FITBIT_LOG]);

test.each([
  ['archive', 'is a ZIP archive', buildFile('PK\u0003\u0004data')],
  ['empty', 'is empty', buildFile('\uFEFF \n')],
  ['empty', 'is empty', buildFile(CSV_FIXTURES.withings[0])],
  ['unknownFormat', 'is not a sleep export', buildFile('Start,End,Steps\n1,2,3')],
  ['unknownFormat', 'is not a sleep export', buildFile('[{"bpm": 60}]')],
  ['damaged', 'is damaged', buildFile(FITBIT_TEXT.slice(0, -20))],
  ['damaged', 'is damaged', buildFile(`${OURA_TEXT}\n"unclosed`)],
  [
    'invalidValues',
    'could not be imported. Row 2: “soon”',
    buildFile('Start,End,Time in bed\nsoon,later,8'),
  ],
  [
    'unreadable',
    'could not be opened',
    buildFile('', { readText: () => Promise.reject(new Error()) }),
  ],
])('refuses a file as %s (case %#)', async (code, cause, file) => {
  await expect(readImportFiles([file], STEP_OPTIONS)).rejects.toMatchObject({
    code,
    message: expect.stringContaining(`export.csv ${cause}`),
  });
});

test.each([
  ['is larger than 50 MB', { sizeBytes: 50_000_001 }],
  ['is a ZIP archive', { name: 'takeout.ZIP', sizeBytes: 900_000_000 }],
])('says that a file %s before reading any file', async (cause, overrides) => {
  const readText = jest.fn();
  const files = [buildFile('', { readText }), buildFile('', { readText, ...overrides })];
  await expect(readImportFiles(files, STEP_OPTIONS)).rejects.toThrow(cause);
  expect(readText).not.toHaveBeenCalled();
});

test('one unusable file refuses the whole import and is named', async () => {
  const files = [buildFile(OURA_TEXT), buildFile('hello', { name: 'notes.txt' })];
  await expect(readImportFiles(files, STEP_OPTIONS)).rejects.toThrow(/^notes\.txt/);
});

test('files of two vendors give one night per date', async () => {
  const { nights } = await readTexts(CSV_FIXTURES.sleepCycleOld.join('\n'), FITBIT_TEXT);
  expect(nights).toMatchObject([{ date: '2026-03-14', sourceName: 'Fitbit' }]);
});

test('random text is refused with an ImportError', async () => {
  const property = fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 300 }), (text) =>
    expect(readTexts(text)).rejects.toBeInstanceOf(ImportError),
  );
  await fc.assert(property, { seed: 7, numRuns: 300 });
});

test('a corrupted export gives valid nights or an ImportError', async () => {
  const texts = [
    ...Object.values(CSV_FIXTURES).map((rows) => rows.join('\n')),
    FITBIT_TEXT,
    JSON.stringify([GARMIN_RECORD]),
  ];
  const insertion = fc.string({ unit: fc.constantFrom(...'0199,.-:"\n[e'), maxLength: 3 });
  const property = fc.asyncProperty(
    fc.constantFrom(...texts),
    fc.nat(),
    fc.nat(3),
    insertion,
    async (text, position, removedCount, insertedText) => {
      const index = position % text.length;
      const corruptedText = text.slice(0, index) + insertedText + text.slice(index + removedCount);
      await readTexts(corruptedText).then(
        ({ nights }) => expect(nightDataSchema.array().parse(nights)).toEqual(nights),
        (error) => expect(error).toBeInstanceOf(ImportError),
      );
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 3000 });
});
