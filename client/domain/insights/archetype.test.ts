import fc from 'fast-check';

import { buildNights } from '@tests/support/builders';

import { computeArchetype } from './archetype';
import { describeArchetype } from './archetypeText';
import { createDateFormatter } from '../format/dateFormatter';

const TODAY = '2027-01-11';
const formatter = createDateFormatter({ languageTag: 'en-GB', uses24HourClock: true });

/**
 * Nights that alternate between `bedtimes`. The defaults match no type: each is at least 1.25
 * distance units from its threshold.
 */
function buildHistory({
  count = 14,
  endDate = TODAY,
  bedtimes = ['21:45', '00:45'],
  sleepMin = 500,
  deepPercent = 15,
  remPercent = 18,
  awakenings = 0,
  efficiency = 0.9,
  score = 80,
} = {}) {
  const deepMin = (sleepMin * deepPercent) / 100;
  const remMin = (sleepMin * remPercent) / 100;
  const stages = { deepMin, remMin, lightMin: sleepMin - deepMin - remMin };
  return buildNights(count, endDate).map((night, index) => ({
    ...night,
    ...stages,
    bedAt: `${night.date}T${bedtimes[index % bedtimes.length]}:00+01:00`,
    awakenings,
    efficiency,
    score,
  }));
}

function getArchetype(options) {
  return computeArchetype(buildHistory(options)).archetype;
}

