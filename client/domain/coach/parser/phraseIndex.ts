import { stemWord } from './stemWord';
import { MAX_GAP_LENGTH, splitWords, type Rule } from './vocabulary/rule';
import { IGNORED_WORDS } from './vocabulary/wordForms';

const ROLES = ['phrases', 'hints', 'exceptions'] as const;

export type PhraseRole = (typeof ROLES)[number];

export interface Term {
  stems: ReadonlySet<string>;
  isOptional: boolean;
  /** The number of tokens that may be skipped before this term. */
  maxGapLength: number;
}

interface Phrase {
  rule: Rule;
  role: PhraseRole;
  terms: Term[];
}

export interface PhraseIndex {
  phrasesByFirstStem: Map<string, Phrase[]>;
  /** Every word that a phrase uses. */
  stemsByWord: Map<string, string>;
}

export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** Compiles the phrase lists of `rules`, in the syntax that `PhraseList` describes. */
export function createPhraseIndex(rules: Iterable<Rule>): PhraseIndex {
  const phrasesByFirstStem = new Map<string, Phrase[]>();
  const stemsByWord = new Map<string, string>();
  const stemsByAlternatives = new Map<string, Set<string>>();

  function compileAlternatives(alternatives: string): Set<string> {
    const cachedStems = stemsByAlternatives.get(alternatives);
    if (cachedStems) return cachedStems;
    const stems = new Set<string>();
    for (const word of alternatives.split('|')) {
      const stem = stemsByWord.get(word) ?? stemWord(word);
      stemsByWord.set(word, stem);
      stems.add(stem);
    }
    stemsByAlternatives.set(alternatives, stems);
    return stems;
  }

  function compileTerms(source: string): Term[] {
    const terms: Term[] = [];
    let maxGapLength = 0;
    for (const part of splitWords(source)) {
      if (part === '~') {
        maxGapLength = MAX_GAP_LENGTH;
      } else if (!IGNORED_WORDS.has(part)) {
        const isOptional = part.endsWith('?');
        const stems = compileAlternatives(isOptional ? part.slice(0, -1) : part);
        terms.push({ stems, isOptional, maxGapLength });
        maxGapLength = 0;
      }
    }
    return terms;
  }

  for (const rule of rules) {
    for (const role of ROLES) {
      for (const source of rule[role]?.trim().split(/[,\n]/) ?? []) {
        const phrase = { rule, role, terms: compileTerms(source) };
        phrase.terms[0]?.stems.forEach((stem) => appendToGroup(phrasesByFirstStem, stem, phrase));
      }
    }
  }
  return { phrasesByFirstStem, stemsByWord };
}
