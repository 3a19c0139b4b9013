import type { Topic } from '@shared/coach/question';

import type { Answer, AnswerContext } from './answer';
import { selectCyclically } from '../../math';
import { describeMetric, isMetricTopic, METRICS, type MetricTopic } from '../metrics';
import type { StepKind } from '../steps';

/** The topics that Duskwell has no check-in for. */
export type GuidanceTopic = Extract<
  Topic,
  | 'alcohol'
  | 'naps'
  | 'screenTime'
  | 'environment'
  | 'travel'
  | 'shiftWork'
  | 'dreams'
  | 'meals'
  | 'discomfort'
>;

interface Guidance {
  /** Completes "I don’t track". */
  subject: string;
  /** Alternative wordings of how the topic affects sleep. */
  effects: string[];
  /** The answer to "what can I do?". */
  advice: string;
  referral?: string;
  /** The user's number in which the effect would show. */
  metric: MetricTopic;
  steps: StepKind[];
}

const GUIDANCE: Record<GuidanceTopic, Guidance> = {
  alcohol: {
    subject: 'drinks',
    effects: [
      'Alcohol can send you to sleep sooner, but it breaks up the second half of your sleep and reduces REM.',
      'A drink feels relaxing, but as it wears off your sleep turns lighter and you wake more.',
    ],
    advice: 'For your sleep, less alcohol is better, and so is having it earlier.',
    metric: 'awakenings',
    steps: ['alcohol'],
  },
  naps: {
    subject: 'naps',
    effects: [
      'A short nap restores alertness. A long or late one leaves you groggy and less sleepy at bedtime.',
      'Naps use up some of your need for sleep, so short and early ones do the least harm.',
    ],
    advice: 'Nap if you need to, but skip it when you have trouble falling asleep at bedtime.',
    metric: 'latency',
    steps: ['nap'],
  },
  screenTime: {
    subject: 'time on screens',
    effects: [
      'Screens delay sleep through their light, and even more by keeping you engaged.',
      'Scrolling, games and messages keep your mind alert and push your bedtime back.',
    ],
    advice: 'Swap the last half hour of screens for a paper book, music or a podcast.',
    metric: 'latency',
    steps: ['screens', 'windDown'],
  },
  environment: {
    subject: 'your bedroom',
    effects: [
      'Heat, light, noise and a restless partner or pet all lighten sleep, even when you don’t fully wake.',
      'Your body cools down to sleep, so a cool room helps. Steady sound, like a fan, can mask noise.',
    ],
    advice:
      'Change whatever disturbs you most first. Most people sleep best at about 18 °C (65 °F).',
    metric: 'awakenings',
    steps: ['bedroom'],
  },
  travel: {
    subject: 'trips',
    effects: [
      'Your body clock takes about a day per time zone to adjust, and flying east is usually harder.',
      'Jet lag is your body clock running on home time. Even without it, a new bed makes sleep lighter.',
    ],
    advice: 'Light and meal times reset your body clock fastest, and short naps tide you over.',
    metric: 'duration',
    steps: ['travelLight', 'travelShift'],
  },
  shiftWork: {
    subject: 'shifts',
    effects: [
      'Shift work has you sleeping when your body clock expects to be awake, so sleep tends to be shorter and lighter.',
      'Sleep after a shift competes with daylight and noise, and each change of hours takes days to adjust to.',
    ],
    advice:
      'Keep the same sleep hours for a run of shifts, and have caffeine only early in a shift.',
    referral: 'If you are drowsy after a shift, don’t drive.',
    metric: 'duration',
    steps: ['darkness', 'bedroom'],
  },
  dreams: {
    subject: 'dreams',
    effects: [
      'Everyone dreams, and you remember the dreams you wake from. Stress, alcohol and catching up on lost sleep make them more vivid.',
      'Vivid dreams, nightmares and sleep paralysis are all more common with stress and with short or irregular sleep.',
    ],
    advice: 'Regular sleep and a calm last hour make disturbing dreams less likely.',
    referral:
      'Frequent nightmares, sleepwalking or acting out dreams can be treated, so tell a doctor.',
    metric: 'awakenings',
    steps: ['journal', 'windDown'],
  },
  meals: {
    subject: 'meals',
    effects: [
      'A heavy, rich or spicy meal near bedtime can disturb sleep, and so can hunger. A light snack is fine.',
      'When and how much you eat matters more for sleep than any single food.',
    ],
    advice: 'Eat your main meal early, and have something light if you are hungry at bedtime.',
    metric: 'awakenings',
    steps: ['meal'],
  },
  discomfort: {
    subject: 'physical symptoms',
    effects: [
      'Physical discomfort breaks up sleep, and poor sleep makes it feel worse. I can’t assess it from here.',
    ],
    advice: 'A different sleeping position or a supporting pillow can ease an ache in bed.',
    referral:
      'See a doctor if it keeps coming back, and get urgent help if it is sudden or severe.',
    metric: 'awakenings',
    steps: ['windDown', 'stretch'],
  },
};

export function answerFromGuidance(topic: GuidanceTopic, context: AnswerContext): Answer {
  const { topics, intent, scope, variant } = context;
  const { subject, effects, advice, referral = null, metric, steps } = GUIDANCE[topic];
  const effect = selectCyclically(effects, variant);
  const relatedMetric = METRICS[topics.find(isMetricTopic) ?? metric];
  const evidence = scope
    ? [
        `I don’t track ${subject}, but I do see your ${relatedMetric.name}.`,
        describeMetric(relatedMetric, scope),
      ]
    : [];
  return {
    lead: intent === 'improve' ? [advice, effect, referral] : [effect, referral],
    details: evidence,
    steps,
  };
}
