import {
  addDays,
  getLaterDate,
  type LocalDate,
  type LocalTime,
  toEpochMs,
} from '../../src/domain/localDate';
import { type Clock, getToday } from '../../src/services/Clock';
import type { Notifier } from '../../src/services/Notifier';
import type { PermissionStatus } from '../../src/services/PermissionStatus';

export interface NotifierCall {
  method: keyof Notifier;
  time?: LocalTime;
}

export interface FakeNotifier extends Notifier {
  /** The calls that prompt or change the schedule, oldest first. */
  calls: NotifierCall[];
  setPermissionStatus(status: PermissionStatus): void;
  setExactAlarmAllowed(isAllowed: boolean): void;
  /** Returns the ISO instant of the next reminder. */
  getNextReminderTime(): string | null;
  pressReminder(): void;
}

export function createFakeNotifier(clock: Clock): FakeNotifier {
  const calls: NotifierCall[] = [];
  const pressListeners = new Set<() => void>();
  let permissionStatus: PermissionStatus = 'granted';
  let isExactAlarmAllowed = true;
  let schedule: { startDate: LocalDate; time: LocalTime } | null = null;

  return {
    calls,
    getPermissionStatus: async () => permissionStatus,
    async requestPermission() {
      calls.push({ method: 'requestPermission' });
      permissionStatus = permissionStatus === 'undetermined' ? 'granted' : permissionStatus;
      return permissionStatus;
    },
    async scheduleDailyReminder(time) {
      calls.push({ method: 'scheduleDailyReminder', time });
      schedule = { startDate: getToday(clock), time };
    },
    async cancelTodayReminder(time) {
      calls.push({ method: 'cancelTodayReminder', time });
      schedule = { startDate: addDays(getToday(clock), 1), time };
    },
    async cancelAllReminders() {
      calls.push({ method: 'cancelAllReminders' });
      schedule = null;
    },
    isExactAlarmAllowed: async () => isExactAlarmAllowed,
    async openExactAlarmSettings() {
      calls.push({ method: 'openExactAlarmSettings' });
    },
    subscribeToReminderPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    setPermissionStatus(status) {
      permissionStatus = status;
    },
    setExactAlarmAllowed(isAllowed) {
      isExactAlarmAllowed = isAllowed;
    },
    getNextReminderTime() {
      if (schedule === null || permissionStatus !== 'granted') {
        return null;
      }
      const firstDate = getLaterDate(schedule.startDate, getToday(clock));
      const hasPassed = toEpochMs(firstDate, schedule.time, clock) <= clock.getEpochMs();
      const nextDate = hasPassed ? addDays(firstDate, 1) : firstDate;
      return new Date(toEpochMs(nextDate, schedule.time, clock)).toISOString();
    },
    pressReminder: () => pressListeners.forEach(listener => listener()),
  };
}
