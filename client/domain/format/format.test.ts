import { createDateFormatter } from './dateFormatter';
import { formatCompactDuration, formatDuration } from './duration';

const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

test.each([
  [0, '0 min', '0 min'],
  [28, '28 min', '28 min'],
  [245, '4 h 5 min', '4 h 05'],
  [479.6, '8 h', '8 h'],
])(
  '%d minutes read "%s", or "%s" in a column',
  (durationMin, expectedText, expectedCompactText) => {
    expect(normalizeSpaces(formatDuration(durationMin))).toBe(expectedText);
    expect(normalizeSpaces(formatCompactDuration(durationMin))).toBe(expectedCompactText);
  },
);

test.each([
  [true, '00:05'],
  [false, '12:05 AM'],
])('with uses24HourClock %s, five past midnight reads %s', (uses24HourClock, expectedText) => {
  const { formatTime } = createDateFormatter({ languageTag: 'en-US', uses24HourClock });

  expect(normalizeSpaces(formatTime('00:05'))).toBe(expectedText);
});

test('a date keeps its day west of UTC', () => {
  setTimeZone('America/Los_Angeles');
  const { formatLongDate } = createDateFormatter({ languageTag: 'de-DE', uses24HourClock: true });

  expect(formatLongDate('2027-01-11')).toBe('11. Januar 2027');
});
