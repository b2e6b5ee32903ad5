import { TODAY, YESTERDAY } from '../../../test/createTestServices';
import { recordWrites } from '../../../test/store/storageFaults';
import {
  buildScript,
  createSeededApp,
  launchApp,
  launchManualApp,
} from '../../../test/store/testApp';
import { calculateWalkback } from '../../domain/replay';

jest.useFakeTimers();

describe('finalization', () => {
  test("previews today's surplus without applying it", async () => {
    const app = await launchApp({ pastDays: [4000], todaySteps: 9000 });

    expect(app.getBalance()).toBe(2000);
    expect(calculateWalkback(app.getBalance(), app.getDay(TODAY))).toBe(2000);
  });

  test("applies today's surplus tomorrow", async () => {
    const app = await launchApp({ pastDays: [4000], todaySteps: 9000 });

    await app.openOnDate('2027-03-11');

    expect(app.getBalance()).toBe(0);
  });

  test('a late reading of yesterday removes its debt and restores the streak', async () => {
    const app = createSeededApp({ today: YESTERDAY, pastDays: [6000, 6000] });
    app.stepSource.setSteps({ [YESTERDAY]: 5000 });
    await app.openOnDate(TODAY, '00:05');
    expect([app.getBalance(), app.getStreak()]).toEqual([1000, 0]);

    app.stepSource.setSteps({ [YESTERDAY]: 6500 });
    await app.openOnDate(TODAY, '08:00');

    expect([app.getBalance(), app.getStreak()]).toEqual([0, 3]);
  });

  test('5,000 steps, 13 days of null and 6 days of 8,000 leave 67,000', async () => {
    const app = await launchApp({ todaySteps: 5000 });
    app.stepSource.setSteps(buildScript('2027-03-24', '2027-03-29', 8000));

    await app.openOnDate('2027-03-30');

    expect(app.getBalance()).toBe(67_000);
  });

  test('an overflowed reading does not pay the debt', async () => {
    const app = await launchApp({ pastDays: [1000, 1000, 1000, 1000], todaySteps: 3000 });

    await app.refreshWithReadings({ [TODAY]: 2_147_483_647 });
    await app.openOnDate('2027-03-11');

    expect(app.getDay(TODAY).steps).toBe(3000);
    expect(app.getBalance()).toBe(23_000);
  });

  test.each(['refreshSteps', 'pollTodaySteps'])(
    '%s after midnight starts an empty day',
    async action => {
      const app = await launchApp({ todaySteps: 4000 });
      app.setLocalTime('2027-03-11', '00:00');

      await app.actions[action]();

      expect(app.getBalance()).toBe(2000);
      expect(app.getStepData().todayRecord).toMatchObject({ date: '2027-03-11', steps: 0 });
    },
  );

  test('a slow refresh does not overwrite an entry that is saved during it', async () => {
    const app = await launchApp({ pastDays: [null] });
    jest
      .spyOn(app.stepSource, 'getStepsForDate')
      .mockReturnValueOnce(new Promise(resolve => setTimeout(resolve, 2000, null)));

    const actions = [app.actions.refreshSteps(), app.actions.saveManualEntry(YESTERDAY, 7000)];
    await jest.advanceTimersByTimeAsync(2000);
    await Promise.all(actions);

    expect(app.getDay(YESTERDAY).steps).toBe(7000);
  });
});

describe('readings', () => {
  test.each([
    [null, 3000],
    [0, 3000],
    [-1, 3000],
    [NaN, 3000],
    [2999, 3000],
    [3001, 3001],
    [200_000, 200_000],
    [200_001, 3000],
  ])('a reading of %s over 3,000 stored steps leaves %i', async (reading, expected) => {
    const app = await launchApp({ todaySteps: 3000 });

    await app.refreshWithReadings({ [TODAY]: reading });

    expect(app.getDay(TODAY).steps).toBe(expected);
  });

  test('a refresh reads today and the six days before', async () => {
    const app = await launchApp({ pastDays: Array(10).fill(6000) });
    const readSpy = jest.spyOn(app.stepSource, 'getStepsForDate');

    await app.actions.refreshSteps();

    expect(readSpy.mock.calls.flat()).toEqual([
      '2027-03-04',
      '2027-03-05',
      '2027-03-06',
      '2027-03-07',
      '2027-03-08',
      '2027-03-09',
      '2027-03-10',
    ]);
  });

  test('a poll reads today only', async () => {
    const app = await launchApp({ pastDays: [4000] });
    app.stepSource.setSteps({ [YESTERDAY]: 9000, [TODAY]: 500 });

    await app.actions.pollTodaySteps();

    expect([app.getDay(YESTERDAY).steps, app.getDay(TODAY).steps]).toEqual([4000, 500]);
  });

  test("a poll after midnight does not give yesterday the new day's count", async () => {
    const app = await launchApp({ todaySteps: 100 });
    app.stepSource.setSteps({ '2027-03-11': 900 });
    app.advanceDays(1);

    await app.actions.pollTodaySteps();

    expect(app.getDay(TODAY).steps).toBe(100);
  });

  test.each([
    ['refreshSteps', 'getStepsForDate'],
    ['pollTodaySteps', 'getTodaySteps'],
  ])('%s reads nothing in manual mode', async (action, method) => {
    const app = await launchManualApp();
    const readSpy = jest.spyOn(app.stepSource, method);

    await app.actions[action]();

    expect(readSpy).not.toHaveBeenCalled();
  });
});

describe.each(['refreshSteps', 'pollTodaySteps'])("a rise in today's count found by %s", action => {
  async function launchWithRise() {
    const app = await launchApp({ pastDays: Array(365).fill(5000), todaySteps: 3000 });
    await app.refreshWithReadings(buildScript('2027-03-04', YESTERDAY, 5000));
    app.stepSource.setSteps({ [TODAY]: 123_456 });
    return app;
  }

  test('writes under 300 bytes', async () => {
    const app = await launchWithRise();
    const writes = recordWrites(app.storage);

    await app.actions[action]();

    // The rise meets the quota, so the mascot's line changes too.
    expect(writes.map(write => write.key)).toEqual(['todayRecord', 'uiState']);
    expect(Buffer.byteLength(writes.map(write => write.value).join(''))).toBeLessThan(300);
  });

  test('keeps the history object', async () => {
    const app = await launchWithRise();
    const { history } = app.getStepData();

    await app.actions[action]();

    expect(app.getDay(TODAY).steps).toBe(123_456);
    expect(app.getStepData().history).toBe(history);
  });
});
