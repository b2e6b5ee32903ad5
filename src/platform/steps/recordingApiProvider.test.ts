import { Linking } from 'react-native';
import { setUpAndroidDevice } from '../../../test/nativeFakes/androidDevice';

describe('permission', () => {
  test.each(['granted', 'denied'])('resolves a prompt that ends in %s', async promptResult => {
    const { source, recordingApi } = setUpAndroidDevice();
    recordingApi.state.promptResult = promptResult;

    expect(await source.requestPermission()).toBe(promptResult);
  });

  test.each([
    [27, 'unavailable'],
    [28, 'granted'],
    [29, 'denied'],
  ])('on API level %i is %s before any prompt', async (apiLevel, expected) => {
    const { source } = setUpAndroidDevice({ apiLevel });

    expect(await source.getPermissionStatus()).toBe(expected);
  });

  test.each(['hasStepCounter', 'hasRecordingApi'])('is unavailable unless %s', async capability => {
    const { source, recordingApi } = setUpAndroidDevice();
    recordingApi.state[capability] = false;

    expect(await source.requestPermission()).toBe('unavailable');
  });

  test('rejects a read while the permission is denied', async () => {
    const { source } = setUpAndroidDevice();

    await expect(source.getTodaySteps()).rejects.toThrow('permission status is "denied"');
  });

  test("opens the app's page in the system settings", async () => {
    const { source } = setUpAndroidDevice();

    await source.openPermissionSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('reads', () => {
  test('counts the steps taken since the grant', async () => {
    const { source, clock } = setUpAndroidDevice({
      samples: { '2026-10-26T08:00+01:00': 4000, '2026-10-26T13:00+01:00': 300 },
    });
    await source.requestPermission();

    clock.setTime('2026-10-26T14:00+01:00');

    expect(await source.getTodaySteps()).toBe(300);
  });

  test('queries 25 hours on the day that daylight saving ends', async () => {
    const { source, recordingApi } = setUpAndroidDevice();
    await source.requestPermission();

    await source.getStepsForDate('2026-10-25');

    expect(recordingApi.pedometer.getStepCount).toHaveBeenCalledWith(
      Date.parse('2026-10-24T22:00Z'),
      Date.parse('2026-10-25T23:00Z'),
    );
  });

  test('restores a lost subscription after one failed read', async () => {
    const { source, recordingApi, clock } = setUpAndroidDevice({
      samples: { '2026-10-26T13:00+01:00': 300 },
    });
    await source.requestPermission();
    recordingApi.state.subscriptionEpochMs = null;

    await expect(source.getTodaySteps()).rejects.toThrow('no active subscription');
    clock.setTime('2026-10-26T14:00+01:00');

    expect(await source.getTodaySteps()).toBe(300);
  });
});

describe('retention', () => {
  test('starts coverage nine days before today', async () => {
    const { source, clock } = setUpAndroidDevice();
    await source.requestPermission();

    clock.setTime('2026-11-20T12:00+01:00');

    expect(await source.getCoverageStartDate()).toBe('2026-11-11');
  });

  test.each([
    ['2026-11-10', 2000],
    ['2026-11-09', null],
  ])('on 2026-11-20 resolves %s as %s', async (date, expected) => {
    const { source, clock } = setUpAndroidDevice({
      samples: { '2026-11-10T08:00+01:00': 5000, '2026-11-10T18:00+01:00': 2000 },
    });
    await source.requestPermission();

    clock.setTime('2026-11-20T12:00+01:00');

    expect(await source.getStepsForDate(date)).toBe(expected);
  });
});
