import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { InsetPanel } from '../../components/Card';
import { CenteredColumn, WrappingRow } from '../../components/Flex';
import { RoundButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import { useLayoutClass } from '../../components/useLayoutClass';
import { summarizePeriod } from '../../domain/statistics';
import { formatDate, formatNumber } from '../../i18n/format';
import type { Period } from './useHistory';

function PeriodFigure({ label, steps }: { label: string; steps?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Figure accessible>
      <Text variant="small" color="secondaryText" align="center">
        {label}
      </Text>
      <Text variant="subheading">
        {steps === undefined ? t('common.noValue') : formatNumber(steps)}
      </Text>
    </Figure>
  );
}

/** The period's average and best day, between the buttons that change the period. */
export function PeriodPager({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useLayoutClass();
  const summary = summarizePeriod(period.days);
  const bestDayLabel =
    summary === null || isNarrow
      ? t('history.bestDay')
      : t('history.bestDayOn', { date: formatDate(summary.bestDay.date, 'short') });

  return (
    <Container>
      <RoundButton
        icon={ChevronLeft}
        label={t('history.earlierPeriod')}
        isDisabled={!period.hasEarlierPeriod}
        onPress={period.showEarlierPeriod}
      />
      <Figures $gap={4}>
        <PeriodFigure label={t('history.dailyAverage')} steps={summary?.averageSteps} />
        <PeriodFigure label={bestDayLabel} steps={summary?.bestDay.steps} />
      </Figures>
      <RoundButton
        icon={ChevronRight}
        label={t('history.laterPeriod')}
        isDisabled={period.endDate === period.today}
        onPress={period.showLaterPeriod}
      />
    </Container>
  );
}

const Container = styled(InsetPanel)`
  flex-direction: row;
  align-items: center;
  margin: 0 -4px;
  padding: 4px;
  border-radius: 26px;
`;

const Figures = styled(WrappingRow)`
  flex: 1;
  justify-content: space-evenly;
`;

const Figure = styled(CenteredColumn)`
  max-width: 100%;
`;
