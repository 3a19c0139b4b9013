// Runs inside the test emulators, against a preview that is already built.
import { openPhone } from '@dev/preview/previewPhone';
import { SCENARIOS } from '@dev/scenarios/scenarios';

import { setUpPreviewServer } from './support/setUpPreviewServer';

const JOURNEY_TIMEOUT_MS = 360_000;
const STEP_TIMEOUT_MS = 60_000;

const getServer = setUpPreviewServer();

async function openEmulatorPhone() {
  const phone = await openPhone(getServer(), {
    scenario: SCENARIOS.empty,
    settings: { backend: 'test' },
  });
  phone.page.setDefaultTimeout(STEP_TIMEOUT_MS);
  return phone;
}

async function signUp({ page, press }, nickname) {
  await press('Sign in to continue');
  await page.getByLabel('Nickname').fill(nickname);
  await page.getByLabel('Email').fill(`${crypto.randomUUID()}@duskwell.test`);
  await page.getByLabel('Password', { exact: true }).fill('a long password');
  await press('Create account');
}

/** Resolves to the message that the challenger shares. */
async function createInvite(phone) {
  await phone.press('Battles');
  await phone.press('Start a battle');
  await signUp(phone, 'Robin');
  await phone.press(/^3 nights/);
  await phone.press('Create invite');
  await phone.press('Share invite');
  return phone.page.evaluate('devControls.services.shareSheet.sharedItems[0].content');
}

async function acceptInvite(phone, message) {
  await phone.press('Battles');
  await phone.press('I have a link');
  await phone.page.getByLabel('Invite link', { exact: true }).fill(message);
  await phone.press('Open invite');
  await signUp(phone, 'Sam');
  await phone.press('Accept');
}

/** Logs the night of `date` from the battle's screen, and waits until the server has its score. */
async function logNight(phone, date, wakeTime) {
  await phone.restart(`${date}T08:00:00+01:00`);
  await phone.press('Battles');
  await phone.press(/3-night battle/);
  await phone.press('Log last night');
  await phone.pick(/^Wake time, /, wakeTime);
  for (const label of ['Next', 'Next', 'Next', 'Save night']) await phone.press(label);
  await phone.waitForText('Morning review');
  await phone.press('Close');
  await phone.page.getByText('waiting to upload').last().waitFor({ state: 'detached' });
}

test(
  'two users play a three-night battle from its link to its result',
  async () => {
    const robin = await openEmulatorPhone();
    const sam = await openEmulatorPhone();

    await acceptInvite(sam, await createInvite(robin));
    await robin.waitForText('It’s on! You and Sam are both in.');
    for (const date of ['2027-01-12', '2027-01-13', '2027-01-14']) {
      await logNight(robin, date, '07:00');
      await logNight(sam, date, '05:00');
    }

    await robin.waitForText('You won');
    await sam.waitForText('Robin won');
    expect([...robin.errors, ...sam.errors]).toEqual([]);
  },
  JOURNEY_TIMEOUT_MS,
);
