import { doc, getDoc } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { createBattle, setUpActiveBattle, submitScore } from './support/battles';
import {
  callFunction,
  createAnonymousUser,
  createPremiumUser,
  createReceipt,
  createUser,
  PREMIUM_UNTIL,
  runConcurrently,
  unwrapResult,
  type User,
} from './support/clients';
import { setServerTime } from './support/server';

async function syncReceipt(user: User, receipt: string): Promise<void> {
  unwrapResult(await callFunction(user, 'syncEntitlement', { receipt }));
}

async function readPremiumUntil(user: User): Promise<string | undefined> {
  return (await getDoc(doc(user.firestore, 'entitlements', user.uid))).get('premiumUntil');
}

test('a verified receipt grants premium, to an anonymous user too', async () => {
  const user = await createAnonymousUser();
  await syncReceipt(user, createReceipt());
  expect(await readPremiumUntil(user)).toBe(PREMIUM_UNTIL);
});

test('an invalid receipt is refused', async () => {
  const result = await callFunction(await createUser(), 'syncEntitlement', { receipt: 'premium' });
  expect(result).toEqual({ error: 'invalidReceipt' });
});

test('a receipt moves to the latest caller', async () => {
  const users = [await createUser(), await createUser()];
  const receipt = createReceipt();
  for (const user of users) await syncReceipt(user, receipt);
  expect(await Promise.all(users.map(readPremiumUntil))).toEqual([undefined, PREMIUM_UNTIL]);
});

test('a receipt that three accounts send concurrently belongs to one', async () => {
  const users = await runConcurrently(3, () => createUser());
  const receipt = createReceipt();
  await Promise.all(users.map((user) => syncReceipt(user, receipt)));
  const expiries = await Promise.all(users.map(readPremiumUntil));
  expect(expiries.filter(Boolean)).toEqual([PREMIUM_UNTIL]);
});

test('a renewal extends premium', async () => {
  const user = await createUser();
  const transactionId = randomUUID();
  await syncReceipt(user, createReceipt('2027-07-01T00:00:00Z', transactionId));
  await syncReceipt(user, createReceipt('2027-08-01T00:00:00Z', transactionId));
  expect(await readPremiumUntil(user)).toBe('2027-08-01T00:00:00Z');
});

test('the receipt of an older subscription does not shorten premium', async () => {
  const user = await createPremiumUser();
  await syncReceipt(user, createReceipt('2026-01-01T00:00:00Z'));
  expect(await readPremiumUntil(user)).toBe(PREMIUM_UNTIL);
});

describe('after premium has lapsed', () => {
  async function setUpLapsedUser(): ReturnType<typeof setUpActiveBattle> {
    const creator = await createPremiumUser();
    await setUpActiveBattle({ nights: 30, creator });
    const secondBattle = await setUpActiveBattle({ nights: 30, creator });
    await setServerTime('2027-07-01T08:00Z');
    return secondBattle;
  }

  test('a second battle keeps running', async () => {
    const { battleId, creator } = await setUpLapsedUser();
    const result = await submitScore(creator, battleId, '2027-07-01', 80);
    expect(result).toMatchObject({ data: { state: 'active' } });
  });

  test('the free limit applies to new battles', async () => {
    const { creator } = await setUpLapsedUser();
    expect(await createBattle(creator)).toEqual({ error: 'premiumRequired' });
  });
});
