import { ImportError } from './importError';
import { readImportRecord, type ImportRecord, type JsonFormat } from './importRecord';
import { fitbitFormat } from '../formats/fitbit';
import { garminFormat } from '../formats/garmin';
import { visitInSteps, type Steps } from '../steps';

const FORMATS = [fitbitFormat, garminFormat];
/** Only this much is searched, so that a large file of another kind is refused without parsing. */
const SEARCHED_LENGTH = 16_384;

export function findJsonFormat(text: string): JsonFormat | undefined {
  const head = text.slice(0, SEARCHED_LENGTH).trimStart();
  if (!head.startsWith('[')) return undefined;
  return FORMATS.find((format) =>
    format.signatureKeys.some((key) => new RegExp(`"${key}"\\s*:`).test(head)),
  );
}

export function* readJsonFile(
  fileName: string,
  text: string,
  { sourceName, readElement }: JsonFormat,
): Steps<ImportRecord[]> {
  const records: ImportRecord[] = [];
  yield* visitInSteps(parseArray(fileName, text), (element, index) => {
    const origin = { fileName, sourceName, position: `Record ${index + 1}` };
    records.push(readImportRecord(() => readElement(element), origin));
  });
  return records;
}

/** `text` starts with a bracket, so it is an array if it is JSON at all. */
function parseArray(fileName: string, text: string): unknown[] {
  try {
    return JSON.parse(text) as unknown[];
  } catch {
    throw new ImportError('damaged', fileName);
  }
}
