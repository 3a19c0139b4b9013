import {
  listUncheckedKinds,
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

/** The screen addresses the user; in the doctor's summary, the user is the speaker. */
const PRONOUNS = {
  secondPerson: { subject: 'You', possessive: 'Your' },
  firstPerson: { subject: 'I', possessive: 'My' },
};

type GrammaticalPerson = keyof typeof PRONOUNS;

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

export function describeSignal(
  signal: HealthSignal,
  person: GrammaticalPerson = 'secondPerson',
): SignalText {
  return {
    title: TITLES[signal.kind],
    finding: describeFinding(signal, person),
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
  return {
    title: 'No signals right now',
    description: [
      'Your latest nights raise no signal.',
      ...listUncheckedNotes(nights),
      caveat,
    ].join(' '),
  };
}

/** Sentences that name the checks for which the latest nights hold too little data. */
export function listUncheckedNotes(nights: Night[]): string[] {
  const uncheckedKinds = listUncheckedKinds(nights);
  const vitalNames = [
    uncheckedKinds.includes('lowOxygen') ? 'oxygen' : null,
    uncheckedKinds.includes('highHr') ? 'heart rate' : null,
  ].filter((name) => name !== null);
  return [
    vitalNames.length > 0
      ? `Without enough recent readings from a wearable, ${vitalNames.join(' and ')} could not be checked.`
      : null,
    uncheckedKinds.includes('apnea')
      ? `Checking breathing takes ${apnea.nightCount} nights in ${apnea.dayCount} days, logged by hand or with an oxygen reading.`
      : null,
  ].filter((note) => note !== null);
}

function describeFinding(signal: HealthSignal, person: GrammaticalPerson): string {
  const { possessive } = PRONOUNS[person];
  const nightCountText = formatCount(signal.nights.length, 'night');
  switch (signal.kind) {
    case 'apnea':
      return describeApneaFinding(signal, person);
    case 'lowOxygen':
      return `${possessive} wearable recorded blood oxygen below ${lowOxygen.spo2Min}% on ${nightCountText}.`;
    case 'highHr':
      return `${possessive} wearable recorded an average sleeping heart rate above ${highHr.hrAvg} bpm on ${nightCountText}.`;
  }
}

function describeApneaFinding(
  { nights, estimated }: HealthSignal,
  person: GrammaticalPerson,
): string {
  const { subject, possessive } = PRONOUNS[person];
  const { awakenings, spo2Min } = apnea;
  const signs = `snoring or ${awakenings} or more awakenings`;
  const reportedCount = nights.filter((night) => night.estimated).length;
  const measuredCount = nights.length - reportedCount;
  const oxygenText = estimated ? 'a dip in blood oxygen' : `blood oxygen below ${spo2Min}%`;
  return [
    reportedCount > 0
      ? `${subject} reported ${signs} on ${formatCount(reportedCount, 'night')}.`
      : null,
    measuredCount > 0
      ? `${possessive} wearable recorded ${oxygenText} on ${formatCount(measuredCount, 'night')} with ${signs}.`
      : null,
  ]
    .filter((sentence) => sentence !== null)
    .join(' ');
}
