import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';
import { z } from 'zod';

import { toSleepTotals } from './reportedTotals';
import { parseDateTime } from '../files/dateTimeText';
import { InvalidValueError } from '../files/importError';
import type { FormatResult, JsonFormat } from '../files/importRecord';
import { parseFields } from '../files/parseFields';
import type { SleepStage, StageInterval } from '../sleepSession';

/** `stages` logs use the first four levels, and `classic` logs the next three. */
const STAGES_BY_LEVEL = new Map<unknown, SleepStage>([
  ['wake', 'awake'],
  ['light', 'light'],
  ['deep', 'deep'],
  ['rem', 'rem'],
  ['awake', 'awake'],
  ['restless', 'awake'],
  ['asleep', 'asleep'],
  ['unknown', 'awake'],
]);

const stageSummarySchema = z.object({ minutes: z.number().min(0) }).nullish();

const logSchema = z.object({
  startTime: z.string(),
  endTime: z.string(),
  minutesAsleep: z.number().min(0).nullish(),
  minutesToFallAsleep: z.number().min(0).nullish(),
  mainSleep: z.boolean().nullish(),
  levels: z
    .object({
      summary: z
        .object({ light: stageSummarySchema, deep: stageSummarySchema, rem: stageSummarySchema })
        .nullish(),
      // Ten years hold over 100,000 entries, which `readIntervals` checks faster than a schema.
      data: z.custom<(LevelEntry | null)[]>(Array.isArray).nullish(),
    })
    .nullish(),
});

interface LevelEntry {
  dateTime?: unknown;
  level?: unknown;
  seconds?: unknown;
}

function readElement(element: unknown): FormatResult {
  const log = parseFields(logSchema, element);
  const summary = log.levels?.summary;
  const period = { start: parseDateTime(log.startTime), end: parseDateTime(log.endTime) };
  return {
    session: {
      ...period,
      isNap: log.mainSleep === false,
      intervals: readIntervals(log.levels?.data ?? []),
      // Unlike the intervals, the summary subtracts the brief wakes of `levels.shortData`.
      totals: toSleepTotals(period, {
        lightMin: summary?.light?.minutes,
        deepMin: summary?.deep?.minutes,
        remMin: summary?.rem?.minutes,
        sleepMin: log.minutesAsleep ?? undefined,
      }),
      latencyMin: log.minutesToFallAsleep ?? undefined,
    },
  };
}

function readIntervals(entries: (LevelEntry | null)[]): StageInterval[] {
  let previousEndMs = NaN;
  return entries.map((entry) => {
    const stage = STAGES_BY_LEVEL.get(entry?.level);
    const clockMs = typeof entry?.dateTime === 'string' ? Date.parse(entry.dateTime) : NaN;
    if (!stage || Number.isNaN(clockMs) || typeof entry?.seconds !== 'number') {
      throw new InvalidValueError('“levels.data” has an entry that is not valid.');
    }
    // When clocks go back, a time in the repeated hour parses as its first occurrence.
    const startMs = previousEndMs - clockMs === millisecondsInHour ? previousEndMs : clockMs;
    previousEndMs = startMs + entry.seconds * millisecondsInSecond;
    return { stage, startMs, endMs: previousEndMs };
  });
}

export const fitbitFormat: JsonFormat = {
  sourceName: 'Fitbit',
  signatureKeys: ['dateOfSleep', 'minutesAsleep'],
  readElement,
};
