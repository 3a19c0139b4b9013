import { buildNight, buildNights } from '@tests/support/builders';

import { getLastNightDate } from './lastNight';
import { createDefaultInput } from './wizardDefaults';

const SCHEDULE = { bedtimeTarget: '22:30', wakeTarget: '06:30' };

test('without recent nights, the times come from the profile', () => {
  expect(createDefaultInput('2027-01-11', SCHEDULE, [])).toMatchObject({
    bedTime: '22:30',
    wakeTime: '06:30',
    latencyMin: 15,
  });
});

test('times and latency are the medians of the recent nights, in five-minute steps', () => {
  const nights = [
    buildNight({ bedTime: '23:40', latencyMin: 10 }),
    buildNight({ bedTime: '00:12', latencyMin: 24 }),
    buildNight({ bedTime: '02:00', latencyMin: 90 }),
  ];

  expect(createDefaultInput('2027-01-11', SCHEDULE, nights)).toMatchObject({
    bedTime: '00:10',
    latencyMin: 25,
  });
});

test('symptoms are never carried over', () => {
  const nights = buildNights(7, '2027-01-10', {
    awakenings: 6,
    restfulness: 1,
    snoring: true,
    racingHeart: true,
  });

  expect(createDefaultInput('2027-01-11', SCHEDULE, nights)).toMatchObject({
    awakenings: 1,
    restfulness: 3,
    snoring: false,
    racingHeart: false,
  });
});

test.each([
  ['06:30', '2027-01-11T05:00', '2027-01-11'],
  ['06:30', '2027-01-12T01:00', '2027-01-11'],
  ['03:30', '2027-01-12T03:50', '2027-01-12'],
  ['15:30', '2027-01-11T05:00', '2027-01-10'],
  ['15:30', '2027-01-11T15:00', '2027-01-11'],
])('for a wake target of %s, last night at %s is dated %s', (wakeTarget, time, expectedDate) => {
  expect(getLastNightDate({ ...SCHEDULE, wakeTarget }, new Date(time))).toBe(expectedDate);
});
