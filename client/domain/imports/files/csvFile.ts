import type { CsvHeader } from './csvHeader';
import { parseCsv } from './csvParser';
import { CsvRow } from './csvRow';
import { inferDateOrder, type DateOrder } from './dateTimeText';
import { InvalidValueError } from './importError';
import { readImportRecord, type FormatResult, type ImportRecord } from './importRecord';
import { scaleProgress, visitInSteps, type Steps } from '../steps';

export function* readCsvFile(
  fileName: string,
  text: string,
  header: CsvHeader,
): Steps<ImportRecord[]> {
  const rows = yield* scaleProgress(parseCsv(fileName, text, header.delimiter), 0, 0.3);
  const dateOrder = yield* scaleProgress(findDateOrder(rows, header), 0.3, 0.35);

  const records: ImportRecord[] = [];
  const reading = visitInSteps(rows, (cells, index) => {
    if (index <= header.rowIndex || isBlank(cells) || isRepeatedHeader(cells, header)) return;
    const origin = { fileName, sourceName: header.format.sourceName, position: `Row ${index + 1}` };
    records.push(readImportRecord(() => readRow(cells, header, dateOrder), origin));
  });
  yield* scaleProgress(reading, 0.35, 1);
  return records;
}

function readRow(cells: string[], header: CsvHeader, dateOrder?: DateOrder): FormatResult {
  if (!isBlank(cells.slice(header.cells.length))) {
    throw new InvalidValueError('it has more cells than the header.');
  }
  const { columns } = header.format;
  const row = new CsvRow(cells, header.columnIndexes, dateOrder);
  const hasTimes = (row.readText(columns.start) ?? row.readText(columns.end)) !== undefined;
  return hasTimes ? header.format.readRow(row) : { skipReason: 'noSleepTime' };
}

/** The order of day and month, when at least one date proves it and none contradicts it. */
function* findDateOrder(rows: string[][], header: CsvHeader): Steps<DateOrder | undefined> {
  const { start, end } = header.format.columns;
  const provenOrders = new Set<DateOrder>();
  yield* visitInSteps(rows, (cells) => {
    const row = new CsvRow(cells, header.columnIndexes);
    for (const column of [start, end]) {
      const order = inferDateOrder(row.readRawText(column).trim());
      if (order) provenOrders.add(order);
    }
  });
  return provenOrders.size === 1 ? [...provenOrders][0] : undefined;
}

function isBlank(cells: string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}

function isRepeatedHeader(cells: string[], header: CsvHeader): boolean {
  return header.cells.every((name, index) => cells[index] === name);
}
