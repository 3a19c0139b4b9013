import { createPhraseIndex } from './phraseIndex';
import { createSpellingIndex } from './spelling';
import { stemWord } from './stemWord';
import { COMMON_WORDS } from './vocabulary/commonWords';
import { OFF_TOPIC, SLEEP_CONTEXT, SLEEP_WORDS } from './vocabulary/context';
import {
  CONTINUATION,
  FIRST_PERSON,
  FOLLOW_UP_WORDS,
  INTENT_RULES,
  OVERVIEW_QUESTION,
  PERIOD_RULES,
  SMALL_TALK_RULES,
} from './vocabulary/conversation';
import { EMERGENCY_RULES } from './vocabulary/emergencies';
import { FALLBACK_TOPIC_RULES } from './vocabulary/fallbackTopics';
import { HABIT_TOPIC_RULES } from './vocabulary/habitTopics';
import { MEDICATION_REFERENCE, MEDICATION_RULE } from './vocabulary/medication';
import { SELF_HARM_RISK } from './vocabulary/selfHarm';
import { SLEEP_TOPIC_RULES } from './vocabulary/sleepTopics';
import { SYMPTOM_TOPIC_RULES } from './vocabulary/symptomTopics';
import { BASE_FORMS } from './vocabulary/wordForms';

// The indexes are built when the module loads, so that the first question does not pay for them.

export const TOPIC_RULES = { ...SLEEP_TOPIC_RULES, ...SYMPTOM_TOPIC_RULES, ...HABIT_TOPIC_RULES };

const rules = [
  ...Object.values(TOPIC_RULES),
  ...FALLBACK_TOPIC_RULES.values(),
  ...EMERGENCY_RULES.values(),
  ...SMALL_TALK_RULES.values(),
  ...INTENT_RULES.values(),
  ...PERIOD_RULES.values(),
  SELF_HARM_RISK,
  MEDICATION_RULE,
  MEDICATION_REFERENCE,
  SLEEP_CONTEXT,
  SLEEP_WORDS,
  OFF_TOPIC,
  OVERVIEW_QUESTION,
  CONTINUATION,
  FIRST_PERSON,
];
const contextRules = rules.flatMap((rule) => rule.context ?? []);
const { phrasesByFirstStem, stemsByWord } = createPhraseIndex([...rules, ...contextRules]);

export const PHRASES_BY_FIRST_STEM = phrasesByFirstStem;
export const FOLLOW_UP_STEMS = new Set(FOLLOW_UP_WORDS.map(stemWord));
export const KNOWN_STEMS = new Set([
  ...stemsByWord.values(),
  ...FOLLOW_UP_STEMS,
  ...COMMON_WORDS.map(stemWord),
]);
export const SPELLING_INDEX = createSpellingIndex([...stemsByWord.keys(), ...BASE_FORMS.keys()]);
