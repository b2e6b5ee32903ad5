import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { getDayStatus } from '../../domain/dayRecords';
import { DayDetails } from './DayDetails';
import { PeriodPager } from './PeriodPager';
import { StepChart } from './StepChart';
import type { Period } from './useHistory';

export function PeriodCard({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const { today, days, selectedRecord, isSelectedEditable } = period;

  return (
    <Card $gap={10}>
      <DayDetails record={selectedRecord} isToday={selectedRecord.date === today} />
      <StepChart
        days={days}
        today={today}
        selectedDate={selectedRecord.date}
        onSelect={period.selectDate}
      />
      <PeriodPager period={period} />
      {getDayStatus(selectedRecord) === 'noData' && <Hint>{t('history.noDataHint')}</Hint>}
      {isSelectedEditable && (
        <Button
          variant="tinted"
          icon={Pencil}
          label={t('common.enterSteps')}
          onPress={period.openSelectedEntry}
        />
      )}
    </Card>
  );
}
