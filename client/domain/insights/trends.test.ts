import fc from 'fast-check';

import { buildNight, buildNights } from '@tests/support/builders';

import { getTrendInputRange } from './trendPeriod';
import { computeTrends } from './trends';
import { describeAverageSleep } from './trendText';

const TODAY = '2027-01-11';
const TARGET = { bedTime: '23:00', wakeTime: '07:00' };

function getTrends(nights, options = {}) {
  return computeTrends(nights, { period: 'week', today: TODAY, target: TARGET, ...options });
}

function buildMeasuredNight(date, overrides) {
  return { ...buildNight({ date }), hrEstimated: false, stagesEstimated: false, ...overrides };
}

describe('periods', () => {
  test.each([
    ['week', 7, '2027-01-05', '2026-12-29'],
    ['month', 30, '2026-12-13', '2026-11-13'],
    ['year', 12, '2026-02-01', '2025-02-21'],
  ])(
    'a %s has %d buckets from %s and reads from %s',
    (period, bucketCount, startDate, inputStartDate) => {
      const trends = getTrends([], { period });
      expect(trends.range).toEqual({ startDate, endDate: TODAY });
      expect(trends.buckets).toHaveLength(bucketCount);
      expect(getTrendInputRange(period, TODAY)).toEqual({
        startDate: inputStartDate,
        endDate: TODAY,
      });
    },
  );

  test('a day bucket holds the ID of its night', () => {
    expect(getTrends([buildNight()]).buckets[6]).toEqual({
      startDate: TODAY,
      endDate: TODAY,
      nightIds: ['night-2027-01-11'],
    });
  });

  test('a year bucket averages one calendar month', () => {
    const nights = [
      buildNight({ date: '2026-02-01' }),
      buildNight({ date: '2026-02-28', wakeTime: '06:00' }),
    ];
    const { buckets, series, schedule } = getTrends(nights, { period: 'year' });
    expect(buckets[0]).toMatchObject({ startDate: '2026-02-01', endDate: '2026-02-28' });
    expect(series.sleepMin.points[0]).toEqual({ value: 422, nightCount: 2, estimated: false });
    expect(schedule.spans[0]).toEqual({ bedOffsetMin: 0, wakeOffsetMin: 450 });
  });

  test('each night of the period is in exactly one bucket', () => {
    const nights = buildNights(400, TODAY);
    const property = fc.property(
      fc.shuffledSubarray(nights),
      fc.constantFrom('week', 'month', 'year'),
      (selectedNights, period) => {
        const { range, buckets } = getTrends(selectedNights, { period });
        const expectedIds = selectedNights
          .filter((night) => night.date >= range.startDate)
          .map((night) => night.id)
          .sort();
        expect(buckets.flatMap((bucket) => bucket.nightIds)).toEqual(expectedIds);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});

describe('series', () => {
  test('a missing night is null and does not lower the average', () => {
    const { score } = getTrends([buildNight({ date: '2027-01-06' }), buildNight()]).series;
    expect(score.points.map((point) => point && point.value)).toEqual([
      null,
      96,
      null,
      null,
      null,
      null,
      96,
    ]);
    expect(score.average.value).toBe(96);
  });

  test('an empty period has null figures', () => {
    expect(getTrends([])).toMatchObject({
      series: { sleepMin: { average: null } },
      sleepChangeMin: null,
      regularityIndex: null,
      sleepDebtMin: null,
    });
  });

  test.each([
    ['hrAvg', 62],
    ['spo2Avg', 96],
    ['spo2Min', 93],
    ['deepPercent', 19.5],
    ['remPercent', 23.5],
  ])('%s of a manual night is the estimate %d', (metric, value) => {
    expect(getTrends([buildNight()]).series[metric].average).toEqual({
      value,
      nightCount: 1,
      estimated: true,
    });
  });

  test('a value that the device did not measure is a gap', () => {
    expect(
      getTrends([buildMeasuredNight(TODAY, { hrAvg: null })]).series.hrAvg.points[6],
    ).toBeNull();
  });

  test('one estimate marks the average but not the measured points', () => {
    const { hrAvg } = getTrends([
      buildMeasuredNight('2027-01-10', { hrAvg: 50 }),
      buildNight(),
    ]).series;
    expect(hrAvg.points[5].estimated).toBe(false);
    expect(hrAvg.average).toEqual({ value: 56, nightCount: 2, estimated: true });
  });

  test('stages and heart rate have independent estimate flags', () => {
    const { series } = getTrends([buildMeasuredNight(TODAY, { stagesEstimated: true })]);
    expect([series.deepPercent.average.estimated, series.hrAvg.average.estimated]).toEqual([
      true,
      false,
    ]);
  });

  test('a long night does not offset the sleep debt of a short one', () => {
    const nights = [
      buildNight({ date: '2027-01-10', wakeTime: '05:00' }),
      buildNight({ wakeTime: '10:00' }),
    ];
    expect(getTrends(nights).sleepDebtMin).toBe(118);
  });

  test('regularity ignores the nights before the period', () => {
    const earlierNights = buildNights(7, '2027-01-04', { bedTime: '03:00' });
    expect(getTrends([...earlierNights, ...buildNights(7, TODAY)]).regularityIndex).toBe(100);
  });
});

describe('schedule', () => {
  function getLastTwoSpans(firstTimes, secondTimes, target = TARGET) {
    const nights = [buildNight({ ...firstTimes, date: '2027-01-10' }), buildNight(secondTimes)];
    return getTrends(nights, { target })
      .schedule.spans.slice(5)
      .map((span) => [span.bedOffsetMin, span.wakeOffsetMin]);
  }
  const DAY_TIMES = [
    { bedTime: '10:30', wakeTime: '18:00' },
    { bedTime: '12:30', wakeTime: '19:00' },
  ];

  test('bedtimes either side of midnight stay adjacent', () => {
    expect(getLastTwoSpans({ bedTime: '22:30' }, { bedTime: '00:30' })).toEqual([
      [-30, 480],
      [90, 480],
    ]);
  });

  test('bedtimes either side of noon stay adjacent for a daytime target', () => {
    expect(getLastTwoSpans(...DAY_TIMES, { bedTime: '11:00', wakeTime: '19:00' })).toEqual([
      [-30, 420],
      [90, 480],
    ]);
  });

  test('bedtimes 12 h off the target stay adjacent', () => {
    expect(getLastTwoSpans(...DAY_TIMES)).toEqual([
      [-750, -300],
      [-630, -240],
    ]);
  });

  test('the extent contains the target and every span', () => {
    expect(getTrends([buildNight({ bedTime: '01:00', wakeTime: '09:30' })]).schedule).toMatchObject(
      {
        target: { bedOffsetMin: 0, wakeOffsetMin: 480 },
        extent: { bedOffsetMin: 0, wakeOffsetMin: 630 },
      },
    );
  });

  test('a night keeps its recorded clock times after travel', () => {
    const nights = [buildNight()];
    setTimeZone('Asia/Tokyo');
    expect(getTrends(nights).schedule.spans[6]).toEqual({ bedOffsetMin: 0, wakeOffsetMin: 480 });
  });
});

describe('average sleep against the previous period', () => {
  test.each([
    ['06:42', 18, '18 min more than'],
    ['07:30', -30, '30 min less than'],
    ['07:00', 0, 'the same as'],
  ])('waking at %s in the previous week is a change of %d min', (wakeTime, changeMin, phrase) => {
    const trends = getTrends([buildNight({ date: '2027-01-04', wakeTime }), buildNight()]);
    expect(trends.sleepChangeMin).toBe(changeMin);
    expect(describeAverageSleep(trends).replace(/\s/g, ' ')).toBe(
      `You averaged 7 h 32 min over 1 night, ${phrase} the week before.`,
    );
  });

  test('a night before the previous period gives no comparison', () => {
    const trends = getTrends([buildNight({ date: '2026-12-28' }), buildNight()]);
    expect(describeAverageSleep(trends)).toMatch(/over 1 night\.$/);
  });

  test('an empty period asks for a night', () => {
    expect(describeAverageSleep(getTrends([]))).toContain('Log a night');
  });
});
