import { KNOWN_STEMS, SPELLING_INDEX } from './lexicon';
import { findCorrections } from './spelling';
import { stemWord } from './stemWord';
import { DRUG_SUFFIXES } from './vocabulary/drugNames';
import { MIN_MANY_VALUE } from './vocabulary/rule';
import {
  COMPOUND_FORMS,
  DIGIT_HOMOPHONES,
  EXPANSIONS,
  IGNORED_WORDS,
  NUMBER_WORDS,
} from './vocabulary/wordForms';

/** The stems that one word of the text may stand for. A typo can have several. */
export type Token = readonly string[];

const APOSTROPHES = /['‘’‛`´ʼ′]/g;
const DIACRITICS = /[\u0300-\u036f]/g;
const REPEATED_LETTERS = /([a-z])\1{2,}/g;
/** A term that contains a digit, a number or clock time, a run of letters, or punctuation. */
const WORD = /\b(?:sp[o0]2|o2|b4|ps5)\b|\d+(?:[.:]\d+)?|[a-z]+|[.,;!?\n]/g;
const PUNCTUATION = /^\W$/;
const COMPOUND_FORM = new RegExp(`\\b(?:${[...COMPOUND_FORMS.keys()].join('|')})\\b`, 'g');
const GENERIC_DRUG_NAME = new RegExp(`^.{3,}(?:${DRUG_SUFFIXES})$`);

function extractWords(text: string): string[] {
  const plainText = text
    .toLowerCase()
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .replace(DIACRITICS, '')
    .replace(COMPOUND_FORM, (form) => COMPOUND_FORMS.get(form) ?? form)
    .replace(/'/g, '')
    .replace(REPEATED_LETTERS, '$1$1');
  return (plainText.match(WORD) ?? [])
    .flatMap((word) => EXPANSIONS.get(word)?.split(' ') ?? word)
    .filter((word) => !IGNORED_WORDS.has(word));
}

function createNumberToken(word: string, value: number): Token {
  const stems = [stemWord(word), '<number>'];
  if (value >= MIN_MANY_VALUE) stems.push('<many>');
  const homophone = DIGIT_HOMOPHONES.get(word);
  return homophone ? [...stems, homophone] : stems;
}

function createToken(word: string): Token {
  const value = parseInt(NUMBER_WORDS.get(word) ?? word, 10);
  if (!Number.isNaN(value)) return createNumberToken(word, value);

  // The variants restore a dropped g ("snorin") and undo a doubled letter ("whyy").
  const variants = [word, word.replace(/(...in)$/, '$1g'), word.replace(/(.)\1$/, '$1')];
  const knownStem = variants.map(stemWord).find((stem) => KNOWN_STEMS.has(stem));
  if (knownStem) return [knownStem];
  if (GENERIC_DRUG_NAME.test(word)) return [stemWord('medicine')];
  return findCorrections(word, SPELLING_INDEX).map(stemWord);
}

/** The result includes the `<start>` and `<end>` tokens. An unknown word has no stems. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [['<start>']];
  let followsPunctuation = false;
  for (const word of extractWords(text)) {
    const isPunctuation = PUNCTUATION.test(word);
    if (!isPunctuation)
      tokens.push(createToken(word).concat(followsPunctuation ? '<boundary>' : []));
    followsPunctuation = isPunctuation;
  }
  return [...tokens, ['<end>', '<boundary>']];
}
