import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { DuskCard } from '@/components/feedback/DuskCard';

/** The empty state of an insight that needs a night. */
export function LogNightCard({ title, message }: { title: string; message: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <DuskCard title={title} message={message}>
      <ActionButton label="Log a night" onPress={() => navigation.navigate('NightWizard')} />
    </DuskCard>
  );
}
