import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { LIMITED_FONT_SCALE, type TextVariant, TYPOGRAPHY } from '../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Limits the system font scale. It is the default for `title` and larger variants. */
  hasLimitedScale?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  hasLimitedScale = TYPOGRAPHY[variant].fontSize >= TYPOGRAPHY.title.fontSize,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const baseStyle = {
    ...TYPOGRAPHY[variant],
    color: colors[color],
    textAlign: align,
    flexShrink: 1,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={hasLimitedScale ? LIMITED_FONT_SCALE : 2}
      style={[baseStyle, style]}
      {...textProps}
    />
  );
}
