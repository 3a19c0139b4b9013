import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, radius, sizes, space, withAlpha } from '@/constants/theme';
import { useRewardTotals } from '@/hooks/useRewards';

import { playHaptic } from '../controls/haptics';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Entrance } from '../layout/Entrance';
import { useBottomInset } from '../layout/Screen';

const VISIBLE_MS = 2200;

interface EarningsToastProps {
  /** A tab's header holds controls, so there the toast moves from the title to the tab bar. */
  isOverTabs: boolean;
}

/** Announces new XP over whichever screen earned it, with the Stardust that came with it. */
export function EarningsToast({ isOverTabs }: EarningsToastProps): ReactNode {
  const { xp, stardust } = useRewardTotals();
  const top = useSafeAreaInsets().top + space.sm;
  const bottom = useBottomInset() + sizes.tabBar + space.md;
  const [announced, setAnnounced] = useState({ xp, stardust });
  const gainedXp = xp - announced.xp;
  const gainedStardust = stardust - announced.stardust;
  // Stardust without XP has its own display: the review's badge or the forge.
  if (gainedXp < 0 || (gainedXp === 0 && gainedStardust !== 0)) setAnnounced({ xp, stardust });

  const announce = useEffectEvent(() => {
    const stardustText = gainedStardust > 0 ? ` and ${gainedStardust} Stardust` : '';
    AccessibilityInfo.announceForAccessibility(`You earned ${gainedXp} XP${stardustText}`);
    if (gainedStardust > 0) playHaptic('success');
  });
  const dismiss = useEffectEvent(() => setAnnounced({ xp, stardust }));
  useEffect(() => {
    if (gainedXp <= 0) return undefined;
    announce();
    const timeout = setTimeout(() => dismiss(), VISIBLE_MS);
    return () => clearTimeout(timeout);
  }, [gainedXp]);

  if (gainedXp <= 0) return null;
  return (
    <View aria-hidden style={[styles.overlay, isOverTabs ? { bottom } : { top }]}>
      <Entrance style={styles.pill}>
        <Icon name="award" size={16} color={palette.coach} />
        <AppText variant="bodyBold">+{gainedXp} XP</AppText>
        {gainedStardust > 0 && (
          <>
            <Icon name="sparkle" size={14} color={palette.stardust} />
            <AppText variant="bodyBold" color={palette.stardust}>
              +{gainedStardust}
            </AppText>
          </>
        )}
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'none' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minWidth: 170,
    minHeight: sizes.touchTarget,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: withAlpha(palette.coach, 0.5),
    backgroundColor: palette.border,
    boxShadow: `0 8px 24px ${palette.scrim}`,
  },
});
