import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import { Row } from '@/components/layout/Stack';
import { palette, radius, sizes, space, textStyles, withAlpha } from '@/constants/theme';
import { MAX_QUESTION_LENGTH } from '@/domain/coach/parser/parseQuestion';

const PLACEHOLDER = 'Ask about your sleep';
/** The remaining length is shown from here down. */
const LOW_CHARACTER_COUNT = 40;
const MAX_INPUT_HEIGHT = 112;
const MAX_FONT_SCALE = 1.5;

interface ComposerProps {
  /** While true the user can type, but not send. */
  isBusy: boolean;
  onSend: (text: string) => void;
}

export function Composer({ isBusy, onSend }: ComposerProps): ReactNode {
  const [draft, setDraft] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const canSend = !isBusy && draft.trim() !== '';
  const remainingLength = MAX_QUESTION_LENGTH - draft.length;
  // A cleared multiline input can keep the height of its former text.
  const emptyHeight = sizes.touchTarget * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  function sendDraft(): void {
    if (!canSend) return;
    onSend(draft.trim());
    setDraft('');
  }

  return (
    <Row style={[styles.composer, isFocused && styles.focused]}>
      <TextInput
        aria-label={PLACEHOLDER}
        placeholder={PLACEHOLDER}
        value={draft}
        maxLength={MAX_QUESTION_LENGTH}
        multiline
        returnKeyType="send"
        submitBehavior="submit"
        keyboardAppearance="dark"
        placeholderTextColor={palette.textMuted}
        selectionColor={palette.action}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onChangeText={setDraft}
        onSubmitEditing={sendDraft}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, draft === '' && { height: emptyHeight }]}
      />
      {remainingLength <= LOW_CHARACTER_COUNT && (
        <AppText
          variant="caption"
          color={palette.textSecondary}
          aria-label={`${remainingLength} characters left`}
        >
          {remainingLength}
        </AppText>
      )}
      <Touchable
        aria-label="Send"
        disabled={!canSend}
        haptic="primaryAction"
        onPress={sendDraft}
        style={[styles.send, canSend && styles.enabledSend]}
      >
        <Icon name="arrow-up" color={canSend ? palette.onAccent : palette.action} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  composer: {
    marginHorizontal: space.xl,
    marginTop: space.sm,
    marginBottom: space.md,
    paddingVertical: space.xs,
    paddingRight: space.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  focused: { borderColor: withAlpha(palette.action, 0.6) },
  input: {
    flex: 1,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: palette.text,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingLeft: space.lg,
    paddingVertical: space.sm + 3,
    // The border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  send: {
    alignSelf: 'flex-end',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: withAlpha(palette.action, 0.16),
  },
  enabledSend: { backgroundColor: palette.action },
});
