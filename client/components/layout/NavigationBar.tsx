import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/constants/theme';

import { Row } from './Stack';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';

interface NavigationBarProps {
  title?: string;
  /** Replaces the title. */
  center?: ReactNode;
  /** `close` is for a screen that slid up from the bottom. */
  exit?: 'back' | 'close';
  trailing?: ReactNode;
}

export function NavigationBar({
  title,
  center,
  exit = 'back',
  trailing,
}: NavigationBarProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Row>
      <IconButton
        icon={exit === 'back' ? 'chevron-left' : 'x'}
        label={exit === 'back' ? 'Back' : 'Close'}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.center}>
        {center ??
          (title && (
            <AppText variant="headline" role="heading" isCentered numberOfLines={2}>
              {title}
            </AppText>
          ))}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center' },
  trailing: { minWidth: sizes.touchTarget },
});
