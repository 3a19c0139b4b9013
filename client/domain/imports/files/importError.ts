export type ImportErrorCode =
  | 'tooLarge'
  | 'archive'
  | 'unreadable'
  | 'empty'
  | 'unknownFormat'
  | 'damaged'
  | 'ambiguousValue'
  | 'invalidValues';

/** The whole import is refused. `message` is for the user and names the cause and the fix. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;

  constructor(code: ImportErrorCode, fileName: string, detail = '') {
    super(`${fileName} ${describeCause(code, detail)}`);
    this.name = 'ImportError';
    this.code = code;
  }
}

/** One record is skipped. `message` is for the user and names the value. */
export class InvalidValueError extends Error {}

/** A value has two readings, so the file is refused. `message` is for the user. */
export class AmbiguousValueError extends Error {}

function describeCause(code: ImportErrorCode, detail: string): string {
  switch (code) {
    case 'tooLarge':
      return `is larger than ${detail}. Choose only the sleep file, or export a shorter period.`;
    case 'archive':
      return 'is a ZIP archive. Unzip it, then choose the sleep files inside.';
    case 'unreadable':
      return 'could not be opened as text. Choose a CSV or JSON file that is saved on this phone.';
    case 'empty':
      return 'is empty: it has no sleep records. Export your data again.';
    case 'unknownFormat':
      return 'is not a sleep export that Duskwell recognises. Choose the original CSV or JSON file (UTF-8) from Oura, WHOOP, Fitbit, Garmin, Withings, Sleep Cycle or Duskwell.';
    case 'damaged':
      return 'is damaged or cut off. Export your data again.';
    case 'ambiguousValue':
    case 'invalidValues':
      return `could not be imported. ${detail} Choose the original export, not a copy saved by a spreadsheet.`;
  }
}
