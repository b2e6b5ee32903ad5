import { useSyncExternalStore } from 'react';
import { useServices } from './ServicesContext';

export function useIsForeground(): boolean {
  const { subscribeToAppState, getAppState } = useServices().appLifecycle;
  return useSyncExternalStore(subscribeToAppState, getAppState) === 'foreground';
}
