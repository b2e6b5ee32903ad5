import { TODAY, YESTERDAY } from '../../../test/createTestServices';
import {
  buildScript,
  createPendingPromise,
  createSeededApp,
  launchApp,
  relaunchApp,
} from '../../../test/store/testApp';

jest.useFakeTimers();

function launchWithScript(seed, script) {
  const app = createSeededApp(seed);
  app.stepSource.setSteps(script);
  return relaunchApp(app);
}

test("debt is 0 throughout when yesterday's read fails and then returns 7,000", async () => {
  const app = await launchWithScript({ today: YESTERDAY }, { [YESTERDAY]: 'error' });
  expect([app.getBalance(), app.getWaitingDates()]).toEqual([0, [YESTERDAY]]);

  await app.refreshWithReadings({ [YESTERDAY]: 7000 });

  expect([app.getBalance(), app.getWaitingDates()]).toEqual([0, []]);
});

test('the days after a failed read keep their counts and wait too', async () => {
  const app = await launchWithScript(
    { today: '2027-03-07' },
    { '2027-03-07': 5000, '2027-03-08': 'error', [YESTERDAY]: 4000 },
  );

  expect(app.getBalance()).toBe(1000);
  expect(app.getDay(YESTERDAY)).toMatchObject({ steps: 4000, finalized: false });
});

test('a waiting day neither breaks the streak nor joins it to today', async () => {
  const app = await launchWithScript(
    { today: YESTERDAY, pastDays: [6000, 6000] },
    { [YESTERDAY]: 'error', [TODAY]: 6000 },
  );

  expect([app.getStreak(), app.getDueMilestone()]).toEqual([2, null]);
});

test('a failed read does not reopen a finalized day', async () => {
  const app = await launchWithScript({ pastDays: [4000] }, { [YESTERDAY]: 'error' });

  expect([app.getBalance(), app.getWaitingDates()]).toEqual([2000, []]);
});

test('the wait ends when the source no longer keeps the date', async () => {
  const app = await launchWithScript(
    { todaySteps: 4000 },
    { [TODAY]: 'error', ...buildScript('2027-03-11', '2027-03-17', 6000) },
  );

  await app.openOnDate('2027-03-18');

  expect([app.getBalance(), app.getWaitingDates()]).toEqual([2000, []]);
});

test("a successful poll ends today's wait only", async () => {
  const app = await launchWithScript(
    { today: YESTERDAY },
    { [YESTERDAY]: 'error', [TODAY]: 'error' },
  );
  app.stepSource.setSteps({ [TODAY]: 500 });

  await app.actions.pollTodaySteps();

  expect(app.getWaitingDates()).toEqual([YESTERDAY]);
});

test('a failed permission check does not switch to manual mode', async () => {
  const app = await launchApp();
  jest.spyOn(app.stepSource, 'getPermissionStatus').mockRejectedValue(new Error('check failed'));

  await app.actions.refreshSteps();

  expect(app.getSettings().stepSource).toBe('sensor');
});

test.each([
  ['stepSource', 'getPermissionStatus', 'refreshSteps'],
  ['stepSource', 'getCoverageStartDate', 'refreshSteps'],
  ['stepSource', 'getStepsForDate', 'refreshSteps'],
  ['stepSource', 'getTodaySteps', 'pollTodaySteps'],
  ['stepSource', 'requestPermission', 'requestMotionPermission'],
  ['notifier', 'scheduleDailyReminder', 'refreshSteps'],
])(
  'a call of %s.%s that never settles does not block later actions',
  async (service, method, action) => {
    const app = await launchApp();
    jest.spyOn(app[service], method).mockImplementation(createPendingPromise);

    app.actions[action]();
    app.actions.saveQuota(8000);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(app.getDay(TODAY).quota).toBe(8000);
  },
);
