import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { ProgressBar } from '@/components/display/ProgressBar';
import { Column, Row } from '@/components/layout/Stack';
import { palette, radius, space, withAlpha } from '@/constants/theme';
import type { ComparisonRow } from '@/domain/coach/reply';
import { formatCount } from '@/domain/format/count';
import { useIsCompact } from '@/hooks/useIsCompact';

const TONE_COLORS = { better: palette.success, worse: palette.action, neutral: palette.coach };
/** Per character of the longest value, so that the bars of all rows have one length. */
const VALUE_CHARACTER_WIDTH = 9;

export function ComparisonCard({ rows }: { rows: ComparisonRow[] }): ReactNode {
  const isCompact = useIsCompact();
  const valueLength = Math.max(...rows.map(({ valueText }) => valueText.length));
  const valueStyle = [styles.value, { minWidth: valueLength * VALUE_CHARACTER_WIDTH + space.xs }];
  return (
    <Column gap={space.sm} style={styles.card}>
      {rows.map(({ label, nightCount, valueText, fraction, tone }) => {
        const nightCountText = formatCount(nightCount, 'night');
        const bar = <ProgressBar fraction={fraction} color={TONE_COLORS[tone]} />;
        return (
          <Column
            key={label}
            gap={space.xs}
            accessible
            aria-label={`${label}, ${nightCountText}: ${valueText}`}
          >
            <Row isSpread>
              <View style={isCompact ? styles.fill : styles.label}>
                <AppText variant="caption">{label}</AppText>
                <AppText variant="caption" color={palette.textSecondary}>
                  {nightCountText}
                </AppText>
              </View>
              {!isCompact && <View style={styles.fill}>{bar}</View>}
              <AppText variant="bodyBold" style={valueStyle}>
                {valueText}
              </AppText>
            </Row>
            {isCompact && bar}
          </Column>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm + 2,
    borderRadius: radius.md,
    backgroundColor: withAlpha(palette.background, 0.55),
  },
  label: { width: 74 },
  fill: { flex: 1 },
  value: { flexShrink: 0, textAlign: 'right' },
});
