import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radius, sizes, space, withAlpha } from '@/constants/theme';

import type { Choice } from './ChoiceGroup';
import { Touchable } from './Touchable';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Stack';

interface SegmentedControlProps<Value> {
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between views of one screen. */
export function SegmentedControl<Value>({
  choices,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <Row role="tablist" gap={0} style={styles.control}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="tab"
            aria-label={choice.label}
            aria-selected={isSelected}
            haptic="selection"
            onPress={() => onChange(choice.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="detailBold"
                color={isSelected ? palette.action : palette.textSecondary}
                maxFontSizeMultiplier={1.1}
              >
                {choice.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  control: { justifyContent: 'center' },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  segment: { paddingHorizontal: space.sm + 2, paddingVertical: 6, borderRadius: radius.sm },
  selected: { backgroundColor: withAlpha(palette.action, 0.16) },
});
