import { z } from 'zod';

import { ACTIVITY_KINDS, activityKindSchema, type ActivityKind } from './activities';
import { habitLogSchema, type HabitLog } from './habitLog';
import type { CalendarDate } from '../time/calendarDate';
import { timestampSchema } from '../time/timestamp';

export const routineDaySchema = habitLogSchema.extend({
  /** When each activity was first completed. */
  completedAt: z.partialRecord(activityKindSchema, timestampSchema).default({}),
  /** The length of the streak that ends on this day; 0 when it is not a streak day. */
  streakLength: z.int().min(0).default(0),
});

export type RoutineDay = z.infer<typeof routineDaySchema>;
export type HabitAnswers = Partial<Omit<HabitLog, 'date'>>;

/** The record dated `date` in `days`, or a record with nothing done. */
export function findRoutineDay(days: RoutineDay[], date: CalendarDate): RoutineDay {
  return days.find((day) => day.date === date) ?? routineDaySchema.parse({ date });
}

export function isActivityDone(day: RoutineDay, kind: ActivityKind): boolean {
  return day.completedAt[kind] !== undefined;
}

export function countDoneActivities(day: RoutineDay, kinds = ACTIVITY_KINDS): number {
  return kinds.filter((kind) => isActivityDone(day, kind)).length;
}
