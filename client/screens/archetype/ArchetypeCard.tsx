import type { ReactNode, Ref } from 'react';
import { StyleSheet, type HostInstance } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/display/AppText';
import { Column, Row } from '@/components/layout/Stack';
import { ARCHETYPE_COLORS } from '@/constants/archetypes';
import { palette, radius, space, withAlpha } from '@/constants/theme';
import { formatCount } from '@/domain/format/count';
import { formatCompactDuration } from '@/domain/format/duration';
import type { Archetype } from '@/domain/insights/archetype';
import { describeArchetype } from '@/domain/insights/archetypeText';
import type { NightSummary } from '@/domain/insights/nightSummary';
import { roundHalfUp } from '@/domain/math';
import { useFormatter } from '@/hooks/useEnvironment';
import { useIsCompact } from '@/hooks/useIsCompact';

import { ConstellationArt } from './ConstellationArt';
import { RevealStage } from './reveal';
import { SkyCard } from './SkyCard';

interface ArchetypeCardProps {
  archetype: Archetype;
  /** False shows the name only. */
  hasDetails: boolean;
  progress: SharedValue<number>;
  ref: Ref<HostInstance>;
}

function SummaryFigures({ summary }: { summary: NightSummary }): ReactNode {
  const { formatTime } = useFormatter();
  const variant = useIsCompact() ? 'detailBold' : 'bodyBold';
  const figures = {
    Bedtime: formatTime(summary.medianBedtime),
    Sleep: formatCompactDuration(summary.sleepMin),
    Score: roundHalfUp(summary.score),
  };
  return (
    <Row gap={6} isStretched>
      {Object.entries(figures).map(([label, value]) => (
        <Column
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          gap={0}
          isCentered
          style={styles.figure}
        >
          <AppText variant={variant} maxFontSizeMultiplier={1.1} isCentered>
            {value}
          </AppText>
          <AppText variant="caption" color={palette.textSecondary} maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

export function ArchetypeCard({
  archetype,
  hasDetails,
  progress,
  ref,
}: ArchetypeCardProps): ReactNode {
  const { code, summary } = archetype;
  const nameVariant = useIsCompact() ? 'heading' : 'figure';
  const { name, tagline, estimateNote } = describeArchetype(archetype, useFormatter());
  return (
    <SkyCard
      ref={ref}
      skyColor={ARCHETYPE_COLORS[code].sky}
      caption={formatCount(summary.nightCount, 'night')}
    >
      <ConstellationArt code={code} progress={progress} />
      <RevealStage stage="name" progress={progress} style={styles.text}>
        <Column gap={0}>
          <AppText variant={nameVariant} role="heading" isCentered>
            {name}
          </AppText>
          <AppText variant="detail" color={palette.textSecondary} isCentered>
            {hasDetails ? tagline : 'Sleep archetype'}
          </AppText>
          {estimateNote && (
            <AppText variant="caption" color={palette.textSecondary} isCentered>
              {estimateNote}
            </AppText>
          )}
        </Column>
        {hasDetails && <SummaryFigures summary={summary} />}
      </RevealStage>
    </SkyCard>
  );
}

const styles = StyleSheet.create({
  text: { gap: space.lg, marginTop: space.sm },
  figure: {
    flex: 1,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: withAlpha(palette.text, 0.06),
  },
});
