import type { ReactNode } from 'react';
import Svg, { Circle, G, Line, Rect, Text } from 'react-native-svg';

import { fontFamilies, palette, radius, textStyles } from '@/constants/theme';
import { listScheduleTicks, type ScheduleChart } from '@/domain/insights/scheduleChart';
import { shiftClockTime } from '@/domain/time/clockTime';
import { useFormatter } from '@/hooks/useEnvironment';

export const SCHEDULE_HEIGHT = 176;
const PLOT_TOP = 8;
const PLOT_BOTTOM = SCHEDULE_HEIGHT - 28;
const MAX_BAR_WIDTH = 18;
/** Keeps the last label, which is centred on its bar, inside the chart. */
const LABEL_HALF_WIDTH = 19;
const LABEL_STYLE = {
  fontFamily: fontFamilies.regular,
  fontSize: textStyles.caption.fontSize,
  fill: palette.textSecondary,
};

interface ScheduleBarsProps {
  schedule: ScheduleChart;
  /** One per span. */
  labels: string[];
  highlightedIndex: number;
  width: number;
  /** The part of `width` that holds the clock times. */
  axisWidth: number;
}

/** Bed-to-wake bars over the target schedule. chart-kit has no bar that floats between two values. */
export function ScheduleBars({
  schedule,
  labels,
  highlightedIndex,
  width,
  axisWidth,
}: ScheduleBarsProps): ReactNode {
  const { formatTime } = useFormatter();
  const { targetBedtime, target, spans, extent } = schedule;
  const columnWidth = (width - axisWidth) / spans.length;
  const barWidth = Math.min(columnWidth * 0.62, MAX_BAR_WIDTH);
  const pointsPerMinute = (PLOT_BOTTOM - PLOT_TOP) / (extent.wakeOffsetMin - extent.bedOffsetMin);
  const getY = (offsetMin: number): number =>
    PLOT_TOP + (offsetMin - extent.bedOffsetMin) * pointsPerMinute;

  return (
    <Svg width={width} height={SCHEDULE_HEIGHT}>
      <Rect
        x={axisWidth}
        y={getY(0)}
        width={width - axisWidth}
        height={target.wakeOffsetMin * pointsPerMinute}
        rx={radius.sm / 2}
        fill={palette.action}
        opacity={0.1}
      />
      {listScheduleTicks(extent).map((offsetMin) => (
        <G key={offsetMin} transform={`translate(0 ${getY(offsetMin)})`}>
          <Line x1={axisWidth} x2={width} stroke={palette.text} opacity={0.05} />
          <Text {...LABEL_STYLE} y={4}>
            {formatTime(shiftClockTime(targetBedtime, offsetMin))}
          </Text>
        </G>
      ))}
      {spans.map((span, index) => {
        const x = axisWidth + (index + 0.5) * columnWidth;
        const isHighlighted = index === highlightedIndex;
        return (
          <G key={index}>
            {span ? (
              <Rect
                x={x - barWidth / 2}
                y={getY(span.bedOffsetMin)}
                width={barWidth}
                height={Math.max(getY(span.wakeOffsetMin) - getY(span.bedOffsetMin), barWidth)}
                rx={barWidth / 2}
                fill={isHighlighted ? palette.action : palette.coach}
                opacity={isHighlighted ? 1 : 0.85}
              />
            ) : (
              <Circle cx={x} cy={PLOT_BOTTOM + 6} r={1.5} fill={palette.textMuted} />
            )}
            {labels[index] !== '' && (
              <Text
                {...LABEL_STYLE}
                x={barWidth < MAX_BAR_WIDTH / 2 ? Math.min(x, width - LABEL_HALF_WIDTH) : x}
                y={SCHEDULE_HEIGHT - 4}
                textAnchor="middle"
              >
                {labels[index]}
              </Text>
            )}
          </G>
        );
      })}
    </Svg>
  );
}
