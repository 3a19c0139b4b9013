import { SCENARIOS } from '../../scenarios/scenarios';
import type { ScreenshotFlow } from '../screenshotFlow';

export const flows: ScreenshotFlow[] = [
  {
    scenario: SCENARIOS.empty,
    async run({ page, press, capture, captureFullHeight, updateSettings }) {
      const fill = (label: string, text: string): Promise<void> =>
        page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);

      await press('Settings');
      await press('Delete my data');
      await capture('delete-signed-out');
      await press('Keep my data');
      await press(/^Sign in,/);
      await fill('Email', 'sam@example.com');
      await fill('Password', 'not-the-password');
      await press('Sign in');
      await capture('sign-in-refused');
      await press('Forgot it?');
      await capture('reset');
      await press('Send reset link');
      await capture('reset-sent');
      await press('Back to sign in');
      await press('Create a new account');
      await fill('Email', '');
      await fill('Password', '');
      await capture('sign-up');
      await press('Create account');
      await capture('sign-up-invalid');
      await fill('Nickname', 'Sam');
      await fill('Email', 'sam@example.com');
      await fill('Password', 'a long password');
      await updateSettings({ network: 'offline' });
      await press('Create account');
      await capture('sign-up-offline');
      await updateSettings({ network: 'online' });
      await press('Try again');
      await captureFullHeight('settings-signed-in');
      await press(/^Sam, /);
      await capture('nickname');
      await press('Close');
      await press('Sign out');
      await capture('sign-out');
      await press('Stay signed in');
      await press('Delete my data');
      await capture('delete');
      await press('Delete everything');
      await capture('delete-confirm');
      await updateSettings({ network: 'offline' });
      await press('Yes, delete everything');
      await capture('delete-offline');
      await press('Erase this phone only');
      await capture('erase-confirm');
      await updateSettings({ storageFault: 'writes' });
      await press('Yes, erase this phone');
      await capture('erase-failed');
    },
  },
];
