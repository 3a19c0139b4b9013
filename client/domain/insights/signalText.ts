import {
  selectMeasuredNights,
  SIGNAL_THRESHOLDS,
  type HealthSignal,
  type SignalKind,
} from './signals';
import { formatCount } from '../format/count';
import type { Night } from '../nights/night';
import { getMonthKey, type CalendarDate, type MonthKey } from '../time/calendarDate';

export const NOT_A_DIAGNOSIS_NOTE =
  'This is not a diagnosis. Duskwell is not a medical device, and only a doctor can say what these signs mean.';

export interface SignalText {
  title: string;
  finding: string;
  advice: string;
}

const TITLES: Record<SignalKind, string> = {
  apnea: 'Possible breathing disturbance',
  lowOxygen: 'Low oxygen readings',
  highHr: 'Raised heart rate during sleep',
};

const ADVICE: Record<SignalKind, string> = {
  apnea:
    'This can go with sleep apnea, and also with a cold or a noisy room. It is worth raising with a doctor, especially if you are sleepy during the day.',
  lowOxygen:
    'A loose wearable or sleeping on your arm can give low readings. Repeated ones are still worth raising with a doctor.',
  highHr:
    'This can go with illness, alcohol, stress or late exercise. It is worth raising with a doctor, especially if it is new for you.',
};

const { apnea, lowOxygen, highHr } = SIGNAL_THRESHOLDS;

export const SIGNAL_CHECKS: Record<SignalKind, { name: string; condition: string }> = {
  apnea: {
    name: 'Breathing',
    condition: `Snoring or ${apnea.awakenings} or more awakenings on ${apnea.nightCount} nights in ${apnea.dayCount} days. A wearable night also needs oxygen below ${apnea.spo2Min}%.`,
  },
  lowOxygen: {
    name: 'Blood oxygen',
    condition: `Below ${lowOxygen.spo2Min}% on ${lowOxygen.nightCount} nights, measured by a wearable.`,
  },
  highHr: {
    name: 'Heart rate',
    condition: `An average above ${highHr.hrAvg} bpm on ${highHr.nightCount} nights, measured by a wearable.`,
  },
};

/** The dates of `signal` by month, oldest first. The month supplies the year of an old signal. */
export function groupSignalDates(
  signal: HealthSignal,
): { month: MonthKey; dates: CalendarDate[] }[] {
  const dates = signal.nights.map((night) => night.date);
  return [...new Set(dates.map(getMonthKey))].map((month) => ({
    month,
    dates: dates.filter((date) => getMonthKey(date) === month),
  }));
}

export function describeSignal(signal: HealthSignal): SignalText {
  return {
    title: TITLES[signal.kind],
    finding: describeFinding(signal),
    advice: ADVICE[signal.kind],
  };
}

/** The text for when `computeSignals(nights)` is empty. It names what could not be checked. */
export function describeAllClear(nights: Night[]): { title: string; description: string } {
  const caveat = 'This does not rule anything out, so see a doctor if something worries you.';
  if (nights.length === 0) {
    return {
      title: 'Nothing to check yet',
      description: `Log a few nights and any signals will appear here. ${caveat}`,
    };
  }
  const measuredNights = selectMeasuredNights(nights);
  const uncheckedVitals = [
    measuredNights.every((night) => night.spo2Min === null) ? 'oxygen' : null,
    measuredNights.every((night) => night.hrAvg === null) ? 'heart rate' : null,
  ].filter((vital) => vital !== null);
  const uncheckedNote =
    uncheckedVitals.length > 0
      ? ` Without readings from a wearable, ${uncheckedVitals.join(' and ')} could not be checked.`
      : '';
  return {
    title: 'No signals right now',
    description: `Your latest nights raise no signal.${uncheckedNote} ${caveat}`,
  };
}

function describeFinding(signal: HealthSignal): string {
  const nightCountText = formatCount(signal.nights.length, 'night');
  switch (signal.kind) {
    case 'apnea':
      return describeApneaFinding(signal);
    case 'lowOxygen':
      return `Your wearable recorded blood oxygen below ${lowOxygen.spo2Min}% on ${nightCountText}.`;
    case 'highHr':
      return `Your wearable recorded an average sleeping heart rate above ${highHr.hrAvg} bpm on ${nightCountText}.`;
  }
}

function describeApneaFinding({ nights, estimated }: HealthSignal): string {
  const { awakenings, spo2Min } = apnea;
  const signs = `snoring or ${awakenings} or more awakenings`;
  const reportedCount = nights.filter((night) => night.estimated).length;
  const measuredCount = nights.length - reportedCount;
  const oxygenText = estimated ? 'a dip in blood oxygen' : `blood oxygen below ${spo2Min}%`;
  return [
    reportedCount > 0 ? `You reported ${signs} on ${formatCount(reportedCount, 'night')}.` : null,
    measuredCount > 0
      ? `Your wearable recorded ${oxygenText} on ${formatCount(measuredCount, 'night')} with ${signs}.`
      : null,
  ]
    .filter((sentence) => sentence !== null)
    .join(' ');
}
