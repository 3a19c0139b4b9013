import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { RING_SKINS } from '@/constants/cosmetics';
import { motion } from '@/constants/theme';
import type { ArcKind } from '@/domain/routine/activities';
import { ACTIVITIES_PER_ARC, computeArcProgress, countClosedArcs } from '@/domain/routine/ring';
import type { RoutineDay } from '@/domain/routine/routineDay';
import { useEquipment } from '@/hooks/useEquipment';
import { useIncreaseEffect } from '@/hooks/useIncreaseEffect';
import { useValueWhileFocused } from '@/hooks/useValueWhileFocused';

import { RingArt } from './RingArt';

interface ReadinessRingProps {
  day: RoutineDay;
  size: number;
  /** Shown in the centre. */
  children: ReactNode;
}

function useArcFraction(day: RoutineDay, kind: ArcKind): number {
  return useValueWhileFocused(computeArcProgress(day, kind).doneCount / ACTIVITIES_PER_ARC);
}

/** The ring in the equipped skin. It pulses when an arc closes. */
export function ReadinessRing({ day, size, children }: ReadinessRingProps): ReactNode {
  const { ringSkin } = useEquipment();
  const fractions = {
    hygiene: useArcFraction(day, 'hygiene'),
    physical: useArcFraction(day, 'physical'),
    mental: useArcFraction(day, 'mental'),
  };

  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useIncreaseEffect(useValueWhileFocused(countClosedArcs(day)), () => {
    scale.set(withSequence(withTiming(1.07, { duration: motion.entranceMs }), withSpring(1)));
  });

  return (
    <Animated.View testID={`ring-${ringSkin}`} style={[{ width: size, height: size }, scaleStyle]}>
      <RingArt skin={RING_SKINS[ringSkin]} fractions={fractions} size={size} />
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });
