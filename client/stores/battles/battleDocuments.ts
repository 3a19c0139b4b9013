import { z } from 'zod';

import { firstScoreSchema, type FirstScore } from '@/domain/battles/firstScores';
import { queuedScoreSchema, type QueuedScore } from '@/domain/battles/scoreQueue';
import { battleSchema, type Battle } from '@shared/battles/battle';

import type { StoredDocument } from '../persistence/storedDocument';

const battleListSchema = z.array(battleSchema);
const NO_BATTLES: Battle[] = [];

/** The last known battles of `uid`, newest first. Saving a night reads only the open ones. */
export function getBattlesDocument(uid: string, group: 'open' | 'ended'): StoredDocument<Battle[]> {
  return {
    key: `device/battles/${uid}/${group}`,
    label: 'battles',
    schema: battleListSchema,
    defaultValue: NO_BATTLES,
  };
}

/** Kept without a battle too, because a friend can accept an invite while this phone is offline. */
export const firstScoresDocument: StoredDocument<FirstScore[]> = {
  key: 'device/firstScores',
  label: 'battle scores',
  schema: z.array(firstScoreSchema),
  defaultValue: [],
};

/** Keyed by user, battle and date. */
export const scoreQueueDocument: StoredDocument<QueuedScore[]> = {
  key: 'device/scoreQueue',
  label: 'battle scores',
  schema: z.array(queuedScoreSchema),
  defaultValue: [],
};

/** The link that the user opened and has not yet left. `battleId` is null if it was malformed. */
export const pendingInviteDocument: StoredDocument<{ battleId: string | null } | null> = {
  key: 'device/pendingInvite',
  label: 'battle invite',
  schema: z.object({ battleId: z.string().nullable() }).nullable(),
  defaultValue: null,
};
