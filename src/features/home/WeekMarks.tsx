import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { describeDay } from '../../components/describeDay';
import { CenteredColumn, Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { getQuotaProgress } from '../../domain/estimates';
import type { StepData } from '../../domain/model';
import { listPeriodDays, type PeriodDay } from '../../domain/statistics';
import { formatDate } from '../../i18n/format';

const MARK_SIZE = 32;

const WeekMark = memo(function DayMark(props: PeriodDay & { isToday: boolean }): ReactElement {
  const { date, record, isToday } = props;
  const { t } = useTranslation();
  const accessibilityProps =
    record === null
      ? { 'aria-hidden': true }
      : ({ accessible: true, role: 'img', 'aria-label': describeDay(t, record) } as const);

  return (
    <CenteredColumn $gap={2} {...accessibilityProps}>
      {record === null ? (
        <UntrackedDot />
      ) : (
        <ProgressRing percent={getQuotaProgress(record).percent} size={MARK_SIZE} strokeWidth={4}>
          {record.met && <Icon icon={Check} color="met" size={15} />}
        </ProgressRing>
      )}
      <Text variant="smallBold" color={isToday ? 'primaryText' : 'secondaryText'} hasLimitedScale>
        {formatDate(date, 'weekday')}
      </Text>
    </CenteredColumn>
  );
});

export function WeekMarks({ stepData }: { stepData: StepData }): ReactElement {
  const today = stepData.todayRecord.date;
  return (
    <Container>
      {listPeriodDays(stepData, today, 7).map(day => (
        <WeekMark key={day.date} {...day} isToday={day.date === today} />
      ))}
    </Container>
  );
}

const Container = styled(Row)`
  justify-content: space-between;
`;

const UntrackedDot = styled.View`
  width: 8px;
  height: 8px;
  margin: ${(MARK_SIZE - 8) / 2}px;
  border-radius: 4px;
  background-color: ${({ theme }) => theme.colors.track};
`;
