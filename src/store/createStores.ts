import type { Services } from '../services/Services';
import type { StateStores } from './actions/ActionContext';
import type { Actions } from './actions/Actions';
import { createActions } from './actions/createActions';
import { createOutboxStore } from './outboxStore';
import { createPermissionStore } from './permissionStore';
import { createSessionStore } from './sessionStore';
import { createSettingsStore } from './settingsStore';
import { createStepStore } from './stepStore';
import { createToastStore } from './toastStore';
import { createUiStore } from './uiStore';

export interface Stores extends StateStores {
  actions: Actions;
}

/** Call once per process, so that the app and the background task share one action queue. */
export function createStores(services: Services): Stores {
  const stateStores: StateStores = {
    settingsStore: createSettingsStore(services),
    stepStore: createStepStore(services),
    uiStore: createUiStore(services),
    outboxStore: createOutboxStore(services),
    sessionStore: createSessionStore(),
    permissionStore: createPermissionStore(),
    toastStore: createToastStore(),
  };
  return { ...stateStores, actions: createActions({ ...stateStores, services }) };
}
