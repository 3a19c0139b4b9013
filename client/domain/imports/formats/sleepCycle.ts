import type { CsvFormat, CsvRow } from '../files/csvRow';
import type { FormatResult } from '../files/importRecord';
import { getDurationMinutes } from '../sleepSession';

/** "Heart rate" is left out, because the app takes it after the user wakes. */
const COLUMNS = {
  start: ['Start', 'Went to bed'],
  end: ['End', 'Woke up'],
  sleep: ['Time asleep (seconds)'],
  latency: ['Asleep after (seconds)', 'Time before sleep (seconds)'],
  snoring: ['Did snore'],
};

const ESTIMATED_LATENCY_MIN = 15;

function readRow(row: CsvRow): FormatResult {
  const start = row.readInstant(COLUMNS.start);
  const end = row.readInstant(COLUMNS.end);
  const timeInBedMin = getDurationMinutes({ start, end });
  const sleepMin = row.readSecondsAsMinutes(COLUMNS.sleep);
  const sleep =
    sleepMin === undefined
      ? {
          totals: { sleepMin: timeInBedMin - ESTIMATED_LATENCY_MIN },
          latencyMin: ESTIMATED_LATENCY_MIN,
          awakenings: 0,
        }
      : { totals: { sleepMin }, latencyMin: row.readSecondsAsMinutes(COLUMNS.latency) };
  return { session: { start, end, ...sleep, snoring: row.readBoolean(COLUMNS.snoring) } };
}

export const sleepCycleFormat: CsvFormat = {
  sourceName: 'Sleep Cycle',
  columns: COLUMNS,
  requiredColumns: [['Sleep quality', 'Time in bed', 'Time in bed (seconds)', ...COLUMNS.sleep]],
  readRow,
};
