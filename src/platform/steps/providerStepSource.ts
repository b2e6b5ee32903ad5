import { addDays, getDayRange, type LocalDate } from '../../domain/localDate';
import { type Clock, getToday } from '../../services/Clock';
import type { MotionPermissionStatus } from '../../services/PermissionStatus';
import type { StepSource } from '../../services/StepSource';
import type { StepProvider } from './StepProvider';

/** Adds the rules that all providers share: the permission check, retention and day boundaries. */
export function createProviderStepSource(provider: StepProvider, clock: Clock): StepSource {
  function getOldestRetainedDate(): LocalDate {
    return addDays(getToday(clock), -provider.retentionDayCount);
  }

  async function requestPermission(): Promise<MotionPermissionStatus> {
    const status = await provider.getPermissionStatus();
    if (status === 'granted' || status === 'unavailable') {
      return status;
    }
    await provider.showPermissionPrompt();
    return provider.getPermissionStatus();
  }

  async function getStepsForDate(date: LocalDate): Promise<number | null> {
    const status = await provider.getPermissionStatus();
    if (status !== 'granted') {
      throw new Error(`cannot read steps for ${date}: permission status is "${status}"`);
    }
    if (date < getOldestRetainedDate() || date > getToday(clock)) {
      return null;
    }
    return provider.readSteps(getDayRange(date, clock));
  }

  return {
    getPermissionStatus: provider.getPermissionStatus,
    requestPermission,
    openPermissionSettings: provider.openPermissionSettings,
    getStepsForDate,
    getTodaySteps: () => getStepsForDate(getToday(clock)),
    getCoverageStartDate: async () => addDays(getOldestRetainedDate(), 1),
    getPollIntervalMs: () => provider.pollIntervalMs,
  };
}
