import { mean } from 'simple-statistics';

import type { Answer, AnswerContext } from './answer';
import { formatCount } from '../../format/count';
import { formatDuration } from '../../format/duration';
import type { Habit, Pattern } from '../../insights/patterns';
import { describePattern } from '../../insights/patternText';
import { roundHalfUp, selectCyclically } from '../../math';
import { isAfterCaffeineCutoff } from '../../routine/eveningPlan';
import type { RoutineDay } from '../../routine/routineDay';
import { shiftDate } from '../../time/calendarDate';
import type { CoachData } from '../coachData';
import {
  computeCoachPatterns,
  computeHabitLink,
  describeLink,
  isSignificant,
  type HabitLink,
} from '../habitLinks';
import {
  compareGroups,
  hasEstimatedStages,
  isImprovement,
  isMetricTopic,
  METRICS,
  type Metric,
} from '../metrics';
import { emphasize } from '../reply';
import type { Scope } from '../scope';
import type { StepKind } from '../steps';

interface HabitGuidance {
  field: 'caffeineCups' | 'exerciseMin' | 'stress' | 'mood';
  /** Completes "you logged". */
  describeAmount: (value: number) => string;
  /** Completes "... goes with". */
  increase: string;
  explanation: string;
  steps: StepKind[];
}

const GUIDANCE: Record<Habit, HabitGuidance> = {
  caffeine: {
    field: 'caffeineCups',
    describeAmount: (cups) => `${emphasize(formatCount(roundHalfUp(cups, 1), 'cup'))} of caffeine`,
    increase: 'more caffeine',
    explanation:
      'About half of the caffeine in coffee, tea, cola or an energy drink is still in you five hours later, and it can delay and lighten sleep.',
    steps: ['caffeine'],
  },
  exercise: {
    field: 'exerciseMin',
    describeAmount: (minutes) => `${emphasize(formatDuration(minutes))} of exercise`,
    increase: 'more exercise',
    explanation:
      'Regular exercise helps most people sleep, though a hard session close to bedtime can keep you alert.',
    steps: ['exercise'],
  },
  stress: {
    field: 'stress',
    describeAmount: (rating) => `stress of ${emphasize(`${roundHalfUp(rating, 1)} out of 5`)}`,
    increase: 'more stress',
    explanation:
      'Stress keeps your body on alert, so sleep comes later and breaks more easily. Slowing down before bed helps more than trying to sleep.',
    steps: ['journal', 'breathing', 'leaveBed'],
  },
  mood: {
    field: 'mood',
    describeAmount: (rating) => `a mood of ${emphasize(`${roundHalfUp(rating, 1)} out of 5`)}`,
    increase: 'a better mood',
    explanation:
      'Mood and sleep affect each other. If you have felt low for two weeks or more, please talk to a doctor or someone you trust.',
    steps: ['light', 'journal', 'exercise'],
  },
};

/** The routine days that precede the nights of `scope`. */
function selectPrecedingDays({ nights }: Scope, { routineDays }: CoachData): RoutineDay[] {
  const dates = new Set(nights.map((night) => shiftDate(night.date, -1)));
  return routineDays.filter((day) => dates.has(day.date));
}

function describeLoggedAmount(habit: Habit, scope: Scope, data: CoachData): string {
  const { field, describeAmount } = GUIDANCE[habit];
  const values = selectPrecedingDays(scope, data).flatMap((day) => day[field] ?? []);
  if (values.length === 0) return `You logged no ${habit} check-in for that time.`;
  const amount = describeAmount(mean(values));
  return scope.nights.length === 1
    ? `${scope.opening} you went to bed after logging ${amount}.`
    : `${scope.opening} you logged ${amount} on an average day.`;
}

function describeLateCaffeine(scope: Scope, data: CoachData): string | null {
  const times = selectPrecedingDays(scope, data).flatMap((day) => day.lastCaffeineAt ?? []);
  const lateCount = times.filter((time) => isAfterCaffeineCutoff(data.profile, time)).length;
  if (lateCount === 0) return null;
  return times.length === 1
    ? 'Your last cup came after your cut-off.'
    : `Your last cup came after your cut-off on ${lateCount} of your ${times.length} days with caffeine.`;
}

function describeFinding(link: HabitLink, variant: number): string[] {
  const { habit, metric, difference, lower, higher } = link;
  if (difference === 0) {
    const nightCount = lower.nights.length + higher.nights.length;
    return [
      `Across ${nightCount} recent nights I see ${emphasize('no clear link')} between ${habit} and your ${metric.name}.`,
    ];
  }
  const relation = `${GUIDANCE[habit].increase} goes with ${isImprovement(metric, difference) ? 'better' : 'worse'} sleep`;
  const introductions = isSignificant(link)
    ? [`For you, ${relation}.`, `Your nights show that ${relation}.`]
    : [`There is an early hint that ${relation}, though it could be chance.`];
  return [selectCyclically(introductions, variant), describeLink(link)];
}

function describeMissingLink(pattern: Pattern): string {
  return pattern.status === 'needsNights'
    ? `I can’t tell yet what it does for you: ${describePattern(pattern).description}`
    : 'Your check-ins hardly vary, so I have no different days to compare.';
}

/** The metric that the question names beside the habit. Estimated stages show no real link. */
function selectMetric({ topics, data }: AnswerContext): { metric: Metric; note: string | null } {
  const topic = topics.find(isMetricTopic) ?? 'score';
  const isStage = topic === 'deepSleep' || topic === 'remSleep';
  return isStage && hasEstimatedStages(data.nights)
    ? { metric: METRICS.score, note: 'Your stages are estimates, so I looked at your score.' }
    : { metric: METRICS[topic], note: null };
}

export function answerHabit(habit: Habit, context: AnswerContext): Answer {
  const { intent, period, scope, data, variant } = context;
  const { explanation, steps } = GUIDANCE[habit];
  const { metric, note } = selectMetric(context);
  const pattern = computeCoachPatterns(data)[habit];
  const link = computeHabitLink(data, pattern, metric);
  const loggedAmount =
    scope && period !== 'none'
      ? [
          describeLoggedAmount(habit, scope, data),
          habit === 'caffeine' ? describeLateCaffeine(scope, data) : null,
        ]
      : [];
  if (!link) {
    return { lead: [...loggedAmount, explanation], details: [describeMissingLink(pattern)], steps };
  }

  const finding = describeFinding(link, variant);
  // "I feel low" and "how much is fine?" are not answered by a correlation.
  const isFeeling = habit === 'mood' || habit === 'stress';
  const leadsWithExplanation =
    intent === 'explain' || intent === 'improve' || (isFeeling && intent !== 'effect');
  if (leadsWithExplanation) {
    return { lead: [explanation], details: [...loggedAmount, ...finding, note], steps };
  }
  const needsExplanation = (intent !== 'effect' && period === 'none') || link.difference === 0;
  return {
    lead: [...loggedAmount, ...finding],
    comparison: compareGroups(metric, link.lower, link.higher),
    details: [note, needsExplanation ? explanation : null],
    steps,
  };
}
