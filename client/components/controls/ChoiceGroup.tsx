import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { palette, radius, sizes, space, withAlpha } from '@/constants/theme';

import { Touchable } from './Touchable';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Stack';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceGroupProps<Value> {
  /** Prefixes each choice for screen readers. */
  label: string;
  choices: Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  color?: string;
}

/** A row of short, mutually exclusive answers. */
export function ChoiceGroup<Value>(props: ChoiceGroupProps<Value>): ReactNode {
  const { label, choices, value, onChange, color = palette.action } = props;
  const selectedStyle = { borderColor: color, backgroundColor: withAlpha(color, 0.14) };
  return (
    <Row role="radiogroup" aria-label={label} gap={space.xs} style={styles.group}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-label={`${label}: ${choice.label}`}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(choice.value)}
            style={[styles.choice, isSelected && selectedStyle]}
          >
            <AppText variant="detailBold" color={isSelected ? color : palette.textSecondary}>
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { flexWrap: 'wrap' },
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
});
