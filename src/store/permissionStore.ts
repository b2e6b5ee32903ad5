import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MotionPermissionStatus, PermissionStatus } from '../services/PermissionStatus';

/** The system's answers at the last refresh. */
export interface PermissionState {
  motionStatus: MotionPermissionStatus;
  notificationStatus: PermissionStatus;
  isExactAlarmAllowed: boolean;
}

export function createPermissionStore(): StoreApi<PermissionState> {
  return createStore<PermissionState>(() => ({
    motionStatus: 'undetermined',
    notificationStatus: 'undetermined',
    isExactAlarmAllowed: true,
  }));
}
