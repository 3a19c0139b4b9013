import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';

import {
  getRivalUid,
  INVITE_LIFETIME_HOURS,
  type Battle,
  type Player,
} from '@shared/battles/battle';
import {
  findPlayerNight,
  getNightStatus,
  hasFirstNightLocked,
  listPlayerNights,
} from '@shared/battles/nights';
import { endBattle } from '@shared/battles/outcome';
import type { CallableRequest, CallableResult, Result } from '@shared/callables';

import { buildSchedule } from './schedule';

export function buildPendingBattle(
  { id, nights }: Pick<Battle, 'id' | 'nights'>,
  creatorUid: string,
  creator: Player,
  now: Date,
): Battle {
  return {
    id,
    state: 'pending',
    nights,
    creatorUid,
    opponentUid: null,
    participantUids: [creatorUid],
    players: { [creatorUid]: creator },
    scores: {},
    startDate: null,
    winnerUid: null,
    endedByUid: null,
    createdAt: now.toISOString(),
    dueAt: addHours(now, INVITE_LIFETIME_HOURS).toISOString(),
    endedAt: null,
  };
}

export function startBattle(
  battle: Battle,
  opponentUid: string,
  opponent: Player,
  now: Date,
): Battle {
  const players: Battle['players'] = {};
  const scores: Battle['scores'] = {};
  for (const [uid, player] of Object.entries({ ...battle.players, [opponentUid]: opponent })) {
    const schedule = buildSchedule(now, player.timeZone, battle.nights);
    players[uid] = { ...player, schedule };
    scores[uid] = schedule.map(() => null);
  }
  const allNights = Object.values(players).flatMap((player) => player.schedule);
  return {
    ...battle,
    state: 'active',
    opponentUid,
    participantUids: [battle.creatorUid, opponentUid],
    players,
    scores,
    startDate: players[opponentUid]?.schedule[0]?.date ?? null,
    dueAt: max(allNights.map((night) => night.locksAt)).toISOString(),
  };
}

/** Declines a pending battle, or withdraws it when `uid` is its creator. */
export function applyDecline(
  battle: Battle,
  uid: string,
  now: Date,
): Result<Battle, 'battleNotOpen'> {
  if (battle.state === 'declined') return { data: battle };
  if (battle.state !== 'pending') return { error: 'battleNotOpen' };

  // Only a participant's UID is stored, because `deleteAccount` finds battles by participant.
  const endedByUid = uid === battle.creatorUid ? uid : null;
  return { data: endBattle(battle, { state: 'declined', endedByUid }, now) };
}

export function applyForfeit(
  battle: Battle,
  uid: string,
  now: Date,
): Result<Battle, 'battleNotOpen'> {
  const isRetry = battle.state === 'finished' && battle.endedByUid === uid;
  if (isRetry) return { data: battle };
  if (battle.state !== 'active' || !battle.participantUids.includes(uid)) {
    return { error: 'battleNotOpen' };
  }

  const winnerUid = hasFirstNightLocked(battle, now) ? getRivalUid(battle, uid) : null;
  return { data: endBattle(battle, { state: 'finished', winnerUid, endedByUid: uid }, now) };
}

export function applyScore(
  battle: Battle,
  uid: string,
  { date, score }: CallableRequest<'submitScore'>,
  now: Date,
): CallableResult<'submitScore'> {
  if (!battle.participantUids.includes(uid)) return { error: 'battleNotOpen' };

  const night = findPlayerNight(battle, uid, date);
  if (!night) return { error: 'dateNotInBattle' };
  // A retry succeeds even if the night has locked or the battle has ended since.
  if (night.score === score) return { data: battle };
  if (night.score !== null) return { error: 'scoreAlreadySubmitted' };

  const status = getNightStatus(night, now);
  if (status === 'locked') return { error: 'nightLocked' };
  if (battle.state !== 'active') return { error: 'battleNotOpen' };
  if (status === 'future') return { error: 'nightInFuture' };

  const scores = listPlayerNights(battle, uid).map((entry) =>
    entry.date === date ? score : entry.score,
  );
  return { data: { ...battle, scores: { ...battle.scores, [uid]: scores } } };
}
