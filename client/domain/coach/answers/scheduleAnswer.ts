import { NO_NIGHTS_NOTE, type Answer, type AnswerContext } from './answer';
import { suggestBedtime } from '../../brief/suggestedBedtime';
import { formatDuration } from '../../format/duration';
import { summarizeLatestNights } from '../../insights/nightSummary';
import { computeBaseline } from '../../nights/baseline';
import { getSignedDistance, type ClockTime } from '../../time/clockTime';
import { getSleepNeed, type CoachData } from '../coachData';
import { emphasize } from '../reply';
import type { Scope } from '../scope';

const STEADY_DEVIATION_MIN = 30;
const SIMILAR_TIME_MIN = 15;
const EXPLANATION =
  'Your body clock follows light and habit, so regular hours matter more than which hours they are.';

function describeOffset(time: ClockTime, referenceTime: ClockTime, referenceName: string): string {
  const offsetMin = getSignedDistance(referenceTime, time);
  if (Math.abs(offsetMin) < SIMILAR_TIME_MIN) return `about the same as ${referenceName}`;
  return `${formatDuration(Math.abs(offsetMin))} ${offsetMin > 0 ? 'later' : 'earlier'} than ${referenceName}`;
}

function describeTimes(scope: Scope, data: CoachData, isComparison: boolean): string | null {
  const { formatTime } = data.formatter;
  const times = computeBaseline(scope.nights);
  if (!times) return null;
  const earlierTimes = isComparison ? computeBaseline(scope.reference?.nights ?? []) : null;
  const { bedtimeTarget } = data.profile;
  const offset =
    earlierTimes && scope.reference
      ? describeOffset(times.bedTime, earlierTimes.bedTime, scope.reference.name)
      : describeOffset(times.bedTime, bedtimeTarget, `your ${formatTime(bedtimeTarget)} target`);
  const preposition = scope.nights.length > 1 ? 'around' : 'at';
  return `${scope.opening} you went to bed ${preposition} ${emphasize(formatTime(times.bedTime))}, ${offset}, and got up ${preposition} ${formatTime(times.wakeTime)}.`;
}

function describeSteadiness({ nights, caveat }: Scope): string | null {
  const summary = summarizeLatestNights(nights);
  if (!summary || caveat || nights.length === 1) return caveat;
  const { bedtimeDeviationMin } = summary;
  if (bedtimeDeviationMin < 1) return 'Your bedtime hardly varied.';
  const verdict =
    bedtimeDeviationMin < STEADY_DEVIATION_MIN
      ? 'which is steady'
      : 'and under 30 minutes would be steadier';
  return `Your bedtime varied by about ${formatDuration(bedtimeDeviationMin)}, ${verdict}.`;
}

function recommendTimes(data: CoachData): (string | null)[] {
  const { profile, formatter } = data;
  const { goalMin } = getSleepNeed(data);
  const bedtime = suggestBedtime(profile, goalMin);
  return [
    `Go to bed by ${emphasize(formatter.formatTime(bedtime))} to get up at ${formatter.formatTime(profile.wakeTarget)}. That leaves room for ${formatDuration(goalMin)} of sleep.`,
    bedtime === profile.bedtimeTarget
      ? null
      : `Your ${formatter.formatTime(profile.bedtimeTarget)} target doesn’t, so move it by 15 minutes every few days.`,
  ];
}

export function answerSchedule({ intent, period, scope, data }: AnswerContext): Answer {
  const habits = scope
    ? [describeTimes(scope, data, intent === 'compare'), describeSteadiness(scope)]
    : [NO_NIGHTS_NOTE];
  const asksForTimes = intent === 'improve' || (intent === 'explain' && period === 'none');
  if (asksForTimes || !scope) {
    return { lead: recommendTimes(data), details: habits, steps: ['light', 'wakeTime'] };
  }
  const asksForReason = intent === 'why' || intent === 'effect';
  return asksForReason
    ? { lead: [EXPLANATION], details: habits, steps: ['wakeTime', 'light'] }
    : {
        lead: habits,
        details: [period === 'none' ? EXPLANATION : null],
        steps: ['bedtime', 'wakeTime', 'light'],
      };
}
