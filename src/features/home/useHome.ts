import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { StepData } from '../../domain/model';
import { Routes } from '../../routes';
import { useServices } from '../../services/ServicesContext';
import { useActions, useSessionStore, useStepStore } from '../../store/StoresContext';
import { useTodayPolling } from './useTodayPolling';

interface Home {
  stepData: StepData;
  isVisible: boolean;
  isRefreshing: boolean;
  refreshHome(): Promise<void>;
  openLedger(): void;
  openTodayEntry(): void;
  openAdReset(): void;
}

export function useHome(): Home {
  const navigation = useNavigation();
  const { rewardedAd } = useServices();
  const { refreshSteps } = useActions();
  const stepData = useStepStore(state => state.stepData);
  const isActive = useSessionStore(state => state.isActive);
  const isVisible = useIsFocused() && isActive;
  const [isRefreshing, setIsRefreshing] = useState(false);
  useTodayPolling(isVisible);

  async function refreshHome(): Promise<void> {
    setIsRefreshing(true);
    rewardedAd.loadAd();
    await refreshSteps();
    setIsRefreshing(false);
  }

  return {
    stepData,
    isVisible,
    isRefreshing,
    refreshHome,
    openLedger: () => navigation.navigate(Routes.ledger),
    openTodayEntry: () =>
      navigation.navigate(Routes.manualEntry, { date: stepData.todayRecord.date }),
    openAdReset: () => navigation.navigate(Routes.adReset),
  };
}
