import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { palette, radius } from '@/constants/theme';
import { useFillAnimation } from '@/hooks/useFillAnimation';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: string;
}

/** Decorative: the text beside it must state the value. */
export function ProgressBar({ fraction, color = palette.action }: ProgressBarProps): ReactNode {
  const fill = useFillAnimation(fraction);
  const fillStyle = useAnimatedStyle(() => ({ width: `${fill.get() * 100}%` }));
  return (
    <View style={styles.track} aria-hidden>
      <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    alignSelf: 'stretch',
    borderRadius: radius.pill,
    backgroundColor: palette.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.pill },
});
