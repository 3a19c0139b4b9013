import { useState, type ReactNode } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { BenefitList, type Benefit } from '@/components/display/BenefitList';
import { Footnote, PageHeading } from '@/components/display/Headings';
import { Banner } from '@/components/feedback/Banner';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { Surface } from '@/components/layout/Surface';
import { palette, space } from '@/constants/theme';
import { useAccount, useIsBackendAvailable, useSessionCheck } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import type { ScreenProps } from '@/navigation/routes';
import { deleteServerData, erasePhone } from '@/stores/account/deleteData';

import { describeRequestError } from './requestText';

const PHONE_DATA: Benefit[] = [
  {
    icon: 'moon',
    color: palette.action,
    title: 'Nights and habits',
    description: 'Every night, check-in and coach message.',
  },
  {
    icon: 'sparkle',
    color: palette.stardust,
    title: 'Progress',
    description: 'Your level, streak, Stardust and collectibles.',
  },
  {
    icon: 'sliders',
    color: palette.success,
    title: 'Profile and reminders',
    description: 'Duskwell starts again from the welcome screen.',
  },
];

const CONFIRMATIONS = {
  everything: {
    title: 'Delete everything?',
    message: 'This can’t be undone.',
    confirmLabel: 'Yes, delete everything',
  },
  phoneOnly: {
    title: 'Erase this phone only?',
    message:
      'What is on our server stays there. If you have an account, you can sign in later and delete it then.',
    confirmLabel: 'Yes, erase this phone',
  },
};

function describeAccountData(email: string): Benefit {
  return {
    icon: 'users',
    color: palette.coach,
    title: 'Account and battles',
    description: `${email} and every battle you’re in, for your opponents too.`,
  };
}

export function DeleteDataScreen({ navigation }: ScreenProps<'DeleteData'>): ReactNode {
  useSessionCheck();
  const account = useAccount();
  const isBackendAvailable = useIsBackendAvailable();
  const [confirmation, setConfirmation] = useState<keyof typeof CONFIRMATIONS | null>(null);
  const erasing = useAction(erasePhone);
  const deleting = useRequest(deleteServerData, () => erasing.run());
  const isBusy = deleting.isPending || erasing.isPending;

  function confirmDeletion(): void {
    setConfirmation(null);
    if (confirmation === 'everything') deleting.run();
    else erasing.run();
  }

  function renderFooter(): ReactNode {
    if (erasing.hasFailed) {
      return (
        <Column>
          <Banner tone="error" message="This phone couldn’t be erased completely." />
          <ActionButton label="Try again" onPress={() => erasing.run()} />
        </Column>
      );
    }
    if (deleting.error && !isBusy) {
      return (
        <Column gap={space.sm}>
          <Banner
            tone="error"
            title="Your data isn’t deleted yet"
            message={describeRequestError(deleting.error)}
          />
          {deleting.error === 'signInRequired' ? (
            <ActionButton
              label="Sign in"
              onPress={() => {
                deleting.clearError();
                navigation.navigate('SignIn', { mode: 'signIn' });
              }}
            />
          ) : (
            <ActionButton label="Try again" onPress={() => deleting.run()} />
          )}
          <ActionButton
            label="Erase this phone only"
            variant="destructive"
            onPress={() => setConfirmation('phoneOnly')}
          />
        </Column>
      );
    }
    return (
      <>
        {!isBusy && (
          <ActionButton
            label="Keep my data"
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        )}
        <ActionButton
          label={isBusy ? 'Deleting…' : 'Delete everything'}
          variant="destructive"
          isBusy={isBusy}
          onPress={() => setConfirmation('everything')}
        />
      </>
    );
  }

  return (
    <Screen header={<NavigationBar />} footer={renderFooter()} glowColor={palette.error}>
      <PageHeading title="Delete my data" subtitle="This removes the following for good." />
      <Surface>
        <BenefitList
          benefits={account ? [...PHONE_DATA, describeAccountData(account.email)] : PHONE_DATA}
        />
      </Surface>
      {!account && isBackendAvailable && (
        <Footnote>Have an account? Sign in first to delete it too.</Footnote>
      )}
      <Footnote>
        Files you exported and the data in your health app stay. A subscription continues until you
        cancel it in your app store.
      </Footnote>
      {confirmation && (
        <ConfirmSheet
          {...CONFIRMATIONS[confirmation]}
          cancelLabel="Cancel"
          onConfirm={confirmDeletion}
          onCancel={() => setConfirmation(null)}
        />
      )}
    </Screen>
  );
}
