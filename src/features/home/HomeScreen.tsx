import type { ReactElement } from 'react';
import { RefreshControl, ScrollView } from 'react-native-gesture-handler';
import { useTheme } from 'styled-components/native';
import { SceneFooter, SceneScreen, type TimeOfDay } from '../../components/Scene';
import { useScrollContentStyle } from '../../components/ScreenContainer';
import { getMascotStage, type MascotStage } from '../../domain/mascot';
import { HomeActions } from './HomeActions';
import { HomeScene } from './HomeScene';
import { TodayCard } from './TodayCard';
import { useHome } from './useHome';
import { useSensorNotice } from './useSensorNotice';

const DUSK_STAGES: MascotStage[] = ['worried', 'pleading', 'determined'];

export function HomeScreen(): ReactElement {
  const { colors } = useTheme();
  const {
    stepData,
    isVisible,
    isRefreshing,
    refreshHome,
    openLedger,
    openTodayEntry,
    openAdReset,
  } = useHome();
  const notice = useSensorNotice({ onRetry: refreshHome, onEnterSteps: openTodayEntry });
  const hasNoticeAndResetButton = notice !== null && stepData.history.debtLedger.balance > 0;
  const timeOfDay: TimeOfDay = DUSK_STAGES.includes(getMascotStage(stepData)) ? 'dusk' : 'day';

  return (
    <SceneScreen timeOfDay={timeOfDay}>
      <ScrollView
        testID="home-scroll"
        contentContainerStyle={useScrollContentStyle()}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshHome}
            tintColor={colors.text}
          />
        }
      >
        <HomeScene
          stepData={stepData}
          timeOfDay={timeOfDay}
          isAnimated={isVisible}
          isCompact={hasNoticeAndResetButton}
          onOpenLedger={openLedger}
        />
        <SceneFooter>
          <TodayCard stepData={stepData} />
          <HomeActions
            stepData={stepData}
            notice={notice}
            onEnterSteps={openTodayEntry}
            onReset={openAdReset}
          />
        </SceneFooter>
      </ScrollView>
    </SceneScreen>
  );
}
