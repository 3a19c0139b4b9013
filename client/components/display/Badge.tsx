import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radius, space, withAlpha } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  icon?: IconName;
  color?: string;
}

export function Badge({ label, icon, color = palette.textSecondary }: BadgeProps): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: withAlpha(color, 0.12) }]}>
      {icon && <Icon name={icon} color={color} size={12} />}
      <AppText variant="captionBold" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
});
