import { sum } from 'simple-statistics';

import { TYPICAL_LATENCY_MIN } from '../../brief/suggestedBedtime';
import { formatCount } from '../../format/count';
import { formatDuration } from '../../format/duration';
import { computeMeanBy } from '../../insights/statistics';
import { roundHalfUp } from '../../math';
import { getTimeInBedMinutes, type Night } from '../../nights/night';
import { computeScoreTerms, type ScoreTermKind } from '../../nights/score';
import { getSleepNeed, type CoachData } from '../coachData';
import { computeMetric, hasEstimatedStages, METRICS } from '../metrics';
import { emphasize } from '../reply';
import type { StepKind } from '../steps';

export interface Cause {
  sentence: string;
  steps: StepKind[];
}

const SCORE_TERMS: Record<ScoreTermKind, { name: string; steps: StepKind[] }> = {
  duration: { name: 'sleeping under 8 hours', steps: ['bedtime', 'windDown'] },
  efficiency: { name: 'time awake in bed', steps: ['screens', 'leaveBed', 'caffeine'] },
  deep: { name: 'a smaller share of deep sleep', steps: ['exercise', 'caffeine'] },
  rem: { name: 'a smaller share of REM', steps: ['alcohol', 'wakeTime'] },
  awakenings: { name: 'waking more than twice', steps: ['bedroom', 'alcohol', 'clock'] },
};

/** The score term that lost the most points over `nights`. */
export function findScoreCause(nights: Night[]): Cause {
  const terms = nights.flatMap(computeScoreTerms);
  const losses = Object.entries(SCORE_TERMS).map(([kind, wording]) => {
    const lostPoints = terms
      .filter((term) => term.kind === kind)
      .map((term) => term.maxPoints - term.points);
    return { kind, ...wording, points: roundHalfUp(sum(lostPoints) / nights.length) };
  });
  const { kind, name, steps, points } = losses.reduce((largest, loss) =>
    loss.points > largest.points ? loss : largest,
  );
  if (points === 0) return { sentence: 'Nothing held the score back.', steps: ['wakeTime'] };

  const isEstimate = (kind === 'deep' || kind === 'rem') && hasEstimatedStages(nights);
  const cost = `${formatCount(points, 'point')}${nights.length > 1 ? ' a night' : ''}`;
  return {
    sentence: `The largest part of the gap to 100 came from ${emphasize(name)}${isEstimate ? ' (estimated)' : ''}: ${cost}.`,
    steps,
  };
}

/** Whether time in bed or time awake limits the sleep of `nights`. */
export function findDurationCause(nights: Night[], data: CoachData): Cause {
  const { minimumMin } = getSleepNeed(data);
  const inBedMin = roundHalfUp(computeMeanBy(nights, getTimeInBedMinutes));
  const sleepMin = computeMetric(METRICS.duration, nights);
  const facts = `You were in bed for ${emphasize(formatDuration(inBedMin))} and awake for ${formatDuration(inBedMin - sleepMin)} of it`;
  if (sleepMin >= minimumMin) return { sentence: `${facts}.`, steps: ['bedtime', 'wakeTime'] };
  return inBedMin < minimumMin + TYPICAL_LATENCY_MIN
    ? { sentence: `${facts}, so you need more time in bed first.`, steps: ['bedtime', 'windDown'] }
    : {
        sentence: `${facts}, so lying awake is what cut it short.`,
        steps: SCORE_TERMS.efficiency.steps,
      };
}
