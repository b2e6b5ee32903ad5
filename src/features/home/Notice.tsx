import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { TintedPanel } from '../../components/Card';
import { Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { type Tone, TONES } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/layout';

export interface NoticeProps {
  icon: LucideIcon;
  tone: Tone;
  message: string;
  action?: { label: string; onPress(): unknown };
}

export function Notice({ icon, tone, message, action }: NoticeProps): ReactElement {
  const { foreground } = TONES[tone];
  return (
    <Container $tone={tone} $gap={4}>
      <Message $gap={8}>
        <Icon icon={icon} color={foreground} />
        <Text variant="smallBold">{message}</Text>
      </Message>
      {action && (
        <ActionButton aria-label={action.label} onPress={action.onPress}>
          <Text variant="captionBold" color={foreground}>
            {action.label}
          </Text>
        </ActionButton>
      )}
    </Container>
  );
}

const Container = styled(TintedPanel)`
  flex-flow: row wrap;
  align-items: center;
  justify-content: flex-end;
  padding: 4px;
  border-radius: ${RADII.control}px;
`;

const Message = styled(Row)`
  flex: 1 0 60%;
  padding: 6px 0 6px 8px;
`;

const ActionButton = styled(Touchable)`
  min-height: ${MIN_TOUCH_SIZE}px;
  justify-content: center;
  padding: 0 12px;
  border-radius: ${RADII.icon}px;
  background-color: ${({ theme }) => theme.colors.card};
`;
