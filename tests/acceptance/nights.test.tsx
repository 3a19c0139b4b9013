import { screen } from '@testing-library/react-native';

import { nightCollection } from '@/stores/nights/nightDocuments';
import { readStoredDocument } from '@tests/support/headlessApp';
import { launchApp, pickValue, press } from '@tests/support/phoneApp';
import { completeOnboarding } from '@tests/support/phoneSteps';

test('acceptance check 1: a fresh install shows the empty prompt and the wizard button', async () => {
  await launchApp({ scenario: null });

  await completeOnboarding();

  expect(await screen.findByText('Log your first night')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log last night' })).toBeEnabled();
});

test('acceptance check 2: the wizard saves an estimated night and opens its review', async () => {
  const app = await launchApp();

  await press('Log last night');
  await pickValue(/^Bedtime, /, '23:00');
  await pickValue(/^Wake time, /, '07:00');
  await press('Next');
  await press('Increase time to fall asleep');
  await press('Next');
  await press('Restfulness: 4');
  await press('Next');
  await press('Save night');

  expect(await screen.findByText('Morning review')).toBeOnTheScreen();
  expect(screen.getByLabelText('Heart rate: 62, bpm · estimated')).toBeOnTheScreen();
  expect(screen.getByLabelText('Blood oxygen: 96%, low 93% · estimated')).toBeOnTheScreen();
  expect(await readStoredDocument(app, nightCollection.getMonthDocument('2027-01'))).toMatchObject([
    { latencyMin: 20, awakenings: 1, restfulness: 4, hrAvg: 62, spo2Avg: 96, hrEstimated: true },
  ]);
});

test('acceptance check 3: a wake time before the bedtime blocks Next with an error', async () => {
  await launchApp();
  await press('Log last night');

  await pickValue(/^Wake time, /, '22:00');
  await press('Next');

  expect(screen.getByText(/^Wake time must be after bedtime/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Step 1 of 4')).toBeOnTheScreen();
});
