import pTimeout from 'p-timeout';
import type { ActionContext } from './ActionContext';

const NOTIFIER_TIMEOUT_MS = 5000;

async function scheduleReminder(context: ActionContext): Promise<void> {
  const { notifier } = context.services;
  const [notificationStatus, isExactAlarmAllowed] = await Promise.all([
    notifier.getPermissionStatus(),
    notifier.isExactAlarmAllowed(),
  ]);
  context.permissionStore.setState({ notificationStatus, isExactAlarmAllowed });

  const { reminderEnabled, reminderTime } = context.settingsStore.getState().settings;
  if (!reminderEnabled || notificationStatus !== 'granted') {
    await notifier.cancelAllReminders();
  } else if (context.stepStore.getState().stepData.todayRecord.met) {
    await notifier.cancelTodayReminder(reminderTime);
  } else {
    await notifier.scheduleDailyReminder(reminderTime);
  }
}

/** Reports its own failure, because the change that led here is already saved. */
export async function syncReminder(context: ActionContext): Promise<void> {
  try {
    await pTimeout(scheduleReminder(context), { milliseconds: NOTIFIER_TIMEOUT_MS });
  } catch {
    context.toastStore.getState().showToast('reminderFailed');
  }
}
