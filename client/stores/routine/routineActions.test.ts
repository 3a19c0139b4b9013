import { computeCurrentStreak } from '@/domain/routine/streak';
import {
  completeActivities,
  logNight,
  readRewardTotals,
  readStoredDocument,
  startTestApp,
} from '@tests/support/headlessApp';

import { completeActivity, startRoutineDay } from './routineActions';
import { routineDayCollection } from './routineDocuments';
import { deleteNight } from '../nights/nightActions';

const readDays = (app) => readStoredDocument(app, routineDayCollection.getMonthDocument('2027-01'));
const readStreak = async (app, today) => computeCurrentStreak(await readDays(app), today);

describe('activities', () => {
  test('one at 03:59 counts for the day before only', async () => {
    const app = await startTestApp({ time: '2027-01-12T03:59' });

    await completeActivities(app, ['lightsOff']);

    expect(await readDays(app)).toMatchObject([
      { date: '2027-01-11', completedAt: { lightsOff: expect.any(String) } },
    ]);
  });

  test('an unanswered habit stays null', async () => {
    const app = await startTestApp();

    await completeActivity(app.context, { kind: 'journal', answers: { stress: 2, mood: 4 } });

    expect(await readDays(app)).toMatchObject([
      { stress: 2, caffeineCups: null, exerciseMin: null },
    ]);
  });

  test('an answer can be corrected', async () => {
    const app = await startTestApp();

    for (const exerciseMin of [10, 45]) {
      await completeActivity(app.context, { kind: 'stretch', answers: { exerciseMin } });
    }

    expect(await readDays(app)).toMatchObject([{ exerciseMin: 45 }]);
  });

  test('only the second activity of an arc reports closing it', async () => {
    const { context } = await startTestApp();
    const closedArcs = [];

    for (const kind of ['caffeine', 'screenOff', 'lightsOff']) {
      closedArcs.push((await completeActivity(context, { kind })).closedArc);
    }

    expect(closedArcs).toEqual([null, 'hygiene', null]);
  });
});

test('a night logged before 04:00 completes its quest when the routine day starts', async () => {
  const app = await startTestApp({ time: '2027-01-11T03:30' });
  await logNight(app, { bedTime: '20:00', wakeTime: '03:15' });

  app.setTime('2027-01-11T04:00');
  await startRoutineDay(app.context);

  expect((await readRewardTotals(app)).xp).toBe(25);
});

describe('the streak', () => {
  const startWithThreeDays = (endsDaysAgo) =>
    startTestApp({ scenario: { dayCount: 3, endsDaysAgo } });

  test('is kept while today is unfinished', async () => {
    expect(await readStreak(await startWithThreeDays(1), '2027-01-11')).toBe(3);
  });

  test('is 0 after a missed day', async () => {
    expect(await readStreak(await startWithThreeDays(2), '2027-01-11')).toBe(0);
  });

  test('needs a night as well as an activity', async () => {
    const app = await startWithThreeDays(1);

    await completeActivities(app, ['screenOff']);

    expect(await readStreak(app, '2027-01-11')).toBe(3);
  });

  test('grows when the night is logged after the activity', async () => {
    const app = await startWithThreeDays(1);
    await completeActivities(app, ['screenOff']);

    await logNight(app);

    expect(await readStreak(app, '2027-01-11')).toBe(4);
  });

  test('is not repaired by backfilling', async () => {
    const app = await startWithThreeDays(1);
    await completeActivities(app, ['screenOff']);
    app.setTime('2027-01-12T08:00');

    await logNight(app, { date: '2027-01-11' });

    expect(await readStreak(app, '2027-01-12')).toBe(0);
  });

  test('is not undone by deleting the night', async () => {
    const app = await startWithThreeDays(1);
    const { night } = await logNight(app);
    await completeActivities(app, ['screenOff']);

    await deleteNight(app.context, night);

    expect(await readStreak(app, '2027-01-11')).toBe(4);
  });

  test('joins up when travel west returns to an unfinished day', async () => {
    const app = await startWithThreeDays(1);
    await logNight(app);
    app.setTime('2027-01-12T07:00+01:00');
    await logNight(app, { date: '2027-01-12' });
    await completeActivities(app, ['caffeine']);

    setTimeZone('America/Los_Angeles');
    await completeActivities(app, ['screenOff']);

    expect(await readStreak(app, '2027-01-12')).toBe(5);
  });
});
