import { getBattleOutcome } from '@shared/battles/outcome';

import {
  acceptBattle,
  createBattle,
  readBattle,
  setUpActiveBattle,
  setUpPendingBattle,
  submitScore,
  type BattleFixture,
} from './support/battles';
import { callFunction, createUser, unwrapResult } from './support/clients';
import { runScheduledExpiry, setServerTime, writeDocument } from './support/server';

/** Plays consecutive nights from 2 June. A null score is not submitted. */
async function playNights(
  { battleId, creator, opponent }: BattleFixture,
  nightlyScores: [creatorScore: number, opponentScore: number | null][],
): Promise<void> {
  for (const [index, [creatorScore, opponentScore]] of nightlyScores.entries()) {
    const date = `2027-06-0${2 + index}`;
    await setServerTime(`${date}T08:00Z`);
    unwrapResult(await submitScore(creator, battleId, date, creatorScore));
    if (opponentScore === null) continue;
    unwrapResult(await submitScore(opponent, battleId, date, opponentScore));
  }
}

describe('the last score', () => {
  test('finishes the battle in favour of the higher total', async () => {
    const fixture = await setUpActiveBattle({ nights: 3 });
    await playNights(fixture, [
      [90, 85],
      [90, 85],
      [60, 85],
    ]);
    expect(await readBattle(fixture.creator, fixture.battleId)).toMatchObject({
      state: 'finished',
      winnerUid: fixture.opponent.uid,
    });
  });

  test('names no winner in a draw', async () => {
    const fixture = await setUpActiveBattle({ nights: 1 });
    await playNights(fixture, [[82, 82]]);
    expect(await readBattle(fixture.creator, fixture.battleId)).toMatchObject({
      state: 'finished',
      winnerUid: null,
    });
  });
});

describe('a pending battle', () => {
  test.each([
    { age: '71 h 59 min', now: '2027-06-04T08:59Z', state: 'pending' },
    { age: '72 h 1 min', now: '2027-06-04T09:01Z', state: 'expired' },
  ])('is $state after $age', async ({ now, state }) => {
    const { battleId, creator } = await setUpPendingBattle();
    await setServerTime(now);
    await runScheduledExpiry();
    expect(await readBattle(creator, battleId)).toMatchObject({ state });
  });

  describe('that is overdue, before expireBattles has run,', () => {
    async function setUpOverdueBattle(): Promise<BattleFixture> {
      const fixture = await setUpPendingBattle();
      await setServerTime('2027-06-04T09:01Z');
      return fixture;
    }

    test('cannot be accepted', async () => {
      const { battleId, opponent } = await setUpOverdueBattle();
      expect(await acceptBattle(opponent, battleId)).toEqual({ error: 'battleNotOpen' });
    });

    test('cannot be previewed', async () => {
      const { battleId, opponent } = await setUpOverdueBattle();
      const result = await callFunction(opponent, 'getBattleInvite', { battleId });
      expect(result).toEqual({ error: 'battleNotOpen' });
    });

    test('does not count toward the limit', async () => {
      const { creator } = await setUpOverdueBattle();
      expect(await createBattle(creator)).toHaveProperty('data');
    });
  });
});

describe('an abandoned battle', () => {
  async function setUpAbandonedBattle(): Promise<BattleFixture> {
    const fixture = await setUpActiveBattle({ nights: 3 });
    await playNights(fixture, [[40, null]]);
    await setServerTime('2027-06-05T12:01Z');
    return fixture;
  }

  test('finishes after the last lock, with missing nights as 0', async () => {
    const { battleId, creator } = await setUpAbandonedBattle();
    await runScheduledExpiry();
    expect(getBattleOutcome(await readBattle(creator, battleId), creator.uid)).toBe('win');
  });

  test('finishes once', async () => {
    const { battleId, creator } = await setUpAbandonedBattle();
    await runScheduledExpiry();
    const finishedBattle = await readBattle(creator, battleId);
    await runScheduledExpiry();
    expect(await readBattle(creator, battleId)).toEqual(finishedBattle);
  });

  test('finishes even if another due battle is malformed', async () => {
    const { battleId, creator } = await setUpAbandonedBattle();
    await writeDocument('battles/malformed', { dueAt: { stringValue: '2027-01-01' } });
    await expect(runScheduledExpiry()).rejects.toMatchObject({ code: 'functions/internal' });
    expect(await readBattle(creator, battleId)).toMatchObject({ state: 'finished' });
  });

  test('is finished by the limit check', async () => {
    const { battleId, opponent } = await setUpAbandonedBattle();
    unwrapResult(await createBattle(opponent));
    expect(await readBattle(opponent, battleId)).toMatchObject({ state: 'finished' });
  });

  test('is finished by a late score, which does not count', async () => {
    const { battleId, opponent } = await setUpAbandonedBattle();
    await submitScore(opponent, battleId, '2027-06-04', 100);
    expect(getBattleOutcome(await readBattle(opponent, battleId), opponent.uid)).toBe('loss');
  });

  test("stays active until the later of the two players' last locks", async () => {
    const creator = await createUser({ timeZone: 'America/Los_Angeles' });
    const { battleId } = await setUpActiveBattle({ nights: 1, creator });
    await setServerTime('2027-06-03T11:59-07:00');
    await runScheduledExpiry();
    expect(await readBattle(creator, battleId)).toMatchObject({ state: 'active' });
  });
});

describe('forfeitBattle', () => {
  test.each([
    { moment: 'before', now: '2027-06-03T11:59Z', outcome: 'cancelled' },
    { moment: 'after', now: '2027-06-03T12:01Z', outcome: 'win' },
  ])("$moment the first lock, the rival's outcome is $outcome", async ({ now, outcome }) => {
    const { battleId, creator, opponent } = await setUpActiveBattle();
    await setServerTime(now);
    await callFunction(creator, 'forfeitBattle', { battleId });
    expect(getBattleOutcome(await readBattle(opponent, battleId), opponent.uid)).toBe(outcome);
  });

  test('closes the battle to scores', async () => {
    const { battleId, creator, opponent } = await setUpActiveBattle();
    await setServerTime('2027-06-02T08:00Z');
    await callFunction(creator, 'forfeitBattle', { battleId });
    const result = await submitScore(opponent, battleId, '2027-06-02', 80);
    expect(result).toEqual({ error: 'battleNotOpen' });
  });

  test('refuses a stranger', async () => {
    const { battleId } = await setUpActiveBattle();
    const result = await callFunction(await createUser(), 'forfeitBattle', { battleId });
    expect(result).toEqual({ error: 'battleNotOpen' });
  });
});
