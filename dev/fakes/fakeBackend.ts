import type {
  AuthResult,
  Backend,
  BackendFailure,
  Credentials,
  Identity,
} from '@/services/backend/backend';
import type { CallableName, CallableRequest, CallableResult, Result } from '@shared/callables';

import type { DevSettingsStore } from './devSettings';
import type { FakeServer } from './fakeServer';

export type FakeHandlers = {
  [Name in CallableName]?: (
    request: CallableRequest<Name>,
    caller: Identity | null,
  ) => CallableResult<Name> | Promise<CallableResult<Name>>;
};

export interface FakeBackend extends Backend {
  server: FakeServer;
  /** A test adds or replaces the answer of a function here. */
  handlers: FakeHandlers;
  /** Every call that reached the server, oldest first. */
  calls: { name: CallableName; request: unknown }[];
}

/** One phone's connection to `server`. The `network` setting makes its requests fail. */
export function createFakeBackend(settings: DevSettingsStore, server: FakeServer): FakeBackend {
  const handlers: FakeHandlers = { ...server.handlers };
  const calls: FakeBackend['calls'] = [];
  let identity: Identity | null = null;

  async function sendRequest<Data, Reason>(
    respond: () => Result<Data, Reason> | Promise<Result<Data, Reason>>,
  ): Promise<Result<Data, Reason | BackendFailure>> {
    const { network } = settings.getState();
    if (network === 'pending') return new Promise(() => undefined);
    return network === 'online' ? respond() : { error: network };
  }

  function startSession(result: AuthResult<Identity>): AuthResult<Identity> {
    if ('data' in result) identity = result.data;
    return result;
  }

  function signIn(credentials: Credentials): AuthResult<Identity> {
    const result = server.verifyCredentials(credentials);
    if ('data' in result && identity?.email === null) server.deleteUser(identity.uid);
    return startSession(result);
  }

  return {
    server,
    handlers,
    calls,
    functionsUrl: 'https://functions.duskwell.test',
    getIdentity: async () => identity,
    ensureIdentity: () =>
      sendRequest(() => startSession({ data: identity ?? server.createAnonymousUser() })),
    signUp: (credentials) =>
      sendRequest(() => {
        const anonymousUid = identity?.email === null ? identity.uid : undefined;
        return startSession(server.createAccount(credentials, anonymousUid));
      }),
    signIn: (credentials) => sendRequest(() => signIn(credentials)),
    sendPasswordReset: () => sendRequest<null, never>(() => ({ data: null })),
    async signOut() {
      identity = null;
    },
    readNickname: (uid) =>
      sendRequest<string | null, never>(() => ({ data: server.nicknames.get(uid) ?? null })),
    writeNickname: (uid, nickname) =>
      sendRequest<null, never>(() => {
        server.nicknames.set(uid, nickname);
        return { data: null };
      }),

    callFunction: (name, request) =>
      sendRequest(() => {
        calls.push({ name, request });
        const handler = handlers[name];
        if (!handler) throw new Error(`The fake backend has no handler for "${name}".`);
        const isDeleted = identity !== null && !server.hasUser(identity.uid);
        return isDeleted ? { error: 'accountDeleted' as const } : handler(request, identity);
      }),

    subscribeToBattles(uid, { onBattles, onFailure }) {
      function publish(): void {
        const { network } = settings.getState();
        if (network === 'online') onBattles(server.listBattles(uid));
        else if (network !== 'pending') onFailure(network);
      }
      publish();
      const subscriptions = [server.battles.subscribe(publish), settings.subscribe(publish)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
