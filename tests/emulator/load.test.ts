import { readBattle, setUpActiveBattle, submitScore } from './support/battles';
import { createUser, runConcurrently, unwrapResult } from './support/clients';
import { runScheduledExpiry, setServerTime } from './support/server';

const BATTLE_COUNT = 200;
const DATE = '2027-06-02';

/** Three in four battles are abandoned, so that `expireBattles` reads more than one page. */
function getScores(index: number): { creatorScore: number; opponentScore: number | null } {
  return { creatorScore: index % 100, opponentScore: index % 4 === 0 ? 48 : null };
}

test(`${BATTLE_COUNT} simultaneous battles each end with their own result`, async () => {
  // Signing up hundreds of clients at once in one process makes the Auth requests fail.
  const pairs = [];
  for (let index = 0; index < BATTLE_COUNT; index++) {
    const [creator, opponent] = await runConcurrently(2, () => createUser());
    pairs.push({ creator, opponent });
  }
  const fixtures = await Promise.all(
    pairs.map((pair) => setUpActiveBattle({ nights: 1, ...pair })),
  );

  await setServerTime(`${DATE}T08:00Z`);
  await Promise.all(
    fixtures.map(async ({ battleId, creator, opponent }, index) => {
      const { creatorScore, opponentScore } = getScores(index);
      unwrapResult(await submitScore(creator, battleId, DATE, creatorScore));
      if (opponentScore === null) return;
      unwrapResult(await submitScore(opponent, battleId, DATE, opponentScore));
    }),
  );
  await setServerTime('2027-06-03T12:01Z');
  await runScheduledExpiry();

  const expectedBattles = fixtures.map(({ creator, opponent }, index) => {
    const { creatorScore, opponentScore } = getScores(index);
    const lead = creatorScore - (opponentScore ?? 0);
    const leader = lead > 0 ? creator : opponent;
    return {
      state: 'finished',
      scores: { [creator.uid]: [creatorScore], [opponent.uid]: [opponentScore] },
      winnerUid: lead === 0 ? null : leader.uid,
    };
  });
  const battles = fixtures.map(({ creator, battleId }) => readBattle(creator, battleId));
  expect(await Promise.all(battles)).toMatchObject(expectedBattles);
}, 300_000);
