import { createQuestReward, listMilestoneRewards } from '@/domain/rewards/rewards';
import { computeQuests } from '@/domain/routine/quests';
import type { RoutineDay } from '@/domain/routine/routineDay';
import { qualifiesForStreak } from '@/domain/routine/streak';
import { getRoutineDay, shiftDate } from '@/domain/time/calendarDate';

import { readRoutineDay, routineDayCollection } from './routineDocuments';
import { nightCollection } from '../nights/nightDocuments';
import { putItem, readItem } from '../persistence/monthlyCollection';
import type { Transaction } from '../persistence/storedDocument';
import { grantRewards } from '../rewards/grantRewards';

/** Records what the routine day of `now` has earned so far. Repeating it changes nothing. */
export async function advanceQuestsAndStreak(transaction: Transaction, now: Date): Promise<void> {
  const date = getRoutineDay(now);
  const day = await readRoutineDay(transaction, date);
  const hasNight = (await readItem(transaction, nightCollection, date)) !== undefined;

  const rewards = computeQuests({ day, hasNight })
    .filter((quest) => quest.progress === quest.target)
    .map((quest) => createQuestReward(quest.kind, date));

  if (day.streakLength === 0 && qualifiesForStreak({ day, hasNight })) {
    rewards.push(...listMilestoneRewards(await recordStreakDay(transaction, day), date));
  }
  await grantRewards(transaction, rewards, now);
}

/**
 * Returns the length of the streak that `day` joins. After travel west, the following day can
 * already be a streak day, and is then renumbered.
 */
async function recordStreakDay(transaction: Transaction, day: RoutineDay): Promise<number> {
  const previousDay = await readRoutineDay(transaction, shiftDate(day.date, -1));
  const streakLength = previousDay.streakLength + 1;
  await putItem(transaction, routineDayCollection, { ...day, streakLength });

  const nextDay = await readRoutineDay(transaction, shiftDate(day.date, 1));
  return nextDay.streakLength > 0 ? recordStreakDay(transaction, nextDay) : streakLength;
}
