import { COLLECTIBLES } from '@/domain/rewards/collectibles';
import { computeLevelProgress } from '@/domain/rewards/levels';
import { listReachedMilestones } from '@/domain/rewards/rewardIndex';
import { ACTIVITY_KINDS } from '@/domain/routine/activities';
import { computeCurrentStreak } from '@/domain/routine/streak';
import { shiftDate } from '@/domain/time/calendarDate';
import { SCENARIOS } from '@dev/scenarios/scenarios';
import { buildNight } from '@tests/support/builders';
import {
  completeActivities,
  logNight,
  readRewardTotals,
  readStoredDocument,
  startTestApp,
} from '@tests/support/headlessApp';

import { forgeAndEquip } from './collectibles';
import { rewardIndexDocument } from './rewardDocuments';
import { deleteNight, saveNight } from '../nights/nightActions';
import { purchasePremium } from '../premium/entitlement';
import { completeActivity } from '../routine/routineActions';
import { routineDayCollection } from '../routine/routineDocuments';

const LOW_SCORE_ANSWERS = { bedTime: '03:00', awakenings: 4, restfulness: 1 };
const EMBER = COLLECTIBLES.find(({ id }) => id === 'ember');

describe('a 120-day history', () => {
  const ROTATING_ACTIVITIES = [
    ['caffeine'],
    ['caffeine', 'screenOff', 'breathing', 'journal'],
    ACTIVITY_KINDS,
  ];
  const SKIPPED_DAY_INDEX = 9;

  /** Every fifth night scores under 80, and every fourth evening has only the physical arc. */
  async function playHistory(isPremium) {
    const app = await startTestApp({ isPremium });
    for (let dayIndex = 0; dayIndex < 120; dayIndex += 1) {
      if (dayIndex === SKIPPED_DAY_INDEX) continue;
      const date = shiftDate('2027-01-11', dayIndex);
      app.setTime(`${date}T08:00`);
      await logNight(app, { date, ...(dayIndex % 5 === 4 && LOW_SCORE_ANSWERS) });
      app.setTime(`${date}T22:00`);
      await completeActivities(
        app,
        dayIndex % 4 === 0 ? ['stretch', 'breathing'] : ROTATING_ACTIVITIES[dayIndex % 3],
      );
    }
    const { xp, levelXp, stardust } = await readRewardTotals(app);
    const days = await readStoredDocument(app, routineDayCollection.getMonthDocument('2027-05'));
    const { level, earnedXp } = computeLevelProgress(levelXp, isPremium ? 'premium' : 'free');
    const milestones = listReachedMilestones(await readStoredDocument(app, rewardIndexDocument));
    const streak = computeCurrentStreak(days, '2027-05-10');
    return {
      xp,
      level,
      earnedXp,
      stardust,
      streak,
      milestones: milestones.map(({ dayCount }) => dayCount),
    };
  }

  test('takes a subscriber to level 12', async () => {
    expect(await playHistory(true)).toEqual({
      xp: 7490,
      level: 12,
      earnedXp: 890,
      stardust: 1136,
      streak: 110,
      milestones: [7, 30, 100],
    });
  });

  test('earns a free user the same, but stops at level 5', async () => {
    expect(await playHistory(false)).toEqual({
      xp: 7490,
      level: 5,
      earnedXp: 0,
      stardust: 1136,
      streak: 110,
      milestones: [7, 30, 100],
    });
  });
});

