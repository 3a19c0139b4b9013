import { getRoutineDay, getTrailingRange, listMonthKeys, shiftDate } from './calendarDate';

test.each([
  ['2027-01-11T03:59', '2027-01-10'],
  ['2027-01-11T04:00', '2027-01-11'],
  ['2027-01-01T00:00', '2026-12-31'],
  ['2027-03-28T04:00', '2027-03-28'],
  ['2026-10-25T03:59', '2026-10-24'],
])('the routine day of local time %s is %s', (time, expectedDate) => {
  expect(getRoutineDay(new Date(time))).toBe(expectedDate);
});

test('shifting a date counts calendar days across a clock change', () => {
  expect(shiftDate('2026-10-24', 2)).toBe('2026-10-26');
});

test('shifting a date works where the clocks change at midnight', () => {
  setTimeZone('America/Santiago');

  expect(shiftDate('2026-09-05', 1)).toBe('2026-09-06');
});

test('a trailing range includes its last day', () => {
  expect(getTrailingRange('2027-01-03', 7)).toEqual({
    startDate: '2026-12-28',
    endDate: '2027-01-03',
  });
});

test('a range lists every month that it touches', () => {
  const months = listMonthKeys({ startDate: '2026-11-30', endDate: '2027-01-01' });

  expect(months).toEqual(['2026-11', '2026-12', '2027-01']);
});
