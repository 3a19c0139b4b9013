import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { shareBackup } from '@/stores/backup/backupActions';
import { generateOuraFile } from '@dev/scenarios/exportFiles';
import { SCENARIOS } from '@dev/scenarios/scenarios';
import { getSharedFile, readStoredNights } from '@tests/support/dataSteps';
import { startTestApp } from '@tests/support/headlessApp';
import { advanceTime, launchApp, press, setAppState } from '@tests/support/phoneApp';
import { startOnboarding } from '@tests/support/phoneSteps';

async function chooseWearable() {
  await press('Settings');
  await press(/^Data source/);
  await press(/^From a wearable/);
  await advanceTime(0);
}

/** Ends on the Dashboard, after the first sync. */
async function launchWithWearable(options) {
  const app = await launchApp(options);
  await chooseWearable();
  await press('Back');
  await press('Back');
  return app;
}

async function chooseImportFiles(app, ...files) {
  app.services.filePicker.selectFiles(...files);
  await press('Settings');
  await press(/^Import/);
  await press('Choose files');
}

async function createBackupFile() {
  const oldPhone = await startTestApp({ scenario: SCENARIOS.thirtyNights });
  await shareBackup(oldPhone.context);
  return getSharedFile(oldPhone);
}

describe('health sync', () => {
  test('choosing a wearable during onboarding fills the Dashboard', async () => {
    await launchApp({ scenario: null });
    await startOnboarding();

    await press(/^From a wearable/);
    await press('Next');
    await press('Not now');

    expect(await screen.findByLabelText(/^Last night: score/)).toBeOnTheScreen();
  });

  test('the first sync shows its progress', async () => {
    await launchApp({ settings: { healthData: 'slow' } });

    await chooseWearable();

    expect(
      await screen.findByRole('progressbar', { name: 'Reading your last 90 days' }),
    ).toBeOnTheScreen();
  });

  test('Settings shows the last sync', async () => {
    await launchWithWearable();

    await press('Settings');

    expect(await screen.findByText('Apple Health · Synced today at 08:10')).toBeOnTheScreen();
  });

  test('coming to the foreground syncs', async () => {
    const app = await launchWithWearable();
    app.setTime('2027-01-12T09:00');

    await setAppState('active');
    await advanceTime(0);

    expect((await readStoredNights(app)).at(-1).date).toBe('2027-01-12');
  });

  test('pulling the Dashboard down syncs', async () => {
    const app = await launchWithWearable();
    app.setTime('2027-01-12T09:00');
    const [scrollView] = screen.container.queryAll(({ props }) => props.refreshControl);

    await act(async () => scrollView.props.refreshControl.props.onRefresh());
    await advanceTime(0);

    expect((await readStoredNights(app)).at(-1).date).toBe('2027-01-12');
  });

  test('denied access keeps manual entry', async () => {
    await launchApp({ settings: { healthAccess: 'denied' } });

    await chooseWearable();

    expect(screen.getByText('Health access is off')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^By hand/ })).toBeChecked();
  });

  test('no nights found says where to check, and offers manual entry', async () => {
    await launchWithWearable({ settings: { healthData: 'none' } });

    expect(await screen.findByText(/^In the Health app, tap your picture/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Log last night' })).toBeEnabled();
  });

  test('a failed sync can be retried', async () => {
    const app = await launchWithWearable({ settings: { healthData: 'fail' } });
    app.settings.setState({ healthData: 'nights' });

    await press('Try again');

    expect(await screen.findByLabelText(/^Last night: score/)).toBeOnTheScreen();
  });
});

test('Health Connect’s rationale link opens the privacy screen before onboarding', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('duskwell://privacy');

  await launchApp({ scenario: null });

  expect(await screen.findByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
});

describe('review of a measured night', () => {
  test('labels the measurements and describes the hypnogram', async () => {
    await launchWithWearable();

    await press(/^Last night: score/);

    expect(await screen.findByLabelText(/^Sleep stages, Measured/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Heart rate: \d+, bpm · measured/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Through the night\. Awake: \d+ periods/)).toBeOnTheScreen();
  });

  test('an edit stores only the feelings that the user gave', async () => {
    const app = await launchWithWearable();
    const measuredNight = (await readStoredNights(app)).at(-1);
    await press(/^Last night: score/);
    await press('Edit night');
    await press('Skip to the summary');

    await press('Add how you felt');
    await press('Restfulness: 3');
    await press('Next');
    await press('Save night');

    expect((await readStoredNights(app)).at(-1)).toEqual({
      ...measuredNight,
      restfulness: 3,
      edited: true,
    });
  });
});

describe('import', () => {
  test('a ticked conflict replaces the manual night', async () => {
    const app = await launchApp({ scenario: SCENARIOS.thirtyNights });
    await chooseImportFiles(app, generateOuraFile(['2027-01-11']));

    await fireEvent.press(
      await screen.findByRole('checkbox', { name: /^Replace 11 January 2027/ }),
    );
    await press('Import 1 night');

    expect(await screen.findByText('1 night imported')).toBeOnTheScreen();
    expect((await readStoredNights(app)).at(-1).sourceName).toBe('Oura');
  });

  test('the preview gives the reason for a skipped record', async () => {
    const app = await launchApp();

    await chooseImportFiles(app, generateOuraFile(['2027-01-11', '2027-02-01']));

    expect(
      await screen.findByLabelText('That night has not happened yet, 1 February 2027, 1'),
    ).toBeOnTheScreen();
  });

  test.each([
    [{ name: 'takeout.zip', text: 'PK' }, /is a ZIP archive/],
    [{ name: 'steps.csv', text: 'day,steps\n1,2' }, /is not a sleep export/],
    [{ name: 'export.xml', text: '', sizeBytes: 60_000_000 }, /is larger than 50 MB/],
  ])('%j is refused with its cause', async (file, message) => {
    const app = await launchApp();

    await chooseImportFiles(app, file);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('a failed write can be retried', async () => {
    const app = await launchApp();
    await chooseImportFiles(app, generateOuraFile(['2026-12-01']));
    app.settings.setState({ storageFault: 'writes' });
    await press('Import 1 night');
    app.settings.setState({ storageFault: 'none' });

    await press('Try again');

    expect(await screen.findByText('1 night imported')).toBeOnTheScreen();
  });
});

test('after the free export, the Export screen offers Premium', async () => {
  await launchApp({ scenario: SCENARIOS.thirtyNights });
  await press('Settings');
  await press(/^Export CSV/);

  await press('Share CSV');

  expect(await screen.findByText('Free export used')).toBeOnTheScreen();
});

describe('restore', () => {
  test('from the welcome screen opens the restored Dashboard', async () => {
    const file = await createBackupFile();
    const app = await launchApp({ scenario: null });
    app.services.filePicker.selectFiles(file);

    await press('Restore a backup');
    await press('Choose backup file');
    await press('Restore this backup');

    expect(await screen.findByLabelText(/^Last night: score/)).toBeOnTheScreen();
  });

  test('from Settings changes nothing until the user confirms', async () => {
    const file = await createBackupFile();
    const app = await launchApp({ scenario: SCENARIOS.thirteenNights });
    app.services.filePicker.selectFiles(file);
    await press('Settings');
    await press(/^Backup and restore/);
    await press('Restore a backup');
    await press('Choose backup file');

    await press('Restore this backup');
    await press('Keep what I have');

    expect(await readStoredNights(app)).toHaveLength(13);
  });
});
