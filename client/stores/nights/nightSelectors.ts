import { sum } from 'simple-statistics';

import type { MonthKey } from '@/domain/time/calendarDate';

import type { NightCounts } from './nightDocuments';

export function countNights(counts: NightCounts): number {
  return sum(Object.values(counts));
}

/** The fewest months that hold the latest `nightCount` nights, oldest first. */
export function listLatestMonths(counts: NightCounts, nightCount: number): MonthKey[] {
  const months: MonthKey[] = [];
  let coveredCount = 0;
  for (const month of Object.keys(counts).sort().reverse()) {
    if (coveredCount >= nightCount) break;
    const monthCount = counts[month] ?? 0;
    if (monthCount > 0) months.unshift(month);
    coveredCount += monthCount;
  }
  return months;
}
