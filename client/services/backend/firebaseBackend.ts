import type { Result } from '@shared/callables';

import type { Backend, BackendFailure } from './backend';
import type { FirebaseClient } from './firebaseClient';
import { parseAuthError, parseCallError, parseFailure } from './firebaseErrors';
import type * as FirebaseRequests from './firebaseRequests';
import type { Connectivity } from '../connectivity/connectivity';

/** Long enough for a function's cold start on a slow connection. */
const DEFAULT_TIMEOUT_MS = 30_000;

interface FirebaseBackendOptions {
  functionsUrl: string;
  connectivity: Connectivity;
  /** Runs once, on first use. It must import Firebase with `import()`. */
  loadClient: () => Promise<FirebaseClient>;
}

interface LoadedSdk {
  client: FirebaseClient;
  requests: typeof FirebaseRequests;
}

/** Evaluates no Firebase code until one of its methods is called. */
export function createFirebaseBackend(options: FirebaseBackendOptions): Backend {
  const { functionsUrl, connectivity, loadClient } = options;
  let sdkPromise: Promise<LoadedSdk> | undefined;

  async function importSdk(): Promise<LoadedSdk> {
    const [client, requests] = await Promise.all([loadClient(), import('./firebaseRequests')]);
    await client.auth.authStateReady();
    return { client, requests };
  }

  function loadSdk(): Promise<LoadedSdk> {
    sdkPromise ??= importSdk();
    return sdkPromise;
  }

  async function sendRequest<Data, Reason>(
    request: (sdk: LoadedSdk) => Promise<Data>,
    parseError: (error: unknown) => Reason,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  ): Promise<Result<Data, Reason | BackendFailure>> {
    if (!(await connectivity.isOnline())) return { error: 'offline' };
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve({ error: 'timeout' }), timeoutMs);
      loadSdk()
        .then(request)
        .then(
          (data) => resolve({ data }),
          (error: unknown) => resolve({ error: parseError(error) }),
        )
        .finally(() => clearTimeout(timer));
    });
  }

  return {
    functionsUrl,
    getIdentity: () => loadSdk().then(({ client, requests }) => requests.getIdentity(client)),
    signOut: () => loadSdk().then(({ client }) => client.auth.signOut()),
    ensureIdentity: () =>
      sendRequest(({ client, requests }) => requests.ensureIdentity(client), parseAuthError),
    signUp: (credentials) =>
      sendRequest(({ client, requests }) => requests.signUp(client, credentials), parseAuthError),
    signIn: (credentials) =>
      sendRequest(
        ({ client, requests }) => requests.signIn(client, credentials, functionsUrl),
        parseAuthError,
      ),
    sendPasswordReset: (email) =>
      sendRequest(
        ({ client, requests }) => requests.sendPasswordReset(client, email),
        parseAuthError,
      ),
    readNickname: (uid) =>
      sendRequest(({ client, requests }) => requests.readNickname(client, uid), parseFailure),
    writeNickname: (uid, nickname) =>
      sendRequest(
        ({ client, requests }) => requests.writeNickname(client, uid, nickname),
        parseFailure,
      ),
    callFunction: (name, request, { timeoutMs } = {}) =>
      sendRequest(
        ({ client, requests }) => requests.callFunction(client, name, request),
        (error) => parseCallError(name, error),
        timeoutMs,
      ),

    subscribeToBattles(uid, listener) {
      let isCancelled = false;
      let unsubscribe: (() => void) | undefined;
      loadSdk().then(
        ({ client, requests }) => {
          if (!isCancelled) unsubscribe = requests.subscribeToBattles(client, uid, listener);
        },
        (error: unknown) => listener.onFailure(parseFailure(error)),
      );
      return () => {
        isCancelled = true;
        unsubscribe?.();
      };
    },
  };
}
