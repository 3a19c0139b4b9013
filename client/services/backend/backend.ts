import type { Battle } from '@shared/battles/battle';
import type {
  CallableName,
  CallableRequest,
  CallableResponse,
  RefusalReason,
  Result,
} from '@shared/callables';

/** The request got no answer. `unavailable` means that the build has no Firebase settings. */
export type BackendFailure = 'unavailable' | 'offline' | 'timeout' | 'serverFault';

export type AuthRefusal =
  | 'wrongCredentials'
  | 'emailInUse'
  | 'invalidEmail'
  | 'weakPassword'
  | 'tooManyAttempts'
  | 'accountDisabled'
  | 'signInRequired';

export type AuthResult<Data> = Result<Data, AuthRefusal | BackendFailure>;
export type CallError<Name extends CallableName> = RefusalReason<Name> | BackendFailure;
export type CallResult<Name extends CallableName> = Result<CallableResponse<Name>, CallError<Name>>;

export interface Identity {
  uid: string;
  /** Null for an anonymous user. */
  email: string | null;
}

export interface Credentials {
  email: string;
  password: string;
}

export interface CallOptions {
  timeoutMs?: number;
}

export interface BattleListener {
  /** Receives the server's list, newest first. It never receives a cached one. */
  onBattles: (battles: Battle[]) => void;
  /** The list is out of date. `onBattles` can follow when the connection returns. */
  onFailure: (failure: BackendFailure) => void;
}

/** Accounts and the server. A method that returns a `Result` reports every failure in it. */
export interface Backend {
  /** The base URL of the HTTPS functions, or null when the build has no Firebase settings. */
  functionsUrl: string | null;
  /** The stored session. It needs no network. */
  getIdentity: () => Promise<Identity | null>;
  /** The current user, or a new anonymous one when nobody is signed in. */
  ensureIdentity: () => Promise<AuthResult<Identity>>;
  /** An anonymous user becomes the new account, and keeps its UID. */
  signUp: (credentials: Credentials) => Promise<AuthResult<Identity>>;
  /** Deletes an anonymous user once the credentials are accepted, and fails if it cannot. */
  signIn: (credentials: Credentials) => Promise<AuthResult<Identity>>;
  sendPasswordReset: (email: string) => Promise<AuthResult<null>>;
  /** Removes the session from the secure store. It needs no network. */
  signOut: () => Promise<void>;
  readNickname: (uid: string) => Promise<Result<string | null, BackendFailure>>;
  writeNickname: (uid: string, nickname: string) => Promise<Result<null, BackendFailure>>;
  callFunction: <Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
    options?: CallOptions,
  ) => Promise<CallResult<Name>>;
  /** Returns the unsubscribe function. */
  subscribeToBattles: (uid: string, listener: BattleListener) => () => void;
}

const reportUnavailable = (): Promise<{ error: 'unavailable' }> =>
  Promise.resolve({ error: 'unavailable' });

/** For a build without Firebase settings. */
export const unavailableBackend: Backend = {
  functionsUrl: null,
  getIdentity: () => Promise.resolve(null),
  ensureIdentity: reportUnavailable,
  signUp: reportUnavailable,
  signIn: reportUnavailable,
  sendPasswordReset: reportUnavailable,
  signOut: () => Promise.resolve(),
  readNickname: reportUnavailable,
  writeNickname: reportUnavailable,
  callFunction: reportUnavailable,
  subscribeToBattles(_uid, { onFailure }) {
    onFailure('unavailable');
    return () => undefined;
  },
};
