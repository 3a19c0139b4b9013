import { screen } from '@testing-library/react-native';

import { SCENARIOS } from '@dev/scenarios/scenarios';
import { advanceTime, launchApp, press, setAppState } from '@tests/support/phoneApp';

const LAST_NIGHT = /^Mon,? 11 Jan, score/;
const OLD_NIGHT = /^Mon,? 4 Jan, score/;

async function openHistory(options) {
  const app = await launchApp({ scenario: SCENARIOS.thirtyNights, ...options });
  await press(/^History/);
  return app;
}

test('a free user sees seven days, and how many older nights are kept', async () => {
  await openHistory();

  expect(await screen.findByText('23 older nights are kept')).toBeOnTheScreen();
  expect(screen.queryByLabelText(OLD_NIGHT)).not.toBeOnTheScreen();
});

test('a subscriber sees older nights', async () => {
  await openHistory({ isPremium: true });

  expect(await screen.findByLabelText(OLD_NIGHT)).toBeOnTheScreen();
});

test('when Premium ends, every night is still kept', async () => {
  const app = await openHistory({ isPremium: true });

  app.setTime('2028-02-01T08:00');
  await setAppState('active');

  expect(await screen.findByText('30 older nights are kept')).toBeOnTheScreen();
});

test('an edit shows in the review that it returns to', async () => {
  await openHistory();
  await press(LAST_NIGHT);
  await press('Edit night');
  await press('Next');
  await press('Next');
  await press('Restfulness: 1');
  await press('Next');

  await press('Save night');

  expect(await screen.findByText('Exhausted · 1/5')).toBeOnTheScreen();
});

describe('deleting a night', () => {
  async function deleteLastNight() {
    const app = await openHistory();
    await press(/^Options for Mon,? 11 Jan/);
    await press('Delete night');
    return app;
  }

  test('removes it from the list', async () => {
    await deleteLastNight();

    expect(screen.queryByLabelText(LAST_NIGHT)).not.toBeOnTheScreen();
  });

  test('offers a retry when the undo fails', async () => {
    const app = await deleteLastNight();
    app.settings.setState({ storageFault: 'writes' });

    await press('Undo');
    await advanceTime(1000);

    expect(screen.getByText('The night couldn’t be put back.')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await deleteLastNight();

    await press('Undo');

    expect(await screen.findByLabelText(LAST_NIGHT)).toBeOnTheScreen();
  });
});

test('Regenerate gives a different brief', async () => {
  await openHistory();
  await press(LAST_NIGHT);
  const firstText = (await screen.findByTestId('brief-text')).children.join('');

  await press('Regenerate');

  expect(screen.getByTestId('brief-text')).not.toHaveTextContent(firstText);
});
