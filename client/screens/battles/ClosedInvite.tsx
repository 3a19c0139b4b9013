import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { DuskCard } from '@/components/feedback/DuskCard';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';

export function ClosedInvite(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen header={<NavigationBar exit="close" />}>
      <DuskCard
        title="This challenge is no longer open"
        message="It may have expired, been withdrawn or been taken by someone else. Ask for a new link, or send your own."
      >
        <ActionButton
          label="Start a battle"
          onPress={() => navigation.dispatch(StackActions.replace('NewBattle'))}
        />
      </DuskCard>
    </Screen>
  );
}
