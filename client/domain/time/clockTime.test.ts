import {
  computeCircularMean,
  computeCircularMedian,
  getSignedDistance,
  shiftClockTime,
} from './clockTime';

test.each([
  [['23:30', '00:30'], '00:00'],
  [['11:28', '12:08'], '11:48'],
])('the circular mean of %j is %s', (times, expectedTime) => {
  expect(computeCircularMean(times)).toBe(expectedTime);
});

test('the circular median ignores one outlier across midnight', () => {
  expect(computeCircularMedian(['23:40', '23:50', '03:00'])).toBe('23:50');
});

test('shifting a time wraps around midnight', () => {
  expect(shiftClockTime('00:15', -30)).toBe('23:45');
});

test('the signed distance takes the shorter way', () => {
  expect(getSignedDistance('00:10', '23:50')).toBe(-20);
});
