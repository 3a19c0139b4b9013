import { readFileSync } from 'node:fs';

import { ARCHETYPE_CODES } from '@/domain/insights/archetype';
import { COLLECTIBLES } from '@/domain/rewards/collectibles';

import { generateArchetypeNights } from '../../scenarios/insightScenarios';
import { SCENARIOS } from '../../scenarios/scenarios';
import type { ScreenshotFlow } from '../screenshotFlow';

export const flows: ScreenshotFlow[] = [
  {
    scenario: SCENARIOS.empty,
    isPremium: true,
    async run({ page, press, capture }) {
      for (const code of ARCHETYPE_CODES) {
        await page.evaluate(
          (nights) => devControls.addNights(nights),
          generateArchetypeNights(code, '2027-01-08'),
        );
        await press('Insights');
        await press(/^Your archetype/);
        await capture(code);
      }
      await press('Traits and advice');
      await capture('traits');
    },
  },
  {
    scenario: SCENARIOS.thirteenNights,
    hasMotion: true,
    async run({ page, press, capture, updateSettings }) {
      await press('Insights');
      await press(/^Your archetype/);
      await capture('progress-13');
      await press('Log a night');
      await press('Same as usual');
      await press('Save night');
      await page.getByText('Morning review').waitFor();
      await press('Close');
      await page.waitForTimeout(700);
      await capture('reveal-in-progress');
      await updateSettings({ shareBehavior: 'fail' });
      await press('Share card');
      await page.getByText(/^The card couldn’t be shared/).waitFor();
      await capture('free-share-failed');
    },
  },
  {
    scenario: SCENARIOS.empty,
    async run({ press, capture }) {
      await press('Insights');
      await press(/^Your archetype/);
      await capture('progress-0');
    },
  },
  {
    scenario: { dayCount: 160 },
    isPremium: true,
    async run({ page, press, capture, restart }) {
      for (const { kind, id, cost, name } of COLLECTIBLES) {
        if (kind !== 'cardFrame' || cost === 0) continue;
        await restart();
        await press(/^Stardust/);
        await press('Card frames');
        await press(`Forge ${name} for ${cost} Stardust`);
        await press('Forge and equip');
        await press('Back');
        await press('Insights');
        await press(/^Your archetype/);
        await capture(`frame-${id}`);
      }
      const [download] = await Promise.all([page.waitForEvent('download'), press('Share card')]);
      const image = readFileSync(await download.path(), 'base64');
      await page.setContent(`<img width="100%" src="data:image/png;base64,${image}">`);
      await capture('shared-image');
    },
  },
];
