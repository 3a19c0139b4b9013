import { toSleepTotals } from './reportedTotals';
import type { CsvFormat, CsvRow } from '../files/csvRow';
import type { FormatResult } from '../files/importRecord';

/** In English, German and French. */
const COLUMNS = {
  start: ['from', 'von', 'Début'],
  end: ['to', 'bis', 'Fin'],
  light: ['light (s)', 'leicht (s)', 'léger (s)'],
  deep: ['deep (s)', 'tief (s)', 'profond (s)'],
  rem: ['rem (s)'],
  awake: ['awake (s)', 'wach (s)', 'éveillé (s)'],
  awakenings: ['wake up', 'Aufwachen', 'Réveils'],
  latency: ['Duration to sleep (s)', 'Dauer des Schlafs (s)', "Durée d'endormissement (s)"],
  snoring: ['Snoring (s)', 'Schnarchen (s)'],
  heartRate: [
    'Average heart rate',
    'Durchschnittliche Herzfrequenz',
    'Fréquence cardiaque moyenne',
    'Rythme cardiaque moyen',
  ],
};

function readRow(row: CsvRow): FormatResult {
  const period = { start: row.readInstant(COLUMNS.start), end: row.readInstant(COLUMNS.end) };
  return {
    session: {
      ...period,
      totals: toSleepTotals(period, {
        lightMin: row.readSecondsAsMinutes(COLUMNS.light),
        deepMin: row.readSecondsAsMinutes(COLUMNS.deep),
        remMin: row.readSecondsAsMinutes(COLUMNS.rem),
        awakeMin: row.readSecondsAsMinutes(COLUMNS.awake),
        isRemOptional: true,
      }),
      latencyMin: row.readSecondsAsMinutes(COLUMNS.latency),
      awakenings: row.readNumber(COLUMNS.awakenings),
      // A device without a microphone writes 0, so 0 does not mean "no snoring".
      snoring: row.readSecondsAsMinutes(COLUMNS.snoring) ? true : undefined,
      hrAvg: row.readNumber(COLUMNS.heartRate),
    },
  };
}

export const withingsFormat: CsvFormat = {
  sourceName: 'Withings',
  columns: COLUMNS,
  requiredColumns: [COLUMNS.light, COLUMNS.deep],
  readRow,
};
