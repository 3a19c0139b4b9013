import { buildNight, buildNights } from '@tests/support/builders';

import { formatDoctorSummary } from './doctorSummary';
import { createScoreFit } from './patterns';
import { listScheduleTicks } from './scheduleChart';
import { computeTrends } from './trends';
import { formatSleepDebt, listAxisLabels } from './trendText';
import { createDateFormatter } from '../format/dateFormatter';
import { formatSigned } from '../format/signedNumber';

const TODAY = '2027-01-11';
const formatter = createDateFormatter({ languageTag: 'en-GB', uses24HourClock: true });

test.each([
  [-30, 500, [0, 120, 240, 360, 480]],
  [0, 90, [0, 60]],
  [-700, 480, [-480, -240, 0, 240, 480]],
])(
  'a schedule axis from %d to %d has the ticks %j',
  (bedOffsetMin, wakeOffsetMin, expectedTicks) => {
    expect(listScheduleTicks({ bedOffsetMin, wakeOffsetMin })).toEqual(expectedTicks);
  },
);

test('a month has an axis label every 14 days, ending today', () => {
  const target = { bedTime: '23:00', wakeTime: '07:00' };
  const trends = computeTrends([buildNight()], { period: 'month', today: TODAY, target });

  expect(listAxisLabels(trends, formatter).filter(Boolean)).toEqual(['14 Dec', '28 Dec', '11 Jan']);
});

test.each([
  [599, '9 h 59'],
  [635, '11 h'],
])('a sleep debt of %d min reads "%s"', (sleepDebtMin, expectedText) => {
  expect(formatSleepDebt(sleepDebtMin).replace(/\s/g, ' ')).toBe(expectedText);
});

test.each([
  [0.456, '+0.46'],
  [-0.5, '−0.50'],
  [-0.004, '0.00'],
])('the correlation %d reads "%s"', (correlation, expectedText) => {
  expect(formatSigned(correlation, 2)).toBe(expectedText);
});

test('the fit line passes through collinear points', () => {
  const points = [0, 1, 4].map((habitValue) => ({ habitValue, score: 90 - 2 * habitValue }));

  expect(createScoreFit(points)(3)).toBeCloseTo(84);
});

test('the doctor’s summary dates the nights behind its averages', () => {
  expect(formatDoctorSummary(buildNights(3, '2026-05-10'), TODAY, formatter)).toContain(
    'Latest 3 logged nights, 8 May 2026 to 10 May 2026',
  );
});
