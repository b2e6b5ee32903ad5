import type { LocalTime } from '../../domain/localDate';
import { useActions, usePermissionStore, useSettingsStore } from '../../store/StoresContext';

interface ReminderSettings {
  /** True when the user wants the reminder and the system allows it. */
  isOn: boolean;
  reminderTime: LocalTime;
  isBlockedBySystem: boolean;
  isDeliveryInexact: boolean;
  setReminderEnabled(isEnabled: boolean): Promise<void>;
}

export function useReminderSettings(): ReminderSettings {
  const { updateSettings, requestNotificationPermission } = useActions();
  const { reminderEnabled, reminderTime } = useSettingsStore(state => state.settings);
  const notificationStatus = usePermissionStore(state => state.notificationStatus);
  const isExactAlarmAllowed = usePermissionStore(state => state.isExactAlarmAllowed);
  const isOn = reminderEnabled && notificationStatus === 'granted';

  async function setReminderEnabled(isEnabled: boolean): Promise<void> {
    const isSaved = await updateSettings({ reminderEnabled: isEnabled });
    if (isSaved && isEnabled && notificationStatus !== 'granted') {
      await requestNotificationPermission();
    }
  }

  return {
    isOn,
    reminderTime,
    isBlockedBySystem: notificationStatus === 'denied',
    isDeliveryInexact: isOn && !isExactAlarmAllowed,
    setReminderEnabled,
  };
}
