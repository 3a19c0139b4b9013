import { EMULATOR_SUITES, getFunctionsUrl } from '@dev/emulators/settings';
import { buildInviteAppLink, buildInvitePageLink } from '@shared/battles/inviteLink';

import { setUpActiveBattle, setUpPendingBattle } from './support/battles';
import { createUser } from './support/clients';
import { writeDocument } from './support/server';

async function fetchPage(
  battleId: string,
  method = 'GET',
): Promise<{ status: number; html: string }> {
  const link = buildInvitePageLink(getFunctionsUrl(EMULATOR_SUITES.test), battleId);
  const response = await fetch(link, { method });
  return { status: response.status, html: await response.text() };
}

const CLOSED_PAGE = {
  status: 404,
  html: expect.stringContaining('This challenge is no longer open'),
};

test('the page names the challenger and the length', async () => {
  const { battleId } = await setUpPendingBattle({ nights: 7 });
  expect(await fetchPage(battleId)).toEqual({
    status: 200,
    html: expect.stringContaining('Robin challenges you to a 7-night sleep battle'),
  });
});

test('the button opens the invite in the app', async () => {
  const { battleId } = await setUpPendingBattle();
  const { html } = await fetchPage(battleId);
  expect(html).toContain(`<a href="${buildInviteAppLink(battleId)}">Open in Duskwell</a>`);
});

test('markup in a nickname stays text', async () => {
  const creator = await createUser({ nickname: '"><i>Robin</i>' });
  const { html } = await fetchPage((await setUpPendingBattle({ creator })).battleId);
  expect(html).toContain('&#34;&#62;&#60;i&#62;Robin');
  expect(html).not.toContain('<i>');
});

test('an accepted battle is no longer open', async () => {
  expect(await fetchPage((await setUpActiveBattle()).battleId)).toEqual(CLOSED_PAGE);
});

test.each(['', 'a/b', '0'.repeat(32)])('the ID %p is no longer open', async (battleId) => {
  expect(await fetchPage(battleId)).toEqual(CLOSED_PAGE);
});

test('an unreadable battle offers a retry', async () => {
  const battleId = '1'.repeat(32);
  await writeDocument(`battles/${battleId}`);
  expect(await fetchPage(battleId)).toEqual({
    status: 503,
    html: expect.stringContaining('Try again'),
  });
});

test('the function serves the font of the page', async () => {
  const response = await fetch(`${getFunctionsUrl(EMULATOR_SUITES.test)}/serveInvitePage?font=800`);
  const trueTypeSignature = 0x00010000;
  expect(new DataView(await response.arrayBuffer()).getUint32(0)).toBe(trueTypeSignature);
});

test('POST is not allowed', async () => {
  expect(await fetchPage('0'.repeat(32), 'POST')).toMatchObject({ status: 405 });
});
