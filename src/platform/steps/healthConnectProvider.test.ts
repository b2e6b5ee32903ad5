import { setUpAndroidDevice } from '../../../test/nativeFakes/androidDevice';

function setUpDevice() {
  return setUpAndroidDevice({
    sdkExtensionVersion: 20,
    samples: { '2026-09-27T08:00+02:00': 7000, '2026-10-26T08:00+01:00': 3000 },
  });
}

describe('permission', () => {
  test.each([
    ['granted', []],
    ['granted', ['BackgroundAccessPermission']],
    ['denied', ['Steps']],
  ])('resolves %s when the user refuses %j', async (expected, refusedRecordTypes) => {
    const { source, healthConnect } = setUpDevice();
    healthConnect.state.refusedRecordTypes = refusedRecordTypes;

    expect(await source.requestPermission()).toBe(expected);
  });

  test('does not prompt again once the steps permission is granted', async () => {
    const { source, healthConnect } = setUpDevice();
    await source.requestPermission();

    await source.requestPermission();

    expect(healthConnect.state.promptCount).toBe(1);
  });

  test('is unavailable on a device without a step counter', async () => {
    const { source, recordingApi } = setUpDevice();
    recordingApi.state.hasStepCounter = false;

    expect(await source.requestPermission()).toBe('unavailable');
  });

  test('rejects a read while the permission is denied', async () => {
    const { source } = setUpDevice();

    await expect(source.getTodaySteps()).rejects.toThrow('permission status is "denied"');
  });

  test("opens Health Connect's settings", async () => {
    const { source, healthConnect } = setUpDevice();

    await source.openPermissionSettings();

    expect(healthConnect.openHealthConnectSettings).toHaveBeenCalledTimes(1);
  });
});

describe('reads', () => {
  test('aggregates 25 hours, from all origins, on the day that daylight saving ends', async () => {
    const { source, healthConnect } = setUpDevice();
    await source.requestPermission();

    await source.getStepsForDate('2026-10-25');

    expect(healthConnect.aggregateRecord).toHaveBeenCalledWith({
      recordType: 'Steps',
      timeRangeFilter: {
        operator: 'between',
        startTime: '2026-10-24T22:00:00.000Z',
        endTime: '2026-10-25T23:00:00.000Z',
      },
    });
  });

  test('reads in the background after one accepted prompt', async () => {
    const { source, healthConnect } = setUpDevice();
    await source.requestPermission();

    healthConnect.state.isAppInBackground = true;

    expect(await source.getTodaySteps()).toBe(3000);
  });

  test('rejects a background read when the background permission was refused', async () => {
    const { source, healthConnect } = setUpDevice();
    healthConnect.state.refusedRecordTypes = ['BackgroundAccessPermission'];
    await source.requestPermission();

    healthConnect.state.isAppInBackground = true;

    await expect(source.getTodaySteps()).rejects.toThrow('BackgroundAccessPermission');
  });

  test.each([
    ['2026-09-27', 7000],
    ['2026-09-26', null],
  ])('stays within the 30-day limit by resolving %s as %s', async (date, expected) => {
    const { source } = setUpDevice();
    await source.requestPermission();

    expect(await source.getStepsForDate(date)).toBe(expected);
  });
});
