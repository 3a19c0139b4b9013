import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radius } from '@/constants/theme';

import { Icon } from './Icon';

interface CheckMarkProps {
  isChecked?: boolean;
  color?: string;
}

export function CheckMark({
  isChecked = true,
  color = palette.success,
}: CheckMarkProps): ReactNode {
  return (
    <View style={[styles.circle, isChecked ? { backgroundColor: color } : styles.unchecked]}>
      {isChecked && <Icon name="check" size={16} color={palette.onAccent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 26,
    height: 26,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unchecked: { borderWidth: 2, borderColor: palette.borderStrong },
});
