import { z } from 'zod';

import { calendarDateSchema } from '../time/calendarDate';
import { clockTimeSchema } from '../time/clockTime';

export const MAX_CAFFEINE_CUPS = 10;
export const MAX_EXERCISE_MIN = 600;
export const MAX_NOTE_LENGTH = 500;

const ratingSchema = z.int().min(1).max(5);

/** The check-in answers of one routine day. An unanswered habit is null, never 0. */
export const habitLogSchema = z.object({
  date: calendarDateSchema,
  exerciseMin: z.int().min(0).max(MAX_EXERCISE_MIN).nullable().default(null),
  caffeineCups: z.int().min(0).max(MAX_CAFFEINE_CUPS).nullable().default(null),
  lastCaffeineAt: clockTimeSchema.nullable().default(null),
  /** 5 is the most stressed. */
  stress: ratingSchema.nullable().default(null),
  /** 5 is the best mood. */
  mood: ratingSchema.nullable().default(null),
  note: z.string().max(MAX_NOTE_LENGTH).nullable().default(null),
});

export type HabitLog = z.infer<typeof habitLogSchema>;
