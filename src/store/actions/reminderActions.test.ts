import { TODAY } from '../../../test/createTestServices';
import { launchApp, launchManualApp } from '../../../test/store/testApp';

jest.useFakeTimers();

const TODAY_AT_20 = '2027-03-10T19:00:00.000Z';
const TOMORROW_AT_20 = '2027-03-11T19:00:00.000Z';

test.each([
  [5999, TODAY_AT_20],
  [6000, TOMORROW_AT_20],
])('a launch with %i steps schedules %s', async (todaySteps, expected) => {
  const app = await launchApp({ todaySteps });

  expect(app.notifier.getNextReminderTime()).toBe(expected);
});

test("a poll that meets the quota cancels today's reminder and keeps tomorrow's", async () => {
  const app = await launchApp();
  app.stepSource.setSteps({ [TODAY]: 6000 });

  await app.actions.pollTodaySteps();

  expect(app.notifier.getNextReminderTime()).toBe(TOMORROW_AT_20);
});

test.each([
  [1000, 7000, TOMORROW_AT_20],
  [7000, 1000, TODAY_AT_20],
])('an entry that changes %i to %i schedules %s', async (todaySteps, steps, expected) => {
  const app = await launchManualApp({ todaySteps });

  await app.actions.saveManualEntry(TODAY, steps);

  expect(app.notifier.getNextReminderTime()).toBe(expected);
});

test.each([
  [6500, 8000, TODAY_AT_20],
  [5000, 5000, TOMORROW_AT_20],
])('%i steps and a new quota of %i schedule %s', async (todaySteps, quota, expected) => {
  const app = await launchApp({ todaySteps });

  await app.actions.saveQuota(quota);

  expect(app.notifier.getNextReminderTime()).toBe(expected);
});

test.each([
  [{ reminderTime: '18:30' }, '2027-03-10T17:30:00.000Z'],
  [{ reminderEnabled: false }, null],
])('the change %j schedules %s', async (change, expected) => {
  const app = await launchApp();

  await app.actions.updateSettings(change);

  expect(app.notifier.getNextReminderTime()).toBe(expected);
});

test('a denial in the system settings cancels the schedule on foreground', async () => {
  const app = await launchApp();
  app.notifier.setPermissionStatus('denied');

  await app.actions.enterForeground();

  expect(app.permissionStore.getState().notificationStatus).toBe('denied');
  expect(app.notifier.calls.at(-1)).toEqual({ method: 'cancelAllReminders' });
});

test("a refresh of a met day that ends after midnight keeps the new day's reminder", async () => {
  const app = await launchApp({ todaySteps: 7000 });
  jest.spyOn(app.stepSource, 'getStepsForDate').mockImplementationOnce(async () => {
    app.setLocalTime('2027-03-11', '00:00');
    return 7000;
  });

  await app.actions.runBackgroundRefresh();

  expect(app.notifier.getNextReminderTime()).toBe(TOMORROW_AT_20);
});

test('a scheduling failure shows a toast and does not fail the save', async () => {
  const app = await launchApp();
  jest
    .spyOn(app.notifier, 'scheduleDailyReminder')
    .mockRejectedValue(new Error('scheduling failed'));

  expect(await app.actions.saveQuota(8000)).toBe(true);

  expect(app.getToast()).toBe('reminderFailed');
});
