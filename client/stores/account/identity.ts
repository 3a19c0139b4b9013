import type { CallOptions, CallResult } from '@/services/backend/backend';
import type { CallableName, CallableRequest } from '@shared/callables';

import { accountDocument, sentReceiptDocument } from './accountDocuments';
import type { AppContext } from '../appContext';
import { entitlementDocument } from '../premium/entitlement';

/** The refusals after which the session can never succeed again. */
const SESSION_REFUSALS: string[] = ['signInRequired', 'accountDeleted', 'accountDisabled'];

export function clearStoredAccount({ database }: AppContext): Promise<void> {
  return database.runTransaction(async ({ update }) => {
    await update(accountDocument, () => null);
    await update(sentReceiptDocument, () => null);
  });
}

/** Keeps nights, rewards and queued scores. The account's battles are hidden until it returns. */
export async function signOut(context: AppContext): Promise<void> {
  await context.services.backend.signOut();
  await clearStoredAccount(context);
}

/** Calls the function `name` with the current session, and signs out when that has ended. */
export async function callServer<Name extends CallableName>(
  context: AppContext,
  name: Name,
  request: CallableRequest<Name>,
  options?: CallOptions,
): Promise<CallResult<Name>> {
  const result = await context.services.backend.callFunction(name, request, options);
  if ('error' in result && SESSION_REFUSALS.includes(result.error)) await signOut(context);
  return result;
}

/** Sends the store's receipt unless the server has it for `uid`. The next call retries a failure. */
export async function sendReceipt(context: AppContext, uid: string): Promise<void> {
  const { runTransaction } = context.database;
  const { receipt, sent } = await runTransaction(async ({ read }) => ({
    receipt: (await read(entitlementDocument))?.receipt,
    sent: await read(sentReceiptDocument),
  }));
  if (receipt === undefined || (sent?.uid === uid && sent.receipt === receipt)) return;

  const result = await callServer(context, 'syncEntitlement', { receipt });
  if ('data' in result || result.error === 'invalidReceipt') {
    await runTransaction(({ update }) => update(sentReceiptDocument, () => ({ uid, receipt })));
  }
}

/**
 * Calls the function `name` as the current user, or as a new anonymous one when nobody is signed
 * in. The receipt goes first, so the server knows the user's plan.
 */
export async function callWithIdentity<Name extends CallableName>(
  context: AppContext,
  name: Name,
  request: CallableRequest<Name>,
  options?: CallOptions,
): Promise<CallResult<Name>> {
  const identity = await context.services.backend.ensureIdentity();
  if ('error' in identity) {
    const { error } = identity;
    const isFailure = error === 'offline' || error === 'timeout' || error === 'unavailable';
    return { error: isFailure ? error : 'serverFault' };
  }
  await sendReceipt(context, identity.data.uid);
  return callServer(context, name, request, options);
}
