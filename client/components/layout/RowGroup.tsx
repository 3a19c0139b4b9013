import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/constants/theme';

import { Surface } from './Surface';

interface RowGroupProps {
  children: ReactNode;
  accent?: string;
}

/** A card of `ListRow`s with dividers between them. */
export function RowGroup({ children, accent }: RowGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Surface accent={accent} style={styles.group}>
      {rows.map((row, index) => (
        <View key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </View>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0 },
  // The margin aligns the divider with a row's title.
  divider: { height: 1, marginLeft: 66, backgroundColor: palette.border },
});
