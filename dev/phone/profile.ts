import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import { writeStoredValue } from '../../src/store/persistence/storedValues';
import { createMemoryStorage } from '../../test/memoryStorage';
import { seedStorage } from '../../test/seedStorage';
import { type Scenario, START_TIME, TIME_ZONE, TODAY } from '../scenarios/Scenario';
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

/** The profile is held in memory, so a scenario leaves the persistent profile unchanged. */
export function createScenarioProfile({ seed, outbox, rawValues = {}, device }: Scenario): Profile {
  const storage = createMemoryStorage();
  if (seed) {
    seedStorage(storage, { today: TODAY, ...seed });
  }
  if (outbox) {
    writeStoredValue(storage, 'feedbackOutbox', outbox);
  }
  for (const [key, value] of Object.entries(rawValues)) {
    storage.setString(key, value);
  }

  const deviceStore = createStore<DeviceState>(() => ({
    ...DEFAULT_DEVICE_STATE,
    clockSkewMs: Date.parse(START_TIME) - Date.now(),
    timeZone: TIME_ZONE,
    sensorSteps: { [TODAY]: seed?.todaySteps ?? null },
    ...device,
  }));
  return { storage, deviceStore };
}
