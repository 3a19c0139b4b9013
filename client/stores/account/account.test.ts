import { seedBattles, signInFakeUser } from '@dev/scenarios/battleScenarios';
import { startHeadlessApp } from '@dev/scenarios/seedScenario';
import { readStoredDocument, startTestApp } from '@tests/support/headlessApp';

import { accountDocument } from './accountDocuments';
import { deleteServerData, erasePhone } from './deleteData';
import { callServer, callWithIdentity } from './identity';
import { reconcileSession } from './session';

const BATTLE_REQUEST = { battleId: 'f'.repeat(32) };

async function startSignedIn() {
  const app = await startTestApp();
  await seedBattles(app.services, []);
  return { ...app, context: await startHeadlessApp(app.services), backend: app.services.backend };
}

test('the receipt is sent once, before the first call of a new identity', async () => {
  const { context, services } = await startTestApp({ isPremium: true });

  await callWithIdentity(context, 'declineBattle', BATTLE_REQUEST);
  await callWithIdentity(context, 'declineBattle', BATTLE_REQUEST);

  expect(services.backend.calls.map(({ name }) => name)).toEqual([
    'syncEntitlement',
    'declineBattle',
    'declineBattle',
  ]);
});

test('a call signs out a user whose account was deleted on another phone', async () => {
  const app = await startSignedIn();
  app.backend.server.deleteUser('user-1');

  await callServer(app.context, 'forfeitBattle', BATTLE_REQUEST);

  expect(await readStoredDocument(app, accountDocument)).toBeNull();
});

test('a session that outlived the app’s storage restores the account', async () => {
  const app = await startTestApp();
  await signInFakeUser(app.services.backend, 'Sam');

  await reconcileSession(app.context);

  expect(await readStoredDocument(app, accountDocument)).toMatchObject({ nickname: 'Sam' });
});

test('a stored account without a session is signed out', async () => {
  const app = await startSignedIn();
  await app.backend.signOut();

  await reconcileSession(app.context);

  expect(await readStoredDocument(app, accountDocument)).toBeNull();
});

test('an anonymous session survives the sign-out of a stored account', async () => {
  const { context, backend } = await startSignedIn();
  await backend.signOut();
  const { data: anonymousIdentity } = await backend.ensureIdentity();

  await reconcileSession(context);

  expect(await backend.getIdentity()).toEqual(anonymousIdentity);
});

test('an account is not reported as deleted through an anonymous session', async () => {
  const { context, backend } = await startSignedIn();
  await backend.signOut();
  await backend.ensureIdentity();

  expect(await deleteServerData(context)).toEqual({ error: 'signInRequired' });
});

test('a repeated server deletion succeeds', async () => {
  const { context } = await startSignedIn();
  await deleteServerData(context);

  expect(await deleteServerData(context)).toEqual({ data: null });
});

test('an account without a session is not reported as deleted', async () => {
  const { context, backend } = await startSignedIn();
  await backend.signOut();

  expect(await deleteServerData(context)).toEqual({ error: 'signInRequired' });
});

test('erasing the phone cancels the reminders', async () => {
  const { context, services } = await startTestApp();
  await services.notifier.schedule({ kind: 'windDown', time: '22:00' });

  await erasePhone(context);

  expect(services.notifier.scheduledReminders.size).toBe(0);
});

test('erasing the phone removes the shared files', async () => {
  const { context, services } = await startTestApp();
  await services.shareSheet.shareFile({ name: 'nights.csv', mimeType: 'text/csv', text: '' });

  await erasePhone(context);

  expect(services.shareSheet.sharedItems).toEqual([]);
});

test('erasing the phone clears the watch', async () => {
  const { context, services } = await startTestApp();
  const publishState = jest.spyOn(services.watch, 'publishState');

  await erasePhone(context);

  expect(JSON.parse(publishState.mock.lastCall[0])).toMatchObject({ summary: null });
});
