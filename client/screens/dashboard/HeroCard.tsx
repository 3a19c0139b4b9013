import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { AppText } from '@/components/display/AppText';
import { LegendItem } from '@/components/display/LegendItem';
import { Column, Row } from '@/components/layout/Stack';
import { Surface } from '@/components/layout/Surface';
import { StageStrip } from '@/components/nights/StageStrip';
import { ReadinessRing } from '@/components/routine/ReadinessRing';
import { ARC_NAMES } from '@/components/routine/routineText';
import { RING_SKINS } from '@/constants/cosmetics';
import { palette, radius, space } from '@/constants/theme';
import { formatDuration } from '@/domain/format/duration';
import { getSleepMinutes, type Night } from '@/domain/nights/night';
import { ACTIVITIES_PER_ARC, computeRing, countClosedArcs } from '@/domain/routine/ring';
import type { RoutineDay } from '@/domain/routine/routineDay';
import { useEquipment } from '@/hooks/useEquipment';
import { useIsCompact } from '@/hooks/useIsCompact';

interface HeroCardProps {
  day: RoutineDay;
  lastNight: Night | undefined;
  /** Shown at the bottom of the card. */
  children?: ReactNode;
}

export function HeroCard({ day, lastNight, children }: HeroCardProps): ReactNode {
  const navigation = useNavigation();
  const { gradients } = RING_SKINS[useEquipment().ringSkin];
  const ringSize = useIsCompact() ? 112 : 136;
  const arcs = computeRing(day);
  const closedCount = countClosedArcs(day);

  return (
    <Surface style={styles.card}>
      <Row gap={space.lg}>
        <Touchable
          aria-label={`Readiness ring: ${closedCount} of ${arcs.length} arcs closed`}
          onPress={() => navigation.navigate('Readiness')}
        >
          <ReadinessRing day={day} size={ringSize}>
            <AppText variant="title" maxFontSizeMultiplier={1}>
              {closedCount}
              <AppText variant="bodyBold" color={palette.textSecondary} maxFontSizeMultiplier={1}>
                /{arcs.length}
              </AppText>
            </AppText>
            <AppText variant="caption" color={palette.textSecondary} maxFontSizeMultiplier={1}>
              arcs closed
            </AppText>
          </ReadinessRing>
        </Touchable>
        {lastNight ? <LastNightSummary night={lastNight} /> : <MissingNightSummary />}
      </Row>
      <Row isSpread style={styles.legend}>
        {arcs.map(({ kind, doneCount }) => (
          <LegendItem
            key={kind}
            color={gradients[kind][0]}
            label={`${ARC_NAMES[kind]} ${doneCount}/${ACTIVITIES_PER_ARC}`}
          />
        ))}
      </Row>
      {children}
    </Surface>
  );
}

function LastNightSummary({ night }: { night: Night }): ReactNode {
  const navigation = useNavigation();
  const sleepText = `${formatDuration(getSleepMinutes(night))} asleep`;
  return (
    <Touchable
      aria-label={`Last night: score ${night.score}, ${sleepText}`}
      onPress={() => navigation.navigate('MorningReview', { date: night.date })}
      style={styles.summary}
    >
      <AppText variant="overline" color={palette.textSecondary}>
        Last night
      </AppText>
      <AppText variant="display" style={styles.score}>
        {night.score}
      </AppText>
      <AppText variant="detail" color={palette.textSecondary} style={styles.sleepTime}>
        {sleepText}
      </AppText>
      <StageStrip stages={night} />
    </Touchable>
  );
}

function MissingNightSummary(): ReactNode {
  return (
    <Column gap={space.xs} style={styles.summary}>
      <AppText variant="overline" color={palette.textSecondary}>
        Last night
      </AppText>
      <AppText variant="heading">Not logged yet</AppText>
      <AppText variant="detail" color={palette.textSecondary}>
        A usual night takes three taps.
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg, padding: space.lg + space.xs, borderRadius: radius.xxl },
  summary: { flex: 1 },
  score: { marginVertical: -2 },
  sleepTime: { marginBottom: space.sm },
  legend: { flexWrap: 'wrap' },
});
