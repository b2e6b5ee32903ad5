import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLayoutClass } from '../../components/useLayoutClass';
import type { LocalDate } from '../../domain/localDate';
import type { EntryOption } from '../../domain/manualEntry';
import type { DayRecord } from '../../domain/model';
import { formatDate } from '../../i18n/format';
import type { ColorName, ColorPair } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/layout';

const SELECTED_COLORS: ColorPair = { foreground: 'onPrimary', background: 'primary' };
const EDITABLE_COLORS: ColorPair = { foreground: 'text', background: 'background' };
const CLOSED_COLORS: ColorPair = { foreground: 'secondaryText', background: 'card' };

interface DateOptionProps extends EntryOption {
  isToday: boolean;
  isSelected: boolean;
  onSelect(record: DayRecord): void;
}

function DateOption({
  record,
  isEditable,
  isToday,
  isSelected,
  onSelect,
}: DateOptionProps): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useLayoutClass();
  const date = formatDate(record.date, 'long');
  const unselectedColors = isEditable ? EDITABLE_COLORS : CLOSED_COLORS;
  const { foreground, background } = isSelected ? SELECTED_COLORS : unselectedColors;

  return (
    <Tile
      testID={`date-option-${record.date}`}
      role="radio"
      aria-label={isEditable ? date : t('manualEntry.countedDate', { date })}
      aria-checked={isSelected}
      disabled={!isEditable}
      onPress={() => onSelect(record)}
      $background={background}
    >
      <Text variant="small" color={foreground} hasLimitedScale>
        {isToday && !hasLargeText ? t('common.today') : formatDate(record.date, 'weekday')}
      </Text>
      <Row $gap={1}>
        {!isEditable && <Icon icon={Lock} color={foreground} size={11} />}
        <Text variant="subheading" color={foreground} hasLimitedScale>
          {formatDate(record.date, 'dayOfMonth')}
        </Text>
      </Row>
    </Tile>
  );
}

interface DateOptionsProps {
  /** Oldest first, ending with today. */
  options: EntryOption[];
  selectedDate: LocalDate;
  onSelect(record: DayRecord): void;
}

export function DateOptions({ options, selectedDate, onSelect }: DateOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useLayoutClass();
  return (
    <Container role="radiogroup" aria-label={t('manualEntry.dates')} $isNarrow={isNarrow}>
      {options.map((option, index) => (
        <DateOption
          key={option.record.date}
          {...option}
          isToday={index === options.length - 1}
          isSelected={option.record.date === selectedDate}
          onSelect={onSelect}
        />
      ))}
    </Container>
  );
}

/** Seven touch targets need part of the sheet's padding on a narrow phone. */
const Container = styled(Row)<{ $isNarrow: boolean }>`
  justify-content: center;
  margin: 0 ${({ $isNarrow }) => ($isNarrow ? -14 : 0)}px;
`;

const Tile = styled(Touchable)<{ $background: ColorName }>`
  flex: 1;
  min-width: ${MIN_TOUCH_SIZE}px;
  max-width: 88px;
  align-items: center;
  padding: 7px 0;
  border: 2px solid ${({ theme }) => theme.colors.card};
  border-radius: ${RADII.control}px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;