describe('nothing is earned twice by', () => {
  const readXp = async (app) => (await readRewardTotals(app)).xp;

  test('a double tap', async () => {
    const app = await startTestApp();

    await Promise.all([1, 2].map(() => completeActivity(app.context, { kind: 'screenOff' })));

    expect(await readXp(app)).toBe(10);
  });

  test('redoing an activity', async () => {
    const app = await startTestApp();

    await completeActivities(app, ['caffeine', 'caffeine']);

    expect(await readXp(app)).toBe(10);
  });

  test('editing a night', async () => {
    const app = await startTestApp();
    await logNight(app);

    await logNight(app, { restfulness: 5 });

    expect(await readRewardTotals(app)).toMatchObject({ xp: 25, stardust: 8 });
  });

  test('editing a night’s date', async () => {
    const app = await startTestApp();
    await logNight(app);

    const night = buildNight({ date: '2027-01-10' });
    await saveNight(app.context, { night, originalDate: '2027-01-11', canReplace: false });

    expect(await readRewardTotals(app)).toMatchObject({ xp: 25, stardust: 8 });
  });

  test('deleting and re-adding a night', async () => {
    const app = await startTestApp();
    await deleteNight(app.context, (await logNight(app)).night);

    await logNight(app);

    expect(await readRewardTotals(app)).toMatchObject({ xp: 25, stardust: 8 });
  });

  test('setting the clock back', async () => {
    const app = await startTestApp();

    for (const time of ['2027-01-31T21:00', '2027-02-01T21:00', '2027-01-31T21:00']) {
      app.setTime(time);
      await completeActivities(app, ['screenOff']);
    }

    expect(await readXp(app)).toBe(20);
  });

  test('flying west across 04:00', async () => {
    const app = await startTestApp({ time: '2027-01-11T22:00+01:00' });
    await completeActivities(app, ['screenOff']);
    app.setTime('2027-01-12T05:00+01:00');
    await completeActivities(app, ['screenOff']);

    setTimeZone('America/New_York');
    app.setTime('2027-01-12T02:00-05:00');
    await completeActivities(app, ['screenOff']);
    app.setTime('2027-01-12T05:00-05:00');
    await completeActivities(app, ['screenOff']);

    expect(await readXp(app)).toBe(20);
  });

  test('the repeated hour when the clocks go back', async () => {
    const app = await startTestApp({ time: '2026-10-25T02:30+02:00' });
    await completeActivities(app, ['lightsOff']);

    app.setTime('2026-10-25T02:30+01:00');
    await completeActivities(app, ['lightsOff']);

    expect(await readXp(app)).toBe(10);
  });

  test('reaching a milestone in a second streak', async () => {
    const app = await startTestApp({ scenario: { dayCount: 7, endsDaysAgo: 2 } });

    for (let dayIndex = 0; dayIndex < 7; dayIndex += 1) {
      const date = shiftDate('2027-01-11', dayIndex);
      app.setTime(`${date}T21:00`);
      await logNight(app, { date });
      await completeActivities(app, ['screenOff']);
    }

    expect((await readStoredDocument(app, rewardIndexDocument)).oneTimeKeys).toEqual([
      'milestone/7',
    ]);
  });
});

describe('a night earns Stardust', () => {
  test.each([
    ['when it is dated yesterday', { date: '2027-01-10' }, 5],
    ['only when it is recent', { date: '2027-01-09' }, 0],
    ['only for a score of 80 or more', { date: '2027-01-10', ...LOW_SCORE_ANSWERS }, 0],
  ])('%s', async (_name, answers, expectedStardust) => {
    const app = await startTestApp();

    await logNight(app, answers);

    expect((await readRewardTotals(app)).stardust).toBe(expectedStardust);
  });
});

describe('levels', () => {
  test('XP earned at the free cap does not count after subscribing', async () => {
    const app = await startTestApp({ scenario: SCENARIOS.thirtyNights });
    await purchasePremium(app.context, 'monthly');

    await completeActivities(app, ['screenOff']);

    expect((await readRewardTotals(app)).levelXp).toBe(1010);
  });

  test('a lapsed subscriber keeps the level reached', async () => {
    const app = await startTestApp({ scenario: SCENARIOS.thirtyNights, isPremium: true });
    const { levelXp } = await readRewardTotals(app);
    app.setTime('2028-06-01T21:00');

    await completeActivities(app, ['screenOff']);

    expect((await readRewardTotals(app)).levelXp).toBe(levelXp);
  });
});

describe('forging', () => {
  test('charges once for a double tap', async () => {
    const app = await startTestApp({ scenario: SCENARIOS.thirtyNights });
    const { stardust } = await readRewardTotals(app);

    await Promise.all([1, 2].map(() => forgeAndEquip(app.context, EMBER)));

    expect((await readRewardTotals(app)).stardust).toBe(stardust - 30);
  });

  test('is refused below the cost', async () => {
    const app = await startTestApp();

    await expect(forgeAndEquip(app.context, EMBER)).rejects.toThrow('below the cost 30');
  });
});
