import type { ReactNode } from 'react';

import { Footnote, PageHeading } from '@/components/display/Headings';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import {
  describeProvenance,
  formatSleepPeriod,
  RESTFULNESS_NAMES,
} from '@/components/nights/nightText';
import { StagesCard } from '@/components/nights/StagesCard';
import { VitalTiles } from '@/components/nights/VitalTiles';
import { palette } from '@/constants/theme';
import { formatCount } from '@/domain/format/count';
import { formatDuration } from '@/domain/format/duration';
import { getSleepMinutes, type Night } from '@/domain/nights/night';
import { useFormatter } from '@/hooks/useEnvironment';

interface SummaryStepProps {
  night: Night;
  onEditStep: (stepIndex: number) => void;
}

/** Omits a question that has no answer. */
function describeSymptoms({ snoring, racingHeart }: Night): string | undefined {
  const text = [
    snoring !== null && (snoring ? 'snoring' : 'no snoring'),
    racingHeart !== null && (racingHeart ? 'racing heart' : 'no racing heart'),
  ]
    .filter(Boolean)
    .join(', ');
  return text === '' ? undefined : text.charAt(0).toUpperCase() + text.slice(1);
}

export function SummaryStep({ night, onEditStep }: SummaryStepProps): ReactNode {
  const formatter = useFormatter();
  const { restfulness } = night;
  return (
    <>
      <PageHeading
        title="Does this look right?"
        subtitle={`About ${formatDuration(getSleepMinutes(night))} asleep.`}
      />
      <RowGroup>
        <ListRow
          icon="moon"
          title={formatSleepPeriod(night, formatter)}
          subtitle={`Woke on ${formatter.formatDate(night.date)}`}
          onPress={() => onEditStep(0)}
        />
        <ListRow
          icon="clock"
          color={palette.coach}
          title={`Asleep in ${formatDuration(night.latencyMin)}`}
          subtitle={formatCount(night.awakenings, 'awakening')}
          onPress={() => onEditStep(1)}
        />
        <ListRow
          icon="smile"
          color={palette.success}
          title={
            restfulness === null
              ? 'Add how you felt'
              : `${RESTFULNESS_NAMES[restfulness - 1]}, ${restfulness} of 5`
          }
          subtitle={describeSymptoms(night)}
          onPress={() => onEditStep(2)}
        />
      </RowGroup>
      <StagesCard night={night} />
      <VitalTiles night={night} />
      <Footnote>
        {night.source === 'manual'
          ? 'These are estimates from your answers, not measurements.'
          : describeProvenance(night)}
      </Footnote>
    </>
  );
}
