import type { ReactNode } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { Footnote, PageHeading } from '@/components/display/Headings';
import { SubmitButton } from '@/components/feedback/SubmitButton';
import { Entrance } from '@/components/layout/Entrance';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { getRewardTotals } from '@/domain/rewards/rewardIndex';
import { useAction } from '@/hooks/useAction';
import { useDocument } from '@/hooks/useDocuments';
import { useNightCount } from '@/hooks/useNights';
import type { ScreenProps } from '@/navigation/routes';
import { shareBackup } from '@/stores/backup/backupActions';
import { rewardIndexDocument } from '@/stores/rewards/rewardDocuments';

import { BackupContents } from './BackupContents';

const FAILURE_MESSAGE = 'No backup was saved. Check that your phone has free space.';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactNode {
  const nightCount = useNightCount();
  const { xp, stardust } = getRewardTotals(useDocument(rewardIndexDocument));
  const sharing = useAction(shareBackup);

  const footer = (
    <>
      <SubmitButton
        label="Save a backup"
        onPress={sharing.run}
        action={sharing}
        error={sharing.hasFailed ? FAILURE_MESSAGE : undefined}
      />
      <ActionButton
        label="Restore a backup"
        variant="plain"
        onPress={() => navigation.navigate('Restore')}
      />
    </>
  );

  return (
    <Screen header={<NavigationBar title="Backup" />} footer={footer}>
      <Entrance>
        <PageHeading
          title="Keep it all safe"
          subtitle="Your data lives on this phone. Save it as one file, somewhere your next phone can reach."
        />
        <BackupContents nightCount={nightCount} xp={xp} stardust={stardust} />
        <Footnote>
          The file holds health data and is not encrypted, so keep it somewhere private. Your
          subscription, sign-in and battles are not in it.
        </Footnote>
      </Entrance>
    </Screen>
  );
}
