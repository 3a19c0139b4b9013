import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, withAlpha } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: string;
  size?: number;
}

export function IconTile({ icon, color = palette.action, size = 38 }: IconTileProps): ReactNode {
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: withAlpha(color, 0.14) }]}>
      <Icon name={icon} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
