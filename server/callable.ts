import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import { onCall, type CallableOptions, type HttpsFunction } from 'firebase-functions/https';
import { z } from 'zod';

import {
  CALLABLES,
  type CallableName,
  type CallableRequest,
  type CallableResult,
} from '@shared/callables';

import { createContext, type Caller, type CallerContext, type RequestContext } from './context';
import { createRefusalError } from './refusal';
import type { ServerServices } from './services';

type Handler<Name extends CallableName, Context> = (
  context: Context,
  request: CallableRequest<Name>,
) => Promise<CallableResult<Name>>;

/** A function that also serves signed-out callers. It validates the request against `CALLABLES`. */
export function createPublicCallable<Name extends CallableName>(
  services: ServerServices,
  name: Name,
  handler: Handler<Name, RequestContext & { caller: Caller | null }>,
  options: CallableOptions<unknown> = {},
): HttpsFunction {
  return onCall<unknown>(options, async ({ auth, data }) => {
    const request = parseRequest(CALLABLES[name].request, data);
    const caller = auth ? await loadCaller(services.auth, auth.uid) : null;
    const result = await handler({ ...createContext(services), caller }, request);
    if ('error' in result) throw createRefusalError(result.error);
    return result.data;
  });
}

/** A function that requires a Firebase user, who may be anonymous. */
export function createCallable<Name extends CallableName>(
  services: ServerServices,
  name: Name,
  handler: Handler<Name, CallerContext>,
  options?: CallableOptions<unknown>,
): HttpsFunction {
  return createPublicCallable(
    services,
    name,
    async ({ caller, ...context }, request) =>
      caller ? handler({ ...context, caller }, request) : { error: 'signInRequired' },
    options,
  );
}

/** Throws the refusal `invalidRequest`, whose message names each invalid field of `data`. */
export function parseRequest<Request>(schema: z.ZodType<Request>, data: unknown): Request {
  const result = schema.safeParse(data);
  if (!result.success) throw createRefusalError('invalidRequest', z.prettifyError(result.error));
  return result.data;
}

/** An ID token outlives its user by up to an hour, and `onCall` does not check for that. */
async function loadCaller(auth: Auth, uid: string): Promise<Caller> {
  const user = await auth.getUser(uid).catch((error: unknown) => {
    const isDeleted = error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    throw isDeleted ? createRefusalError('accountDeleted') : error;
  });
  if (user.disabled) throw createRefusalError('accountDisabled');
  return { uid, isAnonymous: user.providerData.length === 0 };
}
