import { addDays, getLaterDate, type LocalDate } from '../../domain/localDate';
import { type Clock, getToday } from '../../services/Clock';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import type { MotionPermissionStatus } from '../../services/PermissionStatus';
import type { StepSource } from '../../services/StepSource';
import type { StepProviderState } from '../../store/persistence/storageSchemas';
import { readStoredValue, writeStoredValue } from '../../store/persistence/storedValues';
import { createProviderStepSource } from './providerStepSource';
import type { AndroidStepProvider } from './StepProvider';

type ProviderName = StepProviderState['provider'];

/** Delegates to the provider chosen at the first grant, and tracks when its recording started. */
export function createAndroidStepSource(
  providers: Record<ProviderName, AndroidStepProvider>,
  storage: KeyValueStorage,
  clock: Clock,
): StepSource {
  const sources: Record<ProviderName, StepSource> = {
    healthConnect: createProviderStepSource(providers.healthConnect, clock),
    recordingApi: createProviderStepSource(providers.recordingApi, clock),
  };

  // Never cached, because erasing all data removes the key.
  function readState(): StepProviderState | null {
    return readStoredValue(storage, 'stepProvider');
  }

  function writeState(provider: ProviderName, recordingStartDate: LocalDate | null): void {
    writeStoredValue(storage, 'stepProvider', { provider, recordingStartDate });
  }

  async function selectProviderName(): Promise<ProviderName> {
    const state = readState();
    if (state !== null) {
      return state.provider;
    }
    const status = await providers.healthConnect.getPermissionStatus();
    return status === 'unavailable' ? 'recordingApi' : 'healthConnect';
  }

  async function selectSource(): Promise<StepSource> {
    return sources[await selectProviderName()];
  }

  async function startRecording(providerName: ProviderName): Promise<MotionPermissionStatus> {
    try {
      await providers[providerName].startRecording();
    } catch {
      // No steps are being recorded. The next status check tries again.
      return 'unavailable';
    }
    writeState(providerName, getToday(clock));
    return 'granted';
  }

  /** Also applies a grant or revocation, since one made in the system settings sends no event. */
  async function getPermissionStatus(): Promise<MotionPermissionStatus> {
    const providerName = await selectProviderName();
    const status = await sources[providerName].getPermissionStatus();
    const isRecording = Boolean(readState()?.recordingStartDate);
    if (status === 'granted' && !isRecording) {
      return startRecording(providerName);
    }
    if (status === 'denied' && isRecording) {
      writeState(providerName, null);
    }
    return status;
  }

  async function requestPermission(): Promise<MotionPermissionStatus> {
    const source = await selectSource();
    await source.requestPermission();
    return getPermissionStatus();
  }

  async function getCoverageStartDate(): Promise<LocalDate> {
    const source = await selectSource();
    const firstRetainedDate = await source.getCoverageStartDate();
    const firstRecordedDate = addDays(readState()?.recordingStartDate ?? getToday(clock), 1);
    return getLaterDate(firstRecordedDate, firstRetainedDate);
  }

  return {
    getPermissionStatus,
    requestPermission,
    openPermissionSettings: async () => (await selectSource()).openPermissionSettings(),
    getStepsForDate: async date => (await selectSource()).getStepsForDate(date),
    getTodaySteps: async () => (await selectSource()).getTodaySteps(),
    getCoverageStartDate,
    // Before the first grant the provider is unknown, so the longer interval applies.
    getPollIntervalMs: () => sources[readState()?.provider ?? 'healthConnect'].getPollIntervalMs(),
  };
}
