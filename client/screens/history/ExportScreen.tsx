import type { ReactNode } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { Footnote } from '@/components/display/Headings';
import { DuskCard } from '@/components/feedback/DuskCard';
import { LoadPlaceholder } from '@/components/feedback/LoadPlaceholder';
import { SubmitButton } from '@/components/feedback/SubmitButton';
import { Entrance } from '@/components/layout/Entrance';
import { ListRow } from '@/components/layout/ListRow';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { RowGroup } from '@/components/layout/RowGroup';
import { Screen } from '@/components/layout/Screen';
import { PremiumPrompt } from '@/components/premium/PremiumPrompt';
import { palette } from '@/constants/theme';
import { formatCount } from '@/domain/format/count';
import { getMonthKey, toCalendarDate } from '@/domain/time/calendarDate';
import { useAction } from '@/hooks/useAction';
import { useLazyDocument } from '@/hooks/useDocuments';
import { useEnvironment, useFormatter } from '@/hooks/useEnvironment';
import { useNightCount } from '@/hooks/useNights';
import { usePlan } from '@/hooks/usePlan';
import type { ScreenProps } from '@/navigation/routes';
import { exportNights } from '@/stores/imports/exportNights';
import { countRemainingExports, exportUsageDocument } from '@/stores/imports/exportUsage';

const FAILURE_MESSAGE = 'The file wasn’t shared, so it doesn’t count as an export.';
const HEADER = <NavigationBar title="Export" />;

export function ExportScreen({ navigation }: ScreenProps<'Export'>): ReactNode {
  const nightCount = useNightCount();
  const plan = usePlan();
  const month = useEnvironment(({ now }) => getMonthKey(toCalendarDate(now)));
  const monthText = useFormatter().formatMonth(month);
  const usage = useLazyDocument(exportUsageDocument);
  const sharing = useAction(exportNights);

  if (usage.status !== 'ready') {
    return (
      <Screen header={HEADER}>
        <LoadPlaceholder load={usage} />
      </Screen>
    );
  }
  if (nightCount === 0) {
    return (
      <Screen header={HEADER}>
        <DuskCard title="Nothing to export yet" message="Each night you log becomes one row.">
          <ActionButton label="Log last night" onPress={() => navigation.navigate('NightWizard')} />
        </DuskCard>
      </Screen>
    );
  }

  const remainingCount = countRemainingExports(usage.value, plan, month);
  // The export is counted before the share sheet opens.
  const isLocked = remainingCount === 0 && !sharing.isPending;
  const footer = isLocked ? (
    <ActionButton label="See Premium" onPress={() => navigation.navigate('Paywall')} />
  ) : (
    <SubmitButton
      label="Share CSV"
      onPress={sharing.run}
      action={sharing}
      error={sharing.hasFailed ? FAILURE_MESSAGE : undefined}
    />
  );

  return (
    <Screen header={HEADER} footer={footer}>
      <Entrance>
        <DuskCard
          title={`Export ${formatCount(nightCount, 'night')}`}
          message="One row per night, with times, stages, heart rate, oxygen and score. It opens in any spreadsheet."
        />
        {isLocked ? (
          <PremiumPrompt
            title="Free export used"
            message="You get another next month. Premium has no limit."
          />
        ) : (
          <RowGroup>
            <ListRow
              icon="calendar"
              color={palette.success}
              title={
                plan === 'premium'
                  ? 'Unlimited exports'
                  : `${formatCount(remainingCount, 'free export')} left`
              }
              subtitle={plan === 'premium' ? 'Included in Premium' : `For ${monthText}`}
            />
          </RowGroup>
        )}
        <Footnote>
          Moving to a new phone? A backup, in Settings, also carries your rewards and is always
          free.
        </Footnote>
      </Entrance>
    </Screen>
  );
}
