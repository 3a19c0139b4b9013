import { screen } from '@testing-library/react-native';

import { listQuestKinds } from '@/domain/routine/quests';
import { getTrailingRange, listDates } from '@/domain/time/calendarDate';
import {
  completeActivities,
  logNight,
  readRewardTotals,
  startTestApp,
} from '@tests/support/headlessApp';
import { launchApp, press } from '@tests/support/phoneApp';
import { completeTwoHygieneActivities } from '@tests/support/phoneSteps';

test('acceptance check 4: two hygiene activities close the arc and earn 20 XP', async () => {
  await launchApp();
  await press(/^Readiness ring/);

  await completeTwoHygieneActivities();

  expect(await screen.findByLabelText('Hygiene arc: Closed')).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByText('20 / 100 XP')).toBeOnTheScreen();
});

test('acceptance check 4: the gain is 20 XP for every set of quests', async () => {
  const dates = listDates(getTrailingRange('2027-03-01', 60));
  const pairs = [
    ['caffeine', 'screenOff'],
    ['caffeine', 'lightsOff'],
    ['screenOff', 'lightsOff'],
  ];
  const gains = new Set();

  for (const date of dates) {
    for (const [pair, hasNight] of pairs.flatMap((kinds) => [
      [kinds, false],
      [kinds, true],
    ])) {
      const app = await startTestApp({ time: `${date}T21:00` });
      if (hasNight) await logNight(app, { date });
      const { xp } = await readRewardTotals(app);
      await completeActivities(app, pair);
      gains.add((await readRewardTotals(app)).xp - xp);
    }
  }

  // 5 × 4 × 3 sets, which is all that the three tiers can form.
  expect(new Set(dates.map((date) => listQuestKinds(date).join())).size).toBe(60);
  expect([...gains]).toEqual([20]);
});

test('acceptance check 11: with 10 Stardust, an item that costs 30 cannot be forged', async () => {
  await launchApp({ scenario: { dayCount: 2, endsDaysAgo: 1, hasRoutine: false } });

  await press('Stardust: 10');

  expect(await screen.findByRole('button', { name: 'Forge Ember for 30 Stardust' })).toBeDisabled();
});
