import { getRivalUid, isBattleOpen, type Battle } from '@shared/battles/battle';
import { getNightStatus, listPlayerNights, type PlayerNight } from '@shared/battles/nights';
import { computeTotal, getBattleOutcome, type BattleOutcome } from '@shared/battles/outcome';
import { PLAN_LIMITS, type Plan } from '@shared/plans';

import type { QueuedScore, ScoreRejection } from './scoreQueue';

/** One player's side of a round. `unplayed` is a night that a forfeit cut off. */
export interface RoundSide extends PlayerNight {
  status: 'scored' | 'queued' | 'open' | 'future' | 'missed' | 'unplayed';
}

/** The two players' nights that have the same index. */
export interface Round {
  own: RoundSide;
  rival: RoundSide;
}

/** A battle from the side of one participant. The totals hold only what the server has. */
export interface BattleView {
  battle: Battle;
  outcome: BattleOutcome | null;
  /** Null until the battle is accepted. */
  rivalName: string | null;
  ownTotal: number;
  rivalTotal: number;
  rounds: Round[];
  /** How many of the user's nights have begun. */
  startedNightCount: number;
  /** The earliest night that the user can still log. */
  dueNight: RoundSide | null;
  /** The user's nights whose scores are waiting to upload, oldest first. */
  queuedNights: RoundSide[];
  rejections: { date: string; score: number; rejection: ScoreRejection }[];
  /** The server has yet to expire or finish the battle, or the phone has yet to hear of it. */
  isOverdue: boolean;
  forfeitedBy: 'user' | 'rival' | null;
}

function isOverdue({ dueAt }: Battle, now: Date): boolean {
  return dueAt !== null && new Date(dueAt) <= now;
}

function listSides(battle: Battle, uid: string, queue: QueuedScore[], now: Date): RoundSide[] {
  return listPlayerNights(battle, uid).map((night): RoundSide => {
    if (night.score !== null) return { ...night, status: 'scored' };
    const status = getNightStatus(night, battle.endedAt === null ? now : new Date(battle.endedAt));
    if (!isBattleOpen(battle))
      return { ...night, status: status === 'locked' ? 'missed' : 'unplayed' };
    const queued = queue.find(({ date, rejection }) => date === night.date && rejection === null);
    if (queued) return { ...night, status: 'queued', score: queued.score };
    return { ...night, status: status === 'locked' ? 'missed' : status };
  });
}

export function buildBattleView(
  battle: Battle,
  uid: string,
  queue: QueuedScore[],
  now: Date,
): BattleView {
  const ownQueue = queue.filter((entry) => entry.uid === uid && entry.battleId === battle.id);
  const rivalUid = getRivalUid(battle, uid) ?? '';
  const ownSides = listSides(battle, uid, ownQueue, now);
  const rivalSides = listSides(battle, rivalUid, [], now);
  const forfeiter = battle.endedByUid === uid ? 'user' : 'rival';
  return {
    battle,
    outcome: getBattleOutcome(battle, uid),
    rivalName: battle.players[rivalUid]?.nickname ?? null,
    ownTotal: computeTotal(battle, uid),
    rivalTotal: computeTotal(battle, rivalUid),
    rounds: ownSides.flatMap((own) => {
      const rival = rivalSides[own.index];
      return rival ? [{ own, rival }] : [];
    }),
    startedNightCount: ownSides.filter((side) => getNightStatus(side, now) !== 'future').length,
    dueNight: ownSides.find(({ status }) => status === 'open' || status === 'future') ?? null,
    queuedNights: ownSides.filter(({ status }) => status === 'queued'),
    rejections: ownQueue.flatMap(({ date, score, rejection }) =>
      rejection ? [{ date, score, rejection }] : [],
    ),
    isOverdue: isOverdue(battle, now),
    forfeitedBy: battle.state === 'finished' && battle.endedByUid !== null ? forfeiter : null,
  };
}

/** The rounds up to the last one that has begun, and the next one while the battle runs. */
export function listVisibleRounds({ rounds, outcome }: BattleView): Round[] {
  const hasBegun = ({ status }: RoundSide): boolean => status !== 'future' && status !== 'unplayed';
  const lastIndex = rounds.findLastIndex(({ own, rival }) => hasBegun(own) || hasBegun(rival));
  return rounds.slice(0, lastIndex + (outcome === null ? 2 : 1));
}

/** An overdue battle does not count, because the server settles it before it checks the limit. */
export function hasReachedLimit(openBattles: Battle[], plan: Plan, now: Date): boolean {
  const openCount = openBattles.filter((battle) => !isOverdue(battle, now)).length;
  return openCount >= PLAN_LIMITS[plan].openBattleCount;
}
