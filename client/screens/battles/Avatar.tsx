import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { palette, radius, withAlpha } from '@/constants/theme';

const LARGE_SIZE = 64;

interface AvatarProps {
  /** Null is the place of a friend who has not accepted yet. */
  name: string | null;
  color: string;
  size?: number;
}

/** Decorative: the text beside it must state the name. */
export function Avatar({ name, color, size = LARGE_SIZE }: AvatarProps): ReactNode {
  // Destructuring yields a whole code point, where an index would split an emoji.
  const [initial = '?'] = name ?? '';
  const tint = { borderColor: color, backgroundColor: withAlpha(color, 0.14) };
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size }, name === null ? styles.vacant : tint]}
    >
      <AppText
        variant={size >= LARGE_SIZE ? 'heading' : 'bodyBold'}
        color={name === null ? palette.textMuted : color}
        maxFontSizeMultiplier={1}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  vacant: { borderStyle: 'dashed', borderColor: palette.textMuted },
});
