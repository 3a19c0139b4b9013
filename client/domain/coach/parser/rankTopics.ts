import { topicSchema, type Topic } from '@shared/coach/question';

import { TOPIC_RULES } from './lexicon';
import type { RuleMatch } from './matchRules';

const TOPICS_BY_RULE = new Map(topicSchema.options.map((topic) => [TOPIC_RULES[topic], topic]));

/** These accompany many questions ("did wine lower my score?") without being their subject. */
const GENERAL_TOPICS: Topic[] = ['score', 'trend', 'sleepTips'];

/** Whether `match` is part of a longer phrase, as "energy" is part of "energy drink". */
function isSubsumed({ tokenIndexes }: RuleMatch, matches: RuleMatch[]): boolean {
  return matches.some(
    (other) =>
      other.tokenIndexes.length > tokenIndexes.length &&
      tokenIndexes.every((index) => other.tokenIndexes.includes(index)),
  );
}

/**
 * Ranks the topics other than safety and small talk: phrases before hints, then specific topics
 * before general ones, then in text order.
 */
export function rankTopics(matches: RuleMatch[]): Topic[] {
  const topicMatches = matches.filter(({ rule }) => TOPICS_BY_RULE.has(rule));
  const longestMatches = topicMatches.filter((match) => !isSubsumed(match, topicMatches));
  const rankedTopics = ['phrases', 'hints'].flatMap((role) => {
    const topics = longestMatches
      .filter((match) => match.role === role)
      .flatMap(({ rule }) => TOPICS_BY_RULE.get(rule) ?? []);
    return [
      ...topics.filter((topic) => !GENERAL_TOPICS.includes(topic)),
      ...topics.filter((topic) => GENERAL_TOPICS.includes(topic)),
    ];
  });
  return [...new Set(rankedTopics)];
}
