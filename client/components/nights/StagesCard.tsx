import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { palette, stageColors } from '@/constants/theme';
import { formatCompactDuration, formatDuration } from '@/domain/format/duration';
import type { Night } from '@/domain/nights/night';

import { SLEEP_STAGES } from './nightText';
import { StageBar } from './StageBar';
import { AppText } from '../display/AppText';
import { Badge } from '../display/Badge';
import { LegendItem } from '../display/LegendItem';
import { Column, Row } from '../layout/Stack';
import { Surface } from '../layout/Surface';

export function StagesCard({ night }: { night: Night }): ReactNode {
  const sourceLabel = night.stagesEstimated ? 'Estimated' : 'Measured';
  const stageTexts = SLEEP_STAGES.map(({ key, label }) => `${label} ${formatDuration(night[key])}`);
  return (
    <Surface label={`Sleep stages, ${sourceLabel}: ${stageTexts.join(', ')}`}>
      <Row isSpread>
        <AppText variant="overline" color={palette.textSecondary}>
          Sleep stages
        </AppText>
        <Badge label={sourceLabel} color={night.stagesEstimated ? undefined : palette.success} />
      </Row>
      <StageBar stages={night} />
      <Row isSpread style={styles.legend}>
        {SLEEP_STAGES.map(({ key, label }) => (
          <Column key={key} gap={2}>
            <LegendItem label={label} color={stageColors[key]} />
            <AppText variant="bodyBold">{formatCompactDuration(night[key])}</AppText>
          </Column>
        ))}
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({ legend: { flexWrap: 'wrap' } });
