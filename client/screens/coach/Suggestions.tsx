import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import { IconTile } from '@/components/display/IconTile';
import { Column } from '@/components/layout/Stack';
import { palette, radius, sizes, space, withAlpha } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';

const COMPACT_QUESTION_COUNT = 3;

interface SuggestionsProps {
  questions: string[];
  onSelect: (question: string) => void;
}

/** The row of suggested questions above the composer. */
export function SuggestionChips(props: SuggestionsProps & { isDisabled: boolean }): ReactNode {
  const { questions, isDisabled, onSelect } = props;
  return (
    <View>
      <ScrollView
        key={questions.join()}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {questions.map((question) => (
          <Touchable
            key={question}
            aria-label={question}
            disabled={isDisabled}
            haptic="selection"
            onPress={() => onSelect(question)}
            style={styles.chip}
          >
            <AppText variant="detail" color={isDisabled ? palette.textMuted : palette.text}>
              {question}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

/** The empty chat. */
export function Welcome(props: SuggestionsProps & { hasNights: boolean }): ReactNode {
  const { questions, hasNights, onSelect } = props;
  const isCompact = useIsCompact();
  return (
    <Column gap={isCompact ? space.md : space.xl} style={styles.welcome}>
      <Column gap={space.sm} isCentered>
        {!isCompact && <IconTile icon="sparkle" color={palette.coach} size={64} />}
        <AppText variant="heading" role="heading" isCentered>
          Ask about your sleep
        </AppText>
        {!isCompact && (
          <AppText color={palette.textSecondary} isCentered>
            {hasNights
              ? 'Answers come from your own nights, with one thing to try.'
              : 'Ask anything now. Once you log a night, answers use your own numbers.'}
          </AppText>
        )}
      </Column>
      <Column gap={space.sm}>
        {(isCompact ? questions.slice(0, COMPACT_QUESTION_COUNT) : questions).map((question) => (
          <Touchable
            key={question}
            aria-label={question}
            haptic="selection"
            onPress={() => onSelect(question)}
            style={styles.starter}
          >
            <AppText>{question}</AppText>
            <Icon name="arrow-up-right" size={16} color={palette.coach} />
          </Touchable>
        ))}
      </Column>
      <AppText variant="caption" color={palette.textMuted} isCentered>
        General guidance, not medical advice.
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.sm },
  chip: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: space.md + 2,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.borderStrong,
  },
  welcome: { paddingVertical: space.sm },
  starter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    minHeight: sizes.touchTarget + space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: withAlpha(palette.coach, 0.22),
    backgroundColor: withAlpha(palette.coach, 0.08),
  },
});
