import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import { DEFAULT_DEVICE_STATE, type DeviceState } from './DeviceState';

const DEVICE_STATE_KEY = 'previewDevice';

/** What outlives a launch: the app's stored data and the stand-ins' state. */
export interface Profile {
  storage: KeyValueStorage;
  deviceStore: StoreApi<DeviceState>;
}

export function openPersistentProfile(): Profile {
  const deviceStore = createStore<DeviceState>(() => ({
    ...DEFAULT_DEVICE_STATE,
    ...JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}'),
  }));
  deviceStore.subscribe(state => localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state)));

  return {
    storage: {
      getString: key => localStorage.getItem(key) ?? undefined,
      setString: (key, value) => localStorage.setItem(key, value),
      removeKey: key => localStorage.removeItem(key),
    },
    deviceStore,
  };
}
