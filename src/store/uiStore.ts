import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/Services';
import type { UiState } from './persistence/storageSchemas';
import { writeStoredValue } from './persistence/storedValues';

export const INITIAL_UI_STATE: UiState = { mascotLine: null, lastForegroundDate: null };

export interface UiStoreState {
  uiState: UiState;
  saveUiState(changes: Partial<UiState>): void;
}

export function createUiStore({ storage }: Services): StoreApi<UiStoreState> {
  return createStore((set, get) => ({
    uiState: INITIAL_UI_STATE,
    saveUiState(changes) {
      const uiState = { ...get().uiState, ...changes };
      if (!shallow(uiState, get().uiState)) {
        writeStoredValue(storage, 'uiState', uiState);
        set({ uiState });
      }
    },
  }));
}
