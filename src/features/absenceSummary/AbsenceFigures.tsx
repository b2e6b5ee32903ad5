import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Footprints from 'lucide-react-native/icons/footprints';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { InsetPanel } from '../../components/Card';
import { Row } from '../../components/Flex';
import { Hint } from '../../components/Hint';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useLayoutClass } from '../../components/useLayoutClass';
import type { AbsenceSummary } from '../../domain/absence';
import { formatNumber } from '../../i18n/format';

const FULL_WIDTH = '100%';

const FIGURES = [
  { field: 'metDayCount', icon: CalendarCheck, color: 'met', flexBasis: '24%' },
  { field: 'missedDayCount', icon: CalendarX, color: 'debt', flexBasis: '27%' },
  { field: 'noDataDayCount', icon: CircleDashed, color: 'secondaryText', flexBasis: '39%' },
  { field: 'addedSteps', icon: Package, color: 'debt', flexBasis: '45%' },
  { field: 'walkbackSteps', icon: Footprints, color: 'met', flexBasis: '45%' },
] as const;

export function AbsenceFigures({ summary }: { summary: AbsenceSummary }): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useLayoutClass();

  return (
    <Grid>
      {FIGURES.map(({ field, icon, color, flexBasis }) => {
        const label = t(`absence.${field}`);
        const value = formatNumber(summary[field]);
        return (
          <Figure
            key={field}
            accessible
            aria-label={t('common.labelledValue', { label, value })}
            style={{ flexBasis: hasLargeText ? FULL_WIDTH : flexBasis }}
          >
            <Row $gap={6}>
              <Icon icon={icon} color={color} />
              <Text variant="heading">{value}</Text>
            </Row>
            <Hint variant="small" align="center">
              {label}
            </Hint>
          </Figure>
        );
      })}
    </Grid>
  );
}

const Grid = styled.View`
  flex-flow: row wrap;
  gap: 8px;
`;

const Figure = styled(InsetPanel)`
  flex-grow: 1;
  align-items: center;
  padding: 12px 4px;
`;
