import { readCsvFile } from './csvFile';
import { findCsvHeader } from './csvHeader';
import { ImportError } from './importError';
import type { ImportRecord } from './importRecord';
import { findJsonFormat, readJsonFile } from './jsonFile';
import { assembleNights } from '../assembleNights';
import { skipNight, type NightBatch, type NightData, type SkippedRecord } from '../nightBatch';
import { compareDates, getRejectionReason } from '../nightRanking';
import type { SleepSession } from '../sleepSession';
import { runSteps, scaleProgress, visitInSteps, type StepOptions, type Steps } from '../steps';

export interface ImportFile {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8. It is not called for a file that its name or size rules out. */
  readText: () => Promise<string>;
}

interface TextFile {
  name: string;
  text: string;
}

const MAX_FILE_SIZE_MB = 50;
const BYTES_PER_MB = 1_000_000;
const ZIP_SIGNATURE = 'PK\u0003\u0004';
/** The share of the progress bar for reading. Assembling takes the rest. */
const READING_SHARE = 0.6;

/**
 * Recognises each file by its content and assembles the nights of all of them together.
 * Rejects with an `ImportError` when any file is unusable.
 */
export async function readImportFiles(
  files: ImportFile[],
  options?: StepOptions,
): Promise<NightBatch> {
  files.forEach(checkNameAndSize);
  const textFiles: TextFile[] = [];
  for (const file of files) textFiles.push(await loadText(file));
  return runSteps(readNights(textFiles), options);
}

function checkNameAndSize({ name, sizeBytes }: ImportFile): void {
  if (name.toLowerCase().endsWith('.zip')) throw new ImportError('archive', name);
  if (sizeBytes > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    throw new ImportError('tooLarge', name, `${MAX_FILE_SIZE_MB} MB`);
  }
}

async function loadText({ name, readText }: ImportFile): Promise<TextFile> {
  const content = await readText().catch(() => {
    throw new ImportError('unreadable', name);
  });
  if (content.startsWith(ZIP_SIGNATURE)) throw new ImportError('archive', name);
  if (content.trim() === '') throw new ImportError('empty', name);
  return { name, text: content.startsWith('\uFEFF') ? content.slice(1) : content };
}

function* readNights(files: TextFile[]): Steps<NightBatch> {
  const sessions: SleepSession[] = [];
  const exportedNights: NightData[] = [];
  const skippedRecords: SkippedRecord[] = [];

  const fileShare = READING_SHARE / files.length;
  for (const [index, file] of files.entries()) {
    const reading = scaleProgress(readRecords(file), index * fileShare, (index + 1) * fileShare);
    for (const record of yield* reading) {
      if ('session' in record) sessions.push(record.session);
      else if ('night' in record) exportedNights.push(record.night);
      else skippedRecords.push(record.skippedRecord);
    }
  }
  // One file without records is normal in an export that has a file for each month.
  const recordCount = sessions.length + exportedNights.length + skippedRecords.length;
  if (files[0] && recordCount === 0) throw new ImportError('empty', files[0].name);

  const assembled = yield* scaleProgress(assembleNights(sessions), READING_SHARE, 0.95);
  // Nights from Duskwell's own export come first, because they hold the user's edits.
  const candidates = [...exportedNights, ...assembled.nights];
  const unique = yield* scaleProgress(keepFirstPerDate(candidates), 0.95, 1);
  return {
    nights: unique.nights,
    skippedRecords: [...skippedRecords, ...assembled.skippedRecords, ...unique.skippedRecords],
  };
}

function* readRecords(file: TextFile): Steps<ImportRecord[]> {
  if (file.text.trim() === '[]') return [];
  const records = yield* selectReader(file);
  const skippedRecords = records.flatMap((record) =>
    'skippedRecord' in record ? record.skippedRecord : [],
  );
  if (skippedRecords.length === records.length) {
    const detail = skippedRecords.find((record) => record.detail)?.detail;
    if (detail) throw new ImportError('invalidValues', file.name, detail);
  }
  return records;
}

function selectReader({ name, text }: TextFile): Steps<ImportRecord[]> {
  const jsonFormat = findJsonFormat(text);
  if (jsonFormat) return readJsonFile(name, text, jsonFormat);
  const csvHeader = findCsvHeader(text);
  if (csvHeader) return readCsvFile(name, text, csvHeader);
  throw new ImportError('unknownFormat', name);
}

function* keepFirstPerDate(candidates: NightData[]): Steps<NightBatch> {
  const nightsByDate = new Map<string, NightData>();
  const skippedRecords: SkippedRecord[] = [];
  yield* visitInSteps(candidates, (night) => {
    const kept = nightsByDate.get(night.date);
    if (kept) skippedRecords.push(skipNight(night, getRejectionReason(night, kept)));
    else nightsByDate.set(night.date, night);
  });
  return { nights: [...nightsByDate.values()].sort(compareDates), skippedRecords };
}
