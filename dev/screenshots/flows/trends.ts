import { generateMeasuredNights } from '../../scenarios/insightScenarios';
import { SCENARIOS, type Scenario } from '../../scenarios/scenarios';
import type { ScreenshotFlow } from '../screenshotFlow';

const HISTORIES: Record<string, Scenario> = {
  '1-night': { dayCount: 1 },
  '7-nights': { dayCount: 7, hasRoutine: false },
  '30-nights': SCENARIOS.thirtyNights,
  '365-nights': { dayCount: 365, hasRoutine: false },
  gaps: { dayCount: 150, gapProbability: 0.4 },
  'day-sleeper': SCENARIOS.daySleeper,
};

function createHistoryFlow([name, scenario]: [string, Scenario]): ScreenshotFlow {
  return {
    scenario,
    isPremium: true,
    locale: name === 'day-sleeper' ? 'en-US' : 'en-GB',
    async run({ press, captureFullHeight }) {
      await press('Insights');
      for (const period of ['Week', 'Month', 'Year']) {
        await press(period);
        await captureFullHeight(`${name}-${period.toLowerCase()}`);
      }
    },
  };
}

export const flows: ScreenshotFlow[] = [
  {
    scenario: SCENARIOS.thirtyNights,
    async run({ press, capture }) {
      await press('Insights');
      await capture('free-week');
      await press('Month');
      await capture('free-month-locked');
    },
  },
  ...Object.entries(HISTORIES).map(createHistoryFlow),
  {
    scenario: SCENARIOS.thirtyNights,
    isPremium: true,
    async run({ page, press, capture, updateSettings }) {
      await page.evaluate(
        (nights) => devControls.addNights(nights),
        generateMeasuredNights(15, '2027-01-08'),
      );
      await press('Insights');
      await press('Month');
      for (const metric of ['Heart', 'Oxygen', 'Stages']) {
        await press(metric);
        await page
          .getByText(/^Hollow points/)
          .evaluate((note) => note.scrollIntoView({ block: 'center' }));
        await capture(`mixed-sources-${metric.toLowerCase()}`);
      }
      await updateSettings({ storageFault: 'reads' });
      await press('Year');
      await capture('load-failed');
    },
  },
  {
    scenario: SCENARIOS.empty,
    async run({ press, captureFullHeight }) {
      await press('Insights');
      await captureFullHeight('empty');
    },
  },
];
