import { useEffect } from 'react';
import { useFeedbackDelivery } from '../features/feedback/useFeedbackDelivery';
import { getToday } from '../services/Clock';
import { useServices } from '../services/ServicesContext';
import { useIsForeground } from '../services/useIsForeground';
import { useActions, useSessionStore } from '../store/StoresContext';

/** The date is polled because a timer set for midnight would miss a changed clock or time zone. */
const DATE_CHECK_INTERVAL_MS = 1000;

function useForegroundRefresh(): void {
  const { clock } = useServices();
  const { enterForeground, enterBackground, refreshSteps } = useActions();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    enterForeground();
    let knownDate = getToday(clock);
    const timer = setInterval(() => {
      const today = getToday(clock);
      if (today !== knownDate) {
        knownDate = today;
        refreshSteps();
      }
    }, DATE_CHECK_INTERVAL_MS);

    return () => {
      clearInterval(timer);
      enterBackground();
    };
  }, [isForeground, clock, enterForeground, enterBackground, refreshSteps]);
}

function useOutboxRetry(): void {
  const { sendPendingItems } = useFeedbackDelivery();
  const shouldSend = useSessionStore(state => state.isActive && state.dataStatus === 'ready');

  useEffect(() => {
    if (shouldSend) {
      sendPendingItems();
    }
  }, [shouldSend, sendPendingItems]);
}

function useSplashRemoval(): void {
  const { hideSplash } = useServices();
  const hasLaunched = useSessionStore(state => state.hasLaunched);

  useEffect(() => {
    if (hasLaunched) {
      hideSplash();
    }
  }, [hasLaunched, hideSplash]);
}

/** A component of its own, so that the state these effects watch renders no screen. */
export function LifecycleEffects(): null {
  useForegroundRefresh();
  useOutboxRetry();
  useSplashRemoval();
  return null;
}
