import { toSleepTotals } from './reportedTotals';
import type { CsvFormat, CsvRow } from '../files/csvRow';
import { parseUtcOffset } from '../files/dateTimeText';
import type { FormatResult } from '../files/importRecord';

/** In English and German. `nap` is only in the sleeps file, and the vitals only in cycles. */
const COLUMNS = {
  start: ['Sleep onset', 'Beginn des Schlafs'],
  end: ['Wake onset', 'Beginn des Aufwachens'],
  utcOffset: ['Cycle timezone', 'Zeitzone des Zyklus'],
  light: ['Light sleep duration (min)', 'Dauer des Leichtschlafs (Min.)'],
  deep: ['Deep (SWS) duration (min)', 'Dauer des Tiefschlafs (Min.)'],
  rem: ['REM duration (min)', 'Dauer des REM-Schlafs (Min.)'],
  sleep: ['Asleep duration (min)', 'Schlafdauer (Min.)'],
  nap: ['Nap', 'Nickerchen'],
  // "Average HR" covers the whole day. The resting rate is measured during sleep.
  heartRate: ['Resting heart rate (bpm)', 'Ruheherzfrequenz (Schläge pro Minute)'],
  oxygen: ['Blood oxygen %', 'Blutsauerstoff %'],
};

function readRow(row: CsvRow): FormatResult {
  const utcOffsetMin = row.readValue(COLUMNS.utcOffset, parseUtcOffset);
  const period = {
    start: row.readInstant(COLUMNS.start, utcOffsetMin),
    end: row.readInstant(COLUMNS.end, utcOffsetMin),
  };
  return {
    session: {
      ...period,
      isNap: row.readBoolean(COLUMNS.nap),
      totals: toSleepTotals(period, {
        lightMin: row.readNumber(COLUMNS.light),
        deepMin: row.readNumber(COLUMNS.deep),
        remMin: row.readNumber(COLUMNS.rem),
        sleepMin: row.readNumber(COLUMNS.sleep),
      }),
      hrAvg: row.readNumber(COLUMNS.heartRate),
      spo2Avg: row.readNumber(COLUMNS.oxygen),
    },
  };
}

export const whoopFormat: CsvFormat = {
  sourceName: 'WHOOP',
  columns: COLUMNS,
  requiredColumns: [[...COLUMNS.sleep, ...COLUMNS.light]],
  readRow,
};