describe('progress', () => {
  test.each([0, 13])('%d nights are too few', (count) => {
    expect(computeArchetype(buildHistory({ count }))).toEqual({
      status: 'needsNights',
      nightCount: count,
    });
  });

  test('the 14th night reveals the archetype', () => {
    expect(computeArchetype(buildHistory({ count: 14 })).status).toBe('ready');
  });

  test('only the latest 30 nights count, in any input order', () => {
    const nights = [
      ...buildHistory({ count: 30, score: 85 }),
      ...buildHistory({ endDate: '2026-06-01', score: 10 }),
    ];
    const property = fc.property(
      fc.shuffledSubarray(nights, { minLength: nights.length }),
      (shuffledNights) => {
        expect(computeArchetype(shuffledNights).archetype).toMatchObject({
          code: 'sleepChampion',
          summary: { nightCount: 30 },
        });
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe.each([
  ['sleepChampion', { score: 85 }, { score: 84 }],
  ['nightOwl', { bedtimes: ['23:31', '01:31'] }, { bedtimes: ['23:30', '01:30'] }],
  ['earlyBird', { bedtimes: ['20:59', '22:59'] }, { bedtimes: ['21:00', '23:00'] }],
  ['deepDiver', { deepPercent: 21.95 }, { deepPercent: 21.94 }],
  ['dreamWeaver', { remPercent: 24.95 }, { remPercent: 24.94 }],
  ['powerNapper', { sleepMin: 359, efficiency: 0.85 }, { sleepMin: 360 }],
  ['restlessWanderer', { awakenings: 3 }, { awakenings: 2 }],
  ['rhythmKeeper', { bedtimes: ['22:31', '23:29'] }, { bedtimes: ['22:30', '23:30'] }],
])('%s', (code, insideOptions, outsideOptions) => {
  test('matches just inside its threshold', () => {
    expect(getArchetype(insideOptions)).toMatchObject({
      code,
      isNearestMatch: false,
      secondCode: null,
    });
  });

  test('does not match just outside its threshold', () => {
    expect(getArchetype(outsideOptions).isNearestMatch).toBe(true);
  });
});

test('short sleep with an efficiency under 85% does not match powerNapper', () => {
  expect(getArchetype({ sleepMin: 300, efficiency: 0.849 }).isNearestMatch).toBe(true);
});

describe('circular bedtimes', () => {
  test('23:40 and 00:20 have the median 00:00 and a deviation of 20 min', () => {
    expect(getArchetype({ bedtimes: ['23:40', '00:20'] })).toMatchObject({
      code: 'rhythmKeeper',
      summary: { medianBedtime: '00:00', bedtimeDeviationMin: 20 },
    });
  });

  test('11:28 and 12:08 have the median 11:48 and a deviation of 20 min', () => {
    expect(getArchetype({ bedtimes: ['11:28', '12:08'] })).toMatchObject({
      code: 'nightOwl',
      summary: { medianBedtime: '11:48', bedtimeDeviationMin: 20 },
    });
  });

  test.each([
    ['15:59', 'nightOwl'],
    ['16:00', 'earlyBird'],
  ])('a bedtime of %s is %s', (bedtime, code) => {
    expect(getArchetype({ bedtimes: [bedtime] }).code).toBe(code);
  });
});

test.each([
  [['21:59', '22:00'], 'earlyBird'],
  [['00:30', '00:31'], 'nightOwl'],
  [['15:59', '16:00'], 'nightOwl'],
])('the unrounded median of %j is %s', (bedtimes, code) => {
  expect(getArchetype({ bedtimes }).code).toBe(code);
});

describe('priority order', () => {
  const restless = { bedtimes: ['23:00'], awakenings: 4 };
  const short = { ...restless, sleepMin: 300 };
  const highRem = { ...short, remPercent: 26 };
  const highDeep = { ...highRem, deepPercent: 23 };

  test.each([
    ['sleepChampion', 'nightOwl', { ...highDeep, bedtimes: ['02:00'], score: 90 }],
    ['sleepChampion', 'earlyBird', { ...highDeep, bedtimes: ['21:00'], score: 90 }],
    ['nightOwl', 'deepDiver', { ...highDeep, bedtimes: ['02:00'] }],
    ['earlyBird', 'deepDiver', { ...highDeep, bedtimes: ['21:00'] }],
    ['deepDiver', 'dreamWeaver', highDeep],
    ['dreamWeaver', 'powerNapper', highRem],
    ['powerNapper', 'restlessWanderer', short],
    ['restlessWanderer', 'rhythmKeeper', restless],
  ])('%s precedes %s, which becomes the second trait', (code, secondCode, options) => {
    expect(getArchetype(options)).toMatchObject({ code, secondCode });
  });
});

describe('nearest match', () => {
  test.each([
    ['nightOwl', { bedtimes: ['22:30', '01:30'] }],
    ['earlyBird', { bedtimes: ['21:00', '00:00'] }],
    ['deepDiver', { deepPercent: 18.4 }],
    ['dreamWeaver', { remPercent: 21.4 }],
    ['powerNapper', { sleepMin: 432 }],
    ['restlessWanderer', { awakenings: 2 }],
    ['rhythmKeeper', { bedtimes: ['22:09', '00:21'] }],
  ])('is %s when its threshold is the closest', (code, options) => {
    expect(getArchetype(options)).toMatchObject({ code, isNearestMatch: true, secondCode: null });
  });

  test('compares units: 20 min of sleep is closer than 2 points of deep sleep', () => {
    expect(getArchetype({ sleepMin: 380, deepPercent: 20 }).code).toBe('powerNapper');
  });

  test('is never sleepChampion, and a tie goes to the higher priority', () => {
    expect(getArchetype({ score: 84 }).code).toBe('nightOwl');
  });
});

describe('wording', () => {
  function getText(options) {
    const text = describeArchetype(getArchetype(options), formatter);
    return JSON.parse(JSON.stringify(text).replace(/\s/g, ' '));
  }

  test("uses the user's numbers", () => {
    expect(getText({ bedtimes: ['00:42', '01:02'], sleepMin: 380 })).toEqual({
      name: 'Night Owl',
      tagline: 'You come alive after dark.',
      estimateNote: null,
      traits: [
        'You usually go to bed around 00:52.',
        'You sleep 6 h 20 min a night on average.',
        'Your bedtime varies by about 10 min.',
      ],
      basis: 'This type has a usual bedtime after 00:30.',
      advice: [
        expect.stringContaining('try 00:37'),
        expect.stringContaining('1 h 10 min less than the 7 h 30 min goal'),
      ],
      secondTrait: { name: 'Rhythm Keeper', description: 'Your bedtime varies by about 10 min.' },
    });
  });

  test('says that a nearest match does not meet the condition', () => {
    expect(getText({ deepPercent: 21 })).toMatchObject({
      tagline: 'A little of everything, and closest to this.',
      basis:
        'No type fits you exactly, and this is the closest. A full match has 22% deep sleep or more.',
    });
  });

  test('labels estimated stages', () => {
    expect(getText({ remPercent: 26 }).traits[0]).toBe('REM is an estimated 26% of your sleep.');
  });

  test('labels a type that rests on estimated stages', () => {
    expect(getText({ remPercent: 26 }).estimateNote).toBe('From estimated sleep stages');
  });

  test('advises a Sleep Champion with short nights to sleep more', () => {
    expect(getText({ score: 86, sleepMin: 350 }).advice[1]).toContain('more room for sleep');
  });
});
