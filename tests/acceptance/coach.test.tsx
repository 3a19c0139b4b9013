import { screen } from '@testing-library/react-native';

import { openCoach, openLastReview, turnOnCloudMode } from '@tests/support/coachSteps';
import { launchApp, press } from '@tests/support/phoneApp';

test('acceptance check 9: regenerating offline in cloud mode gives an on-device brief and a notice', async () => {
  const { settings } = await launchApp({ scenario: { dayCount: 5 } });
  await openCoach();
  await turnOnCloudMode();
  await openLastReview();
  settings.setState({ network: 'offline' });

  await press('Regenerate');

  expect(await screen.findByText(/^You were offline, so this was written/)).toBeOnTheScreen();
  expect(screen.getByText('On this phone')).toBeOnTheScreen();
  expect(screen.getByTestId('brief-text')).toHaveTextContent(/^Your score of \d+ is/);
});
