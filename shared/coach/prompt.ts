import { z } from 'zod';

import { MAX_TOPIC_COUNT, questionCodesSchema, topicSchema, type Topic } from './question';

export const PROMPT_NIGHT_COUNT = 14;

/** The other topics get a fixed reply on the phone, in cloud mode too. */
const sleepTopicSchema = topicSchema.exclude([
  'emergency',
  'medication',
  'unknown',
  'greeting',
  'thanks',
]);

const clockTimeSchema = z.iso.time({ precision: -1 });
const minutesSchema = z.int().min(0).max(1440);
const ratingSchema = z.int().min(1).max(5).nullable();

/** No field can hold free text, a date or an ID. The last four are from the day before the night. */
const promptNightSchema = z.strictObject({
  daysAgo: z.int().min(0).max(366),
  bedTime: clockTimeSchema,
  wakeTime: clockTimeSchema,
  score: z.int().min(0).max(100),
  sleepMin: minutesSchema,
  latencyMin: minutesSchema,
  awakenings: z.int().min(0).max(10),
  deepMin: minutesSchema,
  remMin: minutesSchema,
  stagesEstimated: z.boolean(),
  restfulness: ratingSchema,
  snoring: z.boolean().nullable(),
  hrAvg: z.int().min(0).max(300).nullable(),
  spo2Min: z.int().min(0).max(100).nullable(),
  caffeineCups: z.int().min(0).max(10).nullable(),
  exerciseMin: minutesSchema.nullable(),
  stress: ratingSchema,
  mood: ratingSchema,
});

/** Newest first. */
const nightsSchema = z.array(promptNightSchema).max(PROMPT_NIGHT_COUNT);

/** Everything about the user that Gemini receives. */
export const coachPromptSchema = z.discriminatedUnion('task', [
  z.strictObject({
    task: z.literal('answer'),
    question: questionCodesSchema.extend({
      topics: z.array(sleepTopicSchema).min(1).max(MAX_TOPIC_COUNT),
    }),
    nights: nightsSchema,
  }),
  z.strictObject({ task: z.literal('brief'), nights: nightsSchema.min(1) }),
]);

export type SleepTopic = z.infer<typeof sleepTopicSchema>;
export type PromptNight = z.infer<typeof promptNightSchema>;
export type CoachPrompt = z.infer<typeof coachPromptSchema>;

export function isSleepTopic(topic: Topic): topic is SleepTopic {
  return sleepTopicSchema.options.some((option) => option === topic);
}
