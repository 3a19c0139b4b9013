import { chatMonthsDocument, exchangeCollection } from '../coach/chatHistory';
import { deletedDatesDocument, syncCursorDocument } from '../health/healthDocuments';
import { revealedArchetypeDocument } from '../insights/revealedArchetype';
import { signalDismissalsDocument } from '../insights/signals';
import {
  briefCollection,
  measuredMonthsDocument,
  nightCollection,
  nightCountsDocument,
} from '../nights/nightDocuments';
import type { DatedItem, MonthlyCollection } from '../persistence/monthlyCollection';
import { quarantineReportsDocument } from '../persistence/quarantine';
import type { StoredDocument } from '../persistence/storedDocument';
import { entitlementDocument } from '../premium/entitlement';
import { profileDocument } from '../profile/profile';
import { reminderSettingsDocument } from '../reminders/reminders';
import { celebrationsDocument } from '../rewards/celebrations';
import { equipmentDocument } from '../rewards/collectibles';
import { rewardCollection, rewardIndexDocument } from '../rewards/rewardDocuments';
import { routineDayCollection } from '../routine/routineDocuments';

// Every stored document is in one of these two lists or is per-phone. A test enforces this.
const BACKED_UP_DOCUMENTS: StoredDocument<unknown>[] = [
  profileDocument,
  nightCountsDocument,
  measuredMonthsDocument,
  rewardIndexDocument,
  celebrationsDocument,
  equipmentDocument,
  reminderSettingsDocument,
  deletedDatesDocument,
  syncCursorDocument,
  signalDismissalsDocument,
  revealedArchetypeDocument,
  chatMonthsDocument,
];

const BACKED_UP_COLLECTIONS: MonthlyCollection<DatedItem>[] = [
  nightCollection,
  briefCollection,
  routineDayCollection,
  rewardCollection,
  exchangeCollection,
];

const PER_PHONE_KEY_PREFIX = 'device/';
const PER_PHONE_KEYS = [entitlementDocument.key, quarantineReportsDocument.key];
const MONTH_KEY_PATTERN = /^(.+)\/(\d{4}-\d{2})$/;

/** A backup never carries such a key, and a restore keeps this phone's value. */
export function isPerPhoneKey(key: string): boolean {
  return key.startsWith(PER_PHONE_KEY_PREFIX) || PER_PHONE_KEYS.includes(key);
}

export function findBackedUpDocument(key: string): StoredDocument<unknown> | undefined {
  const [, collectionName, month] = MONTH_KEY_PATTERN.exec(key) ?? [];
  if (!month) return BACKED_UP_DOCUMENTS.find((document) => document.key === key);
  return BACKED_UP_COLLECTIONS.find(({ name }) => name === collectionName)?.getMonthDocument(month);
}
