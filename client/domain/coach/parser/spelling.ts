import { distance } from 'fastest-levenshtein';

import { appendToGroup } from './phraseIndex';

const MIN_CORRECTABLE_LENGTH = 4;
/** Shorter words have too many real neighbours (beer, bear) to allow a substituted letter. */
const MIN_SUBSTITUTION_LENGTH = 5;
const MIN_TWO_EDIT_LENGTH = 8;

export type SpellingIndex = Map<string, string[]>;

/** Most typos leave one of these parts of a word intact, which narrows the search. */
function getLookupKeys(word: string): string[] {
  const keys = [word.slice(0, 2), `${word.charAt(0)}-${word.slice(-1)}`];
  if (word.length >= MIN_TWO_EDIT_LENGTH) keys.push(`-${word.slice(-5)}`);
  return keys;
}

export function createSpellingIndex(words: Iterable<string>): SpellingIndex {
  const index: SpellingIndex = new Map();
  for (const word of words) {
    if (word.length < MIN_CORRECTABLE_LENGTH) continue;
    for (const key of getLookupKeys(word)) appendToGroup(index, key, word);
  }
  return index;
}

function isTransposition(word: string, candidate: string): boolean {
  let index = 0;
  while (index < word.length && word[index] === candidate[index]) index += 1;
  const swappedPair = word.charAt(index + 1) + word.charAt(index);
  return word.slice(0, index) + swappedPair + word.slice(index + 2) === candidate;
}

/** The Levenshtein distance, except that a swap of adjacent letters is one edit. */
function countEdits(word: string, candidate: string): number {
  const editCount = distance(word, candidate);
  if (editCount !== 2) return editCount;
  return isTransposition(word, candidate) ? 1 : editCount;
}

/** Rejects edits that are more likely to connect two different real words. */
function isPlausibleTypo(word: string, candidate: string, editCount: number): boolean {
  if (editCount > 1) return candidate.length >= MIN_TWO_EDIT_LENGTH && word[0] === candidate[0];
  if (word.length >= MIN_SUBSTITUTION_LENGTH || word.length !== candidate.length) return true;
  return isTransposition(word, candidate);
}

/** The indexed words nearest to `word`. Ties are all returned, so that phrases can choose. */
export function findCorrections(word: string, index: SpellingIndex): string[] {
  if (word.length < MIN_CORRECTABLE_LENGTH) return [];
  let maxEditCount = word.length < MIN_TWO_EDIT_LENGTH ? 1 : 2;
  const corrections = new Set<string>();
  for (const key of getLookupKeys(word)) {
    for (const candidate of index.get(key) ?? []) {
      if (Math.abs(candidate.length - word.length) > maxEditCount) continue;
      const editCount = countEdits(word, candidate);
      if (editCount > maxEditCount || !isPlausibleTypo(word, candidate, editCount)) continue;
      if (editCount < maxEditCount) corrections.clear();
      maxEditCount = editCount;
      corrections.add(candidate);
    }
  }
  return [...corrections];
}
