import Papa from 'papaparse';

import { ImportError } from './importError';
import type { Steps } from '../steps';

const CHUNK_LENGTH = 16_384;
/** Far above any real row. Without a limit, an unclosed quote would be parsed again and again. */
const MAX_ROW_LENGTH = 262_144;

/** Sleep Cycle ends its lines with CR or with CR CR LF, and edited files mix line ends. */
function normalizeLineEnds(text: string): string {
  return text.includes('\r') ? text.replace(/\r\r?\n|\r/g, '\n') : text;
}

/** The first `rowCount` rows, as far as they lie in the first chunk of `text`. */
export function previewCsv(text: string, delimiter: string, rowCount: number): string[][] {
  const head = normalizeLineEnds(text.slice(0, CHUNK_LENGTH));
  return Papa.parse<string[]>(head, { delimiter, newline: '\n', preview: rowCount }).data;
}

/** Parses one chunk of `text` per step. Blank rows are kept, so an index gives a row number. */
export function* parseCsv(fileName: string, text: string, delimiter: string): Steps<string[][]> {
  const rows: string[][] = [];
  let unfinishedRow = '';
  let chunkStart = 0;

  while (chunkStart < text.length) {
    const chunkEnd = findChunkEnd(text, chunkStart);
    const chunk = unfinishedRow + normalizeLineEnds(text.slice(chunkStart, chunkEnd));
    const results: Papa.ParseStepResult<string[]>[] = [];
    Papa.parse<string[]>(chunk, { delimiter, newline: '\n', step: (row) => results.push(row) });

    if (chunkEnd < text.length) {
      results.pop();
      unfinishedRow = chunk.slice(results[results.length - 1]?.meta.cursor ?? 0);
    }
    const hasBrokenQuotes = results.some((result) => result.errors.length > 0);
    if (hasBrokenQuotes || unfinishedRow.length > MAX_ROW_LENGTH) {
      throw new ImportError('damaged', fileName);
    }

    for (const result of results) rows.push(result.data);
    chunkStart = chunkEnd;
    yield Math.min(chunkEnd / text.length, 1);
  }
  return rows;
}

/** A chunk never ends inside a line end, which would then count as two. */
function findChunkEnd(text: string, chunkStart: number): number {
  let chunkEnd = chunkStart + CHUNK_LENGTH;
  while (text[chunkEnd - 1] === '\r') chunkEnd += 1;
  return chunkEnd;
}
