import { setUpAndroidDevice } from '../../../test/nativeFakes/androidDevice';
import { readStoredValue, removeStoredValues } from '../../store/persistence/storedValues';

describe('provider choice', () => {
  test.each([
    [19, 'recordingApi'],
    [20, 'healthConnect'],
  ])('with SDK extension %i stores %s at the grant', async (sdkExtensionVersion, provider) => {
    const { source, storage } = setUpAndroidDevice({ sdkExtensionVersion });

    await source.requestPermission();

    expect(readStoredValue(storage, 'stepProvider')).toEqual({
      provider,
      recordingStartDate: '2026-10-26',
    });
  });

  test.each([
    [19, 15_000],
    [20, 60_000],
  ])('with SDK extension %i polls every %i ms', async (sdkExtensionVersion, expected) => {
    const { source } = setUpAndroidDevice({ sdkExtensionVersion });

    await source.requestPermission();

    expect(source.getPollIntervalMs()).toBe(expected);
  });

  test('chooses the Recording API where Health Connect is disabled', async () => {
    const { source, healthConnect, storage } = setUpAndroidDevice({ sdkExtensionVersion: 20 });
    healthConnect.state.isEnabled = false;

    await source.requestPermission();

    expect(readStoredValue(storage, 'stepProvider').provider).toBe('recordingApi');
  });

  test('stores no choice after a refused prompt', async () => {
    const { source, recordingApi, storage } = setUpAndroidDevice();
    recordingApi.state.promptResult = 'denied';

    await source.requestPermission();

    expect(readStoredValue(storage, 'stepProvider')).toBeNull();
  });

  test('keeps reading the Recording API after a system update adds Health Connect', async () => {
    const { source, recordingApi, clock } = setUpAndroidDevice({
      samples: { '2026-10-26T13:00+01:00': 300 },
    });
    await source.requestPermission();

    clock.setTime('2026-10-26T14:00+01:00');
    recordingApi.state.sdkExtensionVersion = 20;

    expect(await source.getTodaySteps()).toBe(300);
  });

  test('chooses again after all data is erased', async () => {
    const { source, recordingApi, storage } = setUpAndroidDevice();
    await source.requestPermission();
    recordingApi.state.sdkExtensionVersion = 20;

    removeStoredValues(storage);
    await source.requestPermission();

    expect(readStoredValue(storage, 'stepProvider').provider).toBe('healthConnect');
  });

  test('does not overwrite a stored choice that is unreadable', async () => {
    const { source, storage } = setUpAndroidDevice();
    storage.setString('stepProvider', '{"version":2}');

    await expect(source.requestPermission()).rejects.toThrow('cannot read "stepProvider"');
    expect(storage.getString('stepProvider')).toBe('{"version":2}');
  });
});

describe('recording start', () => {
  test('starts coverage on the day after the grant', async () => {
    const { source, clock } = setUpAndroidDevice();
    await source.requestPermission();

    clock.setTime('2026-10-29T12:00+01:00');

    expect(await source.getCoverageStartDate()).toBe('2026-10-27');
  });

  test('starts coverage tomorrow while nothing is recorded', async () => {
    const { source } = setUpAndroidDevice();

    expect(await source.getCoverageStartDate()).toBe('2026-10-27');
  });

  test('subscribes without a prompt after a grant in the system settings', async () => {
    const { source, recordingApi } = setUpAndroidDevice();
    recordingApi.state.permissionStatus = 'granted';

    await source.getPermissionStatus();

    expect(recordingApi.pedometer.startRecording).toHaveBeenCalledTimes(1);
    expect(recordingApi.state.promptCount).toBe(0);
  });

  test('writes nothing when the status has not changed', async () => {
    const { source, storage } = setUpAndroidDevice();
    await source.requestPermission();
    const setString = jest.spyOn(storage, 'setString');

    await source.getPermissionStatus();

    expect(setString).not.toHaveBeenCalled();
  });

  test('is unavailable from a failed subscription until the next status check', async () => {
    const { source, recordingApi } = setUpAndroidDevice();
    recordingApi.pedometer.startRecording.mockRejectedValueOnce(new Error('API_UNAVAILABLE'));

    expect(await source.requestPermission()).toBe('unavailable');
    expect(await source.getPermissionStatus()).toBe('granted');
    expect(recordingApi.pedometer.startRecording).toHaveBeenCalledTimes(2);
  });
});

describe('revocation', () => {
  test('restarts coverage at the next grant', async () => {
    const { source, recordingApi, clock } = setUpAndroidDevice();
    await source.requestPermission();
    recordingApi.state.permissionStatus = 'denied';
    await source.getPermissionStatus();

    clock.setTime('2026-10-29T12:00+01:00');
    await source.requestPermission();

    expect(await source.getCoverageStartDate()).toBe('2026-10-30');
  });

  test('is written once', async () => {
    const { source, recordingApi, storage } = setUpAndroidDevice();
    await source.requestPermission();
    recordingApi.state.permissionStatus = 'denied';
    const setString = jest.spyOn(storage, 'setString');

    await source.getPermissionStatus();
    await source.getPermissionStatus();

    expect(setString).toHaveBeenCalledTimes(1);
  });

  test('is not inferred from Play services being unavailable during an update', async () => {
    const { source, recordingApi, storage } = setUpAndroidDevice();
    await source.requestPermission();
    recordingApi.state.hasRecordingApi = false;

    await source.getPermissionStatus();

    expect(readStoredValue(storage, 'stepProvider').recordingStartDate).toBe('2026-10-26');
  });
});
