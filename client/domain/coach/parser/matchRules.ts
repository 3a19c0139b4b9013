import { PHRASES_BY_FIRST_STEM } from './lexicon';
import type { PhraseRole, Term } from './phraseIndex';
import type { Token } from './tokenize';
import { OFF_TOPIC, SLEEP_CONTEXT } from './vocabulary/context';
import type { Rule } from './vocabulary/rule';

export interface RuleMatch {
  rule: Rule;
  role: PhraseRole;
  /** Ascending. Tokens in a gap are not included. */
  tokenIndexes: number[];
}

/** Matches `terms` from `termIndex` on, at `tokenIndex`. Returns the matched indexes, or null. */
function matchTerms(
  terms: Term[],
  termIndex: number,
  tokens: Token[],
  tokenIndex: number,
): number[] | null {
  const term = terms[termIndex];
  if (!term) return [];
  for (let index = tokenIndex; index <= tokenIndex + term.maxGapLength; index += 1) {
    if (!tokens[index]?.some((stem) => term.stems.has(stem))) continue;
    const laterIndexes = matchTerms(terms, termIndex + 1, tokens, index + 1);
    if (laterIndexes) return [index, ...laterIndexes];
  }
  return term.isOptional ? matchTerms(terms, termIndex + 1, tokens, tokenIndex) : null;
}

function matchPhrases(tokens: Token[]): RuleMatch[] {
  const matches: RuleMatch[] = [];
  tokens.forEach((token, index) => {
    for (const stem of token) {
      for (const { rule, role, terms } of PHRASES_BY_FIRST_STEM.get(stem) ?? []) {
        const laterIndexes = matchTerms(terms, 1, tokens, index + 1);
        if (laterIndexes) matches.push({ rule, role, tokenIndexes: [index, ...laterIndexes] });
      }
    }
  });
  return matches;
}

function removeExceptions(matches: RuleMatch[]): RuleMatch[] {
  const excludedIndexesByRule = new Map<Rule, number[]>();
  for (const { rule, role, tokenIndexes } of matches) {
    if (role !== 'exceptions') continue;
    excludedIndexesByRule.set(rule, tokenIndexes.concat(excludedIndexesByRule.get(rule) ?? []));
  }
  return matches.filter(({ rule, tokenIndexes }) => {
    const excludedIndexes = excludedIndexesByRule.get(rule);
    return !excludedIndexes || !tokenIndexes.some((index) => excludedIndexes.includes(index));
  });
}

/** The phrases and hints that count for `tokens`, in text order. */
export function matchRules(tokens: Token[]): RuleMatch[] {
  const matches = removeExceptions(matchPhrases(tokens));
  const matchedRules = new Set(matches.map(({ rule }) => rule));
  const isOnTopic = matchedRules.has(SLEEP_CONTEXT) || !matchedRules.has(OFF_TOPIC);
  return matches.filter(({ rule, role }) => {
    if (role === 'phrases') return true;
    return rule.context ? matchedRules.has(rule.context) : isOnTopic;
  });
}

export function hasMatch(matches: RuleMatch[], rule: Rule): boolean {
  return matches.some((match) => match.rule === rule);
}

/** The first code of `rules` whose rule matched, or null. */
export function findFirstCode<Code>(matches: RuleMatch[], rules: Map<Code, Rule>): Code | null {
  for (const [code, rule] of rules) {
    if (hasMatch(matches, rule)) return code;
  }
  return null;
}
