import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import type { Choice } from '@/components/controls/ChoiceGroup';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Footnote } from '@/components/display/Headings';
import { DuskCard } from '@/components/feedback/DuskCard';
import { CapsuleHeader } from '@/components/layout/CapsuleHeader';
import { Entrance } from '@/components/layout/Entrance';
import { Screen } from '@/components/layout/Screen';
import { palette } from '@/constants/theme';
import { formatDuration } from '@/domain/format/duration';
import type { TrendPeriod } from '@/domain/insights/trendPeriod';
import { SLEEP_GOAL_MIN } from '@/domain/nights/night';
import { useIsCompact } from '@/hooks/useIsCompact';
import { usePlan } from '@/hooks/usePlan';
import { PLAN_LIMITS } from '@shared/plans';

import { InsightLinks } from './InsightLinks';
import { PatternsPreview } from './PatternsPreview';
import { TrendsSection } from './TrendsSection';

/** Below this width the title and the period control do not fit in one row. */
const ONE_ROW_HEADER_WIDTH = 375;

const PERIOD_CHOICES: Choice<TrendPeriod>[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

export function InsightsScreen(): ReactNode {
  const navigation = useNavigation();
  const [period, setPeriod] = useState<TrendPeriod>('week');
  const { hasLongTermTrends } = PLAN_LIMITS[usePlan()];
  const isLocked = period !== 'week' && !hasLongTermTrends;
  const isStacked = useIsCompact(ONE_ROW_HEADER_WIDTH);

  const periodControl = (
    <SegmentedControl choices={PERIOD_CHOICES} value={period} onChange={setPeriod} />
  );
  const header = (
    <CapsuleHeader icon="bar-chart-2" title="Insights">
      {!isStacked && periodControl}
    </CapsuleHeader>
  );

  return (
    <Screen header={header} glowColor={palette.coach} hasTabBar>
      {isStacked && periodControl}
      <Entrance>
        {isLocked ? (
          <DuskCard
            title={`See your whole ${period}`}
            message="Premium adds month and year charts, with your heart rate, oxygen and sleep stages."
          >
            <ActionButton
              icon="lock"
              label="See Premium"
              onPress={() => navigation.navigate('Paywall')}
            />
          </DuskCard>
        ) : (
          <TrendsSection period={period} />
        )}
      </Entrance>
      <Entrance index={1}>
        <PatternsPreview />
        <InsightLinks />
        <Footnote>
          Regularity is 100 when you sleep and wake at the same times every day. Shortfall adds up
          the time each logged night fell below {formatDuration(SLEEP_GOAL_MIN)}.
        </Footnote>
      </Entrance>
    </Screen>
  );
}
