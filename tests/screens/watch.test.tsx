import { act, screen } from '@testing-library/react-native';

import { createSystemWatchConnection } from '@/services/watch/systemWatchConnection';
import { SCENARIOS } from '@dev/scenarios/scenarios';
import { advanceTime, launchApp, press, setAppState } from '@tests/support/phoneApp';

function launchWithWatch(watchStatus) {
  const scenario = { ...SCENARIOS.thirteenNights, hasRoutine: false };
  return launchApp({ scenario, time: '2027-01-11T22:00', settings: { watchStatus } });
}

async function sendCommand({ services }, activity, overrides) {
  await act(async () => services.watch.sendCommand(activity, overrides));
  await advanceTime(0);
}

test('two watch commands close the hygiene arc on the Dashboard', async () => {
  const app = await launchWithWatch('connected');

  await sendCommand(app, 'screenOff');
  await sendCommand(app, 'lightsOff');

  expect(await screen.findByLabelText('Readiness ring: 1 of 3 arcs closed')).toBeOnTheScreen();
});

test('a command sent while the app was closed is applied at start-up', async () => {
  const app = await launchWithWatch('outOfRange');
  await sendCommand(app, 'breathing');
  jest
    .spyOn(app.services.watch, 'listCommands')
    .mockResolvedValue([...app.services.watch.queuedMessages]);

  await app.restart();

  expect(await screen.findByText('Physical 1/2')).toBeOnTheScreen();
});

test('Try again stores a command whose write failed', async () => {
  const app = await launchWithWatch('connected');
  app.settings.setState({ storageFault: 'writes' });
  await sendCommand(app, 'lightsOff');
  app.settings.setState({ storageFault: 'none' });

  await press('Try again');

  expect(await screen.findByText('Hygiene 1/2')).toBeOnTheScreen();
});

test('returning to the foreground publishes the state again', async () => {
  const { services } = await launchWithWatch('connected');
  const stateCount = services.watch.publishedStates.length;

  await setAppState('active');
  await advanceTime(0);

  expect(services.watch.publishedStates).toHaveLength(stateCount + 1);
});

test.each([
  ['connected', /^(Apple Watch|Wear OS watch) connected$/],
  ['outOfRange', 'Watch out of range'],
  ['appNotInstalled', 'Duskwell isn’t on your watch'],
  ['noWatch', 'No watch connected'],
  ['unsupported', 'Watch app unavailable'],
])('Settings describes the status %s', async (watchStatus, expectedTitle) => {
  await launchWithWatch(watchStatus);

  await press('Settings');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('Settings asks for an update when a newer command arrives', async () => {
  const app = await launchWithWatch('connected');
  await press('Settings');

  await sendCommand(app, 'lightsOff', { version: 2 });

  expect(await screen.findByText('Update Duskwell on this phone')).toBeOnTheScreen();
});

test('Settings retries a failed status check', async () => {
  const { services } = await launchWithWatch('failing');
  await press('Settings');
  await screen.findByText('Couldn’t check your watch');
  jest.spyOn(services.watch, 'getStatus').mockResolvedValue('noWatch');

  await press(/^Couldn’t check your watch/);

  expect(await screen.findByText('No watch connected')).toBeOnTheScreen();
});

test('a build without the native module has an unsupported connection', async () => {
  expect(await createSystemWatchConnection().getStatus()).toBe('unsupported');
});
