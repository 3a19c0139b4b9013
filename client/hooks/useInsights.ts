import { useDeferredValue } from 'react';
import { useStore } from 'zustand';

import {
  computeArchetype,
  type ArchetypeCode,
  type ArchetypeResult,
} from '@/domain/insights/archetype';
import { SUMMARY_NIGHT_COUNT } from '@/domain/insights/nightSummary';
import { computePatterns, getPatternInputRange, type Pattern } from '@/domain/insights/patterns';
import { isSignalDismissed } from '@/domain/insights/signalDismissal';
import { computeSignals, type HealthSignal } from '@/domain/insights/signals';
import { computeSleepAge, type SleepAge } from '@/domain/insights/sleepAge';
import { getTrendInputRange, type TrendPeriod } from '@/domain/insights/trendPeriod';
import { computeTrends, type Trends } from '@/domain/insights/trends';
import type { Night } from '@/domain/nights/night';
import { revealedArchetypeDocument } from '@/stores/insights/revealedArchetype';
import {
  listSignalWindowMonths,
  selectLatestMeasuredMonth,
  signalDismissalsDocument,
} from '@/stores/insights/signals';
import {
  measuredMonthsDocument,
  nightCollection,
  nightCountsDocument,
} from '@/stores/nights/nightDocuments';
import { listLatestMonths } from '@/stores/nights/nightSelectors';
import { routineDayCollection } from '@/stores/routine/routineDocuments';

import { useAppContext } from './useAppContext';
import {
  combineLoads,
  mapLoad,
  useDocument,
  useLazyDocument,
  useMonths,
  useRange,
  type Load,
} from './useDocuments';
import { useToday } from './useEnvironment';
import { useLatestNights } from './useNights';
import { useProfile } from './useProfile';

export interface ArchetypeState {
  result: ArchetypeResult;
  revealedCode: ArchetypeCode | null;
}

export interface SignalState {
  /** The input of the all-clear text and of the doctor's summary. */
  nights: Night[];
  activeSignals: HealthSignal[];
  dismissedSignals: HealthSignal[];
}

/** The result is deferred, so that neither a tap nor the last month's parse also computes a year. */
export function useTrends(period: TrendPeriod): Load<Trends> {
  const today = useToday();
  const { bedtimeTarget, wakeTarget } = useProfile();
  const target = { bedTime: bedtimeTarget, wakeTime: wakeTarget };
  const load = useRange(nightCollection, getTrendInputRange(period, today));
  const input = useDeferredValue({ load, options: { period, today, target } });
  return mapLoad(input.load, (nights) => computeTrends(nights, input.options));
}

export function useArchetype(): Load<ArchetypeState> {
  const load = combineLoads(
    useLatestNights(SUMMARY_NIGHT_COUNT),
    useLazyDocument(revealedArchetypeDocument),
  );
  return mapLoad(load, ([nights, revealedCode]) => ({
    result: computeArchetype(nights),
    revealedCode,
  }));
}

/** The value is null when no night is stored. */
export function useSleepAge(): Load<SleepAge | null> {
  const today = useToday();
  const { birthYear } = useProfile();
  const load = useLatestNights(SUMMARY_NIGHT_COUNT);
  return mapLoad(load, (nights) => computeSleepAge(nights, { birthYear, today }));
}

export function usePatterns(): Load<Pattern[]> {
  const today = useToday();
  const range = getPatternInputRange(today);
  const load = combineLoads(
    useRange(nightCollection, range),
    useRange(routineDayCollection, range),
  );
  return mapLoad(load, ([nights, habitLogs]) =>
    Object.values(computePatterns(nights, habitLogs, today)),
  );
}

export function useSignals(): Load<SignalState> {
  const load = combineLoads(useSignalNights(), useLazyDocument(signalDismissalsDocument));
  return mapLoad(load, ([nights, dismissals]) => {
    const signals = computeSignals(nights);
    return {
      nights,
      activeSignals: signals.filter((signal) => !isSignalDismissed(dismissals, signal)),
      dismissedSignals: signals.filter((signal) => isSignalDismissed(dismissals, signal)),
    };
  });
}

/** The latest nights, and those around the latest measured night however old it is. */
function useSignalNights(): Load<Night[]> {
  const { cache } = useAppContext().database;
  const measuredMonths = useLazyDocument(measuredMonthsDocument);
  const measuredMonth = useStore(cache, (documents) =>
    measuredMonths.status === 'ready'
      ? selectLatestMeasuredMonth(documents, measuredMonths.value)
      : undefined,
  );
  const months = new Set([
    ...(measuredMonth ? listSignalWindowMonths(measuredMonth) : []),
    ...listLatestMonths(useDocument(nightCountsDocument), SUMMARY_NIGHT_COUNT),
  ]);
  const nights = useMonths(nightCollection, [...months]);
  return measuredMonths.status === 'ready' ? nights : measuredMonths;
}
