import type {
  Habit,
  HabitComparison,
  HabitGroup,
  Pattern,
  PatternStrength,
  PendingPattern,
  ReadyPattern,
} from './patterns';
import { formatCount } from '../format/count';
import { formatSigned } from '../format/signedNumber';

export interface PatternText {
  name: string;
  /** The caption of the scatter plot's horizontal axis. */
  axisLabel: string;
  /** "Need more nights", "No clear link", "Early hint", or the strength of a significant link. */
  label: string;
  description: string;
  /** The score difference between the habit's higher and lower days. */
  comparison: string | null;
}

interface HabitWording {
  name: string;
  axisLabel: string;
  increase: string;
  checkIn: string;
}

const HABIT_WORDINGS: Record<Habit, HabitWording> = {
  exercise: {
    name: 'Exercise',
    axisLabel: 'Minutes of exercise',
    increase: 'more exercise',
    checkIn: 'your minutes of exercise when you stretch',
  },
  caffeine: {
    name: 'Caffeine',
    axisLabel: 'Cups of caffeine',
    increase: 'more caffeine',
    checkIn: 'your cups in the caffeine check-in',
  },
  stress: {
    name: 'Stress',
    axisLabel: 'Stress, 5 is highest',
    increase: 'more stress',
    checkIn: 'your stress in the journal',
  },
  mood: {
    name: 'Mood',
    axisLabel: 'Mood, 5 is best',
    increase: 'a better mood',
    checkIn: 'your mood in the journal',
  },
};

const STRENGTH_LABELS: Record<PatternStrength, string> = {
  none: 'No clear link',
  weak: 'Weak link',
  moderate: 'Moderate link',
  strong: 'Strong link',
};

export function describePattern(pattern: Pattern): PatternText {
  const { name, axisLabel } = HABIT_WORDINGS[pattern.habit];
  if (pattern.status === 'needsNights') {
    return {
      name,
      axisLabel,
      label: 'Need more nights',
      description: describeMissingNights(pattern),
      comparison: null,
    };
  }
  return {
    name,
    axisLabel,
    label: pattern.isEarlyHint ? 'Early hint' : STRENGTH_LABELS[pattern.strength],
    description: describeLink(pattern),
    comparison: pattern.comparison && describeComparison(pattern.habit, pattern.comparison),
  };
}

/** "+0.46", or a dash for a pattern without a correlation. */
export function formatCorrelation(pattern: Pattern): string {
  const correlation = pattern.status === 'ready' ? pattern.correlation : null;
  return correlation === null ? '–' : formatSigned(correlation, 2);
}

/** "0–2 cups", "30 min", "stress 4–5" */
export function formatHabitRange(habit: Habit, { minValue, maxValue }: HabitGroup): string {
  const range = minValue === maxValue ? `${minValue}` : `${minValue}–${maxValue}`;
  if (habit === 'exercise') return `${range} min`;
  if (habit === 'caffeine') return `${range} ${range === '1' ? 'cup' : 'cups'}`;
  return `${habit} ${range}`;
}

function describeMissingNights({ habit, missingNightCount }: PendingPattern): string {
  return `${formatCount(missingNightCount, 'more night')} to go. Enter ${HABIT_WORDINGS[habit].checkIn}, then log the night that follows.`;
}

function describeLink({
  habit,
  nightCount,
  correlation,
  strength,
  isEarlyHint,
}: ReadyPattern): string {
  const { name, increase } = HABIT_WORDINGS[habit];
  const introduction = `Over ${formatCount(nightCount, 'night')},`;
  if (correlation === null || strength === 'none') {
    return `${introduction} there is no clear link between ${name.toLowerCase()} and your score.`;
  }
  const link = `${introduction} ${increase} goes with a ${correlation > 0 ? 'higher' : 'lower'} score.`;
  return isEarlyHint ? `${link} The link looks ${strength}, but it could still be chance.` : link;
}

function describeComparison(
  habit: Habit,
  { lower, higher, scoreDifference }: HabitComparison,
): string {
  const describeDays = (group: HabitGroup): string =>
    `after days with ${formatHabitRange(habit, group)} (${formatCount(group.nightCount, 'night')})`;
  if (scoreDifference === 0)
    return `Your average score was the same ${describeDays(higher)} as ${describeDays(lower)}.`;
  const direction = scoreDifference > 0 ? 'higher' : 'lower';
  return `Your average score was ${formatCount(Math.abs(scoreDifference), 'point')} ${direction} ${describeDays(higher)} than ${describeDays(lower)}.`;
}
