import { screen } from '@testing-library/react-native';

import { SCENARIOS } from '@dev/scenarios/scenarios';
import { launchWithBattles, requestDeletion } from '@tests/support/battleSteps';
import { completeOnboarding } from '@tests/support/phoneSteps';

test('acceptance check 12: deleting the data returns to onboarding with no nights', async () => {
  await launchWithBattles([{ nights: 3 }], { scenario: SCENARIOS.thirteenNights });

  await requestDeletion();
  await completeOnboarding();

  expect(await screen.findByText('Log your first night')).toBeOnTheScreen();
});
