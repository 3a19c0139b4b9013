import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { Badge } from '@/components/display/Badge';
import { PageHeading } from '@/components/display/Headings';
import { showNotice } from '@/components/feedback/notices';
import { Entrance } from '@/components/layout/Entrance';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { Surface } from '@/components/layout/Surface';
import { palette, radius, space } from '@/constants/theme';
import { formatBattleTitle } from '@/domain/battles/battleText';
import { useRequest } from '@/hooks/useRequest';
import { acceptBattle, declineBattle } from '@/stores/battles/battleActions';
import type { CallableResponse } from '@shared/callables';

import { BattleRules, ScoreFootnote } from './BattleRules';
import { ClosedInvite } from './ClosedInvite';
import { EndBattleSheet } from './EndBattleSheet';
import { EnrollButton } from './EnrollButton';
import { Matchup } from './Matchup';

interface OpenInviteProps {
  battleId: string;
  invite: CallableResponse<'getBattleInvite'>;
}

/** Accepting stores the battle, which makes `BattleInviteScreen` open it. */
export function OpenInvite({ battleId, invite: { nickname, nights } }: OpenInviteProps): ReactNode {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const accepting = useRequest(acceptBattle);
  const declining = useRequest(declineBattle, () => {
    setIsConfirming(false);
    if (navigation.isFocused()) navigation.goBack();
    showNotice({ message: 'Challenge declined.' });
  });

  if (accepting.error === 'battleNotOpen' || declining.error === 'battleNotOpen') {
    return <ClosedInvite />;
  }
  return (
    <Screen
      header={<NavigationBar exit="close" />}
      glowColor={palette.coach}
      footer={
        <>
          <EnrollButton
            label="Accept"
            request={accepting}
            onPress={() => accepting.run(battleId)}
          />
          <ActionButton label="Decline" variant="plain" onPress={() => setIsConfirming(true)} />
        </>
      }
    >
      <Entrance>
        <Surface style={styles.hero}>
          <Badge icon="moon" label={formatBattleTitle(nights)} color={palette.coach} />
          <Matchup rivalName={nickname} />
          <PageHeading title={`${nickname} challenges you`} isCentered />
        </Surface>
      </Entrance>
      <Entrance index={1}>
        <Surface>
          <BattleRules />
        </Surface>
        <ScoreFootnote />
      </Entrance>
      {isConfirming && (
        <EndBattleSheet
          title="Decline this challenge?"
          message={`${nickname} will see that it was declined, and the link stops working.`}
          confirmLabel="Yes, decline"
          cancelLabel="Not yet"
          request={declining}
          onConfirm={() => declining.run(battleId)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', padding: space.lg + space.xs, borderRadius: radius.xxl },
});
