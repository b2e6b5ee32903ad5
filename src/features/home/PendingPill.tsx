import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../components/StatusPill';
import { isTodayTracked } from '../../domain/dayRecords';
import { getQuotaProgress } from '../../domain/estimates';
import type { StepData } from '../../domain/model';
import { calculateWalkback } from '../../domain/replay';

/** Previews what today will do to the debt when it is finalized. */
export function PendingPill({ stepData }: { stepData: StepData }): ReactElement {
  const { t } = useTranslation();
  const { history, todayRecord } = stepData;
  const { remainingSteps } = getQuotaProgress(todayRecord);
  const walkbackSteps = calculateWalkback(history.debtLedger.balance, todayRecord);

  if (!isTodayTracked(stepData) || remainingSteps + walkbackSteps === 0) {
    return <StatusPill icon={Check} label={t('home.nothingPending')} />;
  }
  return todayRecord.met ? (
    <StatusPill icon={TrendingDown} label={t('home.winningBack', { steps: walkbackSteps })} />
  ) : (
    <StatusPill icon={Hourglass} label={t('home.pending', { steps: remainingSteps })} />
  );
}
