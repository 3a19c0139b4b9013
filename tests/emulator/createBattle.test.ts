import { EmailAuthProvider, linkWithCredential, signInWithCustomToken } from 'firebase/auth';
import { doc, setDoc } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { createTestLoginToken } from '@dev/functions/devCallables';

import { createBattle, listBattles, setUpActiveBattle } from './support/battles';
import {
  callFunction,
  countResults,
  createAnonymousUser,
  createClient,
  createPremiumUser,
  createUser,
  PASSWORD,
  runConcurrently,
  unwrapResult,
  type User,
} from './support/clients';

async function createLinkedUser(): Promise<User> {
  const user = await createAnonymousUser();
  const credential = EmailAuthProvider.credential(`${randomUUID()}@duskwell.test`, PASSWORD);
  await linkWithCredential(user.auth.currentUser!, credential);
  return user;
}

test('a new battle is pending and lists only its creator', async () => {
  const user = await createUser({ nickname: 'Robin' });
  await createBattle(user, { nights: 7 });
  expect(await listBattles(user)).toMatchObject([
    {
      state: 'pending',
      nights: 7,
      participantUids: [user.uid],
      players: { [user.uid]: { nickname: 'Robin' } },
    },
  ]);
});

describe('the creator', () => {
  test('cannot be anonymous', async () => {
    expect(await createBattle(await createAnonymousUser())).toEqual({ error: 'accountRequired' });
  });

  test('needs a nickname', async () => {
    expect(await createBattle(await createLinkedUser())).toEqual({ error: 'nicknameRequired' });
  });

  test('can be an anonymous user who has since linked an account', async () => {
    const user = await createLinkedUser();
    await setDoc(doc(user.firestore, 'profiles', user.uid), { nickname: 'Robin' });
    expect(await createBattle(user)).toMatchObject({ data: { creatorUid: user.uid } });
  });

  test('can be a test login', async () => {
    const client = createClient();
    const token = await createTestLoginToken(client.functions, 'Robin');
    const { uid } = (await signInWithCustomToken(client.auth, token)).user;
    expect(await createBattle({ ...client, uid, timeZone: 'UTC' })).toMatchObject({
      data: { players: { [uid]: { nickname: 'Robin' } } },
    });
  });

  test('needs a time zone that exists', async () => {
    const user = await createUser({ timeZone: 'Europe/Atlantis' });
    expect(await createBattle(user)).toEqual({ error: 'invalidTimeZone' });
  });
});

describe('the limit of open battles', () => {
  test('a free user with a pending battle needs premium for another', async () => {
    const user = await createUser();
    await createBattle(user);
    expect(await createBattle(user)).toEqual({ error: 'premiumRequired' });
  });

  test('an accepted battle counts', async () => {
    const { opponent } = await setUpActiveBattle();
    expect(await createBattle(opponent)).toEqual({ error: 'premiumRequired' });
  });

  test('10 concurrent creates by a free user give one battle', async () => {
    const user = await createUser();
    const results = await runConcurrently(10, () => createBattle(user));
    expect(countResults(results)).toEqual({ success: 1, premiumRequired: 9 });
    expect(await listBattles(user)).toHaveLength(1);
  });

  test('10 concurrent creates by a premium user give five battles', async () => {
    const user = await createPremiumUser();
    const results = await runConcurrently(10, () => createBattle(user));
    expect(countResults(results)).toEqual({ success: 5, battleLimitReached: 5 });
    expect(await listBattles(user)).toHaveLength(5);
  });
});

describe('a retried create', () => {
  const requestId = randomUUID();

  test('returns the battle of the first attempt', async () => {
    const user = await createUser();
    const battle = unwrapResult(await createBattle(user, { requestId }));
    expect(await createBattle(user, { requestId })).toEqual({ data: battle });
  });

  test('gives one battle when the attempts overlap', async () => {
    const user = await createPremiumUser();
    const results = await runConcurrently(5, () => createBattle(user, { requestId }));
    expect(countResults(results)).toEqual({ success: 5 });
    expect(await listBattles(user)).toHaveLength(1);
  });

  test('gives no second battle after the first has ended', async () => {
    const user = await createUser();
    const { id } = unwrapResult(await createBattle(user, { requestId }));
    await callFunction(user, 'declineBattle', { battleId: id });
    await createBattle(user, { requestId });
    expect(await listBattles(user)).toHaveLength(1);
  });
});
