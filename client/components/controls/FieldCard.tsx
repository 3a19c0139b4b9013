import type { ReactNode } from 'react';

import { palette } from '@/constants/theme';

import { AppText } from '../display/AppText';
import { Column, Row } from '../layout/Stack';
import { Surface } from '../layout/Surface';

interface FieldCardProps {
  label: string;
  hint?: string;
  accessory?: ReactNode;
  children: ReactNode;
}

/** A card that holds one question and its control. */
export function FieldCard({ label, hint, accessory, children }: FieldCardProps): ReactNode {
  return (
    <Surface>
      <Column gap={2}>
        <Row isSpread>
          <AppText variant="bodyBold">{label}</AppText>
          {accessory}
        </Row>
        {hint && (
          <AppText variant="caption" color={palette.textSecondary}>
            {hint}
          </AppText>
        )}
      </Column>
      {children}
    </Surface>
  );
}
