import type { ReactNode } from 'react';

import { palette } from '@/constants/theme';
import { createScoreFit, type PatternPoint } from '@/domain/insights/patterns';

import { ValueChart } from './ValueChart';

/** The least distance between two labels, as a fraction of the horizontal axis. */
const MIN_LABEL_SPACING = 0.12;

interface ScatterPlotProps {
  points: PatternPoint[];
  color: string;
  hasFitLine: boolean;
  label: string;
}

/** One label per value of `sortedValues`, empty where it would overlap the label before it. */
function listValueLabels(sortedValues: number[]): string[] {
  const minDistance = (Math.max(...sortedValues) - Math.min(...sortedValues)) * MIN_LABEL_SPACING;
  const labels: string[] = [];
  let labelledValue = -Infinity;
  for (const value of sortedValues) {
    const hasRoom = value - labelledValue > minDistance;
    labels.push(hasRoom ? String(value) : '');
    if (hasRoom) labelledValue = value;
  }
  return labels;
}

/** Score against a habit, one dot per night. Dots are translucent, so equal nights look brighter. */
export function ScatterPlot({ points, color, hasFitLine, label }: ScatterPlotProps): ReactNode {
  const getFittedScore = createScoreFit(points);
  const rows = [...points]
    .sort((first, second) => first.habitValue - second.habitValue)
    .map(({ habitValue, score }) => ({
      habitValue,
      score,
      fittedScore: hasFitLine ? Math.min(getFittedScore(habitValue), 100) : null,
    }));
  const valueLabels = listValueLabels(rows.map((row) => row.habitValue));

  return (
    <ValueChart
      label={label}
      axisLabels={valueLabels}
      data={rows}
      xKey="habitValue"
      series={[
        {
          yKey: 'fittedScore',
          color: palette.textSecondary,
          strokeWidth: 1.5,
          strokeDasharray: [4, 5],
          dot: false,
        },
        {
          yKey: 'score',
          color,
          strokeOpacity: 0,
          dot: { radius: 4.5, fill: color, strokeWidth: 0, opacity: 0.65 },
        },
      ]}
    />
  );
}
