import { readBattle, setUpActiveBattle, submitScore } from './support/battles';
import { createUser, unwrapResult } from './support/clients';
import { setServerTime } from './support/server';

describe.each([
  { timeZone: 'Pacific/Auckland', offset: '+12:00' },
  { timeZone: 'America/Los_Angeles', offset: '-07:00' },
])('the night of 2 June in $timeZone', ({ timeZone, offset }) => {
  const success = { data: expect.anything() };

  test.each([
    { localTime: '2027-06-01T23:59', verdict: 'refused', expected: { error: 'nightInFuture' } },
    { localTime: '2027-06-02T00:01', verdict: 'accepted', expected: success },
    { localTime: '2027-06-03T11:59', verdict: 'accepted', expected: success },
    { localTime: '2027-06-03T12:01', verdict: 'refused', expected: { error: 'nightLocked' } },
  ])('is $verdict at $localTime', async ({ localTime, expected }) => {
    const { battleId, creator } = await setUpActiveBattle({
      creator: await createUser({ timeZone }),
    });
    await setServerTime(`${localTime}${offset}`);
    expect(await submitScore(creator, battleId, '2027-06-02', 80)).toEqual(expected);
  });
});

describe('on the second day of a three-night battle', () => {
  async function setUpSecondDay(): ReturnType<typeof setUpActiveBattle> {
    const fixture = await setUpActiveBattle({ nights: 3 });
    await setServerTime('2027-06-03T08:00Z');
    return fixture;
  }

  test('the rival sees a score at the index of its night', async () => {
    const { battleId, creator, opponent } = await setUpSecondDay();
    await submitScore(creator, battleId, '2027-06-03', 84);
    expect((await readBattle(opponent, battleId)).scores).toEqual({
      [creator.uid]: [null, 84, null],
      [opponent.uid]: [null, null, null],
    });
  });

  test('concurrent scores are all stored', async () => {
    const { battleId, creator, opponent } = await setUpSecondDay();
    await Promise.all([
      submitScore(creator, battleId, '2027-06-02', 0),
      submitScore(creator, battleId, '2027-06-03', 100),
      submitScore(opponent, battleId, '2027-06-03', 71),
    ]);
    expect((await readBattle(creator, battleId)).scores).toEqual({
      [creator.uid]: [0, 100, null],
      [opponent.uid]: [null, 71, null],
    });
  });

  test('a score is written once', async () => {
    const { battleId, creator } = await setUpSecondDay();
    await submitScore(creator, battleId, '2027-06-03', 60);
    expect(await submitScore(creator, battleId, '2027-06-03', 99)).toEqual({
      error: 'scoreAlreadySubmitted',
    });
  });

  test('a retry of a stored score succeeds after the lock', async () => {
    const { battleId, creator } = await setUpSecondDay();
    const firstResult = await submitScore(creator, battleId, '2027-06-02', 60);
    await setServerTime('2027-06-03T13:00Z');
    expect(await submitScore(creator, battleId, '2027-06-02', 60)).toEqual({
      data: unwrapResult(firstResult),
    });
  });

  test.each(['2027-06-01', '2027-06-05'])('%s is outside the battle', async (date) => {
    const { battleId, creator } = await setUpSecondDay();
    expect(await submitScore(creator, battleId, date, 80)).toEqual({ error: 'dateNotInBattle' });
  });

  test('a stranger cannot submit a score', async () => {
    const { battleId } = await setUpSecondDay();
    expect(await submitScore(await createUser(), battleId, '2027-06-03', 80)).toEqual({
      error: 'battleNotOpen',
    });
  });
});
