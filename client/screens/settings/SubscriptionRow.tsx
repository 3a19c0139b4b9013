import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { palette } from '@/constants/theme';
import { usePlan } from '@/hooks/usePlan';

import { useSubscriptionText } from '../paywall/useSubscriptionText';

export function SubscriptionRow(): ReactNode {
  const navigation = useNavigation();
  const isPremium = usePlan() === 'premium';
  const subscriptionText = useSubscriptionText();
  return (
    <RowGroup accent={palette.stardust}>
      <ListRow
        icon="star"
        color={palette.stardust}
        title={isPremium ? 'Duskwell Premium' : 'Free plan'}
        subtitle={subscriptionText ?? 'See what Premium adds'}
        onPress={() => navigation.navigate('Paywall')}
      />
    </RowGroup>
  );
}
