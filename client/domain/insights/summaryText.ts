import type { NightSummary } from './nightSummary';
import { formatCount } from '../format/count';
import type { DateFormatter } from '../format/dateFormatter';
import { formatDuration } from '../format/duration';
import { roundHalfUp } from '../math';

export type SummaryTopic =
  'score' | 'bedtime' | 'deviation' | 'sleep' | 'efficiency' | 'deep' | 'rem' | 'awakenings';

/** One sentence per topic that states the user's number and does not judge it. */
export function describeSummary(
  summary: NightSummary,
  formatter: DateFormatter,
): Record<SummaryTopic, string> {
  const stageVerb = summary.stagesEstimated ? 'is an estimated' : 'is';
  return {
    score: `Your average score is ${roundHalfUp(summary.score)}.`,
    bedtime: `You usually go to bed around ${formatter.formatTime(summary.medianBedtime)}.`,
    deviation:
      summary.bedtimeDeviationMin < 1
        ? 'Your bedtime hardly varies.'
        : `Your bedtime varies by about ${formatDuration(summary.bedtimeDeviationMin)}.`,
    sleep: `You sleep ${formatDuration(summary.sleepMin)} a night on average.`,
    efficiency: `You are asleep for ${roundHalfUp(summary.efficiencyPercent)}% of your time in bed.`,
    deep: `Deep sleep ${stageVerb} ${roundHalfUp(summary.deepPercent, 1)}% of your sleep.`,
    rem: `REM ${stageVerb} ${roundHalfUp(summary.remPercent, 1)}% of your sleep.`,
    awakenings: `You wake ${formatCount(roundHalfUp(summary.awakenings, 1), 'time')} a night on average.`,
  };
}
