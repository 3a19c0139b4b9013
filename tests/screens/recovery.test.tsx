import { screen } from '@testing-library/react-native';

import { SCENARIOS } from '@dev/scenarios/scenarios';
import { launchApp, press } from '@tests/support/phoneApp';

// React logs each error that reaches the error boundary.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => console.error.mockRestore());

test('a corrupt month is reported by name', async () => {
  const app = await launchApp({ scenario: SCENARIOS.thirtyNights });
  app.storage.entries.set('duskwell/1/nights/2027-01', '[{"id":');

  await app.restart();

  expect(
    await screen.findByText(/couldn’t read all of your nights for January 2027/),
  ).toBeOnTheScreen();
});

test('a failed start-up can be restarted', async () => {
  const app = await launchApp({ scenario: SCENARIOS.thirtyNights });
  app.settings.setState({ storageFault: 'reads' });
  await app.restart();
  app.settings.setState({ storageFault: 'none' });

  await press('Restart Duskwell');

  expect(await screen.findByLabelText(/^Last night: score/)).toBeOnTheScreen();
});

test('data from a newer version asks for an update', async () => {
  const app = await launchApp();
  app.storage.entries.set('duskwell/manifest', '{"formatVersion":99,"generation":1}');

  await app.restart();

  expect(await screen.findByText('Please update Duskwell')).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
  const app = await launchApp({ scenario: SCENARIOS.thirtyNights });
  app.settings.setState({ storageFault: 'reads' });
  await press(/^Last night: score/);
  await screen.findByText('This didn’t load');
  app.settings.setState({ storageFault: 'none' });

  await press('Try again');

  expect(await screen.findByText('What made your score')).toBeOnTheScreen();
});
