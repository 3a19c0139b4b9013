import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { ProgressBar } from '@/components/display/ProgressBar';
import { Column, Row } from '@/components/layout/Stack';
import { Surface } from '@/components/layout/Surface';
import { palette, space } from '@/constants/theme';
import { formatCount } from '@/domain/format/count';
import { formatDuration } from '@/domain/format/duration';
import { computeStagePercent, getSleepMinutes, type Night } from '@/domain/nights/night';
import { computeScoreTerms, SCORE_TARGETS, type ScoreTermKind } from '@/domain/nights/score';

function describeTerms(night: Night): Record<ScoreTermKind, { title: string; detail: string }> {
  const { sleepMin, deepPercent, remPercent, maxAwakenings } = SCORE_TARGETS;
  return {
    duration: {
      title: 'Duration',
      detail: `${formatDuration(getSleepMinutes(night))} · full marks at ${formatDuration(sleepMin)}`,
    },
    efficiency: {
      title: 'Efficiency',
      detail: `Asleep for ${Math.round(night.efficiency * 100)}% of your time in bed`,
    },
    deep: {
      title: 'Deep sleep',
      detail: `${Math.round(computeStagePercent(night, 'deepMin'))}% of sleep · full marks at ${deepPercent}%`,
    },
    rem: {
      title: 'REM sleep',
      detail: `${Math.round(computeStagePercent(night, 'remMin'))}% of sleep · full marks at ${remPercent}%`,
    },
    awakenings: {
      title: 'Staying asleep',
      detail: `${formatCount(night.awakenings, 'awakening')} · full marks up to ${maxAwakenings}`,
    },
  };
}

export function ScoreTermsCard({ night }: { night: Night }): ReactNode {
  const descriptions = describeTerms(night);
  return (
    <Surface style={styles.card}>
      {computeScoreTerms(night).map(({ kind, points, maxPoints }) => {
        const { title, detail } = descriptions[kind];
        const label = `${title}: ${points} of ${maxPoints} points. ${detail}`;
        return (
          <Column key={kind} gap={space.xs} accessible aria-label={label}>
            <Row isSpread>
              <AppText variant="bodyBold">{title}</AppText>
              <AppText variant="detailBold" color={palette.textSecondary}>
                {points}/{maxPoints}
              </AppText>
            </Row>
            <ProgressBar fraction={points / maxPoints} />
            <AppText variant="caption" color={palette.textSecondary}>
              {detail}
            </AppText>
          </Column>
        );
      })}
    </Surface>
  );
}

const styles = StyleSheet.create({ card: { gap: space.lg } });
