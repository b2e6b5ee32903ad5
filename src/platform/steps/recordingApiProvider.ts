import { Linking, type PermissionsAndroid } from 'react-native';
import type { Spec as Pedometer } from 'trundle-pedometer';
import type { AndroidStepProvider } from './StepProvider';

const MIN_API_LEVEL = 28;
/** Below this level the permission is granted at installation. */
const RUNTIME_PERMISSION_API_LEVEL = 29;

export function createRecordingApiProvider(
  pedometer: Pedometer,
  permissions: Pick<typeof PermissionsAndroid, 'request'>,
  apiLevel: number,
): AndroidStepProvider {
  return {
    retentionDayCount: 10,
    pollIntervalMs: 15_000,

    async getPermissionStatus() {
      const { hasStepCounter, hasRecordingApi } = await pedometer.getCapabilities();
      if (!hasStepCounter || !hasRecordingApi || apiLevel < MIN_API_LEVEL) {
        return 'unavailable';
      }
      if (apiLevel < RUNTIME_PERMISSION_API_LEVEL) {
        return 'granted';
      }
      return (await pedometer.getPermissionStatus()) === 'granted' ? 'granted' : 'denied';
    },

    async showPermissionPrompt() {
      await permissions.request('android.permission.ACTIVITY_RECOGNITION');
    },

    openPermissionSettings: () => Linking.openSettings(),
    startRecording: () => pedometer.startRecording(),

    async readSteps(range) {
      try {
        return await pedometer.getStepCount(range.startEpochMs, range.endEpochMs);
      } catch (error) {
        // The API cannot list subscriptions, so a failed read is the only sign of a lost one, for
        // example after the user has cleared the data of Play services.
        await pedometer.startRecording();
        throw error;
      }
    },
  };
}
