import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Footprints from 'lucide-react-native/icons/footprints';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import type { AbsenceSummary } from '../../domain/absence';
import { formatNumber } from '../../i18n/format';

const FIGURES = [
  { field: 'metDayCount', icon: CalendarCheck, tone: 'met' },
  { field: 'missedDayCount', icon: CalendarX, tone: 'debt' },
  { field: 'noDataDayCount', icon: CircleDashed, tone: 'neutral' },
  { field: 'addedSteps', icon: Package, tone: 'debt' },
  { field: 'walkbackSteps', icon: Footprints, tone: 'met' },
] as const;

export function AbsenceFigures({ summary }: { summary: AbsenceSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListSection>
      {FIGURES.map(({ field, icon, tone }) => (
        <ListRow
          key={field}
          icon={icon}
          tone={tone}
          title={t(`absence.${field}`)}
          value={formatNumber(summary[field])}
        />
      ))}
    </ListSection>
  );
}
