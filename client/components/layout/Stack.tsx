import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/constants/theme';

interface RowProps extends ViewProps {
  gap?: number;
  /** Pushes the first and last child to the edges. */
  isSpread?: boolean;
  /** Gives the children equal height instead of centring them. */
  isStretched?: boolean;
}

export function Row({
  gap = space.sm,
  isSpread,
  isStretched,
  style,
  ...viewProps
}: RowProps): ReactNode {
  return (
    <View
      style={[
        styles.row,
        { gap },
        isSpread && styles.spread,
        !isStretched && styles.centered,
        style,
      ]}
      {...viewProps}
    />
  );
}

interface ColumnProps extends ViewProps {
  gap?: number;
  isCentered?: boolean;
}

export function Column({
  gap = space.md,
  isCentered,
  style,
  ...viewProps
}: ColumnProps): ReactNode {
  return <View style={[{ gap }, isCentered && styles.centered, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  centered: { alignItems: 'center' },
});
