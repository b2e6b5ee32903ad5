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
  return (
    <Container $gap={4} accessible={accessory === undefined}>
      <IconTile icon={icon} tone={tone} />
      <Content>
        <WrappingRow>
          <Title variant="bodyBold" numberOfLines={titleLineCount}>
            {title}
          </Title>
          {value !== undefined && <Text color="secondaryText">{value}</Text>}
        </WrappingRow>
        {description !== undefined && <Hint>{description}</Hint>}
      </Content>
      {accessory}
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

const Content = styled(FillColumn)`
  margin-left: 8px;
`;

const Title = styled(Text)`
  margin-right: 8px;
`;
