import type * as HealthConnect from 'react-native-health-connect';
import type { Spec as Pedometer } from 'trundle-pedometer';
import type { AndroidStepProvider } from './StepProvider';

/** From this version of Android 14's SDK extension, Health Connect records the phone's steps. */
const MIN_SDK_EXTENSION_VERSION = 20;

export function createHealthConnectProvider(
  pedometer: Pedometer,
  healthConnect: typeof HealthConnect,
): AndroidStepProvider {
  return {
    // A read may start 30 × 24 hours ago at most, which excludes the midnight of today−30.
    retentionDayCount: 29,
    // Health Connect writes steps about once a minute and rate-limits reads.
    pollIntervalMs: 60_000,

    // The library rejects calls until `initialize` has run. A status check precedes each of them.
    async getPermissionStatus() {
      const { hasStepCounter, sdkExtensionVersion } = await pedometer.getCapabilities();
      if (!hasStepCounter || sdkExtensionVersion < MIN_SDK_EXTENSION_VERSION) {
        return 'unavailable';
      }
      // `initialize` rejects where Health Connect is disabled, as in a work profile.
      const isInitialized = await healthConnect.initialize().catch(() => false);
      if (!isInitialized) {
        return 'unavailable';
      }
      const permissions = await healthConnect.getGrantedPermissions();
      const isGranted = permissions.some(
        ({ accessType, recordType }) => accessType === 'read' && recordType === 'Steps',
      );
      return isGranted ? 'granted' : 'denied';
    },

    async showPermissionPrompt() {
      await healthConnect.requestPermission([
        { accessType: 'read', recordType: 'Steps' },
        { accessType: 'read', recordType: 'BackgroundAccessPermission' },
      ]);
    },

    openPermissionSettings: async () => healthConnect.openHealthConnectSettings(),

    // Health Connect records for as long as any app holds the permission to read steps.
    startRecording: async () => {},

    async readSteps(range) {
      const result = await healthConnect.aggregateRecord({
        recordType: 'Steps',
        timeRangeFilter: {
          operator: 'between',
          startTime: new Date(range.startEpochMs).toISOString(),
          endTime: new Date(range.endEpochMs).toISOString(),
        },
      });
      return result.COUNT_TOTAL;
    },
  };
}
