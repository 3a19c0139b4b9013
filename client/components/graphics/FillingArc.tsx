import type { ReactNode } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { useFillAnimation } from '@/hooks/useFillAnimation';

import { createArcPath, getArcLength, type CircleGeometry } from './geometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface FillingArcProps {
  circle: CircleGeometry;
  startAngle: number;
  sweepAngle: number;
  /** From 0 to 1. */
  fraction: number;
  stroke: string;
  trackStroke: string;
  strokeWidth: number;
}

/** An SVG arc over its track, which animates to `fraction`. */
export function FillingArc(props: FillingArcProps): ReactNode {
  const { circle, startAngle, sweepAngle, fraction, stroke, trackStroke, strokeWidth } = props;
  const length = getArcLength(circle, sweepAngle);
  const fill = useFillAnimation(fraction);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - fill.get()),
    // A round cap would draw a dot for an empty arc.
    strokeOpacity: fill.get() > 0 ? 1 : 0,
  }));
  const shape = {
    d: createArcPath(circle, startAngle, sweepAngle),
    fill: 'none',
    strokeLinecap: 'round',
    strokeWidth,
  } as const;
  return (
    <>
      <Path {...shape} stroke={trackStroke} />
      <AnimatedPath
        {...shape}
        stroke={stroke}
        strokeDasharray={[length, length * 2]}
        animatedProps={animatedProps}
      />
    </>
  );
}
