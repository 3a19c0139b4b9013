import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DuskCard } from '@/components/feedback/DuskCard';
import { LoadPlaceholder } from '@/components/feedback/LoadPlaceholder';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { useAccount } from '@/hooks/useAccount';
import { useBattleSubscription } from '@/hooks/useBattles';
import type { ScreenProps } from '@/navigation/routes';
import type { Battle } from '@shared/battles/battle';

import { SyncBanner } from './BattleBanners';
import { EndedBattle } from './EndedBattle';
import { LiveBattle } from './LiveBattle';
import { useBattleView, useStoredBattle } from './useBattleView';
import { WaitingBattle } from './WaitingBattle';

function BattleStage({ battle, banner }: { battle: Battle; banner: ReactNode }): ReactNode {
  const view = useBattleView(battle);
  if (view.outcome) return <EndedBattle view={view} outcome={view.outcome} />;
  const Stage = battle.state === 'pending' ? WaitingBattle : LiveBattle;
  return <Stage view={view} banner={banner} />;
}

export function BattleScreen({ route }: ScreenProps<'Battle'>): ReactNode {
  const account = useAccount();
  const subscription = useBattleSubscription(useIsFocused());
  const load = useStoredBattle(route.params.battleId);

  if (load.status === 'ready' && load.value) {
    return (
      <BattleStage
        key={load.value.id}
        battle={load.value}
        banner={<SyncBanner {...subscription} />}
      />
    );
  }
  const message = account
    ? 'Your opponent deleted their data, and the battle went with it. You can start a new one.'
    : 'You’ve been signed out. Sign in again to see it.';
  return (
    <Screen header={<NavigationBar title="Battle" />}>
      {load.status === 'ready' ? (
        <DuskCard title="This battle isn’t available" message={message} />
      ) : (
        <LoadPlaceholder load={load} />
      )}
    </Screen>
  );
}
