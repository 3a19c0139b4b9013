import { previewCsv } from './csvParser';
import type { Column, CsvFormat } from './csvRow';
import { duskwellFormat } from '../formats/duskwell';
import { ouraFormat } from '../formats/oura';
import { sleepCycleFormat } from '../formats/sleepCycle';
import { whoopFormat } from '../formats/whoop';
import { withingsFormat } from '../formats/withings';

export interface CsvHeader {
  format: CsvFormat;
  delimiter: string;
  rowIndex: number;
  cells: string[];
  columnIndexes: Map<Column, number>;
}

const FORMATS = [duskwellFormat, ouraFormat, whoopFormat, withingsFormat, sleepCycleFormat];
const DELIMITERS = [',', ';', '\t', '|'];
/** Title rows and blank rows may precede the header. */
const SEARCHED_ROW_COUNT = 20;

/** Finds the first row that, with some delimiter, has the required columns of a format. */
export function findCsvHeader(text: string): CsvHeader | null {
  for (const delimiter of DELIMITERS) {
    for (const [rowIndex, cells] of previewCsv(text, delimiter, SEARCHED_ROW_COUNT).entries()) {
      if (cells.length < 2) continue;
      const names = cells.map(normalizeName);
      for (const format of FORMATS) {
        const columnIndexes = matchColumns(format, names);
        if (columnIndexes) return { format, delimiter, rowIndex, cells, columnIndexes };
      }
    }
  }
  return null;
}

function matchColumns(format: CsvFormat, names: string[]): Map<Column, number> | null {
  function findIndex(column: Column): number {
    const aliases = column.map(normalizeName);
    return names.findIndex((name) => aliases.includes(name));
  }

  const requiredColumns = [format.columns.start, format.columns.end, ...format.requiredColumns];
  if (requiredColumns.some((column) => findIndex(column) === -1)) return null;
  return new Map(Object.values(format.columns).map((column) => [column, findIndex(column)]));
}

/** Ignores case, spacing and punctuation, so that "Bedtime Start " equals "bedtime_start". */
function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}
