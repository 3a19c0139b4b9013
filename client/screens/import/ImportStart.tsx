import { useState, type ReactNode } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { Banner } from '@/components/feedback/Banner';
import { DuskCard } from '@/components/feedback/DuskCard';
import { ProgressCard } from '@/components/feedback/ProgressCard';
import { Entrance } from '@/components/layout/Entrance';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { ImportError } from '@/domain/imports/files/importError';
import { BACKFILL_DAY_COUNT } from '@/domain/imports/syncWindow';
import { useAction } from '@/hooks/useAction';
import { useHealthStore } from '@/hooks/useHealthSync';
import { useProgress } from '@/hooks/useProgress';
import type { StackRoutes } from '@/navigation/routes';
import {
  previewFileImport,
  previewHealthImport,
  type ImportPreview,
} from '@/stores/imports/importActions';

import { ImportSources } from './ImportSources';

interface ImportStartProps {
  origin: StackRoutes['Import']['origin'];
  /** Receives null when the user cancels the picker. */
  onPreview: (preview: ImportPreview | null) => void;
}

export function ImportStart({ origin, onPreview }: ImportStartProps): ReactNode {
  const { storeName } = useHealthStore();
  const isFileImport = origin === 'files';
  const [refusal, setRefusal] = useState<string | null>(null);
  const progress = useProgress();
  const reading = useAction(isFileImport ? previewFileImport : previewHealthImport, {
    onSuccess: onPreview,
    onFailure: (error) => setRefusal(error instanceof ImportError ? error.message : null),
  });

  function startReading(): void {
    progress.reset();
    reading.run(progress.report);
  }

  const failure = `${isFileImport ? 'The files' : storeName} could not be read. Try again.`;
  const footer =
    reading.isPending && progress.fraction !== null ? (
      <ProgressCard title="Reading your nights" fraction={progress.fraction} />
    ) : (
      <ActionButton
        label={isFileImport ? 'Choose files' : `Read ${storeName}`}
        isBusy={reading.isPending}
        onPress={startReading}
      />
    );

  return (
    <Screen
      scrollKey={reading.hasFailed ? 'refusal' : 'start'}
      header={<NavigationBar title="Import" />}
      footer={footer}
    >
      {reading.hasFailed && (
        <Banner tone="error" title="Nothing was imported" message={refusal ?? failure} />
      )}
      <Entrance>
        {isFileImport ? (
          <ImportSources />
        ) : (
          <DuskCard
            title={`Compare the last ${BACKFILL_DAY_COUNT} days`}
            message={`See which nights in ${storeName} are missing here or differ from yours. Nothing changes until you confirm.`}
          />
        )}
      </Entrance>
    </Screen>
  );
}
