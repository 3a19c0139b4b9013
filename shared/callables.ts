import { z } from 'zod';

import {
  battleIdSchema,
  battleLengthSchema,
  battleSchema,
  battleScoreSchema,
} from './battles/battle';
import { COACH_REPLY } from './coach/coachReply';
import { entitlementSchema } from './entitlement';

export const FUNCTIONS_REGION = 'us-central1';

/** Every function can refuse with these reasons. docs/server.md explains each reason. */
const COMMON_REFUSALS = [
  'invalidRequest',
  'signInRequired',
  'accountDeleted',
  'accountDisabled',
] as const;

const ENROLLMENT_REFUSALS = [
  'accountRequired',
  'nicknameRequired',
  'invalidTimeZone',
  'premiumRequired',
  'battleLimitReached',
] as const;

/** An IANA name such as `Pacific/Auckland`. The server checks that the zone exists. */
const timeZoneSchema = z.string().min(1).max(64);
const battleRequestSchema = z.strictObject({ battleId: battleIdSchema });

const DEFINITIONS = {
  createBattle: {
    request: z.strictObject({
      /** A retry repeats this ID and receives the battle of the first attempt. */
      requestId: z.uuid(),
      nights: battleLengthSchema,
      timeZone: timeZoneSchema,
    }),
    response: battleSchema,
    refusals: ENROLLMENT_REFUSALS,
  },
  getBattleInvite: {
    request: battleRequestSchema,
    response: z.object({ nickname: z.string(), nights: battleLengthSchema }),
    refusals: ['battleNotOpen'],
  },
  acceptBattle: {
    request: battleRequestSchema.extend({ timeZone: timeZoneSchema }),
    response: battleSchema,
    refusals: [...ENROLLMENT_REFUSALS, 'battleNotOpen', 'ownBattle'],
  },
  declineBattle: { request: battleRequestSchema, response: z.null(), refusals: ['battleNotOpen'] },
  forfeitBattle: {
    request: battleRequestSchema,
    response: battleSchema,
    refusals: ['battleNotOpen'],
  },
  submitScore: {
    request: battleRequestSchema.extend({ date: z.iso.date(), score: battleScoreSchema }),
    response: battleSchema,
    refusals: [
      'battleNotOpen',
      'dateNotInBattle',
      'nightInFuture',
      'nightLocked',
      'scoreAlreadySubmitted',
    ],
  },
  syncEntitlement: {
    request: z.strictObject({ receipt: z.string().min(1).max(100_000) }),
    response: entitlementSchema.pick({ premiumUntil: true }),
    refusals: ['invalidReceipt'],
  },
  coachReply: COACH_REPLY,
  deleteAccount: { request: z.strictObject({}), response: z.null(), refusals: [] },
} as const;

type Definitions = typeof DEFINITIONS;

export type CallableName = keyof Definitions;
export type CallableRequest<Name extends CallableName> = z.infer<Definitions[Name]['request']>;
export type CallableResponse<Name extends CallableName> = z.infer<Definitions[Name]['response']>;
export type RefusalReason<Name extends CallableName = CallableName> =
  (typeof COMMON_REFUSALS)[number] | Definitions[Name]['refusals'][number];

export type Result<Data, Reason> = { data: Data } | { error: Reason };
export type CallableResult<Name extends CallableName> = Result<
  CallableResponse<Name>,
  RefusalReason<Name>
>;

/** The contract of the callable functions. The mapped type lets generic code index it by name. */
export const CALLABLES: {
  [Name in CallableName]: {
    request: z.ZodType<CallableRequest<Name>>;
    response: z.ZodType<CallableResponse<Name>>;
    refusals: readonly RefusalReason<Name>[];
  };
} = DEFINITIONS;

const refusalErrorSchema = z.object({ details: z.object({ reason: z.string() }) });

/**
 * The reason in an `error` that a call of `name` threw. Null means that the call failed without
 * being refused (offline, timeout, server fault) and can be retried.
 */
export function parseRefusalReason<Name extends CallableName>(
  name: Name,
  error: unknown,
): RefusalReason<Name> | null {
  const reason = refusalErrorSchema.safeParse(error).data?.details.reason;
  const knownReasons = [...COMMON_REFUSALS, ...CALLABLES[name].refusals];
  return knownReasons.find((knownReason) => knownReason === reason) ?? null;
}
