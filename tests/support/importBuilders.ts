import { assembleNights } from '@/domain/imports/assembleNights';
import { parseDateTime } from '@/domain/imports/files/dateTimeText';
import { readImportFiles, type ImportFile } from '@/domain/imports/files/readImportFiles';
import type { NightBatch, NightData, SkipReason } from '@/domain/imports/nightBatch';
import type { RecordedInstant } from '@/domain/imports/recordedInstant';
import type { SleepSession, SleepStage, StageInterval } from '@/domain/imports/sleepSession';
import { completeSteps } from '@/domain/imports/steps';

export const STEP_OPTIONS = { yieldToUi: (): Promise<void> => Promise.resolve() };

/** `time` is a date and time, or a clock time in the night that ends on 2026-06-09. */
function buildInstant(time: string): RecordedInstant {
  if (time.length > 5) return parseDateTime(time);
  return parseDateTime(`${time >= '18:00' ? '2026-06-08' : '2026-06-09'} ${time}`);
}

export function buildInterval(stage: SleepStage, start: string, end: string): StageInterval {
  return { stage, startMs: buildInstant(start).epochMs, endMs: buildInstant(end).epochMs };
}

/** Without `overrides`, this is an in-bed sample. */
export function buildSession(
  start: string,
  end: string,
  overrides: Partial<SleepSession> = {},
): SleepSession {
  return { sourceName: 'Watch', start: buildInstant(start), end: buildInstant(end), ...overrides };
}

/** A loose stage sample. */
export function buildSample(
  stage: SleepStage,
  start: string,
  end: string,
  overrides: Partial<SleepSession> = {},
): SleepSession {
  return buildSession(start, end, { intervals: [buildInterval(stage, start, end)], ...overrides });
}

export const WATCH_SAMPLES = [
  buildSample('light', '23:20', '03:00'),
  buildSample('deep', '03:00', '04:20'),
  buildSample('rem', '04:20', '06:00'),
];

export function assembleBatch(...sessions: SleepSession[]): NightBatch {
  return completeSteps(assembleNights(sessions));
}

/** Throws unless `sessions` give exactly one night. */
export function assembleNight(...sessions: SleepSession[]): NightData {
  const { nights } = assembleBatch(...sessions);
  if (!nights[0] || nights.length > 1) throw new Error(`Expected 1 night, got ${nights.length}.`);
  return nights[0];
}

export function buildFile(text: string, overrides: Partial<ImportFile> = {}): ImportFile {
  const readText = (): Promise<string> => Promise.resolve(text);
  return { name: 'export.csv', sizeBytes: text.length, readText, ...overrides };
}

export function readTexts(...texts: string[]): Promise<NightBatch> {
  const files = texts.map((text) => buildFile(text));
  return readImportFiles(files, STEP_OPTIONS);
}

export function listSkipReasons(batch: Pick<NightBatch, 'skippedRecords'>): SkipReason[] {
  return batch.skippedRecords.map((record) => record.reason);
}
