import { PermissionsAndroid, Platform } from 'react-native';
import pedometer from 'trundle-pedometer';
import { createSettableClock } from '../../../dev/standIns/settableClock';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { createFakeCoreMotion } from '../../../test/nativeFakes/coreMotion';
import { createFakeRecordingApi } from '../../../test/nativeFakes/recordingApi';
import { createStepSource } from './createStepSource';

jest.mock('trundle-pedometer', () => ({}));

const clock = createSettableClock({ time: '2026-10-26T12:00+01:00', timeZone: 'Europe/Berlin' });

test('prompts through CoreMotion on iOS', async () => {
  const coreMotion = createFakeCoreMotion(clock);
  Object.assign(pedometer, coreMotion);
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createStepSource(createMemoryStorage(), clock).requestPermission();

  expect(coreMotion.state.promptCount).toBe(1);
});

test('prompts for activity recognition on Android 13', async () => {
  const recordingApi = createFakeRecordingApi(clock);
  Object.assign(pedometer, recordingApi.pedometer);
  Object.assign(PermissionsAndroid, recordingApi.permissions);
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);

  await createStepSource(createMemoryStorage(), clock).requestPermission();

  expect(recordingApi.state.promptCount).toBe(1);
});
