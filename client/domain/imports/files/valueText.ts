import { AmbiguousValueError, InvalidValueError } from './importError';

const MISSING_VALUE_MARKERS = new Set(['', 'none', 'null', 'nan', 'na', 'n/a', '#n/a', '-', '—']);
const BOOLEAN_VALUES = new Map([
  ...['true', 'yes', '1', 'wahr', 'vrai'].map((text) => [text, true] as const),
  ...['false', 'no', '0', 'falsch', 'faux'].map((text) => [text, false] as const),
]);
const MAX_QUOTED_LENGTH = 40;

export function quoteValue(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

export function isMissingValue(text: string): boolean {
  return MISSING_VALUE_MARKERS.has(text.toLowerCase());
}

export function parseBoolean(text: string): boolean {
  const value = BOOLEAN_VALUES.get(text.toLowerCase());
  if (value === undefined) throw new InvalidValueError(`${quoteValue(text)} is not true or false.`);
  return value;
}

/** Reads a non-negative number with a decimal point or a decimal comma. */
export function parseDecimal(text: string): number {
  if (!/^\d{1,9}([.,]\d+)?(E[+-]?0?\d)?$/i.test(text)) {
    throw new InvalidValueError(`${quoteValue(text)} is not a plain number of 0 or more.`);
  }
  return Number(text.replace(',', '.'));
}

/** Like `parseDecimal`, for a value that can reach the thousands, where 7,620 has two readings. */
export function parseLargeDecimal(text: string): number {
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    throw new AmbiguousValueError(
      `the number ${quoteValue(text)} is ambiguous, because its separator can mark thousands or decimals.`,
    );
  }
  return parseDecimal(removeDigitGrouping(text));
}

/** Handles the forms that have one reading: 22 070, 22'070, 22,070.3 and 22.070,3. */
function removeDigitGrouping(text: string): string {
  return text.replace(/^(\d{1,3})(?:[\s'’](?=\d{3}\b)|,(?=\d{3}\.)|\.(?=\d{3},))/, '$1');
}
