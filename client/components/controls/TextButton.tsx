import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { palette, sizes } from '@/constants/theme';

import { Touchable } from './Touchable';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: string;
}

/** A small action inside a card, aligned with the card's text. */
export function TextButton({
  label,
  onPress,
  icon,
  color = palette.action,
}: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} haptic="selection" onPress={onPress} style={styles.button}>
      {icon && <Icon name={icon} color={color} size={14} />}
      <AppText variant="detailBold" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    // The touch target is taller than the text; this keeps it from adding visible space.
    marginVertical: -10,
  },
});
