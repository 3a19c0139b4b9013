import type { ReactNode } from 'react';

import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { palette } from '@/constants/theme';

/** The header and glow that every state of the archetype screen shares. */
export function ArchetypeLayout({
  children,
  footer,
}: {
  children: ReactNode;
  footer?: ReactNode;
}): ReactNode {
  return (
    <Screen
      header={<NavigationBar title="Your archetype" />}
      footer={footer}
      glowColor={palette.coach}
    >
      {children}
    </Screen>
  );
}
