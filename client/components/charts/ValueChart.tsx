import type { ReactNode } from 'react';
import { LineChart, type LineChartProps } from 'react-native-chart-kit/v2';

import { fontFamilies, palette, textStyles } from '@/constants/theme';

import { ChartFrame } from './ChartFrame';

const CHART_HEIGHT = 180;

const CHART_THEME = {
  background: 'transparent',
  plotBackground: 'transparent',
  grid: palette.border,
  axis: palette.border,
  text: palette.text,
  mutedText: palette.textSecondary,
  typography: { fontFamily: fontFamilies.regular, axisLabelSize: textStyles.caption.fontSize },
};

const AXIS_PADDING = 2;
/** Every plotted value is a score, a percentage or a heart rate, and only the last can pass 100. */
const PERCENT_LIMIT = 100;

/** The vertical axis for `values`, which must not be empty. It has room even when all are equal. */
function computeValueDomain(values: number[]): [number, number] {
  const maximum = Math.ceil(Math.max(...values));
  const upperBound = Math.min(
    maximum + AXIS_PADDING,
    maximum > PERCENT_LIMIT ? Infinity : PERCENT_LIMIT,
  );
  const lowerBound = Math.min(
    Math.floor(Math.min(...values)) - AXIS_PADDING,
    upperBound - 2 * AXIS_PADDING,
  );
  return [Math.max(lowerBound, 0), upperBound];
}

/** The trailing spaces keep a label clear of the dots on the axis, which chart-kit cannot inset. */
function formatValueLabel(value: number): string {
  return `${value}\u00A0\u00A0`;
}

type ChartRow = Record<string, number | null>;

interface ValueChartProps extends Pick<
  LineChartProps<ChartRow>,
  'data' | 'xKey' | 'series' | 'curve' | 'renderDot'
> {
  /** One per row of `data`; an empty string draws none. */
  axisLabels: string[];
  label: string;
}

/** chart-kit's line chart in the app's theme. `series` must have a non-null value in `data`. */
export function ValueChart({ axisLabels, label, ...chartProps }: ValueChartProps): ReactNode {
  const { data, series = [] } = chartProps;
  const values = data.flatMap((row) => series.flatMap(({ yKey }) => row[yKey] ?? []));
  return (
    <ChartFrame
      label={label}
      height={CHART_HEIGHT}
      renderChart={(width) => (
        <LineChart
          {...chartProps}
          width={width}
          height={CHART_HEIGHT}
          theme={CHART_THEME}
          yDomain={computeValueDomain(values)}
          decimation={false}
          legend={false}
          showHorizontalGridLines
          labelStrategy="show"
          formatXLabel={(_, index) => axisLabels[index] ?? ''}
          formatYLabel={formatValueLabel}
        />
      )}
    />
  );
}
