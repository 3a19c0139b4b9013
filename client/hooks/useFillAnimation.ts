import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { motion } from '@/constants/theme';

/** A value that starts at 0 and eases to `target`, on the UI thread. */
export function useFillAnimation(target: number): SharedValue<number> {
  const fill = useSharedValue(0);
  useEffect(() => {
    fill.set(withTiming(target, { duration: motion.fillMs, easing: Easing.out(Easing.cubic) }));
  }, [fill, target]);
  return fill;
}
