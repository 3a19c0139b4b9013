import type { ScreenshotFlow } from '../screenshotFlow';

const EVENING = '2027-01-11T21:41:00+01:00';

export const flows: ScreenshotFlow[] = [
  {
    scenario: { dayCount: 12 },
    time: EVENING,
    async run({ page, press, pick, capture, captureFullHeight, restart }) {
      await page.clock.install();
      await restart(EVENING);
      await press(/^Readiness ring/);
      await capture('readiness-start');
      await press(/^Caffeine check-in/);
      await press('Increase cups');
      await press('Increase cups');
      await pick(/^Last cup/, '16:30');
      await capture('caffeine');
      await press('Save check-in');
      await press(/^Screens off/);
      await capture('screens-off');
      await press('I’m putting screens away');
      await press(/^Lights off/);
      await capture('lights-off');
      await press('Close');
      await press(/^Plan your bedtime/);
      await capture('bedtime-plan');
      await press('Close');

      await press(/^Stretch/);
      await capture('stretch-ready');
      await press('Start');
      for (const moveNumber of [2, 3, 4, 5]) {
        await page.clock.runFor(24_000);
        await capture(`stretch-move-${moveNumber}`);
      }
      await page.clock.runFor(24_000);
      await capture('stretch-finished');
      await press('Add today’s exercise');
      await press('Minutes of exercise: 30');
      await capture('exercise');
      await press('Save check-in');
      await press('Done');
      await page.clock.runFor(3000);
      await restart();
      await press(/^Readiness ring/);
      await capture('readiness');
      await press('Back');
      await capture('dashboard-evening');

      await press(/^Readiness ring/);
      await press(/^4-7-8 breathing/);
      await capture('breathing-ready');
      await press('Start');
      await page.clock.runFor(5000);
      await capture('breathing-hold');
      await press('Pause');
      await capture('breathing-paused');
      await press('Resume');
      await page.clock.runFor(76_000);
      await capture('breathing-finished');
      await press('Done');

      await press(/^Journal/);
      await press('Save entry');
      await capture('journal-invalid');
      await press('Stress: 2');
      await press('Mood: 4');
      await page.getByLabel(/^Anything on your mind/).fill('A long day, but the walk helped.');
      await capture('journal');
      await press('Save entry');
      await press(/^Plan your bedtime/);
      await press(/^Aim for/);
      await press(/^Lights off/);
      await press('Lights are going off');
      await restart('2027-01-11T23:05:00+01:00');
      // This evening reaches level 5, whose sheet would otherwise open during a later step.
      await press('Keep going');
      await capture('dashboard-bedtime');
      await press(/^Readiness ring/);
      await captureFullHeight('readiness-closed');
    },
  },
];
