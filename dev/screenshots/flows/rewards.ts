import { COLLECTIBLES } from '@/domain/rewards/collectibles';

import { SCENARIOS } from '../../scenarios/scenarios';
import type { ScreenshotFlow } from '../screenshotFlow';

export const flows: ScreenshotFlow[] = [
  {
    scenario: { dayCount: 7 },
    async run({ press, capture, captureFullHeight, waitForText }) {
      await press(/^Up next/);
      await press('Save check-in');
      await waitForText('7-day streak');
      await capture('milestone');
      await press('Keep going');
      await press(/^Stardust/);
      await capture('stardust');
      await press(/^Forge Ember/);
      await capture('forge-confirmation');
      await press('Forge and equip');
      await press('History');
      await capture('stardust-history');
      await press('How to earn Stardust');
      await capture('stardust-guide');
      await press('Close');
      await press('Ring skins');
      await captureFullHeight('ring-skins');
      await press('Card frames');
      await captureFullHeight('card-frames');
      await press('Back');
      await press(/Streak$/);
      await captureFullHeight('progress');
    },
  },
  {
    scenario: SCENARIOS.thirtyNights,
    async run({ press, capture }) {
      await press(/^Level 5/);
      await capture('progress-capped');
    },
  },
  {
    scenario: SCENARIOS.empty,
    async run({ press, capture, waitForText }) {
      await press(/Streak$/);
      await capture('progress-empty');
      await press('Back');
      await press('Log last night');
      await press('Same as usual');
      await press('Save night');
      await press('Close');
      await press(/^Readiness ring/);
      await press(/^Caffeine check-in/);
      await press('Save check-in');
      await press(/^Plan your bedtime/);
      await press(/^Aim for/);
      await press(/^Screens off/);
      await press('I’m putting screens away');
      await press(/^Lights off/);
      await press('Lights are going off');
      await press(/^Journal/);
      await press('Stress: 2');
      await press('Mood: 4');
      await press('Save entry');
      await waitForText('Level up');
      await capture('level-up');
    },
  },
  {
    scenario: SCENARIOS.thirteenNights,
    hasMotion: true,
    async run({ press, capture }) {
      await press('Log last night');
      await press('Same as usual');
      await press('Save night');
      await press('Edit night');
      await press('Close');
      await press('Close');
      await capture('stardust-animation');
    },
  },
  {
    scenario: { dayCount: 120 },
    async run({ press, capture }) {
      for (const { kind, cost, name } of COLLECTIBLES) {
        if (kind !== 'ringSkin' || cost === 0) continue;
        await press(/^Stardust/);
        await press(`Forge ${name} for ${cost} Stardust`);
        await press('Forge and equip');
        await press('Back');
        await capture(`dashboard-${name.toLowerCase()}`);
      }
    },
  },
];
