import type { Clock } from '../../src/services/Clock';
import { DAY_MS, type StepSamples, sumSteps } from './stepSamples';

/** The pedometer module on iOS. Tests change the device through `state`. */
export function createFakeCoreMotion(clock: Clock, samples: StepSamples = {}) {
  const state = {
    hasStepCounter: true,
    permissionStatus: 'undetermined',
    promptResult: 'granted',
    promptCount: 0,
  };

  return {
    state,
    getCapabilities: async () => ({
      hasStepCounter: state.hasStepCounter,
      hasRecordingApi: false,
      sdkExtensionVersion: 0,
    }),
    getPermissionStatus: async () => state.permissionStatus,
    startRecording: async () => {},
    getUtcOffsetMinutes: clock.getUtcOffsetMinutes,

    getStepCount: jest.fn(async (startEpochMs: number, endEpochMs: number) => {
      if (state.permissionStatus === 'undetermined') {
        state.promptCount += 1;
        state.permissionStatus = state.promptResult;
      }
      if (state.permissionStatus !== 'granted') {
        throw new Error('motion activity is not authorized');
      }
      // Expired samples are omitted without an error.
      const retentionStartMs = clock.getEpochMs() - 7 * DAY_MS;
      return sumSteps(samples, Math.max(startEpochMs, retentionStartMs), endEpochMs);
    }),
  };
}
