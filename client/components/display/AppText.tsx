import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { palette, textStyles } from '@/constants/theme';

type TextVariant = keyof typeof textStyles;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
}

/** Text of this size and above is already large, so it follows the system setting less. */
const LARGE_FONT_SIZE = 24;

export function AppText({
  variant = 'body',
  color = palette.text,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const textStyle = textStyles[variant];
  return (
    <Text
      maxFontSizeMultiplier={textStyle.fontSize >= LARGE_FONT_SIZE ? 1.2 : 2}
      style={[textStyle, { color, flexShrink: 1 }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
