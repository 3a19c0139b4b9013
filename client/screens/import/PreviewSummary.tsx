import type { ReactNode } from 'react';

import { PageHeading, SectionHeading } from '@/components/display/Headings';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { palette } from '@/constants/theme';
import { formatCount } from '@/domain/format/count';
import type { DateFormatter } from '@/domain/format/dateFormatter';
import { groupSkippedRecords, type SkipGroup } from '@/domain/imports/importSummary';
import {
  SKIP_REASON_LABELS,
  type NightData,
  type SkippedRecord,
} from '@/domain/imports/nightBatch';
import { useFormatter } from '@/hooks/useEnvironment';
import type { ImportPreview } from '@/stores/imports/importActions';

function describeNights(nights: NightData[], { formatLongDate }: DateFormatter): string {
  const sourceNames = new Set(nights.map(({ sourceName }) => sourceName ?? 'Duskwell'));
  const dates = new Set([nights[0], nights.at(-1)].flatMap((night) => night?.date ?? []));
  return `${[...sourceNames].join(', ')}\n${[...dates].map(formatLongDate).join(' – ')}`;
}

export function PreviewSummary({
  preview: { nights, plan },
}: {
  preview: ImportPreview;
}): ReactNode {
  const formatter = useFormatter();
  if (nights.length === 0) {
    return <PageHeading title="No nights found" subtitle="There is no whole night to import." />;
  }
  return (
    <>
      <PageHeading
        title={`${formatCount(nights.length, 'night')} found`}
        subtitle={describeNights(nights, formatter)}
      />
      <RowGroup>
        <ListRow
          icon="plus"
          color={palette.success}
          title="New"
          value={`${plan.newNights.length}`}
        />
        {plan.updatedNights.length > 0 && (
          <ListRow
            icon="refresh-cw"
            title="Updated"
            subtitle="A fuller record of a measured night"
            value={`${plan.updatedNights.length}`}
          />
        )}
        <ListRow
          icon="check"
          color={palette.coach}
          title="Already here"
          value={`${plan.presentNights.length}`}
        />
      </RowGroup>
    </>
  );
}

function describeExample(
  { count, firstRecord }: SkipGroup,
  formatter: DateFormatter,
): string | undefined {
  const example =
    firstRecord.detail ?? (firstRecord.date && formatter.formatLongDate(firstRecord.date));
  return example && count > 1 ? `First: ${example}` : example;
}

export function SkippedList({ records }: { records: SkippedRecord[] }): ReactNode {
  const formatter = useFormatter();
  return (
    <>
      <SectionHeading title="Skipped" detail={formatCount(records.length, 'record')} />
      <RowGroup>
        {groupSkippedRecords(records).map((group) => (
          <ListRow
            key={group.reason}
            icon="skip-forward"
            color={palette.textSecondary}
            title={SKIP_REASON_LABELS[group.reason]}
            subtitle={describeExample(group, formatter)}
            value={`${group.count}`}
          />
        ))}
      </RowGroup>
    </>
  );
}
