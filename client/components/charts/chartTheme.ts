import { fontFamilies, palette, textStyles } from '@/constants/theme';

export const CHART_THEME = {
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
export function computeValueDomain(values: number[]): [number, number] {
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
export function formatValueLabel(value: number): string {
  return `${value}\u00A0\u00A0`;
}
