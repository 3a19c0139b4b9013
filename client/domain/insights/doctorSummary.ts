import { summarizeLatestNights, type NightSummary } from './nightSummary';
import { computeSignals, type HealthSignal, type SignalNight } from './signals';
import { describeSignal, listUncheckedNotes } from './signalText';
import { formatCount } from '../format/count';
import type { DateFormatter } from '../format/dateFormatter';
import { formatDuration } from '../format/duration';
import { roundHalfUp } from '../math';
import type { Night } from '../nights/night';
import type { CalendarDate } from '../time/calendarDate';

/**
 * Plain text for the share sheet, with dismissed signals included. `nights` must cover the windows
 * of both `computeSignals` and `summarizeLatestNights`.
 */
export function formatDoctorSummary(
  nights: Night[],
  today: CalendarDate,
  formatter: DateFormatter,
): string {
  const signals = computeSignals(nights);
  const signalSections = signals.map((signal) => formatSignalSection(signal, formatter));
  return [
    `Sleep summary from Duskwell, ${formatter.formatLongDate(today)}`,
    formatOverview(nights, formatter),
    ...(signals.length > 0 ? signalSections : [formatAllClear(nights)]),
    'Any heart rate or oxygen figure here comes from a consumer wearable. Estimates of either are left out.',
    'This is not a diagnosis. Duskwell is not a medical device.',
  ]
    .filter((section) => section !== null)
    .join('\n\n');
}

function formatOverview(nights: Night[], formatter: DateFormatter): string | null {
  const summary = summarizeLatestNights(nights);
  if (!summary) return null;
  const { startDate, endDate } = summary.range;
  const dates = [...new Set([startDate, endDate])].map(formatter.formatLongDate).join(' to ');
  return [
    `Latest ${formatCount(summary.nightCount, 'logged night')}, ${dates}`,
    `- Median bedtime: ${formatter.formatTime(summary.medianBedtime)}`,
    `- Average time asleep: ${formatDuration(summary.sleepMin)}`,
    `- Average sleep efficiency: ${roundHalfUp(summary.efficiencyPercent)}%`,
    `- Average awakenings a night: ${roundHalfUp(summary.awakenings, 1)}`,
    describeSources(summary),
  ].join('\n');
}

function describeSources({ nightCount, manualNightCount }: NightSummary): string {
  const wearableNightCount = nightCount - manualNightCount;
  return [
    manualNightCount > 0
      ? `${formatCount(manualNightCount, 'night')} self-reported, with time asleep and efficiency estimated from my answers.`
      : null,
    wearableNightCount > 0 ? `${formatCount(wearableNightCount, 'night')} from a wearable.` : null,
  ]
    .filter((sentence) => sentence !== null)
    .join(' ');
}

function formatAllClear(nights: Night[]): string {
  return [
    'No signal was raised, which does not rule anything out.',
    ...listUncheckedNotes(nights),
  ].join(' ');
}

function formatSignalSection(signal: HealthSignal, formatter: DateFormatter): string {
  const { title, finding } = describeSignal(signal, 'firstPerson');
  const nightLines = signal.nights.map(
    (night) => `- ${formatter.formatLongDate(night.date)}: ${formatNightDetails(night, signal)}`,
  );
  return [signal.estimated ? `${title} (estimated)` : title, finding, ...nightLines].join('\n');
}

function formatNightDetails(night: SignalNight, signal: HealthSignal): string {
  const oxygenText = `lowest oxygen ${night.spo2Min}%`;
  if (signal.kind === 'lowOxygen') return oxygenText;
  if (signal.kind === 'highHr') return `average heart rate ${night.hrAvg} bpm`;

  const details = [
    night.snoring ? 'snoring' : null,
    formatCount(night.awakenings, 'awakening'),
    night.estimated || signal.estimated ? null : oxygenText,
  ].filter((detail) => detail !== null);
  return `${details.join(', ')} (${night.estimated ? 'self-reported' : 'wearable'})`;
}
