import { addDays, getLaterDate, type LocalDate } from '../../src/domain/localDate';
import { type Clock, getToday } from '../../src/services/Clock';
import type { MotionPermissionStatus } from '../../src/services/PermissionStatus';
import type { StepSource } from '../../src/services/StepSource';

/** `error` makes the read fail. A date that is absent reads null. */
export type SensorScript = Record<LocalDate, number | null | 'error'>;

export interface ScriptedStepSource extends StepSource {
  /** Merges `script` into the current script. */
  setSteps(script: SensorScript): void;
  setPermissionStatus(status: MotionPermissionStatus): void;
  /** Imitates Android, where coverage starts the day after recording does. */
  setRecordingStartDate(date: LocalDate | null): void;
}

export function createScriptedStepSource(clock: Clock): ScriptedStepSource {
  const stepsByDate: SensorScript = {};
  let permissionStatus: MotionPermissionStatus = 'granted';
  let recordingStartDate: LocalDate | null = null;

  async function getStepsForDate(date: LocalDate): Promise<number | null> {
    if (date < addDays(getToday(clock), -7)) {
      return null;
    }
    const steps = stepsByDate[date] ?? null;
    if (steps === 'error' || permissionStatus !== 'granted') {
      throw new Error(`scripted read of ${date} failed with permission "${permissionStatus}"`);
    }
    return steps;
  }

  return {
    getPermissionStatus: async () => permissionStatus,
    async requestPermission() {
      permissionStatus = permissionStatus === 'undetermined' ? 'granted' : permissionStatus;
      return permissionStatus;
    },
    openPermissionSettings: async () => {},
    getStepsForDate,
    getTodaySteps: () => getStepsForDate(getToday(clock)),
    async getCoverageStartDate() {
      const oldestCompleteDate = addDays(getToday(clock), -6);
      return recordingStartDate === null
        ? oldestCompleteDate
        : getLaterDate(oldestCompleteDate, addDays(recordingStartDate, 1));
    },
    getPollIntervalMs: () => 1000,
    setSteps(script) {
      Object.assign(stepsByDate, script);
    },
    setPermissionStatus(status) {
      permissionStatus = status;
    },
    setRecordingStartDate(date) {
      recordingStartDate = date;
    },
  };
}
