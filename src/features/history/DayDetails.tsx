import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column, Row, WrappingRow } from '../../components/Flex';
import { Hint } from '../../components/Hint';
import { StatusPill, type StatusPillProps } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useLayoutClass } from '../../components/useLayoutClass';
import { getDayStatus } from '../../domain/dayRecords';
import { getQuotaProgress } from '../../domain/estimates';
import type { DayRecord } from '../../domain/model';
import { formatDate, formatNumber } from '../../i18n/format';

interface DayDetailsProps {
  record: DayRecord;
  isToday: boolean;
}

function describeDebtEffect(t: TFunction, { record, isToday }: DayDetailsProps): StatusPillProps {
  if (record.shortfall > 0) {
    return {
      icon: Package,
      tone: 'debt',
      label: t('common.stepsAdded', { steps: record.shortfall }),
    };
  }
  if (record.surplusApplied > 0) {
    return {
      icon: Check,
      tone: 'met',
      label: t('common.stepsWonBack', { steps: record.surplusApplied }),
    };
  }
  if (record.met) {
    return { icon: Check, tone: 'met', label: t('common.quotaMet') };
  }
  const { remainingSteps } = getQuotaProgress(record);
  const label = isToday
    ? t('common.stepsToGo', { steps: remainingSteps })
    : t('history.waitingForSensor');
  return { icon: Hourglass, tone: 'primary', label };
}

export function DayDetails(props: DayDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useLayoutClass();
  const { record } = props;

  return (
    <Column accessible testID="day-details">
      <Hint>{formatDate(record.date, 'long')}</Hint>
      <WrappingRow>
        {getDayStatus(record) === 'noData' ? (
          <Text variant="heading">{t('common.noData')}</Text>
        ) : (
          <StepCount $gap={5}>
            <Text variant="heading">{formatNumber(record.steps)}</Text>
            {!isNarrow && <Hint variant="captionBold">{t('common.stepsUnit')}</Hint>}
          </StepCount>
        )}
        <StatusPill {...describeDebtEffect(t, props)} />
      </WrappingRow>
    </Column>
  );
}

const StepCount = styled(Row)`
  align-items: baseline;
`;
