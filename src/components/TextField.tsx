import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { RADII } from '../theme/layout';
import { FieldError } from './FieldError';
import { Column, Row, WrappingRow } from './Flex';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown opposite the label, where the keyboard cannot cover it. */
  labelAccessory?: ReactNode;
  /** Shown inside the frame, after the input. */
  suffix?: ReactNode;
  errorMessage?: string;
  background?: ColorName;
  inputRef?: Ref<TextInput>;
}

export function TextField({
  label,
  labelAccessory,
  suffix,
  errorMessage,
  background = 'background',
  inputRef,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? 'primary' : 'border';

  return (
    <Column $gap={8}>
      <WrappingRow>
        <Text variant="bodyBold">{label}</Text>
        {labelAccessory}
      </WrappingRow>
      <Frame $gap={8} $background={background} $border={errorMessage ? 'debt' : validBorderColor}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondaryText}
          underlineColorAndroid="transparent"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.text }, style]}
          {...inputProps}
        />
        {suffix}
      </Frame>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </Column>
  );
}

const Frame = styled(Row)<{ $background: ColorName; $border: ColorName }>`
  padding-right: 8px;
  border: 2px solid ${({ theme, $border }) => theme.colors[$border]};
  border-radius: ${RADII.control}px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

const styles = StyleSheet.create({
  // The frame's border shows focus, so the input has no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    paddingLeft: 16,
    paddingVertical: 10,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
