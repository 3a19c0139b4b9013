import fc from 'fast-check';

import {
  assembleBatch,
  assembleNight,
  buildSample,
  buildSession,
  listSkipReasons,
  WATCH_SAMPLES,
} from '@tests/support/importBuilders';

import { nightDataSchema } from './nightBatch';
import { getSleepMinutes, getTimeInBedMinutes } from '../nights/night';

describe('split nights', () => {
  test('the gap between sessions is awake time', () => {
    const night = assembleNight(
      buildSample('asleep', '04:00', '07:00'),
      buildSample('asleep', '23:00', '03:00'),
    );
    expect([getSleepMinutes(night), night.awakeMin, night.awakenings]).toEqual([420, 60, 1]);
  });

  test.each([
    ['05:00', 600],
    ['05:01', 240],
  ])('a session from %s after one to 03:00 gives %i min in bed', (start, expectedMin) => {
    const night = assembleNight(
      buildSample('asleep', '23:00', '03:00'),
      buildSample('asleep', start, '09:00'),
    );
    expect(getTimeInBedMinutes(night)).toBe(expectedMin);
  });

  test("the gap adds one to the vendor's awakenings", () => {
    const figures = { totals: { sleepMin: 170 }, awakenings: 1 };
    const night = assembleNight(
      buildSession('23:00', '03:00', figures),
      buildSession('04:00', '07:00', figures),
    );
    expect(night.awakenings).toBe(3);
  });

  test('averages are weighted by length, and the minimum is the lowest', () => {
    const night = assembleNight(
      buildSample('asleep', '23:00', '05:00', { hrAvg: 50, spo2Min: 91 }),
      buildSample('asleep', '05:00', '07:00', { hrAvg: 70, spo2Min: 88 }),
    );
    expect(night).toMatchObject({ hrAvg: 55, spo2Min: 88 });
  });

  test('a recording that was left running does not take the next night with it', () => {
    const batch = assembleBatch(
      buildSample('asleep', '2026-06-08 00:00', '22:30'),
      ...WATCH_SAMPLES,
    );
    expect(batch.nights).toEqual([assembleNight(...WATCH_SAMPLES)]);
  });
});

describe('several candidates', () => {
  const phoneNight = buildSample('asleep', '22:30', '07:30', { sourceName: 'Phone' });

  test('the source with stages wins, and the other is not added', () => {
    expect(assembleBatch(phoneNight, ...WATCH_SAMPLES)).toEqual({
      nights: [assembleNight(...WATCH_SAMPLES)],
      skippedRecords: [{ reason: 'otherSource', sourceName: 'Phone', date: '2026-06-09' }],
    });
  });

  test('two sources that end on either side of midnight give one night', () => {
    const night = assembleNight(
      buildSample('asleep', '18:00', '23:50', { sourceName: 'Phone' }),
      buildSample('asleep', '18:00', '00:10'),
    );
    expect(night.sourceName).toBe('Watch');
  });

  test('an unflagged nap with stages does not displace a night without them', () => {
    expect(assembleNight(phoneNight, buildSample('rem', '14:00', '15:30')).sourceName).toBe(
      'Phone',
    );
  });

  test('a flagged nap does not join the night', () => {
    const nap = buildSample('asleep', '07:00', '08:30', { isNap: true });
    expect(assembleNight(nap, ...WATCH_SAMPLES)).toEqual(assembleNight(...WATCH_SAMPLES));
  });
});

describe('time zones', () => {
  test('a night slept abroad keeps its recorded date and clock time', () => {
    setTimeZone('America/Los_Angeles');
    const night = assembleNight(
      buildSample('asleep', '2026-06-08 23:00+05:30', '2026-06-09 07:00+05:30'),
    );
    expect(night).toMatchObject({ date: '2026-06-09', wakeAt: '2026-06-09T07:00:00+05:30' });
  });

  test('an offset on the end alone also applies to the start', () => {
    const night = assembleNight(
      buildSample('asleep', '2026-06-08 16:00', '2026-06-09 07:00+09:00'),
    );
    expect(night.bedAt).toBe('2026-06-08T23:00:00+09:00');
  });

  test('the night on which clocks go back is an hour longer', () => {
    const night = assembleNight(buildSample('asleep', '2026-10-24 23:00', '2026-10-25 07:00'));
    expect(getTimeInBedMinutes(night)).toBe(540);
  });
});

test.each([
  ['timeInBedTooShort', buildSample('asleep', '23:00', '23:59')],
  ['timeInBedTooLong', buildSample('asleep', '23:00', '15:01')],
  ['noSleepTime', buildSession('23:00', '07:00')],
  ['invalidRecord', buildSample('asleep', '07:00', '23:00')],
  ['inconsistentDurations', buildSession('23:00', '07:00', { totals: { sleepMin: 500 } })],
])('a session is skipped as %s', (expectedReason, session) => {
  expect(listSkipReasons(assembleBatch(session))).toEqual([expectedReason]);
});

test('random samples give valid nights with distinct dates', () => {
  const sampleArbitrary = fc
    .record({
      sourceName: fc.constantFrom('A', 'B'),
      stage: fc.constantFrom('awake', 'asleep', 'light', 'deep', 'rem'),
      startMs: fc.integer({ min: Date.UTC(2026, 9, 23), max: Date.UTC(2026, 9, 27) }),
      lengthMs: fc.integer({ min: 0, max: 30_000_000 }),
    })
    .map(({ sourceName, stage, startMs, lengthMs }) => ({
      sourceName,
      start: { epochMs: startMs },
      end: { epochMs: startMs + lengthMs },
      intervals: [{ stage, startMs, endMs: startMs + lengthMs }],
    }));
  const property = fc.property(
    fc.array(sampleArbitrary, { maxLength: 40, size: 'max' }),
    (samples) => {
      const dates = assembleBatch(...samples).nights.map(
        (night) => nightDataSchema.parse(night).date,
      );
      expect(dates).toEqual([...new Set(dates)].sort());
    },
  );
  fc.assert(property, { seed: 7, numRuns: 300 });
});
