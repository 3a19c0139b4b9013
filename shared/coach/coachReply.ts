import { z } from 'zod';

import { coachPromptSchema } from './prompt';

/** The contract of the `coachReply` function. */
export const COACH_REPLY = {
  request: z.strictObject({
    /** Random, and only for counting free replies. It is not passed to Gemini. */
    installationId: z.uuid(),
    prompt: coachPromptSchema,
  }),
  response: z.object({
    /** Null when the weekly allowance is spent. */
    text: z.string().nullable(),
    /** When each spent free reply becomes available again, earliest first. Empty for premium. */
    renewalTimes: z.array(z.iso.datetime()),
  }),
  refusals: ['dailyCapReached', 'burstLimitReached', 'modelTimeout', 'modelFailure'],
} as const;
