import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Badge } from '@/components/display/Badge';
import { CheckMark } from '@/components/display/CheckMark';
import { IconTile } from '@/components/display/IconTile';
import { Column, Row } from '@/components/layout/Stack';
import { Surface } from '@/components/layout/Surface';
import { palette, space } from '@/constants/theme';
import { formatCount } from '@/domain/format/count';
import { listReachedMilestones } from '@/domain/rewards/rewardIndex';
import { STREAK_MILESTONES } from '@/domain/rewards/rewards';
import { countDoneActivities } from '@/domain/routine/routineDay';
import { useDocument } from '@/hooks/useDocuments';
import { useFormatter } from '@/hooks/useEnvironment';
import type { WeekSummary } from '@/hooks/useRoutine';
import { rewardIndexDocument } from '@/stores/rewards/rewardDocuments';

function describeToday({ today, hasNightToday }: WeekSummary): string {
  if (today.streakLength > 0) return 'Today counts. See you tomorrow.';
  if (hasNightToday) return 'Finish one activity to make today count.';
  if (countDoneActivities(today) > 0) return 'Log last night to make today count.';
  return 'Log last night and finish one activity to make today count.';
}

export function StreakCard({ week }: { week: WeekSummary }): ReactNode {
  const { formatWeekday } = useFormatter();
  const reachedCount = listReachedMilestones(useDocument(rewardIndexDocument)).length;
  const nextMilestone = STREAK_MILESTONES[reachedCount];
  return (
    <Surface style={styles.card}>
      <Row gap={space.md}>
        <IconTile icon="zap" size={52} />
        <Column gap={0} style={styles.text}>
          <AppText variant="title">
            {week.streakLength > 0 ? `${week.streakLength}-day streak` : 'Start a streak'}
          </AppText>
          <AppText variant="detail" color={palette.textSecondary}>
            {describeToday(week)}
          </AppText>
        </Column>
      </Row>
      <Row isSpread gap={0}>
        {week.days.map(({ date, streakLength }) => (
          <Column
            key={date}
            gap={6}
            isCentered
            accessible
            aria-label={`${formatWeekday(date)}: ${streakLength > 0 ? 'streak day' : 'not a streak day'}`}
          >
            <CheckMark isChecked={streakLength > 0} color={palette.action} />
            <AppText
              variant="captionBold"
              color={date === week.today.date ? palette.text : palette.textMuted}
              maxFontSizeMultiplier={1.1}
            >
              {formatWeekday(date)}
            </AppText>
          </Column>
        ))}
      </Row>
      {nextMilestone && (
        <Row isSpread>
          <AppText variant="detail" color={palette.textSecondary}>
            {formatCount(nextMilestone.dayCount - week.streakLength, 'day')} to your{' '}
            {nextMilestone.dayCount}-day reward
          </AppText>
          <Badge icon="sparkle" label={`+${nextMilestone.stardust}`} color={palette.stardust} />
        </Row>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({ card: { gap: space.lg }, text: { flex: 1 } });
