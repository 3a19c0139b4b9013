import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Icon, type IconName } from '@/components/display/Icon';
import { Row } from '@/components/layout/Stack';
import { palette, space } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';
import { PLAN_LIMITS } from '@shared/plans';

const FEATURES: { icon: IconName; text: string }[] = [
  { icon: 'message-circle', text: 'Unlimited cloud AI' },
  { icon: 'list', text: 'Full history' },
  { icon: 'trending-up', text: 'Long-term trends' },
  { icon: 'star', text: 'Archetype traits' },
  { icon: 'clock', text: 'Your sleep age' },
  { icon: 'users', text: `${PLAN_LIMITS.premium.openBattleCount} battles at once` },
  { icon: 'share', text: 'Unlimited exports' },
  { icon: 'award', text: `Levels beyond ${PLAN_LIMITS.free.maxLevel}` },
];

export function PremiumFeatures(): ReactNode {
  const width = useIsCompact() ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {FEATURES.map(({ icon, text }) => (
        <Row key={text} style={{ width }}>
          <Icon name={icon} size={16} color={palette.stardust} />
          <AppText variant="detail">{text}</AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
});
