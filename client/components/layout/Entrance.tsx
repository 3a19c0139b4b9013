import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { motion, space } from '@/constants/theme';

interface EntranceProps {
  children: ReactNode;
  /** The position among siblings, which staggers the start. */
  index?: number;
  distance?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fades and raises a section once, on mount. Reanimated skips this under reduced motion. */
export function Entrance({
  children,
  index = 0,
  distance = space.lg,
  style,
}: EntranceProps): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: motion.entranceMs, easing: Easing.out(Easing.cubic) };
    progress.set(withDelay(index * motion.staggerMs, withTiming(1, timing)));
  }, [index, progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));
  return (
    <Animated.View style={[{ gap: space.md }, style, animatedStyle]}>{children}</Animated.View>
  );
}
