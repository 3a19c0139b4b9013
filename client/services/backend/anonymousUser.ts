import type { User } from 'firebase/auth';
import { z } from 'zod';

import { parseRefusalReason } from '@shared/callables';

import { parseAuthError } from './firebaseErrors';

/** Shorter than the timeout of the sign-in that waits for the deletion. */
const DELETION_TIMEOUT_MS = 20_000;

const errorBodySchema = z.object({ error: z.unknown() });

/** Null when Firebase Auth refuses to refresh the token, as it does for a deleted user. */
async function getLiveToken(user: User): Promise<string | null> {
  try {
    return await user.getIdToken();
  } catch (error) {
    const reason = parseAuthError(error);
    if (reason === 'signInRequired' || reason === 'accountDisabled') return null;
    throw error;
  }
}

/**
 * Rejects only when a retry can still delete `user`. It uses the callable protocol directly,
 * because `httpsCallable` sends the current user's token.
 */
export async function deleteAnonymousUser(user: User, functionsUrl: string): Promise<void> {
  const token = await getLiveToken(user);
  if (token === null) return;

  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DELETION_TIMEOUT_MS);
  const response = await fetch(`${functionsUrl}/deleteAccount`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: {} }),
    signal: controller.signal,
  }).finally(() => clearTimeout(timer));
  if (response.ok) return;

  const body = errorBodySchema.safeParse(await response.json()).data;
  const reason = parseRefusalReason('deleteAccount', body?.error);
  if (reason === 'accountDeleted' || reason === 'accountDisabled') return;
  throw new Error(`deleteAccount failed with HTTP status ${response.status}.`);
}
