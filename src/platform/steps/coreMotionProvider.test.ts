import { Linking } from 'react-native';
import { createSettableClock } from '../../../dev/standIns/settableClock';
import { createFakeCoreMotion } from '../../../test/nativeFakes/coreMotion';
import { createCoreMotionProvider } from './coreMotionProvider';
import { createProviderStepSource } from './providerStepSource';

function setUpSource({ samples = {}, ...deviceState } = {}) {
  const clock = createSettableClock({ time: '2026-10-26T12:00+01:00', timeZone: 'Europe/Berlin' });
  const coreMotion = createFakeCoreMotion(clock, samples);
  Object.assign(coreMotion.state, { permissionStatus: 'granted' }, deviceState);
  const source = createProviderStepSource(createCoreMotionProvider(coreMotion, clock), clock);
  return { source, coreMotion, clock };
}

describe('permission', () => {
  test.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
    ['undetermined', 'undetermined'],
  ])('reports the native status %s as %s', async (permissionStatus, expected) => {
    const { source } = setUpSource({ permissionStatus });

    expect(await source.getPermissionStatus()).toBe(expected);
  });

  test.each(['granted', 'denied'])('resolves a prompt that ends in %s', async promptResult => {
    const { source } = setUpSource({ permissionStatus: 'undetermined', promptResult });

    expect(await source.requestPermission()).toBe(promptResult);
  });

  test('resolves unavailable, with no prompt, on a device without a step counter', async () => {
    const { source, coreMotion } = setUpSource({
      permissionStatus: 'undetermined',
      hasStepCounter: false,
    });

    expect(await source.requestPermission()).toBe('unavailable');
    expect(coreMotion.state.promptCount).toBe(0);
  });

  test('rejects a read before the first request instead of prompting', async () => {
    const { source, coreMotion } = setUpSource({ permissionStatus: 'undetermined' });

    await expect(source.getTodaySteps()).rejects.toThrow('permission status is "undetermined"');
    expect(coreMotion.state.promptCount).toBe(0);
  });

  test('rejects a read of an expired date while the permission is denied', async () => {
    const { source } = setUpSource({ permissionStatus: 'denied' });

    await expect(source.getStepsForDate('2026-01-01')).rejects.toThrow('status is "denied"');
  });

  test("opens the app's page in the system settings", async () => {
    const { source } = setUpSource();

    await source.openPermissionSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('reads', () => {
  test('counts today from local midnight', async () => {
    const { source } = setUpSource({
      samples: { '2026-10-25T23:59+01:00': 500, '2026-10-26T00:00+01:00': 3000 },
    });

    expect(await source.getTodaySteps()).toBe(3000);
  });

  test('queries 25 hours on the day that daylight saving ends', async () => {
    const { source, coreMotion } = setUpSource();

    await source.getStepsForDate('2026-10-25');

    expect(coreMotion.getStepCount).toHaveBeenCalledWith(
      Date.parse('2026-10-24T22:00Z'),
      Date.parse('2026-10-25T23:00Z'),
    );
  });

  test('uses the new day boundaries after a change of time zone', async () => {
    const { source, clock } = setUpSource({ samples: { '2026-10-25T20:00+01:00': 500 } });

    clock.setTimeZone('Asia/Tokyo');

    expect(await source.getTodaySteps()).toBe(500);
  });

  test('rejects when the query fails', async () => {
    const { source, coreMotion } = setUpSource();
    coreMotion.getStepCount.mockRejectedValueOnce(new Error('query failed'));

    await expect(source.getTodaySteps()).rejects.toThrow('query failed');
  });
});

describe('retention', () => {
  test('starts coverage six days before today', async () => {
    const { source } = setUpSource();

    expect(await source.getCoverageStartDate()).toBe('2026-10-20');
  });

  test('resolves the unexpired part of the seventh day before today', async () => {
    const { source } = setUpSource({
      samples: { '2026-10-19T08:00+02:00': 5000, '2026-10-19T18:00+02:00': 2000 },
    });

    expect(await source.getStepsForDate('2026-10-19')).toBe(2000);
  });

  test.each([
    ['the eighth day before today', '2026-10-18'],
    ['tomorrow', '2026-10-27'],
  ])('resolves null for %s without a query', async (_description, date) => {
    const { source, coreMotion } = setUpSource();

    expect(await source.getStepsForDate(date)).toBeNull();
    expect(coreMotion.getStepCount).not.toHaveBeenCalled();
  });
});
