import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { DuskCard } from '@/components/feedback/DuskCard';
import { LoadPlaceholder } from '@/components/feedback/LoadPlaceholder';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { useIsBackendAvailable, useSessionCheck } from '@/hooks/useAccount';
import { useAppContext } from '@/hooks/useAppContext';
import { useBattleSubscription } from '@/hooks/useBattles';
import { useRequest } from '@/hooks/useRequest';
import type { ScreenProps } from '@/navigation/routes';
import { loadInvite } from '@/stores/battles/battleActions';
import { dismissInvite } from '@/stores/battles/pendingInvite';
import type { CallableResponse } from '@shared/callables';

import { ClosedInvite } from './ClosedInvite';
import { OpenInvite } from './OpenInvite';
import { UnavailableCard } from './UnavailableCard';
import { useStoredBattle } from './useBattleView';
import { describeRequestError } from '../account/requestText';

function InviteLoader({ battleId }: { battleId: string }): ReactNode {
  const [invite, setInvite] = useState<CallableResponse<'getBattleInvite'> | null>(null);
  const { run, error } = useRequest(loadInvite, setInvite);
  const load = useEffectEvent(run);
  useEffect(() => load(battleId), [battleId]);

  if (invite) return <OpenInvite battleId={battleId} invite={invite} />;
  if (error === 'battleNotOpen') return <ClosedInvite />;
  return (
    <Screen header={<NavigationBar exit="close" />}>
      {error ? (
        <DuskCard title="This challenge didn’t load" message={describeRequestError(error)}>
          <ActionButton label="Try again" onPress={() => run(battleId)} />
        </DuskCard>
      ) : (
        <LoadPlaceholder load={{ status: 'loading' }} />
      )}
    </Screen>
  );
}

export function BattleInviteScreen({ navigation, route }: ScreenProps<'BattleInvite'>): ReactNode {
  const { battleId } = route.params;
  const context = useAppContext();
  const isBackendAvailable = useIsBackendAvailable();
  useSessionCheck();
  useBattleSubscription(true);

  // The invite stays stored until the user leaves this screen, so it survives a restart.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        // After a failed write the invite opens once more, at the next start.
        dismissInvite(context, battleId).catch(() => undefined);
      }),
    [context, navigation, battleId],
  );

  // The user has created this battle, or has accepted it.
  const stored = useStoredBattle(battleId);
  const ownBattleId = stored.status === 'ready' ? stored.value?.id : undefined;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (ownBattleId && isFocused) navigation.replace('Battle', { battleId: ownBattleId });
  }, [navigation, ownBattleId, isFocused]);

  if (!isBackendAvailable) {
    return (
      <Screen header={<NavigationBar exit="close" />}>
        <UnavailableCard />
      </Screen>
    );
  }
  return battleId === null ? <ClosedInvite /> : <InviteLoader key={battleId} battleId={battleId} />;
}
