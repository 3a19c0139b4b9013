import { planImport } from '@/domain/imports/importPlan';
import type { NightData } from '@/domain/imports/nightBatch';
import { compareDates } from '@/domain/imports/nightRanking';
import { completeSteps, type ProgressListener } from '@/domain/imports/steps';
import type { Night } from '@/domain/nights/night';
import {
  getMonthKey,
  getTrailingRange,
  shiftDate,
  toCalendarDate,
  type CalendarDate,
  type MonthKey,
} from '@/domain/time/calendarDate';

import type { AppContext } from '../appContext';
import { deletedDatesDocument } from '../health/healthDocuments';
import { recordNight } from '../nights/nightActions';
import { briefCollection, nightCollection, recountNights } from '../nights/nightDocuments';
import type { Transaction } from '../persistence/storedDocument';

interface StoreOptions {
  /** The conflicts that the user chose to replace. Every other conflict keeps the stored night. */
  confirmedDates?: ReadonlySet<CalendarDate>;
  skipsDeletedDates?: boolean;
  onProgress?: ProgressListener;
}

/** An older night earns no reward, completes no quest and is locked in every battle. */
const RECENT_DAY_COUNT = 4;

/**
 * Stores `nights` in one transaction per month, newest first, which keeps each journal value
 * small. Each month is planned again inside its transaction, so a night that was saved since the
 * preview is respected, and calling this again after a failure completes the work.
 */
export async function storeNights(
  { database, services }: AppContext,
  nights: NightData[],
  { confirmedDates, skipsDeletedDates, onProgress }: StoreOptions,
): Promise<void> {
  const now = services.clock.getCurrentTime();
  const firstRecentDate = getTrailingRange(toCalendarDate(now), RECENT_DAY_COUNT).startDate;
  const months = [...groupByMonth(nights)].reverse();

  for (const [index, [month, monthNights]] of months.entries()) {
    await database.runTransaction(async (transaction) => {
      const storedNights: Night[] = [];
      for (const comparedMonth of listComparedMonths(monthNights)) {
        storedNights.push(
          ...(await transaction.read(nightCollection.getMonthDocument(comparedMonth))),
        );
      }
      const deletedDates = new Set(
        skipsDeletedDates ? await transaction.read(deletedDatesDocument) : [],
      );
      const plan = completeSteps(
        planImport(
          { nights: monthNights, skippedRecords: [] },
          { storedNights, deletedDates, now, createId: services.createId },
        ),
      );
      const replacements = plan.conflicts
        .map(({ importedNight }) => importedNight)
        .filter(({ date }) => confirmedDates?.has(date));
      const changedNights = [...plan.newNights, ...plan.updatedNights, ...replacements];

      const olderNights = changedNights.filter(({ date }) => date < firstRecentDate);
      if (olderNights.length > 0) await putMonthNights(transaction, month, olderNights);
      for (const night of changedNights.filter(({ date }) => date >= firstRecentDate)) {
        await recordNight(transaction, night, now);
      }
    });
    onProgress?.((index + 1) / months.length);
  }
}

/** The months that `planImport` needs for `nights`, which are oldest first. */
export function listComparedMonths(nights: NightData[]): Set<MonthKey> {
  const months = new Set<MonthKey>();
  for (const [month, monthNights] of groupByMonth(nights)) {
    const [firstNight, lastNight] = [monthNights[0], monthNights.at(-1)];
    if (firstNight) months.add(getMonthKey(shiftDate(firstNight.date, -1)));
    months.add(month);
    if (lastNight) months.add(getMonthKey(shiftDate(lastNight.date, 1)));
  }
  return months;
}

function groupByMonth(nights: NightData[]): Map<MonthKey, NightData[]> {
  const nightsByMonth = new Map<MonthKey, NightData[]>();
  for (const night of nights) {
    const month = getMonthKey(night.date);
    const monthNights = nightsByMonth.get(month) ?? [];
    monthNights.push(night);
    nightsByMonth.set(month, monthNights);
  }
  return nightsByMonth;
}

/** `putNight` for many nights of one month, with one update per document. */
async function putMonthNights(
  transaction: Transaction,
  month: MonthKey,
  nights: Night[],
): Promise<void> {
  const dates = new Set(nights.map(({ date }) => date));
  const isKept = ({ date }: { date: CalendarDate }): boolean => !dates.has(date);
  await transaction.update(nightCollection.getMonthDocument(month), (storedNights) =>
    [...storedNights.filter(isKept), ...nights].sort(compareDates),
  );
  await transaction.update(briefCollection.getMonthDocument(month), (briefs) =>
    briefs.every(isKept) ? briefs : briefs.filter(isKept),
  );
  await recountNights(transaction, month);
}
