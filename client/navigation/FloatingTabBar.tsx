import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { AppText } from '@/components/display/AppText';
import { Icon, type IconName } from '@/components/display/Icon';
import { useBottomInset } from '@/components/layout/Screen';
import { palette, radius, sizes, space, withAlpha } from '@/constants/theme';

import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Today: 'moon',
  Insights: 'bar-chart-2',
  Coach: 'message-circle',
  Battles: 'users',
};

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const bottom = useBottomInset();
  const currentName = state.routes[state.index]?.name;
  return (
    <BlurView tint="dark" intensity={40} style={[styles.bar, { bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {Object.entries(TAB_ICONS).map(([name, icon]) => {
          const isSelected = name === currentName;
          const color = isSelected ? palette.action : palette.textMuted;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              haptic="selection"
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.iconFrame, isSelected && styles.selectedFrame]}>
                <Icon name={icon} color={color} />
              </View>
              <AppText variant="captionBold" color={color} maxFontSizeMultiplier={1.2}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </BlurView>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    height: sizes.tabBar,
    borderRadius: radius.xxl,
    borderWidth: 1,
    borderColor: palette.border,
    overflow: 'hidden',
  },
  // Nearly opaque, because Android draws no blur.
  tabs: { flex: 1, flexDirection: 'row', backgroundColor: withAlpha(palette.inset, 0.94) },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  iconFrame: {
    width: sizes.touchTarget,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  selectedFrame: {
    borderWidth: 1,
    borderColor: withAlpha(palette.action, 0.45),
    backgroundColor: withAlpha(palette.action, 0.14),
  },
});
