import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { WrappingRow } from '../../components/Flex';
import { Hint } from '../../components/Hint';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { sampleBalances } from '../../domain/balanceSeries';
import { getStartDate } from '../../domain/dayRecords';
import { countDaysBetween, getLaterDate } from '../../domain/localDate';
import type { StepData } from '../../domain/model';
import { formatNumber } from '../../i18n/format';
import { BalanceChart } from './BalanceChart';

const DEFAULT_DAY_LIMIT = 14;
const DAY_LIMITS = [DEFAULT_DAY_LIMIT, 90, Infinity];

export function BalanceCard({ stepData }: { stepData: StepData }): ReactElement {
  const { t } = useTranslation();
  const [dayLimit, setDayLimit] = useState(DEFAULT_DAY_LIMIT);
  const { debtEntries, debtLedger, lastFinalizedDate } = stepData.history;
  // Only a reset can be dated after the last finalized day.
  const endDate = getLaterDate(lastFinalizedDate, debtEntries.at(-1)?.date ?? lastFinalizedDate);
  const totalDayCount = Math.max(1, countDaysBetween(getStartDate(stepData), endDate) + 1);
  const dayCount = Math.min(dayLimit, totalDayCount);

  return (
    <Card $gap={8}>
      <WrappingRow>
        <Text variant="largeTitle" color={debtLedger.balance > 0 ? 'debt' : 'met'}>
          {formatNumber(debtLedger.balance)}
        </Text>
        <Hint>{t('ledger.lastDays', { count: dayCount })}</Hint>
      </WrappingRow>
      <BalanceChart balances={sampleBalances(debtEntries, endDate, dayCount)} />
      {totalDayCount > DEFAULT_DAY_LIMIT && (
        <SegmentedControl
          label={t('ledger.range')}
          values={DAY_LIMITS}
          selectedValue={dayLimit}
          formatValue={count =>
            count === Infinity ? t('ledger.allTime') : t('common.dayCount', { count })
          }
          onChange={setDayLimit}
        />
      )}
    </Card>
  );
}
