import { mean } from 'simple-statistics';

import { NO_NIGHTS_NOTE, type Answer, type AnswerContext } from './answer';
import { formatCount } from '../../format/count';
import { computeSignals, type SignalKind } from '../../insights/signals';
import { describeSignal } from '../../insights/signalText';
import { roundHalfUp } from '../../math';
import type { Night } from '../../nights/night';
import type { CoachData } from '../coachData';
import { emphasize } from '../reply';
import type { Scope } from '../scope';

const SNORING_EXPLANATION =
  'Snoring comes from a narrowed airway, and sleeping on your back, alcohol or a blocked nose make it likelier.';
const UNNOTICED_SNORING_NOTE =
  'Snoring is easy to miss while you sleep, so take it seriously if someone hears it, or sees you stop breathing.';
const SNORING_REFERRAL =
  'I can’t tell whether it is sleep apnea or rule that out. See a doctor about loud snoring, gasping, pauses in breathing or daytime sleepiness.';
const VITALS_EXPLANATION =
  'Heart rate drops during sleep, often to 40 to 70 bpm, and blood oxygen mostly stays at 95% or above. Alcohol, illness, stress and late exercise can raise your pulse.';
const VITALS_REFERRAL =
  'I can’t say what a reading means for your health. Tell a doctor about oxygen under 90%, a racing heart or any reading that worries you.';

function describeSignals({ nights }: CoachData, kinds: SignalKind[]): string[] {
  return computeSignals(nights)
    .filter(({ kind }) => kinds.includes(kind))
    .map(
      (signal) =>
        `Your health signals, which cover 30 days, show something to raise with a doctor: ${describeSignal(signal).finding}`,
    );
}

/** Null when no night of `scope` has an answer about `symptom`, as with a wearable's nights. */
function describeSymptom(
  { nights, opening }: Scope,
  symptom: 'snoring' | 'racingHeart',
): string | null {
  const name = symptom === 'snoring' ? 'snoring' : 'a racing heart';
  const answers = nights.flatMap((night) => night[symptom] ?? []);
  const count = answers.filter(Boolean).length;
  if (answers.length === 0) return null;
  if (count === 0) return `${opening} you ${emphasize('didn’t notice')} ${name}.`;
  if (answers.length === 1) return `${opening} you ${emphasize('noticed')} ${name}.`;
  return `${opening} you noticed ${name} on ${emphasize(`${count} of ${formatCount(answers.length, 'night')}`)}.`;
}

export function answerSnoring({ intent, scope, data }: AnswerContext): Answer {
  const report = scope
    ? (describeSymptom(scope, 'snoring') ?? 'Your imported nights don’t record snoring.')
    : NO_NIGHTS_NOTE;
  const asksForNumbers = intent === 'status' || intent === 'compare';
  const isUnconfirmed = asksForNumbers && !scope?.nights.some((night) => night.snoring);
  return {
    lead: asksForNumbers ? [report] : [SNORING_EXPLANATION, report],
    details: [
      isUnconfirmed ? UNNOTICED_SNORING_NOTE : null,
      ...describeSignals(data, ['apnea']),
      SNORING_REFERRAL,
    ],
    steps: isUnconfirmed ? ['snoringCheck', 'sideSleeping'] : ['sideSleeping', 'alcohol'],
  };
}

/** Null when `nights` have no measured value. Estimates are never quoted. */
function describeReadings(nights: Night[]): string | null {
  const measuredNights = nights.filter((night) => !night.hrEstimated);
  const heartRates = measuredNights.flatMap((night) => night.hrAvg ?? []);
  const oxygenMeans = measuredNights.flatMap((night) => night.spo2Avg ?? []);
  const oxygenLows = measuredNights.flatMap((night) => night.spo2Min ?? []);
  const readings = [
    heartRates.length > 0 &&
      `an average heart rate of ${emphasize(`${roundHalfUp(mean(heartRates))} bpm`)}`,
    oxygenMeans.length > 0 &&
      `average blood oxygen of ${emphasize(`${roundHalfUp(mean(oxygenMeans))}%`)}`,
    oxygenLows.length > 0 && `an oxygen low of ${Math.min(...oxygenLows)}%`,
  ].filter((reading) => reading !== false);
  const lastReading = readings.pop();
  if (!lastReading) return null;
  return readings.length > 0 ? `${readings.join(', ')} and ${lastReading}` : lastReading;
}

function describeVitals({ nights, opening, reference }: Scope, isComparison: boolean): string {
  const readings = describeReadings(nights);
  if (!readings) {
    return `I have ${emphasize('no measured')} heart rate or oxygen for that time. For a night you log by hand, the review only estimates them from your answers.`;
  }
  const earlierReadings = isComparison ? describeReadings(reference?.nights ?? []) : null;
  const earlierSentence = earlierReadings ? ` Before that it recorded ${earlierReadings}.` : '';
  return `${opening} your wearable recorded ${readings}.${earlierSentence}`;
}

export function answerVitals({ intent, scope, data }: AnswerContext): Answer {
  const report = scope ? describeVitals(scope, intent === 'compare') : NO_NIGHTS_NOTE;
  const hasRacingHeart = scope?.nights.some((night) => night.racingHeart) ?? false;
  const asksForNumbers = intent !== 'why' && intent !== 'explain';
  return {
    lead: [asksForNumbers ? report : VITALS_EXPLANATION],
    details: [
      asksForNumbers ? VITALS_EXPLANATION : report,
      scope && hasRacingHeart ? describeSymptom(scope, 'racingHeart') : null,
      ...describeSignals(data, ['lowOxygen', 'highHr']),
      VITALS_REFERRAL,
    ],
    steps: hasRacingHeart ? ['heartDoctor'] : ['breathing', 'alcohol'],
  };
}
