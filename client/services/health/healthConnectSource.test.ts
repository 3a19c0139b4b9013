import { getSleepMinutes } from '@/domain/nights/night';
import {
  buildHeartRateRecord,
  buildOxygenRecord,
  buildSleepRecord,
  createFakeHealthConnect,
} from '@dev/fakes/fakeHealthConnect';
import { syncNights, toNightTime } from '@tests/support/dataSteps';

import { createHealthConnectSource } from './healthConnectSource';

const [UNKNOWN, AWAKE, SLEEPING, OUT_OF_BED, LIGHT, DEEP, REM, AWAKE_IN_BED] = [
  0, 1, 2, 3, 4, 5, 6, 7,
];

function buildRecord(start, end, stages = [], options = {}) {
  return buildSleepRecord(toNightTime(start), toNightTime(end), {
    stages: stages.map(([stage, ...times]) => [stage, ...times.map(toNightTime)]),
    ...options,
  });
}

function createSource(options, overrides = {}) {
  return createHealthConnectSource(async () => ({
    ...createFakeHealthConnect(options),
    ...overrides,
  }));
}

const STAGES = [
  [LIGHT, '23:00', '03:00'],
  [DEEP, '03:00', '04:20'],
  [AWAKE, '04:20', '04:30'],
  [REM, '04:30', '06:00'],
];
const RECORD = buildRecord('23:00', '06:00', STAGES);
const NIGHT = { date: '2027-01-11', lightMin: 240, deepMin: 80, remMin: 90, awakeMin: 10 };

afterEach(() => jest.restoreAllMocks());

describe('access', () => {
  test.each([
    [1, 'unavailable'],
    [2, 'updateRequired'],
    [3, 'granted'],
  ])('with SDK status %i is %s', async (sdkStatus, expected) => {
    expect(await createSource({ sdkStatus }).requestAccess()).toBe(expected);
  });

  test('is denied when sleep is missing from the granted list', async () => {
    expect(await createSource({ grantedTypes: ['HeartRate'] }).requestAccess()).toBe('denied');
  });

  test('is requested for reading only, with the history permission', async () => {
    const requestPermission = jest.fn().mockResolvedValue([]);

    await createSource({}, { requestPermission }).requestAccess();

    expect(requestPermission).toHaveBeenCalledWith(
      ['SleepSession', 'HeartRate', 'OxygenSaturation', 'ReadHealthDataHistory'].map(
        (recordType) => ({ accessType: 'read', recordType }),
      ),
    );
  });

  test('to sleep alone gives nights without vitals', async () => {
    const source = createSource({ SleepSession: [RECORD], grantedTypes: ['SleepSession'] });

    expect(await syncNights(source)).toMatchObject([{ ...NIGHT, hrAvg: null, spo2Min: null }]);
  });

  test('without the history permission gives the last 30 days', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-11T20:00'));
    const SleepSession = [
      buildSleepRecord('2026-11-01T23:00', '2026-11-02T06:00'),
      buildSleepRecord('2026-12-12T23:00', '2026-12-13T06:00'),
    ];

    const nights = await syncNights(
      createSource({ SleepSession, firstReadableTime: '2026-12-12T19:00' }),
    );

    expect(nights).toMatchObject([{ date: '2026-12-13' }]);
  });

  test('a spent rate quota fails the read instead of hiding nights', async () => {
    const readRecords = () => Promise.reject(new Error('Rate limited'));

    const reading = createSource({}, { readRecords }).readSessions({ startMs: 0, endMs: 1 });

    await expect(reading).rejects.toThrow('Rate limited');
  });
});

