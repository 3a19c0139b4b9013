import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/theme';

interface SegmentBarProps {
  segments: { weight: number; color: string }[];
}

/** Decorative: the text beside it must state the values. */
export function SegmentBar({ segments }: SegmentBarProps): ReactNode {
  return (
    <View style={styles.bar} aria-hidden>
      {segments
        .filter(({ weight }) => weight > 0)
        .map(({ weight, color }, index) => (
          <View key={index} style={[styles.segment, { flex: weight, backgroundColor: color }]} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignSelf: 'stretch', gap: 3, height: 8 },
  segment: { minWidth: 4, borderRadius: radius.pill },
});
