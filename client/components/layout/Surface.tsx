import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { palette, radius, space, withAlpha } from '@/constants/theme';

import { Touchable } from '../controls/Touchable';

interface SurfaceProps {
  children: ReactNode;
  /** Tints the card and its border. */
  accent?: string;
  /** Makes screen readers announce the card as one element. */
  label?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A card. */
export function Surface({ children, accent, label, onPress, style }: SurfaceProps): ReactNode {
  const tint = accent && {
    backgroundColor: withAlpha(accent, 0.08),
    borderColor: withAlpha(accent, 0.35),
  };
  const surfaceStyle = [styles.surface, tint || null, style];
  if (onPress) {
    return (
      <Touchable aria-label={label} onPress={onPress} style={surfaceStyle}>
        {children}
      </Touchable>
    );
  }
  return (
    <View accessible={label !== undefined} aria-label={label} style={surfaceStyle}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
});
