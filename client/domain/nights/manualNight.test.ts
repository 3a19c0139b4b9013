import fc from 'fast-check';

import { buildNight, buildNightInput } from '@tests/support/builders';

import { computeManualNight } from './manualNight';
import { getTimeInBedMinutes } from './night';
import { computeScoreTerms } from './score';
import { shiftDate } from '../time/calendarDate';
import { toClockTime } from '../time/clockTime';
import { getElapsedMinutes } from '../time/timestamp';

const OPTIONS = { id: 'night', now: new Date('2027-01-11T08:00') };

describe('estimates', () => {
  test('the stages follow the sleep time and restfulness', () => {
    expect(buildNight()).toMatchObject({
      awakeMin: 28,
      lightMin: 258,
      deepMin: 88,
      remMin: 106,
      score: 96,
    });
  });

  test('every symptom moves heart rate and oxygen', () => {
    const night = buildNight({ restfulness: 1, snoring: true, racingHeart: true });

    expect(night).toMatchObject({ hrAvg: 82, spo2Avg: 93, spo2Min: 87, hrEstimated: true });
  });

  test('a half minute of deep sleep rounds up', () => {
    // 425 minutes asleep at 18% are 76.5.
    expect(buildNight({ latencyMin: 55, awakenings: 0, restfulness: 3 }).deepMin).toBe(77);
  });
});

describe('dates', () => {
  test('bed is the day before when the wake time is earlier on the clock', () => {
    expect(buildNight().bedAt).toBe('2027-01-10T23:00:00+01:00');
  });

  test('a day sleeper goes to bed on the wake date', () => {
    expect(buildNight({ bedTime: '09:00', wakeTime: '15:30' }).bedAt).toBe(
      '2027-01-11T09:00:00+01:00',
    );
  });

  test.each([
    ['2026-10-25', 540],
    ['2027-03-28', 420],
  ])('23:00 to 07:00 across the clock change of %s lasts %d minutes', (date, expectedMinutes) => {
    expect(getTimeInBedMinutes(buildNight({ date }))).toBe(expectedMinutes);
  });

  test('editing the answers in another zone keeps the instants', () => {
    const originalNight = buildNight({ date: '2026-10-25' });
    setTimeZone('Asia/Tokyo');

    const input = buildNightInput({ date: '2026-10-25', restfulness: 2 });
    const { night } = computeManualNight(input, { ...OPTIONS, originalNight });

    expect(night).toMatchObject({ bedAt: originalNight.bedAt, wakeAt: originalNight.wakeAt });
  });

  test('editing the times in another zone keeps the offset where the user slept', () => {
    const originalNight = buildNight();
    setTimeZone('Asia/Tokyo');

    const { night } = computeManualNight(buildNightInput({ wakeTime: '07:05' }), {
      ...OPTIONS,
      originalNight,
    });

    expect(night.wakeAt).toBe('2027-01-11T07:05:00+01:00');
  });
});

describe('validation', () => {
  test.each([
    ['futureDate', { date: '2027-01-12' }],
    ['timeInBedTooLong', { wakeTime: '22:00' }],
    ['timeInBedTooLong', { wakeTime: '23:00' }],
    ['timeInBedTooLong', { wakeTime: '15:01' }],
    ['timeInBedTooShort', { bedTime: '06:01' }],
    ['noSleepTime', { bedTime: '05:00', latencyMin: 40, awakenings: 10 }],
  ])('%s refuses %j', (error, overrides) => {
    expect(computeManualNight(buildNightInput(overrides), OPTIONS)).toEqual({ error });
  });

  test.each([
    ['exactly 1 h', { bedTime: '06:00' }],
    ['exactly 16 h', { bedTime: '15:00' }],
    ['a wake time later today', { wakeTime: '09:00' }],
    ['one minute asleep', { latencyMin: 471 }],
  ])('%s is accepted', (_name, overrides) => {
    expect(computeManualNight(buildNightInput(overrides), OPTIONS)).toHaveProperty('night');
  });
});

describe('every valid wizard input', () => {
  const clockTimes = fc.integer({ min: 0, max: 1439 }).map(toClockTime);
  const nights = fc
    .record({
      date: fc.oneof(
        fc.constantFrom('2026-03-29', '2026-10-25'),
        fc.nat(3650).map((dayCount) => shiftDate('2027-01-11', -dayCount)),
      ),
      bedTime: clockTimes,
      wakeTime: clockTimes,
      latencyMin: fc.nat(480),
      awakenings: fc.nat(10),
      restfulness: fc.integer({ min: 1, max: 5 }),
      snoring: fc.boolean(),
      racingHeart: fc.boolean(),
    })
    .map((input) => computeManualNight(input, OPTIONS).night)
    .filter(Boolean);

  const checkEveryNight = (check) =>
    fc.assert(fc.property(nights, check), { seed: 1, numRuns: 3000 });

  test('scores an integer from 0 to 100', () => {
    checkEveryNight(({ score }) => {
      expect(Number.isInteger(score) && score >= 0 && score <= 100).toBe(true);
    });
  });

  test('has stages that sum to the time in bed', () => {
    checkEveryNight(({ awakeMin, lightMin, deepMin, remMin, bedAt, wakeAt }) => {
      expect(awakeMin + lightMin + deepMin + remMin).toBe(getElapsedMinutes(bedAt, wakeAt));
    });
  });

  test('has no negative stage', () => {
    checkEveryNight(({ awakeMin, lightMin, deepMin, remMin }) => {
      expect(Math.min(awakeMin, lightMin, deepMin, remMin)).toBeGreaterThanOrEqual(0);
    });
  });

  test('shows score terms that sum to the score', () => {
    checkEveryNight((night) => {
      expect(computeScoreTerms(night).reduce((total, term) => total + term.points, 0)).toBe(
        night.score,
      );
    });
  });

  test('shows no score term above its maximum', () => {
    checkEveryNight((night) => {
      expect(computeScoreTerms(night).filter((term) => term.points > term.maxPoints)).toEqual([]);
    });
  });
});
