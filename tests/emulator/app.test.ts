import { once } from 'node:events';
import { createServer } from 'node:net';

import { accountDocument } from '@/stores/account/accountDocuments';
import { deleteServerData, erasePhone } from '@/stores/account/deleteData';
import { callWithIdentity, signOut } from '@/stores/account/identity';
import { reconcileSession, sendPasswordReset, signIn, signUp } from '@/stores/account/session';
import { acceptBattle } from '@/stores/battles/battleActions';
import { uploadScores } from '@/stores/battles/uploadScores';
import { saveNight } from '@/stores/nights/nightActions';
import { EMULATOR_SUITES } from '@dev/emulators/settings';
import { buildNight } from '@tests/support/builders';
import { readStoredDocument } from '@tests/support/headlessApp';

import { unwrapResult } from './support/clients';
import {
  createCredentials,
  requestBattle,
  startPhone,
  startSignedInPhone,
  syncBattles,
} from './support/phones';
import { findDocumentPaths, setServerTime } from './support/server';

const UNKNOWN_BATTLE = { battleId: 'f'.repeat(32) };

async function startBattlingPhones() {
  const challenger = await startSignedInPhone('Robin');
  const friend = await startSignedInPhone('Sam');
  const { id } = unwrapResult(await requestBattle(challenger));
  unwrapResult(await acceptBattle(friend.context, id));
  return { challenger, friend };
}

/** A subscriber's anonymous user, who therefore has an entitlement document. */
async function startAnonymousPhone() {
  const phone = await startPhone({ isPremium: true });
  await callWithIdentity(phone.context, 'declineBattle', UNKNOWN_BATTLE);
  return Object.assign(phone, await phone.backend.getIdentity());
}

describe('sessions', () => {
  test('the session survives a restart in the secure store', async () => {
    const phone = await startSignedInPhone('Robin');

    await phone.restart();

    expect(await phone.backend.getIdentity()).toMatchObject({ uid: phone.uid });
  });

  test('signing out empties the secure store', async () => {
    const phone = await startSignedInPhone('Robin');

    await signOut(phone.context);

    expect(phone.secureStore.entries.size).toBe(0);
  });

  test('signing in on a second phone loads the nickname', async () => {
    const { credentials } = await startSignedInPhone('Robin');
    const phone = await startPhone();

    await signIn(phone.context, credentials);

    expect(await readStoredDocument(phone, accountDocument)).toMatchObject({ nickname: 'Robin' });
  });

  test('a wrong password is refused', async () => {
    const { context, credentials } = await startSignedInPhone('Robin');

    const result = await signIn(context, { ...credentials, password: 'wrong password' });

    expect(result).toEqual({ error: 'wrongCredentials' });
  });

  test('a second sign-up with one email is refused', async () => {
    const { credentials } = await startSignedInPhone('Robin');
    const { context } = await startPhone();

    expect(await signUp(context, { ...credentials, nickname: 'Sam' })).toEqual({
      error: 'emailInUse',
    });
  });

  test('a password reset does not reveal that an address is unknown', async () => {
    const { context } = await startPhone();

    expect(await sendPasswordReset(context, createCredentials().email)).toEqual({ data: null });
  });

  test('a test login is an account that can battle', async () => {
    const phone = await startPhone();

    await phone.backend.signInTestUser('Alex');
    await reconcileSession(phone.context);

    expect(await requestBattle(phone)).toMatchObject({ data: { state: 'pending' } });
  });
});

describe('an anonymous user', () => {
  test('a sign-up keeps its UID and can battle', async () => {
    const phone = await startAnonymousPhone();

    await signUp(phone.context, { ...createCredentials(), nickname: 'Robin' });

    expect(await requestBattle(phone)).toMatchObject({ data: { creatorUid: phone.uid } });
  });

  test('a sign-in to an existing account deletes its documents', async () => {
    const { credentials } = await startSignedInPhone('Robin');
    const phone = await startAnonymousPhone();

    await signIn(phone.context, credentials);

    expect(await findDocumentPaths(phone.uid)).toEqual([]);
  });

  test('a refused sign-in keeps its documents', async () => {
    const phone = await startAnonymousPhone();

    await signIn(phone.context, createCredentials());

    expect(await findDocumentPaths(phone.uid)).toEqual([`entitlements/${phone.uid}`]);
  });
});

test('a dropped connection is reported as offline', async () => {
  const server = createServer((socket) => socket.once('data', () => socket.destroy()));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const ports = { ...EMULATOR_SUITES.test.ports, functions: server.address().port };
  const { backend } = await startPhone({ suite: { ...EMULATOR_SUITES.test, ports } });

  const result = await backend.callFunction('getBattleInvite', UNKNOWN_BATTLE);
  server.close();

  expect(result).toEqual({ error: 'offline' });
});

test('a subscriber’s receipt lifts the free limit', async () => {
  const phone = await startSignedInPhone('Robin', { isPremium: true });
  unwrapResult(await requestBattle(phone));

  expect(await requestBattle(phone)).toHaveProperty('data');
});

test('a queued score survives a restart and reaches the rival', async () => {
  const { challenger, friend } = await startBattlingPhones();
  await setServerTime('2027-06-02T09:00Z');
  friend.setTime('2027-06-02T09:00Z');
  friend.settings.setState({ network: 'offline' });
  await saveNight(friend.context, { night: buildNight({ date: '2027-06-02' }), canReplace: false });
  await uploadScores(friend.context);

  await friend.restart();
  friend.settings.setState({ network: 'online' });
  await uploadScores(friend.context);

  const [battle] = await syncBattles(challenger);
  expect(battle.scores[friend.uid]).toEqual([96, null, null]);
});

describe('after Delete my data', () => {
  async function deleteFriend() {
    const phones = await startBattlingPhones();
    unwrapResult(await deleteServerData(phones.friend.context));
    await erasePhone(phones.friend.context);
    return phones;
  }

  test('no document names the user', async () => {
    const { friend } = await deleteFriend();

    expect(await findDocumentPaths(friend.uid)).toEqual([]);
  });

  test('no local key remains', async () => {
    const { friend } = await deleteFriend();

    expect([...friend.storage.entries.keys(), ...friend.secureStore.entries.keys()]).toEqual([]);
  });

  test('the opponent can start a new battle', async () => {
    const { challenger } = await deleteFriend();

    expect(await requestBattle(challenger)).toHaveProperty('data');
  });
});
