import { useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { duskColors } from '@/constants/theme';

import { StarField } from './StarField';

const SCENE_WIDTH = 390;
const MOON_PATH = 'M-6 -37A37.5 37.5 0 1 0 33 17A31 31 0 0 1 -6 -37Z';
const FAR_HILL_PATH = 'M0 22C50 -6 90 10 140 28S230 34 290 10S360 -4 390 8V130H0Z';
const NEAR_HILL_PATH = 'M0 52C70 34 120 70 190 52S300 26 390 58V130H0Z';
const GROUND_PATH = 'M0 88C80 62 160 80 230 94S340 104 390 84V130H0Z';
const HILLS_HEIGHT = 108;

interface DuskSceneProps {
  height: number;
  /** The colour of the surface below, which the nearest hill blends into. */
  groundColor: string;
}

/** The crescent over the horizon. It fills its parent's width. */
export function DuskScene({ height, groundColor }: DuskSceneProps): ReactNode {
  const skyId = useId();
  const scale = Math.min(1, 0.25 + height / 520);
  const hillTop = height - HILLS_HEIGHT * scale;
  const hillTransform = `translate(0 ${hillTop}) scale(1 ${scale})`;
  return (
    <Svg
      width="100%"
      height={height}
      viewBox={`0 0 ${SCENE_WIDTH} ${height}`}
      preserveAspectRatio="xMidYMax slice"
      aria-hidden
    >
      <Defs>
        <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={duskColors.zenith} />
          <Stop offset={0.5} stopColor={duskColors.twilight} />
          <Stop offset={0.84} stopColor={duskColors.afterglow} />
          <Stop offset={1} stopColor={duskColors.horizon} />
        </LinearGradient>
      </Defs>
      <Rect width={SCENE_WIDTH} height={hillTop + 40 * scale} fill={`url(#${skyId})`} />
      <StarField width={SCENE_WIDTH} height={hillTop * 0.85} starCount={Math.round(height / 7)} />
      <Path
        d={MOON_PATH}
        fill={duskColors.moon}
        transform={`translate(272 ${hillTop * 0.52}) scale(${scale})`}
      />
      <Path d={FAR_HILL_PATH} fill={duskColors.farHill} transform={hillTransform} />
      <Path d={NEAR_HILL_PATH} fill={duskColors.nearHill} transform={hillTransform} />
      <Path d={GROUND_PATH} fill={groundColor} transform={hillTransform} />
    </Svg>
  );
}
