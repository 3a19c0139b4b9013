import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  linkWithCredential,
  sendPasswordResetEmail,
  signInAnonymously,
  signInWithCredential,
  updateCurrentUser,
  type User,
} from 'firebase/auth';
import {
  collection,
  doc,
  getDocFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

import { battleSchema } from '@shared/battles/battle';
import {
  CALLABLES,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '@shared/callables';
import { COLLECTIONS } from '@shared/collections';
import { profileSchema } from '@shared/profile';

import { deleteAnonymousUser } from './anonymousUser';
import type { BattleListener, Credentials, Identity } from './backend';
import type { FirebaseClient } from './firebaseClient';
import { parseFailure } from './firebaseErrors';

/** The list holds the latest battles only, which bounds its reads and its stored size. */
const LISTED_BATTLE_COUNT = 100;
/** A cached snapshot also precedes the server's when online, so it means offline only if it lasts. */
const CACHE_GRACE_MS = 3000;

function toIdentity({ uid, email }: User): Identity {
  return { uid, email };
}

export async function getIdentity({ auth }: FirebaseClient): Promise<Identity | null> {
  return auth.currentUser && toIdentity(auth.currentUser);
}

export async function ensureIdentity({ auth }: FirebaseClient): Promise<Identity> {
  return toIdentity(auth.currentUser ?? (await signInAnonymously(auth)).user);
}

export async function signUp(
  { auth }: FirebaseClient,
  { email, password }: Credentials,
): Promise<Identity> {
  const { user } = auth.currentUser?.isAnonymous
    ? await linkWithCredential(auth.currentUser, EmailAuthProvider.credential(email, password))
    : await createUserWithEmailAndPassword(auth, email, password);
  return toIdentity(user);
}

export async function signIn(
  { auth }: FirebaseClient,
  { email, password }: Credentials,
  functionsUrl: string,
): Promise<Identity> {
  const previousUser = auth.currentUser;
  const { user } = await signInWithCredential(auth, EmailAuthProvider.credential(email, password));
  if (previousUser?.isAnonymous) {
    try {
      await deleteAnonymousUser(previousUser, functionsUrl);
    } catch (error) {
      // Only its own session can delete the anonymous user, so it is restored for the retry.
      await updateCurrentUser(auth, previousUser);
      throw error;
    }
  }
  return toIdentity(user);
}

export async function sendPasswordReset({ auth }: FirebaseClient, email: string): Promise<null> {
  await sendPasswordResetEmail(auth, email);
  return null;
}

export async function readNickname(
  { firestore }: FirebaseClient,
  uid: string,
): Promise<string | null> {
  const snapshot = await getDocFromServer(doc(firestore, COLLECTIONS.profiles, uid));
  return profileSchema.safeParse(snapshot.data()).data?.nickname ?? null;
}

export async function writeNickname(
  { firestore }: FirebaseClient,
  uid: string,
  nickname: string,
): Promise<null> {
  await setDoc(doc(firestore, COLLECTIONS.profiles, uid), { nickname });
  return null;
}

export async function callFunction<Name extends CallableName>(
  { auth, functions }: FirebaseClient,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  // `httpsCallable` ignores a failed token refresh, and then calls as a signed-out user.
  await auth.currentUser?.getIdToken();
  const { data } = await httpsCallable(functions, name)(request);
  return CALLABLES[name].response.parse(data);
}

export function subscribeToBattles(
  { firestore }: FirebaseClient,
  uid: string,
  { onBattles, onFailure }: BattleListener,
): () => void {
  const battleQuery = query(
    collection(firestore, COLLECTIONS.battles),
    where('participantUids', 'array-contains', uid),
    orderBy('createdAt', 'desc'),
    limit(LISTED_BATTLE_COUNT),
  );
  let offlineTimer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = onSnapshot(
    battleQuery,
    { includeMetadataChanges: true },
    ({ docs, metadata }) => {
      clearTimeout(offlineTimer);
      // Firestore's memory cache can be empty or old, so its snapshots never reach `onBattles`.
      if (metadata.fromCache) offlineTimer = setTimeout(() => onFailure('offline'), CACHE_GRACE_MS);
      else onBattles(docs.flatMap((item) => battleSchema.safeParse(item.data()).data ?? []));
    },
    (error) => {
      clearTimeout(offlineTimer);
      onFailure(parseFailure(error));
    },
  );
  return () => {
    clearTimeout(offlineTimer);
    unsubscribe();
  };
}
