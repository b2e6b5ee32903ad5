import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Row } from '../../components/Flex';
import type { LocalDate } from '../../domain/localDate';
import { formatDate } from '../../i18n/format';
import { AxisText } from './AxisText';

interface DateAxisProps {
  dates: LocalDate[];
  today: LocalDate;
}

/** Labels each day of the current week, and the first, middle and last day of any other period. */
export function DateAxis({ dates, today }: DateAxisProps): ReactElement {
  const { t } = useTranslation();
  const isCurrentWeek = dates.length === 7 && dates.includes(today);
  const labelIndexes = [0, Math.floor(dates.length / 2), dates.length - 1];
  const labelledDates = dates.filter(
    (_date, index) => isCurrentWeek || labelIndexes.includes(index),
  );

  function formatLabel(date: LocalDate): string {
    if (isCurrentWeek) {
      return formatDate(date, 'weekday');
    }
    if (date === today) {
      return t('common.today');
    }
    return formatDate(date, date === dates.at(-1) ? 'shortWithYear' : 'short');
  }

  return (
    <Container aria-hidden $hasLabelPerColumn={isCurrentWeek}>
      {labelledDates.map(date => (
        <AxisText key={date} color={date === today ? 'primaryText' : 'secondaryText'}>
          {formatLabel(date)}
        </AxisText>
      ))}
    </Container>
  );
}

const Container = styled(Row)<{ $hasLabelPerColumn: boolean }>`
  justify-content: ${({ $hasLabelPerColumn }) => ($hasLabelPerColumn ? 'space-around' : 'space-between')};
`;
