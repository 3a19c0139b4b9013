import { nightSchema, type Night } from '../nights/night';
import type { TimeInBedError } from '../nights/sleepPeriod';
import type { CalendarDate } from '../time/calendarDate';

/** A night that is not stored yet. `planImport` assigns the two remaining fields. */
export type NightData = Omit<Night, 'id' | 'createdAt'>;
export const nightDataSchema = nightSchema.omit({ id: true, createdAt: true });

export type SkipReason =
  | TimeInBedError
  | 'nap'
  | 'noSleepTime'
  | 'unconfirmed'
  | 'invalidRecord'
  | 'inconsistentDurations'
  | 'duplicate'
  | 'otherSource'
  | 'shorterSleep'
  | 'futureDate'
  | 'deletedByUser';

export interface SkippedRecord {
  reason: SkipReason;
  sourceName?: string;
  /** The wake date, when the record has one. */
  date?: CalendarDate;
  /** For `invalidRecord`: which value was rejected, in the user's words. */
  detail?: string;
}

export interface NightBatch {
  /** At most one per date, oldest first. */
  nights: NightData[];
  skippedRecords: SkippedRecord[];
}

export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  timeInBedTooShort: 'Under an hour in bed',
  timeInBedTooLong: 'Over 16 hours in bed',
  nap: 'A nap',
  noSleepTime: 'No sleep was recorded',
  unconfirmed: 'The tracker did not count it as sleep',
  invalidRecord: 'A value could not be read',
  inconsistentDurations: 'The sleep time does not fit the time in bed',
  duplicate: 'Recorded twice',
  otherSource: 'Another tracker has a fuller record of that night',
  shorterSleep: 'A longer sleep ended on the same day',
  futureDate: 'That night has not happened yet',
  deletedByUser: 'You deleted that night',
};

export function skipNight(night: NightData, reason: SkipReason): SkippedRecord {
  return { reason, sourceName: night.sourceName, date: night.date };
}
