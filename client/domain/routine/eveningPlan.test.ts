import { computeEveningPlan, findNextActivity } from './eveningPlan';
import { routineDaySchema } from './routineDay';

const SCHEDULE = { bedtimeTarget: '23:00', wakeTarget: '07:00' };

function buildDay(doneKinds = []) {
  const completedAt = Object.fromEntries(doneKinds.map((kind) => [kind, '2027-01-11T20:00:00Z']));
  return routineDaySchema.parse({ date: '2027-01-11', completedAt });
}

test('the plan counts back from the bedtime, across midnight', () => {
  expect(computeEveningPlan('00:15')).toEqual({
    lastCaffeine: '15:15',
    windDown: '23:15',
    screensOff: '23:45',
    bedtime: '00:15',
  });
});

test.each([
  ['08:00', 'caffeine'],
  ['18:30', 'bedtimePlan'],
  ['22:05', 'breathing'],
  ['22:40', 'screenOff'],
  ['00:30', 'lightsOff'],
  ['03:59', 'lightsOff'],
  ['04:00', 'caffeine'],
])('up next at %s is %s', (time, expectedKind) => {
  expect(findNextActivity(buildDay(), SCHEDULE, time).kind).toBe(expectedKind);
});

test('up next follows a day sleeper’s bedtime', () => {
  const schedule = { bedtimeTarget: '08:30', wakeTarget: '15:30' };

  expect(findNextActivity(buildDay(), schedule, '08:05').kind).toBe('screenOff');
});

test('up next gives the time of an activity that is not due yet', () => {
  expect(findNextActivity(buildDay(['caffeine']), SCHEDULE, '15:00')).toEqual({
    kind: 'bedtimePlan',
    dueTime: '18:00',
    isDue: false,
  });
});

test('nothing is up next once the lights are off at bedtime', () => {
  expect(findNextActivity(buildDay(['lightsOff']), SCHEDULE, '22:55')).toBeNull();
});
