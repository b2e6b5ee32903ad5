import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { SPACING } from '../theme/layout';
import { Row } from './Flex';
import { RoundButton } from './RoundButton';
import { Text } from './Text';
import { useLeaveScreen } from './useLeaveScreen';

export interface ScreenHeaderProps {
  title: string;
  hasBackButton?: boolean;
}

export function ScreenHeader({ title, hasBackButton = false }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const leaveScreen = useLeaveScreen();
  const { top } = useSafeAreaInsets();

  return (
    <Container $gap={12} style={{ marginTop: top }}>
      {hasBackButton && (
        <RoundButton icon={ChevronLeft} label={t('common.back')} onPress={leaveScreen} />
      )}
      <Text role="heading" variant={hasBackButton ? 'heading' : 'title'} hasLimitedScale>
        {title}
      </Text>
    </Container>
  );
}

const Container = styled(Row)`
  padding: 10px ${SPACING.gutter}px ${SPACING.cardGap}px;
`;
