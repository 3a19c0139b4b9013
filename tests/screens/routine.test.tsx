import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';

import { routineDayCollection } from '@/stores/routine/routineDocuments';
import { readRewardTotals, readStoredDocument } from '@tests/support/headlessApp';
import { advanceTime, launchApp, pickValue, press, setAppState } from '@tests/support/phoneApp';
import { completeTwoHygieneActivities } from '@tests/support/phoneSteps';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());

const readDays = (app) => readStoredDocument(app, routineDayCollection.getMonthDocument('2027-01'));

async function openReadiness(time = '2027-01-11T21:00') {
  const app = await launchApp({ time });
  await press(/^Readiness ring/);
  return app;
}

describe('breathing', () => {
  async function startBreathing() {
    const app = await openReadiness();
    await press(/^4-7-8 breathing/);
    await press('Start');
    return app;
  }

  test('moves from a 4-second inhale to a 7-second hold', async () => {
    await startBreathing();

    await advanceTime(4000);

    expect(screen.getByText('Hold')).toBeOnTheScreen();
    expect(screen.getByText('7')).toBeOnTheScreen();
  });

  test('earns XP after four cycles', async () => {
    const app = await startBreathing();

    await advanceTime(76_000);

    expect((await readRewardTotals(app)).xp).toBe(10);
  });

  test('earns nothing when it is closed early', async () => {
    const app = await startBreathing();
    await advanceTime(74_000);

    await press('Close');
    await advanceTime(10_000);

    expect((await readRewardTotals(app)).xp).toBe(0);
  });

  test('pauses in the background', async () => {
    await startBreathing();

    await setAppState('background');
    await advanceTime(120_000);

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  test('keeps the screen awake only while it runs', async () => {
    await startBreathing();
    expect(KeepAwake.activateKeepAwakeAsync).toHaveBeenCalledTimes(1);

    await press('Pause');

    expect(KeepAwake.deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });
});

describe('check-ins write the habit log:', () => {
  test('caffeine', async () => {
    const app = await openReadiness();
    await press(/^Caffeine check-in/);
    await press('Increase cups');
    await pickValue(/^Last cup/, '13:30');

    await press('Save check-in');

    expect(await readDays(app)).toMatchObject([{ caffeineCups: 1, lastCaffeineAt: '13:30' }]);
  });

  test('exercise, after the stretch', async () => {
    const app = await openReadiness();
    await press(/^Stretch/);
    await press('Start');
    await advanceTime(120_000);
    await press('Add today’s exercise');
    await press('Minutes of exercise: 30');

    await press('Save check-in');

    expect(await readDays(app)).toMatchObject([{ exerciseMin: 30 }]);
  });

  test('the journal', async () => {
    const app = await openReadiness();
    await press(/^Journal/);
    await press('Stress: 2');
    await press('Mood: 5');
    await fireEvent.changeText(screen.getByLabelText(/^Anything on your mind/), 'A calm day.');

    await press('Save entry');

    expect(await readDays(app)).toMatchObject([{ stress: 2, mood: 5, note: 'A calm day.' }]);
  });
});

test('planning a bedtime moves tonight’s plan', async () => {
  await launchApp();
  await press(/^Plan your bedtime/);
  await pickValue(/^Target bedtime/, '22:00');

  await press('Aim for 22:00');

  const plan = 'Last caffeine 13:00, Wind down 21:00, Screens off 21:30, Bedtime 22:00';
  expect(await screen.findByLabelText(`Tonight’s plan: ${plan}`)).toBeOnTheScreen();
});

test('closing an arc plays the success haptic', async () => {
  await openReadiness();

  await completeTwoHygieneActivities();

  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});

test('the ring resets at 04:00 while the app is open', async () => {
  await openReadiness('2027-01-12T03:58');
  await completeTwoHygieneActivities();
  await screen.findByLabelText('Hygiene arc: Closed');

  await advanceTime(120_000);

  expect(screen.getByLabelText('Hygiene arc: 0 of 2')).toBeOnTheScreen();
});

test('the Dashboard is current after days in the background', async () => {
  const app = await launchApp({ scenario: { dayCount: 5 } });
  await setAppState('background');

  app.setTime('2027-02-03T09:00');
  await setAppState('active');

  expect(await screen.findByText('Not logged yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 days, Streak')).toBeOnTheScreen();
});
