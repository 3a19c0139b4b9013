import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { stageColors } from '@/constants/theme';
import type { StageMinutes } from '@/domain/nights/night';

import { SLEEP_STAGES } from './nightText';

const BAR_HEIGHT = 22;
const SEGMENT_GAP = 3;
/** chart-kit reserves this margin for axes even when they are hidden. */
const AXIS_MARGIN = { top: 18, right: 14, bottom: 34, left: 10 };

const SERIES = SLEEP_STAGES.map(({ key, label }) => ({
  yKey: key,
  label,
  color: stageColors[key],
}));

/** Decorative: the legend below it states the minutes. */
export function StageBar({ stages }: { stages: StageMinutes }): ReactNode {
  const [width, setWidth] = useState(0);
  const { awakeMin, lightMin, deepMin, remMin } = stages;
  return (
    <View
      aria-hidden
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <View style={styles.chart}>
          <BarChart
            data={[{ row: 'night', awakeMin, lightMin, deepMin, remMin }]}
            xKey="row"
            series={SERIES}
            mode="stacked100"
            orientation="horizontal"
            width={width + AXIS_MARGIN.left + AXIS_MARGIN.right + SEGMENT_GAP}
            height={BAR_HEIGHT + AXIS_MARGIN.top + AXIS_MARGIN.bottom}
            theme={{ background: 'transparent', plotBackground: 'transparent' }}
            legend={false}
            showXAxisLabels={false}
            showYAxisLabels={false}
            showHorizontalGridLines={false}
            formatXLabel={() => ''}
            renderBar={({ bar, fill }) => (
              <Rect
                x={bar.x}
                y={AXIS_MARGIN.top}
                width={Math.max(bar.width - SEGMENT_GAP, 0)}
                height={BAR_HEIGHT}
                rx={6}
                fill={fill}
              />
            )}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: BAR_HEIGHT, overflow: 'hidden' },
  chart: { position: 'absolute', top: -AXIS_MARGIN.top, left: -AXIS_MARGIN.left },
});
