import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AbsenceSummary } from '../domain/absence';

/** Step data is read from the sensor and written only while the status is `ready`. */
export type DataStatus = 'unloaded' | 'unreadable' | 'onboarding' | 'ready';

export interface SessionState {
  dataStatus: DataStatus;
  /** True after the first foreground refresh. The splash screen covers the app until then. */
  hasLaunched: boolean;
  /** True from the end of a foreground refresh until the app enters the background. */
  isActive: boolean;
  unseenAbsence: AbsenceSummary | null;
}

export function createSessionStore(): StoreApi<SessionState> {
  return createStore<SessionState>(() => ({
    dataStatus: 'unloaded',
    hasLaunched: false,
    isActive: false,
    unseenAbsence: null,
  }));
}
