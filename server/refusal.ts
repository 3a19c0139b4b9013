import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import type { RefusalReason } from '@shared/callables';

/** The messages are for developers. The app words each reason for the user. */
const REFUSALS: Record<RefusalReason, [code: FunctionsErrorCode, message: string]> = {
  invalidRequest: ['invalid-argument', 'The request does not match its schema.'],
  signInRequired: ['unauthenticated', 'The request has no ID token.'],
  accountDeleted: ['unauthenticated', 'The ID token belongs to a deleted user.'],
  accountDisabled: ['permission-denied', 'The ID token belongs to a disabled user.'],
  accountRequired: ['permission-denied', 'The ID token belongs to an anonymous user.'],
  nicknameRequired: ['failed-precondition', 'profiles/{uid} has no valid nickname.'],
  invalidTimeZone: ['invalid-argument', 'timeZone is not an IANA time zone name.'],
  premiumRequired: ['resource-exhausted', 'The free limit of open battles is reached.'],
  battleLimitReached: ['resource-exhausted', 'The premium limit of open battles is reached.'],
  battleNotOpen: ['failed-precondition', 'battleId names no battle that is open to this request.'],
  ownBattle: ['failed-precondition', 'battleId names a battle that the caller created.'],
  dateNotInBattle: ['out-of-range', "date is not in the caller's schedule."],
  nightInFuture: ['out-of-range', "date has not begun in the caller's time zone."],
  nightLocked: ['out-of-range', 'date locked at 12:00 of the following day.'],
  scoreAlreadySubmitted: ['already-exists', 'date already has a different score.'],
  invalidReceipt: ['invalid-argument', 'receipt failed verification.'],
  dailyCapReached: ['resource-exhausted', "The project's daily cap of free replies is reached."],
  burstLimitReached: ['resource-exhausted', 'The premium burst limit of replies is reached.'],
  modelTimeout: ['unavailable', 'Gemini did not answer in time. The reply was refunded.'],
  modelFailure: ['unavailable', 'Gemini gave no usable text. The reply was refunded.'],
};

export function createRefusalError(reason: RefusalReason, message?: string): HttpsError {
  const [code, defaultMessage] = REFUSALS[reason];
  return new HttpsError(code, message ?? defaultMessage, { reason });
}
