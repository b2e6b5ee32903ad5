import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { getStartDate, isTodayTracked } from '../../domain/dayRecords';
import { isTodayPartlyRecorded } from '../../domain/manualEntry';
import { formatDate } from '../../i18n/format';
import { useStepStore } from '../../store/StoresContext';
import { useSensorState } from '../../store/useSensorState';
import type { NoticeProps } from './Notice';

interface NoticeHandlers {
  onRetry(): unknown;
  onEnterSteps(): void;
}

/** Returns the most important reason why Home's figures may be incomplete. */
export function useSensorNotice({ onRetry, onEnterSteps }: NoticeHandlers): NoticeProps | null {
  const { t } = useTranslation();
  const stepData = useStepStore(state => state.stepData);
  const hasReadFailed = useStepStore(state => state.waitingDates.length > 0);
  const sensorState = useSensorState();

  if (!isTodayTracked(stepData)) {
    const date = formatDate(getStartDate(stepData), 'shortWithYear');
    return { icon: Info, tone: 'primary', message: t('home.beforeStart', { date }) };
  }
  if (hasReadFailed) {
    const action = { label: t('common.tryAgain'), onPress: onRetry };
    return { icon: TriangleAlert, tone: 'debt', message: t('home.readFailed'), action };
  }
  if (isTodayPartlyRecorded(stepData.todayRecord.date, sensorState)) {
    const action = { label: t('common.enterSteps'), onPress: onEnterSteps };
    const isEntered = stepData.todayRecord.source === 'manual';
    const message = t(isEntered ? 'home.enteredPartialDay' : 'home.partialDay');
    return { icon: Info, tone: 'primary', message, action };
  }
  return null;
}
