import { mean } from 'simple-statistics';

import { NO_NIGHTS_NOTE, type Answer, type AnswerContext } from './answer';
import { findScoreCause } from './causes';
import { listFindingSteps } from './metricAnswer';
import { evaluateMetric } from './verdicts';
import { roundHalfUp, selectCyclically } from '../../math';
import { computeAverageNight } from '../averageNight';
import type { CoachData } from '../coachData';
import { describeLink, findStrongestLink } from '../habitLinks';
import {
  compareGroups,
  compareWithReference,
  computeDifference,
  describeMetric,
  describeWithReference,
  METRICS,
  type Metric,
} from '../metrics';
import { capitalize, emphasize } from '../reply';
import { selectScope, type Scope } from '../scope';
import { HABIT_STEPS, type StepKind } from '../steps';

/** In order of importance. */
const CONCERNS = [
  { topic: 'duration', name: 'too little sleep', steps: ['bedtime', 'windDown'] },
  { topic: 'latency', name: 'a long wait for sleep', steps: ['leaveBed', 'screens', 'caffeine'] },
  { topic: 'awakenings', name: 'broken sleep', steps: ['bedroom', 'alcohol', 'clock'] },
] as const;

interface Concern {
  name: string;
  evidence: string[];
  steps: StepKind[];
}

function findPrimaryConcern(scope: Scope, data: CoachData): Concern | null {
  for (const { topic, name, steps } of CONCERNS) {
    const { isConcern, sentence } = evaluateMetric(topic, scope.nights, data);
    const status = describeMetric(METRICS[topic], { ...scope, reference: null });
    if (isConcern)
      return { name: emphasize(name), evidence: [status, sentence], steps: [...steps] };
  }
  return null;
}

/** The sign of the change in `metric` since the reference of `scope`. */
function getDirection(metric: Metric, { nights, reference }: Scope): number {
  return reference ? Math.sign(computeDifference(metric, nights, reference.nights)) : 0;
}

function describeDirection(scope: Scope, variant: number): string {
  if (!scope.reference) return 'I have no earlier nights to compare with yet.';
  const directions = [getDirection(METRICS.score, scope), getDirection(METRICS.duration, scope)];
  const hasGain = directions.includes(1);
  const hasLoss = directions.includes(-1);
  if (hasGain && hasLoss) return 'It is a mixed picture.';
  if (hasGain) return selectCyclically(['Your sleep improved.', 'Things got better.'], variant);
  if (hasLoss) return selectCyclically(['Your sleep slipped.', 'It was a step down.'], variant);
  return selectCyclically(['Your sleep held steady.', 'Not much changed.'], variant);
}

/** The lowest and highest score of `scope`, each with its latest date. Null when they are equal. */
function describeScoreRange({ nights }: Scope, { formatter }: CoachData): string | null {
  const lowest = nights.reduce((minimum, night) =>
    night.score <= minimum.score ? night : minimum,
  );
  const highest = nights.reduce((maximum, night) =>
    night.score >= maximum.score ? night : maximum,
  );
  if (lowest.score === highest.score) return null;
  return `Your highest score was ${highest.score} (${formatter.formatDate(highest.date)}) and your lowest ${lowest.score} (${formatter.formatDate(lowest.date)}).`;
}

export function answerTrend(context: AnswerContext): Answer {
  const { intent, period, scope, data, variant } = context;
  if (!scope) return { lead: [NO_NIGHTS_NOTE], steps: ['wakeTime'] };
  if (intent === 'compare' && period === 'month' && !scope.reference) {
    const shorterScope = selectScope(data, 'twoWeeks', 'twoWeeks');
    if (shorterScope?.reference) {
      const answer = answerTrend({ ...context, period: 'twoWeeks', scope: shorterScope });
      return { ...answer, lead: ['With no earlier month, I compared two weeks.', ...answer.lead] };
    }
  }

  const { duration, score } = METRICS;
  const isScoreChangeOnly = getDirection(duration, scope) === 0 && getDirection(score, scope) !== 0;
  const [mainMetric, otherMetric] = isScoreChangeOnly ? [score, duration] : [duration, score];
  const verdict = evaluateMetric('duration', scope.nights, data);
  const shortfall = verdict.isConcern ? verdict.sentence : null;
  const cause = intent === 'why' || intent === 'improve' ? findScoreCause(scope.nights) : null;
  return {
    lead: [
      scope.reference || intent === 'compare' ? describeDirection(scope, variant) : null,
      describeMetric(mainMetric, scope),
      isScoreChangeOnly ? null : shortfall,
    ],
    comparison: compareWithReference(mainMetric, scope),
    details: [
      `${capitalize(describeWithReference(otherMetric, scope))}.`,
      isScoreChangeOnly ? shortfall : null,
      intent === 'status' ? describeScoreRange(scope, data) : null,
      cause?.sentence ?? null,
      scope.caveat,
    ],
    steps: cause?.steps ?? listFindingSteps(scope),
  };
}

function describeRestfulness({ nights }: Scope): string | null {
  const ratings = nights.flatMap((night) => night.restfulness ?? []);
  if (ratings.length === 0) return null;
  return `You rated how rested you felt ${roundHalfUp(mean(ratings), 1)} out of 5.`;
}

export function answerFatigue({ scope, data }: AnswerContext): Answer {
  const referral = 'If the tiredness lasts for weeks, see a doctor, and don’t drive while drowsy.';
  if (!scope) {
    return {
      lead: ['Tiredness most often comes from short, broken or irregular sleep.', referral],
      details: [NO_NIGHTS_NOTE],
      steps: ['bedtime', 'light'],
    };
  }
  const concern = findPrimaryConcern(scope, data);
  const snoringNote = computeAverageNight(scope.nights).snoring
    ? 'You also noticed snoring, which is worth mentioning to a doctor.'
    : null;
  return {
    lead: concern
      ? [`The likeliest reason in your numbers is ${concern.name}.`, ...concern.evidence]
      : [
          'Your numbers show no obvious reason for feeling tired.',
          describeMetric(METRICS.duration, scope),
          'Some people need more than that, and stress or illness can also drain you.',
        ],
    details: [describeRestfulness(scope), snoringNote, referral],
    steps: concern?.steps ?? ['light', 'wakeTime', 'nap'],
  };
}

export function answerSleepTips({ scope, data, variant }: AnswerContext): Answer {
  const basics = 'The basics do most of the work: regular hours, a calm last hour and a dark room.';
  const basicSteps: StepKind[] = ['wakeTime', 'windDown', 'screens', 'caffeine'];
  if (!scope) return { lead: [basics], details: [NO_NIGHTS_NOTE], steps: basicSteps };

  const concern = findPrimaryConcern(scope, data);
  if (concern) {
    const introductions = ['The first thing to work on is', 'What holds you back most is'];
    return {
      lead: [`${selectCyclically(introductions, variant)} ${concern.name}.`, ...concern.evidence],
      details: [scope.caveat],
      steps: concern.steps,
    };
  }
  const link = findStrongestLink(data, METRICS.score);
  if (!link) {
    const status = describeMetric(METRICS.duration, scope);
    return { lead: [basics], details: [status, scope.caveat], steps: basicSteps };
  }
  return {
    lead: [`The habit to look at first is ${emphasize(link.habit)}.`, describeLink(link)],
    comparison: compareGroups(link.metric, link.lower, link.higher),
    steps: [...new Set([HABIT_STEPS[link.habit], ...basicSteps])],
  };
}
