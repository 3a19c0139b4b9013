import {
  nightDataSchema,
  skipNight,
  type NightBatch,
  type NightData,
  type SkippedRecord,
} from './nightBatch';
import { getRejectionReason, haveOverlap, isBetterNight } from './nightRanking';
import { visitInSteps, type Steps } from './steps';
import type { Night } from '../nights/night';
import { toCalendarDate, type CalendarDate } from '../time/calendarDate';
import { toTimestamp } from '../time/timestamp';

export interface ImportConflict {
  storedNight: Night;
  /** Has the `id` and `createdAt` of `storedNight`. */
  importedNight: Night;
}

export interface ImportPlan {
  newNights: Night[];
  /** Revisions of measured nights, to be stored without asking. Each keeps its `id`. */
  updatedNights: Night[];
  /** Stored nights that the import would not change. */
  presentNights: Night[];
  /** Replacements that need the user's confirmation. */
  conflicts: ImportConflict[];
  skippedRecords: SkippedRecord[];
}

interface ImportPlanOptions {
  /** Must include every stored night that is dated within a day of a night in the batch. */
  storedNights: readonly Night[];
  /** For a sync: the dates whose night the user deleted. */
  deletedDates?: ReadonlySet<CalendarDate>;
  now: Date;
  createId: () => string;
}

const DATA_FIELDS = nightDataSchema.keyof().options;

/** Decides what storing `batch` would do to each date. It changes nothing itself. */
export function* planImport(
  batch: NightBatch,
  { storedNights, deletedDates, now, createId }: ImportPlanOptions,
): Steps<ImportPlan> {
  const storedNightsByDate = new Map(storedNights.map((night) => [night.date, night]));
  const storedNightsByWakeMs = new Map(
    storedNights.map((night) => [Date.parse(night.wakeAt), night]),
  );
  const today = toCalendarDate(now);
  const createdAt = toTimestamp(now);
  const plan: ImportPlan = {
    newNights: [],
    updatedNights: [],
    presentNights: [],
    conflicts: [],
    skippedRecords: [...batch.skippedRecords],
  };

  yield* visitInSteps(batch.nights, (night) => {
    const storedNight = storedNightsByDate.get(night.date);
    // A source without UTC offsets gives the same sleep another date once the phone changes zone.
    const sameSleepNight = storedNightsByWakeMs.get(Date.parse(night.wakeAt));
    if (sameSleepNight && sameSleepNight.date !== night.date) {
      plan.presentNights.push(sameSleepNight);
      return;
    }
    // After a flight west, a night that has ended can be dated tomorrow.
    const isFuture = night.date > today && Date.parse(night.wakeAt) > now.getTime();
    if (isFuture) plan.skippedRecords.push(skipNight(night, 'futureDate'));
    else if (storedNight) planReplacement(plan, night, storedNight);
    else if (deletedDates?.has(night.date)) {
      plan.skippedRecords.push(skipNight(night, 'deletedByUser'));
    } else plan.newNights.push({ id: createId(), ...night, createdAt });
  });
  return plan;
}

function planReplacement(plan: ImportPlan, night: NightData, storedNight: Night): void {
  const needsConfirmation = isUserEntered(storedNight) || isUserEntered(night);
  const isRevision =
    !needsConfirmation &&
    night.sourceName === storedNight.sourceName &&
    haveOverlap(night, storedNight);
  const importedNight: Night = {
    id: storedNight.id,
    ...(isRevision ? keepStoredDetails(night, storedNight) : night),
    createdAt: storedNight.createdAt,
  };

  if (haveSameData(importedNight, storedNight)) plan.presentNights.push(storedNight);
  else if (needsConfirmation) plan.conflicts.push({ storedNight, importedNight });
  else if (isRevision || isBetterNight(night, storedNight)) plan.updatedNights.push(importedNight);
  else plan.skippedRecords.push(skipNight(night, getRejectionReason(night, storedNight)));
}

function isUserEntered(night: NightData): boolean {
  return night.source === 'manual' || night.edited === true;
}

/** 0 without measured stages, 1 with their totals, and 2 with a hypnogram as well. */
function getDetailLevel({ stagesEstimated, hypnogram }: NightData): number {
  if (stagesEstimated) return 0;
  return hypnogram ? 2 : 1;
}

/**
 * A revision keeps the vitals that it lacks. It also keeps the stored UTC offsets of unchanged
 * instants, since a source without offsets takes them from wherever the phone is now.
 * One with less detail, such as a vendor's file after a sync, only adds the missing vitals.
 */
function keepStoredDetails(night: NightData, storedNight: Night): NightData {
  if (getDetailLevel(night) < getDetailLevel(storedNight))
    return addMissingVitals(storedNight, night);
  const hasSamePeriod =
    Date.parse(night.bedAt) === Date.parse(storedNight.bedAt) &&
    Date.parse(night.wakeAt) === Date.parse(storedNight.wakeAt);
  const { bedAt, wakeAt } = hasSamePeriod ? storedNight : night;
  return addMissingVitals({ ...night, bedAt, wakeAt }, storedNight);
}

function addMissingVitals(night: NightData, fallbackNight: NightData): NightData {
  return {
    ...night,
    hrAvg: night.hrAvg ?? fallbackNight.hrAvg,
    spo2Avg: night.spo2Avg ?? fallbackNight.spo2Avg,
    spo2Min: night.spo2Min ?? fallbackNight.spo2Min,
  };
}

function haveSameData(first: NightData, second: NightData): boolean {
  return DATA_FIELDS.every((field) => first[field] === second[field]);
}
