import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ScatterPlot } from '@/components/charts/ScatterPlot';
import { AppText } from '@/components/display/AppText';
import { Badge } from '@/components/display/Badge';
import type { IconName } from '@/components/display/Icon';
import { IconTile } from '@/components/display/IconTile';
import { ProgressBar } from '@/components/display/ProgressBar';
import { Column, Row } from '@/components/layout/Stack';
import { Surface } from '@/components/layout/Surface';
import { palette, radius, space } from '@/constants/theme';
import { formatCount } from '@/domain/format/count';
import {
  MIN_PATTERN_NIGHT_COUNT,
  type Habit,
  type HabitGroup,
  type Pattern,
  type ReadyPattern,
} from '@/domain/insights/patterns';
import {
  describePattern,
  formatCorrelation,
  formatHabitRange,
} from '@/domain/insights/patternText';

import { getPatternColor } from './patternColor';

const HABIT_ICONS: Record<Habit, IconName> = {
  exercise: 'activity',
  caffeine: 'coffee',
  stress: 'zap',
  mood: 'smile',
};

function GroupScore({ habit, group }: { habit: Habit; group: HabitGroup }): ReactNode {
  return (
    <Column accessible gap={0} style={styles.group}>
      <AppText variant="caption" color={palette.textSecondary}>
        After {formatHabitRange(habit, group)}
      </AppText>
      <AppText variant="headline">Score {group.meanScore}</AppText>
    </Column>
  );
}

function PatternEvidence({ pattern }: { pattern: ReadyPattern }): ReactNode {
  const { habit, points, strength, comparison } = pattern;
  const text = describePattern(pattern);
  if (!comparison) {
    return (
      <AppText variant="caption" color={palette.textSecondary}>
        You gave the same answer every day, so there is nothing to compare yet.
      </AppText>
    );
  }
  return (
    <>
      <Column gap={0}>
        <AppText variant="caption" color={palette.textMuted}>
          Sleep score
        </AppText>
        <ScatterPlot
          points={points}
          color={getPatternColor(pattern)}
          hasFitLine={strength !== 'none'}
          label={`Scatter plot of score against ${text.name.toLowerCase()}. ${text.description}`}
        />
        <AppText variant="caption" color={palette.textMuted} isCentered>
          {text.axisLabel}
        </AppText>
      </Column>
      <Row isStretched>
        <GroupScore habit={habit} group={comparison.lower} />
        <GroupScore habit={habit} group={comparison.higher} />
      </Row>
      <AppText variant="caption" color={palette.textSecondary}>
        {text.comparison}
      </AppText>
    </>
  );
}

export function PatternCard({ pattern }: { pattern: Pattern }): ReactNode {
  const { name, label, description } = describePattern(pattern);
  const color = getPatternColor(pattern);
  const isReady = pattern.status === 'ready';
  return (
    <Surface>
      <Row gap={space.md} style={styles.header}>
        <IconTile icon={HABIT_ICONS[pattern.habit]} color={color} />
        <Column gap={0} style={styles.title}>
          <AppText variant="headline" role="heading">
            {name}
          </AppText>
          <AppText variant="caption" color={palette.textSecondary}>
            {isReady
              ? `${formatCorrelation(pattern)} · ${formatCount(pattern.nightCount, 'night')}`
              : `${pattern.nightCount} of ${MIN_PATTERN_NIGHT_COUNT} nights`}
          </AppText>
        </Column>
        <Badge label={label} color={color} />
      </Row>
      <AppText variant="detail">{description}</AppText>
      {isReady ? (
        <PatternEvidence pattern={pattern} />
      ) : (
        <ProgressBar
          fraction={pattern.nightCount / MIN_PATTERN_NIGHT_COUNT}
          color={palette.coach}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap', rowGap: space.sm },
  title: { flexGrow: 1 },
  group: { flex: 1, padding: space.md, borderRadius: radius.md, backgroundColor: palette.inset },
});
