import type { ScheduleSpan } from './scheduleChart';
import type { TrendBucket, Trends } from './trends';
import type { TrendSeries } from './trendSeries';
import { formatCount } from '../format/count';
import type { DateFormatter } from '../format/dateFormatter';
import { formatCompactDuration, formatDuration } from '../format/duration';
import { roundToStep } from '../math';
import { getMonthKey } from '../time/calendarDate';
import { MINUTES_PER_HOUR, shiftClockTime, type ClockTime } from '../time/clockTime';

/** The number of buckets from one axis label to the next. */
const LABEL_INTERVALS = { week: 1, month: 14, year: 2 };
/** From this size, sleep debt is shown in whole hours. */
const ROUNDED_SLEEP_DEBT_MIN = 600;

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

export function formatSleepDebt(sleepDebtMin: number): string {
  const stepMin = sleepDebtMin < ROUNDED_SLEEP_DEBT_MIN ? 1 : MINUTES_PER_HOUR;
  return formatCompactDuration(roundToStep(sleepDebtMin, stepMin));
}

/** One label per bucket, empty where the axis has no room. The last bucket always has one. */
export function listAxisLabels({ period, buckets }: Trends, formatter: DateFormatter): string[] {
  const formatLabel = {
    week: formatter.formatWeekday,
    month: formatter.formatShortDate,
    year: formatter.formatShortMonth,
  }[period];
  return buckets.map(({ startDate }, index) =>
    (buckets.length - 1 - index) % LABEL_INTERVALS[period] === 0 ? formatLabel(startDate) : '',
  );
}

/** "Mon 11 Jan", or "January 2027" when the period is a year. */
export function formatBucketName(
  { period }: Trends,
  { startDate }: TrendBucket,
  formatter: DateFormatter,
): string {
  return period === 'year'
    ? formatter.formatMonth(getMonthKey(startDate))
    : formatter.formatDate(startDate);
}

/** "23:00 – 07:00". The offsets of `span` count from `targetBedtime`. */
export function formatScheduleSpan(
  span: ScheduleSpan,
  targetBedtime: ClockTime,
  { formatTime }: DateFormatter,
): string {
  return [span.bedOffsetMin, span.wakeOffsetMin]
    .map((offsetMin) => formatTime(shiftClockTime(targetBedtime, offsetMin)))
    .join(' – ');
}

/** The times and sleep of the bucket at `index`, which are means when the period is a year. */
export function describeBucket(trends: Trends, index: number, formatter: DateFormatter): string {
  const span = trends.schedule.spans[index];
  const sleep = trends.series.sleepMin.points[index];
  if (!span || !sleep) return 'Nothing logged';
  const times = formatScheduleSpan(span, trends.schedule.targetBedtime, formatter);
  const text = `${times}, ${formatDuration(sleep.value)} asleep`;
  return trends.period === 'year'
    ? `${text}, averaged over ${formatCount(sleep.nightCount, 'night')}`
    : text;
}

/** The text equivalent of one line of a trend chart. */
export function describeMetric(
  name: string,
  unit: string,
  { points, average }: TrendSeries,
): string {
  if (!average) return `${name}: not measured.`;
  const values = points.flatMap((point) => point?.value ?? []);
  const range = `from ${Math.min(...values)} to ${Math.max(...values)}${unit}`;
  return `${name}: ${average.estimated ? 'estimated ' : ''}average ${average.value}${unit}, ${range}.`;
}
