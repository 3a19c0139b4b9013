import { screen } from '@testing-library/react-native';

import { SCENARIOS } from '@dev/scenarios/scenarios';
import { advanceTime, launchApp, press } from '@tests/support/phoneApp';
import { logUsualNight } from '@tests/support/phoneSteps';

async function completeCaffeineCheckIn() {
  await press(/^Up next: Caffeine/);
  await press('Save check-in');
  await advanceTime(1000);
}

test('the seventh streak day opens the reward sheet', async () => {
  await launchApp({ scenario: { dayCount: 7 } });

  await completeCaffeineCheckIn();

  expect(await screen.findByText('+10 Stardust')).toBeOnTheScreen();
});

test('a closed reward sheet does not open again', async () => {
  const app = await launchApp({ scenario: { dayCount: 7 } });
  await completeCaffeineCheckIn();
  await press('Keep going');

  await app.restart();
  await advanceTime(2000);

  expect(screen.queryByText('7-day streak')).not.toBeOnTheScreen();
});

test('reaching 100 XP opens the level-up sheet', async () => {
  // Three logNight quests have earned 75 XP, and today's earns 25.
  await launchApp({ scenario: { dayCount: 15, endsDaysAgo: 1, hasRoutine: false } });
  await logUsualNight();

  await press('Close');
  await advanceTime(1000);

  expect(await screen.findByText(/^You reached level 2/)).toBeOnTheScreen();
});

test('the first Stardust brings a tooltip that stays dismissed', async () => {
  const app = await launchApp();
  await logUsualNight();
  await press('Close');
  await press('Got it');

  await app.restart();

  await screen.findByLabelText('Stardust: 8');
  expect(screen.queryByText('Open the forge')).not.toBeOnTheScreen();
});

test('a quest stays done when its night is deleted', async () => {
  await launchApp();
  await logUsualNight();

  await press('Delete this night');

  expect(await screen.findByLabelText(/^Log last night, .*, done$/)).toBeOnTheScreen();
});

test('a forged skin changes the ring on the Dashboard', async () => {
  await launchApp({ scenario: SCENARIOS.thirtyNights });
  await press(/^Stardust: /);
  await press('Forge Ember for 30 Stardust');
  await press('Forge and equip');

  await press('Back');

  expect(await screen.findByTestId('ring-ember')).toBeOnTheScreen();
});

test('the earnings history lists what was earned', async () => {
  await launchApp({ scenario: { dayCount: 1 } });
  await press(/^Stardust: /);

  await press('History');

  expect(await screen.findByLabelText(/^Scored 80 or more, .*\+5 Stardust$/)).toBeOnTheScreen();
});
