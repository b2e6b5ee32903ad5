import { TODAY, YESTERDAY } from '../../../test/createTestServices';
import { failWrites } from '../../../test/store/storageFaults';
import {
  FEEDBACK,
  launchApp,
  launchFreshApp,
  launchManualApp,
  PROFILE,
  relaunchApp,
} from '../../../test/store/testApp';

jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

function getVisibleState(app) {
  return [app.getSettings(), app.getStepData(), app.outboxStore.getState().items];
}

test.each([
  ['todayRecord', "today's entry", app => app.actions.saveManualEntry(TODAY, 7000)],
  ['stepHistory', "yesterday's entry", app => app.actions.saveManualEntry(YESTERDAY, 7000)],
  ['stepHistory', 'a reset', app => app.watchLoadedAd()],
  ['stepHistory', 'a date change', app => app.openOnDate('2027-03-11')],
  ['todayRecord', 'a date change', app => app.openOnDate('2027-03-11')],
  ['settings', 'a quota change', app => app.actions.saveQuota(8000)],
  ['todayRecord', 'a quota change', app => app.actions.saveQuota(8000)],
  ['settings', 'a weight change', app => app.actions.updateSettings({ weightKg: 70 })],
  ['feedbackOutbox', 'new feedback', app => app.actions.addOutboxItem(FEEDBACK)],
])(
  'a failed write of %s for %s shows the toast and keeps the state',
  async (key, _name, runAction) => {
    const app = await launchManualApp({ pastDays: [null], todaySteps: 3000 });
    const previousState = getVisibleState(app);
    failWrites(app.storage, key);

    expect(await runAction(app)).toBe(false);

    expect(app.getToast()).toBe('saveFailed');
    expect(getVisibleState(app)).toEqual(previousState);
  },
);

test.each(['stepHistory', 'todayRecord', 'settings'])(
  'a failed write of %s keeps the app in onboarding',
  async key => {
    const app = await launchFreshApp();
    failWrites(app.storage, key);

    await app.actions.completeOnboarding(PROFILE);

    expect([app.getDataStatus(), app.getToast()]).toEqual(['onboarding', 'saveFailed']);
    expect((await relaunchApp(app)).getDataStatus()).toBe('onboarding');
  },
);

test('a launch that cannot write after a half-written date change counts yesterday once', async () => {
  const app = await launchApp({ pastDays: [6000], todaySteps: 6000 });
  failWrites(app.storage, 'todayRecord');
  await app.openOnDate('2027-03-11');

  const relaunchedApp = await relaunchApp(app);

  expect(relaunchedApp.getStreak()).toBe(2);
});

test('an entry survives a half-written date change that the clock then reverses', async () => {
  const app = await launchManualApp();
  const restoreStorage = failWrites(app.storage, 'todayRecord');
  await app.openOnDate('2027-03-11');
  restoreStorage();
  app.setLocalTime(TODAY, '12:00');

  await app.actions.saveManualEntry(TODAY, 7000);

  expect((await relaunchApp(app)).getDay(TODAY).steps).toBe(7000);
});

test.each([
  ['saveQuota', [800]],
  ['updateSettings', [{ reminderTime: '24:00' }]],
  ['saveManualEntry', [YESTERDAY, 7.5]],
  ['saveManualEntry', [TODAY, 100_001]],
  ['addOutboxItem', [{ ...FEEDBACK, appVersion: '1'.repeat(65) }]],
])('%s stores no invalid value (case %#)', async (action, args) => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await launchManualApp({ pastDays: [null] });
  const storedValues = app.copyStorage();

  expect(await app.actions[action](...args)).toBe(false);

  expect(app.copyStorage()).toEqual(storedValues);
});
