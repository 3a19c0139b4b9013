import type { ReactNode } from 'react';

import { Footnote } from '@/components/display/Headings';
import { Entrance } from '@/components/layout/Entrance';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';

import { AccountSection } from './AccountSection';
import { CoachSection } from './CoachSection';
import { DataSection } from './DataSection';
import { PrivacyRow } from './PrivacyRow';
import { ProfileSection } from './ProfileSection';
import { RemindersSection } from './RemindersSection';
import { SubscriptionRow } from './SubscriptionRow';
import { WatchSection } from './WatchSection';

export function AppSettingsScreen(): ReactNode {
  return (
    <Screen header={<NavigationBar title="Settings" />}>
      <Entrance>
        <SubscriptionRow />
        <ProfileSection />
        <RemindersSection />
        <CoachSection />
        <DataSection />
        <WatchSection />
        <AccountSection />
        <PrivacyRow />
        <Footnote>
          Duskwell is a sleep coach, not a medical device. Talk to a doctor about anything that
          worries you.
        </Footnote>
      </Entrance>
    </Screen>
  );
}
