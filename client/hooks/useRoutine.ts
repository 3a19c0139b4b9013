import { useEffect } from 'react';

import { playHaptic } from '@/components/controls/haptics';
import type { Night } from '@/domain/nights/night';
import { containsReward, createQuestReward } from '@/domain/rewards/rewards';
import { computeQuests, type Quest } from '@/domain/routine/quests';
import { findRoutineDay, type RoutineDay } from '@/domain/routine/routineDay';
import { computeCurrentStreak } from '@/domain/routine/streak';
import { getTrailingRange, listDates, toCalendarDate } from '@/domain/time/calendarDate';
import { nightCollection } from '@/stores/nights/nightDocuments';
import { rewardCollection } from '@/stores/rewards/rewardDocuments';
import {
  completeActivity,
  startRoutineDay,
  type ActivityCompletion,
} from '@/stores/routine/routineActions';
import { routineDayCollection } from '@/stores/routine/routineDocuments';
import { DASHBOARD_DAY_COUNT } from '@/stores/startApp';

import { useAction, type ActionState } from './useAction';
import { useAppContext } from './useAppContext';
import { combineLoads, mapLoad, useRange, type Load } from './useDocuments';
import { useEnvironment, useToday } from './useEnvironment';

export interface WeekSummary {
  today: RoutineDay;
  /** The last seven routine days, ending today. */
  days: RoutineDay[];
  /** Their nights, plus one that ended between midnight and 04:00. */
  nights: Night[];
  hasNightToday: boolean;
  streakLength: number;
  quests: Quest[];
}

export function useRoutineDay(): Load<RoutineDay> {
  const today = useToday();
  const days = useRange(routineDayCollection, getTrailingRange(today, 1));
  return mapLoad(days, (storedDays) => findRoutineDay(storedDays, today));
}

export function useWeekSummary(): Load<WeekSummary> {
  const date = useToday();
  const calendarDate = useEnvironment(({ now }) => toCalendarDate(now));
  const range = getTrailingRange(date, DASHBOARD_DAY_COUNT);
  const records = combineLoads(
    useRange(routineDayCollection, range),
    useRange(nightCollection, { ...range, endDate: calendarDate }),
  );
  const rewards = useRange(rewardCollection, getTrailingRange(date, 1));

  return mapLoad(combineLoads(records, rewards), ([[storedDays, nights], events]) => {
    const today = findRoutineDay(storedDays, date);
    const hasNightToday = nights.some((night) => night.date === date);
    return {
      today,
      days: listDates(range).map((dayDate) => findRoutineDay(storedDays, dayDate)),
      nights,
      hasNightToday,
      streakLength: computeCurrentStreak(storedDays, date),
      // A rewarded quest stays complete when its night is deleted.
      quests: computeQuests({ day: today, hasNight: hasNightToday }).map((quest) =>
        containsReward(events, createQuestReward(quest.kind, date))
          ? { ...quest, progress: quest.target }
          : quest,
      ),
    };
  });
}

export function useActivityCompletion(onCompleted?: () => void): ActionState<[ActivityCompletion]> {
  return useAction(completeActivity, {
    onSuccess: ({ closedArc }) => {
      if (closedArc) playHaptic('success');
      onCompleted?.();
    },
  });
}

/** Runs `startRoutineDay` on mount and at each 04:00. */
export function useRoutineDayStart(): void {
  const context = useAppContext();
  const today = useToday();
  useEffect(() => {
    // When this write fails, the next night or activity grants the same rewards.
    startRoutineDay(context).catch(() => undefined);
  }, [context, today]);
}
