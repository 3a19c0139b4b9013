import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { palette } from '@/constants/theme';

import { AppText } from '../display/AppText';
import { ProgressBar } from '../display/ProgressBar';
import { Column, Row } from '../layout/Stack';
import { Surface } from '../layout/Surface';

interface ProgressCardProps {
  title: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressCard({ title, fraction }: ProgressCardProps): ReactNode {
  const percent = Math.floor(fraction * 100);
  return (
    <Surface>
      <Column accessible role="progressbar" aria-label={title} aria-valuetext={`${percent}%`}>
        <Row isSpread>
          <AppText variant="bodyBold">{title}</AppText>
          <AppText variant="detailBold" color={palette.textSecondary} style={styles.percent}>
            {percent}%
          </AppText>
        </Row>
        <ProgressBar fraction={fraction} />
      </Column>
    </Surface>
  );
}

const styles = StyleSheet.create({ percent: { flexShrink: 0 } });
