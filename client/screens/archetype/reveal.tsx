import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const REVEAL_DURATION_MS = 2800;

/** The part of the reveal, from 0 to 1, that each stage takes. */
const STAGE_RANGES = {
  stars: [0.05, 0.25],
  lines: [0.2, 0.7],
  details: [0.55, 0.8],
  name: [0.75, 1],
};

type Stage = keyof typeof STAGE_RANGES;

export function getStageProgress(progress: number, stage: Stage): number {
  'worklet';
  return interpolate(progress, STAGE_RANGES[stage], [0, 1], Extrapolation.CLAMP);
}

interface Reveal {
  progress: SharedValue<number>;
  isFinished: boolean;
}

/**
 * Runs the reveal once and then calls `onFinish`; with `wasRevealed` at mount, it does neither.
 * It waits for focus, because the wizard still covers the screen when the 14th night is saved.
 */
export function useReveal(wasRevealed: boolean, onFinish: () => void): Reveal {
  const durationMs = useReducedMotion() ? 0 : REVEAL_DURATION_MS;
  const isFocused = useIsFocused();
  const [isFinished, setIsFinished] = useState(wasRevealed);
  const progress = useSharedValue(wasRevealed ? 1 : 0);
  const finish = useEffectEvent(() => {
    setIsFinished(true);
    onFinish();
  });

  useEffect(() => {
    if (isFinished || !isFocused) return;
    progress.set(withTiming(1, { duration: durationMs, easing: Easing.linear }));
    const timeout = setTimeout(() => finish(), durationMs);
    return () => clearTimeout(timeout);
  }, [durationMs, isFinished, isFocused, progress]);

  return { progress, isFinished };
}

interface RevealStageProps {
  stage: Stage;
  progress: SharedValue<number>;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Fades `children` in during `stage`. */
export function RevealStage({ stage, progress, children, style }: RevealStageProps): ReactNode {
  const fade = useAnimatedStyle(() => ({ opacity: getStageProgress(progress.get(), stage) }));
  return <Animated.View style={[style, fade]}>{children}</Animated.View>;
}
