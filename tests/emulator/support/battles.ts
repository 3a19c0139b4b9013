import { collection, doc, getDoc, getDocs, orderBy, query, where } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { battleSchema, type Battle } from '@shared/battles/battle';
import type { CallableResult } from '@shared/callables';

import { callFunction, createUser, unwrapResult, type User } from './clients';

interface BattleOptions {
  nights?: Battle['nights'];
  creator?: User;
  opponent?: User;
}

export interface BattleFixture {
  battleId: string;
  creator: User;
  opponent: User;
}

export function createBattle(
  user: User,
  { nights = 3, requestId = randomUUID() }: { nights?: Battle['nights']; requestId?: string } = {},
): Promise<CallableResult<'createBattle'>> {
  return callFunction(user, 'createBattle', { requestId, nights, timeZone: user.timeZone });
}

export function acceptBattle(
  user: User,
  battleId: string,
): Promise<CallableResult<'acceptBattle'>> {
  return callFunction(user, 'acceptBattle', { battleId, timeZone: user.timeZone });
}

export function submitScore(
  user: User,
  battleId: string,
  date: string,
  score: number,
): Promise<CallableResult<'submitScore'>> {
  return callFunction(user, 'submitScore', { battleId, date, score });
}

/** `opponent` has not accepted yet. */
export async function setUpPendingBattle(options: BattleOptions = {}): Promise<BattleFixture> {
  const creator = options.creator ?? (await createUser());
  const opponent = options.opponent ?? (await createUser({ nickname: 'Sam' }));
  const { id } = unwrapResult(await createBattle(creator, { nights: options.nights }));
  return { battleId: id, creator, opponent };
}

export async function setUpActiveBattle(options: BattleOptions = {}): Promise<BattleFixture> {
  const fixture = await setUpPendingBattle(options);
  unwrapResult(await acceptBattle(fixture.opponent, fixture.battleId));
  return fixture;
}

export async function readBattle(user: User, battleId: string): Promise<Battle> {
  return battleSchema.parse((await getDoc(doc(user.firestore, 'battles', battleId))).data());
}

/** Runs the query of the app's battle list. */
export async function listBattles(user: User): Promise<Battle[]> {
  const { docs } = await getDocs(
    query(
      collection(user.firestore, 'battles'),
      where('participantUids', 'array-contains', user.uid),
      orderBy('createdAt', 'desc'),
    ),
  );
  return docs.map((snapshot) => battleSchema.parse(snapshot.data()));
}
