import { computeManualNight } from '@/domain/nights/manualNight';
import { shiftDate } from '@/domain/time/calendarDate';

/** The wizard answers of acceptance check 2, which score 96. */
export function buildNightInput(overrides = {}) {
  return {
    date: '2027-01-11',
    bedTime: '23:00',
    wakeTime: '07:00',
    latencyMin: 20,
    awakenings: 1,
    restfulness: 4,
    snoring: false,
    racingHeart: false,
    ...overrides,
  };
}

export function buildNight(inputOverrides = {}) {
  const input = buildNightInput(inputOverrides);
  const now = new Date(`${input.date}T12:00`);
  const result = computeManualNight(input, { id: `night-${input.date}`, now });
  if ('error' in result) throw new Error(`The night input is invalid: ${result.error}`);
  return result.night;
}

/** `count` consecutive nights, oldest first, of which the last is dated `endDate`. */
export function buildNights(count, endDate, inputOverrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildNight({ ...inputOverrides, date: shiftDate(endDate, index + 1 - count) }),
  );
}
