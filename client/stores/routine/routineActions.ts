import { createActivityReward } from '@/domain/rewards/rewards';
import { ACTIVITY_ARCS, type ActivityKind, type ArcKind } from '@/domain/routine/activities';
import { computeArcProgress } from '@/domain/routine/ring';
import type { HabitAnswers } from '@/domain/routine/routineDay';
import { getRoutineDay } from '@/domain/time/calendarDate';
import type { ClockTime } from '@/domain/time/clockTime';
import { toTimestamp } from '@/domain/time/timestamp';

import type { AppContext } from '../appContext';
import { advanceQuestsAndStreak } from './advanceQuestsAndStreak';
import { readRoutineDay, routineDayCollection } from './routineDocuments';
import { putItem } from '../persistence/monthlyCollection';
import type { Transaction } from '../persistence/storedDocument';
import { applyProfileChanges } from '../profile/profile';
import { grantRewards } from '../rewards/grantRewards';

export interface ActivityCompletion {
  kind: ActivityKind;
  answers?: HabitAnswers;
  /** The answer of `bedtimePlan`, which becomes the profile's target. */
  bedtimeTarget?: ClockTime;
}

export interface ActivityResult {
  closedArc: ArcKind | null;
}

export function completeActivity(
  { database, services }: AppContext,
  completion: ActivityCompletion,
): Promise<ActivityResult> {
  const now = services.clock.getCurrentTime();
  return database.runTransaction((transaction) => recordActivity(transaction, completion, now));
}

/** Stores the activity on the routine day of `now`, with its rewards. A repeat only corrects the answers. */
export async function recordActivity(
  transaction: Transaction,
  { kind, answers, bedtimeTarget }: ActivityCompletion,
  now: Date,
): Promise<ActivityResult> {
  const day = await readRoutineDay(transaction, getRoutineDay(now));
  const completedAt = { [kind]: toTimestamp(now), ...day.completedAt };
  const nextDay = { ...day, ...answers, completedAt };

  await putItem(transaction, routineDayCollection, nextDay);
  if (bedtimeTarget) await applyProfileChanges(transaction, { bedtimeTarget });
  await grantRewards(transaction, [createActivityReward(kind, day.date)], now);
  await advanceQuestsAndStreak(transaction, now);

  const arc = ACTIVITY_ARCS[kind];
  const wasClosed = computeArcProgress(day, arc).isClosed;
  return {
    closedArc: !wasClosed && computeArcProgress(nextDay, arc).isClosed ? arc : null,
  };
}

/** A night logged before 04:00 can complete a quest of the routine day that starts afterwards. */
export function startRoutineDay({ database, services }: AppContext): Promise<void> {
  return database.runTransaction((transaction) =>
    advanceQuestsAndStreak(transaction, services.clock.getCurrentTime()),
  );
}
