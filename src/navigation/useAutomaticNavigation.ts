import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { getUncelebratedMilestone } from '../domain/streak';
import { Routes } from '../routes';
import { useServices } from '../services/ServicesContext';
import { useAdStatus } from '../services/useAdStatus';
import { useActions, useSessionStore, useStepStore } from '../store/StoresContext';

/** Opens a due celebration, then a due absence summary, each only while nothing covers the tabs. */
export function useDueOverlays(): void {
  const navigation = useNavigation();
  const { recordCelebration, markAbsenceSeen } = useActions();
  const milestone = useStepStore(state => getUncelebratedMilestone(state.stepData));
  const absence = useSessionStore(state => state.unseenAbsence);
  const isActive = useSessionStore(state => state.isActive);
  const isAdShowing = useAdStatus() === 'showing';
  const areTabsVisible = useIsFocused() && isActive && !isAdShowing;

  useEffect(() => {
    // `useIsFocused` reports a navigation one render after `navigation.isFocused` does.
    if (!areTabsVisible || !navigation.isFocused()) {
      return;
    }
    if (milestone !== null && recordCelebration(milestone)) {
      navigation.navigate(Routes.celebration, milestone);
    } else if (absence !== null) {
      markAbsenceSeen();
      navigation.navigate(Routes.absenceSummary, absence);
    }
  }, [areTabsVisible, milestone, absence, navigation, recordCelebration, markAbsenceSeen]);
}

export function useReminderNavigation(): void {
  const navigation = useNavigation();
  const { notifier } = useServices();

  useEffect(() => {
    return notifier.subscribeToReminderPress(() => {
      navigation.dispatch(StackActions.popTo(Routes.tabs, { screen: Routes.home }));
    });
  }, [notifier, navigation]);
}
