import type { AppStateStatus } from 'react-native';

/** React Native's `AppState`, which also emits a status that has not changed. */
export function createFakeAppState(initialStatus: AppStateStatus) {
  const listeners = new Set<(status: AppStateStatus) => void>();

  return {
    currentState: initialStatus,

    addEventListener(_type: 'change', listener: (status: AppStateStatus) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },

    emitStatus(status: AppStateStatus) {
      this.currentState = status;
      listeners.forEach(listener => listener(status));
    },
  };
}
