import { SCENARIOS } from '../../scenarios/scenarios';
import type { ScreenshotFlow } from '../screenshotFlow';

export const flows: ScreenshotFlow[] = [
  {
    scenario: SCENARIOS.empty,
    async run({ press, pick, capture, updateSettings, waitForText, page }) {
      await press('Log last night');
      await capture('wizard-times');
      await pick(/^Wake time, /, '22:00');
      await capture('wizard-times-invalid');
      await press('Close');
      await capture('wizard-discard');
      await press('Keep editing');
      await pick(/^Wake time, /, '07:00');
      await press('Next');
      await press('Increase time to fall asleep');
      await capture('wizard-wakefulness');
      await press('Next');
      await press('Restfulness: 4');
      await capture('wizard-feeling');
      await press('Next');
      await capture('wizard-summary');
      await updateSettings({ storageFault: 'writes' });
      await press('Save night');
      await capture('wizard-save-failed');
      await updateSettings({ storageFault: 'none' });
      await press('Try again');
      await waitForText('+25 XP');
      await capture('review-earnings');
      await page.getByText('+25 XP').waitFor({ state: 'hidden' });
      await capture('review');
      await press('Close');
      await capture('dashboard-tooltip');
    },
  },
  {
    scenario: SCENARIOS.thirteenNights,
    async run({ press, pick, capture }) {
      await capture('dashboard-not-logged');
      await press('Log last night');
      await pick('Change date', '2027-01-09');
      await press('Same as usual');
      await press('Save night');
      await capture('wizard-replace');
      await press('Keep the saved night');
      await press('Close');
      await press('Discard changes');
      await press(/^History/);
      await capture('history-free');
      await press(/^Options for Sat/);
      await capture('history-menu');
      await press('Delete night');
      await capture('history-undo');
    },
  },
  {
    scenario: SCENARIOS.empty,
    async run({ press, capture }) {
      await press(/^History/);
      await capture('history-empty');
    },
  },
  {
    scenario: SCENARIOS.tenYears,
    isPremium: true,
    async run({ press, capture, updateSettings, waitForText }) {
      await waitForText('Last night');
      await updateSettings({ storageFault: 'reads' });
      await press(/^Last night/);
      await capture('review-load-failed');
      await updateSettings({ storageFault: 'none' });
      await press('Close');
      await press(/^History/);
      await capture('history-ten-years');
    },
  },
  {
    scenario: SCENARIOS.daySleeper,
    locale: 'en-US',
    time: '2027-01-11T16:00:00+01:00',
    async run({ press, capture }) {
      await press(/^Last night/);
      await capture('review-day-sleeper');
      await press('Edit night');
      await capture('wizard-edit-12-hour');
    },
  },
  {
    scenario: SCENARIOS.poorSleeper,
    async run({ press, captureFullHeight }) {
      await press(/^Last night/);
      await captureFullHeight('review-poor-full');
    },
  },
  {
    scenario: SCENARIOS.thirtyNights,
    async run({ press, captureFullHeight }) {
      await captureFullHeight('dashboard-full');
      await press(/^Last night/);
      await captureFullHeight('review-full');
    },
  },
];
