import { getCoachDataRange, type CoachData } from '@/domain/coach/coachData';

import type { AppContext } from '../appContext';
import { nightCollection } from '../nights/nightDocuments';
import { readRange } from '../persistence/monthlyCollection';
import type { Transaction } from '../persistence/storedDocument';
import { profileDocument, requireProfile } from '../profile/profile';
import { routineDayCollection } from '../routine/routineDocuments';

/** Reads a fixed number of days up to `now`, however long the history is. */
export async function readCoachData(
  transaction: Transaction,
  { environment }: AppContext,
  now: Date,
): Promise<CoachData> {
  const range = getCoachDataRange(now);
  return {
    nights: await readRange(transaction, nightCollection, range),
    routineDays: await readRange(transaction, routineDayCollection, range),
    profile: requireProfile(await transaction.read(profileDocument)),
    now,
    formatter: environment.getState().formatter,
  };
}
