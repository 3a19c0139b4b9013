import { screen } from '@testing-library/react-native';

import { SCENARIOS } from '@dev/scenarios/scenarios';
import { advanceTime, launchApp, press } from '@tests/support/phoneApp';

test('acceptance check 5: the archetype shows 13/14, and the 14th night reveals the card', async () => {
  await launchApp({ scenario: SCENARIOS.thirteenNights });
  await press('Insights');

  await press(/^Your archetype/);
  expect(await screen.findByText('13/14')).toBeOnTheScreen();
  await press('Log a night');
  await press('Same as usual');
  await press('Save night');
  await screen.findByText('Morning review');
  await press('Close');
  await advanceTime(3000);

  expect(screen.getByRole('heading', { name: 'Sleep Champion' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share card' })).toBeEnabled();
});

test('acceptance check 6: a free user who taps Sleep age gets the Paywall', async () => {
  await launchApp({ scenario: SCENARIOS.thirtyNights });
  await press('Insights');

  await press(/^Sleep age/);

  expect(await screen.findByRole('heading', { name: 'Duskwell Premium' })).toBeOnTheScreen();
});
