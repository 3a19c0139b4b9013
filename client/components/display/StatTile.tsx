import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { palette, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from '../layout/Stack';
import { Surface } from '../layout/Surface';

interface StatTileProps {
  label: string;
  value: string;
  caption: string;
  icon?: IconName;
  /** Reduces the side padding, for three tiles in a row. */
  isNarrow?: boolean;
}

/** Shares its row equally with its siblings. */
export function StatTile({ label, value, caption, icon, isNarrow }: StatTileProps): ReactNode {
  return (
    <Surface
      style={[styles.tile, isNarrow && styles.narrow]}
      label={`${label}: ${value}, ${caption}`}
    >
      <Row gap={6}>
        {icon && <Icon name={icon} size={14} color={palette.action} />}
        <AppText variant="caption" color={palette.textSecondary}>
          {label}
        </AppText>
      </Row>
      <AppText variant="heading">{value}</AppText>
      <AppText variant="caption" color={palette.textSecondary}>
        {caption}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 2, paddingVertical: space.md },
  narrow: { paddingHorizontal: space.md },
});
