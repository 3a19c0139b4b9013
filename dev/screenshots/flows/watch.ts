import { SCENARIOS } from '../../scenarios/scenarios';
import type { ScreenshotFlow } from '../screenshotFlow';

const STATUS_TITLES = [
  ['noWatch', 'No watch connected'],
  ['appNotInstalled', 'Duskwell isn’t on your watch'],
  ['outOfRange', 'Watch out of range'],
  ['unsupported', 'Watch app unavailable'],
  ['failing', 'Couldn’t check your watch'],
  ['connected', 'Wear OS watch connected'],
] as const;

export const flows: ScreenshotFlow[] = [
  {
    scenario: SCENARIOS.thirtyNights,
    async run({ page, press, capture, updateSettings, waitForText }) {
      await press('Settings');
      for (const [watchStatus, title] of STATUS_TITLES) {
        await updateSettings({ watchStatus });
        await page.getByText(title).scrollIntoViewIfNeeded();
        await capture(watchStatus);
      }
      await page.evaluate(() => devControls.services.watch.sendMessage('{"version":2}'));
      await waitForText('Update Duskwell on this phone');
      await capture('phoneAppOutdated');
      await updateSettings({ storageFault: 'writes' });
      await page.evaluate(() => devControls.services.watch.sendCommand('lightsOff'));
      await waitForText(/hasn’t saved yet/);
      await capture('saveFailed');
    },
  },
];
