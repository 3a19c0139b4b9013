import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { IconButton } from '@/components/controls/IconButton';
import { DuskCard } from '@/components/feedback/DuskCard';
import { LoadPlaceholder } from '@/components/feedback/LoadPlaceholder';
import { CapsuleHeader } from '@/components/layout/CapsuleHeader';
import { Entrance } from '@/components/layout/Entrance';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { Surface } from '@/components/layout/Surface';
import { space } from '@/constants/theme';
import { useAccount, useIsBackendAvailable, useSessionCheck } from '@/hooks/useAccount';
import { useBattleSubscription, useStoredBattles } from '@/hooks/useBattles';
import { isBattleOpen } from '@shared/battles/battle';

import { SyncBanner } from './BattleBanners';
import { BattleCard } from './BattleCard';
import { BattleHistory } from './BattleHistory';
import { BattleRules } from './BattleRules';
import { PasteLinkSheet } from './PasteLinkSheet';
import { UnavailableCard } from './UnavailableCard';

function BattleList({ onPasteLink }: { onPasteLink: () => void }): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  const subscription = useBattleSubscription(useIsFocused());
  const load = useStoredBattles('open', 'ended');

  if (load.status !== 'ready') return <LoadPlaceholder load={load} />;
  if (account && load.value.length === 0 && subscription.status === 'connecting') {
    return <LoadPlaceholder load={{ status: 'loading' }} />;
  }
  const openBattles = (['active', 'pending'] as const).flatMap((state) =>
    load.value.filter((battle) => battle.state === state),
  );
  const endedBattles = load.value.filter((battle) => !isBattleOpen(battle));
  const startBattle = (): void => navigation.navigate('NewBattle');

  return (
    <>
      {account && <SyncBanner {...subscription} />}
      <Entrance>
        {openBattles.map((battle) => (
          <BattleCard key={battle.id} battle={battle} />
        ))}
        {openBattles.length > 0 ? (
          <ActionButton
            label="Start a battle"
            icon="plus"
            variant="secondary"
            onPress={startBattle}
          />
        ) : (
          <DuskCard
            title={endedBattles.length > 0 ? 'Ready for another?' : 'Out-sleep a friend'}
            message="Send a link, then compare sleep scores night by night."
          >
            <Column gap={space.xs}>
              <ActionButton label="Start a battle" onPress={startBattle} />
              <ActionButton label="I have a link" variant="plain" onPress={onPasteLink} />
            </Column>
          </DuskCard>
        )}
      </Entrance>
      <Entrance index={1}>
        {account && endedBattles.length > 0 && (
          <BattleHistory battles={endedBattles} uid={account.uid} />
        )}
        {load.value.length === 0 && (
          <Surface>
            <BattleRules />
          </Surface>
        )}
        {!account && (
          <ActionButton
            label="Sign in to see your battles"
            variant="plain"
            onPress={() => navigation.navigate('SignIn', { mode: 'signIn' })}
          />
        )}
      </Entrance>
    </>
  );
}

export function BattlesScreen(): ReactNode {
  useSessionCheck();
  const isBackendAvailable = useIsBackendAvailable();
  const nickname = useAccount()?.nickname;
  const [isPasting, setIsPasting] = useState(false);
  const pasteLink = (): void => setIsPasting(true);

  const header = (
    <CapsuleHeader
      icon="users"
      title="Battles"
      caption={nickname ? `Playing as ${nickname}` : undefined}
    >
      {isBackendAvailable && (
        <IconButton icon="link" label="Open an invite link" isPlain onPress={pasteLink} />
      )}
    </CapsuleHeader>
  );
  return (
    <Screen header={header} hasTabBar>
      {isBackendAvailable ? <BattleList onPasteLink={pasteLink} /> : <UnavailableCard />}
      {isPasting && <PasteLinkSheet onClose={() => setIsPasting(false)} />}
    </Screen>
  );
}
