import type { BriefContext } from './briefContext';
import { getBedtimeShift, type FindingKind } from './findings';
import { suggestBedtime } from './suggestedBedtime';
import { formatDuration } from '../format/duration';
import { getSleepMinutes, SLEEP_GOAL_MIN } from '../nights/night';
import { rateNight } from '../nights/rating';
import { computeEveningPlan } from '../routine/eveningPlan';

export interface FindingText {
  observation: string;
  /** Alternative next steps. A brief gives one. */
  steps: string[];
}

function listMoreSleepSteps({ schedule, formatter }: BriefContext): string[] {
  const bedtime = suggestBedtime(schedule, SLEEP_GOAL_MIN);
  const { formatTime } = formatter;
  return [
    `Be in bed by ${formatTime(bedtime)} to leave room for ${formatDuration(SLEEP_GOAL_MIN)} of sleep before ${formatTime(schedule.wakeTarget)}.`,
    `Start winding down at ${formatTime(computeEveningPlan(bedtime).windDown)}, so that a ${formatTime(bedtime)} bedtime comes easily.`,
  ];
}

export function describeFinding(kind: FindingKind, context: BriefContext): FindingText {
  const { night, baseline, schedule } = context;
  const { formatTime } = context.formatter;
  const plan = computeEveningPlan(schedule.bedtimeTarget);
  const caffeineStep = `Make ${formatTime(plan.lastCaffeine)} your caffeine cut-off.`;
  const screenStep = `Put screens away at ${formatTime(plan.screensOff)} and keep the lights low.`;
  const bedtimeStep = `Aim to be in bed by ${formatTime(suggestBedtime(schedule, SLEEP_GOAL_MIN))}.`;
  const wakeStep = `Get up at ${formatTime(schedule.wakeTarget)}, on days off too, to keep your body clock steady.`;

  switch (kind) {
    case 'racingHeart':
      return {
        observation: 'You noticed a racing heart, which is worth telling a doctor if it returns.',
        steps: [caffeineStep, 'Try four slow 4-7-8 breaths before bed.'],
      };
    case 'veryShortSleep':
      return {
        observation:
          rateNight(night) === 'short'
            ? 'Under 6 hours is a short night, whatever the score says.'
            : 'Under 6 hours is a short night.',
        steps: listMoreSleepSteps(context),
      };
    case 'shortSleep':
      return {
        observation: 'Most adults need 7 hours of sleep or more, and this night fell short.',
        steps: listMoreSleepSteps(context),
      };
    case 'slowOnset':
      return {
        observation: `Falling asleep took ${formatDuration(night.latencyMin)}.`,
        steps: [
          screenStep,
          caffeineStep,
          'If sleep won’t come, get up and do something quiet until you feel drowsy.',
        ],
      };
    case 'frequentAwakenings':
      return {
        observation: `You woke ${night.awakenings} times.`,
        steps: [
          'Keep the bedroom cool, dark and quiet.',
          'Skip alcohol and large drinks in the last three hours before bed.',
        ],
      };
    case 'snoring':
      return {
        observation: 'You noticed snoring or disturbed breathing.',
        steps: [
          'Try sleeping on your side, and tell a doctor if it happens most nights.',
          'Skip alcohol before bed, and tell a doctor if it happens most nights.',
        ],
      };
    case 'unrested':
      return {
        observation: 'You didn’t feel rested, and that counts for more than the score.',
        steps: [`Go easy, and start winding down at ${formatTime(plan.windDown)}.`, caffeineStep],
      };
    case 'shiftedBedtime': {
      const shiftMin = getBedtimeShift(night, baseline);
      return {
        observation: `You went to bed ${formatDuration(Math.abs(shiftMin))} ${shiftMin > 0 ? 'later' : 'earlier'} than usual.`,
        steps: [bedtimeStep, wakeStep],
      };
    }
    case 'longSleep':
      return {
        observation: `At ${formatDuration(getSleepMinutes(night))} this was a long sleep, which often follows short nights or illness.`,
        steps: [wakeStep, bedtimeStep],
      };
    case 'noConcern':
      return {
        observation: `You fell asleep ${night.latencyMin > 0 ? `in ${formatDuration(night.latencyMin)}` : 'at once'} and ${describeFewAwakenings(night.awakenings)}.`,
        steps: [
          `To keep it that way, aim for bed at ${formatTime(plan.bedtime)}.`,
          wakeStep,
          screenStep,
          caffeineStep,
        ],
      };
  }
}

function describeFewAwakenings(awakenings: number): string {
  if (awakenings === 0) return 'slept through';
  return awakenings === 1 ? 'woke only once' : 'woke just twice';
}
