import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ColorName } from '../theme/colors';
import type { TextVariant } from '../theme/typography';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

interface IconLabelProps {
  icon: LucideIcon;
  label: string;
  color: ColorName;
  variant?: TextVariant;
}

export function IconLabel({
  icon,
  label,
  color,
  variant = 'captionBold',
}: IconLabelProps): ReactElement {
  return (
    <Row $gap={6}>
      <Icon icon={icon} color={color} size={15} />
      <Text variant={variant} color={color}>
        {label}
      </Text>
    </Row>
  );
}
