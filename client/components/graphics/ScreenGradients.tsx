import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import { palette } from '@/constants/theme';

const GLOW_HEIGHT = 340;

export function TopGlow({ color }: { color: string }): ReactNode {
  const gradientId = useId();
  return (
    <Svg width="100%" height={GLOW_HEIGHT} style={styles.glow} aria-hidden>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="0%" fx="50%" fy="0%" r="100%">
          <Stop offset={0} stopColor={color} stopOpacity={0.2} />
          <Stop offset={0.5} stopColor={color} stopOpacity={0.07} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** Hides the content that scrolls below the floating tab bar. */
export function BottomFade({ height }: { height: number }): ReactNode {
  const gradientId = useId();
  return (
    <Svg width="100%" height={height} style={styles.fade} aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={palette.background} stopOpacity={0} />
          <Stop offset={0.6} stopColor={palette.background} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, pointerEvents: 'none' },
  fade: { position: 'absolute', bottom: 0, pointerEvents: 'none' },
});
