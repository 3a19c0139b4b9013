import { listSkipReasons, readTexts } from '@tests/support/importBuilders';
import { CSV_FIXTURES, FITBIT_LOG, GARMIN_RECORD } from '@tests/support/importFixtures';

import { getSleepMinutes } from '../../nights/night';

function readCsv(...fixtures) {
  return readTexts(...fixtures.map((rows) => rows.join('\n')));
}

function readJson(...elements) {
  return readTexts(JSON.stringify(elements));
}

describe('Oura', () => {
  test('reads the trends layout', async () => {
    expect(await readCsv(CSV_FIXTURES.ouraTrends)).toMatchObject({
      nights: [
        {
          bedAt: '2026-03-13T23:00:00-07:00',
          lightMin: 240,
          deepMin: 80,
          remMin: 100,
          latencyMin: 10,
          awakenings: 2,
          hrAvg: 56,
        },
      ],
      skippedRecords: [{ reason: 'noSleepTime' }],
    });
  });

  test('reads the sessions layout', async () => {
    expect(await readCsv(CSV_FIXTURES.ouraSessions)).toMatchObject({
      nights: [{ date: '2026-03-14', awakeMin: 60, latencyMin: 10, hrAvg: 52 }],
      skippedRecords: [{ reason: 'nap' }],
    });
  });

  test('reads past cells that hold quoted JSON', async () => {
    const [header, row] = CSV_FIXTURES.ouraSessions;
    const { nights } = await readCsv([`hrv,${header}`, `"{""items"": [1,\n2]}",${row}`]);
    expect(nights).toEqual((await readCsv([header, row])).nights);
  });
});

describe('WHOOP', () => {
  const { whoopSleeps, whoopCycles } = CSV_FIXTURES;

  test('reads the sleeps file', async () => {
    expect(await readCsv(whoopSleeps)).toMatchObject({
      nights: [{ wakeAt: '2026-03-14T07:00:00-07:00', lightMin: 250, awakeMin: 50, hrAvg: null }],
      skippedRecords: [{ reason: 'nap' }],
    });
  });

  test('reads the vitals of the cycles file', async () => {
    expect((await readCsv(whoopCycles)).nights).toMatchObject([
      { hrAvg: 54, spo2Avg: 96, spo2Min: null },
    ]);
  });

  test.each([
    [whoopSleeps, whoopCycles],
    [whoopCycles, whoopSleeps],
  ])('both files give one night with vitals (order %#)', async (...files) => {
    expect((await readCsv(...files)).nights).toEqual((await readCsv(whoopCycles)).nights);
  });

  test('reads the zone UTCZ', async () => {
    const { nights } = await readCsv(whoopSleeps.map((row) => row.replace('UTC-07:00', 'UTCZ')));
    expect(nights[0].wakeAt).toBe('2026-03-14T07:00:00Z');
  });
});

describe('Withings', () => {
  const [header, ...rows] = CSV_FIXTURES.withings;

  test("uses the vendor's count of awakenings", async () => {
    const { nights } = await readCsv([header, rows[0]]);
    expect(nights).toMatchObject([{ awakenings: 2, latencyMin: 12, remMin: 100, hrAvg: 61 }]);
  });

  test('takes 0 for REM and for heart rate as not measured', async () => {
    const { nights } = await readCsv([header, rows[1]]);
    expect(nights).toMatchObject([{ deepMin: 72, remMin: 88, stagesEstimated: true, hrAvg: null }]);
  });

  test('a blank stage does not shorten the sleep time', async () => {
    const { nights } = await readCsv([header, rows[0].replace('15000', '')]);
    expect(getSleepMinutes(nights[0])).toBe(430);
  });

  test.each([
    'von,bis,leicht (s),tief (s),rem (s),wach (s),Aufwachen,Dauer des Schlafs (s),Durchschnittliche Herzfrequenz',
    "Début,Fin,léger (s),profond (s),rem (s),éveillé (s),Réveils,Durée d'endormissement (s),Rythme cardiaque moyen",
  ])('reads the header %s', async (localizedHeader) => {
    expect(await readCsv([localizedHeader, ...rows])).toEqual(await readCsv([header, ...rows]));
  });
});

