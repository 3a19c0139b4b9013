import type { ReactNode } from 'react';

import { clamp } from '@/domain/math';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';

import { IconButton } from './IconButton';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Stack';

interface StepperProps {
  /** Names the value for screen readers. */
  label: string;
  value: number;
  valueText: string;
  maximum: number;
  step?: number;
  onChange: (value: number) => void;
}

/** Adjusts a number from 0 to `maximum`. */
export function Stepper(props: StepperProps): ReactNode {
  const { label, value, valueText, maximum, step = 1, onChange } = props;
  useChangeAnnouncement(valueText);
  return (
    <Row isSpread>
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        isDisabled={value <= 0}
        onPress={() => onChange(clamp(value - step, 0, maximum))}
      />
      <AppText variant="figure">{valueText}</AppText>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        isDisabled={value >= maximum}
        onPress={() => onChange(clamp(value + step, 0, maximum))}
      />
    </Row>
  );
}
