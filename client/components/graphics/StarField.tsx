import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';

import { duskColors } from '@/constants/theme';

interface StarFieldProps {
  width: number;
  height: number;
  starCount: number;
}

/** The same value from 0 to 1 for the same arguments, so that the sky does not change. */
function getNoise(index: number, channel: number): number {
  return Math.abs(Math.sin(index * 12.9898 + channel * 78.233) * 43758.5453) % 1;
}

/** SVG stars scattered over a rectangle that starts at the origin. */
export function StarField({ width, height, starCount }: StarFieldProps): ReactNode {
  return Array.from({ length: starCount }, (_, index) => (
    <Circle
      key={index}
      cx={getNoise(index, 1) * width}
      cy={getNoise(index, 2) * height}
      r={0.5 + getNoise(index, 3)}
      fill={duskColors.moon}
      opacity={0.2 + 0.6 * getNoise(index, 4)}
    />
  ));
}
