import type { Battle } from './battle';
import { findNextDueNight } from './nights';
import { computeTotal, getBattleOutcome, settleBattle } from './outcome';

const FIRST_LOCK = new Date('2027-06-03T12:00:00.000Z');
const LAST_LOCK = new Date('2027-06-05T12:00:00.000Z');

/** A three-night battle between `robin` and `sam`, from 2 June in UTC. */
function buildBattle(robinScores: (number | null)[], samScores: (number | null)[]): Battle {
  const schedule = [2, 3, 4].map((day) => ({
    date: `2027-06-0${day}`,
    opensAt: `2027-06-0${day}T00:00:00.000Z`,
    locksAt: `2027-06-0${day + 1}T12:00:00.000Z`,
  }));
  return {
    id: '0'.repeat(32),
    state: 'active',
    nights: 3,
    creatorUid: 'robin',
    opponentUid: 'sam',
    participantUids: ['robin', 'sam'],
    players: {
      robin: { nickname: 'Robin', timeZone: 'UTC', schedule },
      sam: { nickname: 'Sam', timeZone: 'UTC', schedule },
    },
    scores: { robin: robinScores, sam: samScores },
    startDate: '2027-06-02',
    winnerUid: null,
    endedByUid: null,
    createdAt: '2027-06-01T09:00:00.000Z',
    dueAt: LAST_LOCK.toISOString(),
    endedAt: null,
  };
}

const NO_SCORES = [null, null, null];

function subtractMillisecond(instant: Date): Date {
  return new Date(instant.getTime() - 1);
}

test('a missing night adds 0 to the total', () => {
  expect(computeTotal(buildBattle([80, null, 70], NO_SCORES), 'robin')).toBe(150);
});

describe('settleBattle', () => {
  test('returns the same object until the last lock', () => {
    const battle = buildBattle([80, 80, 80], [70, 70, null]);
    expect(settleBattle(battle, subtractMillisecond(LAST_LOCK))).toBe(battle);
  });

  test.each([
    { robinScores: [81, null, null], expected: ['win', 'loss'] },
    { robinScores: [79, null, null], expected: ['loss', 'win'] },
    { robinScores: [40, 40, null], expected: ['draw', 'draw'] },
  ])('gives $expected at the last lock', ({ robinScores, expected }) => {
    const battle = settleBattle(buildBattle(robinScores, [null, null, 80]), LAST_LOCK);
    expect(['robin', 'sam'].map((uid) => getBattleOutcome(battle, uid))).toEqual(expected);
  });

  test('counts a score of 0 as submitted', () => {
    expect(settleBattle(buildBattle([0, 0, 0], [0, 0, 1]), FIRST_LOCK).winnerUid).toBe('sam');
  });
});

describe('findNextDueNight', () => {
  test.each([
    { scores: NO_SCORES, now: subtractMillisecond(FIRST_LOCK), expectedIndex: 0 },
    { scores: NO_SCORES, now: FIRST_LOCK, expectedIndex: 1 },
    { scores: [80, 0, null], now: FIRST_LOCK, expectedIndex: 2 },
  ])('is night $expectedIndex for $scores at $now', ({ scores, now, expectedIndex }) => {
    const night = findNextDueNight(buildBattle(scores, NO_SCORES), 'robin', now);
    expect(night?.index).toBe(expectedIndex);
  });

  test('is null once the battle has ended', () => {
    const battle: Battle = { ...buildBattle(NO_SCORES, NO_SCORES), state: 'finished' };
    expect(findNextDueNight(battle, 'robin', FIRST_LOCK)).toBeNull();
  });
});
