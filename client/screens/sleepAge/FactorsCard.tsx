import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DivergingBar } from '@/components/charts/DivergingBar';
import { AppText } from '@/components/display/AppText';
import { Column, Row } from '@/components/layout/Stack';
import { Surface } from '@/components/layout/Surface';
import { palette, space } from '@/constants/theme';
import { formatSigned } from '@/domain/format/signedNumber';
import type { SleepAgeFactor } from '@/domain/insights/sleepAge';
import { describeSleepAgeFactor } from '@/domain/insights/sleepAgeText';

/** A full bar is at least this many years, so that one year does not look large. */
const MIN_SCALE_YEARS = 5;

function FactorRow({
  factor,
  scaleYears,
}: {
  factor: SleepAgeFactor;
  scaleYears: number;
}): ReactNode {
  const { label, detail } = describeSleepAgeFactor(factor);
  const { years } = factor;
  const color = years > 0 ? palette.action : palette.success;
  const yearsText = `${formatSigned(years)} ${Math.abs(years) === 1 ? 'year' : 'years'}`;
  return (
    <Column accessible aria-label={`${label}, ${detail}, ${yearsText}`} gap={space.sm}>
      <Row isSpread>
        <Column gap={0} style={styles.text}>
          <AppText variant="detailBold">{label}</AppText>
          <AppText variant="caption" color={palette.textSecondary}>
            {detail}
          </AppText>
        </Column>
        <AppText variant="detailBold" color={years === 0 ? palette.textSecondary : color}>
          {yearsText}
        </AppText>
      </Row>
      <DivergingBar fraction={years / scaleYears} color={color} />
    </Column>
  );
}

export function FactorsCard({
  factors,
  note,
}: {
  factors: SleepAgeFactor[];
  note: string | null;
}): ReactNode {
  const scaleYears = Math.max(MIN_SCALE_YEARS, ...factors.map(({ years }) => Math.abs(years)));
  return (
    <Surface>
      <AppText variant="bodyBold" role="heading">
        What makes the difference
      </AppText>
      {factors.map((factor) => (
        <FactorRow key={factor.kind} factor={factor} scaleYears={scaleYears} />
      ))}
      <Row isSpread aria-hidden>
        {['Younger', 'Older'].map((direction) => (
          <AppText key={direction} variant="caption" color={palette.textMuted}>
            {direction}
          </AppText>
        ))}
      </Row>
      {note && (
        <AppText variant="detail" color={palette.textSecondary}>
          {note}
        </AppText>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
