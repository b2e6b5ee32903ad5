import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconLabel } from '../../components/IconLabel';
import { getQuotaProgress } from '../../domain/estimates';
import type { DayInput } from '../../domain/model';
import { calculateWalkback } from '../../domain/replay';
import { selectBalance } from '../../store/stepStore';
import { useStepStore } from '../../store/StoresContext';

/** Says what saving `day` would mean. */
export function EntryPreview({ day }: { day: DayInput }): ReactElement {
  const { t } = useTranslation();
  const balance = useStepStore(selectBalance);
  const isToday = useStepStore(state => state.stepData.todayRecord.date === day.date);
  const { remainingSteps } = getQuotaProgress(day);
  const walkbackSteps = isToday ? calculateWalkback(balance, day) : 0;

  if (remainingSteps > 0) {
    const label = t('manualEntry.preview.unmet', { steps: remainingSteps });
    return <IconLabel icon={Hourglass} color="secondaryText" label={label} />;
  }
  const label =
    walkbackSteps > 0
      ? t('manualEntry.preview.todayWalkback', { steps: walkbackSteps })
      : t('manualEntry.preview.met', { quota: day.quota });
  return <IconLabel icon={Check} color="met" label={label} />;
}
