import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { Touchable } from '@/components/controls/Touchable';
import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import { palette, radius, sizes, space, withAlpha } from '@/constants/theme';
import { useIncreaseEffect } from '@/hooks/useIncreaseEffect';
import { useRewardTotals } from '@/hooks/useRewards';
import { useValueWhileFocused } from '@/hooks/useValueWhileFocused';

const ANIMATION_DURATION_MS = 1100;
const COUNT_STEP_MS = 130;

/** Where each spark starts, relative to the badge. */
const SPARK_ORIGINS = [
  { x: -150, y: 210 },
  { x: -60, y: 250 },
  { x: -200, y: 130 },
  { x: -110, y: 150 },
  { x: 10, y: 190 },
];

/** Approaches a higher `target` in steps, and takes a lower one at once. */
function useCountUp(target: number): number {
  const [count, setCount] = useState(target);
  const isReducedMotion = useReducedMotion();
  if (count > target || (isReducedMotion && count < target)) setCount(target);
  useEffect(() => {
    if (count >= target) return undefined;
    const nextCount = count + Math.ceil((target - count) / 4);
    const timeout = setTimeout(() => setCount(nextCount), COUNT_STEP_MS);
    return () => clearTimeout(timeout);
  }, [count, target]);
  return count;
}

/** The balance. Earned Stardust flies to it when the Dashboard is next in view. */
export function StardustBadge({ onPress }: { onPress: () => void }): ReactNode {
  const { stardust } = useRewardTotals();
  const balance = useValueWhileFocused(stardust);
  const count = useCountUp(balance);
  const animationProgress = useSharedValue(0);
  useIncreaseEffect(balance, () => {
    animationProgress.set(
      withSequence(
        withTiming(0, { duration: 0 }),
        withTiming(1, { duration: ANIMATION_DURATION_MS }),
      ),
    );
  });

  return (
    <Touchable
      aria-label={`Stardust: ${stardust}`}
      haptic="selection"
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.badge}>
        <Icon name="sparkle" size={14} color={palette.stardust} />
        <AppText variant="bodyBold" color={palette.stardust} maxFontSizeMultiplier={1.2}>
          {count}
        </AppText>
      </View>
      {SPARK_ORIGINS.map((origin, index) => (
        <Spark
          key={index}
          origin={origin}
          startFraction={index * 0.08}
          animationProgress={animationProgress}
        />
      ))}
    </Touchable>
  );
}

interface SparkProps {
  origin: { x: number; y: number };
  /** The point of `animationProgress` at which this spark leaves. */
  startFraction: number;
  animationProgress: SharedValue<number>;
}

function Spark({ origin, startFraction, animationProgress }: SparkProps): ReactNode {
  const sparkStyle = useAnimatedStyle(() => {
    const progress = interpolate(
      animationProgress.get(),
      [startFraction, startFraction + 0.65],
      [0, 1],
      'clamp',
    );
    return {
      opacity: interpolate(progress, [0, 0.15, 0.9, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: origin.x * (1 - progress * progress) },
        { translateY: origin.y * (1 - progress) },
        { scale: 1.4 - 0.7 * progress },
      ],
    };
  });
  return (
    <Animated.View style={[styles.spark, sparkStyle]}>
      <Icon name="sparkle" size={16} color={palette.stardust} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: withAlpha(palette.stardust, 0.14),
  },
  spark: { position: 'absolute', left: space.md, pointerEvents: 'none' },
});
