import { MAX_TOPIC_COUNT, type QuestionCodes, type Topic } from '@shared/coach/question';

import { FOLLOW_UP_STEMS } from './lexicon';
import { findFirstCode, hasMatch, matchRules, type RuleMatch } from './matchRules';
import { rankTopics } from './rankTopics';
import { tokenizeText, type Token } from './tokenize';
import { SLEEP_WORDS } from './vocabulary/context';
import {
  CONTINUATION,
  FIRST_PERSON,
  INTENT_RULES,
  OVERVIEW_QUESTION,
  PERIOD_RULES,
  SMALL_TALK_RULES,
} from './vocabulary/conversation';
import { EMERGENCY_RULES, type EmergencyKind } from './vocabulary/emergencies';
import { FALLBACK_TOPIC_RULES } from './vocabulary/fallbackTopics';
import { MEDICATION_REFERENCE, MEDICATION_RULE } from './vocabulary/medication';
import { SELF_HARM_RISK } from './vocabulary/selfHarm';

export type { EmergencyKind };

/** In UTF-16 code units. Later text is not parsed, so the input field must enforce this limit. */
export const MAX_QUESTION_LENGTH = 300;

export interface ParsedQuestion extends QuestionCodes {
  /** Non-null exactly when `topics[0]` is `emergency`. It never leaves the phone. */
  emergencyKind: EmergencyKind | null;
}

/** Whether the text has no subject of its own, as in "why?" or "and last week?". */
function isElliptical(tokens: Token[], matches: RuleMatch[]): boolean {
  const periodRules = [...PERIOD_RULES.values()];
  const periodIndexes = matches
    .filter(({ rule }) => periodRules.includes(rule))
    .flatMap(({ tokenIndexes }) => tokenIndexes);
  const wordTokens = tokens.slice(1, -1);
  const subjectTokens = wordTokens.filter(
    (token, index) =>
      !periodIndexes.includes(index + 1) &&
      !token.some((stem) => stem === '<number>' || FOLLOW_UP_STEMS.has(stem)),
  );
  return wordTokens.length > 0 && subjectTokens.length === 0;
}

/** The topic of a question that names none, such as "how can I sleep better?". */
function inferGeneralTopic(
  { intent, period }: Omit<QuestionCodes, 'topics'>,
  matches: RuleMatch[],
  hasNoSubject: boolean,
): Topic {
  const fallbackTopic = findFirstCode(matches, FALLBACK_TOPIC_RULES);
  if (fallbackTopic) return fallbackTopic;
  if (!hasNoSubject && !hasMatch(matches, SLEEP_WORDS)) return 'unknown';
  if (intent === 'improve') return 'sleepTips';
  if (period === 'lastNight') return 'score';
  if (period !== 'none' || intent === 'compare') return 'trend';
  if (hasNoSubject) return 'unknown';
  if (hasMatch(matches, FIRST_PERSON)) return 'score';
  return intent === 'status' ? 'unknown' : 'sleepTips';
}

function hasSubstantiveTopic({ topics }: ParsedQuestion): boolean {
  return topics.some((topic) => topic !== 'unknown' && !SMALL_TALK_RULES.has(topic));
}

function findEmergencyKind(matches: RuleMatch[], rankedTopics: Topic[]): EmergencyKind | null {
  const isAtRisk = rankedTopics.length === 0 && hasMatch(matches, SELF_HARM_RISK);
  return findFirstCode(matches, EMERGENCY_RULES) ?? (isAtRisk ? 'selfHarm' : null);
}

function mentionsMedication(matches: RuleMatch[], previous: ParsedQuestion | null): boolean {
  const followsMedication = previous?.topics.includes('medication') ?? false;
  return (
    hasMatch(matches, MEDICATION_RULE) ||
    (followsMedication && hasMatch(matches, MEDICATION_REFERENCE))
  );
}

/**
 * Reduces `text` to codes. `emergency` and then `medication` rank first whenever present.
 * `previousQuestion` is the result for the user's previous message, and resolves follow-ups.
 */
export function parseQuestion(
  text: string,
  previousQuestion: ParsedQuestion | null = null,
): ParsedQuestion {
  const tokens = tokenizeText(text.slice(0, MAX_QUESTION_LENGTH));
  const matches = matchRules(tokens);
  const hasNoSubject = isElliptical(tokens, matches);
  const continued = hasNoSubject || hasMatch(matches, CONTINUATION) ? previousQuestion : null;
  const intent = findFirstCode(matches, INTENT_RULES) ?? continued?.intent ?? 'status';
  const period = findFirstCode(matches, PERIOD_RULES) ?? continued?.period ?? 'none';

  const rankedTopics = rankTopics(matches);
  const emergencyKind = findEmergencyKind(matches, rankedTopics);
  const topics: Topic[] = [];
  if (emergencyKind) topics.push('emergency');
  if (mentionsMedication(matches, previousQuestion)) topics.push('medication');
  const isFollowUp = topics.length === 0 && hasNoSubject && !hasMatch(matches, OVERVIEW_QUESTION);
  const smallTalkTopic = findFirstCode(matches, SMALL_TALK_RULES);
  if (isFollowUp && !smallTalkTopic && previousQuestion && hasSubstantiveTopic(previousQuestion)) {
    return { ...previousQuestion, intent, period };
  }

  topics.push(...rankedTopics);
  if (topics.length === 0) {
    topics.push(smallTalkTopic ?? inferGeneralTopic({ intent, period }, matches, hasNoSubject));
  }
  // An unrecognised message after an emergency ("I have a plan") probably continues it.
  if (topics[0] === 'unknown' && previousQuestion?.emergencyKind) return previousQuestion;
  return { topics: topics.slice(0, MAX_TOPIC_COUNT), intent, period, emergencyKind };
}
