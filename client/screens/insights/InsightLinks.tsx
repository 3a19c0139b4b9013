import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Badge } from '@/components/display/Badge';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { palette } from '@/constants/theme';
import { formatCount } from '@/domain/format/count';
import type { DateFormatter } from '@/domain/format/dateFormatter';
import { MIN_ARCHETYPE_NIGHT_COUNT } from '@/domain/insights/archetype';
import { describeArchetype } from '@/domain/insights/archetypeText';
import { useFormatter } from '@/hooks/useEnvironment';
import {
  useArchetype,
  useSignals,
  useSleepAge,
  type ArchetypeState,
  type SignalState,
} from '@/hooks/useInsights';
import { useNightCount } from '@/hooks/useNights';
import { usePlan } from '@/hooks/usePlan';
import { PLAN_LIMITS } from '@shared/plans';

/** It omits the name until the reveal has been seen. */
function summarizeArchetype(
  { result, revealedCode }: ArchetypeState,
  formatter: DateFormatter,
): string {
  if (result.status === 'needsNights')
    return `${result.nightCount} of ${MIN_ARCHETYPE_NIGHT_COUNT} nights logged`;
  if (revealedCode === null) return 'Ready to reveal';
  if (revealedCode !== result.archetype.code) return 'Your type has changed';
  return describeArchetype(result.archetype, formatter).name;
}

function summarizeSignals({ nights, activeSignals, dismissedSignals }: SignalState): string {
  if (activeSignals.length > 0) return `${activeSignals.length} to raise with a doctor`;
  if (dismissedSignals.length > 0) return `${dismissedSignals.length} dismissed`;
  return nights.length > 0 ? 'None right now' : 'Nothing to check yet';
}

function ArchetypeRow(): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const load = useArchetype();
  return (
    <ListRow
      icon="star"
      color={palette.coach}
      title="Your archetype"
      subtitle={load.status === 'ready' ? summarizeArchetype(load.value, formatter) : undefined}
      onPress={() => navigation.navigate('Archetype')}
    />
  );
}

function SleepAgeRow(): ReactNode {
  const navigation = useNavigation();
  const { hasSleepAge } = PLAN_LIMITS[usePlan()];
  const load = useSleepAge();
  const result = hasSleepAge && load.status === 'ready' ? load.value : null;
  return (
    <ListRow
      icon="clock"
      title="Sleep age"
      subtitle={
        result
          ? `${result.sleepAge} years${result.estimated ? ' · estimated' : ''}`
          : 'How old your sleep looks'
      }
      accessory={
        hasSleepAge ? undefined : <Badge icon="lock" label="Premium" color={palette.stardust} />
      }
      accessoryLabel={hasSleepAge ? undefined : 'Premium'}
      onPress={() => navigation.navigate(hasSleepAge ? 'SleepAge' : 'Paywall')}
    />
  );
}

function SignalsRow(): ReactNode {
  const navigation = useNavigation();
  const load = useSignals();
  const hasActiveSignal = load.status === 'ready' && load.value.activeSignals.length > 0;
  return (
    <ListRow
      icon="activity"
      color={hasActiveSignal ? palette.stardust : palette.success}
      title="Health signals"
      subtitle={load.status === 'ready' ? summarizeSignals(load.value) : undefined}
      onPress={() => navigation.navigate('HealthSignals')}
    />
  );
}

/** A row whose data is loading or unreadable has no subtitle; its screen shows that state. */
export function InsightLinks(): ReactNode {
  const navigation = useNavigation();
  const nightCount = useNightCount();
  return (
    <RowGroup>
      <ArchetypeRow />
      <SleepAgeRow />
      <SignalsRow />
      <ListRow
        icon="list"
        color={palette.coach}
        title="History"
        subtitle={`${formatCount(nightCount, 'night')} logged`}
        onPress={() => navigation.navigate('History')}
      />
    </RowGroup>
  );
}
