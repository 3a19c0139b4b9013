import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { showNotice } from '@/components/feedback/notices';
import { ProgressCard } from '@/components/feedback/ProgressCard';
import { SubmitButton } from '@/components/feedback/SubmitButton';
import { Entrance } from '@/components/layout/Entrance';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { formatCount } from '@/domain/format/count';
import type { CalendarDate } from '@/domain/time/calendarDate';
import { useAction } from '@/hooks/useAction';
import { useProgress } from '@/hooks/useProgress';
import { confirmImport, type ImportPreview } from '@/stores/imports/importActions';

import { ConflictList } from './ConflictList';
import { PreviewSummary, SkippedList } from './PreviewSummary';

const FAILURE_MESSAGE =
  'The import stopped. Check that your phone has free space. Trying again adds only what is missing.';

interface ImportReviewProps {
  preview: ImportPreview;
  onImported: (nightCount: number) => void;
  onCancel: () => void;
}

export function ImportReview({ preview, onImported, onCancel }: ImportReviewProps): ReactNode {
  const { newNights, updatedNights, conflicts, skippedRecords } = preview.plan;
  const [confirmedDates, setConfirmedDates] = useState<ReadonlySet<CalendarDate>>(new Set());
  const nightCount = newNights.length + updatedNights.length + confirmedDates.size;
  const progress = useProgress();
  const storing = useAction(confirmImport, { onSuccess: () => onImported(nightCount) });
  usePreventRemove(storing.isPending, () =>
    showNotice({ message: 'Still importing your nights.' }),
  );

  const emptyLabel = conflicts.length > 0 ? 'No night selected' : 'Nothing to import';
  const importLabel = nightCount > 0 ? `Import ${formatCount(nightCount, 'night')}` : emptyLabel;
  const footer = storing.isPending ? (
    <ProgressCard title="Saving your nights" fraction={progress.fraction ?? 0} />
  ) : (
    <>
      <SubmitButton
        label={importLabel}
        isDisabled={nightCount === 0}
        onPress={() => storing.run(preview, confirmedDates, progress.report)}
        action={storing}
        error={storing.hasFailed ? FAILURE_MESSAGE : undefined}
      />
      <ActionButton label="Cancel" variant="plain" onPress={onCancel} />
    </>
  );

  return (
    <Screen header={<NavigationBar title="Import" />} footer={footer}>
      <Entrance style={{ pointerEvents: storing.isPending ? 'none' : 'auto' }}>
        <PreviewSummary preview={preview} />
        {conflicts.length > 0 && (
          <ConflictList
            conflicts={conflicts}
            confirmedDates={confirmedDates}
            onChange={setConfirmedDates}
          />
        )}
        {skippedRecords.length > 0 && <SkippedList records={skippedRecords} />}
      </Entrance>
    </Screen>
  );
}
