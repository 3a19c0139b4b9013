import type { Topic } from '@shared/coach/question';

import { computeAverageNight } from './averageNight';
import { isDaySleeper, type CoachData } from './coachData';
import type { Exchange } from './exchange';
import { findStrongestLink } from './habitLinks';
import { METRICS } from './metrics';
import { listFindings, type FindingKind } from '../brief/findings';
import type { Habit } from '../insights/patterns';

const SUGGESTION_COUNT = 4;
const RECENT_EXCHANGE_COUNT = 4;
const RECENT_NIGHT_COUNT = 7;
const MIN_WEEK_NIGHT_COUNT = 3;

export const SUGGESTED_QUESTIONS = {
  score: 'How did I sleep?',
  trend: 'How was my week?',
  duration: 'How much sleep do I need?',
  schedule: 'When should I go to bed?',
  latency: 'How can I fall asleep faster?',
  awakenings: 'Why do I wake up?',
  fatigue: 'Why am I so tired?',
  snoring: 'How often do I snore?',
  vitals: 'How is my heart rate?',
  caffeine: 'Is coffee hurting my sleep?',
  exercise: 'Does exercise help my sleep?',
  stress: 'Is stress affecting my sleep?',
  mood: 'Does my mood affect my sleep?',
  shiftWork: 'How do I cope with night shifts?',
  sleepTips: 'How can I sleep better?',
  naps: 'Are naps bad for me?',
} satisfies Partial<Record<Topic, string>> & Record<Habit, string>;

type SuggestedTopic = keyof typeof SUGGESTED_QUESTIONS;

const FINDING_TOPICS: Record<FindingKind, SuggestedTopic> = {
  racingHeart: 'vitals',
  veryShortSleep: 'duration',
  shortSleep: 'duration',
  longSleep: 'duration',
  slowOnset: 'latency',
  frequentAwakenings: 'awakenings',
  snoring: 'snoring',
  unrested: 'fatigue',
  shiftedBedtime: 'schedule',
  noConcern: 'schedule',
};

const GENERAL_TOPICS: SuggestedTopic[] = ['schedule', 'sleepTips', 'duration', 'latency', 'naps'];

function listPersonalTopics(data: CoachData): SuggestedTopic[] {
  const nights = data.nights.slice(-RECENT_NIGHT_COUNT);
  if (nights.length === 0) return [];
  const link = findStrongestLink(data, METRICS.score);
  return [
    'score',
    ...(link ? [link.habit] : []),
    ...listFindings(computeAverageNight(nights), null).map((kind) => FINDING_TOPICS[kind]),
    ...(isDaySleeper(data) ? (['shiftWork'] as const) : []),
    ...(nights.length >= MIN_WEEK_NIGHT_COUNT ? (['trend'] as const) : []),
  ];
}

/** Questions about what stands out in `data`. Topics from the end of `history` come last. */
export function suggestQuestions(data: CoachData, history: Exchange[]): string[] {
  const askedTopics = history
    .slice(-RECENT_EXCHANGE_COUNT)
    .map(({ question }) => question.topics[0]);
  const topics = [...new Set([...listPersonalTopics(data), ...GENERAL_TOPICS])];
  return [
    ...topics.filter((topic) => !askedTopics.includes(topic)),
    ...topics.filter((topic) => askedTopics.includes(topic)),
  ]
    .slice(0, SUGGESTION_COUNT)
    .map((topic) => SUGGESTED_QUESTIONS[topic]);
}
