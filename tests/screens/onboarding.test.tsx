import { fireEvent, screen } from '@testing-library/react-native';

import { profileDocument } from '@/stores/profile/profile';
import { readStoredDocument } from '@tests/support/headlessApp';
import { launchApp, pickValue, press } from '@tests/support/phoneApp';
import { completeOnboarding, startOnboarding } from '@tests/support/phoneSteps';

async function enterBirthYear(text) {
  await press('Get started');
  await fireEvent.changeText(await screen.findByLabelText('Birth year'), text);
}

test.each([
  ['', /^Enter the year you were born/],
  ['92', /^Enter the year you were born/],
  ['2030', /^Enter the year you were born/],
  ['2020', /aged 13 and over/],
])('the birth year "%s" is refused', async (text, expectedMessage) => {
  await launchApp({ scenario: null });
  await enterBirthYear(text);

  await press('Next');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('every answer is stored in the profile', async () => {
  const app = await launchApp({ scenario: null });
  await enterBirthYear('1985');
  await press('Sex: Female');
  await press('Next');
  await pickValue(/^Bedtime, /, '22:15');
  await press('Next');
  await press(/^From a wearable/);
  await press('Next');

  await press('Not now');

  expect(await readStoredDocument(app, profileDocument)).toMatchObject({
    birthYear: 1985,
    sex: 'female',
    bedtimeTarget: '22:15',
    wakeTarget: '07:00',
    source: 'wearable',
  });
});

test('onboarding does not return after a restart', async () => {
  const app = await launchApp({ scenario: null });
  await completeOnboarding();

  await app.restart();

  expect(await screen.findByText('Log your first night')).toBeOnTheScreen();
});

test('denied health access falls back to manual entry', async () => {
  await launchApp({ scenario: null, settings: { healthAccess: 'denied' } });
  await startOnboarding();

  await press(/^From a wearable/);

  expect(await screen.findByText('Health access is off')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^By hand/ })).toBeChecked();
});

test('allowing notifications schedules both reminders', async () => {
  const { services } = await launchApp({ scenario: null });
  await startOnboarding();
  await press('Next');

  await press('Turn on reminders');

  await screen.findByText('Log your first night');
  expect([...services.notifier.scheduledReminders.values()]).toMatchObject([
    { kind: 'windDown', time: '22:00' },
    { kind: 'morningLog', time: '07:20' },
  ]);
});

test('denied notifications still lead to the Dashboard', async () => {
  await launchApp({ scenario: null, settings: { notificationAnswer: 'denied' } });
  await startOnboarding();
  await press('Next');
  await press('Turn on reminders');

  await press('Continue');

  expect(await screen.findByText('Log your first night')).toBeOnTheScreen();
});
