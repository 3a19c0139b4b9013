import { signInWithEmailAndPassword } from 'firebase/auth';

import {
  createBattle,
  listBattles,
  setUpActiveBattle,
  setUpPendingBattle,
} from './support/battles';
import {
  callFunction,
  createAnonymousUser,
  createClient,
  createPremiumUser,
  createUser,
  PASSWORD,
  unwrapResult,
  type User,
} from './support/clients';
import { findDocumentPaths, writeDocument } from './support/server';

async function deleteAccount(user: User): Promise<void> {
  unwrapResult(await callFunction(user, 'deleteAccount', {}));
}

test('no document names a deleted user', async () => {
  const user = await createPremiumUser();
  await writeDocument(`coachUsage/${user.uid}`);
  await setUpPendingBattle({ creator: user });
  await setUpActiveBattle({ opponent: user });
  const forfeited = await setUpActiveBattle({ creator: user });
  await callFunction(user, 'forfeitBattle', { battleId: forfeited.battleId });
  const declined = await setUpPendingBattle();
  await callFunction(user, 'declineBattle', { battleId: declined.battleId });
  // Profile, entitlement, coach usage, enrollment, 2 create requests and 3 battles.
  expect(await findDocumentPaths(user.uid)).toHaveLength(9);

  await deleteAccount(user);
  expect(await findDocumentPaths(user.uid)).toEqual([]);
});

test('the opponent of a deleted user can start a new battle', async () => {
  const { creator, opponent } = await setUpActiveBattle();
  await deleteAccount(creator);
  expect(await createBattle(opponent)).toHaveProperty('data');
});

test("the opponent's other battles remain", async () => {
  const creator = await createPremiumUser();
  const { opponent } = await setUpActiveBattle({ creator });
  const { battleId } = await setUpActiveBattle({ creator });
  await deleteAccount(opponent);
  expect(await listBattles(creator)).toMatchObject([{ id: battleId }]);
});

test('a deleted user cannot sign in', async () => {
  const user = await createUser();
  const email = user.auth.currentUser!.email!;
  await deleteAccount(user);
  await expect(
    signInWithEmailAndPassword(createClient().auth, email, PASSWORD),
  ).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('an anonymous user is deleted too', async () => {
  const user = await createAnonymousUser();
  await deleteAccount(user);
  expect(await callFunction(user, 'deleteAccount', {})).toEqual({ error: 'accountDeleted' });
});
