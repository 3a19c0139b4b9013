import { buildNight } from '@tests/support/builders';

import { rateNight } from './rating';

test.each([
  [90, 'excellent'],
  [89, 'good'],
  [80, 'good'],
  [79, 'fair'],
  [70, 'fair'],
  [69, 'poor'],
])('a score of %d is %s', (score, expectedRating) => {
  expect(rateNight({ ...buildNight(), score })).toBe(expectedRating);
});

test('a high score on under six hours is not called good', () => {
  const night = buildNight({ bedTime: '02:00', latencyMin: 5, restfulness: 5 });

  expect([night.score, rateNight(night)]).toEqual([83, 'short']);
});

test('a high score that felt unrested is not called good', () => {
  expect(rateNight(buildNight({ restfulness: 2 }))).toBe('unrested');
});
