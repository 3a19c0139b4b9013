import type { ReactNode } from 'react';

import { Footnote, PageHeading } from '@/components/display/Headings';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { formatSleepPeriod, RESTFULNESS_NAMES } from '@/components/nights/nightText';
import { StagesCard } from '@/components/nights/StagesCard';
import { VitalTiles } from '@/components/nights/VitalTiles';
import { palette } from '@/constants/theme';
import { formatCount } from '@/domain/format/count';
import { formatDuration } from '@/domain/format/duration';
import type { ManualNightInput } from '@/domain/nights/manualNight';
import { getSleepMinutes, type Night } from '@/domain/nights/night';
import { useFormatter } from '@/hooks/useEnvironment';

interface SummaryStepProps {
  input: ManualNightInput;
  night: Night;
  onEditStep: (stepIndex: number) => void;
}

export function SummaryStep({ input, night, onEditStep }: SummaryStepProps): ReactNode {
  const formatter = useFormatter();
  const symptoms = [
    input.snoring ? 'Snoring' : 'No snoring',
    input.racingHeart ? 'racing heart' : 'no racing heart',
  ];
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
          title={`${RESTFULNESS_NAMES[input.restfulness - 1]}, ${input.restfulness} of 5`}
          subtitle={symptoms.join(', ')}
          onPress={() => onEditStep(2)}
        />
      </RowGroup>
      <StagesCard night={night} />
      <VitalTiles night={night} />
      <Footnote>These are estimates from your answers, not measurements.</Footnote>
    </>
  );
}
