import { selectNightsInRange, sortNights } from './nightSelection';
import type { Night } from '../nights/night';
import { getTrailingRange, isInRange, type CalendarDate } from '../time/calendarDate';

/** Signals read this many days up to the latest night, and up to the latest measured night. */
export const SIGNAL_DAY_COUNT = 30;

export const SIGNAL_KINDS = ['apnea', 'lowOxygen', 'highHr'] as const;
export type SignalKind = (typeof SIGNAL_KINDS)[number];

export const SIGNAL_THRESHOLDS = {
  apnea: { awakenings: 5, spo2Min: 90, nightCount: 3, dayCount: 14 },
  lowOxygen: { spo2Min: 88, nightCount: 2 },
  highHr: { hrAvg: 80, nightCount: 3 },
};

/** A qualifying night. `hrAvg` and `spo2Min` are measured values or null, never estimates. */
export interface SignalNight extends Pick<
  Night,
  'id' | 'date' | 'snoring' | 'awakenings' | 'hrAvg' | 'spo2Min'
> {
  estimated: boolean;
}

export interface HealthSignal {
  kind: SignalKind;
  /** True when the measured nights alone do not raise the signal. */
  estimated: boolean;
  /** Oldest first. */
  nights: SignalNight[];
}

/** All current signals, dismissed ones included, in the order of `SIGNAL_KINDS`. */
export function computeSignals(nights: Night[]): HealthSignal[] {
  const { lowOxygen, highHr } = SIGNAL_THRESHOLDS;
  const measuredNights = selectLatestWindow(nights.filter((night) => !night.hrEstimated));
  const manualNights = selectLatestWindow(nights).filter((night) => night.estimated);
  const lowOxygenNights = measuredNights.filter((night) => isOxygenBelow(night, lowOxygen.spo2Min));
  const highHrNights = measuredNights.filter(({ hrAvg }) => hrAvg !== null && hrAvg > highHr.hrAvg);
  return [
    findApneaSignal(sortNights([...measuredNights, ...manualNights])),
    createMeasuredSignal('lowOxygen', lowOxygenNights),
    createMeasuredSignal('highHr', highHrNights),
  ].filter((signal) => signal !== null);
}

/** The kinds for which the latest `SIGNAL_DAY_COUNT` days hold too little data to raise a signal. */
export function listUncheckedKinds(nights: Night[]): SignalKind[] {
  const latestNights = selectLatestWindow(nights);
  const usableNights: Record<SignalKind, SignalNight[]> = {
    apnea: selectClusteredNights(
      latestNights.filter((night) => night.estimated || night.spo2Min !== null),
    ),
    lowOxygen: latestNights.filter((night) => night.spo2Min !== null),
    highHr: latestNights.filter((night) => night.hrAvg !== null),
  };
  return SIGNAL_KINDS.filter(
    (kind) => usableNights[kind].length < SIGNAL_THRESHOLDS[kind].nightCount,
  );
}

function selectLatestWindow(nights: Night[]): SignalNight[] {
  const latestNight = sortNights(nights).pop();
  if (!latestNight) return [];
  const range = getTrailingRange(latestNight.date, SIGNAL_DAY_COUNT);
  return selectNightsInRange(nights, range).map(toSignalNight);
}

function toSignalNight(night: Night): SignalNight {
  return {
    id: night.id,
    date: night.date,
    snoring: night.snoring,
    awakenings: night.awakenings,
    hrAvg: night.hrEstimated ? null : night.hrAvg,
    spo2Min: night.hrEstimated ? null : night.spo2Min,
    estimated: night.hrEstimated,
  };
}

function createMeasuredSignal(
  kind: Exclude<SignalKind, 'apnea'>,
  nights: SignalNight[],
): HealthSignal | null {
  return nights.length >= SIGNAL_THRESHOLDS[kind].nightCount
    ? { kind, estimated: false, nights }
    : null;
}

function findApneaSignal(nights: SignalNight[]): HealthSignal | null {
  const clusteredNights = selectClusteredNights(nights.filter(isApneaNight));
  if (clusteredNights.length === 0) return null;
  const measuredNights = clusteredNights.filter((night) => !night.estimated);
  const estimated = selectClusteredNights(measuredNights).length === 0;
  return { kind: 'apnea', estimated, nights: clusteredNights };
}

function isApneaNight(night: SignalNight): boolean {
  const { awakenings, spo2Min } = SIGNAL_THRESHOLDS.apnea;
  const isDisturbed = night.snoring === true || night.awakenings >= awakenings;
  return isDisturbed && (night.estimated || isOxygenBelow(night, spo2Min));
}

/** The `nights` that lie in some span of `dayCount` days with at least `nightCount` of them. */
function selectClusteredNights(nights: SignalNight[]): SignalNight[] {
  const { nightCount, dayCount } = SIGNAL_THRESHOLDS.apnea;
  const getClusterEndingAt = (endDate: CalendarDate): SignalNight[] => {
    const range = getTrailingRange(endDate, dayCount);
    return nights.filter((night) => isInRange(night.date, range));
  };
  const clusters = nights.map((night) => getClusterEndingAt(night.date));
  return [...new Set(clusters.filter((cluster) => cluster.length >= nightCount).flat())];
}

function isOxygenBelow({ spo2Min }: SignalNight, limitPercent: number): boolean {
  return spo2Min !== null && spo2Min < limitPercent;
}
