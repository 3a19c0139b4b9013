import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, G, Path, Polygon } from 'react-native-svg';
import { sum } from 'simple-statistics';

import { SPARKLE_PATH } from '@/components/display/Icon';
import type { Point } from '@/components/graphics/geometry';
import { ARCHETYPE_COLORS } from '@/constants/archetypes';
import { duskColors, space } from '@/constants/theme';
import type { ArchetypeCode } from '@/domain/insights/archetype';

import { CONSTELLATION_SIZE, CONSTELLATIONS } from './constellations';
import { getStageProgress, RevealStage } from './reveal';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const VIEW_BOX = `0 0 ${CONSTELLATION_SIZE.width} ${CONSTELLATION_SIZE.height}`;
const SPARKLE_BOX_SIZE = 24;
/** Every this-many-th star is larger, as in a real sky. */
const BRIGHT_STAR_INTERVAL = 3;

function parsePoints(points: string): Point[] {
  return points.split(' ').map((pair) => {
    const [x = 0, y = 0] = pair.split(',').map(Number);
    return { x, y };
  });
}

function closePolygon(points: string): string {
  return `${points} ${points.split(' ')[0]}`;
}

function measureLength(points: Point[]): number {
  return sum(
    points.map((point, index) => {
      const previous = points[index - 1] ?? point;
      return Math.hypot(point.x - previous.x, point.y - previous.y);
    }),
  );
}

function DrawnLine({
  points,
  color,
  progress,
}: {
  points: string;
  color: string;
  progress: SharedValue<number>;
}): ReactNode {
  const length = Math.ceil(measureLength(parsePoints(points)));
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - getStageProgress(progress.get(), 'lines')),
  }));
  return (
    <AnimatedPath
      d={`M${points}`}
      fill="none"
      stroke={color}
      strokeWidth={1.4}
      strokeLinejoin="round"
      strokeDasharray={[length, length]}
      animatedProps={animatedProps}
    />
  );
}

function Layer({ children }: { children: ReactNode }): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      {children}
    </Svg>
  );
}

interface ConstellationArtProps {
  code: ArchetypeCode;
  /** The reveal, from 0 to 1. */
  progress: SharedValue<number>;
}

export function ConstellationArt({ code, progress }: ConstellationArtProps): ReactNode {
  const { polygons, polylines, facets, details, sparkles } = CONSTELLATIONS[code];
  const color = ARCHETYPE_COLORS[code].line;
  const lines = [...polygons.map(closePolygon), ...polylines];
  const stars = parsePoints([...new Set(lines.join(' ').split(' '))].join(' '));

  return (
    <View testID={`constellation-${code}`} aria-hidden style={styles.art}>
      <RevealStage stage="details" progress={progress} style={StyleSheet.absoluteFill}>
        <Layer>
          {polygons.map((points) => (
            <Polygon key={points} points={points} fill={color} opacity={0.11} />
          ))}
          <G fill="none" stroke={color} strokeLinecap="round" strokeLinejoin="round">
            <Path d={facets.join('')} strokeWidth={0.9} opacity={0.5} />
            <Path d={details.join('')} strokeWidth={1.4} />
          </G>
          {sparkles.map(({ x, y, size }) => (
            <Path
              key={`${x},${y}`}
              d={SPARKLE_PATH}
              fill={duskColors.moon}
              transform={`translate(${x - size / 2} ${y - size / 2}) scale(${size / SPARKLE_BOX_SIZE})`}
            />
          ))}
        </Layer>
      </RevealStage>
      <RevealStage stage="stars" progress={progress} style={StyleSheet.absoluteFill}>
        <Layer>
          {lines.map((points) => (
            <DrawnLine key={points} points={points} color={color} progress={progress} />
          ))}
          {stars.map(({ x, y }, index) => {
            const starRadius = index % BRIGHT_STAR_INTERVAL === 0 ? 3.2 : 2.2;
            return (
              <G key={index}>
                <Circle cx={x} cy={y} r={starRadius * 2.4} fill={color} opacity={0.2} />
                <Circle cx={x} cy={y} r={starRadius} fill={duskColors.moon} />
              </G>
            );
          })}
        </Layer>
      </RevealStage>
    </View>
  );
}

const styles = StyleSheet.create({
  art: {
    width: '100%',
    marginTop: space.md,
    aspectRatio: CONSTELLATION_SIZE.width / CONSTELLATION_SIZE.height,
  },
});
