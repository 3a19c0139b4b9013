import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { palette, radius, sizes, space, withAlpha } from '@/constants/theme';

import { Touchable } from './Touchable';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';

const CONTENT_COLORS = {
  primary: palette.onAccent,
  secondary: palette.text,
  plain: palette.textSecondary,
  destructive: palette.error,
};

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  /** The smaller size, for a button inside a tile. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** For a button whose `label` is ambiguous without its surroundings. */
  accessibilityLabel?: string;
}

export function ActionButton(props: ActionButtonProps): ReactNode {
  const { label, variant = 'primary', icon, isCompact, isDisabled = false, isBusy = false } = props;
  const color = isDisabled ? palette.textMuted : CONTENT_COLORS[variant];
  const hasFill = variant === 'primary' || variant === 'secondary';
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      haptic={variant === 'primary' ? 'primaryAction' : 'selection'}
      onPress={props.onPress}
      style={[
        styles.button,
        hasFill && !isCompact && styles.large,
        hasFill && (isDisabled ? styles.disabled : styles[variant]),
        variant === 'primary' && !isCompact && !isDisabled && styles.glow,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} size={isCompact ? 14 : 18} />
      )}
      <AppText variant={isCompact ? 'detailBold' : 'bodyBold'} color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'stretch',
    gap: space.sm,
    minHeight: sizes.touchTarget,
    padding: space.sm,
    borderRadius: radius.md,
  },
  large: { minHeight: sizes.control, paddingHorizontal: space.lg },
  primary: { backgroundColor: palette.action },
  secondary: { borderWidth: 1, borderColor: palette.borderStrong },
  disabled: { backgroundColor: withAlpha(palette.text, 0.04) },
  glow: { boxShadow: `0 4px 20px ${withAlpha(palette.action, 0.3)}` },
});
