import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { PageHeading } from '@/components/display/Headings';
import { Banner } from '@/components/feedback/Banner';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { showNotice } from '@/components/feedback/notices';
import { SubmitButton } from '@/components/feedback/SubmitButton';
import { Entrance } from '@/components/layout/Entrance';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { formatCount } from '@/domain/format/count';
import { getRecordedDate, getRecordedTime } from '@/domain/time/timestamp';
import { useAction } from '@/hooks/useAction';
import { useDocument } from '@/hooks/useDocuments';
import { useFormatter } from '@/hooks/useEnvironment';
import { useNightCount } from '@/hooks/useNights';
import { restoreBackup, summarizeBackup } from '@/stores/backup/backupActions';
import type { Backup } from '@/stores/backup/backupFile';
import { profileDocument } from '@/stores/profile/profile';

import { BackupContents } from './BackupContents';

const FAILURE_MESSAGE =
  'The restore stopped, and nothing changed. Check that your phone has free space.';

interface RestoreReviewProps {
  backup: Backup;
  onCancel: () => void;
}

export function RestoreReview({ backup, onCancel }: RestoreReviewProps): ReactNode {
  const { formatLongDate, formatTime } = useFormatter();
  const hasProfile = useDocument(profileDocument) !== null;
  const storedNightCount = useNightCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const restoration = useAction(restoreBackup);
  usePreventRemove(restoration.isPending, () => showNotice({ message: 'Still restoring.' }));

  function startRestore(): void {
    setIsConfirming(false);
    restoration.run(backup);
  }

  const footer = (
    <>
      <SubmitButton
        label="Restore this backup"
        onPress={hasProfile ? () => setIsConfirming(true) : startRestore}
        action={restoration}
        error={restoration.hasFailed ? FAILURE_MESSAGE : undefined}
      />
      <ActionButton
        label="Cancel"
        variant="plain"
        isDisabled={restoration.isPending}
        onPress={onCancel}
      />
    </>
  );

  const { createdAt } = backup;
  return (
    <Screen header={<NavigationBar title="Restore" />} footer={footer}>
      <Entrance>
        <PageHeading
          title="Ready to restore"
          subtitle={`Saved on ${formatLongDate(getRecordedDate(createdAt))} at ${formatTime(getRecordedTime(createdAt))}.`}
        />
        <BackupContents {...summarizeBackup(backup)} />
        {hasProfile && (
          <Banner
            tone="warning"
            title="This replaces what is on this phone"
            message="Nothing is merged. Your subscription and sign-in stay as they are."
          />
        )}
      </Entrance>
      {isConfirming && (
        <ConfirmSheet
          title="Replace everything?"
          message={`The profile, rewards and ${formatCount(storedNightCount, 'night')} on this phone will be replaced by the backup. This cannot be undone.`}
          confirmLabel="Replace with the backup"
          cancelLabel="Keep what I have"
          onConfirm={startRestore}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
