import { screen } from '@testing-library/react-native';

import { saveNight } from '@/stores/nights/nightActions';
import { addFakeBattle } from '@dev/scenarios/battleScenarios';
import { startHeadlessApp } from '@dev/scenarios/seedScenario';
import { buildInvitePageLink } from '@shared/battles/inviteLink';
import {
  fillFields,
  launchWithBattles,
  openInviteLink,
  setNetwork,
  simulate,
  submitSignUp,
} from '@tests/support/battleSteps';
import { buildNight } from '@tests/support/builders';
import { advanceTime, launchApp, press } from '@tests/support/phoneApp';
import { completeOnboarding, logUsualNight } from '@tests/support/phoneSteps';

/** Its second night is today's. */
const LIVE_BATTLE = { nights: 3, daysAgo: 2, ownScores: [90], rivalScores: [75] };

function addInvite(app) {
  return addFakeBattle(app.services, { nights: 3, stage: 'invite' });
}

function listSubmittedScores({ backend }) {
  return backend.calls.filter(({ name }) => name === 'submitScore').map(({ request }) => request);
}

async function openBattle(name = /^Robin, /) {
  await press('Battles');
  await press(name);
}

describe('creating', () => {
  test('the shared message holds the HTTPS link of the new battle', async () => {
    const app = await launchWithBattles();
    await openBattle('Start a battle');

    await press('Create invite');
    await press('Share invite');

    const [battleId] = Object.keys(app.backend.server.battles.getState());
    expect(app.services.shareSheet.sharedItems[0].content).toContain(
      buildInvitePageLink(app.backend.functionsUrl, battleId),
    );
  });

  test('a retry repeats the request ID', async () => {
    const app = await launchWithBattles();
    app.backend.handlers.createBattle = () => ({ error: 'timeout' });
    await openBattle('Start a battle');

    await press('Create invite');
    await press('Try again');

    const [first, second] = app.backend.calls;
    expect(second).toEqual(first);
  });

  test('a create that timed out but succeeded opens its battle on retry', async () => {
    const app = await launchWithBattles();
    const { handlers, server } = app.backend;
    handlers.createBattle = jest
      .fn(server.handlers.createBattle)
      .mockImplementationOnce((...args) => {
        server.handlers.createBattle(...args);
        return { error: 'timeout' };
      });
    await openBattle('Start a battle');

    await press('Create invite');
    await press('Try again');

    expect(await screen.findByText('Send your link')).toBeOnTheScreen();
  });

  test('a free user with a pending battle is told that Premium is needed', async () => {
    await launchWithBattles([{ nights: 3, stage: 'waiting' }]);

    await openBattle('Start a battle');

    expect(await screen.findByText(/^You need Premium/)).toBeOnTheScreen();
  });

  test('a subscriber can create a second battle', async () => {
    await launchWithBattles([{ nights: 3, stage: 'waiting' }], { isPremium: true });
    await openBattle('Start a battle');

    await press('Create invite');

    expect(await screen.findByText('Send your link')).toBeOnTheScreen();
  });

  test('the creator can withdraw the invite', async () => {
    await launchWithBattles([{ nights: 3, stage: 'waiting' }]);
    await openBattle(/^Your invite/);

    await press('Withdraw invite');
    await press('Yes, withdraw it');

    expect(await screen.findByText(/^Its link no longer works/)).toBeOnTheScreen();
  });
});

describe('invite links', () => {
  test('a link opens its invite while the app is running', async () => {
    const app = await launchApp();

    await openInviteLink(app, addInvite(app));

    expect(await screen.findByText('Robin challenges you')).toBeOnTheScreen();
  });

  test('a link that launches the app opens its invite', async () => {
    const app = await launchApp();
    await screen.rerender(<></>);
    await openInviteLink(app, addInvite(app));

    await app.restart();

    expect(await screen.findByText('Robin challenges you')).toBeOnTheScreen();
  });

  test('a link survives a restart, onboarding and sign-up', async () => {
    const app = await launchApp({ scenario: null });
    await openInviteLink(app, addInvite(app));

    await app.restart();
    await completeOnboarding();
    await press('Sign in to continue');
    await submitSignUp();
    await press('Accept');

    expect(await screen.findByText('Starts tomorrow')).toBeOnTheScreen();
  });

  test('a closed invite screen stays closed after a restart', async () => {
    const app = await launchApp();
    await openInviteLink(app, addInvite(app));
    await press('Close');

    await app.restart();

    expect(screen.queryByText('Robin challenges you')).toBeNull();
  });

  test('a pasted message opens its invite', async () => {
    const app = await launchApp();
    const link = buildInvitePageLink('https://example.test', addInvite(app));
    await app.services.clipboard.writeText(`Best sleep wins! ${link}`);
    await openBattle('I have a link');

    await press('Paste');
    await press('Open invite');

    expect(await screen.findByText('Robin challenges you')).toBeOnTheScreen();
  });

  test('pasted text without a link is refused', async () => {
    await launchApp();
    await openBattle('I have a link');

    await fillFields({ 'Invite link': 'hello' });
    await press('Open invite');

    expect(await screen.findByText(/^There’s no Duskwell invite/)).toBeOnTheScreen();
  });

  test.each(['malformed', 'f'.repeat(32)])('the battle ID %s is no longer open', async (id) => {
    const app = await launchApp();

    await openInviteLink(app, id);

    expect(await screen.findByText('This challenge is no longer open')).toBeOnTheScreen();
  });

  test('the creator’s own link opens the waiting screen', async () => {
    const app = await launchWithBattles([{ nights: 3, stage: 'waiting' }]);

    await openInviteLink(app, app.battleIds[0]);

    expect(await screen.findByText('Send your link')).toBeOnTheScreen();
  });

  test('declining needs no account', async () => {
    const app = await launchApp();
    const battleId = addInvite(app);
    await openInviteLink(app, battleId);

    await press('Decline');
    await press('Yes, decline');

    expect(app.services.backend.server.battles.getState()[battleId].state).toBe('declined');
  });
});

