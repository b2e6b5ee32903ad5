import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { type ColorName, type ColorPair, TONES } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADII } from '../theme/layout';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): unknown;
  colors?: ColorPair;
  isDisabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  colors = TONES.plain,
  isDisabled = false,
}: RoundButtonProps): ReactElement {
  return (
    <Circle
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      $background={colors.background}
    >
      <Icon icon={icon} color={isDisabled ? 'border' : colors.foreground} size={22} />
    </Circle>
  );
}

const Circle = styled(Touchable)<{ $background: ColorName }>`
  padding: ${(MIN_TOUCH_SIZE - 22) / 2}px;
  border-radius: ${RADII.pill}px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;
