import { AmbiguousValueError, ImportError, InvalidValueError } from './importError';
import type { NightData, SkippedRecord, SkipReason } from '../nightBatch';
import type { SleepSession } from '../sleepSession';

/** What a format makes of one CSV row or JSON element. Only Duskwell's CSV holds whole nights. */
export type FormatResult =
  { session: Omit<SleepSession, 'sourceName'> } | { night: NightData } | { skipReason: SkipReason };

/** A file that holds an array of records. */
export interface JsonFormat {
  sourceName: string;
  /** Any one of these keys near the start of a file identifies the format. */
  signatureKeys: string[];
  readElement: (element: unknown) => FormatResult;
}

export type ImportRecord =
  { session: SleepSession } | { night: NightData } | { skippedRecord: SkippedRecord };

interface RecordOrigin {
  fileName: string;
  sourceName: string;
  /** "Row 12" or "Record 3". */
  position: string;
}

/** Calls `read`. An invalid value skips the record, and an ambiguous one refuses the file. */
export function readImportRecord(
  read: () => FormatResult,
  { fileName, sourceName, position }: RecordOrigin,
): ImportRecord {
  try {
    const result = read();
    if ('session' in result) return { session: { sourceName, ...result.session } };
    if ('night' in result) return result;
    return { skippedRecord: { reason: result.skipReason, sourceName } };
  } catch (error) {
    if (error instanceof AmbiguousValueError) {
      throw new ImportError('ambiguousValue', fileName, `${position}: ${error.message}`);
    }
    if (!(error instanceof InvalidValueError)) throw error;
    const detail = `${position}: ${error.message}`;
    return { skippedRecord: { reason: 'invalidRecord', sourceName, detail } };
  }
}
