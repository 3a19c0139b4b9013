import fc from 'fast-check';

import { buildNights } from '@tests/support/builders';

import { computePatterns, getPatternInputRange } from './patterns';
import { describePattern, formatHabitRange } from './patternText';
import { habitLogSchema } from '../routine/habitLog';
import { shiftDate } from '../time/calendarDate';

const TODAY = '2027-01-11';
const CUPS = [0, 1, 2, 3, 4, 0, 1, 2, 3, 4];
// The expected correlations of these with `CUPS` are from SciPy's pearsonr.
const STRONG_SCORES = [92, 90, 88, 80, 78, 94, 89, 85, 84, 75];
const MODERATE_SCORES = [85, 90, 80, 88, 78, 88, 79, 85, 84, 80];

function getPatterns(values, scores, field = 'caffeineCups') {
  const nights = buildNights(scores.length, TODAY).map((night, index) => ({
    ...night,
    score: scores[index],
  }));
  const logs = nights.map((night, index) =>
    habitLogSchema.parse({ date: shiftDate(night.date, -1), [field]: values[index] }),
  );
  return computePatterns(nights, logs, TODAY);
}

function getCaffeinePattern(values, scores) {
  return getPatterns(values, scores).caffeine;
}

function repeatThreeTimes(values) {
  return [...values, ...values, ...values];
}

describe('pairing', () => {
  test.each([
    ['exercise', 'exerciseMin'],
    ['caffeine', 'caffeineCups'],
    ['stress', 'stress'],
    ['mood', 'mood'],
  ])('%s pairs %s with the night of the next date', (habit, field) => {
    const pattern = getPatterns(
      CUPS.map((value) => value + 1),
      STRONG_SCORES,
      field,
    )[habit];
    expect(pattern.points[0]).toEqual({ date: '2027-01-02', habitValue: 1, score: 92 });
  });

  test('an unanswered habit is skipped and an answer of 0 counts', () => {
    expect(getCaffeinePattern([...CUPS.slice(0, 9), null], STRONG_SCORES)).toEqual({
      status: 'needsNights',
      habit: 'caffeine',
      nightCount: 9,
      missingNightCount: 1,
    });
  });

  test('only the nights of the last 30 days count', () => {
    const pattern = getCaffeinePattern(
      [9, ...repeatThreeTimes(CUPS)],
      [0, ...repeatThreeTimes(STRONG_SCORES)],
    );
    expect(pattern.nightCount).toBe(30);
  });

  test('the input range includes the routine day before the first night', () => {
    expect(getPatternInputRange(TODAY)).toEqual({ startDate: '2026-12-12', endDate: TODAY });
  });
});

describe('correlation', () => {
  test('a significant correlation is not an early hint', () => {
    expect(getCaffeinePattern(CUPS, STRONG_SCORES)).toMatchObject({
      correlation: expect.closeTo(-0.9647, 4),
      strength: 'strong',
      isEarlyHint: false,
    });
  });

  test.each([
    [10, true, CUPS, MODERATE_SCORES],
    [30, false, repeatThreeTimes(CUPS), repeatThreeTimes(MODERATE_SCORES)],
  ])(
    'a moderate correlation over %d nights sets isEarlyHint to %s',
    (nightCount, isEarlyHint, values, scores) => {
      expect(getCaffeinePattern(values, scores)).toMatchObject({
        nightCount,
        correlation: expect.closeTo(-0.4742, 4),
        strength: 'moderate',
        isEarlyHint,
      });
    },
  );

  // Two binary variables that agree on 6 of 10 balanced pairs have r = 0.2 exactly.
  test.each([
    [90, 'weak'],
    [89, 'none'],
  ])('at the threshold of 0.2, a last score of %d has the strength %s', (lastScore, strength) => {
    const values = [0, 0, 0, 0, 0, 1, 1, 1, 1, 1];
    const scores = [80, 80, 80, 90, 90, 80, 80, 90, 90, lastScore];
    expect(getCaffeinePattern(values, scores).strength).toBe(strength);
  });

  test.each([
    ['habit', Array(10).fill(2), STRONG_SCORES],
    ['score', CUPS, Array(10).fill(85)],
  ])('a constant %s is no clear link', (_, values, scores) => {
    expect(getCaffeinePattern(values, scores)).toMatchObject({
      correlation: null,
      strength: 'none',
      isEarlyHint: false,
    });
  });
});

describe('higher and lower days', () => {
  test('each group has its range, count and mean score', () => {
    expect(getCaffeinePattern(CUPS, STRONG_SCORES).comparison).toEqual({
      lower: { minValue: 0, maxValue: 1, nightCount: 4, meanScore: 91 },
      higher: { minValue: 2, maxValue: 4, nightCount: 6, meanScore: 82 },
      scoreDifference: -9,
    });
  });

  test('a constant habit has no groups', () => {
    expect(getCaffeinePattern(Array(10).fill(2), STRONG_SCORES).comparison).toBeNull();
  });

  test('the groups cover every night and their ranges are disjoint', () => {
    const valuesArbitrary = fc
      .array(fc.integer({ min: 0, max: 10 }), { minLength: 10, maxLength: 10 })
      .filter((values) => new Set(values).size > 1);
    const property = fc.property(valuesArbitrary, (values) => {
      const { lower, higher } = getCaffeinePattern(values, STRONG_SCORES).comparison;
      expect(lower.nightCount + higher.nightCount).toBe(10);
      expect(lower.maxValue).toBeLessThan(higher.minValue);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('wording', () => {
  test('a link "goes with" the score and states its night count', () => {
    expect(describePattern(getCaffeinePattern(CUPS, STRONG_SCORES))).toEqual({
      name: 'Caffeine',
      axisLabel: 'Cups of caffeine',
      label: 'Strong link',
      description: 'Over 10 nights, more caffeine goes with a lower score.',
      comparison:
        'Your average score was 9 points lower after days with 2–4 cups (6 nights) than after days with 0–1 cups (4 nights).',
    });
  });

  test('an early hint says that it could be chance', () => {
    expect(describePattern(getCaffeinePattern(CUPS, MODERATE_SCORES))).toMatchObject({
      label: 'Early hint',
      description: expect.stringContaining('could still be chance'),
    });
  });

  test('no variance reads as no clear link', () => {
    expect(describePattern(getCaffeinePattern(CUPS, Array(10).fill(85)))).toMatchObject({
      label: 'No clear link',
      comparison: expect.stringContaining('was the same'),
    });
  });

  test('too few nights name the missing count and the check-in', () => {
    expect(describePattern(getPatterns([1, 2, 3], [80, 80, 80], 'stress').stress)).toMatchObject({
      label: 'Need more nights',
      description:
        '7 more nights to go. Enter your stress in the journal, then log the night that follows.',
    });
  });
});

test.each([
  ['exercise', 20, 45, '20–45 min'],
  ['caffeine', 1, 1, '1 cup'],
  ['stress', 4, 5, 'stress 4–5'],
])('the %s range from %d to %d reads "%s"', (habit, minValue, maxValue, expected) => {
  expect(formatHabitRange(habit, { minValue, maxValue })).toBe(expected);
});
