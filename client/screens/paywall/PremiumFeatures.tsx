import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Icon, type IconName } from '@/components/display/Icon';
import { Row } from '@/components/layout/Stack';
import { Surface } from '@/components/layout/Surface';
import { palette, space } from '@/constants/theme';
import { PLAN_LIMITS } from '@shared/plans';

const FEATURES: { icon: IconName; text: string }[] = [
  { icon: 'message-circle', text: 'Unlimited cloud coach' },
  { icon: 'list', text: 'Your full history' },
  { icon: 'trending-up', text: 'Month and year health trends' },
  { icon: 'star', text: 'Your archetype’s traits and advice' },
  { icon: 'clock', text: 'Your sleep age' },
  { icon: 'users', text: `Up to ${PLAN_LIMITS.premium.openBattleCount} battles at once` },
  { icon: 'share', text: 'Unlimited exports' },
  { icon: 'award', text: `Levels beyond ${PLAN_LIMITS.free.maxLevel}` },
];

export function PremiumFeatures(): ReactNode {
  return (
    <Surface style={styles.card}>
      {FEATURES.map(({ icon, text }) => (
        <Row key={text} gap={space.md}>
          <Icon name={icon} size={18} color={palette.stardust} />
          <AppText variant="detail">{text}</AppText>
        </Row>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 } });
