import { getMonthKey, getRoutineDay, getTrailingRange } from '@/domain/time/calendarDate';
import type { AppServices } from '@/services/appServices';

import { accountDocument } from './account/accountDocuments';
import type { AppContext } from './appContext';
import { createEnvironmentStore } from './environment';
import { nightCollection, nightCountsDocument } from './nights/nightDocuments';
import { openDatabase } from './persistence/database';
import { readRange } from './persistence/monthlyCollection';
import { quarantineReportsDocument } from './persistence/quarantine';
import type { StoredDocument } from './persistence/storedDocument';
import { entitlementDocument } from './premium/entitlement';
import { profileDocument } from './profile/profile';
import { reminderSettingsDocument } from './reminders/reminders';
import { celebrationsDocument } from './rewards/celebrations';
import { equipmentDocument } from './rewards/collectibles';
import { rewardCollection, rewardIndexDocument } from './rewards/rewardDocuments';
import { routineDayCollection } from './routine/routineDocuments';

/** The days that the Dashboard shows, today included. */
export const DASHBOARD_DAY_COUNT = 7;

/** Small documents that are always in the cache, so `useDocument` can read them synchronously. */
const STARTUP_DOCUMENTS: StoredDocument<unknown>[] = [
  quarantineReportsDocument,
  profileDocument,
  nightCountsDocument,
  rewardIndexDocument,
  celebrationsDocument,
  equipmentDocument,
  entitlementDocument,
  reminderSettingsDocument,
  accountDocument,
];

/** Opens storage and loads what the Dashboard needs, however long the history is. */
export async function startApp(services: AppServices, restartApp: () => void): Promise<AppContext> {
  const database = await openDatabase(services);
  const today = getRoutineDay(services.clock.getCurrentTime());
  const dashboardRange = getTrailingRange(today, DASHBOARD_DAY_COUNT);

  await database.runTransaction(async (transaction) => {
    for (const document of STARTUP_DOCUMENTS) await transaction.read(document);
    await readRange(transaction, nightCollection, dashboardRange);
    await readRange(transaction, routineDayCollection, dashboardRange);
    await transaction.read(rewardCollection.getMonthDocument(getMonthKey(today)));
  });

  return { services, database, environment: createEnvironmentStore(services), restartApp };
}
