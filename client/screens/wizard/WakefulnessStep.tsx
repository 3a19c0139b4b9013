import type { ReactNode } from 'react';

import { ChoiceGroup } from '@/components/controls/ChoiceGroup';
import { FieldCard } from '@/components/controls/FieldCard';
import { Stepper } from '@/components/controls/Stepper';
import { PageHeading } from '@/components/display/Headings';
import { formatCount } from '@/domain/format/count';
import { formatDuration } from '@/domain/format/duration';
import { MINUTES_PER_AWAKENING } from '@/domain/nights/manualNight';
import { MAX_AWAKENINGS } from '@/domain/nights/night';
import { WIZARD_MINUTE_STEP } from '@/domain/nights/wizardDefaults';

import type { WizardStepProps } from './useWizardForm';

const MAX_LATENCY_MIN = 480;
const LATENCY_CHOICES = [5, 15, 30, 60, 90].map((value) => ({ value, label: `${value}` }));

export function WakefulnessStep({ input, onChange }: WizardStepProps): ReactNode {
  return (
    <>
      <PageHeading title="How did it go?" subtitle="A rough guess is fine." />
      <FieldCard label="Time to fall asleep">
        <Stepper
          label="time to fall asleep"
          value={input.latencyMin}
          valueText={formatDuration(input.latencyMin)}
          step={WIZARD_MINUTE_STEP}
          maximum={MAX_LATENCY_MIN}
          onChange={(latencyMin) => onChange({ latencyMin })}
        />
        <ChoiceGroup
          label="Minutes to fall asleep"
          choices={LATENCY_CHOICES}
          value={input.latencyMin}
          onChange={(latencyMin) => onChange({ latencyMin })}
        />
      </FieldCard>
      <FieldCard
        label="Times you woke up"
        hint={`Each one counts as ${MINUTES_PER_AWAKENING} minutes awake.`}
      >
        <Stepper
          label="awakenings"
          value={input.awakenings}
          valueText={formatCount(input.awakenings, 'time')}
          maximum={MAX_AWAKENINGS}
          onChange={(awakenings) => onChange({ awakenings })}
        />
      </FieldCard>
    </>
  );
}
