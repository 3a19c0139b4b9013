import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { z } from 'zod';

import { questionCodesSchema } from '@shared/coach/question';

import { coachModeSchema, fallbackReasonSchema } from './coachMode';
import type { ParsedQuestion } from './parser/parseQuestion';
import { replySchema } from './reply';
import { calendarDateSchema } from '../time/calendarDate';
import { timestampSchema } from '../time/timestamp';

const FOLLOW_UP_WINDOW_MIN = 120;

/** One message of the user and the coach's reply to it. */
export const exchangeSchema = z.object({
  id: z.string(),
  date: calendarDateSchema,
  createdAt: timestampSchema,
  /** What the user typed. It never leaves the phone. */
  text: z.string(),
  question: questionCodesSchema.extend({
    emergencyKind: z.enum(['overdose', 'selfHarm', 'physicalSymptom', 'drowsyDriving']).nullable(),
  }),
  reply: replySchema,
  mode: coachModeSchema,
  fallbackReason: fallbackReasonSchema.optional(),
});

export type Exchange = z.infer<typeof exchangeSchema>;

/** The question that a follow-up sent at `now` refers to. `history` is oldest first. */
export function findPreviousQuestion(history: Exchange[], now: Date): ParsedQuestion | null {
  const latest = history.at(-1);
  const isOpen = latest && differenceInMinutes(now, latest.createdAt) < FOLLOW_UP_WINDOW_MIN;
  return isOpen ? latest.question : null;
}

/** How often the main topic of `question` was asked about, which selects the reply's wording. */
export function countRepeats(history: Exchange[], { topics }: ParsedQuestion): number {
  return history.filter(({ question }) => question.topics[0] === topics[0]).length;
}
