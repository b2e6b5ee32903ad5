import { createContext, useContext } from 'react';
import { type StoreApi, useStore } from 'zustand';
import type { Actions } from './actions/Actions';
import type { Stores } from './createStores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (stores === null) {
    throw new Error('useStores requires a StoresContext provider');
  }
  return stores;
}

export function useActions(): Actions {
  return useStores().actions;
}

function createStoreHook<State>(selectStore: (stores: Stores) => StoreApi<State>) {
  return function useSelectedState<Selection>(selector: (state: State) => Selection): Selection {
    return useStore(selectStore(useStores()), selector);
  };
}

export const useSettingsStore = createStoreHook(stores => stores.settingsStore);
export const useStepStore = createStoreHook(stores => stores.stepStore);
export const useUiStore = createStoreHook(stores => stores.uiStore);
export const useOutboxStore = createStoreHook(stores => stores.outboxStore);
export const useSessionStore = createStoreHook(stores => stores.sessionStore);
export const usePermissionStore = createStoreHook(stores => stores.permissionStore);
export const useToastStore = createStoreHook(stores => stores.toastStore);
