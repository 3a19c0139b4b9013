import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { SectionHeading } from '@/components/display/Headings';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { palette } from '@/constants/theme';
import { useAccount, useIsBackendAvailable } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { signOut } from '@/stores/account/identity';

export function AccountSection(): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  const isBackendAvailable = useIsBackendAvailable();
  const [isConfirming, setIsConfirming] = useState(false);
  const signingOut = useAction(signOut, { failureNotice: 'You couldn’t be signed out.' });

  return (
    <>
      <SectionHeading title="Account" />
      <RowGroup>
        {account && (
          <ListRow
            icon="at-sign"
            color={palette.coach}
            title={account.nickname ?? 'Choose a nickname'}
            subtitle={account.email}
            onPress={() => navigation.navigate('Nickname')}
          />
        )}
        {account && (
          <ListRow
            icon="log-out"
            color={palette.textSecondary}
            title="Sign out"
            onPress={() => setIsConfirming(true)}
          />
        )}
        {!account && isBackendAvailable && (
          <ListRow
            icon="log-in"
            color={palette.coach}
            title="Sign in"
            subtitle="Only battles need an account"
            onPress={() => navigation.navigate('SignIn', { mode: 'signIn' })}
          />
        )}
        <ListRow
          icon="trash-2"
          color={palette.error}
          title="Delete my data"
          onPress={() => navigation.navigate('DeleteData')}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          title="Sign out?"
          message="Your nights and rewards stay on this phone. Your battles go on, but your scores reach them only while you’re signed in."
          confirmLabel="Yes, sign out"
          cancelLabel="Stay signed in"
          onConfirm={() => {
            setIsConfirming(false);
            signingOut.run();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
