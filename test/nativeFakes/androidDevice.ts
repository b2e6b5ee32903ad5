import { createSettableClock } from '../../dev/standIns/settableClock';
import { createAndroidStepSource } from '../../src/platform/steps/androidStepSource';
import { createHealthConnectProvider } from '../../src/platform/steps/healthConnectProvider';
import { createRecordingApiProvider } from '../../src/platform/steps/recordingApiProvider';
import { createMemoryStorage } from '../memoryStorage';
import { createFakeHealthConnect } from './healthConnect';
import { createFakeRecordingApi } from './recordingApi';

/** The real Android step source on fakes of both providers, at noon on 2026-10-26 in Berlin. */
export function setUpAndroidDevice({ sdkExtensionVersion = 0, apiLevel = 34, samples = {} } = {}) {
  const clock = createSettableClock({ time: '2026-10-26T12:00+01:00', timeZone: 'Europe/Berlin' });
  const storage = createMemoryStorage();
  const healthConnect = createFakeHealthConnect(clock, samples);
  const recordingApi = createFakeRecordingApi(clock, samples, apiLevel);
  recordingApi.state.sdkExtensionVersion = sdkExtensionVersion;

  const { pedometer, permissions } = recordingApi;
  const providers = {
    healthConnect: createHealthConnectProvider(pedometer, healthConnect),
    recordingApi: createRecordingApiProvider(pedometer, permissions, apiLevel),
  };
  const source = createAndroidStepSource(providers, storage, clock);
  return { source, healthConnect, recordingApi, storage, clock };
}
