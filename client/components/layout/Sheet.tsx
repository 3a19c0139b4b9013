import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, radius, sizes, space } from '@/constants/theme';

import { Entrance } from './Entrance';
import { useBottomInset } from './Screen';
import { Row } from './Stack';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';

interface SheetProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  footer?: ReactNode;
}

/**
 * A bottom sheet that is open for as long as it is mounted. It covers notices, so it must show
 * its own errors. iOS presents one modal per parent: a second sheet must be a child of this one.
 */
export function Sheet({ title, onClose, children, footer }: SheetProps): ReactNode {
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.backdrop, { minHeight: topInset + space.lg }]}
        />
        <Entrance distance={space.xxxl} style={[styles.sheet, { paddingBottom: bottomInset }]}>
          <Row isSpread style={styles.padded}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            <IconButton icon="x" label="Close" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.padded, styles.content]}
          >
            {children}
          </ScrollView>
          {footer && <View style={[styles.padded, styles.footer]}>{footer}</View>}
        </Entrance>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: palette.scrim },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingTop: space.xl,
    borderTopLeftRadius: radius.xxl,
    borderTopRightRadius: radius.xxl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
  padded: { paddingHorizontal: space.xl },
  content: { gap: space.md, paddingBottom: space.sm },
  footer: { gap: space.xs },
});
