import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';

import { AppText } from '@/components/display/AppText';
import { Row } from '@/components/layout/Stack';
import { Surface } from '@/components/layout/Surface';
import { palette, space, stageColors } from '@/constants/theme';
import { formatCount } from '@/domain/format/count';
import { formatDuration } from '@/domain/format/duration';
import { decodeHypnogram, type HypnogramRun } from '@/domain/imports/hypnogram';
import type { SleepStage } from '@/domain/imports/sleepSession';
import type { Night } from '@/domain/nights/night';
import { getSleepTimes } from '@/domain/nights/sleepPeriod';
import { shiftClockTime } from '@/domain/time/clockTime';
import { useFormatter } from '@/hooks/useEnvironment';
import { useIsCompact } from '@/hooks/useIsCompact';

interface Lane {
  label: string;
  color: string;
  stages: SleepStage[];
}

const AWAKE_LANE: Lane = { label: 'Awake', color: stageColors.awakeMin, stages: ['awake'] };
/** Sleep without a stage counts as light sleep, as it does in the night's totals. */
const STAGE_LANES: Lane[] = [
  AWAKE_LANE,
  { label: 'REM', color: stageColors.remMin, stages: ['rem'] },
  { label: 'Light', color: stageColors.lightMin, stages: ['light', 'asleep'] },
  { label: 'Deep', color: stageColors.deepMin, stages: ['deep'] },
];
const SLEEP_WAKE_LANES: Lane[] = [
  AWAKE_LANE,
  { label: 'Asleep', color: stageColors.lightMin, stages: ['asleep', 'light', 'deep', 'rem'] },
];

const LANE_HEIGHT = 30;
const BAR_HEIGHT = 16;
/** Keeps a run of one minute visible. */
const MIN_BAR_PERCENT = 0.6;

function describeLane(lane: Lane, runs: HypnogramRun[]): string {
  const lengths = runs
    .filter(({ stage }) => lane.stages.includes(stage))
    .map(({ startMin, endMin }) => endMin - startMin);
  if (lengths.length === 0) return `${lane.label}: none`;
  const longest = formatDuration(Math.max(...lengths));
  return `${lane.label}: ${formatCount(lengths.length, 'period')}, the longest ${longest}`;
}

/** Renders nothing for a night without intervals, or with a single one. */
export function HypnogramCard({ night }: { night: Night }): ReactNode {
  const { formatTime } = useFormatter();
  const isCompact = useIsCompact();
  const runs = decodeHypnogram(night.hypnogram ?? '');
  if (runs.length < 2) return null;

  const lanes = night.stagesEstimated ? SLEEP_WAKE_LANES : STAGE_LANES;
  const totalMin = runs.at(-1)?.endMin ?? 0;
  const { bedTime, wakeTime } = getSleepTimes(night);
  const middleTime = shiftClockTime(bedTime, totalMin / 2);
  const axisTimes = isCompact ? [bedTime, wakeTime] : [bedTime, middleTime, wakeTime];
  const description = lanes.map((lane) => describeLane(lane, runs)).join('. ');

  return (
    <Surface label={`Through the night. ${description}`}>
      <AppText variant="overline" color={palette.textSecondary}>
        Through the night
      </AppText>
      <Row gap={space.md} isStretched>
        <View>
          {lanes.map(({ label }) => (
            <View key={label} style={styles.laneLabel}>
              <AxisLabel text={label} />
            </View>
          ))}
        </View>
        <View style={styles.plot}>
          <HypnogramPlot runs={runs} lanes={lanes} totalMin={totalMin} />
          <Row isSpread gap={0}>
            {axisTimes.map((time) => (
              <AxisLabel key={time} text={formatTime(time)} />
            ))}
          </Row>
        </View>
      </Row>
    </Surface>
  );
}

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" color={palette.textSecondary} maxFontSizeMultiplier={1.2}>
      {text}
    </AppText>
  );
}

interface HypnogramPlotProps {
  runs: HypnogramRun[];
  lanes: Lane[];
  totalMin: number;
}

function HypnogramPlot({ runs, lanes, totalMin }: HypnogramPlotProps): ReactNode {
  const getLaneCenter = (laneIndex: number): number => (laneIndex + 0.5) * LANE_HEIGHT;
  const bars = runs.map(({ stage, startMin, endMin }) => {
    const laneIndex = lanes.findIndex(({ stages }) => stages.includes(stage));
    return {
      x: `${(100 * startMin) / totalMin}%`,
      width: `${Math.max((100 * (endMin - startMin)) / totalMin, MIN_BAR_PERCENT)}%`,
      centerY: getLaneCenter(laneIndex),
      color: lanes[laneIndex]?.color,
    };
  });
  return (
    <Svg width="100%" height={lanes.length * LANE_HEIGHT} aria-hidden>
      <G stroke={palette.border}>
        {lanes.map(({ label }, index) => (
          <Line key={label} x1={0} x2="100%" y1={getLaneCenter(index)} y2={getLaneCenter(index)} />
        ))}
      </G>
      <G stroke={stageColors.lightMin} strokeOpacity={0.35}>
        {bars.slice(1).map(({ x, centerY }, index) => (
          <Line key={index} x1={x} x2={x} y1={bars[index]?.centerY} y2={centerY} />
        ))}
      </G>
      {bars.map(({ x, width, centerY, color }, index) => (
        <Rect
          key={index}
          x={x}
          y={centerY - BAR_HEIGHT / 2}
          width={width}
          height={BAR_HEIGHT}
          rx={3}
          fill={color}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  laneLabel: { height: LANE_HEIGHT, justifyContent: 'center' },
  plot: { flex: 1, gap: space.xs },
});
