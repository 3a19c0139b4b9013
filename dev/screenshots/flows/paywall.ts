import { SCENARIOS } from '../../scenarios/scenarios';
import type { ScreenshotFlow } from '../screenshotFlow';

export const flows: ScreenshotFlow[] = [
  {
    scenario: SCENARIOS.empty,
    async run({ press, capture, updateSettings }) {
      await press('Settings');
      for (const billingBehavior of ['offline', 'noOffers', 'pending'] as const) {
        await updateSettings({ billingBehavior });
        await press(/^Free plan/);
        if (billingBehavior === 'pending') await press('Subscribe');
        await capture(billingBehavior);
        await press('Close');
      }
      await press(/^Free plan/);
      await capture('offers');
      await press('Restore a purchase');
      await capture('nothing-to-restore');
      for (const billingBehavior of ['cancel', 'fail', 'succeed'] as const) {
        await updateSettings({ billingBehavior });
        await press('Subscribe');
        await capture(billingBehavior);
      }
    },
  },
];
