import type { ScreenshotFlow } from '../screenshotFlow';

export const flows: ScreenshotFlow[] = [
  {
    settings: { healthAccess: 'denied', notificationAnswer: 'denied' },
    async run({ page, press, pick, capture, captureFullHeight, updateSettings }) {
      await capture('welcome');
      await press('Get started');
      await press('Next');
      await capture('about-invalid');
      await page.getByLabel('Birth year').fill('1992');
      await press('Sex: Female');
      await capture('about');
      await press('Next');
      await capture('schedule');
      await pick(/^Wake time, /, '22:00');
      await capture('schedule-invalid');
      await pick(/^Wake time, /, '07:00');
      await press('Next');
      await press(/^From a wearable/);
      await capture('source-denied');
      await updateSettings({ healthAccess: 'granted' });
      await press(/^From a wearable/);
      await capture('source-wearable');
      await press(/^By hand/);
      await press('Next');
      await capture('reminders');
      await press('Turn on reminders');
      await capture('reminders-denied');
      await press('Continue');
      await capture('dashboard-empty');
      await captureFullHeight('dashboard-empty-full');
    },
  },
];
