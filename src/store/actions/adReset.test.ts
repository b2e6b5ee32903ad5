import { TODAY, YESTERDAY } from '../../../test/createTestServices';
import { createSeededApp, launchApp } from '../../../test/store/testApp';

jest.useFakeTimers();

test.each([
  ['rewarded', 0, 'debtCleared'],
  ['dismissed', 5000, 'adDismissed'],
  ['error', 5000, 'adFailed'],
  ['unavailable', 5000, 'adFailed'],
])('the outcome %s leaves a debt of %i and shows %s', async (outcome, balance, toast) => {
  const app = await launchApp({ pastDays: [1000] });
  app.rewardedAd.setOutcome(outcome);

  await app.watchLoadedAd();

  expect([app.getBalance(), app.getToast()]).toEqual([balance, toast]);
});

test.each([
  [TODAY, '23:59', 2000],
  ['2027-03-11', '00:01', 0],
])('a reward on %s at %s leaves %i the next morning', async (date, time, expected) => {
  const app = await launchApp({ pastDays: [1000], todaySteps: 4000 });
  app.setLocalTime(date, time);

  await app.watchLoadedAd();
  await app.openOnDate('2027-03-11', '08:00');

  expect(app.getBalance()).toBe(expected);
});

test('a reset covers an earlier day that is finalized after it', async () => {
  const app = createSeededApp({ today: YESTERDAY, pastDays: [1000] });
  app.stepSource.setSteps({ [YESTERDAY]: 'error' });
  await app.actions.enterForeground();
  await app.watchLoadedAd();
  expect(app.getBalance()).toBe(0);

  await app.refreshWithReadings({ [YESTERDAY]: 4000 });

  expect([app.getDay(YESTERDAY).shortfall, app.getBalance()]).toEqual([2000, 0]);
});

test('a reset changes neither the streak nor the days', async () => {
  const app = await launchApp({ pastDays: [1000, 6500, 6000] });
  const { dayRecords, streakState } = app.getStepData().history;

  await app.watchLoadedAd();

  expect(app.getStepData().history).toMatchObject({ dayRecords, streakState, resetDates: [TODAY] });
});

test('a double tap shows one ad', async () => {
  const app = await launchApp({ pastDays: [1000] });
  const showSpy = jest.spyOn(app.rewardedAd, 'showAd');

  await Promise.all([app.watchLoadedAd(), app.actions.watchAd()]);

  expect(showSpy).toHaveBeenCalledTimes(1);
});

test('loads the next ad after a showing', async () => {
  const app = await launchApp({ pastDays: [1000] });

  await app.watchLoadedAd();

  expect(app.rewardedAd.getStatus()).toBe('loading');
});

test('retries the failed launch-time load on foreground', async () => {
  const app = await launchApp();
  app.rewardedAd.setOnline(false);
  jest.advanceTimersByTime(1000);
  expect(app.rewardedAd.getStatus()).toBe('failed');

  await app.actions.enterForeground();

  expect(app.rewardedAd.getStatus()).toBe('loading');
});
