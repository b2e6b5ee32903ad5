import pTimeout from 'p-timeout';
import { getToday } from '../../services/Clock';
import type { ActionContext } from './ActionContext';

const NOTIFIER_TIMEOUT_MS = 5000;

async function scheduleReminder(context: ActionContext): Promise<void> {
  const { notifier, clock } = context.services;
  const [notificationStatus, isExactAlarmAllowed] = await Promise.all([
    notifier.getPermissionStatus(),
    notifier.isExactAlarmAllowed(),
  ]);
  context.permissionStore.setState({ notificationStatus, isExactAlarmAllowed });

  const { reminderEnabled, reminderTime } = context.settingsStore.getState().settings;
  // Midnight can pass between a reading and this point, which makes `todayRecord` yesterday's.
  const { todayRecord } = context.stepStore.getState().stepData;
  const isTodayMet = todayRecord.met && todayRecord.date === getToday(clock);
  if (!reminderEnabled || notificationStatus !== 'granted') {
    await notifier.cancelAllReminders();
  } else if (isTodayMet) {
    await notifier.cancelTodayReminder(reminderTime);
  } else {
    await notifier.scheduleDailyReminder(reminderTime);
  }
}

/** Reports the failure of `request` itself, because it must not fail the calling action. */
async function callNotifier(context: ActionContext, request: Promise<void>): Promise<void> {
  try {
    await pTimeout(request, { milliseconds: NOTIFIER_TIMEOUT_MS });
  } catch {
    context.toastStore.getState().showToast('reminderFailed');
  }
}

export function syncReminder(context: ActionContext): Promise<void> {
  return callNotifier(context, scheduleReminder(context));
}

export function cancelReminders(context: ActionContext): Promise<void> {
  return callNotifier(context, context.services.notifier.cancelAllReminders());
}
