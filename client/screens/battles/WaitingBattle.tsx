import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/display/AppText';
import { PageHeading } from '@/components/display/Headings';
import { showNotice } from '@/components/feedback/notices';
import { Entrance } from '@/components/layout/Entrance';
import { ListRow } from '@/components/layout/ListRow';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { RowGroup } from '@/components/layout/RowGroup';
import { Screen } from '@/components/layout/Screen';
import { Surface } from '@/components/layout/Surface';
import { palette, radius, space } from '@/constants/theme';
import { formatBattleTitle, formatDeadline } from '@/domain/battles/battleText';
import { useAction } from '@/hooks/useAction';
import { useFormatter } from '@/hooks/useEnvironment';
import { useRequest } from '@/hooks/useRequest';
import { copyInviteLink, shareInvite, withdrawBattle } from '@/stores/battles/battleActions';

import type { BattleStageProps } from './battleStage';
import { EndBattleSheet } from './EndBattleSheet';
import { Matchup } from './Matchup';
import { ProgressBadge } from './Scoreboard';

/** The user's own invite, until a friend accepts it. */
export function WaitingBattle({ view, banner }: BattleStageProps): ReactNode {
  const { battle } = view;
  const formatter = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const withdrawing = useRequest(withdrawBattle);
  const sharing = useAction(shareInvite, { failureNotice: 'The invite couldn’t be shared.' });
  const copying = useAction(copyInviteLink, {
    onSuccess: () => showNotice({ message: 'Link copied.' }),
    failureNotice: 'The link couldn’t be copied.',
  });

  return (
    <Screen
      header={<NavigationBar title={formatBattleTitle(battle.nights)} />}
      footer={
        <>
          <ActionButton
            label="Share invite"
            icon="share"
            isDisabled={view.isOverdue}
            onPress={() => sharing.run(battle)}
          />
          <ActionButton
            label="Withdraw invite"
            variant="plain"
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      {banner}
      <Entrance>
        <Surface style={styles.hero}>
          <ProgressBadge view={view} />
          <Matchup rivalName={null} />
          <PageHeading
            title="Send your link"
            subtitle="The battle starts the day after your friend accepts."
            isCentered
          />
        </Surface>
      </Entrance>
      <Entrance index={1}>
        <RowGroup>
          <ListRow
            icon="link"
            title="Invite link"
            subtitle="Only one friend can accept it"
            accessory={
              <AppText variant="detailBold" color={palette.action}>
                Copy
              </AppText>
            }
            accessoryLabel="Copy"
            onPress={() => copying.run(battle)}
          />
          {battle.dueAt && (
            <ListRow
              icon="clock"
              color={palette.coach}
              title="Open until"
              value={formatDeadline(battle.dueAt, formatter)}
            />
          )}
        </RowGroup>
      </Entrance>
      {isConfirming && (
        <EndBattleSheet
          title="Withdraw this invite?"
          message="The link stops working, and you can start another battle."
          confirmLabel="Yes, withdraw it"
          cancelLabel="Keep waiting"
          request={withdrawing}
          onConfirm={() => withdrawing.run(battle)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.lg, padding: space.xl, borderRadius: radius.xxl },
});
