import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';

import { palette } from '@/constants/theme';
import type { TrendValue } from '@/domain/insights/trendSeries';

import { ValueChart } from './ValueChart';

interface TrendLine {
  key: string;
  color: string;
  /** One per axis label; null leaves a gap. */
  points: (TrendValue | null)[];
}

interface TrendLinesProps {
  /** At least one point must be non-null. */
  lines: TrendLine[];
  axisLabels: string[];
  label: string;
}

/** A line per metric. An estimated point is hollow. */
export function TrendLines({ lines, axisLabels, label }: TrendLinesProps): ReactNode {
  const rows = axisLabels.map((_, index): Record<string, number | null> => ({
    index,
    ...Object.fromEntries(lines.map(({ key, points }) => [key, points[index]?.value ?? null])),
  }));

  return (
    <ValueChart
      label={label}
      axisLabels={axisLabels}
      data={rows}
      xKey="index"
      series={lines.map(({ key, color }) => ({ yKey: key, color, strokeWidth: 2 }))}
      curve="monotone"
      renderDot={({ x, y, color, seriesKey, dataIndex }) => {
        const point = lines.find(({ key }) => key === seriesKey)?.points[dataIndex];
        return (
          point && (
            <Circle
              cx={x}
              cy={y}
              r={2.75}
              stroke={color}
              strokeWidth={1.5}
              fill={point.estimated ? palette.card : color}
            />
          )
        );
      }}
    />
  );
}
