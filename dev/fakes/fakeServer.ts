import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AuthResult, Credentials, Identity } from '@/services/backend/backend';
import type { Clock } from '@/services/clock/clock';
import type { Battle } from '@shared/battles/battle';
import { getPlan } from '@shared/plans';

import type { FakeHandlers } from './fakeBackend';
import { createFakeBattleHandlers } from './fakeBattleHandlers';
import { decodeFakeReceipt } from './fakeReceipt';

/** The server in memory, for screen tests and screenshots. The emulator tests cover the real one. */
export interface FakeServer {
  handlers: Required<Pick<FakeHandlers, BuiltInName>>;
  /** By battle ID. */
  battles: StoreApi<Record<string, Battle>>;
  /** By UID. */
  nicknames: Map<string, string>;
  /** The end of each user's subscription, by UID. */
  premiumUntilByUid: Map<string, string>;
  hasUser: (uid: string) => boolean;
  createAnonymousUser: () => Identity;
  /** With `anonymousUid`, that user becomes the account. */
  createAccount: (credentials: Credentials, anonymousUid?: string) => AuthResult<Identity>;
  verifyCredentials: (credentials: Credentials) => AuthResult<Identity>;
  deleteUser: (uid: string) => void;
  listBattles: (uid: string) => Battle[];
}

type BuiltInName =
  keyof ReturnType<typeof createFakeBattleHandlers> | 'syncEntitlement' | 'deleteAccount';

export function createFakeServer(clock: Clock): FakeServer {
  const users = new Map<string, Credentials | null>();
  const nicknames = new Map<string, string>();
  const premiumUntilByUid = new Map<string, string>();
  const battles = createStore<Record<string, Battle>>(() => ({}));
  let createdUserCount = 0;

  function addUser(credentials: Credentials | null, uid = `user-${++createdUserCount}`): Identity {
    users.set(uid, credentials);
    return { uid, email: credentials?.email ?? null };
  }

  function findAccount(email: string): [string, Credentials | null] | undefined {
    return [...users].find(([, credentials]) => credentials?.email === email);
  }

  function deleteUser(uid: string): void {
    [users, nicknames, premiumUntilByUid].forEach((records) => records.delete(uid));
    const remainingEntries = Object.entries(battles.getState()).filter(
      ([, battle]) => !battle.participantUids.includes(uid),
    );
    battles.setState(Object.fromEntries(remainingEntries), true);
  }

  return {
    battles,
    nicknames,
    premiumUntilByUid,
    deleteUser,
    hasUser: (uid) => users.has(uid),
    createAnonymousUser: () => addUser(null),
    createAccount: (credentials, anonymousUid) =>
      findAccount(credentials.email)
        ? { error: 'emailInUse' }
        : { data: addUser(credentials, anonymousUid) },
    verifyCredentials({ email, password }) {
      const account = findAccount(email);
      if (account?.[1]?.password !== password) return { error: 'wrongCredentials' };
      return { data: { uid: account[0], email } };
    },
    listBattles: (uid) =>
      Object.values(battles.getState())
        .filter(({ participantUids }) => participantUids.includes(uid))
        .reverse(),

    handlers: {
      ...createFakeBattleHandlers({
        clock,
        battles,
        nicknames,
        getUserPlan: (uid) => getPlan(premiumUntilByUid.get(uid) ?? null, clock.getCurrentTime()),
      }),
      syncEntitlement({ receipt }, caller) {
        if (!caller) return { error: 'signInRequired' };
        const premiumUntil = decodeFakeReceipt(receipt)?.premiumUntil;
        if (!premiumUntil) return { error: 'invalidReceipt' };
        premiumUntilByUid.set(caller.uid, premiumUntil);
        return { data: { premiumUntil } };
      },
      deleteAccount(_request, caller) {
        if (!caller) return { error: 'signInRequired' };
        deleteUser(caller.uid);
        return { data: null };
      },
    },
  };
}
