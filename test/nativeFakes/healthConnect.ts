import type { Clock } from '../../src/services/Clock';
import { DAY_MS, type StepSamples, sumSteps } from './stepSamples';

/** react-native-health-connect. Tests change the device through `state`. */
export function createFakeHealthConnect(clock: Clock, samples: StepSamples = {}) {
  const state = {
    isEnabled: true,
    isAppInBackground: false,
    grantedRecordTypes: [] as string[],
    /** The permissions that the user refuses in the prompt. */
    refusedRecordTypes: [] as string[],
    promptCount: 0,
  };
  let isInitialized = false;

  function assertInitialized() {
    if (!isInitialized) {
      throw new Error('initialize has not been called');
    }
  }

  function assertPermission(recordType: string) {
    if (!state.grantedRecordTypes.includes(recordType)) {
      throw new Error(`${recordType} is not granted`);
    }
  }

  async function getGrantedPermissions() {
    assertInitialized();
    return state.grantedRecordTypes.map(recordType => ({ accessType: 'read', recordType }));
  }

  return {
    state,
    getGrantedPermissions,
    openHealthConnectSettings: jest.fn(),

    async initialize() {
      if (!state.isEnabled) {
        throw new Error('Health Connect is disabled');
      }
      isInitialized = true;
      return true;
    },

    async requestPermission(permissions: { recordType: string }[]) {
      assertInitialized();
      state.promptCount += 1;
      state.grantedRecordTypes = permissions
        .map(permission => permission.recordType)
        .filter(recordType => !state.refusedRecordTypes.includes(recordType));
      return getGrantedPermissions();
    },

    aggregateRecord: jest.fn(async ({ recordType, timeRangeFilter }) => {
      assertInitialized();
      assertPermission(recordType);
      if (state.isAppInBackground) {
        assertPermission('BackgroundAccessPermission');
      }
      const startEpochMs = Date.parse(timeRangeFilter.startTime);
      if (startEpochMs < clock.getEpochMs() - 30 * DAY_MS) {
        throw new Error(`startTime ${timeRangeFilter.startTime} is more than 30 days ago`);
      }
      return { COUNT_TOTAL: sumSteps(samples, startEpochMs, Date.parse(timeRangeFilter.endTime)) };
    }),
  };
}
