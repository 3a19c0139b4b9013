import type { AuthRefusal, BackendFailure } from '@/services/backend/backend';
import type { RefusalReason } from '@shared/callables';
import { PLAN_LIMITS } from '@shared/plans';

export type RequestError = RefusalReason | AuthRefusal | BackendFailure | 'storageFault';

const SERVER_FAULT_MESSAGE = 'Something went wrong on our side. Try again in a moment.';

/** The score refusals are missing, because the battle that they concern explains them. */
const REQUEST_ERROR_MESSAGES: Partial<Record<RequestError, string>> = {
  unavailable: 'Online features aren’t available in this version of Duskwell.',
  offline: 'We can’t reach the server. Check your connection and try again.',
  timeout: 'The server took too long to answer.',
  storageFault: 'That didn’t save. Check that your phone has free space.',
  wrongCredentials: 'That email and password don’t match. Try again or reset your password.',
  emailInUse: 'That email already has an account. Sign in instead.',
  invalidEmail: 'That email address doesn’t look right.',
  weakPassword: 'That password is too easy to guess. Choose a longer one.',
  tooManyAttempts: 'Too many attempts. Wait a few minutes and try again.',
  signInRequired: 'Your session has ended. Sign in again.',
  accountDeleted: 'This account has been deleted.',
  accountDisabled: 'This account has been disabled.',
  accountRequired: 'Battles need an account. Sign in first.',
  nicknameRequired: 'Choose a nickname in Settings first.',
  invalidTimeZone: 'We don’t recognise your phone’s time zone. Check its date and time settings.',
  premiumRequired: 'You need Premium to run more than one battle at a time.',
  battleLimitReached: `You already have ${PLAN_LIMITS.premium.openBattleCount} battles. Finish or withdraw one first.`,
  battleNotOpen: 'This battle has changed since you opened it.',
  ownBattle: 'This is your own challenge. Send the link to a friend.',
};

export function describeRequestError(error: RequestError): string {
  return REQUEST_ERROR_MESSAGES[error] ?? SERVER_FAULT_MESSAGE;
}

/** Whether the same request can succeed later without the user changing anything. */
export function isTransientError(error: RequestError | null): boolean {
  return ['offline', 'timeout', 'serverFault', 'storageFault'].includes(error ?? '');
}
