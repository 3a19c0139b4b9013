import type { Trends } from './trends';
import { formatCount } from '../format/count';
import { formatDuration } from '../format/duration';

/** The period's average sleep as a sentence, which is also the chart's text equivalent. */
export function describeAverageSleep({ period, series, sleepChangeMin }: Trends): string {
  const { average } = series.sleepMin;
  if (!average) return `No nights in the past ${period}. Log a night to start your chart.`;

  const averageText = `You averaged ${formatDuration(average.value)} over ${formatCount(average.nightCount, 'night')}`;
  if (sleepChangeMin === null) return `${averageText}.`;
  if (sleepChangeMin === 0) return `${averageText}, the same as the ${period} before.`;
  const direction = sleepChangeMin > 0 ? 'more' : 'less';
  return `${averageText}, ${formatDuration(Math.abs(sleepChangeMin))} ${direction} than the ${period} before.`;
}
