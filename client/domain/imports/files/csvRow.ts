import { secondsInMinute } from 'date-fns/constants';

import { parseDateTime, type DateOrder } from './dateTimeText';
import { InvalidValueError } from './importError';
import type { FormatResult } from './importRecord';
import { isMissingValue, parseBoolean, parseDecimal, parseLargeDecimal } from './valueText';
import type { RecordedInstant } from '../recordedInstant';

/** The names that a column has in different layouts and languages. */
export type Column = readonly string[];

export interface CsvFormat {
  sourceName: string;
  columns: Record<string, Column> & { start: Column; end: Column };
  /** With `start` and `end`, these identify the format's header row. */
  requiredColumns: Column[];
  readRow: (row: CsvRow) => FormatResult;
}

/** Typed access to one row. A blank cell and a column that the file lacks are both undefined. */
export class CsvRow {
  constructor(
    private readonly cells: string[],
    private readonly columnIndexes: ReadonlyMap<Column, number>,
    private readonly dateOrder?: DateOrder,
  ) {}

  readRawText(column: Column): string {
    return this.cells[this.columnIndexes.get(column) ?? -1] ?? '';
  }

  readText(column: Column): string | undefined {
    const text = this.readRawText(column).trim();
    return isMissingValue(text) ? undefined : text;
  }

  readValue<Value>(column: Column, parse: (text: string) => Value): Value | undefined {
    const text = this.readText(column);
    return text === undefined ? undefined : parse(text);
  }

  readBoolean(column: Column): boolean | undefined {
    return this.readValue(column, parseBoolean);
  }

  readNumber(column: Column): number | undefined {
    return this.readValue(column, parseDecimal);
  }

  readSecondsAsMinutes(column: Column): number | undefined {
    return this.readValue(column, (text) => parseLargeDecimal(text) / secondsInMinute);
  }

  /** Throws for a blank cell, since every record needs its two times. */
  readInstant(column: Column, defaultOffsetMin?: number): RecordedInstant {
    const text = this.readText(column);
    if (text === undefined) throw new InvalidValueError('the bedtime or wake time is missing.');
    return parseDateTime(text, { dateOrder: this.dateOrder, defaultOffsetMin });
  }
}
