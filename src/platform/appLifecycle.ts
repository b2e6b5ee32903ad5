import type { AppStateStatic, AppStateStatus } from 'react-native';
import type { AppLifecycle, AppState } from '../services/AppLifecycle';

// iOS reports `inactive` while the app is still visible: during launch, under a system prompt and
// in the app switcher.
function toAppState(status: AppStateStatus): AppState {
  return status === 'background' ? 'background' : 'foreground';
}

export function createAppLifecycle(nativeAppState: AppStateStatic): AppLifecycle {
  return {
    getAppState: () => toAppState(nativeAppState.currentState),

    subscribeToAppState(listener) {
      let previousAppState = toAppState(nativeAppState.currentState);
      const subscription = nativeAppState.addEventListener('change', status => {
        const appState = toAppState(status);
        if (appState !== previousAppState) {
          previousAppState = appState;
          listener(appState);
        }
      });
      return () => subscription.remove();
    },
  };
}
