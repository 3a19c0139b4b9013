import { FORMULA_ESCAPE, NIGHT_COLUMNS } from '../../export/nightColumns';
import { computeEfficiency, getSleepMinutes, getTimeInBedMinutes } from '../../nights/night';
import { computeScore } from '../../nights/score';
import { findTimeInBedError } from '../../nights/sleepPeriod';
import { getElapsedMinutes, getRecordedDate } from '../../time/timestamp';
import type { CsvFormat, CsvRow } from '../files/csvRow';
import type { FormatResult } from '../files/importRecord';
import { parseFields } from '../files/parseFields';
import { nightDataSchema } from '../nightBatch';
import { toRecordedTimestamp } from '../recordedInstant';
import { ROUNDING_TOLERANCE_MIN } from '../sessionGroups';

const COLUMNS = { ...NIGHT_COLUMNS, start: NIGHT_COLUMNS.bedAt, end: NIGHT_COLUMNS.wakeAt };

/** The date, the score and the efficiency are derived again, not read. */
const fieldsSchema = nightDataSchema.omit({ date: true, score: true, efficiency: true });

function readRow(row: CsvRow): FormatResult {
  const fields = parseFields(fieldsSchema, {
    bedAt: toRecordedTimestamp(row.readInstant(COLUMNS.bedAt)),
    wakeAt: toRecordedTimestamp(row.readInstant(COLUMNS.wakeAt)),
    latencyMin: row.readNumber(COLUMNS.latencyMin),
    awakenings: row.readNumber(COLUMNS.awakenings),
    restfulness: row.readNumber(COLUMNS.restfulness) ?? null,
    snoring: row.readBoolean(COLUMNS.snoring) ?? null,
    racingHeart: row.readBoolean(COLUMNS.racingHeart) ?? null,
    awakeMin: row.readNumber(COLUMNS.awakeMin),
    lightMin: row.readNumber(COLUMNS.lightMin),
    deepMin: row.readNumber(COLUMNS.deepMin),
    remMin: row.readNumber(COLUMNS.remMin),
    stagesEstimated: row.readBoolean(COLUMNS.stagesEstimated),
    hrAvg: row.readNumber(COLUMNS.hrAvg) ?? null,
    spo2Avg: row.readNumber(COLUMNS.spo2Avg) ?? null,
    spo2Min: row.readNumber(COLUMNS.spo2Min) ?? null,
    hrEstimated: row.readBoolean(COLUMNS.hrEstimated),
    source: row.readText(COLUMNS.source)?.toLowerCase(),
    sourceName: unescapeText(row.readRawText(COLUMNS.sourceName).trim()) || undefined,
    hypnogram: row.readText(COLUMNS.hypnogram)?.toUpperCase(),
    edited: row.readBoolean(COLUMNS.edited),
  });

  const timeInBedMin = getTimeInBedMinutes(fields);
  const timeInBedError = findTimeInBedError(timeInBedMin);
  if (timeInBedError) return { skipReason: timeInBedError };
  if (getSleepMinutes(fields) < 1) return { skipReason: 'noSleepTime' };
  const elapsedMin = getElapsedMinutes(fields.bedAt, fields.wakeAt);
  if (Math.abs(elapsedMin - timeInBedMin) > ROUNDING_TOLERANCE_MIN) {
    return { skipReason: 'inconsistentDurations' };
  }

  return {
    night: {
      date: getRecordedDate(fields.wakeAt),
      ...fields,
      score: computeScore(fields),
      efficiency: computeEfficiency(fields),
    },
  };
}

function unescapeText(text: string): string {
  return text.startsWith(FORMULA_ESCAPE) ? text.slice(FORMULA_ESCAPE.length) : text;
}

export const duskwellFormat: CsvFormat = {
  sourceName: 'Duskwell',
  columns: COLUMNS,
  requiredColumns: [COLUMNS.lightMin, COLUMNS.stagesEstimated, COLUMNS.source],
  readRow,
};
