import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { App } from '@/App';
import { Icon } from '@/components/display/Icon';
import { palette, radius } from '@/constants/theme';

import { devControls } from './devControls';
import { DevMenu } from './DevMenu';

export function DevApp(): ReactNode {
  const { isRunning, launchCount, appServices } = useStore(devControls.session);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <View style={styles.root}>
      {isRunning ? (
        <App key={launchCount} services={appServices}>
          {isMenuOpen && <DevMenu onClose={() => setIsMenuOpen(false)} />}
        </App>
      ) : (
        <ActivityIndicator color={palette.action} style={styles.root} />
      )}
      <Pressable
        testID="dev-menu-handle"
        role="button"
        aria-label="Dev menu"
        hitSlop={8}
        onPress={() => setIsMenuOpen(true)}
        style={styles.handle}
      >
        <Icon name="tool" size={12} color={palette.textSecondary} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.background },
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 20,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.sm,
    borderBottomLeftRadius: radius.sm,
    backgroundColor: palette.border,
  },
});
