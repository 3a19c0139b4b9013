import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radius, space, withAlpha } from '@/constants/theme';

import { Touchable } from './Touchable';
import { AppText } from '../display/AppText';
import { CheckMark } from '../display/CheckMark';
import type { IconName } from '../display/Icon';
import { IconTile } from '../display/IconTile';

interface OptionCardProps {
  icon?: IconName;
  title: string;
  description: string;
  isSelected: boolean;
  onSelect: () => void;
}

/** One large choice of a radio group. */
export function OptionCard(props: OptionCardProps): ReactNode {
  const { icon, title, description, isSelected, onSelect } = props;
  return (
    <Touchable
      role="radio"
      aria-label={`${title}, ${description}`}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selected]}
    >
      {icon && (
        <IconTile
          icon={icon}
          size={44}
          color={isSelected ? palette.action : palette.textSecondary}
        />
      )}
      <View style={styles.text}>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="detail" color={palette.textSecondary}>
          {description}
        </AppText>
      </View>
      <CheckMark isChecked={isSelected} color={palette.action} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.action, backgroundColor: withAlpha(palette.action, 0.08) },
  text: { flex: 1, gap: 2 },
});
