import { z } from 'zod';

import { parseRefusalReason, type CallableName } from '@shared/callables';

import type { AuthRefusal, BackendFailure, CallError } from './backend';

const firebaseErrorSchema = z.object({ code: z.string(), message: z.string() });

const AUTH_REFUSALS: Record<string, AuthRefusal> = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/email-already-in-use': 'emailInUse',
  'auth/credential-already-in-use': 'emailInUse',
  'auth/invalid-email': 'invalidEmail',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-token-expired': 'signInRequired',
  'auth/invalid-user-token': 'signInRequired',
  'auth/invalid-refresh-token': 'signInRequired',
};

const FAILURES: Record<string, BackendFailure> = {
  'auth/network-request-failed': 'offline',
  'auth/timeout': 'timeout',
  'functions/deadline-exceeded': 'timeout',
  // Firestore's codes have no prefix.
  unavailable: 'offline',
  'deadline-exceeded': 'timeout',
};

function parseFirebaseError(error: unknown): z.infer<typeof firebaseErrorSchema> {
  return firebaseErrorSchema.safeParse(error).data ?? { code: '', message: '' };
}

export function parseFailure(error: unknown): BackendFailure {
  const { code, message } = parseFirebaseError(error);
  // The message ends with the HTTP status, which is 0 when the request got no response.
  if (code === 'functions/internal' && message.endsWith('[0]')) return 'offline';
  return FAILURES[code] ?? 'serverFault';
}

export function parseAuthError(error: unknown): AuthRefusal | BackendFailure {
  return AUTH_REFUSALS[parseFirebaseError(error).code] ?? parseFailure(error);
}

/** `error` comes from the function `name`, or from the token refresh that precedes the call. */
export function parseCallError<Name extends CallableName>(
  name: Name,
  error: unknown,
): CallError<Name> {
  const authError = parseAuthError(error);
  if (authError === 'signInRequired' || authError === 'accountDisabled') return authError;
  return parseRefusalReason(name, error) ?? parseFailure(error);
}
