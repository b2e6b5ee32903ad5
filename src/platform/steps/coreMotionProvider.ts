import { Linking } from 'react-native';
import type { Spec as Pedometer } from 'trundle-pedometer';
import type { Clock } from '../../services/Clock';
import type { StepProvider } from './StepProvider';

const PROMPT_QUERY_DURATION_MS = 60_000;

export function createCoreMotionProvider(pedometer: Pedometer, clock: Clock): StepProvider {
  return {
    retentionDayCount: 7,
    pollIntervalMs: 5_000,

    async getPermissionStatus() {
      const { hasStepCounter } = await pedometer.getCapabilities();
      if (!hasStepCounter) {
        return 'unavailable';
      }
      // `restricted` means that Fitness Tracking is switched off for the whole device.
      const status = await pedometer.getPermissionStatus();
      return status === 'restricted' ? 'denied' : status;
    },

    async showPermissionPrompt() {
      const epochMs = clock.getEpochMs();
      // CoreMotion has no request method. Its first query prompts, and rejects if the user refuses.
      await pedometer.getStepCount(epochMs - PROMPT_QUERY_DURATION_MS, epochMs).catch(() => {});
    },

    openPermissionSettings: () => Linking.openSettings(),
    readSteps: range => pedometer.getStepCount(range.startEpochMs, range.endEpochMs),
  };
}
