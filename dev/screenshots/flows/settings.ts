import { SCENARIOS } from '../../scenarios/scenarios';
import type { ScreenshotFlow } from '../screenshotFlow';

export const flows: ScreenshotFlow[] = [
  {
    scenario: SCENARIOS.thirtyNights,
    isPremium: true,
    async run({ press, capture, captureFullHeight, restart, updateSettings }) {
      await press('Settings');
      await press('Wind-down');
      await captureFullHeight('settings-premium');
      await press(/^Privacy/);
      await captureFullHeight('privacy');
      await press('Back');
      await press(/^About you/);
      await capture('edit-about');
      await press('Close');
      await press(/^Usual night/);
      await capture('edit-schedule');
      await updateSettings({ notificationPermission: 'denied' });
      await restart('2028-02-01T08:00:00+01:00');
      await press('Settings');
      await captureFullHeight('settings-lapsed-and-denied');
    },
  },
  {
    scenario: SCENARIOS.thirtyNights,
    async run({ page, capture, restart, updateSettings }) {
      const storeText = (key: string, text: string): Promise<void> =>
        page.evaluate((entry) => devControls.services.storage.setItem(entry.key, entry.text), {
          key,
          text,
        });
      await storeText('duskwell/1/nights/2027-01', '[{"id":');
      await restart();
      await capture('damaged-month');
      await updateSettings({ storageFault: 'reads' });
      await restart();
      await capture('fatal-error');
      await updateSettings({ storageFault: 'none' });
      await storeText('duskwell/manifest', '{"formatVersion":99,"generation":1}');
      await restart();
      await capture('newer-format');
    },
  },
];
