import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

interface ChartFrameProps {
  /** The chart's text equivalent. */
  label: string;
  height: number;
  renderChart: (width: number) => ReactNode;
}

/** Reserves `height`, draws the chart once its width is known, and presents it as one image. */
export function ChartFrame({ label, height, renderChart }: ChartFrameProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View aria-hidden style={{ pointerEvents: 'none' }}>
        {width > 0 && renderChart(width)}
      </View>
    </View>
  );
}
