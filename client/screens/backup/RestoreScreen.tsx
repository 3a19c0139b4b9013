import { useState, type ReactNode } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { Banner } from '@/components/feedback/Banner';
import { DuskCard } from '@/components/feedback/DuskCard';
import { ProgressCard } from '@/components/feedback/ProgressCard';
import { Entrance } from '@/components/layout/Entrance';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { useAction } from '@/hooks/useAction';
import { useProgress } from '@/hooks/useProgress';
import { openBackup } from '@/stores/backup/backupActions';
import { BackupError } from '@/stores/backup/backupError';
import type { Backup } from '@/stores/backup/backupFile';

import { RestoreReview } from './RestoreReview';

/** Reachable from the welcome screen too, so it must not require a profile. */
export function RestoreScreen(): ReactNode {
  const [backup, setBackup] = useState<Backup | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);
  const progress = useProgress();
  const reading = useAction(openBackup, {
    onSuccess: setBackup,
    onFailure: (error) => setRefusal(error instanceof BackupError ? error.message : null),
  });
  if (backup) return <RestoreReview backup={backup} onCancel={() => setBackup(null)} />;

  function startReading(): void {
    progress.reset();
    reading.run(progress.report);
  }

  const footer =
    reading.isPending && progress.fraction !== null ? (
      <ProgressCard title="Checking the backup" fraction={progress.fraction} />
    ) : (
      <ActionButton label="Choose backup file" isBusy={reading.isPending} onPress={startReading} />
    );

  return (
    <Screen header={<NavigationBar title="Restore" />} footer={footer}>
      {reading.hasFailed && (
        <Banner
          tone="error"
          title="Nothing was restored"
          message={refusal ?? 'The file could not be read. Try again.'}
        />
      )}
      <Entrance>
        <DuskCard
          title="Pick up where you left off"
          message="Choose the file that you saved under Settings › Backup and restore. You’ll see what it holds before anything changes."
        />
      </Entrance>
    </Screen>
  );
}
