import { z } from 'zod';

import {
  cardFrameIdSchema,
  ringSkinIdSchema,
  type Collectible,
} from '@/domain/rewards/collectibles';
import { getRewardTotals, isCollectibleOwned } from '@/domain/rewards/rewardIndex';
import { createForgeReward } from '@/domain/rewards/rewards';
import { getRoutineDay } from '@/domain/time/calendarDate';

import type { AppContext } from '../appContext';
import { grantRewards } from './grantRewards';
import { rewardIndexDocument } from './rewardDocuments';
import type { StoredDocument } from '../persistence/storedDocument';

const equipmentSchema = z.object({ ringSkin: ringSkinIdSchema, cardFrame: cardFrameIdSchema });

export type Equipment = z.infer<typeof equipmentSchema>;

export const equipmentDocument: StoredDocument<Equipment> = {
  key: 'equipment',
  label: 'equipped items',
  schema: equipmentSchema,
  defaultValue: { ringSkin: 'dusk', cardFrame: 'starlight' },
};

/** Forges `collectible` unless it is owned, then equips it. Rejects when the balance is too low. */
export function forgeAndEquip(
  { database, services }: AppContext,
  collectible: Collectible,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const index = await transaction.read(rewardIndexDocument);
    if (!isCollectibleOwned(index, collectible)) {
      const balance = getRewardTotals(index).stardust;
      if (balance < collectible.cost) {
        throw new RangeError(`The balance ${balance} is below the cost ${collectible.cost}.`);
      }
      const now = services.clock.getCurrentTime();
      await grantRewards(transaction, [createForgeReward(collectible, getRoutineDay(now))], now);
    }
    await transaction.update(equipmentDocument, (equipment) => ({
      ...equipment,
      [collectible.kind]: collectible.id,
    }));
  });
}
