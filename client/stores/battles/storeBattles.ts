import { shallow } from 'zustand/vanilla/shallow';

import { listWinRewards, selectNewerBattle } from '@/domain/battles/battleVersions';
import { isBattleOpen, type Battle } from '@shared/battles/battle';

import { getBattlesDocument, scoreQueueDocument } from './battleDocuments';
import { queueScores } from './queueScores';
import type { AppContext } from '../appContext';
import type { StoredDocument, Transaction } from '../persistence/storedDocument';
import { grantRewards } from '../rewards/grantRewards';

/** The UID and battle IDs of the last list that each database stored since the app started. */
const lastListKeys = new WeakMap<AppContext['database'], string>();

async function readBattles({ read }: Transaction, uid: string): Promise<Battle[]> {
  const openBattles = await read(getBattlesDocument(uid, 'open'));
  return [...openBattles, ...(await read(getBattlesDocument(uid, 'ended')))];
}

/** Writes nothing when the list has the same items. */
function updateList<Item>(
  { update }: Transaction,
  document: StoredDocument<Item[]>,
  getNextItems: (items: Item[]) => Item[],
): Promise<void> {
  return update(document, (items) => {
    const nextItems = getNextItems(items);
    return shallow(items, nextItems) ? items : nextItems;
  });
}

/** Replaces the battles of `uid`, with everything that follows: win rewards and queued scores. */
async function replaceBattles(
  transaction: Transaction,
  uid: string,
  receivedBattles: Battle[],
  now: Date,
): Promise<void> {
  const storedBattles = await readBattles(transaction, uid);
  const storedById = new Map(storedBattles.map((battle) => [battle.id, battle]));
  const battles = receivedBattles
    .map((battle) => selectNewerBattle(storedById.get(battle.id), battle))
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));

  await updateList(transaction, getBattlesDocument(uid, 'open'), () =>
    battles.filter(isBattleOpen),
  );
  await updateList(transaction, getBattlesDocument(uid, 'ended'), () =>
    battles.filter((battle) => !isBattleOpen(battle)),
  );

  // Unchanged battles too: restoring a backup replaces the rewards and keeps the battles.
  await grantRewards(transaction, listWinRewards(battles, uid), now);

  await updateList(transaction, scoreQueueDocument, (queue) =>
    queue.filter((entry) => entry.uid !== uid || battles.some(({ id }) => id === entry.battleId)),
  );
  await queueScores(transaction, now);
}

/**
 * Stores the server's whole list. A battle that is missing from it has been deleted, unless the
 * list repeats the last one: Firestore replays that to each new listener, and it can predate a
 * battle that `putBattle` has stored.
 */
export async function storeBattleList(
  { database, services }: AppContext,
  uid: string,
  battles: Battle[],
): Promise<void> {
  const listedIds = new Set(battles.map(({ id }) => id));
  const listKey = [uid, ...listedIds].join();
  await database.runTransaction(async (transaction) => {
    const isReplay = lastListKeys.get(database) === listKey;
    const storedBattles = isReplay ? await readBattles(transaction, uid) : [];
    const unlistedBattles = storedBattles.filter(({ id }) => !listedIds.has(id));
    const now = services.clock.getCurrentTime();
    await replaceBattles(transaction, uid, [...battles, ...unlistedBattles], now);
  });
  lastListKeys.set(database, listKey);
}

/** Stores one battle that a function returned, so that it shows without waiting for a snapshot. */
export async function putBattle(
  transaction: Transaction,
  uid: string,
  battle: Battle,
  now: Date,
): Promise<void> {
  const otherBattles = (await readBattles(transaction, uid)).filter(({ id }) => id !== battle.id);
  await replaceBattles(transaction, uid, [battle, ...otherBattles], now);
}
