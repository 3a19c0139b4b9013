import type { QuestFacts } from './quests';
import { countDoneActivities, findRoutineDay, type RoutineDay } from './routineDay';
import { shiftDate, type CalendarDate } from '../time/calendarDate';

export function qualifiesForStreak({ day, hasNight }: QuestFacts): boolean {
  return hasNight && countDoneActivities(day) > 0;
}

/** An unfinished `today` keeps yesterday's streak. `days` must cover both dates. */
export function computeCurrentStreak(days: RoutineDay[], today: CalendarDate): number {
  return (
    findRoutineDay(days, today).streakLength ||
    findRoutineDay(days, shiftDate(today, -1)).streakLength
  );
}
