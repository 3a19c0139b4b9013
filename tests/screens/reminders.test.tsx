import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, launchApp, pickValue, press } from '@tests/support/phoneApp';

const listScheduled = ({ services }) => [...services.notifier.scheduledReminders.values()];

async function setWindDown(isOn) {
  await fireEvent(await screen.findByRole('switch', { name: 'Wind-down' }), 'valueChange', isOn);
  await advanceTime(0);
}

async function enableWindDown(settings) {
  const app = await launchApp({ settings });
  await press('Settings');
  await setWindDown(true);
  return app;
}

test('a switch schedules only its own reminder', async () => {
  const app = await enableWindDown();

  expect(listScheduled(app)).toMatchObject([{ kind: 'windDown', time: '22:00' }]);
});

test('switching a reminder off cancels it', async () => {
  const app = await enableWindDown();

  await setWindDown(false);

  expect(listScheduled(app)).toEqual([]);
});

test('a new bedtime reschedules the reminder', async () => {
  const app = await enableWindDown();
  await press(/^Usual night/);
  await pickValue(/^Bedtime, /, '00:30');

  await press('Save');

  expect(listScheduled(app)).toMatchObject([{ kind: 'windDown', time: '23:30' }]);
});

test('denied permission shows a banner and schedules nothing', async () => {
  const app = await enableWindDown({ notificationAnswer: 'denied' });

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(listScheduled(app)).toEqual([]);
});

test.each([
  ['windDown', 0, 'Readiness'],
  ['morningLog', 0, 'When did you sleep?'],
  ['morningLog', 1, 'Morning review'],
])('tapping %s with %d nights logged opens "%s"', async (kind, dayCount, expectedTitle) => {
  const { services } = await launchApp({ scenario: { dayCount } });

  await act(async () => services.notifier.simulateTap(kind));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
