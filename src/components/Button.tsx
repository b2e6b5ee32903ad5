import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { type ColorName, type ColorPair, TONES } from '../theme/colors';
import { BUTTON_HEIGHT, RADII } from '../theme/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLayoutClass } from './useLayoutClass';

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tinted: TONES.primary,
  plain: { foreground: 'primaryText', background: 'card' },
  destructive: { foreground: 'onPrimary', background: 'debt' },
  white: { foreground: 'onWhite', background: 'white' },
} satisfies Record<string, ColorPair>;

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { hasLargeText } = useLayoutClass();
  const { foreground, background } = isDisabled ? TONES.neutral : VARIANT_COLORS[variant];
  return (
    <Container
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={style}
      $background={background}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && !hasLargeText && icon && <Icon icon={icon} color={foreground} />}
      <Text variant="subheading" color={foreground} align="center">
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(Touchable)<{ $background: ColorName }>`
  min-height: ${BUTTON_HEIGHT}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 8px 12px;
  border-radius: ${RADII.control}px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;
