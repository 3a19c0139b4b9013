import type { AuthResult, BackendFailure, Credentials, Identity } from '@/services/backend/backend';
import type { Result } from '@shared/callables';

import { accountDocument, type Account } from './accountDocuments';
import { clearStoredAccount } from './identity';
import type { AppContext } from '../appContext';

async function storeAccount({ database }: AppContext, account: Account): Promise<Account> {
  await database.runTransaction(({ update }) => update(accountDocument, () => account));
  return account;
}

/** Ignores the answer to a request that outlasted the session of `uid`. */
function storeNickname({ database }: AppContext, uid: string, nickname: string): Promise<void> {
  return database.runTransaction(({ update }) =>
    update(accountDocument, (account) =>
      account?.uid === uid ? { ...account, nickname } : account,
    ),
  );
}

/** When the request fails the nickname stays null, and the next `reconcileSession` asks again. */
async function loadNickname(context: AppContext, uid: string): Promise<void> {
  const result = await context.services.backend.readNickname(uid);
  if ('data' in result && result.data !== null) await storeNickname(context, uid, result.data);
}

export async function saveNickname(
  context: AppContext,
  uid: string,
  nickname: string,
): Promise<Result<null, BackendFailure>> {
  const result = await context.services.backend.writeNickname(uid, nickname);
  if ('data' in result) await storeNickname(context, uid, nickname);
  return result;
}

/** The account exists even if its nickname fails to save. A battle then asks for one. */
export async function signUp(
  context: AppContext,
  { nickname, email, password }: Credentials & { nickname: string },
): Promise<AuthResult<Identity>> {
  const result = await context.services.backend.signUp({ email, password });
  if ('error' in result) return result;
  await storeAccount(context, { uid: result.data.uid, email, nickname: null });
  await saveNickname(context, result.data.uid, nickname);
  return result;
}

export async function signIn(
  context: AppContext,
  { email, password }: Credentials,
): Promise<AuthResult<Identity>> {
  const result = await context.services.backend.signIn({ email, password });
  if ('error' in result) return result;
  await storeAccount(context, { uid: result.data.uid, email, nickname: null });
  await loadNickname(context, result.data.uid);
  return result;
}

/** Succeeds for an unknown address too, so that the app does not reveal who has an account. */
export async function sendPasswordReset(
  { services }: AppContext,
  email: string,
): Promise<AuthResult<null>> {
  const result = await services.backend.sendPasswordReset(email);
  return 'error' in result && result.error === 'wrongCredentials' ? { data: null } : result;
}

/**
 * Makes the stored account match the session, and resolves to it. They differ after the server
 * ends a session, and after a reinstall or restore, which keeps only one of the two stores.
 */
export async function reconcileSession(context: AppContext): Promise<Account | null> {
  const identity = await context.services.backend.getIdentity();
  const stored = await context.database.runTransaction(({ read }) => read(accountDocument));
  if (!identity?.email) {
    // An anonymous session stays, because its user cannot be deleted without it.
    if (stored) await clearStoredAccount(context);
    return null;
  }
  const { uid, email } = identity;
  const account =
    stored?.uid === uid ? stored : await storeAccount(context, { uid, email, nickname: null });
  if (account.nickname === null) await loadNickname(context, uid);
  return account;
}
