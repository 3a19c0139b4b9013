import { fireEvent, screen } from '@testing-library/react-native';

import { nightCollection } from '@/stores/nights/nightDocuments';
import { SCENARIOS } from '@dev/scenarios/scenarios';
import { readStoredDocument } from '@tests/support/headlessApp';
import { launchApp, pickValue, press } from '@tests/support/phoneApp';
import { logUsualNight } from '@tests/support/phoneSteps';

const readNights = (app) => readStoredDocument(app, nightCollection.getMonthDocument('2027-01'));

test('a night logged in three taps is on the Dashboard after a restart', async () => {
  const app = await launchApp();
  await logUsualNight();

  await app.restart();

  expect(await screen.findByLabelText(/^Last night: score 95/)).toBeOnTheScreen();
});

test('the Dashboard asks for a night that is not logged yet', async () => {
  await launchApp({ scenario: SCENARIOS.thirteenNights });

  expect(await screen.findByText('Not logged yet')).toBeOnTheScreen();
});

test('the last step shows the default symptoms, whatever the recent nights were', async () => {
  await launchApp({ scenario: { ...SCENARIOS.poorSleeper, endsDaysAgo: 1 } });
  await press('Log last night');

  await press('Same as usual');

  expect(
    await screen.findByLabelText('Okay, 3 of 5, No snoring, no racing heart'),
  ).toBeOnTheScreen();
  expect(screen.getByText('1 awakening')).toBeOnTheScreen();
});

test('answers that leave no sleep block the second step', async () => {
  await launchApp();
  await press('Log last night');
  await pickValue(/^Bedtime, /, '06:00');
  await press('Next');

  await press('Minutes to fall asleep: 60');
  await press('Next');

  expect(screen.getByText('These numbers leave no time asleep.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Step 2 of 4')).toBeOnTheScreen();
});

test('correcting the bedtime clears the error', async () => {
  await launchApp();
  await press('Log last night');
  await pickValue(/^Wake time, /, '22:00');

  await pickValue(/^Bedtime, /, '14:00');

  expect(screen.queryByText(/^Wake time must be/)).not.toBeOnTheScreen();
});

test('a screen reader can move a dial handle', async () => {
  await launchApp();
  await press('Log last night');

  await fireEvent(await screen.findByLabelText('Bedtime dial'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(await screen.findByLabelText(/^Bedtime, 23:05/)).toBeOnTheScreen();
});

test('a past date can be logged', async () => {
  const app = await launchApp();
  await press('Log last night');
  await pickValue('Change date', '2027-01-05');
  await press('Same as usual');

  await press('Save night');

  expect(await readNights(app)).toMatchObject([{ date: '2027-01-05' }]);
});

describe('logging a date again', () => {
  async function saveOverYesterday() {
    const app = await launchApp({ scenario: { dayCount: 1, endsDaysAgo: 1 } });
    const [storedNight] = await readNights(app);
    await press('Log last night');
    await pickValue('Change date', '2027-01-10');
    await press('Same as usual');
    await press('Save night');
    return { app, storedNight };
  }

  test('keeps the first night when the user declines', async () => {
    const { app, storedNight } = await saveOverYesterday();

    await press('Keep the saved night');

    expect(await readNights(app)).toEqual([storedNight]);
  });

  test('replaces it when the user confirms', async () => {
    const { app, storedNight } = await saveOverYesterday();

    await press('Replace it');

    expect(await readNights(app)).toEqual([expect.not.objectContaining({ id: storedNight.id })]);
  });
});

describe('a failed write', () => {
  async function failToSave() {
    const app = await launchApp();
    await press('Log last night');
    await press('Same as usual');
    app.settings.setState({ storageFault: 'writes' });
    await press('Save night');
    return app;
  }

  test('is reported, and opens no review', async () => {
    await failToSave();

    expect(await screen.findByText(/^That didn’t save/)).toBeOnTheScreen();
    expect(screen.queryByText('Morning review')).not.toBeOnTheScreen();
  });

  test('can be retried', async () => {
    const app = await failToSave();
    app.settings.setState({ storageFault: 'none' });

    await press('Try again');

    expect(await screen.findByText('Morning review')).toBeOnTheScreen();
    expect(await readNights(app)).toHaveLength(1);
  });
});

test('going back returns to the previous step with its answers', async () => {
  await launchApp();
  await press('Log last night');
  await pickValue(/^Bedtime, /, '22:10');
  await press('Next');

  await press('Back');

  expect(await screen.findByLabelText(/^Bedtime, 22:10/)).toBeOnTheScreen();
});

test('closing with changed answers asks first', async () => {
  await launchApp();
  await press('Log last night');
  await pickValue(/^Bedtime, /, '22:10');

  await press('Close');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});
