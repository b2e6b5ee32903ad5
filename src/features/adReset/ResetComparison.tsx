import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { InsetPanel } from '../../components/Card';
import { CenteredColumn } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { Mascot } from '../../components/mascot/Mascot';
import { Text } from '../../components/Text';
import { useLayoutClass } from '../../components/useLayoutClass';
import { getDebtLevel } from '../../domain/mascot';
import { formatNumber } from '../../i18n/format';

function BalanceFigure({ balance }: { balance: number }): ReactElement {
  const { isNarrow } = useLayoutClass();
  const { stage, parcelCount } = getDebtLevel(balance);
  return (
    <CenteredColumn>
      <Mascot stage={stage} parcelCount={parcelCount} width={isNarrow ? 100 : 124} />
      <Text variant="heading" color={balance > 0 ? 'debt' : 'met'} hasLimitedScale>
        {formatNumber(balance)}
      </Text>
    </CenteredColumn>
  );
}

export function ResetComparison({ balance }: { balance: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Container accessible role="img" aria-label={t('adReset.comparison', { balance })}>
      <BalanceFigure balance={balance} />
      <Icon icon={ArrowRight} color="secondaryText" size={24} />
      <BalanceFigure balance={0} />
    </Container>
  );
}

const Container = styled(InsetPanel)`
  flex-direction: row;
  align-items: center;
  justify-content: space-evenly;
  padding: 8px 0 10px;
`;
