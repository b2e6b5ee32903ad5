import { TODAY, YESTERDAY } from '../../../test/createTestServices';
import { launchApp, launchManualApp, relaunchApp } from '../../../test/store/testApp';
import { calculateLifetimeStatistics } from '../../domain/statistics';

jest.useFakeTimers();

test('Monday in Tokyo and again in Honolulu is charged once', async () => {
  const app = await launchApp(
    { today: '2027-03-08', todaySteps: 4000 },
    { time: '2027-03-09T08:00:00+09:00', timeZone: 'Asia/Tokyo' },
  );
  expect(app.getBalance()).toBe(2000);

  app.clock.setTimeZone('Pacific/Honolulu');
  await app.actions.refreshSteps();
  expect(app.getBalance()).toBe(0);

  await app.openOnDate('2027-03-09');
  expect(app.getStepData().history.debtEntries).toMatchObject([
    { date: '2027-03-08', kind: 'shortfall', balanceAfter: 2000 },
  ]);
});

test('a finalized sensor record is not read again in another time zone', async () => {
  const app = await launchApp({ pastDays: [null] });
  await app.refreshWithReadings({ [YESTERDAY]: 4000 });
  app.clock.setTimeZone('America/New_York');

  await app.refreshWithReadings({ [YESTERDAY]: 7000, [TODAY]: 500 });

  expect([app.getDay(YESTERDAY).steps, app.getDay(TODAY).steps]).toEqual([4000, 500]);
});

test.each(['2027-04-09', '2027-03-08', '2027-02-08', '2001-01-01'])(
  'debt and streak are as before after the clock showed %s',
  async date => {
    const app = await launchApp({ pastDays: [1000, 6000, 7000], todaySteps: 6000 });

    await app.openOnDate(date);
    await app.openOnDate(TODAY);

    expect([app.getBalance(), app.getStreak()]).toEqual([4000, 3]);
  },
);

test('a clock that is set back and corrected keeps the quota snapshots', async () => {
  const app = await launchApp({ pastDays: [6000, null, 6000] });
  await app.actions.saveQuota(10_000);

  await app.openOnDate('2027-02-08');
  await app.openOnDate(TODAY);

  expect(app.getBalance()).toBe(6000);
});

test('a quota change reaches the records that a clock set ahead left behind', async () => {
  const app = await launchApp();
  await app.openOnDate('2027-04-09');
  await app.openOnDate(TODAY);

  await app.actions.saveQuota(1000);
  await app.openOnDate('2027-03-13');

  expect(app.getBalance()).toBe(3000);
});

test('statistics ignore records after today', async () => {
  const app = await launchApp({ pastDays: [6000, 500, 9000], todaySteps: 9000 });

  await app.openOnDate('2027-03-08');

  expect(calculateLifetimeStatistics(app.getStepData())).toEqual({
    totalSteps: 6500,
    longestStreak: 1,
    achievementRate: 100,
    balance: 0,
  });
});

test('an entry survives a relaunch on an earlier date', async () => {
  const app = await launchManualApp();
  await app.actions.saveManualEntry(TODAY, 7000);
  await app.openOnDate(YESTERDAY);

  const relaunchedApp = await relaunchApp(app);
  await relaunchedApp.openOnDate(TODAY);

  expect(relaunchedApp.getDay(TODAY).steps).toBe(7000);
});

test('no record is written for a date before onboarding', async () => {
  const app = await launchApp();
  app.stepSource.setSteps({ [YESTERDAY]: 4000 });

  await app.openOnDate(YESTERDAY);
  expect(app.storage.getString('todayRecord')).not.toContain(YESTERDAY);

  await app.openOnDate(TODAY);
  expect(app.getStepData().history.dayRecords).toMatchObject([{ date: TODAY }]);
});
