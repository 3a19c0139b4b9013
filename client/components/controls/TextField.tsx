import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { palette, radius, sizes, space, textStyles } from '@/constants/theme';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';

import { AppText } from '../display/AppText';
import { Column } from '../layout/Stack';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({ label, error, ...inputProps }: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  useChangeAnnouncement(error);
  return (
    <Column gap={space.sm}>
      <AppText variant="bodyBold" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={palette.textMuted}
        selectionColor={palette.action}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
        {...inputProps}
      />
      {error && (
        <AppText variant="detail" color={palette.error} role="alert">
          {error}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: palette.text,
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.borderStrong,
    backgroundColor: palette.card,
    // The border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  focused: { borderColor: palette.action },
  invalid: { borderColor: palette.error },
});
