import { TODAY, YESTERDAY } from '../../../test/createTestServices';
import { seedStorage } from '../../../test/seedStorage';
import { recordWrites } from '../../../test/store/storageFaults';
import {
  buildScript,
  createApp,
  createSeededApp,
  launchApp,
  relaunchApp,
} from '../../../test/store/testApp';

jest.useFakeTimers();

async function runHeadlessRefresh({ services }) {
  const headlessApp = createApp(services);
  services.appLifecycle.setAppState('background');
  await headlessApp.actions.runBackgroundRefresh();
  services.appLifecycle.setAppState('foreground');
  return headlessApp;
}

describe('21 unopened days', () => {
  const EVERY_THIRD_DAY = [
    '2027-03-13',
    '2027-03-16',
    '2027-03-19',
    '2027-03-22',
    '2027-03-25',
    '2027-03-28',
    '2027-03-31',
  ];

  async function launchAfterAbsence(dailySteps, backgroundDates) {
    const app = await launchApp();
    app.stepSource.setSteps(buildScript(TODAY, '2027-03-30', dailySteps));
    for (const date of backgroundDates) {
      app.setLocalTime(date, '03:00');
      await runHeadlessRefresh(app);
    }
    app.setLocalTime('2027-03-31', '08:00');
    return relaunchApp(app);
  }

  test('end with debt 0 and streak 21 with a background run every third day', async () => {
    const app = await launchAfterAbsence(8000, EVERY_THIRD_DAY);

    expect([app.getBalance(), app.getStreak()]).toEqual([0, 21]);
  });

  test('are all in the absence summary despite the background runs', async () => {
    const app = await launchAfterAbsence(8000, EVERY_THIRD_DAY);

    expect(app.getAbsence()).toMatchObject({ dayCount: 21, metDayCount: 21 });
  });

  test.each([
    [6000, 84_000],
    [8000, 70_000],
  ])('of %i steps cost %i without a background run', async (dailySteps, expected) => {
    const app = await launchAfterAbsence(dailySteps, []);

    expect([app.getBalance(), app.getStreak()]).toEqual([expected, 7]);
  });
});

test("a run at 19:00 after the quota was met leaves only tomorrow's reminder", async () => {
  const app = await launchApp();
  app.setLocalTime(TODAY, '18:00');
  app.stepSource.setSteps({ [TODAY]: 6000 });
  expect(app.notifier.getNextReminderTime()).toBe('2027-03-10T19:00:00.000Z');

  app.setLocalTime(TODAY, '19:00');
  await runHeadlessRefresh(app);

  expect(app.notifier.getNextReminderTime()).toBe('2027-03-11T19:00:00.000Z');
});

test.each(['stepSource', 'notifier'])('never prompts for the permission of %s', async service => {
  const app = createSeededApp();
  app[service].setPermissionStatus('undetermined');
  const promptSpy = jest.spyOn(app[service], 'requestPermission');

  await runHeadlessRefresh(app);

  expect(promptSpy).not.toHaveBeenCalled();
});

test('leaves the celebration for the next launch', async () => {
  const app = createSeededApp({ pastDays: [6000, 6000] });
  app.stepSource.setSteps({ [TODAY]: 6000 });

  expect((await runHeadlessRefresh(app)).getStreak()).toBe(3);

  expect((await relaunchApp(app)).getDueMilestone()).toEqual({ tier: 'bronze', dayCount: 3 });
});

test.each(['granted', 'denied', 'unavailable'])(
  'a refused read with status %s keeps sensor mode and charges nothing',
  async status => {
    const app = createSeededApp({ today: YESTERDAY });
    app.stepSource.setPermissionStatus(status);
    app.stepSource.setSteps({ [YESTERDAY]: 'error', [TODAY]: 'error' });

    const headlessApp = await runHeadlessRefresh(app);

    expect(headlessApp.getSettings().stepSource).toBe('sensor');
    expect([headlessApp.getBalance(), headlessApp.getWaitingDates()]).toEqual([
      0,
      [YESTERDAY, TODAY],
    ]);
  },
);

test.each([
  ['no settings', storage => storage.removeKey('settings')],
  ['unreadable data', storage => storage.setString('stepHistory', '{')],
])('writes and schedules nothing when it finds %s', async (_name, corruptStorage) => {
  const app = createSeededApp({ today: YESTERDAY });
  app.stepSource.setSteps({ [TODAY]: 500 });
  corruptStorage(app.storage);
  const writes = recordWrites(app.storage);

  await runHeadlessRefresh(app);

  expect(writes).toEqual([]);
  expect(app.notifier.calls).toEqual([]);
});

test('the same process loads the data that was hidden before the first unlock', async () => {
  const app = await runHeadlessRefresh(createApp());
  seedStorage(app.storage, { today: TODAY, pastDays: [4000] });

  await app.actions.enterForeground();

  expect([app.getDataStatus(), app.getBalance()]).toEqual(['ready', 2000]);
});
