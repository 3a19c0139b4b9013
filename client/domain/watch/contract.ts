import { z } from 'zod';

import { activityKindSchema, ARC_KINDS } from '../routine/activities';
import { calendarDateSchema } from '../time/calendarDate';
import { timestampSchema } from '../time/timestamp';

/** Raised for a change that an older reader would misread. Readers ignore unknown fields. */
export const CONTRACT_VERSION = 1;

const commandIdSchema = z.string().min(1).max(64);

export const watchActivitySchema = activityKindSchema.extract([
  'breathing',
  'screenOff',
  'lightsOff',
]);

const watchSummarySchema = z.object({
  profileId: z.string(),
  /** The watch treats the summary as stale on any other routine day. */
  routineDay: calendarDateSchema,
  /** `routineDay` in the phone's locale. */
  dateText: z.string(),
  lastNight: z.object({ score: z.int(), sleepText: z.string() }).nullable(),
  arcs: z.array(z.object({ kind: z.enum(ARC_KINDS), doneCount: z.int(), targetCount: z.int() })),
  streakLength: z.int(),
  doneActivities: z.array(watchActivitySchema),
});

/** From the phone to the watch. Each one replaces the previous one. */
export const phoneStateSchema = z.object({
  version: z.literal(CONTRACT_VERSION),
  publishedAt: timestampSchema,
  /** Null when the phone has no profile. The watch then discards its queued commands. */
  summary: watchSummarySchema.nullable(),
  /** The watch keeps a command queued until its ID is listed here. */
  acknowledgedIds: z.array(commandIdSchema),
});

/** From the watch to the phone. It can arrive late, out of order and more than once. */
const watchCommandSchema = z.object({
  version: z.literal(CONTRACT_VERSION),
  id: commandIdSchema,
  /** From the summary that the watch showed, so that a command cannot outlive its profile. */
  profileId: z.string(),
  activity: watchActivitySchema,
  occurredAt: timestampSchema,
});

const newerMessageSchema = z.object({ version: z.int().gt(CONTRACT_VERSION) });
const identifiedMessageSchema = z.object({ id: commandIdSchema });

export type WatchActivity = z.infer<typeof watchActivitySchema>;
export type WatchSummary = z.infer<typeof watchSummarySchema>;
export type PhoneState = z.infer<typeof phoneStateSchema>;
export type PhoneStateContent = Pick<PhoneState, 'summary' | 'acknowledgedIds'>;
export type WatchCommand = z.infer<typeof watchCommandSchema>;

export type ParsedCommand =
  | { status: 'valid'; id: string; command: WatchCommand }
  | { status: 'invalid'; id: string }
  | { status: 'newerVersion' | 'unreadable' };

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A malformed `message` is `invalid` when it has an ID to acknowledge, else `unreadable`. */
export function parseCommand(message: string): ParsedCommand {
  const value = parseJson(message);
  const { data: command } = watchCommandSchema.safeParse(value);
  if (command) return { status: 'valid', id: command.id, command };
  if (newerMessageSchema.safeParse(value).success) return { status: 'newerVersion' };
  const id = identifiedMessageSchema.safeParse(value).data?.id;
  return id === undefined ? { status: 'unreadable' } : { status: 'invalid', id };
}
