import type { SkippedRecord, SkipReason } from './nightBatch';

export interface SkipGroup {
  reason: SkipReason;
  count: number;
  firstRecord: SkippedRecord;
}

/** One group per reason, largest first. */
export function groupSkippedRecords(records: SkippedRecord[]): SkipGroup[] {
  const groups = new Map<SkipReason, SkipGroup>();
  for (const record of records) {
    const { reason } = record;
    const group = groups.get(reason) ?? { reason, count: 0, firstRecord: record };
    group.count += 1;
    groups.set(reason, group);
  }
  return [...groups.values()].sort((first, second) => second.count - first.count);
}
