import { screen } from '@testing-library/react-native';

import { accountDocument } from '@/stores/account/accountDocuments';
import { getBattlesDocument } from '@/stores/battles/battleDocuments';
import { addFakeBattle, FAKE_PASSWORD } from '@dev/scenarios/battleScenarios';
import {
  fillFields,
  launchWithBattles,
  requestDeletion,
  setNetwork,
  submitSignUp,
} from '@tests/support/battleSteps';
import { readStoredDocument } from '@tests/support/headlessApp';
import { launchApp, press } from '@tests/support/phoneApp';

async function openSignIn() {
  await press('Settings');
  await press(/^Sign in,/);
}

async function openSignUp() {
  await openSignIn();
  await press('Create a new account');
}

async function signOut() {
  await press('Settings');
  await press('Sign out');
  await press('Yes, sign out');
  await press('Back');
}

describe('signing in', () => {
  test('a sign-up shows the account in Settings', async () => {
    await launchApp();
    await openSignUp();

    await submitSignUp();

    expect(await screen.findByLabelText('Sam, sam@example.com')).toBeOnTheScreen();
  });

  test('an empty sign-up shows an error for each field', async () => {
    await launchApp();
    await openSignUp();

    await press('Create account');

    expect(await screen.findAllByRole('alert')).toHaveLength(3);
  });

  test('a wrong password leaves the user signed out', async () => {
    const app = await launchApp();
    await openSignIn();

    await fillFields({ Email: 'sam@example.com', Password: 'wrong' });
    await press('Sign in');

    expect(await screen.findByText(/^That email and password don’t match/)).toBeOnTheScreen();
    expect(await readStoredDocument(app, accountDocument)).toBeNull();
  });

  test('an offline sign-up succeeds on retry without typing again', async () => {
    const app = await launchApp({ settings: { network: 'offline' } });
    await openSignUp();
    await submitSignUp();

    await setNetwork(app, 'online');
    await press('Try again');

    expect(await screen.findByLabelText('Sam, sam@example.com')).toBeOnTheScreen();
  });

  test('a sign-in from Settings loads a battle that was started on another phone', async () => {
    const app = await launchApp();
    const credentials = { email: 'sam@example.com', password: FAKE_PASSWORD };
    const { uid } = app.services.backend.server.createAccount(credentials).data;
    addFakeBattle(app.services, { nights: 3 }, uid);
    await openSignIn();

    await fillFields({ Email: credentials.email, Password: credentials.password });
    await press('Sign in');
    await screen.findByLabelText('Sign out');

    expect(await readStoredDocument(app, getBattlesDocument(uid, 'open'))).toHaveLength(1);
  });

  test('a password reset uses the address that was already typed', async () => {
    await launchApp();
    await openSignIn();
    await fillFields({ Email: 'sam@example.com' });

    await press('Forgot it?');
    await press('Send reset link');

    expect(await screen.findByText(/^If sam@example.com has an account/)).toBeOnTheScreen();
  });

  test('a changed nickname reaches the server', async () => {
    const app = await launchWithBattles();
    await press('Settings');
    await press(/^Sam, /);

    await fillFields({ Nickname: 'Sammy' });
    await press('Save');

    await screen.findByLabelText(/^Sammy, /);
    expect([...app.backend.server.nicknames.values()]).toEqual(['Sammy']);
  });
});

describe('signing out', () => {
  test('it hides the battles', async () => {
    await launchWithBattles([{ nights: 3 }]);

    await signOut();
    await press('Battles');

    expect(await screen.findByText('Out-sleep a friend')).toBeOnTheScreen();
  });

  test('signing in again shows the battles', async () => {
    await launchWithBattles([{ nights: 3 }]);
    await signOut();
    await press('Battles');

    await press('Sign in to see your battles');
    await fillFields({ Email: 'sam@duskwell.test', Password: FAKE_PASSWORD });
    await press('Sign in');

    expect(await screen.findByLabelText(/^Robin, 3-night battle/)).toBeOnTheScreen();
  });
});

describe('Delete my data', () => {
  test('no local key remains', async () => {
    const app = await launchWithBattles([{ nights: 3 }]);

    await requestDeletion();

    await screen.findByText('Get started');
    expect([...app.storage.entries.keys()]).toEqual([]);
  });

  test('without an account it works offline', async () => {
    await launchApp({ settings: { network: 'offline' } });

    await requestDeletion();

    expect(await screen.findByText('Get started')).toBeOnTheScreen();
  });

  test('an unreachable server leaves the phone’s data in place', async () => {
    const app = await launchWithBattles();
    await setNetwork(app, 'offline');

    await requestDeletion();

    expect(await screen.findByText('Your data isn’t deleted yet')).toBeOnTheScreen();
    expect(await readStoredDocument(app, accountDocument)).not.toBeNull();
  });

  test('erasing the phone only keeps the account on the server', async () => {
    const app = await launchWithBattles();
    await setNetwork(app, 'offline');
    await requestDeletion();

    await press('Erase this phone only');
    await press('Yes, erase this phone');

    expect(await screen.findByText('Get started')).toBeOnTheScreen();
    expect(app.backend.server.nicknames.size).toBe(1);
  });

  test('a failed erase succeeds on retry', async () => {
    const app = await launchWithBattles();
    app.settings.setState({ storageFault: 'writes' });
    await requestDeletion();
    await screen.findByText('This phone couldn’t be erased completely.');

    app.settings.setState({ storageFault: 'none' });
    await press('Try again');

    expect(await screen.findByText('Get started')).toBeOnTheScreen();
  });
});
