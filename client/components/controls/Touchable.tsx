import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion } from '@/constants/theme';

import { playHaptic, type HapticIntent } from './haptics';

const ScalingPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  children: ReactNode;
  onPress: () => void;
  haptic?: HapticIntent;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that shrinks and dims while it is pressed. */
export function Touchable({
  onPress,
  haptic,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - 0.02 * pressProgress.get() }],
  }));
  return (
    <ScalingPressable
      role="button"
      onPressIn={() => pressProgress.set(withTiming(1, { duration: motion.pressMs }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: motion.pressMs }))}
      onPress={() => {
        if (haptic) playHaptic(haptic);
        onPress();
      }}
      style={[style, pressedStyle]}
      {...pressableProps}
    />
  );
}
