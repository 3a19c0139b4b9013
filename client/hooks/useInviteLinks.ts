import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { showNotice } from '@/components/feedback/notices';
import { pendingInviteDocument } from '@/stores/battles/battleDocuments';
import { receiveLink } from '@/stores/battles/pendingInvite';

import { useAction } from './useAction';
import { useAppContext } from './useAppContext';
import { useLoadedValue } from './useBattles';

/** Stores each invite link that opens the app, also before onboarding. */
export function useIncomingLinks(hasProfile: boolean): void {
  const { links } = useAppContext().services;
  const receiving = useAction(receiveLink, {
    failureNotice: 'That invite couldn’t be opened.',
    onSuccess(isInvite) {
      if (isInvite && !hasProfile)
        showNotice({ message: 'Your challenge opens once you’re set up.' });
    },
  });
  const onLink = useEffectEvent(receiving.run);
  useEffect(() => links.subscribe((url) => onLink(url)), [links]);
}

/** Opens the stored invite. It must be mounted only after onboarding. */
export function usePendingInvite(): void {
  const navigation = useNavigation();
  const invite = useLoadedValue(pendingInviteDocument);
  const openInvite = useEffectEvent(() => invite && navigation.navigate('BattleInvite', invite));
  useEffect(() => {
    openInvite();
  }, [invite]);
}
