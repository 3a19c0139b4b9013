import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { TrendLines } from '@/components/charts/TrendLines';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { AppText } from '@/components/display/AppText';
import { LegendItem } from '@/components/display/LegendItem';
import { Column, Row } from '@/components/layout/Stack';
import { Surface } from '@/components/layout/Surface';
import { palette, space, stageColors } from '@/constants/theme';
import type { Trends } from '@/domain/insights/trends';
import type { TrendMetric } from '@/domain/insights/trendSeries';
import { describeMetric, listAxisLabels } from '@/domain/insights/trendText';
import { useFormatter } from '@/hooks/useEnvironment';

interface MetricStyle {
  key: TrendMetric;
  name: string;
  unit: string;
  color: string;
}

const SCORE_METRICS: MetricStyle[] = [
  { key: 'score', name: 'Sleep score', unit: '', color: palette.action },
];

const METRIC_CHOICES: { label: string; value: MetricStyle[] }[] = [
  { label: 'Score', value: SCORE_METRICS },
  {
    label: 'Heart',
    value: [{ key: 'hrAvg', name: 'Heart rate', unit: ' bpm', color: palette.error }],
  },
  {
    label: 'Oxygen',
    value: [
      { key: 'spo2Avg', name: 'Blood oxygen', unit: '%', color: palette.success },
      { key: 'spo2Min', name: 'Nightly low', unit: '%', color: palette.stardust },
    ],
  },
  {
    label: 'Stages',
    value: [
      { key: 'deepPercent', name: 'Deep', unit: '%', color: stageColors.deepMin },
      { key: 'remPercent', name: 'REM', unit: '%', color: stageColors.remMin },
    ],
  },
];

export function HealthTrendsCard({ trends }: { trends: Trends }): ReactNode {
  const formatter = useFormatter();
  const [metrics, setMetrics] = useState(SCORE_METRICS);
  const lines = metrics.map((metric) => ({ ...metric, ...trends.series[metric.key] }));

  return (
    <Surface>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={styles.choices}
        contentContainerStyle={styles.choicesContent}
      >
        <SegmentedControl choices={METRIC_CHOICES} value={metrics} onChange={setMetrics} />
      </ScrollView>
      <Row isStretched>
        {lines.map(({ key, name, unit, color, average }) => (
          <Column key={key} accessible gap={0} style={styles.figure}>
            <LegendItem label={name} color={color} />
            <AppText variant="heading">{average ? `${average.value}${unit}` : '–'}</AppText>
            <AppText variant="caption" color={palette.textSecondary}>
              {average ? `average${average.estimated ? ' · estimated' : ''}` : 'Not measured'}
            </AppText>
          </Column>
        ))}
      </Row>
      {lines.some(({ average }) => average) ? (
        <TrendLines
          lines={lines}
          axisLabels={listAxisLabels(trends, formatter)}
          label={lines.map((line) => describeMetric(line.name, line.unit, line)).join(' ')}
        />
      ) : (
        <AppText variant="detail" color={palette.textSecondary} style={styles.empty}>
          Your wearable gave no readings in the past {trends.period}. Check that it records them
          during sleep.
        </AppText>
      )}
      {lines.some(({ average }) => average?.estimated) && (
        <AppText variant="caption" color={palette.textMuted}>
          Hollow points are estimates, not measurements.
        </AppText>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  choices: { marginHorizontal: -space.lg, marginTop: -space.sm },
  choicesContent: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.sm },
  figure: { flex: 1 },
  empty: { paddingBottom: space.sm },
});
