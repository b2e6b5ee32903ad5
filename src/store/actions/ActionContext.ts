import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '../../services/Services';
import type { OutboxState } from '../outboxStore';
import type { PermissionState } from '../permissionStore';
import type { SessionState } from '../sessionStore';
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
