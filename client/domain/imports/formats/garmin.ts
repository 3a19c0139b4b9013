import { secondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { toSleepTotals } from './reportedTotals';
import { parseDateTime } from '../files/dateTimeText';
import type { FormatResult, JsonFormat } from '../files/importRecord';
import { parseFields } from '../files/parseFields';
import type { RecordedInstant } from '../recordedInstant';

const measurementSchema = z.number().min(0).nullish();

const recordSchema = z.object({
  sleepStartTimestampGMT: z.string().nullish(),
  sleepEndTimestampGMT: z.string().nullish(),
  sleepWindowConfirmationType: z.string().nullish(),
  lightSleepSeconds: measurementSchema,
  deepSleepSeconds: measurementSchema,
  remSleepSeconds: measurementSchema,
  awakeSleepSeconds: measurementSchema,
  awakeCount: measurementSchema,
  spo2SleepSummary: z
    .object({
      averageSPO2: z.number().nullish(),
      lowestSPO2: z.number().nullish(),
      averageHR: z.number().nullish(),
    })
    .nullish(),
});

/** These records have plausible times, which are only the user's usual sleep window. */
const UNCONFIRMED_TYPES = ['OFF_WRIST', 'UNCONFIRMED'];

function readElement(element: unknown): FormatResult {
  const record = parseFields(recordSchema, element);
  const type = record.sleepWindowConfirmationType?.toUpperCase() ?? '';
  if (UNCONFIRMED_TYPES.includes(type)) return { skipReason: 'unconfirmed' };
  if (!record.sleepStartTimestampGMT || !record.sleepEndTimestampGMT) {
    return { skipReason: 'noSleepTime' };
  }

  const period = {
    start: parseGmtTimestamp(record.sleepStartTimestampGMT),
    end: parseGmtTimestamp(record.sleepEndTimestampGMT),
  };
  return {
    session: {
      ...period,
      totals: toSleepTotals(period, {
        lightMin: toMinutes(record.lightSleepSeconds),
        deepMin: toMinutes(record.deepSleepSeconds),
        // Older watches omit REM or write 0.
        remMin: toMinutes(record.remSleepSeconds) ?? 0,
        awakeMin: toMinutes(record.awakeSleepSeconds),
        isRemOptional: true,
      }),
      awakenings: record.awakeCount ?? undefined,
      hrAvg: record.spo2SleepSummary?.averageHR ?? undefined,
      spo2Avg: record.spo2SleepSummary?.averageSPO2 ?? undefined,
      spo2Min: record.spo2SleepSummary?.lowestSPO2 ?? undefined,
    },
  };
}

/** The text is UTC without a "Z". It says nothing about where the user slept. */
function parseGmtTimestamp(text: string): RecordedInstant {
  return { epochMs: parseDateTime(text, { defaultOffsetMin: 0 }).epochMs };
}

function toMinutes(seconds?: number | null): number | undefined {
  return typeof seconds === 'number' ? seconds / secondsInMinute : undefined;
}

export const garminFormat: JsonFormat = {
  sourceName: 'Garmin',
  // A record of a day without the watch has only "retro".
  signatureKeys: ['sleepStartTimestampGMT', 'retro'],
  readElement,
};
