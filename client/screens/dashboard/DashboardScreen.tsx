import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { LoadPlaceholder } from '@/components/feedback/LoadPlaceholder';
import { HealthSyncBanner } from '@/components/health/HealthSyncBanner';
import { useHealthRefresh } from '@/components/health/useHealthRefresh';
import { CapsuleHeader } from '@/components/layout/CapsuleHeader';
import { Screen } from '@/components/layout/Screen';
import type { ClockTime } from '@/domain/time/clockTime';
import { useClockTime, useFormatter, useToday } from '@/hooks/useEnvironment';
import { useWeekSummary } from '@/hooks/useRoutine';

import { DashboardContent } from './DashboardContent';
import { QuarantineBanner } from './QuarantineBanner';
import { StardustBadge } from './StardustBadge';
import { StardustTooltip } from './StardustTooltip';

function selectSalutation(time: ClockTime): string {
  if (time < '04:00' || time >= '18:00') return 'Good evening';
  return time < '12:00' ? 'Good morning' : 'Good afternoon';
}

function DashboardHeader(): ReactNode {
  const navigation = useNavigation();
  const title = useFormatter().formatDate(useToday());
  const salutation = selectSalutation(useClockTime());
  return (
    <CapsuleHeader icon="moon" caption={salutation} title={title}>
      <StardustBadge onPress={() => navigation.navigate('Stardust')} />
      <IconButton
        icon="settings"
        label="Settings"
        isPlain
        onPress={() => navigation.navigate('AppSettings')}
      />
    </CapsuleHeader>
  );
}

export function DashboardScreen(): ReactNode {
  const week = useWeekSummary();
  const refreshControl = useHealthRefresh();
  return (
    <Screen header={<DashboardHeader />} hasTabBar refreshControl={refreshControl}>
      <StardustTooltip />
      <QuarantineBanner />
      <HealthSyncBanner />
      {week.status === 'ready' ? (
        <DashboardContent week={week.value} />
      ) : (
        <LoadPlaceholder load={week} />
      )}
    </Screen>
  );
}
