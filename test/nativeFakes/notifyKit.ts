import {
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  type Notification,
  RepeatFrequency,
  type TimestampTrigger,
} from 'react-native-notify-kit';
import type { SettableClock } from '../../dev/standIns/settableClock';

interface TriggerRecord {
  notification: Notification;
  trigger: TimestampTrigger;
  /** When the next delivery is due; null when the system holds no alarm. */
  alarmEpochMs: number | null;
}

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** react-native-notify-kit and the system's scheduler. Tests change the device through `state`. */
export function createFakeNotifyKit(clock: SettableClock, platform: string) {
  const state = {
    authorizationStatus: AuthorizationStatus.NOT_DETERMINED,
    promptResult: AuthorizationStatus.AUTHORIZED,
    alarmSetting: AndroidNotificationSetting.ENABLED,
    isChannelBlocked: false,
    /** How late an inexact alarm fires. */
    alarmDelayMinutes: 0,
    /** The ISO instant of each delivery so far. */
    deliveryTimes: [] as string[],
    displayedNotifications: [] as Notification[],
  };
  const channelIds = new Set<string | undefined>();
  const records = new Map<string | undefined, TriggerRecord>();
  const observers: Record<string, (event: Event) => void> = {};

  /** Both platforms repeat by calendar day in the device's time zone, not by 24 hours. */
  function addCalendarDay(epochMs: number) {
    const offsetChange =
      clock.getUtcOffsetMinutes(epochMs + DAY_MS) - clock.getUtcOffsetMinutes(epochMs);
    return epochMs + DAY_MS - offsetChange * MINUTE_MS;
  }

  function removeDisplayedNotification(id: string | undefined) {
    state.displayedNotifications = state.displayedNotifications.filter(item => item.id !== id);
  }

  function deliverUntil(record: TriggerRecord, endEpochMs: number) {
    const delayMs = state.alarmDelayMinutes * MINUTE_MS;
    while (record.alarmEpochMs !== null && record.alarmEpochMs + delayMs <= endEpochMs) {
      state.deliveryTimes.push(new Date(record.alarmEpochMs + delayMs).toISOString());
      removeDisplayedNotification(record.notification.id);
      state.displayedNotifications.push(record.notification);
      const isDaily = record.trigger.repeatFrequency === RepeatFrequency.DAILY;
      record.alarmEpochMs = isDaily ? addCalendarDay(record.alarmEpochMs) : null;
      // Only Android stores the next occurrence in the trigger.
      if (platform === 'android' && record.alarmEpochMs !== null) {
        record.trigger = { ...record.trigger, timestamp: record.alarmEpochMs };
      }
    }
  }

  return {
    state,

    /** Sets the clock and delivers every notification that is due by then. */
    advanceTimeTo(isoInstant: string) {
      records.forEach(record => deliverUntil(record, Date.parse(isoInstant)));
      clock.setTime(isoInstant);
    },

    /** Android cancels the app's alarms, and the library keeps its stored triggers. */
    forceStopApp() {
      records.forEach(record => (record.alarmEpochMs = null));
    },

    emitEvent: (appState: 'foreground' | 'background', type: Event['type']) =>
      observers[appState]({ type, detail: {} }),

    onForegroundEvent: (observer: (event: Event) => void) => (observers.foreground = observer),
    onBackgroundEvent: (observer: (event: Event) => void) => (observers.background = observer),
    openAlarmPermissionSettings: jest.fn(),
    isChannelBlocked: async (id: string) => channelIds.has(id) && state.isChannelBlocked,
    createChannel: async ({ id }: { id: string }) => channelIds.add(id),
    cancelDisplayedNotification: async (id: string) => removeDisplayedNotification(id),

    getNotificationSettings: async () => ({
      authorizationStatus: state.authorizationStatus,
      android: { alarm: state.alarmSetting },
    }),

    getTriggerNotifications: async () =>
      [...records.values()].map(({ notification, trigger }) => ({ notification, trigger })),

    async requestPermission() {
      state.authorizationStatus = state.promptResult;
    },

    async createTriggerNotification(notification: Notification, trigger: TimestampTrigger) {
      if (trigger.timestamp <= clock.getEpochMs()) {
        throw new Error(`timestamp ${trigger.timestamp} is not in the future`);
      }
      if (platform === 'android' && !channelIds.has(notification.android?.channelId)) {
        throw new Error(`channel "${notification.android?.channelId}" does not exist`);
      }
      records.set(notification.id, { notification, trigger, alarmEpochMs: trigger.timestamp });
    },

    async cancelNotification(id: string) {
      records.delete(id);
      removeDisplayedNotification(id);
    },
  };
}
