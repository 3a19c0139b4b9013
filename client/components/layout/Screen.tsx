import type { ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, sizes, space } from '@/constants/theme';

import { BottomFade, TopGlow } from '../graphics/ScreenGradients';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  glowColor?: string;
  hasTabBar?: boolean;
  /** False when `children` scroll by themselves. They then add their own padding. */
  isScrollable?: boolean;
  /** A change of this key resets the scroll position, for example on each step of a flow. */
  scrollKey?: string | number;
  refreshControl?: ScrollViewProps['refreshControl'];
}

/** Keeps a focused field and its error clear of a two-button footer. */
const FOOTER_CLEARANCE = 150;

/** The distance from the bottom of the screen that clears the home indicator. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, space.lg);
}

export function Screen(props: ScreenProps): ReactNode {
  const { children, header, footer, glowColor = palette.action, isScrollable = true } = props;
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const bottomClearance = (footer ? 0 : bottomInset) + (props.hasTabBar ? sizes.tabBar : 0);

  return (
    <View style={[styles.screen, { paddingTop: topInset }]}>
      <TopGlow color={glowColor} />
      {header && <View style={[styles.column, styles.header]}>{header}</View>}
      {isScrollable ? (
        <KeyboardAwareScrollView
          key={props.scrollKey}
          bottomOffset={footer ? FOOTER_CLEARANCE : space.xl}
          keyboardShouldPersistTaps="handled"
          refreshControl={props.refreshControl}
          contentContainerStyle={[
            styles.column,
            styles.content,
            { paddingBottom: bottomClearance + space.lg },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
      {props.hasTabBar && isScrollable && <BottomFade height={bottomClearance} />}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset - space.md }} style={styles.footerBar}>
          <View style={[styles.column, styles.footer, { paddingBottom: bottomInset }]}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.background },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: space.xl,
  },
  header: { paddingVertical: space.sm, zIndex: 1 },
  content: { flexGrow: 1, gap: space.md, paddingTop: space.xs },
  footerBar: { backgroundColor: palette.background },
  footer: { gap: space.xs, paddingTop: space.md },
});
