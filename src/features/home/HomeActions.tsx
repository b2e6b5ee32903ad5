import CirclePlay from 'lucide-react-native/icons/circle-play';
import Pencil from 'lucide-react-native/icons/pencil';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { WrappingRow } from '../../components/Flex';
import { NextBadgeProgress } from '../../components/NextBadgeProgress';
import { isTodayTracked } from '../../domain/dayRecords';
import type { StepData } from '../../domain/model';
import { getCurrentStreak } from '../../domain/streak';
import { useAdStatus } from '../../services/useAdStatus';
import { useSettingsStore } from '../../store/StoresContext';
import { Notice, type NoticeProps } from './Notice';

interface HomeActionsProps {
  stepData: StepData;
  notice: NoticeProps | null;
  onEnterSteps(): void;
  onReset(): void;
}

function ResetButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const adStatus = useAdStatus();
  if (adStatus === 'failed') {
    return (
      <RowButton label={t('home.adUnavailable')} icon={VideoOff} isDisabled onPress={onPress} />
    );
  }
  const isLoading = adStatus === 'idle' || adStatus === 'loading';
  return (
    <RowButton
      variant="tinted"
      label={t(isLoading ? 'home.adLoading' : 'home.resetWithAd')}
      icon={CirclePlay}
      isBusy={isLoading}
      onPress={onPress}
    />
  );
}

/** The rows below today's card. Badge progress fills the row when nothing else needs it. */
export function HomeActions({
  stepData,
  notice,
  onEnterSteps,
  onReset,
}: HomeActionsProps): ReactElement {
  const { t } = useTranslation();
  const isManualMode = useSettingsStore(state => state.settings.stepSource === 'manual');
  const canEnterSteps = isManualMode && isTodayTracked(stepData);
  const hasDebt = stepData.history.debtLedger.balance > 0;
  const hasButtons = canEnterSteps || hasDebt;

  if (notice === null && !hasButtons) {
    return (
      <MilestoneCard>
        <NextBadgeProgress streakLength={getCurrentStreak(stepData).current} />
      </MilestoneCard>
    );
  }
  return (
    <>
      {notice && <Notice {...notice} />}
      {hasButtons && (
        <WrappingRow $gap={10}>
          {canEnterSteps && (
            <RowButton label={t('common.enterSteps')} icon={Pencil} onPress={onEnterSteps} />
          )}
          {hasDebt && <ResetButton onPress={onReset} />}
        </WrappingRow>
      )}
    </>
  );
}

const RowButton = styled(Button)`
  flex-grow: 1;
  max-width: 100%;
`;

const MilestoneCard = styled(Card)`
  padding: 6px 18px 6px 12px;
`;
