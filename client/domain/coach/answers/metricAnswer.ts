import { NO_NIGHTS_NOTE, type Answer, type AnswerContext } from './answer';
import { findDurationCause, findScoreCause } from './causes';
import { evaluateMetric } from './verdicts';
import { listFindings } from '../../brief/findings';
import { describeFinding } from '../../brief/findingText';
import { formatDuration } from '../../format/duration';
import { computeSleepDebt } from '../../insights/trends';
import { computeBaseline } from '../../nights/baseline';
import { SLEEP_GOAL_MIN } from '../../nights/night';
import { computeAverageNight } from '../averageNight';
import type { CoachData } from '../coachData';
import { describeLink, findStrongestLink } from '../habitLinks';
import {
  compareGroups,
  compareWithReference,
  computeDifference,
  describeMetric,
  hasEstimatedStages,
  METRICS,
  type MetricTopic,
} from '../metrics';
import type { Scope } from '../scope';
import { FINDING_STEPS, HABIT_STEPS, type StepKind } from '../steps';

const MIN_PERSISTENT_NIGHT_COUNT = 10;
const SHORT_NIGHT_NOTE =
  'One short night does little harm, but a lie-in only partly makes up for many.';
const INSOMNIA_REFERRAL = 'If this goes on for weeks and wears you down, a doctor can help.';

interface MetricGuidance {
  explanation: string;
  causes: string;
  steps: StepKind[];
}

const GUIDANCE: Record<MetricTopic, MetricGuidance> = {
  score: {
    explanation:
      'Your score gives up to 40 points for sleep time, 25 for staying asleep in bed, 15 each for deep sleep and REM, and 5 for waking at most twice. 80 is good and 90 is excellent.',
    causes: 'Sleep time counts most toward your score, followed by time awake in bed.',
    steps: ['bedtime', 'wakeTime'],
  },
  duration: {
    explanation: `Adults need 7 hours or more on a regular basis, and teenagers 8 to 10. ${SHORT_NIGHT_NOTE}`,
    causes: 'Short sleep comes from too little time in bed, or from lying awake in it.',
    steps: ['bedtime', 'windDown'],
  },
  latency: {
    explanation:
      'Most people take 10 to 20 minutes to fall asleep. Dropping off at once can be a sign of too little sleep.',
    causes:
      'Late caffeine, bright light, a busy mind and going to bed before you are sleepy all delay sleep.',
    steps: FINDING_STEPS.slowOnset,
  },
  awakenings: {
    explanation:
      'Everyone surfaces between sleep cycles, and mostly forgets it. It matters when it is frequent or you can’t get back to sleep.',
    causes: 'Common reasons for waking are noise, a warm room, alcohol, late drinks and stress.',
    steps: FINDING_STEPS.frequentAwakenings,
  },
  deepSleep: {
    explanation:
      'Deep sleep is when your body recovers most. It comes mainly in the first half of your sleep, makes up about 13 to 23% of it, and declines with age.',
    causes: 'Late caffeine, a warm room and irregular hours can all reduce deep sleep.',
    steps: ['exercise', 'caffeine', 'bedroom'],
  },
  remSleep: {
    explanation:
      'REM is when you dream most, and it supports memory and mood. It makes up about 20 to 25% of sleep, mainly in the last hours.',
    causes:
      'Most REM comes late in your sleep, so short nights cut it first. Alcohol reduces it too.',
    steps: ['bedtime', 'alcohol', 'wakeTime'],
  },
};

/** A complaint such as "can't sleep" has the same codes as a request for these two numbers. */
const ACKNOWLEDGEMENTS: Partial<Record<MetricTopic, string>> = {
  latency: 'Lying awake is frustrating.',
  awakenings: 'Waking up is frustrating.',
};

/** The finding that the morning brief of a one-night `scope` leads with. */
function describeNightFinding({ nights, reference }: Scope, data: CoachData): string | null {
  const [night] = nights;
  if (!night || nights.length > 1) return null;
  const baseline = computeBaseline(reference?.nights ?? []);
  // The verdict on the score already covers these two findings.
  const kind = listFindings(night, baseline).find(
    (finding) => finding !== 'unrested' && (finding !== 'veryShortSleep' || night.score < 80),
  );
  const context = { night, baseline, schedule: data.profile, formatter: data.formatter };
  return kind ? describeFinding(kind, context).observation : null;
}

