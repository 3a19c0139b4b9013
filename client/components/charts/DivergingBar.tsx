import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { palette, radius } from '@/constants/theme';
import { useFillAnimation } from '@/hooks/useFillAnimation';

interface DivergingBarProps {
  /** From -1 to 1. A negative value extends to the left of the centre. */
  fraction: number;
  color: string;
}

/** Decorative: the text beside it must state the value. */
export function DivergingBar({ fraction, color }: DivergingBarProps): ReactNode {
  const fill = useFillAnimation(Math.abs(fraction));
  const fillStyle = useAnimatedStyle(() => ({ width: `${fill.get() * 50}%` }));
  const side = fraction < 0 ? styles.negative : styles.positive;
  return (
    <View style={styles.track} aria-hidden>
      <Animated.View style={[styles.fill, side, { backgroundColor: color }, fillStyle]} />
      <View style={styles.origin} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    alignSelf: 'stretch',
    borderRadius: radius.pill,
    backgroundColor: palette.background,
  },
  fill: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.pill },
  negative: { right: '50%' },
  positive: { left: '50%' },
  origin: {
    position: 'absolute',
    left: '50%',
    top: -3,
    bottom: -3,
    width: 1,
    backgroundColor: palette.borderStrong,
  },
});
