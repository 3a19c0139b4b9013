import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StatTile } from '@/components/display/StatTile';
import { LoadPlaceholder } from '@/components/feedback/LoadPlaceholder';
import { Row } from '@/components/layout/Stack';
import { Surface } from '@/components/layout/Surface';
import { formatCompactDuration } from '@/domain/format/duration';
import { MIN_REGULARITY_PAIR_COUNT } from '@/domain/insights/regularity';
import type { TrendPeriod } from '@/domain/insights/trendPeriod';
import type { Trends } from '@/domain/insights/trends';
import { formatSleepDebt } from '@/domain/insights/trendText';
import { roundHalfUp } from '@/domain/math';
import { SLEEP_GOAL_MIN } from '@/domain/nights/night';
import { useTrends } from '@/hooks/useInsights';
import { useIsCompact } from '@/hooks/useIsCompact';

import { HealthTrendsCard } from './HealthTrendsCard';
import { LogNightCard } from './LogNightCard';
import { ScheduleCard } from './ScheduleCard';

function TrendTiles({ trends }: { trends: Trends }): ReactNode {
  const { series, regularityIndex, sleepDebtMin } = trends;
  const isCompact = useIsCompact();
  const sleepDebtTile = (
    <StatTile
      isNarrow
      label="Shortfall"
      value={formatSleepDebt(sleepDebtMin ?? 0)}
      caption={`against ${formatCompactDuration(SLEEP_GOAL_MIN)}`}
    />
  );
  return (
    <>
      <Row isStretched>
        <StatTile
          isNarrow
          label="Score"
          value={String(series.score.average?.value)}
          caption="on average"
        />
        <StatTile
          isNarrow
          label="Regularity"
          value={regularityIndex === null ? '–' : String(roundHalfUp(regularityIndex))}
          caption={
            regularityIndex === null
              ? `needs ${MIN_REGULARITY_PAIR_COUNT + 1} nights in a row`
              : 'of 100'
          }
        />
        {!isCompact && sleepDebtTile}
      </Row>
      {isCompact && <Row>{sleepDebtTile}</Row>}
    </>
  );
}

export function TrendsSection({ period }: { period: TrendPeriod }): ReactNode {
  const load = useTrends(period);
  if (load.status === 'failed') return <LoadPlaceholder load={load} />;
  if (load.status === 'loading') {
    return (
      <Surface style={styles.placeholder}>
        <LoadPlaceholder load={load} />
      </Surface>
    );
  }

  const trends = load.value;
  if (trends.nightCount === 0) {
    return (
      <LogNightCard
        title={`No nights in the past ${trends.period}`}
        message="Log a night to start your chart of bedtimes, wake times and sleep."
      />
    );
  }
  return (
    <>
      <ScheduleCard key={trends.period} trends={trends} />
      <TrendTiles trends={trends} />
      {trends.period !== 'week' && <HealthTrendsCard trends={trends} />}
    </>
  );
}

// About the height of the schedule card, so that the sections below do not jump into view.
const styles = StyleSheet.create({ placeholder: { height: 380, justifyContent: 'center' } });
