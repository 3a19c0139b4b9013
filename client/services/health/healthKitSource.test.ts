import { getSleepMinutes } from '@/domain/nights/night';
import { getTrailingRange, listDates, shiftDate } from '@/domain/time/calendarDate';
import {
  buildQuantitySample,
  buildSleepSample,
  createFakeHealthKit,
} from '@dev/fakes/fakeHealthKit';
import { startWearableApp, syncNights, toNightTime } from '@tests/support/dataSteps';

import { createHealthKitSource } from './healthKitSource';

const [IN_BED, UNSPECIFIED, AWAKE, CORE, DEEP, REM] = [0, 1, 2, 3, 4, 5];

function buildSample(value, start, end, options) {
  return buildSleepSample(value, toNightTime(start), toNightTime(end), options);
}

function createSource(samples, overrides = {}) {
  const library = { ...createFakeHealthKit(samples), ...overrides };
  return createHealthKitSource(async () => library, jest.fn());
}

const WATCH_SAMPLES = [
  buildSample(CORE, '23:00', '03:00'),
  buildSample(DEEP, '03:00', '04:20'),
  buildSample(AWAKE, '04:20', '04:30'),
  buildSample(REM, '04:30', '06:00'),
];
const WATCH_NIGHT = { date: '2027-01-11', lightMin: 240, deepMin: 80, remMin: 90, awakeMin: 10 };

describe('access', () => {
  test('is denied until it has been requested, so that no query precedes the request', async () => {
    expect(await createSource([]).getAccess()).toBe('denied');
  });

  test('is requested for reading three types, and for writing none', async () => {
    const requestAuthorization = jest.fn().mockResolvedValue(true);

    await createSource([], { requestAuthorization }).requestAccess();

    expect(requestAuthorization).toHaveBeenCalledWith({
      toRead: [
        'HKCategoryTypeIdentifierSleepAnalysis',
        'HKQuantityTypeIdentifierHeartRate',
        'HKQuantityTypeIdentifierOxygenSaturation',
      ],
    });
  });

  test('is unavailable on a device without HealthKit', async () => {
    const source = createSource([], { isHealthDataAvailable: () => false });

    expect(await source.requestAccess()).toBe('unavailable');
  });

  test('is unavailable when the native module is missing', async () => {
    const source = createHealthKitSource(() => Promise.reject(new Error('Not linked')), jest.fn());

    expect(await source.requestAccess()).toBe('unavailable');
  });

  test('that was refused shows as no nights', async () => {
    const app = await startWearableApp({ healthSource: createSource([]) });

    expect(await app.sync()).toBe('noNights');
  });
});

