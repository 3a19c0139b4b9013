import { runSteps, type ProgressListener } from '@/domain/imports/steps';
import { getRewardTotals, type RewardTotals } from '@/domain/rewards/rewardIndex';
import { toCalendarDate } from '@/domain/time/calendarDate';
import { toTimestamp } from '@/domain/time/timestamp';

import { formatBackup, readBackupFile, type Backup } from './backupFile';
import { findBackedUpDocument, isPerPhoneKey } from './backupRegistry';
import type { AppContext } from '../appContext';
import { nightCountsDocument } from '../nights/nightDocuments';
import { countNights } from '../nights/nightSelectors';
import type { DocumentSnapshot } from '../persistence/migrations';
import { getCachedValue, type Transaction } from '../persistence/storedDocument';
import { rewardIndexDocument } from '../rewards/rewardDocuments';

export async function shareBackup({ database, services }: AppContext): Promise<void> {
  const now = services.clock.getCurrentTime();
  const documents = await database.runTransaction(async (transaction) => {
    // Reading a damaged month corrects the indexes, so the second pass is the consistent one.
    await readBackedUpDocuments(transaction);
    return readBackedUpDocuments(transaction);
  });
  await services.shareSheet.shareFile({
    name: `duskwell-backup-${toCalendarDate(now)}.json`,
    mimeType: 'application/json',
    text: await runSteps(formatBackup({ createdAt: toTimestamp(now), documents })),
  });
}

async function readBackedUpDocuments(transaction: Transaction): Promise<DocumentSnapshot> {
  const documents: DocumentSnapshot = {};
  for (const key of (await transaction.listKeys()).sort()) {
    const document = findBackedUpDocument(key);
    if (document) documents[key] = await transaction.read(document);
  }
  return documents;
}

/** Null when the user cancels the picker. Rejects with a `BackupError` for an unusable file. */
export function openBackup(
  { services }: AppContext,
  onProgress: ProgressListener,
): Promise<Backup | null> {
  return services.filePicker.openFiles({ isMultiple: false }, ([file]) => {
    onProgress(0);
    return readBackupFile(file, { onProgress });
  });
}

/** All or nothing. On success the app restarts. */
export async function restoreBackup(context: AppContext, { documents }: Backup): Promise<void> {
  await context.database.replaceAll(documents, isPerPhoneKey);
  context.restartApp();
}

export function summarizeBackup({ documents }: Backup): RewardTotals & { nightCount: number } {
  const index = getCachedValue(documents, rewardIndexDocument) ?? rewardIndexDocument.defaultValue;
  const nightCount = countNights(getCachedValue(documents, nightCountsDocument) ?? {});
  return { nightCount, ...getRewardTotals(index) };
}
