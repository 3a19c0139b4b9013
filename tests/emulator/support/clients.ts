import { deleteApp, getApps } from 'firebase/app';
import { createUserWithEmailAndPassword, signInAnonymously, type Auth } from 'firebase/auth';
import { doc, setDoc, type Firestore } from 'firebase/firestore';
import { httpsCallable, type Functions } from 'firebase/functions';
import { randomUUID } from 'node:crypto';

import { createEmulatorClient } from '@dev/backend/emulatorClient';
import { EMULATOR_SUITES } from '@dev/emulators/settings';
import { encodeFakeReceipt } from '@dev/fakes/fakeReceipt';
import { createFakeSecureStore } from '@dev/fakes/fakeSecureStore';
import {
  CALLABLES,
  parseRefusalReason,
  type CallableName,
  type CallableRequest,
  type CallableResult,
  type Result,
} from '@shared/callables';

/** One installation of the app: a `firebase` client with its own session. */
export interface Client {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface User extends Client {
  uid: string;
  timeZone: string;
}

export const PASSWORD = 'test-password';
export const PREMIUM_UNTIL = '2027-07-01T00:00:00.000Z';

export function createClient(): Client {
  return createEmulatorClient(EMULATOR_SUITES.test, createFakeSecureStore(), randomUUID());
}

export async function closeClients(): Promise<void> {
  await Promise.all(getApps().map(deleteApp));
}

export async function createUser({ nickname = 'Robin', timeZone = 'UTC' } = {}): Promise<User> {
  const client = createClient();
  const email = `${randomUUID()}@duskwell.test`;
  const { user } = await createUserWithEmailAndPassword(client.auth, email, PASSWORD);
  await setDoc(doc(client.firestore, 'profiles', user.uid), { nickname });
  return { ...client, uid: user.uid, timeZone };
}

export async function createAnonymousUser(): Promise<User> {
  const client = createClient();
  const { user } = await signInAnonymously(client.auth);
  return { ...client, uid: user.uid, timeZone: 'UTC' };
}

export async function createPremiumUser(): Promise<User> {
  const user = await createUser();
  unwrapResult(await callFunction(user, 'syncEntitlement', { receipt: createReceipt() }));
  return user;
}

export function createReceipt(premiumUntil = PREMIUM_UNTIL, transactionId = randomUUID()): string {
  return encodeFakeReceipt({ transactionId, premiumUntil });
}

/** Resolves to the response or the refusal, and rejects on any other failure. */
export async function callFunction<Name extends CallableName>(
  client: Client,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResult<Name>> {
  try {
    const { data } = await httpsCallable(client.functions, name)(request);
    return { data: CALLABLES[name].response.parse(data) };
  } catch (error) {
    const reason = parseRefusalReason(name, error);
    if (reason === null) throw error;
    return { error: reason };
  }
}

export function unwrapResult<Data>(result: Result<Data, string>): Data {
  if ('error' in result) throw new Error(`Expected a response, but got refusal ${result.error}.`);
  return result.data;
}

/** The number of results per refusal reason, with responses under `success`. */
export function countResults(results: Result<unknown, string>[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const result of results) {
    const key = 'error' in result ? result.error : 'success';
    counts[key] = (counts[key] ?? 0) + 1;
  }
  return counts;
}

export function runConcurrently<Value>(
  taskCount: number,
  task: (index: number) => Promise<Value>,
): Promise<Value[]> {
  return Promise.all(Array.from({ length: taskCount }, (_, index) => task(index)));
}
