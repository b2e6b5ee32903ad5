import { createStore } from 'zustand/vanilla';
import type { AppLifecycle, AppState } from '../../src/services/AppLifecycle';

export interface ScriptedAppLifecycle extends AppLifecycle {
  setAppState(appState: AppState): void;
}

export function createScriptedAppLifecycle(): ScriptedAppLifecycle {
  const appStateStore = createStore<AppState>(() => 'foreground');
  return {
    getAppState: appStateStore.getState,
    subscribeToAppState: appStateStore.subscribe,
    setAppState: appState => appStateStore.setState(appState),
  };
}
