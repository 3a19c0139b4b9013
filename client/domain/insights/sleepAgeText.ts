import {
  MAX_SLEEP_AGE,
  MIN_SLEEP_AGE,
  type SleepAge,
  type SleepAgeFactor,
  type SleepAgeFactorKind,
} from './sleepAge';
import { formatCount } from '../format/count';
import { formatDuration } from '../format/duration';

export interface SleepAgeText {
  comparison: string;
  basis: string;
  clampNote: string | null;
  bestChange: string;
}

const FACTOR_LABELS: Record<SleepAgeFactorKind, string> = {
  duration: 'Time asleep',
  efficiency: 'Efficiency',
  deep: 'Deep sleep',
  rem: 'REM sleep',
};

export function describeSleepAge(result: SleepAge): SleepAgeText {
  const estimateNote = result.estimated ? ' Deep and REM sleep are mostly estimated.' : '';
  return {
    comparison: describeAgeDifference(result),
    basis: `Based on your latest ${formatCount(result.nightCount, 'night')} and approximate norms for your age. It is a rough guide, not a medical measure.${estimateNote}`,
    clampNote: result.isClamped
      ? `Sleep age stays between ${MIN_SLEEP_AGE} and ${MAX_SLEEP_AGE}, so the four factors do not add up to the difference shown.`
      : null,
    bestChange: describeBestChange(result),
  };
}

export function describeSleepAgeFactor(factor: SleepAgeFactor): { label: string; detail: string } {
  const formatValue = (value: number): string =>
    factor.kind === 'duration' ? formatDuration(value) : `${value}%`;
  return {
    label: FACTOR_LABELS[factor.kind],
    detail: `${formatValue(factor.value)} against ${formatValue(factor.reference)}`,
  };
}

function describeAgeDifference({ sleepAge, realAge }: SleepAge): string {
  if (sleepAge === realAge) return `The same as your age of ${realAge}`;
  const direction = sleepAge > realAge ? 'older' : 'younger';
  return `${formatCount(Math.abs(sleepAge - realAge), 'year')} ${direction} than your age of ${realAge}`;
}

function describeBestChange({ bestChange, estimated }: SleepAge): string {
  if (!bestChange)
    return 'None of the four factors adds years. Go by how you feel during the day as well.';

  const { factor, yearsSaved } = bestChange;
  const { goal, tip } = describeFactorGoal(factor);
  const effect =
    yearsSaved > 0
      ? `would take ${formatCount(yearsSaved, 'year')} off your sleep age`
      : 'would help most';
  const isEstimatedStage = estimated && (factor.kind === 'deep' || factor.kind === 'rem');
  const caveat = isEstimatedStage ? ' Your figure is an estimate, not a measurement.' : '';
  return `${goal} ${effect}. ${tip}${caveat}`;
}

function describeFactorGoal({ kind, value, reference }: SleepAgeFactor): {
  goal: string;
  tip: string;
} {
  switch (kind) {
    case 'duration':
      return value < reference
        ? {
            goal: `Sleeping ${formatDuration(reference - value)} more a night`,
            tip: 'Start by going to bed a little earlier.',
          }
        : {
            goal: `Averaging ${formatDuration(reference)} a night`,
            tip: 'Some people need more, so do not cut sleep that leaves you rested.',
          };
    case 'efficiency':
      return {
        goal: `Being asleep for ${reference}% of your time in bed`,
        tip: 'Try winding down before you get into bed.',
      };
    case 'deep':
      return {
        goal: `Reaching ${reference}% deep sleep`,
        tip: 'Daytime exercise and an earlier last coffee are worth a try.',
      };
    case 'rem':
      return {
        goal: `Reaching ${reference}% REM sleep`,
        tip: 'A steady wake time and less alcohol before bed are worth a try.',
      };
  }
}
