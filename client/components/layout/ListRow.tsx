import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, sizes, space } from '@/constants/theme';

import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { IconTile } from '../display/IconTile';

export interface ListRowProps {
  icon: IconName;
  color?: string;
  title: string;
  subtitle?: string;
  /** Shown at the end of the row, before the chevron. */
  value?: string;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  /** What `accessory` conveys, for screen readers. */
  accessoryLabel?: string;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { icon, color, title, subtitle, value, accessory, accessoryLabel, onPress } = props;
  const label = [title, subtitle, value, accessoryLabel].filter(Boolean).join(', ');
  const content = (
    <>
      <IconTile icon={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="bodyBold">{title}</AppText>
        {subtitle && (
          <AppText variant="caption" color={palette.textSecondary}>
            {subtitle}
          </AppText>
        )}
      </View>
      {value && (
        <AppText variant="detail" color={palette.textSecondary} style={styles.value}>
          {value}
        </AppText>
      )}
      {accessory ?? (onPress && <Icon name="chevron-right" color={palette.textMuted} />)}
    </>
  );

  if (onPress) {
    return (
      <Touchable aria-label={label} onPress={onPress} style={styles.row}>
        {content}
      </Touchable>
    );
  }
  // An accessory without a label is a control, which must stay reachable on its own.
  const isOneElement = !accessory || accessoryLabel !== undefined;
  return (
    <View
      accessible={isOneElement}
      aria-label={isOneElement ? label : undefined}
      style={styles.row}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.control,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
  text: { flex: 1, gap: 2 },
  value: { maxWidth: '40%', textAlign: 'right' },
});
