import { generateMeasuredNights } from '../../scenarios/insightScenarios';
import { SCENARIOS, type Scenario } from '../../scenarios/scenarios';
import type { ScreenshotFlow } from '../screenshotFlow';

const HISTORIES: Record<string, Scenario> = {
  typical: SCENARIOS.thirtyNights,
  poor: { ...SCENARIOS.poorSleeper, gapProbability: 0.4 },
  empty: SCENARIOS.empty,
};
const ROWS = { patterns: /^Patterns/, 'sleep-age': /^Sleep age/, signals: /^Health signals/ };

function createHistoryFlow([historyName, scenario]: [string, Scenario]): ScreenshotFlow {
  return {
    scenario,
    isPremium: true,
    async run({ press, captureFullHeight }) {
      await press('Insights');
      for (const [screenName, row] of Object.entries(ROWS)) {
        await press(row);
        await captureFullHeight(`${screenName}-${historyName}`);
        await press('Back');
      }
    },
  };
}

export const flows: ScreenshotFlow[] = [
  ...Object.entries(HISTORIES).map(createHistoryFlow),
  {
    scenario: SCENARIOS.thirtyNights,
    async run({ page, press, capture, captureFullHeight }) {
      await page.evaluate(
        (nights) => devControls.addNights(nights),
        generateMeasuredNights(4, '2026-08-02', { spo2Min: 86, hrAvg: 84 }),
      );
      await press('Insights');
      await press(ROWS.signals);
      await captureFullHeight('signals-measured');
      await press('Dismiss signal');
      await captureFullHeight('signals-dismissed');
      await press('Summary for your doctor');
      await capture('doctor-summary');
    },
  },
];
