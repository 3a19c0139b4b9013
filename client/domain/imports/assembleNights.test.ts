import fc from 'fast-check';

import { assembleNights } from './assembleNights';
import { decodeHypnogram } from './hypnogram';
import { nightDataSchema } from './nightBatch';
import {
  buildInterval,
  buildSample,
  buildSession,
  completeSteps,
  listSkipReasons,
} from './testing/builders';
import { getSleepMinutes, getTimeInBedMinutes } from '../nights/night';

function assemble(...sessions) {
  return completeSteps(assembleNights(sessions));
}

function assembleNight(...sessions) {
  const { nights } = assemble(...sessions);
  expect(nights).toHaveLength(1);
  return nights[0];
}

const WATCH_SAMPLES = [
  buildSample('light', '23:20', '03:00'),
  buildSample('deep', '03:00', '04:20'),
  buildSample('rem', '04:20', '06:00'),
];

describe('stage samples', () => {
  test('one session per stage forms one night, without an in-bed sample', () => {
    expect(assembleNight(...WATCH_SAMPLES)).toMatchObject({
      date: '2026-06-09',
      bedAt: '2026-06-08T23:20:00+02:00',
      wakeAt: '2026-06-09T06:00:00+02:00',
      lightMin: 220,
      deepMin: 80,
      remMin: 100,
      awakeMin: 0,
      stagesEstimated: false,
      score: 93,
    });
  });

  test('an in-bed sample of the same source gives the latency', () => {
    const night = assembleNight(buildSession('23:00', '06:10'), ...WATCH_SAMPLES);
    expect(night).toMatchObject({ latencyMin: 20, awakeMin: 30, awakenings: 0 });
  });

  test('an in-bed sample of another source does not change the night', () => {
    const schedule = buildSession('22:00', '08:00', { sourceName: 'iPhone' });
    expect(assembleNight(schedule, ...WATCH_SAMPLES)).toEqual(assembleNight(...WATCH_SAMPLES));
  });

  test('repeated samples count once', () => {
    expect(assembleNight(...WATCH_SAMPLES, ...WATCH_SAMPLES)).toEqual(
      assembleNight(...WATCH_SAMPLES),
    );
  });

  test('the more specific of overlapping intervals wins', () => {
    const night = assembleNight(
      buildSample('asleep', '23:00', '07:00'),
      buildSample('deep', '00:00', '01:10'),
      buildSample('awake', '01:00', '01:20'),
      buildSample('rem', '05:00', '06:00'),
    );
    expect(night.hypnogram).toBe('S60D60W20S220R60S60');
  });

  test('intervals are clipped to their session', () => {
    const intervals = [buildInterval('asleep', '22:00', '08:00')];
    expect(getSleepMinutes(assembleNight(buildSession('23:00', '07:00', { intervals })))).toBe(480);
  });

  test.each([
    ['02:04', 0],
    ['02:05', 1],
  ])('a wake from 02:00 to %s gives %i awakenings', (end, expectedCount) => {
    const night = assembleNight(
      buildSample('asleep', '23:00', '07:00'),
      buildSample('awake', '02:00', end),
    );
    expect(night.awakenings).toBe(expectedCount);
  });

  test('sleep without stages is estimated as 18% deep and 22% REM', () => {
    const night = assembleNight(buildSample('asleep', '23:00', '05:40'));
    expect(night).toMatchObject({ lightMin: 240, deepMin: 72, remMin: 88, stagesEstimated: true });
  });

  test('the hypnogram decodes to minutes from bedtime', () => {
    expect(decodeHypnogram(assembleNight(...WATCH_SAMPLES).hypnogram)).toEqual([
      { stage: 'light', startMin: 0, endMin: 220 },
      { stage: 'deep', startMin: 220, endMin: 300 },
      { stage: 'rem', startMin: 300, endMin: 400 },
    ]);
  });
});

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
    const batch = assemble(buildSample('asleep', '2026-06-08 00:00', '22:30'), ...WATCH_SAMPLES);
    expect(batch.nights).toEqual([assembleNight(...WATCH_SAMPLES)]);
  });
});

describe('totals', () => {
  test('awakenings are one per 20 min awake after onset', () => {
    const session = buildSession('23:00', '07:00', { totals: { sleepMin: 411 }, latencyMin: 10 });
    expect(assembleNight(session).awakenings).toBe(2);
  });

  test('awakenings are capped at 10', () => {
    const session = buildSession('23:00', '07:00', { totals: { sleepMin: 400 }, awakenings: 29 });
    expect(assembleNight(session).awakenings).toBe(10);
  });

  test('of overlapping totals, the one with more sleep is used', () => {
    const night = assembleNight(
      buildSession('23:00', '07:00', { totals: { sleepMin: 400 } }),
      buildSession('23:30', '07:00', { totals: { sleepMin: 410 } }),
    );
    expect(getSleepMinutes(night)).toBe(410);
  });

  test('an oxygen minimum is not derived from the average', () => {
    const night = assembleNight(buildSample('asleep', '23:00', '07:00', { spo2Avg: 95 }));
    expect(night).toMatchObject({ spo2Avg: 95, spo2Min: null, hrAvg: null, hrEstimated: false });
  });
});

describe('several candidates', () => {
  const phoneNight = buildSample('asleep', '22:30', '07:30', { sourceName: 'Phone' });

  test('the source with stages wins, and the other is not added', () => {
    expect(assemble(phoneNight, ...WATCH_SAMPLES)).toEqual({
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
  expect(listSkipReasons(assemble(session))).toEqual([expectedReason]);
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
      const dates = assemble(...samples).nights.map((night) => nightDataSchema.parse(night).date);
      expect(dates).toEqual([...new Set(dates)].sort());
    },
  );
  fc.assert(property, { seed: 7, numRuns: 300 });
});
