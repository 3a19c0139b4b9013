import type { Page } from 'playwright-core';

import { buildInviteAppLink } from '@shared/battles/inviteLink';

import type { BattleScenario } from '../../scenarios/battleScenarios';
import { SCENARIOS } from '../../scenarios/scenarios';
import type { ScreenshotFlow } from '../screenshotFlow';

const LONG_NAME = 'Wilhelmina Featherstone';

const LIVE_BATTLE: BattleScenario = {
  nights: 7,
  daysAgo: 5,
  ownScores: [88, 84, 93, 91],
  rivalScores: [91, 72, 86, 92],
};

const ENDED_BATTLES: BattleScenario[] = [
  { nights: 3, stage: 'waiting', daysAgo: 40 },
  { nights: 1, stage: 'declined', daysAgo: 30 },
  { nights: 1, daysAgo: 20, rivalName: 'Alex', ownScores: [85], rivalScores: [85] },
  {
    nights: 3,
    daysAgo: 16,
    rivalName: LONG_NAME,
    ownScores: [80, null, 77],
    rivalScores: [84, 90, 71],
  },
  { nights: 3, daysAgo: 9, ownScores: [92, 81, 95], rivalScores: [86, 88, 79] },
  {
    nights: 7,
    stage: 'rivalForfeited',
    daysAgo: 4,
    rivalName: 'Kim',
    ownScores: [90, 85],
    rivalScores: [70],
  },
  { nights: 7, stage: 'rivalForfeited', daysAgo: 1, rivalName: 'Noor' },
];

/** Restarts the app signed in as Sam, with `scenarios` on the fake server. */
function seedBattles(page: Page, scenarios: BattleScenario[]): Promise<void> {
  return page.evaluate(
    (value) => devControls.restart(() => devControls.seedBattles(devControls.services, value)),
    scenarios,
  );
}

function openLink(page: Page, battleId: string): Promise<void> {
  const url = buildInviteAppLink(battleId);
  return page.evaluate((value) => devControls.services.links.simulateOpen(value), url);
}

function addInvite(page: Page, rivalName: string): Promise<string> {
  const scenario: BattleScenario = { nights: 7, stage: 'invite', rivalName };
  return page.evaluate((value) => devControls.addFakeBattle(devControls.services, value), scenario);
}

