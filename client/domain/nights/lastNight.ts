import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { TargetSchedule } from '../profile/profile';
import {
  getRoutineDay,
  shiftDate,
  toCalendarDate,
  toLocalInstant,
  type CalendarDate,
} from '../time/calendarDate';

const EARLY_WAKE_WINDOW_MIN = 180;

/**
 * The wake date of the latest sleep that should have ended by `now`. For a day sleeper at
 * 05:00 that is yesterday, because today's sleep has not begun.
 */
export function getLastNightDate(schedule: TargetSchedule, now: Date): CalendarDate {
  const calendarDate = toCalendarDate(now);
  if (toLocalInstant(calendarDate, schedule.wakeTarget) <= now) return calendarDate;

  const today = getRoutineDay(now);
  const minutesUntilWake = differenceInMinutes(toLocalInstant(today, schedule.wakeTarget), now);
  return minutesUntilWake > EARLY_WAKE_WINDOW_MIN ? shiftDate(today, -1) : today;
}
