import pLimit from 'p-limit';
import { Platform } from 'react-native';
import {
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type ModuleWithStatics as NotifyKit,
  RepeatFrequency,
  TriggerType,
} from 'react-native-notify-kit';
import { addDays, type LocalTime, toEpochMs } from '../domain/localDate';
import { type Clock, getToday } from '../services/Clock';
import type { Notifier } from '../services/Notifier';
import type { PermissionStatus } from '../services/PermissionStatus';

export interface ReminderText {
  title: string;
  body: string;
  channelName: string;
}

const REMINDER_ID = 'daily-reminder';
const CHANNEL_ID = 'reminders';

// An inexact alarm fires up to an hour late. A trigger that is overdue by twice that has lost its
// alarm, as happens at a force stop, and must be created again.
const DELIVERY_TIMEOUT_MS = 2 * 60 * 60 * 1000;

/** Call at start-up, outside React, because it registers the library's background event handler. */
export function createNotifyKitNotifier(
  notifyKit: NotifyKit,
  clock: Clock,
  text: ReminderText,
): Notifier {
  // A schedule change is several native calls, and those of two changes must not interleave.
  const runSerially = pLimit(1);
  const pressListeners = new Set<() => void>();

  async function dispatchPress({ type }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      pressListeners.forEach(listener => listener());
    }
  }

  async function getPermissionStatus(): Promise<PermissionStatus> {
    const { authorizationStatus } = await notifyKit.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      // Android's settings offer the switch before the first prompt.
      return Platform.OS === 'ios' ? 'undetermined' : 'denied';
    }
    if (authorizationStatus === AuthorizationStatus.DENIED) {
      return 'denied';
    }
    return (await notifyKit.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
  }

  /** Replaces any existing trigger, because the notification id is constant. */
  async function createDailyTrigger(startEpochMs: number): Promise<void> {
    await notifyKit.createChannel({ id: CHANNEL_ID, name: text.channelName, sound: 'default' });
    await notifyKit.createTriggerNotification(
      {
        id: REMINDER_ID,
        title: text.title,
        body: text.body,
        android: { channelId: CHANNEL_ID, smallIcon: 'ic_notification' },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: startEpochMs,
        repeatFrequency: RepeatFrequency.DAILY,
      },
    );
  }

  function scheduleFromTomorrow(time: LocalTime): Promise<void> {
    return createDailyTrigger(toEpochMs(addDays(getToday(clock), 1), time, clock));
  }

  /**
   * Android advances a trigger's timestamp on delivery, so an unchanged one is still undelivered.
   * iOS never advances it, but there a matching trigger already holds the following days.
   */
  async function shouldKeepOverdueTrigger(dueEpochMs: number): Promise<boolean> {
    if (clock.getEpochMs() - dueEpochMs > DELIVERY_TIMEOUT_MS) {
      return false;
    }
    const notifications = await notifyKit.getTriggerNotifications();
    return notifications.some(
      ({ trigger }) => trigger.type === TriggerType.TIMESTAMP && trigger.timestamp === dueEpochMs,
    );
  }

  async function scheduleDailyReminder(time: LocalTime): Promise<void> {
    const dueEpochMs = toEpochMs(getToday(clock), time, clock);
    if (dueEpochMs > clock.getEpochMs()) {
      await createDailyTrigger(dueEpochMs);
    } else if (!(await shouldKeepOverdueTrigger(dueEpochMs))) {
      await scheduleFromTomorrow(time);
    }
  }

  async function cancelTodayReminder(time: LocalTime): Promise<void> {
    await scheduleFromTomorrow(time);
    await notifyKit.cancelDisplayedNotification(REMINDER_ID);
  }

  notifyKit.onForegroundEvent(dispatchPress);
  notifyKit.onBackgroundEvent(dispatchPress);

  return {
    getPermissionStatus,

    async requestPermission() {
      await notifyKit.requestPermission();
      return getPermissionStatus();
    },

    scheduleDailyReminder: time => runSerially(() => scheduleDailyReminder(time)),
    cancelTodayReminder: time => runSerially(() => cancelTodayReminder(time)),
    cancelAllReminders: () => runSerially(() => notifyKit.cancelNotification(REMINDER_ID)),

    async isExactAlarmAllowed() {
      const { android } = await notifyKit.getNotificationSettings();
      return android.alarm !== AndroidNotificationSetting.DISABLED;
    },

    openExactAlarmSettings: () => notifyKit.openAlarmPermissionSettings(),

    subscribeToReminderPress(listener) {
      pressListeners.add(listener);
      return () => {
        pressListeners.delete(listener);
      };
    },
  };
}
