import { formatNightsCsv } from '@/domain/export/nightsCsv';
import { runSteps } from '@/domain/imports/steps';
import { getMonthKey, toCalendarDate } from '@/domain/time/calendarDate';

import { countRemainingExports, exportUsageDocument } from './exportUsage';
import { readMonths } from './readMonths';
import type { AppContext } from '../appContext';
import { nightCountsDocument } from '../nights/nightDocuments';
import type { Transaction } from '../persistence/storedDocument';
import { entitlementDocument, selectPlan } from '../premium/entitlement';

/** Shares every night as CSV, including those that the free History hides. */
export async function exportNights({
  database,
  services,
}: AppContext): Promise<'shared' | 'limitReached'> {
  const now = services.clock.getCurrentTime();
  const today = toCalendarDate(now);
  const month = getMonthKey(today);
  const counts = await database.runTransaction(({ read }) => read(nightCountsDocument));
  const text = await runSteps(formatNightsCsv(await readMonths(database, Object.keys(counts))));

  const addToUsage = ({ update }: Transaction, amount: number): Promise<void> =>
    update(exportUsageDocument, (usage) => ({ ...usage, [month]: (usage[month] ?? 0) + amount }));

  // Counted first and refunded on failure, because the app can be closed while the sheet is open.
  const isAllowed = await database.runTransaction(async (transaction) => {
    const plan = selectPlan(await transaction.read(entitlementDocument), now);
    const usage = await transaction.read(exportUsageDocument);
    if (countRemainingExports(usage, plan, month) === 0) return false;
    await addToUsage(transaction, 1);
    return true;
  });
  if (!isAllowed) return 'limitReached';

  try {
    const name = `duskwell-nights-${today}.csv`;
    await services.shareSheet.shareFile({ name, mimeType: 'text/csv', text });
    return 'shared';
  } catch (error) {
    await database.runTransaction((transaction) => addToUsage(transaction, -1));
    throw error;
  }
}
