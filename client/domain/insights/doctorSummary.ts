import { summarizeLatestNights } from './nightSummary';
import { computeSignals, type HealthSignal, type SignalNight } from './signals';
import { describeAllClear, describeSignal, NOT_A_DIAGNOSIS_NOTE } from './signalText';
import { describeSummary } from './summaryText';
import { formatCount } from '../format/count';
import type { DateFormatter } from '../format/dateFormatter';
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
    ...(signals.length > 0 ? signalSections : [describeAllClear(nights).description]),
    'Any heart rate or oxygen figure here comes from a consumer wearable. Estimates of either are left out.',
    NOT_A_DIAGNOSIS_NOTE,
  ]
    .filter((section) => section !== null)
    .join('\n\n');
}

function formatOverview(nights: Night[], formatter: DateFormatter): string | null {
  const summary = summarizeLatestNights(nights);
  if (!summary) return null;
  const facts = describeSummary(summary, formatter);
  const { startDate, endDate } = summary.range;
  const dates = [...new Set([startDate, endDate])].map(formatter.formatLongDate).join(' to ');
  const heading = `Latest ${formatCount(summary.nightCount, 'logged night')}, ${dates}`;
  return [heading, facts.bedtime, facts.sleep, facts.efficiency, facts.awakenings].join('\n');
}

function formatSignalSection(signal: HealthSignal, formatter: DateFormatter): string {
  const { title, finding } = describeSignal(signal);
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
