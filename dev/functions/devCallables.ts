// The client side of the functions that only the dev entry exports.
import { httpsCallable, type Functions } from 'firebase/functions';

/** Moves the server's clock to `now`, from where it keeps running. Null restores system time. */
export async function setServerClock(functions: Functions, now: Date | null): Promise<void> {
  await httpsCallable(functions, 'setServerClock')({ now: now?.toISOString() ?? null });
}

/** Runs `expireBattles` once. The emulator does not run schedules. */
export async function runExpireBattles(functions: Functions): Promise<void> {
  await httpsCallable(functions, 'runExpireBattles')();
}

/** A token for `signInWithCustomToken`. The same `nickname` always signs in to the same account. */
export async function createTestLoginToken(
  functions: Functions,
  nickname: string,
): Promise<string> {
  const callable = httpsCallable<{ nickname: string }, string>(functions, 'createTestLoginToken');
  return (await callable({ nickname })).data;
}
