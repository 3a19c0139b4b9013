import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Icon, type IconName } from '@/components/display/Icon';
import { ProgressBar } from '@/components/display/ProgressBar';
import { SegmentBar } from '@/components/display/SegmentBar';
import { Row } from '@/components/layout/Stack';
import { Surface } from '@/components/layout/Surface';
import { palette, space } from '@/constants/theme';
import { formatCount } from '@/domain/format/count';
import { useLevelProgress, useRewardTotals } from '@/hooks/useRewards';
import type { WeekSummary } from '@/hooks/useRoutine';

export function ProgressTiles({ week }: { week: WeekSummary }): ReactNode {
  const { level, earnedXp, requiredXp, isCapped } = useLevelProgress();
  const { xp } = useRewardTotals();
  const streakSegments = week.days.map(({ streakLength }) => ({
    weight: 1,
    color: streakLength > 0 ? palette.action : palette.border,
  }));
  return (
    <Row gap={space.md} isStretched>
      <ProgressTile
        icon="zap"
        color={palette.action}
        title={formatCount(week.streakLength, 'day')}
        caption="Streak"
      >
        <SegmentBar segments={streakSegments} />
      </ProgressTile>
      <ProgressTile
        icon="award"
        color={palette.coach}
        title={`Level ${level}`}
        caption={isCapped ? `${xp} XP · free cap` : `${earnedXp} / ${requiredXp} XP`}
      >
        <ProgressBar fraction={isCapped ? 1 : earnedXp / requiredXp} color={palette.coach} />
      </ProgressTile>
    </Row>
  );
}

interface ProgressTileProps {
  icon: IconName;
  color: string;
  title: string;
  caption: string;
  children: ReactNode;
}

function ProgressTile({ icon, color, title, caption, children }: ProgressTileProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Surface
      label={`${title}, ${caption}`}
      onPress={() => navigation.navigate('Progress')}
      style={styles.tile}
    >
      <Row gap={6}>
        <Icon name={icon} size={16} color={color} />
        <AppText variant="headline">{title}</AppText>
      </Row>
      {children}
      <AppText variant="caption" color={palette.textSecondary}>
        {caption}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, gap: space.sm, paddingVertical: 14 } });
