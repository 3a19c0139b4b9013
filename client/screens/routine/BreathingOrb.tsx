import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { arcColors, radius, withAlpha } from '@/constants/theme';
import type { BreathingStep, SequencePosition } from '@/domain/routine/guidedSequence';

const MAX_SIZE = 290;
const EXHALED_SCALE = 0.58;
const LAYERS = [
  { size: '100%', alpha: 0.1 },
  { size: '84%', alpha: 0.12 },
  { size: '68%', alpha: 0.16 },
] as const;

interface BreathingOrbProps {
  position: SequencePosition<BreathingStep>;
  isRunning: boolean;
  children: ReactNode;
}

/** Grows while the user inhales, and shrinks while they exhale. */
export function BreathingOrb({ position, isRunning, children }: BreathingOrbProps): ReactNode {
  const size = Math.min(MAX_SIZE, useWindowDimensions().height * 0.36);
  const scale = useSharedValue(EXHALED_SCALE);
  const orbStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const animateStep = useEffectEvent(() => {
    const timing = { duration: position.remainingSec * 1000, easing: Easing.inOut(Easing.sin) };
    scale.set(withTiming(position.step.phase === 'exhale' ? EXHALED_SCALE : 1, timing));
  });
  useEffect(() => {
    if (isRunning) animateStep();
    else cancelAnimation(scale);
  }, [isRunning, position.stepIndex, scale]);

  return (
    <View style={[styles.centered, styles.outline, { width: size, height: size }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.centered, orbStyle]}>
        {LAYERS.map(({ size: layerSize, alpha }) => (
          <View
            key={layerSize}
            style={[
              styles.layer,
              { width: layerSize, height: layerSize },
              { backgroundColor: withAlpha(arcColors.physical, alpha) },
            ]}
          />
        ))}
      </Animated.View>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  outline: {
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: withAlpha(arcColors.physical, 0.35),
  },
  layer: { position: 'absolute', borderRadius: radius.pill },
});