describe('nights', () => {
  test('a watch that writes no in-bed sample gives a night with its stages', async () => {
    const nights = await syncNights(createSource(WATCH_SAMPLES));

    expect(nights).toMatchObject([
      { ...WATCH_NIGHT, awakenings: 1, sourceName: 'Apple Watch', hypnogram: 'L240D80W10R90' },
    ]);
  });

  test('two sources do not double a night', async () => {
    const otherApp = buildSample(UNSPECIFIED, '22:40', '06:30', { sourceName: 'AutoSleep' });

    const nights = await syncNights(createSource([otherApp, ...WATCH_SAMPLES]));

    expect(nights).toMatchObject([WATCH_NIGHT]);
  });

  test('overlapping stages count once', async () => {
    const overlap = buildSample(UNSPECIFIED, '23:00', '06:00');

    const nights = await syncNights(createSource([overlap, ...WATCH_SAMPLES]));

    expect(nights).toMatchObject([WATCH_NIGHT]);
  });

  test('the iPhone’s scheduled time in bed does not mix with the watch’s sleep', async () => {
    const schedule = buildSample(IN_BED, '21:30', '08:00', { sourceName: 'iPhone' });

    const nights = await syncNights(createSource([schedule, ...WATCH_SAMPLES]));

    expect(nights).toMatchObject([{ ...WATCH_NIGHT, bedAt: '2027-01-10T23:00:00+01:00' }]);
  });

  test('the watch’s own in-bed sample gives the latency', async () => {
    const inBed = buildSample(IN_BED, '22:40', '06:00');

    const nights = await syncNights(createSource([inBed, ...WATCH_SAMPLES]));

    expect(nights).toMatchObject([{ latencyMin: 20, awakeMin: 30 }]);
  });

  test('a nap does not merge into the night', async () => {
    const nap = buildSample(UNSPECIFIED, '14:00', '15:30');

    const nights = await syncNights(createSource([...WATCH_SAMPLES, nap]));

    expect(nights).toMatchObject([WATCH_NIGHT]);
  });

  test('a night slept abroad keeps its own date and clock times', async () => {
    const sample = buildSleepSample(CORE, '2027-01-08T23:00+09:00', '2027-01-09T06:00+09:00', {
      timeZone: 'Asia/Tokyo',
    });

    const nights = await syncNights(createSource([sample]));

    expect(nights).toMatchObject([{ date: '2027-01-09', wakeAt: '2027-01-09T06:00:00+09:00' }]);
  });

  test('an unknown zone name falls back to the phone’s zone', async () => {
    const sample = buildSample(CORE, '23:00', '06:00', { timeZone: 'Nowhere/Town' });

    const nights = await syncNights(createSource([sample]));

    expect(nights).toMatchObject([{ wakeAt: '2027-01-11T06:00:00+01:00' }]);
  });

  test('the nights on both sides of every query boundary are whole', async () => {
    const samples = listDates(getTrailingRange('2027-01-11', 100)).flatMap((date) => [
      buildSleepSample(CORE, `${shiftDate(date, -1)}T22:00Z`, `${shiftDate(date, -1)}T22:30Z`),
      buildSleepSample(CORE, `${shiftDate(date, -1)}T22:30Z`, `${date}T05:00Z`),
    ]);

    const nights = await syncNights(createSource(samples));

    expect(nights.map(getSleepMinutes)).toEqual(Array(90).fill(420));
  });
});

describe('vitals', () => {
  function buildReading(type, quantity, time, options) {
    return buildQuantitySample(type, quantity, toNightTime(time), options);
  }

  test('oxygen is converted from a fraction', async () => {
    const readings = [
      buildReading('OxygenSaturation', 0.98, '01:00'),
      buildReading('OxygenSaturation', 0.86, '02:00'),
    ];

    const nights = await syncNights(createSource([...WATCH_SAMPLES, ...readings]));

    expect(nights).toMatchObject([{ spo2Avg: 92, spo2Min: 86, hrAvg: null }]);
  });

  test('heart rate while awake is ignored', async () => {
    const readings = [
      buildReading('HeartRate', 52, '01:00'),
      buildReading('HeartRate', 140, '09:00'),
    ];

    const nights = await syncNights(createSource([...WATCH_SAMPLES, ...readings]));

    expect(nights).toMatchObject([{ hrAvg: 52, hrEstimated: false }]);
  });

  test('the readings of the night’s own source win', async () => {
    const readings = [
      buildReading('HeartRate', 52, '01:00'),
      buildReading('HeartRate', 70, '01:00', { sourceName: 'Ring' }),
      buildReading('HeartRate', 70, '02:00', { sourceName: 'Ring' }),
    ];

    const nights = await syncNights(createSource([...WATCH_SAMPLES, ...readings]));

    expect(nights).toMatchObject([{ hrAvg: 52 }]);
  });

  test('a sleep app without readings takes the watch’s', async () => {
    const sleep = buildSample(UNSPECIFIED, '23:00', '06:00', { sourceName: 'AutoSleep' });

    const nights = await syncNights(createSource([sleep, buildReading('HeartRate', 52, '01:00')]));

    expect(nights).toMatchObject([{ sourceName: 'AutoSleep', hrAvg: 52 }]);
  });
});
