import { suggestBedtime } from './suggestedBedtime';

test.each([
  ['23:00', '07:00', '23:00'],
  ['00:15', '06:30', '22:45'],
  ['08:30', '15:30', '07:45'],
])('a schedule from %s to %s needs bed at %s for 7.5 h', (bedtimeTarget, wakeTarget, expected) => {
  expect(suggestBedtime({ bedtimeTarget, wakeTarget }, 450)).toBe(expected);
});
