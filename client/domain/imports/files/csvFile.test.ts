import { listSkipReasons, readTexts } from '@tests/support/importBuilders';
import { CSV_FIXTURES } from '@tests/support/importFixtures';

import { listDates } from '../../time/calendarDate';

const VARIANTS = {
  'CRLF line ends': (text) => text.replaceAll('\n', '\r\n'),
  'CR line ends': (text) => text.replaceAll('\n', '\r'),
  'CR CR LF line ends': (text) => text.replaceAll('\n', '\r\r\n'),
  'a byte-order mark': (text) => `\uFEFF${text}`,
  tabs: (text) => text.replaceAll(',', '\t'),
  'semicolons and decimal commas': (text) => text.replaceAll(',', ';').replaceAll('.', ','),
  'an upper-case header': (text) => text.replace(/.*/, (header) => header.toUpperCase()),
  'blank rows': (text) => `\n${text.replaceAll('\n', '\n\n,,\n')}\n`,
  'a title row': (text) => `My sleep, March; 2026\n${text}`,
  'a repeated header': (text) => text.replace(/.*\n/, '$&$&'),
};

describe.each(Object.entries(CSV_FIXTURES))('%s', (_, rows) => {
  test.each(Object.entries(VARIANTS))('gives the same result with %s', async (_, transform) => {
    const text = rows.join('\n');
    expect(await readTexts(transform(text))).toEqual(await readTexts(text));
  });
});

function readRows(...rows) {
  return readTexts(['Start;End;Time asleep (seconds)', ...rows].join('\n'));
}

describe('dates', () => {
  test.each([
    '2026/3/13 23:00;2026/3/14 7:00',
    '13.03.2026 23:00;14.03.2026 07:00',
    '3/13/2026 11:00 PM;3/14/2026 7:00 AM',
  ])('reads %s', async (times) => {
    const { nights } = await readRows(`${times};24000`);
    expect(nights).toMatchObject([{ bedAt: '2026-03-13T23:00:00+01:00', date: '2026-03-14' }]);
  });

  test('one row settles the order of day and month for the whole file', async () => {
    const { nights } = await readRows(
      '01/02/2026 23:00;02/02/2026 07:00;',
      '13/02/2026 23:00;14/02/2026 07:00;',
    );
    expect(nights[0].bedAt).toBe('2026-02-01T23:00:00+01:00');
  });

  test.each([
    [['03/04/2026 01:00;03/04/2026 07:00;']],
    [['26-03-14 01:00;26-03-14 07:00;']],
    [['13/04/2026 01:00;13/04/2026 07:00;', '04/14/2026 01:00;04/14/2026 07:00;']],
  ])('refuses %j and names the row and the value', async (rows) => {
    const expectedText = `Row 2: the date “${rows[0].split(';')[0]}” is ambiguous`;
    await expect(readRows(...rows)).rejects.toThrow(expectedText);
  });
});

describe('numbers', () => {
  const TIMES = '2026-03-13 23:00;2026-03-14 07:00';

  test.each(['24 000', '24,000.0', '24.000,0', '2.4E+04'])('reads %s', async (seconds) => {
    expect((await readRows(`${TIMES};${seconds}`)).nights[0].awakeMin).toBe(80);
  });

  test.each(['24,000', '24.000'])('refuses %s as ambiguous', async (seconds) => {
    await expect(readRows(`${TIMES};${seconds}`)).rejects.toMatchObject({ code: 'ambiguousValue' });
  });
});

test.each([
  ['a date that does not exist', '2026-02-30 01:00;2026-02-30 07:00;20000'],
  ['a spreadsheet error', '2026-03-20 01:00;2026-03-20 07:00;#REF!'],
  ['an extra cell', '2026-03-20 01:00;2026-03-20 07:00;20;000'],
  ['a cut-off end', '2026-03-20 01:00;2026-03-20 07:00'],
])('a row with %s is skipped', async (_, row) => {
  const batch = await readRows('2026-03-13 23:00;2026-03-14 07:00;24000', row);
  expect(listSkipReasons(batch)).toEqual(['invalidRecord']);
});

describe.each([
  ['unquoted', 'note'],
  ['quoted', '"a ""b"";\r\nc"'],
])('a long file with %s cells', (_, note) => {
  const dates = listDates({ startDate: '2016-01-01', endDate: '2025-12-31' });
  const rows = dates.map((date) => `${date} 00:10;${date} 07:00;${note}`);
  const text = ['Start;End;Sleep quality', ...rows].join('\r\n');

  test('loses no row between chunks', async () => {
    expect((await readTexts(text)).nights.map((night) => night.date)).toEqual(dates);
  });

  test('numbers its rows across chunks', async () => {
    const { skippedRecords } = await readTexts(`${text}\r\nTotal;;`);
    expect(skippedRecords).toMatchObject([{ detail: expect.stringContaining('Row 3655:') }]);
  });
});