describe('nights', () => {
  test('a session gives a night with its stages and its app’s name', async () => {
    const nights = await syncNights(createSource({ SleepSession: [RECORD] }));

    expect(nights).toMatchObject([
      { ...NIGHT, sourceName: 'Samsung Health', hypnogram: 'L240D80W10R90' },
    ]);
  });

  test.each([
    ['out of bed', OUT_OF_BED, 360],
    ['awake in bed', AWAKE_IN_BED, 360],
    ['sleeping', SLEEPING, 420],
    ['unknown', UNKNOWN, 420],
  ])('an hour of the stage "%s" (%i) gives %i minutes of sleep', async (_name, stage, expected) => {
    const record = buildRecord('23:00', '06:00', [
      [stage, '23:00', '00:00'],
      [LIGHT, '00:00', '06:00'],
    ]);

    const nights = await syncNights(createSource({ SleepSession: [record] }));

    expect(nights.map(getSleepMinutes)).toEqual([expected]);
  });

  test('a night that Samsung splits into sessions is one night', async () => {
    const SleepSession = [buildRecord('23:00', '03:00'), buildRecord('04:00', '07:00')];

    const nights = await syncNights(createSource({ SleepSession }));

    expect(nights).toMatchObject([{ awakeMin: 60, awakenings: 1, stagesEstimated: true }]);
  });

  test('one session per stage is one night', async () => {
    const SleepSession = STAGES.map((stage) => buildRecord(stage[1], stage[2], [stage]));

    expect(await syncNights(createSource({ SleepSession }))).toMatchObject([NIGHT]);
  });

  test('two sources do not double a night', async () => {
    const otherApp = buildRecord('22:30', '06:30', [], { dataOrigin: 'com.example.sleep' });

    expect(await syncNights(createSource({ SleepSession: [otherApp, RECORD] }))).toMatchObject([
      NIGHT,
    ]);
  });

  test('overlapping stages count once', async () => {
    const record = buildRecord('23:00', '06:00', [...STAGES, [LIGHT, '02:00', '05:00']]);

    expect(await syncNights(createSource({ SleepSession: [record] }))).toMatchObject([NIGHT]);
  });

  test('a nap does not merge into the night', async () => {
    const SleepSession = [RECORD, buildRecord('14:00', '15:30')];

    expect(await syncNights(createSource({ SleepSession }))).toMatchObject([NIGHT]);
  });

  test('a night slept abroad keeps its own date and clock times', async () => {
    const record = buildSleepRecord('2027-01-08T23:00+09:00', '2027-01-09T06:00+09:00', {
      utcOffsetHours: 9,
    });

    const nights = await syncNights(createSource({ SleepSession: [record] }));

    expect(nights).toMatchObject([{ date: '2027-01-09', bedAt: '2027-01-08T23:00:00+09:00' }]);
  });
});

describe('vitals', () => {
  test('heart rate and oxygen are read for the night', async () => {
    const source = createSource({
      SleepSession: [RECORD],
      HeartRate: [buildHeartRateRecord(toNightTime('01:00'), 54)],
      OxygenSaturation: [buildOxygenRecord(toNightTime('01:00'), 97)],
    });

    expect(await syncNights(source)).toMatchObject([{ hrAvg: 54, spo2Avg: 97, spo2Min: 97 }]);
  });

  test('a heart rate series that starts before sleep counts from sleep onset', async () => {
    const evening = buildHeartRateRecord(toNightTime('22:00'), 80);
    const night = buildHeartRateRecord(toNightTime('01:00'), 54);
    const series = {
      ...evening,
      endTime: night.endTime,
      samples: [...evening.samples, ...night.samples],
    };

    const nights = await syncNights(createSource({ SleepSession: [RECORD], HeartRate: [series] }));

    expect(nights).toMatchObject([{ hrAvg: 54 }]);
  });

  test('the newest records, on a later page, are not dropped', async () => {
    const OxygenSaturation = [
      ...Array(2000).fill(buildOxygenRecord(toNightTime('01:00'), 97)),
      buildOxygenRecord(toNightTime('05:00'), 86),
    ];

    const nights = await syncNights(createSource({ SleepSession: [RECORD], OxygenSaturation }));

    expect(nights).toMatchObject([{ spo2Min: 86 }]);
  });

  test('a reading of 0 is not a minimum', async () => {
    const OxygenSaturation = [0, 96].map((value) => buildOxygenRecord(toNightTime('01:00'), value));

    const nights = await syncNights(createSource({ SleepSession: [RECORD], OxygenSaturation }));

    expect(nights).toMatchObject([{ spo2Min: 96 }]);
  });
});
