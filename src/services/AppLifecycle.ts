export type AppState = 'foreground' | 'background';

export interface AppLifecycle {
  /** Returns `background` when the system started the process for a background task. */
  getAppState(): AppState;
  /** Calls `listener` on each change. Returns the function that unsubscribes it. */
  subscribeToAppState(listener: (appState: AppState) => void): () => void;
}
