import type { Battle } from '@shared/battles/battle';
import { getBattleOutcome } from '@shared/battles/outcome';

import type { BattleView, RoundSide } from './battleView';
import type { ScoreRejection } from './scoreQueue';
import { formatCount } from '../format/count';
import type { DateFormatter } from '../format/dateFormatter';
import { countDaysBetween, toCalendarDate } from '../time/calendarDate';
import { getLocalClockTime } from '../time/clockTime';

const REJECTION_CAUSES: Record<ScoreRejection, string> = {
  nightLocked: 'reached us after the deadline, so that night counts as 0',
  scoreAlreadySubmitted: 'wasn’t used, because another phone had already sent that night',
  battleNotOpen: 'reached us after the battle had ended',
  dateNotInBattle: 'is for a night outside this battle',
  invalidRequest: 'couldn’t be accepted',
};

export function formatBattleTitle(nightCount: number): string {
  return `${nightCount}-night battle`;
}

/** "Tue 12:00" by the phone's clock. Deadlines and expiries lie within a few days. */
export function formatDeadline(instant: string, formatter: DateFormatter): string {
  const time = new Date(instant);
  const weekday = formatter.formatWeekday(toCalendarDate(time));
  return `${weekday} ${formatter.formatTime(getLocalClockTime(time))}`;
}

/** The short state of an open battle. */
export function describeProgress(view: BattleView, now: Date, formatter: DateFormatter): string {
  const { battle, rounds, startedNightCount, isOverdue } = view;
  const firstDate = rounds[0]?.own.date;
  if (!firstDate) return isOverdue ? 'Invite expired' : 'Waiting for a friend';
  if (isOverdue) return 'Counting the scores';
  if (startedNightCount > 0) return `Night ${startedNightCount} of ${battle.nights}`;
  const isTomorrow = countDaysBetween(toCalendarDate(now), firstDate) === 1;
  return `Starts ${isTomorrow ? 'tomorrow' : formatter.formatDate(firstDate)}`;
}

export function describeOutcome({ outcome, rivalName }: BattleView): string {
  const titles = {
    win: 'You won',
    loss: `${rivalName} won`,
    draw: 'It’s a draw',
    cancelled: 'Battle called off',
    withdrawn: 'Invite withdrawn',
    declined: 'Invite declined',
    expired: 'Invite expired',
  };
  return outcome ? titles[outcome] : '';
}

/** One sentence under the totals. */
export function describeStanding(view: BattleView): string {
  const { ownTotal, rivalTotal, rivalName, outcome, forfeitedBy } = view;
  if (forfeitedBy !== null) {
    const name = forfeitedBy === 'user' ? 'You' : rivalName;
    return outcome === 'cancelled' ? `${name} left early, so nobody wins` : `${name} forfeited`;
  }
  const margin = formatCount(Math.abs(ownTotal - rivalTotal), 'point');
  if (outcome !== null) return outcome === 'draw' ? 'Level on points' : `By ${margin}`;
  if (ownTotal === rivalTotal) return ownTotal === 0 ? 'No scores yet' : 'You’re level';
  return `${ownTotal > rivalTotal ? 'You lead' : `${rivalName} leads`} by ${margin}`;
}

/** What the user does next in an active battle. */
export function describeNextStep(view: BattleView, formatter: DateFormatter): string {
  const { dueNight, battle, rivalName, isOverdue } = view;
  if (isOverdue) return 'The last night has locked. The result is on its way.';
  if (!dueNight) {
    const endText = battle.dueAt ? `, by ${formatDeadline(battle.dueAt, formatter)}` : '';
    return `You have no nights left to log. The result comes once ${rivalName} has finished${endText}.`;
  }
  const date = formatter.formatDate(dueNight.date);
  const deadline = formatDeadline(dueNight.locksAt, formatter);
  if (dueNight.status === 'open')
    return `The night ending ${date} counts if you log it by ${deadline}.`;
  const ordinal = dueNight.index === 0 ? 'first' : 'next';
  return `Your ${ordinal} night ends ${date}. Log it by ${deadline}.`;
}

/** Null when no score is waiting. */
export function describeQueue(
  { queuedNights }: BattleView,
  formatter: DateFormatter,
): string | null {
  const [oldestNight] = queuedNights;
  if (!oldestNight) return null;
  const subject = formatCount(queuedNights.length, 'score is', 'scores are');
  const deadline = formatDeadline(oldestNight.locksAt, formatter);
  return `${subject} waiting to upload. Open Duskwell online by ${deadline}.`;
}

/** For screen readers, which cannot see the bars. */
export function describeSide(side: RoundSide, formatter: DateFormatter): string {
  const dueText = `due ${formatDeadline(side.locksAt, formatter)}`;
  return {
    scored: `${side.score}`,
    queued: `${side.score}, waiting to upload`,
    open: dueText,
    future: dueText,
    missed: 'missed',
    unplayed: 'not played',
  }[side.status];
}

export function describeRejection(
  { date, score, rejection }: BattleView['rejections'][number],
  formatter: DateFormatter,
): string {
  return `Your ${score} for ${formatter.formatDate(date)} ${REJECTION_CAUSES[rejection]}.`;
}

export function createInviteMessage(nightCount: number, link: string): string {
  return `I challenge you to a ${nightCount}-night sleep battle on Duskwell. Best sleep wins! ${link}`;
}

/** The most urgent fact about an open battle, in a few words. */
export function describeCardHint(view: BattleView, formatter: DateFormatter): string | null {
  const { battle, dueNight, queuedNights, isOverdue } = view;
  if (queuedNights.length > 0) return 'Waiting to upload';
  if (dueNight?.status === 'open') return `Log by ${formatDeadline(dueNight.locksAt, formatter)}`;
  if (battle.state !== 'pending' || battle.dueAt === null || isOverdue) return null;
  return `Open until ${formatDeadline(battle.dueAt, formatter)}`;
}

export function describeHistoryEntry(
  view: BattleView,
  formatter: DateFormatter,
): { title: string; subtitle: string; value?: string } {
  const { battle, outcome, rivalName, ownTotal, rivalTotal } = view;
  const endDate = formatter.formatDate(
    toCalendarDate(new Date(battle.endedAt ?? battle.createdAt)),
  );
  const subtitle = `${formatCount(battle.nights, 'night')} · ${endDate}`;
  if (outcome !== 'win' && outcome !== 'loss' && outcome !== 'draw') {
    return { title: describeOutcome(view), subtitle };
  }
  const verb = { win: 'Beat', loss: 'Lost to', draw: 'Drew with' }[outcome];
  return { title: `${verb} ${rivalName}`, subtitle, value: `${ownTotal}–${rivalTotal}` };
}

/** "2 wins · 1 draw", without the outcomes that `uid` never had. */
export function describeRecord(battles: Battle[], uid: string): string {
  const plurals = [
    ['win', 'wins'],
    ['draw', 'draws'],
    ['loss', 'losses'],
  ] as const;
  return plurals
    .flatMap(([outcome, plural]) => {
      const { length } = battles.filter((battle) => getBattleOutcome(battle, uid) === outcome);
      return length > 0 ? formatCount(length, outcome, plural) : [];
    })
    .join(' · ');
}
