import { toSleepTotals } from './reportedTotals';
import type { CsvFormat, CsvRow } from '../files/csvRow';
import type { FormatResult } from '../files/importRecord';

/** The trends layout names a column first, and the sessions layout second where it differs. */
const COLUMNS = {
  start: ['Bedtime Start'],
  end: ['Bedtime End'],
  light: ['Light Sleep Duration'],
  deep: ['Deep Sleep Duration'],
  rem: ['REM Sleep Duration'],
  sleep: ['Total Sleep Duration'],
  awake: ['Awake Time'],
  latency: ['Sleep Latency', 'latency'],
  heartRate: ['Average Resting Heart Rate', 'average_heart_rate'],
  type: ['type'],
};

const NAP_TYPES = ['late_nap', 'rest'];

function readRow(row: CsvRow): FormatResult {
  const type = row.readText(COLUMNS.type)?.toLowerCase() ?? '';
  if (type === 'deleted') return { skipReason: 'unconfirmed' };
  const period = { start: row.readInstant(COLUMNS.start), end: row.readInstant(COLUMNS.end) };
  return {
    session: {
      ...period,
      isNap: NAP_TYPES.includes(type),
      totals: toSleepTotals(period, {
        lightMin: row.readSecondsAsMinutes(COLUMNS.light),
        deepMin: row.readSecondsAsMinutes(COLUMNS.deep),
        remMin: row.readSecondsAsMinutes(COLUMNS.rem),
        sleepMin: row.readSecondsAsMinutes(COLUMNS.sleep),
        awakeMin: row.readSecondsAsMinutes(COLUMNS.awake),
      }),
      latencyMin: row.readSecondsAsMinutes(COLUMNS.latency),
      hrAvg: row.readNumber(COLUMNS.heartRate),
    },
  };
}

export const ouraFormat: CsvFormat = {
  sourceName: 'Oura',
  columns: COLUMNS,
  // A trends export has only the columns that the user selected.
  requiredColumns: [[...COLUMNS.sleep, ...COLUMNS.light]],
  readRow,
};
