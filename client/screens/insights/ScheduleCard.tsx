import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { ChartFrame } from '@/components/charts/ChartFrame';
import { SCHEDULE_HEIGHT, ScheduleBars } from '@/components/charts/ScheduleBars';
import { AppText } from '@/components/display/AppText';
import { Badge } from '@/components/display/Badge';
import { LegendItem } from '@/components/display/LegendItem';
import { Column, Row } from '@/components/layout/Stack';
import { Surface } from '@/components/layout/Surface';
import { palette, radius, space, withAlpha } from '@/constants/theme';
import { formatCount } from '@/domain/format/count';
import { formatDuration } from '@/domain/format/duration';
import type { Trends } from '@/domain/insights/trends';
import {
  describeAverageSleep,
  describeBucket,
  formatBucketName,
  formatScheduleSpan,
  listAxisLabels,
} from '@/domain/insights/trendText';
import { useFormatter } from '@/hooks/useEnvironment';

import { BucketStepper } from './BucketStepper';

const AXIS_WIDTHS = { twentyFourHour: 40, twelveHour: 58 };

function AverageSleep({ trends }: { trends: Trends }): ReactNode {
  const { period, series, sleepChangeMin } = trends;
  return (
    <Column gap={0}>
      <AppText variant="overline" color={palette.textSecondary}>
        Average sleep · {formatCount(trends.nightCount, 'night')}
      </AppText>
      <Row isSpread style={styles.wrapped}>
        <AppText variant="figure">{formatDuration(series.sleepMin.average?.value ?? 0)}</AppText>
        {sleepChangeMin !== null && <SleepChange changeMin={sleepChangeMin} period={period} />}
      </Row>
    </Column>
  );
}

function SleepChange({ changeMin, period }: { changeMin: number; period: string }): ReactNode {
  const isIncrease = changeMin > 0;
  return (
    // The chart's label states the change in words.
    <Column gap={2} isCentered aria-hidden>
      {changeMin === 0 ? (
        <Badge label="No change" />
      ) : (
        <Badge
          icon={isIncrease ? 'trending-up' : 'trending-down'}
          label={formatDuration(Math.abs(changeMin))}
          color={isIncrease ? palette.success : palette.stardust}
        />
      )}
      <AppText variant="caption" color={palette.textMuted}>
        vs last {period}
      </AppText>
    </Column>
  );
}

/** A week's bar opens its night. Longer periods have narrow bars, so there a tap selects one. */
export function ScheduleCard({ trends }: { trends: Trends }): ReactNode {
  const { period, buckets, schedule } = trends;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const selectedIndex = chosenIndex ?? schedule.spans.findLastIndex((span) => span !== null);
  const axisWidth = formatter.uses24HourClock ? AXIS_WIDTHS.twentyFourHour : AXIS_WIDTHS.twelveHour;
  const targetText = formatScheduleSpan(schedule.target, schedule.targetBedtime, formatter);

  return (
    <Surface style={styles.card}>
      <AverageSleep trends={trends} />
      <View>
        <ChartFrame
          label={`Bed and wake times. ${describeAverageSleep(trends)}`}
          height={SCHEDULE_HEIGHT}
          renderChart={(width) => (
            <ScheduleBars
              schedule={schedule}
              labels={listAxisLabels(trends, formatter)}
              highlightedIndex={selectedIndex}
              width={width}
              axisWidth={axisWidth}
            />
          )}
        />
        <Row gap={0} isStretched style={[StyleSheet.absoluteFill, { left: axisWidth }]}>
          {buckets.map((bucket, index) => (
            <Pressable
              key={bucket.startDate}
              testID="chart-column"
              role="button"
              aria-label={`${formatBucketName(trends, bucket, formatter)}, ${describeBucket(trends, index, formatter)}`}
              disabled={bucket.nightIds.length === 0}
              onPress={() =>
                period === 'week'
                  ? navigation.navigate('MorningReview', { date: bucket.startDate })
                  : setChosenIndex(index)
              }
              style={({ pressed }) => [styles.column, pressed && styles.pressedColumn]}
            />
          ))}
        </Row>
      </View>
      <Row gap={space.md} style={styles.wrapped}>
        <LegendItem label="In bed" color={palette.coach} />
        <LegendItem label={`Target ${targetText}`} color={withAlpha(palette.action, 0.35)} />
      </Row>
      {period !== 'week' && (
        <BucketStepper trends={trends} index={selectedIndex} onChange={setChosenIndex} />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.xxl },
  wrapped: { flexWrap: 'wrap', rowGap: space.xs },
  column: { flex: 1, borderRadius: radius.sm },
  pressedColumn: { backgroundColor: withAlpha(palette.text, 0.08) },
});
