import fc from 'fast-check';

import { buildNight, buildNights } from '@tests/support/builders';

import { computeRegularityIndex } from './regularity';
import { shiftDate } from '../time/calendarDate';
import { toClockTime } from '../time/clockTime';

function buildAlternatingNights(first, second) {
  return Array.from({ length: 7 }, (_, index) =>
    buildNight({ ...(index % 2 ? second : first), date: shiftDate('2027-01-05', index) }),
  );
}

test('an identical schedule gives 100', () => {
  expect(computeRegularityIndex(buildNights(6, '2027-01-11'))).toBe(100);
});

test('alternating 23:00–07:00 and 00:00–08:00 gives 83.3', () => {
  const nights = buildAlternatingNights({}, { bedTime: '00:00', wakeTime: '08:00' });
  expect(computeRegularityIndex(nights)).toBe(83.3);
});

test('bedtimes either side of noon are one hour apart', () => {
  const nights = buildAlternatingNights(
    { bedTime: '11:30', wakeTime: '19:30' },
    { bedTime: '12:30', wakeTime: '20:30' },
  );
  expect(computeRegularityIndex(nights)).toBe(83.3);
});

test('sleep starts after the latency', () => {
  expect(
    computeRegularityIndex(buildAlternatingNights({ latencyMin: 0 }, { latencyMin: 36 })),
  ).toBe(95);
});

test('alternating 8 h of night sleep and 8 h of day sleep gives -33.3', () => {
  const nights = buildAlternatingNights(
    { latencyMin: 0 },
    { latencyMin: 0, bedTime: '10:00', wakeTime: '18:00' },
  );
  expect(computeRegularityIndex(nights)).toBe(-33.3);
});

test('four pairs are too few', () => {
  expect(computeRegularityIndex(buildNights(5, '2027-01-11'))).toBeNull();
});

test('the nights either side of a gap are not a pair', () => {
  const lateNights = buildNights(4, '2027-01-11', { bedTime: '03:00', wakeTime: '11:00' });
  expect(computeRegularityIndex([...buildNights(3, '2027-01-06'), ...lateNights])).toBe(100);
});

test('a clock change compares states 24 elapsed hours apart', () => {
  // The wake time moves by 60 min in one pair and the bedtime in the next: 120 min over 5 pairs.
  expect(computeRegularityIndex(buildNights(6, '2026-10-27'))).toBe(96.7);
});

test('the index equals a minute-by-minute comparison', () => {
  const scheduleArbitrary = fc.record({
    bedMin: fc.integer({ min: -240, max: 480 }),
    durationMin: fc.integer({ min: 300, max: 700 }),
  });
  const isAsleep = ({ bedMin, durationMin }, minute) =>
    minute >= bedMin && minute < bedMin + durationMin;
  const minutes = Array.from({ length: 1440 }, (_, index) => index - 240);

  const property = fc.property(
    fc.array(scheduleArbitrary, { minLength: 6, maxLength: 10 }),
    (schedules) => {
      const nights = schedules.map(({ bedMin, durationMin }, index) =>
        buildNight({
          date: shiftDate('2027-01-01', index),
          bedTime: toClockTime(bedMin),
          wakeTime: toClockTime(bedMin + durationMin),
          latencyMin: 0,
        }),
      );
      const matches = schedules
        .slice(1)
        .flatMap((schedule, index) =>
          minutes.map(
            (minute) => isAsleep(schedule, minute) === isAsleep(schedules[index], minute),
          ),
        );
      const expected = (200 * matches.filter(Boolean).length) / matches.length - 100;
      expect(Math.abs(computeRegularityIndex(nights) - expected)).toBeLessThan(0.051);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 50 });
});
