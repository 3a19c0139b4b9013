import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { Banner } from '@/components/feedback/Banner';
import { Column } from '@/components/layout/Stack';
import { hasReachedLimit } from '@/domain/battles/battleView';
import { useAccount } from '@/hooks/useAccount';
import { useOpenBattles } from '@/hooks/useBattles';
import { useEnvironment } from '@/hooks/useEnvironment';
import { usePlan } from '@/hooks/usePlan';

import { RequestButton } from '../account/RequestButton';
import { describeRequestError, isTransientError, type RequestError } from '../account/requestText';

interface EnrollButtonProps {
  label: string;
  onPress: () => void;
  request: { isPending: boolean; error: RequestError | null; clearError: () => void };
}

/** Creates or accepts a battle, or first leads to what that needs: an account, a name or a slot. */
export function EnrollButton({ label, onPress, request }: EnrollButtonProps): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  const plan = usePlan();
  const openBattles = useOpenBattles();
  const now = useEnvironment((environment) => environment.now);
  // A request that has no answer yet can have succeeded, and must not count against itself.
  const isUnanswered = request.isPending || isTransientError(request.error);
  const isAtLimit = !isUnanswered && hasReachedLimit(openBattles, plan, now);

  function renderDetour(detourLabel: string, navigate: () => void, message?: string): ReactNode {
    return (
      <Column>
        {message && <Banner tone="warning" icon="lock" message={message} />}
        <ActionButton
          label={detourLabel}
          onPress={() => {
            request.clearError();
            navigate();
          }}
        />
      </Column>
    );
  }

  if (!account) {
    // An error means that the server has just ended the session of an existing account.
    const mode = request.error ? 'signIn' : 'signUp';
    const message = request.error ? describeRequestError(request.error) : undefined;
    return renderDetour(
      'Sign in to continue',
      () => navigation.navigate('SignIn', { mode }),
      message,
    );
  }
  if (account.nickname === null || request.error === 'nicknameRequired') {
    return renderDetour('Choose a nickname', () => navigation.navigate('Nickname'));
  }
  if (plan === 'free' && (isAtLimit || request.error === 'premiumRequired')) {
    const message = describeRequestError('premiumRequired');
    return renderDetour('See Premium', () => navigation.navigate('Paywall'), message);
  }
  return (
    <RequestButton
      label={label}
      request={isAtLimit ? { isPending: false, error: 'battleLimitReached' } : request}
      isDisabled={isAtLimit}
      onPress={onPress}
    />
  );
}
