import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { useFillAnimation } from '@/hooks/useFillAnimation';

import { createTickPath } from '../graphics/geometry';

const SIZE = 190;
const CENTER = SIZE / 2;
const RAYS_PATH = Array.from({ length: 24 }, (_, index) =>
  createTickPath({ center: CENTER, radius: 66 }, index * 15, index % 2 ? -6 : -14),
).join('');

interface EmblemProps {
  color: string;
  /** A number or an icon, shown in the centre. */
  children: ReactNode;
}

/** A medal whose rays open once, for a moment of success. */
export function Emblem({ color, children }: EmblemProps): ReactNode {
  const glowId = useId();
  const progress = useFillAnimation(1);
  const openingStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.6 + 0.4 * progress.get() }, { rotate: `${60 * progress.get()}deg` }],
  }));
  return (
    <View style={styles.emblem}>
      <Animated.View style={[StyleSheet.absoluteFill, openingStyle]}>
        <Svg width={SIZE} height={SIZE} aria-hidden>
          <Defs>
            <RadialGradient id={glowId}>
              <Stop offset={0.3} stopColor={color} stopOpacity={0.24} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={`url(#${glowId})`} />
          <Circle cx={CENTER} cy={CENTER} r={56} stroke={color} strokeWidth={3} fill="none" />
          <Path d={RAYS_PATH} stroke={color} strokeWidth={2} strokeLinecap="round" opacity={0.7} />
        </Svg>
      </Animated.View>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
