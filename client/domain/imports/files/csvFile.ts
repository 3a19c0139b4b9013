import type { CsvHeader } from './csvHeader';
import { parseCsv } from './csvParser';
import { CsvRow, type CsvFormat } from './csvRow';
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
    const record = readImportRecord(() => {
      checkCellCount(rows, index, header);
      return readRow(new CsvRow(cells, header.columnIndexes, dateOrder), header.format);
    }, origin);
    records.push(record);
  });
  yield* scaleProgress(reading, 0.35, 1);
  return records;
}

/** A row with extra cells has shifted values, and a row that is cut off may end in half a number. */
function checkCellCount(rows: string[][], index: number, header: CsvHeader): void {
  const cells = rows[index] ?? [];
  if (!isBlank(cells.slice(header.cells.length))) {
    throw new InvalidValueError('it has more cells than the header.');
  }
  const lacksLineEnd = index === rows.length - 1;
  const previousCellCount = index - 1 > header.rowIndex ? (rows[index - 1]?.length ?? 0) : 0;
  if (lacksLineEnd && cells.length < previousCellCount) {
    throw new InvalidValueError('it is cut off.');
  }
}

function readRow(row: CsvRow, format: CsvFormat): FormatResult {
  const timeText = row.readText(format.columns.start) ?? row.readText(format.columns.end);
  return timeText === undefined ? { skipReason: 'noSleepTime' } : format.readRow(row);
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