describe('Sleep Cycle', () => {
  test('estimates a night without a sleep time, and ignores its heart rate', async () => {
    expect(await readCsv(CSV_FIXTURES.sleepCycleOld)).toMatchObject({
      nights: [{ latencyMin: 15, awakeMin: 15, awakenings: 0, stagesEstimated: true, hrAvg: null }],
      skippedRecords: [{ reason: 'timeInBedTooShort' }],
    });
  });

  test('reads the sleep time, latency and snoring of a newer file', async () => {
    const { nights } = await readCsv(CSV_FIXTURES.sleepCycleNew);
    expect(nights).toMatchObject([{ awakeMin: 80, latencyMin: 20, awakenings: 3, snoring: true }]);
  });
});

describe('Fitbit', () => {
  test('takes minutes from the summary and awakenings from the intervals', async () => {
    expect((await readJson(FITBIT_LOG)).nights).toMatchObject([
      { lightMin: 205, awakeMin: 35, latencyMin: 12, awakenings: 1, hypnogram: 'W12D80W8L220R100' },
    ]);
  });

  test('estimates the stages of a classic log', async () => {
    const { nights } = await readJson({
      ...FITBIT_LOG,
      levels: { summary: { asleep: { minutes: 385 } } },
    });
    expect(nights).toMatchObject([{ awakeMin: 35, deepMin: 69, stagesEstimated: true }]);
  });

  test('skips a log that is not the main sleep', async () => {
    expect(listSkipReasons(await readJson({ ...FITBIT_LOG, mainSleep: false }))).toEqual(['nap']);
  });

  test('skips a log that another file repeats', async () => {
    const text = JSON.stringify([FITBIT_LOG]);
    expect(listSkipReasons(await readTexts(text, text))).toEqual(['duplicate']);
  });

  test('accepts a month without logs among other files', async () => {
    expect((await readTexts('[]', JSON.stringify([FITBIT_LOG]))).nights).toHaveLength(1);
  });

  test('the repeated hour in autumn is not an awakening', async () => {
    const data = [
      { dateTime: '2026-10-24T23:00:00.000', level: 'light', seconds: 15000 },
      { dateTime: '2026-10-25T02:10:00.000', level: 'rem', seconds: 13800 },
    ];
    const times = { startTime: '2026-10-24T23:00:00.000', endTime: '2026-10-25T06:00:00.000' };
    const { nights } = await readJson({ ...FITBIT_LOG, ...times, levels: { data } });
    expect(nights[0].hypnogram).toBe('L250R230');
  });
});

describe('Garmin', () => {
  test("reads UTC times into the phone's zone, with vitals", async () => {
    expect((await readJson(GARMIN_RECORD)).nights).toMatchObject([
      {
        bedAt: '2026-03-13T23:00:00+01:00',
        deepMin: 80,
        awakenings: 3,
        hrAvg: 56,
        spo2Avg: 94,
        spo2Min: 87,
      },
    ]);
  });

  test('estimates the stages when the watch does not measure REM', async () => {
    const { nights } = await readJson({ ...GARMIN_RECORD, remSleepSeconds: undefined });
    expect(nights).toMatchObject([{ awakeMin: 150, stagesEstimated: true }]);
  });

  test.each([
    ['unconfirmed', { ...GARMIN_RECORD, sleepWindowConfirmationType: 'OFF_WRIST' }],
    ['unconfirmed', { ...GARMIN_RECORD, sleepWindowConfirmationType: 'UNCONFIRMED' }],
    ['noSleepTime', { retro: false }],
    ['invalidRecord', { ...GARMIN_RECORD, deepSleepSeconds: -1 }],
  ])('skips a record as %s', async (expectedReason, record) => {
    expect(listSkipReasons(await readJson(GARMIN_RECORD, record))).toEqual([expectedReason]);
  });
});
