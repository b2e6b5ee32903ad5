import { TODAY, YESTERDAY } from '../../../test/createTestServices';
import { failWrites } from '../../../test/store/storageFaults';
import {
  createPendingPromise,
  createSeededApp,
  FEEDBACK,
  launchApp,
  launchFreshApp,
  PROFILE,
  relaunchApp,
} from '../../../test/store/testApp';

jest.useFakeTimers();

describe('onboarding', () => {
  test('stores the local date, which differs from the UTC date at 00:30', async () => {
    const app = await launchFreshApp();
    app.setLocalTime(TODAY, '00:30');

    await app.actions.completeOnboarding(PROFILE);

    expect(app.getSettings()).toMatchObject({
      onboardingDate: TODAY,
      onboardedAt: '2027-03-09T23:30:00.000Z',
    });
  });

  test('charges its day in full and no earlier day', async () => {
    const app = await launchFreshApp();
    app.stepSource.setSteps({ [YESTERDAY]: 100, [TODAY]: 4000 });
    app.setLocalTime(TODAY, '23:50');

    await app.actions.completeOnboarding(PROFILE);
    await app.openOnDate('2027-03-11');

    expect(app.getBalance()).toBe(2000);
  });

  test('turns the reminder on at 20:00 once permission is granted', async () => {
    const app = await launchFreshApp();
    app.notifier.setPermissionStatus('undetermined');

    await app.actions.completeOnboarding(PROFILE);

    expect(app.notifier.getNextReminderTime()).toBe('2027-03-10T19:00:00.000Z');
  });

  test('ends in manual mode when the motion prompt fails', async () => {
    const app = await launchFreshApp();
    app.stepSource.setPermissionStatus('undetermined');
    jest.spyOn(app.stepSource, 'requestPermission').mockRejectedValue(new Error('prompt failed'));

    await app.actions.completeOnboarding(PROFILE);

    expect([app.getDataStatus(), app.getSettings().stepSource]).toEqual(['ready', 'manual']);
  });

  test('can be repeated after a prompt that never settles', async () => {
    const app = await launchFreshApp();
    jest.spyOn(app.stepSource, 'requestPermission').mockImplementationOnce(createPendingPromise);

    app.actions.completeOnboarding(PROFILE);
    app.actions.completeOnboarding(PROFILE);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(app.getDataStatus()).toBe('ready');
  });

  test('does not replace existing data', async () => {
    const app = await launchApp({ pastDays: [4000] });

    await app.actions.completeOnboarding(PROFILE);

    expect((await relaunchApp(app)).getBalance()).toBe(2000);
  });

  test('replaces what an interrupted erase left', async () => {
    const app = createSeededApp({ pastDays: [4000] });
    app.storage.removeKey('settings');
    app.storage.setString('feedbackOutbox', '{');
    await app.actions.enterForeground();

    await app.actions.completeOnboarding(PROFILE);

    const relaunchedApp = await relaunchApp(app);
    expect([relaunchedApp.getDataStatus(), relaunchedApp.getBalance()]).toEqual(['ready', 0]);
  });
});

describe('erasing', () => {
  test('removes every key and the reminder, and returns to onboarding', async () => {
    const app = await launchApp({ pastDays: [4000] });
    app.actions.addOutboxItem(FEEDBACK);

    await app.actions.eraseAllData();

    expect(app.copyStorage()).toEqual({});
    expect(app.notifier.getNextReminderTime()).toBeNull();
    expect(app.getDataStatus()).toBe('onboarding');
  });

  test('is not undone by a save that is queued behind it', async () => {
    const app = await launchApp();

    await Promise.all([app.actions.eraseAllData(), app.actions.saveQuota(8000)]);

    expect(app.copyStorage()).toEqual({});
  });

  test.each([
    ['settings', 'ready'],
    ['stepHistory', 'onboarding'],
  ])('a failure to remove %s leaves the status %s, as a relaunch does', async (key, expected) => {
    const app = await launchApp();
    failWrites(app.storage, key);

    await app.actions.eraseAllData();

    expect([app.getDataStatus(), app.getToast()]).toEqual([expected, 'saveFailed']);
    expect((await relaunchApp(app)).getDataStatus()).toBe(expected);
  });

  test('a notifier call that never settles does not block the next onboarding', async () => {
    const app = await launchApp({ pastDays: [4000] });
    jest.spyOn(app.notifier, 'cancelAllReminders').mockImplementation(createPendingPromise);

    app.actions.eraseAllData();
    app.actions.completeOnboarding(PROFILE);
    await jest.advanceTimersByTimeAsync(30_000);

    expect([app.getDataStatus(), app.getBalance()]).toEqual(['ready', 0]);
  });
});
