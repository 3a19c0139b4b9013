import { httpsCallable } from 'firebase/functions';

import { getBattleOutcome } from '@shared/battles/outcome';

import {
  acceptBattle,
  createBattle,
  listBattles,
  readBattle,
  setUpActiveBattle,
  setUpPendingBattle,
} from './support/battles';
import {
  callFunction,
  countResults,
  createAnonymousUser,
  createClient,
  createUser,
  runConcurrently,
} from './support/clients';
import { setServerTime } from './support/server';

const UNKNOWN_BATTLE_ID = '0'.repeat(32);

describe('getBattleInvite', () => {
  test('gives a signed-out link holder only the nickname and the length', async () => {
    const { battleId } = await setUpPendingBattle({ nights: 15 });
    const { data } = await httpsCallable(createClient().functions, 'getBattleInvite')({ battleId });
    expect(data).toEqual({ nickname: 'Robin', nights: 15 });
  });

  test('refuses an accepted battle', async () => {
    const { battleId } = await setUpActiveBattle();
    expect(await callFunction(createClient(), 'getBattleInvite', { battleId })).toEqual({
      error: 'battleNotOpen',
    });
  });
});

describe('acceptBattle', () => {
  test('both players see the battle as active, starting tomorrow', async () => {
    const { creator, opponent } = await setUpActiveBattle({ nights: 3 });
    const expected = [{ state: 'active', nights: 3, startDate: '2027-06-02' }];
    expect(await listBattles(creator)).toMatchObject(expected);
    expect(await listBattles(opponent)).toMatchObject(expected);
  });

  test('each player starts on their own local tomorrow', async () => {
    await setServerTime('2027-06-01T20:00Z');
    const creator = await createUser({ timeZone: 'Pacific/Auckland' });
    const opponent = await createUser({ timeZone: 'America/Los_Angeles' });
    const { battleId } = await setUpActiveBattle({ nights: 1, creator, opponent });
    expect(await readBattle(creator, battleId)).toMatchObject({
      startDate: '2027-06-02',
      players: {
        [creator.uid]: { schedule: [{ date: '2027-06-03' }] },
        [opponent.uid]: { schedule: [{ date: '2027-06-02' }] },
      },
    });
  });

  test('nobody can accept their own battle', async () => {
    const { battleId, creator } = await setUpPendingBattle();
    expect(await acceptBattle(creator, battleId)).toEqual({ error: 'ownBattle' });
  });

  test('an anonymous user cannot accept', async () => {
    const { battleId } = await setUpPendingBattle();
    const user = await createAnonymousUser();
    expect(await acceptBattle(user, battleId)).toEqual({ error: 'accountRequired' });
  });

  test('an unknown battle is not open', async () => {
    const user = await createUser();
    expect(await acceptBattle(user, UNKNOWN_BATTLE_ID)).toEqual({ error: 'battleNotOpen' });
  });

  test('a retry returns the same battle', async () => {
    const { battleId, opponent } = await setUpActiveBattle();
    const battle = await readBattle(opponent, battleId);
    expect(await acceptBattle(opponent, battleId)).toEqual({ data: battle });
  });

  test('20 concurrent accepts give one opponent', async () => {
    const { battleId, creator } = await setUpPendingBattle();
    const users = await runConcurrently(20, () => createUser());
    const results = await Promise.all(users.map((user) => acceptBattle(user, battleId)));

    expect(countResults(results)).toEqual({ success: 1, battleNotOpen: 19 });
    const acceptor = users[results.findIndex((result) => 'data' in result)];
    const { participantUids } = await readBattle(creator, battleId);
    expect(participantUids).toEqual([creator.uid, acceptor?.uid]);
  });

  test('a free user who creates and accepts concurrently gets one battle', async () => {
    const user = await createUser();
    const invites = await runConcurrently(2, () => setUpPendingBattle());
    const results = await Promise.all([
      createBattle(user),
      ...invites.map(({ battleId }) => acceptBattle(user, battleId)),
    ]);
    expect(countResults(results)).toEqual({ success: 1, premiumRequired: 2 });
    expect(await listBattles(user)).toHaveLength(1);
  });
});

describe('declineBattle', () => {
  test.each([
    { role: 'opponent', outcome: 'declined' },
    { role: 'creator', outcome: 'withdrawn' },
  ] as const)('by the $role leaves the battle $outcome', async ({ role, outcome }) => {
    const { battleId, ...users } = await setUpPendingBattle();
    await callFunction(users[role], 'declineBattle', { battleId });
    const battle = await readBattle(users.creator, battleId);
    expect(getBattleOutcome(battle, users.creator.uid)).toBe(outcome);
  });

  test('closes the invite', async () => {
    const { battleId, creator, opponent } = await setUpPendingBattle();
    await callFunction(creator, 'declineBattle', { battleId });
    expect(await acceptBattle(opponent, battleId)).toEqual({ error: 'battleNotOpen' });
  });

  test("frees the creator's slot", async () => {
    const { battleId, creator, opponent } = await setUpPendingBattle();
    await callFunction(opponent, 'declineBattle', { battleId });
    expect(await createBattle(creator)).toHaveProperty('data');
  });

  test('cannot end an active battle', async () => {
    const { battleId, opponent } = await setUpActiveBattle();
    expect(await callFunction(opponent, 'declineBattle', { battleId })).toEqual({
      error: 'battleNotOpen',
    });
  });
});
