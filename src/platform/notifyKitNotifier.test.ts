import { Platform } from 'react-native';
import {
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';
import { createSettableClock } from '../../dev/standIns/settableClock';
import { createFakeNotifyKit } from '../../test/nativeFakes/notifyKit';
import { createNotifyKitNotifier } from './notifyKitNotifier';

const TEXT = { title: 'Time for a walk', body: 'Tuck is waiting.', channelName: 'Reminders' };

function setUpNotifier(platform, time = '2027-03-01T12:00+01:00') {
  jest.replaceProperty(Platform, 'OS', platform);
  const clock = createSettableClock({ time, timeZone: 'Europe/Berlin' });
  const notifyKit = createFakeNotifyKit(clock, platform);
  return { notifier: createNotifyKitNotifier(notifyKit, clock, TEXT), notifyKit, clock };
}

describe.each(['ios', 'android'])('schedule on %s', platform => {
  test('delivers each day from today', async () => {
    const { notifier, notifyKit } = setUpNotifier(platform);

    await notifier.scheduleDailyReminder('20:00');
    notifyKit.advanceTimeTo('2027-03-02T23:00+01:00');

    expect(notifyKit.state.deliveryTimes).toEqual([
      '2027-03-01T19:00:00.000Z',
      '2027-03-02T19:00:00.000Z',
    ]);
  });

  test('shows the text that it was given', async () => {
    const { notifier, notifyKit } = setUpNotifier(platform);

    await notifier.scheduleDailyReminder('20:00');
    notifyKit.advanceTimeTo('2027-03-01T20:00+01:00');

    expect(notifyKit.state.displayedNotifications).toMatchObject([
      { title: 'Time for a walk', body: 'Tuck is waiting.' },
    ]);
  });

  test('starts tomorrow when the time has passed', async () => {
    const { notifier, notifyKit } = setUpNotifier(platform, '2027-03-01T20:10+01:00');

    await notifier.scheduleDailyReminder('20:00');
    notifyKit.advanceTimeTo('2027-03-02T23:00+01:00');

    expect(notifyKit.state.deliveryTimes).toEqual(['2027-03-02T19:00:00.000Z']);
  });

  test("cancelling today's reminder keeps tomorrow's", async () => {
    const { notifier, notifyKit } = setUpNotifier(platform);
    await notifier.scheduleDailyReminder('20:00');

    await notifier.cancelTodayReminder('20:00');
    notifyKit.advanceTimeTo('2027-03-02T23:00+01:00');

    expect(notifyKit.state.deliveryTimes).toEqual(['2027-03-02T19:00:00.000Z']);
  });

  test("scheduling again restores today's cancelled reminder", async () => {
    const { notifier, notifyKit } = setUpNotifier(platform);
    await notifier.cancelTodayReminder('20:00');

    await notifier.scheduleDailyReminder('20:00');
    notifyKit.advanceTimeTo('2027-03-01T23:00+01:00');

    expect(notifyKit.state.deliveryTimes).toEqual(['2027-03-01T19:00:00.000Z']);
  });

  test.each([
    ['scheduleDailyReminder', 1],
    ['cancelTodayReminder', 0],
    ['cancelAllReminders', 0],
  ])('%s leaves %i delivered reminders in the notification shade', async (method, expected) => {
    const { notifier, notifyKit } = setUpNotifier(platform);
    await notifier.scheduleDailyReminder('20:00');
    notifyKit.advanceTimeTo('2027-03-01T20:10+01:00');

    await notifier[method]('20:00');

    expect(notifyKit.state.displayedNotifications).toHaveLength(expected);
  });

  test('scheduling again after a delivery does not repeat it', async () => {
    const { notifier, notifyKit } = setUpNotifier(platform);
    await notifier.scheduleDailyReminder('20:00');
    notifyKit.advanceTimeTo('2027-03-01T20:10+01:00');

    await notifier.scheduleDailyReminder('20:00');
    notifyKit.advanceTimeTo('2027-03-02T23:00+01:00');

    expect(notifyKit.state.deliveryTimes).toEqual([
      '2027-03-01T19:00:00.000Z',
      '2027-03-02T19:00:00.000Z',
    ]);
  });

  test('keeps 20:00 when daylight saving starts while the app is closed', async () => {
    const { notifier, notifyKit } = setUpNotifier(platform, '2027-03-27T12:00+01:00');

    await notifier.scheduleDailyReminder('20:00');
    notifyKit.advanceTimeTo('2027-03-28T23:00+02:00');

    expect(notifyKit.state.deliveryTimes).toEqual([
      '2027-03-27T19:00:00.000Z',
      '2027-03-28T18:00:00.000Z',
    ]);
  });

  test('keeps 20:00 when daylight saving ends after a cancelled day', async () => {
    const { notifier, notifyKit } = setUpNotifier(platform, '2026-10-24T12:00+02:00');

    await notifier.cancelTodayReminder('20:00');
    notifyKit.advanceTimeTo('2026-10-25T23:00+01:00');

    expect(notifyKit.state.deliveryTimes).toEqual(['2026-10-25T19:00:00.000Z']);
  });

  test('scheduling again follows a change of time zone', async () => {
    const { notifier, notifyKit, clock } = setUpNotifier(platform);
    await notifier.scheduleDailyReminder('20:00');

    clock.setTimeZone('America/New_York');
    await notifier.scheduleDailyReminder('20:00');
    notifyKit.advanceTimeTo('2027-03-01T23:00-05:00');

    expect(notifyKit.state.deliveryTimes).toEqual(['2027-03-02T01:00:00.000Z']);
  });

  test('cancelling all reminders overrides a schedule call that is still running', async () => {
    const { notifier, notifyKit } = setUpNotifier(platform);

    await Promise.all([notifier.scheduleDailyReminder('20:00'), notifier.cancelAllReminders()]);
    notifyKit.advanceTimeTo('2027-03-02T23:00+01:00');

    expect(notifyKit.state.deliveryTimes).toEqual([]);
  });
});

describe('at 20:10, with an inexact alarm for 20:00 that Android fires at 20:40', () => {
  async function setUpOverdueReminder() {
    const { notifier, notifyKit } = setUpNotifier('android');
    notifyKit.state.alarmDelayMinutes = 40;
    await notifier.scheduleDailyReminder('20:00');
    notifyKit.advanceTimeTo('2027-03-01T20:10+01:00');
    return { notifier, notifyKit };
  }

  test('scheduling again keeps the overdue reminder', async () => {
    const { notifier, notifyKit } = await setUpOverdueReminder();

    await notifier.scheduleDailyReminder('20:00');
    notifyKit.advanceTimeTo('2027-03-02T23:00+01:00');

    expect(notifyKit.state.deliveryTimes).toEqual([
      '2027-03-01T19:40:00.000Z',
      '2027-03-02T19:40:00.000Z',
    ]);
  });

  test("cancelling today's reminder removes the overdue one", async () => {
    const { notifier, notifyKit } = await setUpOverdueReminder();

    await notifier.cancelTodayReminder('20:00');
    notifyKit.advanceTimeTo('2027-03-02T23:00+01:00');

    expect(notifyKit.state.deliveryTimes).toEqual(['2027-03-02T19:40:00.000Z']);
  });

  test('a new time replaces the overdue reminder', async () => {
    const { notifier, notifyKit } = await setUpOverdueReminder();

    await notifier.scheduleDailyReminder('19:00');
    notifyKit.advanceTimeTo('2027-03-02T23:00+01:00');

    expect(notifyKit.state.deliveryTimes).toEqual(['2027-03-02T18:40:00.000Z']);
  });

  test('scheduling again after two hours replaces an alarm lost to a force stop', async () => {
    const { notifier, notifyKit } = await setUpOverdueReminder();
    notifyKit.forceStopApp();
    notifyKit.advanceTimeTo('2027-03-01T22:01+01:00');

    await notifier.scheduleDailyReminder('20:00');
    notifyKit.advanceTimeTo('2027-03-02T23:00+01:00');

    expect(notifyKit.state.deliveryTimes).toEqual(['2027-03-02T19:40:00.000Z']);
  });
});

describe('permission', () => {
  test.each([
    ['ios', 'NOT_DETERMINED', 'undetermined'],
    ['ios', 'PROVISIONAL', 'granted'],
    ['android', 'NOT_DETERMINED', 'denied'],
  ])('on %s reports %s as %s', async (platform, statusName, expected) => {
    const { notifier, notifyKit } = setUpNotifier(platform);
    notifyKit.state.authorizationStatus = AuthorizationStatus[statusName];

    expect(await notifier.getPermissionStatus()).toBe(expected);
  });

  test.each([
    ['AUTHORIZED', 'granted'],
    ['DENIED', 'denied'],
  ])('resolves a prompt that ends in %s as %s', async (statusName, expected) => {
    const { notifier, notifyKit } = setUpNotifier('ios');
    notifyKit.state.promptResult = AuthorizationStatus[statusName];

    expect(await notifier.requestPermission()).toBe(expected);
  });

  test("is denied when the user has blocked the reminder's channel", async () => {
    const { notifier, notifyKit } = setUpNotifier('android');
    await notifier.requestPermission();
    await notifier.scheduleDailyReminder('20:00');

    notifyKit.state.isChannelBlocked = true;

    expect(await notifier.getPermissionStatus()).toBe('denied');
  });

  test.each([
    ['ENABLED', true],
    ['DISABLED', false],
  ])('reports the exact alarm setting %s as %s', async (settingName, expected) => {
    const { notifier, notifyKit } = setUpNotifier('android');
    notifyKit.state.alarmSetting = AndroidNotificationSetting[settingName];

    expect(await notifier.isExactAlarmAllowed()).toBe(expected);
  });
});

describe('press listener', () => {
  function setUpListener() {
    const { notifier, notifyKit } = setUpNotifier('android');
    const listener = jest.fn();
    return { notifyKit, listener, unsubscribe: notifier.subscribeToReminderPress(listener) };
  }

  test.each(['foreground', 'background'])('is called for a press in the %s', appState => {
    const { notifyKit, listener } = setUpListener();

    notifyKit.emitEvent(appState, EventType.PRESS);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is not called for a delivery', () => {
    const { notifyKit, listener } = setUpListener();

    notifyKit.emitEvent('foreground', EventType.DELIVERED);

    expect(listener).not.toHaveBeenCalled();
  });

  test('is not called after it has unsubscribed', () => {
    const { notifyKit, listener, unsubscribe } = setUpListener();

    unsubscribe();
    notifyKit.emitEvent('foreground', EventType.PRESS);

    expect(listener).not.toHaveBeenCalled();
  });
});
