import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';

import { getTrailingRange, listDates } from '@/domain/time/calendarDate';

import type { FakeFile } from '../../fakes/fakeFilePicker';
import { generateFitbitFiles, generateOuraFile } from '../../scenarios/exportFiles';
import { SCENARIOS } from '../../scenarios/scenarios';
import type { ScreenshotFlow } from '../screenshotFlow';

async function chooseFiles(page: Page, buttonName: string, files: FakeFile[]): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (
    await chooser
  ).setFiles(
    files.map(({ name, text }) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(text) })),
  );
}

/** Runs in the page. The next write succeeds, and every later one stays pending. */
function stallWrites(): void {
  const { storage } = devControls.services;
  const { setItem } = storage;
  storage.setItem = (key, value) => {
    storage.setItem = () => new Promise(() => undefined);
    return setItem(key, value);
  };
}

/** Seven of its nights overlap the `thirteenNights` scenario. */
function generateMixedFile(): FakeFile {
  const { name, text } = generateOuraFile(listDates(getTrailingRange('2027-01-04', 200)));
  const nap =
    '2026-12-02,late_nap,2026-12-02T15:00:00+01:00,2026-12-02T16:30:00+01:00,4800,0,0,300,60';
  const invalid =
    '2026-03-01,long_sleep,yesterday,2026-03-01T07:00:00+01:00,14400,4800,6000,300,60';
  return { name, text: [text, nap, invalid].join('\n') };
}

const SLEEP_CYCLE_FILE = {
  name: 'sleepdata.csv',
  text: 'Start;End;Sleep quality;Time in bed\n2027-01-10 23:10:00;2027-01-11 06:50:00;81%;7:40',
};

export const flows: ScreenshotFlow[] = [
  {
    scenario: SCENARIOS.empty,
    settings: { healthAccess: 'denied', healthData: 'none' },
    async run({ press, capture, captureFullHeight, updateSettings, waitForText, restart }) {
      await press('Settings');
      await press(/^Data source/);
      await press(/^From a wearable/);
      await capture('source-denied');
      await updateSettings({ healthAccess: 'granted' });
      await press(/^From a wearable/);
      await capture('source-no-nights');
      await restart();
      await capture('dashboard-no-nights');
      await updateSettings({ healthData: 'slow' });
      await restart();
      await waitForText(/^[3-9]\d%$/);
      await capture('dashboard-backfill');
      await press('Got it');
      await press(/^Last night: score/);
      await capture('review-measured');
      await captureFullHeight('review-measured-full');
      await press('Edit night');
      await press('Next');
      await press('Increase awakenings');
      await press('Next');
      await capture('edit-measured-feelings');
      await press('Next');
      await captureFullHeight('edit-measured-summary');
      await press('Save night');
      await capture('review-edited');
      await press('Close');
      await press('Settings');
      await captureFullHeight('settings');
      await press(/^Data source/);
      await capture('source-synced');
      await press(/^Compare the last/);
      await capture('compare-start');
      await press('Read Apple Health');
      await waitForText(/^[3-9]\d%$/);
      await capture('compare-reading');
      await updateSettings({ healthData: 'nights' });
      await waitForText(/nights found/);
      await capture('compare-preview');
      await updateSettings({ healthData: 'fail' });
      await restart();
      await capture('dashboard-sync-failed');
      await updateSettings({ healthAccess: 'updateRequired' });
      await restart();
      await capture('dashboard-update-required');
      await updateSettings({ healthAccess: 'unavailable' });
      await restart();
      await capture('dashboard-unavailable');
    },
  },
  {
    scenario: SCENARIOS.thirteenNights,
    async run({ page, press, capture, captureFullHeight, updateSettings, waitForText, restart }) {
      await press('Settings');
      await press(/^Import/);
      await capture('import-start');
      await chooseFiles(page, 'Choose files', [{ name: 'takeout.zip', text: 'PK' }]);
      await capture('import-refused');
      await chooseFiles(page, 'Choose files', [generateMixedFile(), SLEEP_CYCLE_FILE]);
      await page.getByRole('checkbox').first().click();
      await captureFullHeight('import-preview');
      await updateSettings({ storageFault: 'writes' });
      await press(/^Import \d+ nights/);
      await capture('import-failed');
      await updateSettings({ storageFault: 'none' });
      await press('Try again');
      await waitForText(/nights imported/);
      await capture('import-done');
      await press('See your history');
      await capture('history');
      await press('Export CSV');
      await capture('export');
      await updateSettings({ shareBehavior: 'fail' });
      await press('Share CSV');
      await capture('export-failed');
      await updateSettings({ shareBehavior: 'succeed' });
      await press('Try again');
      await capture('export-locked');
      await restart();
      await press(/^Last night: score/);
      await capture('review-without-stages');
      await press('Close');
      await press('Settings');
      await press(/^Import/);
      await chooseFiles(page, 'Choose files', [SLEEP_CYCLE_FILE]);
      await capture('import-nothing-new');
      await press('Cancel');
      const dates = listDates(getTrailingRange('2026-05-31', 60));
      await chooseFiles(page, 'Choose files', generateFitbitFiles(dates));
      await page.evaluate(stallWrites);
      await press(/^Import \d+ nights/);
      await capture('import-saving');
    },
  },
  {
    scenario: SCENARIOS.thirtyNights,
    async run({ page, press, capture, updateSettings }) {
      await press('Settings');
      await press(/^Backup and restore/);
      await capture('backup');
      const download = page.waitForEvent('download');
      await press('Save a backup');
      const text = await readFile(await (await download).path(), 'utf8');
      const name = 'duskwell-backup-2027-01-11.json';
      await press('Restore a backup');
      await chooseFiles(page, 'Choose backup file', [{ name, text }]);
      await capture('restore-review');
      await press('Restore this backup');
      await capture('restore-confirm');
      await updateSettings({ storageFault: 'writes' });
      await press('Replace with the backup');
      await capture('restore-failed');
      await page.evaluate(() => devControls.loadScenario(null));
      await capture('welcome');
      await press('Restore a backup');
      await capture('restore-start');
      await chooseFiles(page, 'Choose backup file', [{ name, text: text.slice(0, 900) }]);
      await capture('restore-refused');
      await chooseFiles(page, 'Choose backup file', [{ name, text }]);
      await press('Restore this backup');
      await capture('restored-dashboard');
      await page.evaluate((scenario) => devControls.loadScenario(scenario), SCENARIOS.empty);
      await press('Settings');
      await press(/^Export CSV/);
      await capture('export-empty');
    },
  },
];
