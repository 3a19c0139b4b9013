import type { ReactNode } from 'react';

import { palette } from '@/constants/theme';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';

import { ChoiceGroup } from './ChoiceGroup';
import { FieldCard } from './FieldCard';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Stack';

interface RatingFieldProps {
  label: string;
  /** The words for ratings 1 to 5. */
  ratingNames: readonly string[];
  value: number | null;
  onChange: (value: number) => void;
  color?: string;
}

export function RatingField(props: RatingFieldProps): ReactNode {
  const { label, ratingNames, value, onChange, color = palette.action } = props;
  const choices = ratingNames.map((_, index) => ({ value: index + 1, label: `${index + 1}` }));
  const ratingName = value === null ? undefined : ratingNames[value - 1];
  useChangeAnnouncement(ratingName);
  const selectedName = ratingName && (
    <AppText variant="detailBold" color={color}>
      {ratingName}
    </AppText>
  );
  return (
    <FieldCard label={label} accessory={selectedName}>
      <ChoiceGroup
        label={label}
        choices={choices}
        value={value}
        onChange={onChange}
        color={color}
      />
      <Row isSpread>
        {[ratingNames[0], ratingNames.at(-1)].map((name) => (
          <AppText key={name} variant="caption" color={palette.textMuted}>
            {name}
          </AppText>
        ))}
      </Row>
    </FieldCard>
  );
}
