import { isSleepTopic, type SleepTopic } from '@shared/coach/prompt';
import type { Period, Topic } from '@shared/coach/question';

import type { Answer, AnswerContext } from './answers/answer';
import {
  EMERGENCY_REPLIES,
  MEDICATION_REPLY,
  SMALL_TALK_REPLIES,
  URGENT_HELP_NOTE,
} from './answers/fixedReplies';
import { answerFromGuidance } from './answers/guidanceAnswer';
import { answerHabit } from './answers/habitAnswer';
import { answerSnoring, answerVitals } from './answers/healthAnswers';
import { answerMetric } from './answers/metricAnswer';
import { answerFatigue, answerSleepTips, answerTrend } from './answers/overviewAnswers';
import { answerSchedule } from './answers/scheduleAnswer';
import type { CoachData } from './coachData';
import { isMetricTopic } from './metrics';
import type { ParsedQuestion } from './parser/parseQuestion';
import type { Reply } from './reply';
import { selectScope } from './scope';
import { describeSteps } from './steps';
import { selectCyclically } from '../math';

type Answerer = (context: AnswerContext) => Answer;

function getAnswerer(topic: SleepTopic): Answerer {
  if (isMetricTopic(topic)) return (context) => answerMetric(topic, context);
  switch (topic) {
    case 'caffeine':
    case 'exercise':
    case 'stress':
    case 'mood':
      return (context) => answerHabit(topic, context);
    case 'schedule':
      return answerSchedule;
    case 'trend':
      return answerTrend;
    case 'fatigue':
      return answerFatigue;
    case 'sleepTips':
      return answerSleepTips;
    case 'snoring':
      return answerSnoring;
    case 'vitals':
      return answerVitals;
    default:
      return (context) => answerFromGuidance(topic, context);
  }
}

/** The period of a question that names none. */
function getDefaultPeriod(topic: Topic, { intent }: ParsedQuestion): Exclude<Period, 'none'> {
  if (topic === 'score' && intent !== 'improve' && intent !== 'compare') return 'lastNight';
  const isWeekly = ['score', 'duration', 'trend', 'fatigue', 'sleepTips'].includes(topic);
  return isWeekly ? 'thisWeek' : 'twoWeeks';
}

/** The topics that take a metric named in the same question into their own answer. */
const FACTOR_TOPICS: Topic[] = [
  'caffeine',
  'exercise',
  'stress',
  'mood',
  'alcohol',
  'naps',
  'screenTime',
  'environment',
  'travel',
  'shiftWork',
  'dreams',
  'meals',
  'discomfort',
];

/** "Does coffee affect my deep sleep?" is one question about caffeine, not two questions. */
function selectAnsweredTopics({ topics }: ParsedQuestion): SleepTopic[] {
  const sleepTopics = topics.filter(isSleepTopic);
  const hasFactor = sleepTopics.some((topic) => FACTOR_TOPICS.includes(topic));
  const hasMetric = sleepTopics.some(isMetricTopic);
  return sleepTopics.filter((topic) => {
    if (isMetricTopic(topic)) return !hasFactor;
    if (topic === 'sleepTips') return sleepTopics.length === 1;
    // The answer about a metric already compares it with the period before.
    return topic !== 'trend' || !hasMetric;
  });
}

function joinSentences(sentences: (string | null)[]): string {
  return sentences.filter((sentence) => sentence !== null).join(' ');
}

function createTextReply(paragraphs: string[]): Reply {
  return { paragraphs, comparison: [] };
}

/** The fixed reply to an emergency or a question about medication; null for any other question. */
export function findSafetyReply({ emergencyKind, topics }: ParsedQuestion): Reply | null {
  if (emergencyKind) return createTextReply(EMERGENCY_REPLIES[emergencyKind]);
  return topics.includes('medication') ? createTextReply(MEDICATION_REPLY) : null;
}

function generateSmallTalk(topic: Topic | undefined, variant: number): Reply {
  return topic === 'greeting' || topic === 'thanks'
    ? createTextReply([selectCyclically(SMALL_TALK_REPLIES[topic], variant)])
    : createTextReply([selectCyclically(SMALL_TALK_REPLIES.unknown, variant), URGENT_HELP_NOTE]);
}

/**
 * The on-device reply: the answer, its evidence, a short answer for each further topic, and one
 * step. `variant` selects among wordings and steps.
 */
export function generateReply(question: ParsedQuestion, data: CoachData, variant: number): Reply {
  const safetyReply = findSafetyReply(question);
  if (safetyReply) return safetyReply;

  const [main, ...others] = selectAnsweredTopics(question).map((topic) => {
    const scope = selectScope(data, question.period, getDefaultPeriod(topic, question));
    return { scope, ...getAnswerer(topic)({ ...question, data, scope, variant }) };
  });
  if (!main) return generateSmallTalk(question.topics[0], variant);

  const substitutionNote = question.period === 'none' ? null : main.scope?.substitutionNote;
  const paragraphs = [
    joinSentences([substitutionNote ?? null, ...main.lead]),
    joinSentences(main.details ?? []),
    ...others.map(({ lead }) => joinSentences(lead)),
    describeSteps(data)[selectCyclically(main.steps, variant)],
  ];
  return {
    paragraphs: [...new Set(paragraphs)].filter((paragraph) => paragraph !== ''),
    comparison: main.comparison ?? [],
  };
}
