import type { TFunction } from 'i18next';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Footprints from 'lucide-react-native/icons/footprints';
import Package from 'lucide-react-native/icons/package';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Separator } from '../../components/Card';
import { FillColumn, Row, WrappingRow } from '../../components/Flex';
import { Hint } from '../../components/Hint';
import { IconTile } from '../../components/IconTile';
import { SectionTitle } from '../../components/ListSection';
import { Text } from '../../components/Text';
import { useLayoutClass } from '../../components/useLayoutClass';
import { hasStepCount } from '../../domain/dayRecords';
import type { DayRecord, DebtEntry } from '../../domain/model';
import { formatDate } from '../../i18n/format';
import { TONES } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/layout';

const ENTRY_STYLES = {
  shortfall: { icon: Package, tone: 'debt', changeKey: 'common.stepsAdded' },
  walkback: { icon: Footprints, tone: 'met', changeKey: 'common.stepsWonBack' },
  adReset: { icon: CirclePlay, tone: 'primary', changeKey: 'ledger.stepsCleared' },
} as const;

interface LedgerRowProps {
  entry: DebtEntry;
  record: DayRecord | null;
  isFirstOfMonth: boolean;
  isLastOfMonth: boolean;
}

function describeCause(t: TFunction, entry: DebtEntry, record: DayRecord | null): string {
  if (entry.kind === 'adReset') {
    return t('ledger.videoWatched');
  }
  return record !== null && hasStepCount(record)
    ? t('ledger.daySteps', { steps: record.steps, quota: record.quota })
    : t('ledger.dayWithoutData');
}

/** Draws its own slice of the month's card, so that the list can mount rows one by one. */
export const LedgerRow = memo(function EntryRow(props: LedgerRowProps): ReactElement {
  const { entry, record, isFirstOfMonth, isLastOfMonth } = props;
  const { t } = useTranslation();
  const { isNarrow } = useLayoutClass();
  const { icon, tone, changeKey } = ENTRY_STYLES[entry.kind];
  const date = formatDate(entry.date, 'medium');
  const cause = describeCause(t, entry, record);
  const change = t(changeKey, { steps: Math.abs(entry.amount) });
  const balance = t('ledger.balanceAfter', { balance: entry.balanceAfter });

  return (
    <Container>
      {isFirstOfMonth && <MonthTitle>{formatDate(entry.date, 'month')}</MonthTitle>}
      <CardSlice $isFirst={isFirstOfMonth} $isLast={isLastOfMonth}>
        <Content
          $gap={12}
          testID="ledger-row"
          accessible
          aria-label={t('ledger.rowDescription', { date, cause, change, balance })}
        >
          {!isNarrow && <IconTile icon={icon} tone={tone} />}
          <FillColumn>
            <WrappingRow>
              <Text variant="bodyBold">{date}</Text>
              <Text variant="bodyBold" color={TONES[tone].foreground}>
                {change}
              </Text>
            </WrappingRow>
            <WrappingRow>
              <Hint>{cause}</Hint>
              <Hint>{balance}</Hint>
            </WrappingRow>
          </FillColumn>
        </Content>
        {!isLastOfMonth && <Separator />}
      </CardSlice>
    </Container>
  );
});

const Container = styled.View`
  padding: 0 ${SPACING.gutter}px;
`;

const MonthTitle = styled(SectionTitle)`
  margin-top: 16px;
`;

const CardSlice = styled.View<{ $isFirst: boolean; $isLast: boolean }>`
  padding: 0 ${SPACING.cardPadding}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${RADII.card}px;
  background-color: ${({ theme }) => theme.colors.card};
  ${({ $isFirst }) => !$isFirst && 'border-top-width: 0; border-top-left-radius: 0; border-top-right-radius: 0;'}
  ${({ $isLast }) => !$isLast && 'border-bottom-width: 0; border-bottom-left-radius: 0; border-bottom-right-radius: 0;'}
`;

const Content = styled(Row)`
  padding: 10px 0;
`;