describe('a live battle', () => {
  test('it shows the scores side by side and the next deadline', async () => {
    await launchWithBattles([LIVE_BATTLE]);

    await openBattle();

    expect(await screen.findByLabelText('Sun 10 Jan: you 90; Robin 75')).toBeOnTheScreen();
    expect(screen.getByText(/counts if you log it by Tue 12:00/)).toBeOnTheScreen();
  });

  test('it still shows after an offline start', async () => {
    const app = await launchWithBattles([LIVE_BATTLE]);
    await setNetwork(app, 'offline');

    await app.restart();
    await press('Battles');

    expect(await screen.findByText('You lead by 15 points')).toBeOnTheScreen();
    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
  });

  test('a score that was queued offline uploads after a restart', async () => {
    const app = await launchWithBattles([LIVE_BATTLE]);
    await setNetwork(app, 'offline');
    await logUsualNight();
    await app.restart();

    await setNetwork(app, 'online');

    expect(listSubmittedScores(app)).toMatchObject([{ date: '2027-01-11' }]);
  });

  test('a failed upload is retried within a minute', async () => {
    const app = await launchWithBattles([LIVE_BATTLE]);
    await setNetwork(app, 'serverFault');
    await logUsualNight();
    await setNetwork(app, 'online');

    await advanceTime(60_000);

    expect(listSubmittedScores(app)).toHaveLength(1);
  });

  test('a score that uploads after its deadline is explained', async () => {
    const app = await launchWithBattles([LIVE_BATTLE]);
    await setNetwork(app, 'offline');
    await logUsualNight();
    app.setTime('2027-01-12T12:01');
    await app.restart();

    await setNetwork(app, 'online');
    await openBattle();

    expect(await screen.findByText(/reached us after the deadline/)).toBeOnTheScreen();
  });

  test('a rival’s deletion is explained', async () => {
    const app = await launchWithBattles([LIVE_BATTLE]);
    await openBattle();

    await simulate(() => app.backend.server.deleteUser('rival'));

    expect(await screen.findByText('This battle isn’t available')).toBeOnTheScreen();
  });

  test('a forfeit after the first lock gives the rival the win', async () => {
    await launchWithBattles([{ ...LIVE_BATTLE, nights: 7, daysAgo: 3 }]);
    await openBattle();

    await press('Forfeit');
    await press('Yes, forfeit');

    expect(await screen.findByText('Robin won')).toBeOnTheScreen();
  });
});

describe('a synced night that ended under two hours ago', () => {
  async function launchWithSyncedNight() {
    const app = await launchWithBattles([LIVE_BATTLE]);
    const night = { ...buildNight(), source: 'watch' };
    await saveNight(await startHeadlessApp(app.services), { night, canReplace: false });
    await app.restart();
    return app;
  }

  test('it counts once its review is opened', async () => {
    const app = await launchWithSyncedNight();
    await openBattle();

    await press('Review last night');
    await screen.findByText('Morning review');

    expect(listSubmittedScores(app)).toMatchObject([{ score: 96 }]);
  });

  test('it counts by itself once the two hours have passed', async () => {
    const app = await launchWithSyncedNight();
    app.setTime('2027-01-11T09:00');
    await app.restart();

    await advanceTime(15_000);

    expect(listSubmittedScores(app)).toMatchObject([{ score: 96 }]);
  });
});

describe('results', () => {
  test.each([
    [90, /^Beat Robin/, 'You won'],
    [70, /^Lost to Robin/, 'Robin won'],
    [80, /^Drew with Robin/, 'It’s a draw'],
  ])('%i against 80 opens from %s as "%s"', async (score, rowName, expectedTitle) => {
    await launchWithBattles([{ nights: 1, daysAgo: 3, ownScores: [score], rivalScores: [80] }]);

    await openBattle(rowName);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('a rematch has the same length', async () => {
    await launchWithBattles([{ nights: 7, daysAgo: 12, ownScores: [90] }]);
    await openBattle(/^Beat Robin/);

    await press('Rematch');

    expect(await screen.findByRole('radio', { name: /^7 nights/ })).toBeChecked();
  });
});
