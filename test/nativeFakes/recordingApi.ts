import type { Clock } from '../../src/services/Clock';
import { DAY_MS, type StepSamples, sumSteps } from './stepSamples';

/** The pedometer module on Android, and `PermissionsAndroid`. Tests change the device through `state`. */
export function createFakeRecordingApi(clock: Clock, samples: StepSamples = {}, apiLevel = 34) {
  const state = {
    hasStepCounter: true,
    hasRecordingApi: true,
    sdkExtensionVersion: 0,
    permissionStatus: 'denied',
    promptResult: 'granted',
    promptCount: 0,
    subscriptionEpochMs: null as number | null,
  };

  function assertPermission() {
    // Before API 29 the runtime permission does not exist: it reads as denied and is not needed.
    if (apiLevel >= 29 && state.permissionStatus !== 'granted') {
      throw new Error('ACTIVITY_RECOGNITION is not granted');
    }
  }

  const permissions = {
    async request(permission: string) {
      if (permission !== 'android.permission.ACTIVITY_RECOGNITION') {
        return 'never_ask_again';
      }
      state.promptCount += 1;
      state.permissionStatus = state.promptResult;
      return state.permissionStatus;
    },
  };

  const pedometer = {
    getCapabilities: async () => ({
      hasStepCounter: state.hasStepCounter,
      hasRecordingApi: state.hasRecordingApi,
      sdkExtensionVersion: state.sdkExtensionVersion,
    }),
    getPermissionStatus: async () => state.permissionStatus,
    getUtcOffsetMinutes: clock.getUtcOffsetMinutes,

    startRecording: jest.fn(async () => {
      assertPermission();
      state.subscriptionEpochMs ??= clock.getEpochMs();
    }),

    getStepCount: jest.fn(async (startEpochMs: number, endEpochMs: number) => {
      assertPermission();
      if (state.subscriptionEpochMs === null) {
        throw new Error('no active subscription');
      }
      const dataStartMs = Math.max(state.subscriptionEpochMs, clock.getEpochMs() - 10 * DAY_MS);
      return sumSteps(samples, Math.max(startEpochMs, dataStartMs), endEpochMs);
    }),
  };

  return { state, permissions, pedometer };
}
