import { useState, type ReactNode } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { SectionHeading } from '@/components/display/Headings';
import { Banner } from '@/components/feedback/Banner';
import { DuskCard } from '@/components/feedback/DuskCard';
import { LoadPlaceholder } from '@/components/feedback/LoadPlaceholder';
import { Entrance } from '@/components/layout/Entrance';
import { ListRow } from '@/components/layout/ListRow';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { RowGroup } from '@/components/layout/RowGroup';
import { Screen } from '@/components/layout/Screen';
import { palette } from '@/constants/theme';
import { SIGNAL_KINDS } from '@/domain/insights/signals';
import {
  describeAllClear,
  NOT_A_DIAGNOSIS_NOTE,
  SIGNAL_CHECKS,
} from '@/domain/insights/signalText';
import { useSignals, type SignalState } from '@/hooks/useInsights';

import { DoctorSummarySheet } from './DoctorSummarySheet';
import { DismissedSignalRow, SIGNAL_ICONS, SignalCard } from './SignalCard';

function SignalList({ nights, activeSignals, dismissedSignals }: SignalState): ReactNode {
  const isAllClear = activeSignals.length + dismissedSignals.length === 0;
  const allClear = describeAllClear(nights);
  return (
    <Entrance>
      {isAllClear && <DuskCard title={allClear.title} message={allClear.description} />}
      <Banner tone="info" message={NOT_A_DIAGNOSIS_NOTE} />
      {activeSignals.map((signal) => (
        <SignalCard key={signal.kind} signal={signal} />
      ))}
      {dismissedSignals.length > 0 && (
        <>
          <SectionHeading title="Dismissed" />
          <RowGroup>
            {dismissedSignals.map((signal) => (
              <DismissedSignalRow key={signal.kind} signal={signal} />
            ))}
          </RowGroup>
        </>
      )}
      <SectionHeading title="What Duskwell looks for" />
      <RowGroup>
        {SIGNAL_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={SIGNAL_ICONS[kind]}
            color={palette.coach}
            title={SIGNAL_CHECKS[kind].name}
            subtitle={SIGNAL_CHECKS[kind].condition}
          />
        ))}
      </RowGroup>
    </Entrance>
  );
}

export function HealthSignalsScreen(): ReactNode {
  const load = useSignals();
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  const state = load.status === 'ready' ? load.value : null;
  const footer = state && state.nights.length > 0 && (
    <ActionButton
      icon="file-text"
      label="Summary for your doctor"
      variant={state.activeSignals.length > 0 ? 'primary' : 'secondary'}
      onPress={() => setIsSummaryOpen(true)}
    />
  );

  return (
    <Screen
      header={<NavigationBar title="Health signals" />}
      footer={footer}
      glowColor={palette.coach}
    >
      {load.status === 'ready' ? <SignalList {...load.value} /> : <LoadPlaceholder load={load} />}
      {state && isSummaryOpen && (
        <DoctorSummarySheet nights={state.nights} onClose={() => setIsSummaryOpen(false)} />
      )}
    </Screen>
  );
}
