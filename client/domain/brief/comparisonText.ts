import type { BriefContext } from './briefContext';
import { formatCount } from '../format/count';
import { formatDuration } from '../format/duration';
import type { Baseline } from '../nights/baseline';
import { getSleepMinutes } from '../nights/night';

const SIMILAR_SLEEP_MIN = 10;
const SIMILAR_SCORE_POINTS = 2;

function describeBaseline({ nightCount }: Baseline): string {
  return nightCount === 1 ? 'your previous night' : `your recent ${nightCount}-night average`;
}

function compareSleepTime(sleepMin: number, baseline: Baseline): string {
  const difference = sleepMin - baseline.sleepMin;
  if (Math.abs(difference) < SIMILAR_SLEEP_MIN) return 'about the same as';
  return `${formatDuration(Math.abs(difference))} ${difference > 0 ? 'more' : 'less'} than`;
}

function compareScore(score: number, baseline: Baseline): string {
  const difference = score - baseline.score;
  if (Math.abs(difference) < SIMILAR_SCORE_POINTS) return 'in line with';
  return `${formatCount(Math.abs(difference), 'point')} ${difference > 0 ? 'above' : 'below'}`;
}

/** Alternative first sentences of a brief. They all differ. */
export function listComparisonSentences({ night, baseline }: BriefContext): string[] {
  const sleepMin = getSleepMinutes(night);
  const sleepTime = formatDuration(sleepMin);
  const efficiency = `${Math.round(night.efficiency * 100)}%`;
  if (!baseline) {
    return [
      `You slept ${sleepTime}. There are no recent nights to compare it with yet.`,
      `This night scored ${night.score}. Log a few more and you’ll see how it compares.`,
      `You were asleep for ${efficiency} of your time in bed. That is your starting point.`,
    ];
  }
  const reference = describeBaseline(baseline);
  return [
    `You slept ${sleepTime}. That is ${compareSleepTime(sleepMin, baseline)} ${reference}.`,
    `Your score of ${night.score} is ${compareScore(night.score, baseline)} ${reference}.`,
    `You were asleep for ${efficiency} of your time in bed, and slept ${compareSleepTime(sleepMin, baseline)} ${reference}.`,
  ];
}
