import { act, fireEvent, screen } from '@testing-library/react-native';

import { seedBattles } from '@dev/scenarios/battleScenarios';
import { buildInviteAppLink } from '@shared/battles/inviteLink';

import { advanceTime, launchApp, press } from './phoneApp';

/** Launches the app signed in as Sam, with `battles` on the fake server and on the phone. */
export async function launchWithBattles(battles = [], options = {}) {
  const app = await launchApp(options);
  const battleIds = await seedBattles(app.services, battles);
  await app.restart();
  return { ...app, battleIds, backend: app.services.backend };
}

/** Runs `change` to the world outside the app, and lets the app react. */
export async function simulate(change) {
  await act(async () => void (await change()));
  await advanceTime(0);
}

export function setNetwork(app, network) {
  return simulate(() => app.settings.setState({ network }));
}

export function openInviteLink(app, battleId) {
  return simulate(() => app.services.links.simulateOpen(buildInviteAppLink(battleId)));
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

/** From the sign-up form. */
export async function submitSignUp() {
  await fillFields({ Nickname: 'Sam', Email: 'sam@example.com', Password: 'a long password' });
  await press('Create account');
}

/** From the Dashboard. */
export async function requestDeletion() {
  await press('Settings');
  await press('Delete my data');
  await press('Delete everything');
  await press('Yes, delete everything');
}
