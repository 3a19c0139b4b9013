import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { palette, radius, sizes, withAlpha } from '@/constants/theme';

import { Touchable } from './Touchable';
import { Icon, type IconName } from '../display/Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Omits the tile, for a button inside a card. */
  isPlain?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isPlain,
  isDisabled,
}: IconButtonProps): ReactNode {
  const enabledColor = isPlain ? palette.textSecondary : palette.text;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      haptic="selection"
      onPress={onPress}
      style={[styles.button, !isPlain && styles.tile]}
    >
      <Icon name={icon} color={isDisabled ? palette.borderStrong : enabledColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  tile: { backgroundColor: withAlpha(palette.text, 0.06) },
});
