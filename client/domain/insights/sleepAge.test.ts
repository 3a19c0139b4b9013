import fc from 'fast-check';

import { buildNights } from '@tests/support/builders';

import { computeSleepAge } from './sleepAge';
import { describeSleepAge, describeSleepAgeFactor } from './sleepAgeText';

const TODAY = '2027-01-11';
const NIGHTS = buildNights(4, TODAY);

/** The defaults equal every reference for a 35-year-old. */
function getSleepAge({
  age = 35,
  sleepMin = 450,
  deepPercent = 20,
  remPercent = 20,
  efficiency = 0.85,
  estimatedCount = 0,
} = {}) {
  const deepMin = (sleepMin * deepPercent) / 100;
  const remMin = (sleepMin * remPercent) / 100;
  const nights = NIGHTS.map((night, index) => ({
    ...night,
    deepMin,
    remMin,
    lightMin: sleepMin - deepMin - remMin,
    efficiency,
    stagesEstimated: index < estimatedCount,
  }));
  return computeSleepAge(nights, { birthYear: 2027 - age, today: TODAY });
}

test('no nights give null', () => {
  expect(computeSleepAge([], { birthYear: 1992, today: TODAY })).toBeNull();
});

test('manual nights of 452 min with 88 deep and 106 REM make a 35-year-old 28', () => {
  expect(computeSleepAge(NIGHTS, { birthYear: 1992, today: TODAY })).toEqual({
    realAge: 35,
    sleepAge: 28,
    factors: [
      { kind: 'duration', value: 452, reference: 450, years: 0 },
      { kind: 'efficiency', value: 94.1, reference: 85, years: -4 },
      { kind: 'deep', value: 19.5, reference: 20, years: 0 },
      { kind: 'rem', value: 23.4, reference: 20, years: -3 },
    ],
    isClamped: false,
    estimated: true,
    nightCount: 4,
    bestChange: null,
  });
});

test.each([
  [{}, 35],
  [{ deepPercent: 19.01 }, 35],
  [{ deepPercent: 19 }, 36],
  [{ deepPercent: 22.9 }, 33],
  [{ remPercent: 17 }, 38],
  [{ remPercent: 21 }, 34],
  [{ efficiency: 0.831 }, 35],
  [{ efficiency: 0.83 }, 36],
  [{ efficiency: 0.57 }, 49],
  [{ efficiency: 0.9 }, 33],
  [{ sleepMin: 436 }, 35],
  [{ sleepMin: 435 }, 36],
  [{ sleepMin: 495 }, 38],
])('%j gives a 35-year-old the sleep age %d', (options, expected) => {
  expect(getSleepAge(options).sleepAge).toBe(expected);
});

test.each([
  [29, 21, 20],
  [30, 20, 20],
  [39, 20, 20],
  [40, 20, 19],
  [49, 20, 19],
  [50, 19, 19],
  [59, 19, 19],
  [60, 18, 18],
  [70, 18, 18],
])('the norms at age %d are %d deep and %d REM', (age, deepPercent, remPercent) => {
  const [, , deep, rem] = getSleepAge({ age }).factors;
  expect([deep.reference, rem.reference]).toEqual([deepPercent, remPercent]);
});

test.each([
  [{ age: 20, deepPercent: 23 }, 18, false],
  [{ age: 20, deepPercent: 24 }, 18, true],
  [{ age: 88, deepPercent: 14 }, 90, false],
  [{ age: 88, deepPercent: 13 }, 90, true],
])('%j gives %d with isClamped %s', (options, sleepAge, isClamped) => {
  expect(getSleepAge(options)).toMatchObject({ sleepAge, isClamped });
});

test.each([
  [2, false],
  [3, true],
])('%d of 4 nights with estimated stages set estimated to %s', (estimatedCount, expected) => {
  expect(getSleepAge({ estimatedCount }).estimated).toBe(expected);
});

test('the factors sum to the difference exactly when the clamp does not apply', () => {
  const optionsArbitrary = fc.record({
    age: fc.integer({ min: 13, max: 100 }),
    sleepMin: fc.integer({ min: 200, max: 700 }),
    deepPercent: fc.double({ min: 0, max: 40, noNaN: true }),
    remPercent: fc.double({ min: 0, max: 40, noNaN: true }),
    efficiency: fc.double({ min: 0.4, max: 1, noNaN: true }),
  });
  const property = fc.property(optionsArbitrary, (options) => {
    const { factors, sleepAge, realAge, isClamped } = getSleepAge(options);
    const totalYears = factors.reduce((total, factor) => total + factor.years, 0);
    expect(totalYears === sleepAge - realAge).toBe(!isClamped);
  });
  fc.assert(property, { seed: 1 });
});

describe('best change', () => {
  test('is the factor that adds the most years', () => {
    expect(getSleepAge({ sleepMin: 420, deepPercent: 15 }).bestChange).toMatchObject({
      factor: { kind: 'deep' },
      yearsSaved: 5,
    });
  });

  test('is duration in a tie', () => {
    expect(getSleepAge({ sleepMin: 420, deepPercent: 18 }).bestChange.factor.kind).toBe('duration');
  });

  test('saves only the years that the clamp lets show', () => {
    expect(getSleepAge({ age: 88, deepPercent: 10 }).bestChange.yearsSaved).toBe(4);
  });
});

describe('wording', () => {
  test.each([
    [{}, 'The same as your age of 35'],
    [{ deepPercent: 19 }, '1 year older than your age of 35'],
    [{ deepPercent: 22 }, '2 years younger than your age of 35'],
  ])('compares %j with the real age', (options, expected) => {
    expect(describeSleepAge(getSleepAge(options)).comparison).toBe(expected);
  });

  test.each([
    [{ sleepMin: 405 }, /^Sleeping 45\smin more a night would take 3 years off/],
    [{ sleepMin: 540 }, /do not cut sleep/],
    [{ efficiency: 0.8 }, /85% of your time in bed would take 2 years off/],
    [{ remPercent: 18, estimatedCount: 4 }, /20% REM.*an estimate, not a measurement/],
    [{ age: 99, deepPercent: 10 }, /18% deep sleep would help most/],
    [{}, /None of the four factors adds years/],
  ])('describes the best change for %j', (options, expected) => {
    expect(describeSleepAge(getSleepAge(options)).bestChange).toMatch(expected);
  });

  test('mentions the clamp only when it applies', () => {
    expect(describeSleepAge(getSleepAge({ age: 16 })).clampNote).toContain('between 18 and 90');
    expect(describeSleepAge(getSleepAge()).clampNote).toBeNull();
  });

  test('does not display a full point that the years did not count', () => {
    const [, , deep] = getSleepAge({ deepPercent: 19.01 }).factors;
    expect(describeSleepAgeFactor(deep)).toEqual({
      label: 'Deep sleep',
      detail: '19.1% against 20%',
    });
  });
});
