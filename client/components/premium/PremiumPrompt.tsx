import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { palette } from '@/constants/theme';

import { ListRow } from '../layout/ListRow';
import { RowGroup } from '../layout/RowGroup';

interface PremiumPromptProps {
  title: string;
  message: string;
}

/** Stands where a Premium feature would be, and opens the paywall. */
export function PremiumPrompt({ title, message }: PremiumPromptProps): ReactNode {
  const navigation = useNavigation();
  return (
    <RowGroup accent={palette.stardust}>
      <ListRow
        icon="lock"
        color={palette.stardust}
        title={title}
        subtitle={message}
        onPress={() => navigation.navigate('Paywall')}
      />
    </RowGroup>
  );
}
