import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/display/AppText';
import { Badge } from '@/components/display/Badge';
import { Footnote, SectionHeading } from '@/components/display/Headings';
import { Entrance } from '@/components/layout/Entrance';
import { Row } from '@/components/layout/Stack';
import { FeelingRows } from '@/components/nights/FeelingRows';
import { describeProvenance, formatSleepPeriod } from '@/components/nights/nightText';
import { StagesCard } from '@/components/nights/StagesCard';
import { VitalTiles } from '@/components/nights/VitalTiles';
import { palette, space } from '@/constants/theme';
import type { Brief } from '@/domain/brief/brief';
import { formatDuration } from '@/domain/format/duration';
import type { Baseline } from '@/domain/nights/baseline';
import { getSleepMinutes, type Night } from '@/domain/nights/night';
import { useFormatter } from '@/hooks/useEnvironment';

import { BriefCard } from './BriefCard';
import { HypnogramCard } from './HypnogramCard';
import { ScoreGauge } from './ScoreGauge';
import { ScoreTermsCard } from './ScoreTermsCard';

export interface Review {
  night: Night;
  baseline: Baseline | null;
  storedBrief: Brief | undefined;
  earnedStardust: number;
}

interface ReviewContentProps {
  review: Review;
  onDelete: () => void;
}

export function ReviewContent({ review, onDelete }: ReviewContentProps): ReactNode {
  const { night, baseline, storedBrief, earnedStardust } = review;
  const formatter = useFormatter();
  const hasFeelings = (night.restfulness ?? night.snoring ?? night.racingHeart) !== null;
  return (
    <>
      <Entrance style={styles.hero}>
        <ScoreGauge night={night} />
        <Row>
          <AppText variant="detail" color={palette.textSecondary} isCentered>
            {formatSleepPeriod(night, formatter)} · {formatDuration(getSleepMinutes(night))}
          </AppText>
          {earnedStardust > 0 && (
            <Badge icon="sparkle" label={`+${earnedStardust}`} color={palette.stardust} />
          )}
        </Row>
        {night.source === 'watch' && (
          <Badge
            icon="watch"
            label={`${night.sourceName ?? 'Wearable'}${night.edited ? ' · edited' : ''}`}
          />
        )}
      </Entrance>
      <Entrance index={1}>
        <HypnogramCard night={night} />
        <StagesCard night={night} />
        <VitalTiles night={night} />
      </Entrance>
      <Entrance index={2}>
        <BriefCard night={night} baseline={baseline} storedBrief={storedBrief} />
      </Entrance>
      <Entrance index={3}>
        <SectionHeading title="What made your score" />
        <ScoreTermsCard night={night} />
        {hasFeelings && (
          <>
            <SectionHeading title="How you felt" />
            <FeelingRows night={night} />
          </>
        )}
        <Footnote>{describeProvenance(night)}</Footnote>
        <ActionButton
          label="Delete this night"
          variant="destructive"
          isCompact
          onPress={onDelete}
        />
      </Entrance>
    </>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center', gap: space.sm } });
