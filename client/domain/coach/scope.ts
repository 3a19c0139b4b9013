import type { Period } from '@shared/coach/question';

import { isDaySleeper, type CoachData } from './coachData';
import { selectNightsInRange } from '../insights/nightSelection';
import { getBaselineRange } from '../nights/baseline';
import { getLastNightDate } from '../nights/lastNight';
import type { Night } from '../nights/night';
import { getRoutineDay, getTrailingRange, shiftDate } from '../time/calendarDate';

/** Fewer nights than this get a caveat. */
const MIN_RELIABLE_NIGHT_COUNT = 3;

export interface NightGroup {
  /** Never empty; oldest first. */
  nights: Night[];
  /** Names the group in a comparison row. */
  label: string;
}

/** The nights that a question is about. */
export interface Scope extends NightGroup {
  /** Starts a sentence about `nights`: "Last night", "Over the last 7 days". */
  opening: string;
  /** The earlier nights to compare with. `name` follows "more than". */
  reference: (NightGroup & { name: string }) | null;
  /** Says that the period asked about has no night, so that `nights` are from another. */
  substitutionNote: string | null;
  /** Says that `nights` are too few to generalize from. */
  caveat: string | null;
}

type RangePeriod = Exclude<Period, 'lastNight' | 'none'>;

const RANGES = {
  thisWeek: {
    dayCount: 7,
    offsetDays: 0,
    name: 'the last 7 days',
    labels: ['This week', 'Week before'],
    referenceName: 'the week before',
  },
  lastWeek: {
    dayCount: 7,
    offsetDays: 7,
    name: 'the previous week',
    labels: ['Last week', 'Week before'],
    referenceName: 'the week before that',
  },
  twoWeeks: {
    dayCount: 14,
    offsetDays: 0,
    name: 'the last 14 days',
    labels: ['Last 14 days', '14 before'],
    referenceName: 'the 14 days before',
  },
  month: {
    dayCount: 30,
    offsetDays: 0,
    name: 'the last 30 days',
    labels: ['Last 30 days', '30 before'],
    referenceName: 'the 30 days before',
  },
} as const satisfies Record<RangePeriod, unknown>;

function describeSmallSample(nightCount: number): string | null {
  if (nightCount >= MIN_RELIABLE_NIGHT_COUNT) return null;
  return `${nightCount === 1 ? 'One night is' : 'Two nights are'} too little to call a pattern.`;
}

function selectLatestNight(data: CoachData, night: Night): Scope {
  const dateText = data.formatter.formatDate(night.date);
  const isLastNight = night.date >= getLastNightDate(data.profile, data.now);
  const recentWording = isDaySleeper(data)
    ? { opening: 'Last time', label: 'Last sleep' }
    : { opening: 'Last night', label: 'Last night' };
  const olderWording = { opening: `On your latest logged night (${dateText})`, label: dateText };
  const baselineNights = selectNightsInRange(data.nights, getBaselineRange(night.date));
  const referenceWording =
    baselineNights.length === 1
      ? { label: 'Previous', name: 'on your previous night' }
      : { label: 'Your usual', name: 'usual' };
  return {
    ...(isLastNight ? recentWording : olderWording),
    nights: [night],
    reference: baselineNights.length > 0 ? { ...referenceWording, nights: baselineNights } : null,
    substitutionNote: null,
    caveat: describeSmallSample(data.nights.length),
  };
}

function selectRange(data: CoachData, period: RangePeriod, latestNight: Night): Scope | null {
  const { dayCount, offsetDays, name, labels, referenceName } = RANGES[period];
  const today = getRoutineDay(data.now);
  const endDate = latestNight.date > today ? latestNight.date : today;
  const selectNights = (daysAgo: number): Night[] =>
    selectNightsInRange(data.nights, getTrailingRange(shiftDate(endDate, -daysAgo), dayCount));

  const nights = selectNights(offsetDays);
  if (nights.length === 0) return null;
  const earlierNights = selectNights(offsetDays + dayCount);
  const countText = nights.length === 1 ? 'one night' : `${nights.length} nights`;
  const sparseOpening = `On the ${countText} you logged in ${name},`;
  return {
    nights,
    label: labels[0],
    opening: nights.length > dayCount / 2 ? `Over ${name}` : sparseOpening,
    reference:
      earlierNights.length > 0
        ? { nights: earlierNights, label: labels[1], name: referenceName }
        : null,
    substitutionNote: null,
    caveat: describeSmallSample(nights.length),
  };
}

/**
 * The nights of `period`, or of `defaultPeriod` when the question names none. A period without
 * nights gives the latest night instead. Null when `data` has no night.
 */
export function selectScope(
  data: CoachData,
  period: Period,
  defaultPeriod: Exclude<Period, 'none'>,
): Scope | null {
  const latestNight = data.nights.at(-1);
  if (!latestNight) return null;
  const latestScope = selectLatestNight(data, latestNight);
  if (period === 'none' && data.nights.length === 1) return latestScope;

  const selectedPeriod = period === 'none' ? defaultPeriod : period;
  if (selectedPeriod === 'lastNight') return latestScope;
  const substitutionNote = `You have no nights logged in ${RANGES[selectedPeriod].name}.`;
  return selectRange(data, selectedPeriod, latestNight) ?? { ...latestScope, substitutionNote };
}
