import { TODAY, YESTERDAY } from '../../../test/createTestServices';
import { launchApp, relaunchApp } from '../../../test/store/testApp';

jest.useFakeTimers();

test('days that ended before a quota change are charged at the old quota', async () => {
  const app = await launchApp();
  app.advanceDays(2);

  await app.actions.saveQuota(1000);

  expect(app.getBalance()).toBe(12_000);
});

test("a quota above today's count takes today out of the streak", async () => {
  const app = await launchApp({ pastDays: [6000, 6000], todaySteps: 6500 });
  expect(app.getStreak()).toBe(3);

  await app.actions.saveQuota(8000);

  expect(app.getStreak()).toBe(2);
});

test('a quota applies to today and later days only', async () => {
  const app = await launchApp({ pastDays: [6000] });

  await app.actions.saveQuota(8000);
  await app.openOnDate('2027-03-12');

  expect([YESTERDAY, TODAY, '2027-03-11'].map(date => app.getDay(date).quota)).toEqual([
    6000, 8000, 8000,
  ]);
});

test('changed settings survive a relaunch', async () => {
  const app = await launchApp();

  await app.actions.updateSettings({ weightKg: 72.5, reminderTime: '18:30' });

  expect((await relaunchApp(app)).getSettings()).toMatchObject({
    weightKg: 72.5,
    reminderTime: '18:30',
  });
});
