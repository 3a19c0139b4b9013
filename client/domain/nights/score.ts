import { sum } from 'simple-statistics';

import { roundHalfUp } from '../math';
import {
  computeEfficiency,
  computeStagePercent,
  getSleepMinutes,
  type Night,
  type StageMinutes,
} from './night';

export type ScoreInput = StageMinutes & Pick<Night, 'awakenings'>;
export type ScoreTermKind = 'duration' | 'efficiency' | 'deep' | 'rem' | 'awakenings';

export interface ScoreTerm {
  kind: ScoreTermKind;
  points: number;
  maxPoints: number;
}

/** The values at which a term earns all of its points. */
export const SCORE_TARGETS = { sleepMin: 480, deepPercent: 20, remPercent: 22, maxAwakenings: 2 };

function createTerm(kind: ScoreTermKind, maxPoints: number, fraction: number): ScoreTerm {
  return { kind, maxPoints, points: maxPoints * Math.min(fraction, 1) };
}

function computeExactTerms(night: ScoreInput): ScoreTerm[] {
  return [
    createTerm('duration', 40, getSleepMinutes(night) / SCORE_TARGETS.sleepMin),
    createTerm('efficiency', 25, computeEfficiency(night)),
    createTerm('deep', 15, computeStagePercent(night, 'deepMin') / SCORE_TARGETS.deepPercent),
    createTerm('rem', 15, computeStagePercent(night, 'remMin') / SCORE_TARGETS.remPercent),
    createTerm('awakenings', 5, night.awakenings <= SCORE_TARGETS.maxAwakenings ? 1 : 0),
  ];
}

/** An integer from 0 to 100. `night` must have at least one minute of sleep. */
export function computeScore(night: ScoreInput): number {
  return roundHalfUp(sum(computeExactTerms(night).map((term) => term.points)));
}

/** The five terms as integers that sum to the score, rounded by the largest remainder method. */
export function computeScoreTerms(night: ScoreInput): ScoreTerm[] {
  const terms = computeExactTerms(night);
  const remainingPoints = computeScore(night) - sum(terms.map((term) => Math.floor(term.points)));
  const termsToRoundUp = [...terms]
    .sort((first, second) => (second.points % 1) - (first.points % 1))
    .slice(0, remainingPoints);
  return terms.map((term) => ({
    ...term,
    points: Math.floor(term.points) + (termsToRoundUp.includes(term) ? 1 : 0),
  }));
}
