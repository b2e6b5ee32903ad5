import type { LocalTime } from '../domain/localDate';
import type { PermissionStatus } from './PermissionStatus';

export interface Notifier {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Replaces the schedule with a daily reminder that starts at the next occurrence of `time`. */
  scheduleDailyReminder(time: LocalTime): Promise<void>;
  /** Replaces the schedule with a daily reminder that starts tomorrow at `time`. */
  cancelTodayReminder(time: LocalTime): Promise<void>;
  cancelAllReminders(): Promise<void>;
  /** Resolves false when Android may deliver the reminder up to an hour late. */
  isExactAlarmAllowed(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Returns the function that unsubscribes `listener`. */
  subscribeToReminderPress(listener: () => void): () => void;
}
