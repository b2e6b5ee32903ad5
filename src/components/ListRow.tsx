import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { Tone } from '../theme/colors';
import { FillColumn, Row, WrappingRow } from './Flex';
import { Hint } from './Hint';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLayoutClass } from './useLayoutClass';

export interface ListRowProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  titleLineCount?: number;
  value?: string;
  description?: string;
  accessory?: ReactNode;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { icon, tone, title, titleLineCount, value, description, accessory } = props;
  const { hasLargeText } = useLayoutClass();
  return (
    <Container $gap={12} accessible={accessory === undefined}>
      {!hasLargeText && <IconTile icon={icon} tone={tone} />}
      <FillColumn>
        <WrappingRow>
          <Title variant="bodyBold" numberOfLines={titleLineCount}>
            {title}
          </Title>
          {value !== undefined && <Text color="secondaryText">{value}</Text>}
        </WrappingRow>
        {description !== undefined && <Hint>{description}</Hint>}
      </FillColumn>
      {accessory !== undefined && <Accessory>{accessory}</Accessory>}
    </Container>
  );
}

interface LinkRowProps extends Omit<ListRowProps, 'accessory'> {
  accessoryIcon?: LucideIcon;
  onPress(): unknown;
}

export function LinkRow({
  accessoryIcon = ChevronRight,
  onPress,
  ...rowProps
}: LinkRowProps): ReactElement {
  const { t } = useTranslation();
  const { title, value, description } = rowProps;
  return (
    <Touchable
      aria-label={value === undefined ? title : t('common.labelledValue', { label: title, value })}
      accessibilityHint={description}
      onPress={onPress}
    >
      <ListRow
        {...rowProps}
        accessory={<Icon icon={accessoryIcon} color="secondaryText" size={18} />}
      />
    </Touchable>
  );
}

const Container = styled(Row)`
  padding: 11px 0;
`;

const Accessory = styled.View`
  margin-left: -8px;
`;

const Title = styled(Text)`
  margin-right: 8px;
`;