function describeShortfall({ nights }: Scope): string | null {
  const debtMin = computeSleepDebt(nights);
  if (nights.length === 1 || !debtMin) return null;
  return `Against a goal of ${formatDuration(SLEEP_GOAL_MIN)}, your shorter nights add up to a shortfall of ${formatDuration(debtMin)}.`;
}

/** The steps for what stands out in the average night of `scope`, most important first. */
export function listFindingSteps({ nights }: Scope): StepKind[] {
  const findings = listFindings(computeAverageNight(nights), null);
  return [...new Set(findings.flatMap((kind) => FINDING_STEPS[kind]))];
}

/** The cause that the user's own data points to, or else the common causes. */
function explainCause(topic: MetricTopic, scope: Scope, data: CoachData): Answer {
  if (topic === 'score' || topic === 'duration') {
    const { sentence, steps } =
      topic === 'score' ? findScoreCause(scope.nights) : findDurationCause(scope.nights, data);
    return { lead: [sentence], steps };
  }
  const isStage = topic === 'deepSleep' || topic === 'remSleep';
  const link =
    isStage && hasEstimatedStages(data.nights) ? null : findStrongestLink(data, METRICS[topic]);
  if (!link) return { lead: [GUIDANCE[topic].causes], steps: GUIDANCE[topic].steps };
  return {
    lead: [GUIDANCE[topic].causes, describeLink(link)],
    comparison: compareGroups(link.metric, link.lower, link.higher),
    steps: [...new Set([HABIT_STEPS[link.habit], ...GUIDANCE[topic].steps])],
  };
}

export function answerMetric(topic: MetricTopic, context: AnswerContext): Answer {
  const { intent, period, scope, data } = context;
  const { explanation, causes, steps } = GUIDANCE[topic];
  if (!scope) {
    if (intent === 'status' || intent === 'compare') {
      return { lead: [NO_NIGHTS_NOTE], details: [explanation], steps };
    }
    return {
      lead: [intent === 'explain' ? explanation : causes],
      details: [NO_NIGHTS_NOTE],
      steps,
    };
  }

  const metric = METRICS[topic];
  const { nights, reference, caveat } = scope;
  const verdict = evaluateMetric(topic, nights, data);
  const status = [describeMetric(metric, scope), verdict.sentence];
  const isPersistent = verdict.isConcern && nights.length >= MIN_PERSISTENT_NIGHT_COUNT;
  const referral =
    isPersistent && (topic === 'latency' || topic === 'awakenings') ? INSOMNIA_REFERRAL : null;

  switch (intent) {
    case 'explain':
      return { lead: [explanation], details: status, steps };
    case 'why':
    case 'effect':
    case 'improve': {
      const cause = explainCause(topic, scope, data);
      // These causes refer to the period that `status` names, so they cannot come first.
      if (topic === 'score' || topic === 'duration') {
        return { ...cause, lead: [...status, ...cause.lead], details: [caveat] };
      }
      return { ...cause, details: [...status, caveat, referral] };
    }
    case 'compare':
      return {
        lead: reference ? status : ['I have no earlier nights to compare with yet.', ...status],
        comparison: compareWithReference(metric, scope),
        details: [caveat],
        steps,
      };
    case 'status': {
      const acknowledgement = period === 'none' ? ACKNOWLEDGEMENTS[topic] : undefined;
      if (acknowledgement) {
        return {
          lead: [
            acknowledgement,
            describeMetric(metric, scope),
            verdict.isConcern ? verdict.sentence : null,
          ],
          // Without the referral, typical numbers would appear to rule out insomnia.
          details: [causes, caveat, INSOMNIA_REFERRAL],
          steps: [...new Set<StepKind>(['leaveBed', ...steps])],
        };
      }
      const hasChanged = reference && computeDifference(metric, nights, reference.nights) !== 0;
      return {
        lead: status,
        comparison: hasChanged ? compareWithReference(metric, scope) : [],
        details: [
          topic === 'score' ? describeNightFinding(scope, data) : null,
          topic === 'duration' ? describeShortfall(scope) : null,
          topic === 'duration' && period === 'none' ? SHORT_NIGHT_NOTE : null,
          caveat,
          referral,
        ],
        steps: topic === 'score' ? listFindingSteps(scope) : steps,
      };
    }
  }
}
