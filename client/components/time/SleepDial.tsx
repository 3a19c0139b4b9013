import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';

import { fontFamilies, palette, space, textStyles } from '@/constants/theme';
import { formatCompactDuration } from '@/domain/format/duration';
import type { SleepTimes } from '@/domain/nights/sleepPeriod';
import { getForwardDistance, toMinuteOfDay } from '@/domain/time/clockTime';
import { useFormatter } from '@/hooks/useEnvironment';

import { DialHandle, MINUTES_PER_DEGREE } from './DialHandle';
import { AppText } from '../display/AppText';
import {
  createArcPath,
  createTickPath,
  getPointOnCircle,
  type CircleGeometry,
} from '../graphics/geometry';

const MAX_SIZE = 284;
const TRACK_WIDTH = 38;
const TICK_COUNT = 48;
const LABELS_24_HOUR = ['0', '6', '12', '18'];
const LABELS_12_HOUR = ['12 am', '6 am', '12 pm', '6 pm'];

interface SleepDialProps {
  times: SleepTimes;
  /** Elapsed time, which differs from the arc when the clocks change. */
  timeInBedMin: number;
  isInvalid: boolean;
  onChange: (changes: Partial<SleepTimes>) => void;
}

function createFacePath(face: CircleGeometry): string {
  return Array.from({ length: TICK_COUNT }, (_, index) =>
    createTickPath(face, (index * 360) / TICK_COUNT, index % 2 ? 3 : 6),
  ).join('');
}

/** A 24-hour dial with a draggable handle for each end of the night. */
export function SleepDial({ times, timeInBedMin, isInvalid, onChange }: SleepDialProps): ReactNode {
  const size = Math.min(MAX_SIZE, useWindowDimensions().width - 2 * space.xl);
  const hourLabels = useFormatter().uses24HourClock ? LABELS_24_HOUR : LABELS_12_HOUR;
  const center = size / 2;
  const circle = { center, radius: center - TRACK_WIDTH / 2 };
  const faceRadius = center - TRACK_WIDTH - space.sm;
  const startAngle = toMinuteOfDay(times.bedTime) / MINUTES_PER_DEGREE;
  const sweepAngle = getForwardDistance(times.bedTime, times.wakeTime) / MINUTES_PER_DEGREE;

  return (
    <View style={[styles.dial, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill} aria-hidden>
        <Circle
          cx={center}
          cy={center}
          r={circle.radius}
          stroke={palette.card}
          strokeWidth={TRACK_WIDTH}
          fill="none"
        />
        <Path
          d={createArcPath(circle, startAngle, sweepAngle)}
          stroke={isInvalid ? palette.error : palette.action}
          strokeWidth={TRACK_WIDTH}
          strokeLinecap="round"
          fill="none"
        />
        <Path d={createFacePath({ center, radius: faceRadius })} stroke={palette.borderStrong} />
        {hourLabels.map((label, index) => {
          const { x, y } = getPointOnCircle({ center, radius: faceRadius - 22 }, index * 90);
          return (
            <SvgText
              key={label}
              x={x}
              y={y + 4}
              textAnchor="middle"
              fontFamily={fontFamilies.regular}
              fontSize={textStyles.caption.fontSize}
              fill={palette.textMuted}
            >
              {label}
            </SvgText>
          );
        })}
      </Svg>
      <AppText variant="title" maxFontSizeMultiplier={1}>
        {formatCompactDuration(Math.max(timeInBedMin, 0))}
      </AppText>
      <AppText variant="detail" color={palette.textSecondary} maxFontSizeMultiplier={1.2}>
        in bed
      </AppText>
      <DialHandle
        icon="moon"
        label="Bedtime"
        circle={circle}
        time={times.bedTime}
        onChange={(bedTime) => onChange({ bedTime })}
      />
      <DialHandle
        icon="sun"
        label="Wake time"
        circle={circle}
        time={times.wakeTime}
        onChange={(wakeTime) => onChange({ wakeTime })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: space.sm,
  },
});
