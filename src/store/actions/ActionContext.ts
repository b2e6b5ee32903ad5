import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '../../services/Services';
import type { OutboxState } from '../outboxStore';
import type { PermissionState } from '../permissionStore';
import type { DataStatus, SessionState } from '../sessionStore';
import type { SettingsState } from '../settingsStore';
import type { StepState } from '../stepStore';
import type { ToastState } from '../toastStore';
import type { UiStoreState } from '../uiStore';

export interface StateStores {
  settingsStore: StoreApi<SettingsState>;
  stepStore: StoreApi<StepState>;
  uiStore: StoreApi<UiStoreState>;
  outboxStore: StoreApi<OutboxState>;
  sessionStore: StoreApi<SessionState>;
  permissionStore: StoreApi<PermissionState>;
  toastStore: StoreApi<ToastState>;
}

export interface ActionContext extends StateStores {
  services: Services;
}

export function isDataReady({ sessionStore }: ActionContext): boolean {
  return sessionStore.getState().dataStatus === 'ready';
}

export class DataStatusError extends Error {}

/** In any other status the stores do not mirror the storage, and a write would replace its data. */
export function assertDataStatus({ sessionStore }: ActionContext, expected: DataStatus): void {
  const { dataStatus } = sessionStore.getState();
  if (dataStatus !== expected) {
    throw new DataStatusError(`dataStatus must be "${expected}", received "${dataStatus}"`);
  }
}
