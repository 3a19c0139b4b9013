import { z } from 'zod';

export const MAX_TOPIC_COUNT = 3;

export const topicSchema = z.enum([
  'score',
  'duration',
  'latency',
  'awakenings',
  'deepSleep',
  'remSleep',
  'schedule',
  'trend',
  'fatigue',
  'caffeine',
  'alcohol',
  'exercise',
  'stress',
  'mood',
  'naps',
  'screenTime',
  'environment',
  'snoring',
  'vitals',
  'travel',
  'shiftWork',
  'dreams',
  'meals',
  'discomfort',
  'sleepTips',
  'greeting',
  'thanks',
  'medication',
  'emergency',
  'unknown',
]);

/**
 * `status` asks for the user's numbers, `why` for a cause, `improve` for advice, `effect` whether
 * a habit matters, `compare` for a change between periods, and `explain` for a definition or norm.
 */
export const intentSchema = z.enum(['status', 'why', 'improve', 'effect', 'compare', 'explain']);

export const periodSchema = z.enum([
  'lastNight',
  'thisWeek',
  'lastWeek',
  'twoWeeks',
  'month',
  'none',
]);

/** The only data about a question that may leave the phone. Any other field is rejected. */
export const questionCodesSchema = z.strictObject({
  /** Most relevant first. */
  topics: z.array(topicSchema).min(1).max(MAX_TOPIC_COUNT),
  intent: intentSchema,
  period: periodSchema,
});

export type Topic = z.infer<typeof topicSchema>;
export type Intent = z.infer<typeof intentSchema>;
export type Period = z.infer<typeof periodSchema>;
export type QuestionCodes = z.infer<typeof questionCodesSchema>;
