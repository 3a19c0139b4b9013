import { z } from 'zod';

import type { MonthKey } from '@/domain/time/calendarDate';
import { PLAN_LIMITS, type Plan } from '@shared/plans';

import type { StoredDocument } from '../persistence/storedDocument';

type ExportUsage = Record<MonthKey, number>;

/** The number of CSV exports that reached the share sheet, by calendar month. */
export const exportUsageDocument: StoredDocument<ExportUsage> = {
  key: 'device/exportUsage',
  label: 'export count',
  schema: z.record(z.string(), z.int().min(0)),
  defaultValue: {},
};

export function countRemainingExports(usage: ExportUsage, plan: Plan, month: MonthKey): number {
  return Math.max(PLAN_LIMITS[plan].exportsPerMonth - (usage[month] ?? 0), 0);
}
