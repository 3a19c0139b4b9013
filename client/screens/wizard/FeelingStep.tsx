import type { ReactNode } from 'react';

import { ChoiceGroup } from '@/components/controls/ChoiceGroup';
import { FieldCard } from '@/components/controls/FieldCard';
import { RatingField } from '@/components/controls/RatingField';
import { PageHeading } from '@/components/display/Headings';
import { RESTFULNESS_NAMES } from '@/components/nights/nightText';
import type { Feelings } from '@/domain/nights/night';

import type { WizardStepProps } from './useWizardForm';

const NO_OR_YES = [
  { value: false, label: 'No' },
  { value: true, label: 'Yes' },
];

interface FeelingStepProps extends Pick<WizardStepProps, 'onChange'> {
  feelings: Feelings;
  isMeasured: boolean;
}

export function FeelingStep({ feelings, isMeasured, onChange }: FeelingStepProps): ReactNode {
  return (
    <>
      <PageHeading
        title="How do you feel?"
        subtitle={
          isMeasured
            ? 'Optional. The measurements stay as they are.'
            : 'Your answers shape the estimates.'
        }
      />
      <RatingField
        label="Restfulness"
        ratingNames={RESTFULNESS_NAMES}
        value={feelings.restfulness}
        onChange={(restfulness) => onChange({ restfulness })}
      />
      <FieldCard label="Snoring or disturbed breathing?" hint="Noticed by you or someone nearby.">
        <ChoiceGroup
          label="Snoring"
          choices={NO_OR_YES}
          value={feelings.snoring}
          onChange={(snoring) => onChange({ snoring })}
        />
      </FieldCard>
      <FieldCard label="Racing heart?" hint="In the night or as you woke.">
        <ChoiceGroup
          label="Racing heart"
          choices={NO_OR_YES}
          value={feelings.racingHeart}
          onChange={(racingHeart) => onChange({ racingHeart })}
        />
      </FieldCard>
    </>
  );
}
