import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Settings } from '../domain/model';
import { createSettings, DEFAULT_PROFILE } from '../domain/settings';
import { getIsoTimestamp, getToday } from '../services/Clock';
import type { Services } from '../services/Services';
import { writeStoredValue } from './persistence/storedValues';

export interface SettingsState {
  /** Holds the defaults until stored data is loaded or onboarding completes. */
  settings: Settings;
  saveSettings(changes: Partial<Settings>): void;
}

export function createSettingsStore({ storage, clock }: Services): StoreApi<SettingsState> {
  return createStore((set, get) => ({
    settings: createSettings(DEFAULT_PROFILE, getToday(clock), getIsoTimestamp(clock)),
    saveSettings(changes) {
      const settings = { ...get().settings, ...changes };
      if (!shallow(settings, get().settings)) {
        writeStoredValue(storage, 'settings', settings);
        set({ settings });
      }
    },
  }));
}
