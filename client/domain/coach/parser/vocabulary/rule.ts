import type { Topic } from '@shared/coach/question';

/**
 * Phrases separated by commas or line breaks. Words match by stem, after the replacements in
 * `wordForms.ts` ("can't" is written `can not`, and `sleep` also matches "slept").
 *
 * - `a|b` matches either word.
 * - `a?` and `a|b?` are optional. The first term of a phrase is always required.
 * - `~` skips up to `MAX_GAP_LENGTH` words.
 * - `<number>` matches any number, and `<many>` one of at least `MIN_MANY_VALUE`.
 * - `<start>` and `<end>` match the boundaries of the text.
 * - `<boundary>` matches the end of the text, or the first word after punctuation.
 */
type PhraseList = string;

export const MAX_GAP_LENGTH = 4;
export const MIN_MANY_VALUE = 5;
export const CLAUSE_END = '<boundary>|i|and|but';

export interface Rule {
  /** Sufficient alone. */
  phrases?: PhraseList;
  /** Ambiguous wording, which ranks after `phrases` and counts only in `context`. */
  hints?: PhraseList;
  /** Must match somewhere in the text. By default, hints count unless the text is off-topic. */
  context?: Rule;
  /** A phrase or hint that shares a word with one of these does not count. */
  exceptions?: PhraseList;
}

export type TopicRules = Partial<Record<Topic, Rule>>;

export function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** Converts whitespace-separated `words` to one phrase term that matches any of them. */
export function joinAlternatives(words: string): string {
  return splitWords(words).join('|');
}