export const flows: ScreenshotFlow[] = [
  {
    scenario: SCENARIOS.empty,
    async run({ page, press, capture, updateSettings, restart }) {
      await press('Battles');
      await page.getByText('Out-sleep a friend').waitFor();
      await capture('signed-out');
      await press('I have a link');
      await page.getByLabel('Invite link', { exact: true }).fill('hello');
      await press('Open invite');
      await capture('paste-invalid');
      await press('Close');
      await press('Start a battle');
      await capture('new-signed-out');
      await seedBattles(page, []);
      await press('Battles');
      await press('Start a battle');
      await updateSettings({ network: 'offline' });
      await press('Create invite');
      await capture('new-offline');
      await updateSettings({ network: 'online' });
      await press('Try again');
      await capture('waiting');
      await press('Back');
      await press('Start a battle');
      await capture('new-free-limit');
      await press('Close');
      await press(/^Your invite/);
      await press('Withdraw invite');
      await updateSettings({ network: 'timeout' });
      await press('Yes, withdraw it');
      await capture('withdraw-failed');
      await updateSettings({ network: 'online' });
      await press('Yes, withdraw it');
      await capture('withdrawn');
      await updateSettings({ backend: 'none' });
      await restart();
      await press('Battles');
      await capture('unavailable');
    },
  },
  {
    async run({ page, capture }) {
      await openLink(page, await addInvite(page, 'Robin'));
      await capture('link-before-onboarding');
    },
  },
  {
    scenario: SCENARIOS.empty,
    async run({ page, press, capture, captureFullHeight, updateSettings }) {
      await openLink(page, 'malformed');
      await page.getByText('This challenge is no longer open').waitFor();
      await capture('invite-closed');
      await press('Close');
      await updateSettings({ network: 'offline' });
      await openLink(page, await addInvite(page, LONG_NAME));
      await capture('invite-offline');
      await updateSettings({ network: 'online' });
      await press('Try again');
      await capture('invite-signed-out');
      await press('Decline');
      await capture('invite-decline');
      await press('Yes, decline');
      await seedBattles(page, []);
      await openLink(page, await addInvite(page, 'Robin'));
      await capture('invite');
      await press('Accept');
      await captureFullHeight('joined');
    },
  },
  {
    scenario: SCENARIOS.thirteenNights,
    async run({ page, press, capture, captureFullHeight, updateSettings, restart }) {
      await seedBattles(page, [LIVE_BATTLE]);
      await press('Battles');
      await press(/^Robin, 7-night/);
      await capture('live');
      await press('Forfeit');
      await capture('forfeit');
      await press('Keep playing');
      await updateSettings({ network: 'offline' });
      await press('Log last night');
      await press('Same as usual');
      await press('Save night');
      await restart();
      await press('Battles');
      await capture('list-offline');
      await press(/^Robin, 7-night/);
      await captureFullHeight('live-queued');
      await restart('2027-01-12T12:30:00+01:00');
      await updateSettings({ network: 'online' });
      await press('Battles');
      await press(/^Robin, 7-night/);
      await captureFullHeight('live-late-score');
      await page.evaluate(() => devControls.services.backend.server.deleteUser('rival'));
      await capture('rival-deleted');
    },
  },
  {
    scenario: SCENARIOS.empty,
    isPremium: true,
    async run({ page, press, capture, captureFullHeight, updateSettings }) {
      const scores = Array.from({ length: 13 }, (_, index) => 100 - ((index * 7) % 30));
      await seedBattles(page, [
        ...ENDED_BATTLES,
        {
          nights: 30,
          daysAgo: 13,
          rivalName: LONG_NAME,
          ownScores: scores,
          rivalScores: scores.slice(2),
        },
        LIVE_BATTLE,
        { nights: 3, rivalName: 'Alex' },
        { nights: 15, stage: 'waiting' },
        { nights: 1, stage: 'waiting' },
      ]);
      await press('Battles');
      await captureFullHeight('list');
      const destinations = {
        'live-long': /^Wilhelmina.*30-night/,
        win: /^Beat Robin/,
        loss: /^Lost to/,
        draw: /^Drew with/,
        'win-by-forfeit': /^Beat Kim/,
        cancelled: /^Battle called off/,
        declined: /^Invite declined/,
        expired: /^Invite expired/,
      };
      for (const [name, row] of Object.entries(destinations)) {
        await press(row);
        await capture(name);
        await press('Back');
      }
      await press(/^Beat Robin/);
      await press('Rematch');
      await capture('rematch-premium-limit');
      await press('Close');
      await press('Back');
      await updateSettings({ network: 'serverFault' });
      await page.getByText('Battles couldn’t be updated').scrollIntoViewIfNeeded();
      await capture('list-failed');
    },
  },
  {
    scenario: SCENARIOS.empty,
    async run({ page, press, capture, restart, updateSettings }) {
      await seedBattles(page, []);
      await updateSettings({ network: 'pending' });
      await press('Battles');
      await capture('list-loading');
      await updateSettings({ network: 'online' });
      await seedBattles(page, [LIVE_BATTLE, { nights: 3, stage: 'waiting' }]);
      const syncedScore = { date: '2027-01-11', score: 90, countsAt: '2027-01-11T08:00:00.000Z' };
      await page.evaluate(
        (text) => devControls.services.storage.setItem('duskwell/1/device/firstScores', text),
        JSON.stringify([syncedScore]),
      );
      await restart();
      await press('Battles');
      await press(/^Robin, 7-night/);
      await capture('live-synced-night');
      await updateSettings({ network: 'offline' });
      await restart('2027-01-16T08:00:00+01:00');
      await press('Battles');
      await capture('list-overdue');
    },
  },
];
