import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { useTheme } from 'styled-components/native';
import { LinkRow, ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { formatTime } from '../../i18n/format';
import { Routes } from '../../routes';
import { useServices } from '../../services/ServicesContext';
import { useReminderSettings } from './useReminderSettings';

export function ReminderSection(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { navigate } = useNavigation();
  const { notifier, openSystemSettings } = useServices();
  const { isOn, reminderTime, isBlockedBySystem, isDeliveryInexact, setReminderEnabled } =
    useReminderSettings();

  const reminderSwitch = (
    <Switch
      // Unlike View, Switch does not translate `aria-label`.
      accessibilityLabel={t('settings.remindMe')}
      value={isOn}
      onValueChange={setReminderEnabled}
      trackColor={{ false: colors.unmetBar, true: colors.primary }}
      thumbColor={colors.white}
    />
  );

  return (
    <ListSection title={t('settings.reminderSection')}>
      <ListRow icon={Bell} title={t('settings.remindMe')} accessory={reminderSwitch} />
      {isBlockedBySystem && (
        <LinkRow
          icon={BellOff}
          tone="debt"
          title={t('settings.allowNotifications')}
          accessoryIcon={ExternalLink}
          onPress={openSystemSettings}
        />
      )}
      <LinkRow
        icon={Clock}
        title={t('settings.reminderTime')}
        value={formatTime(reminderTime)}
        onPress={() => navigate(Routes.reminderTimeEditor)}
      />
      {isDeliveryInexact && (
        <LinkRow
          icon={AlarmClock}
          title={t('settings.allowExactAlarms')}
          description={t('settings.exactAlarmHint')}
          accessoryIcon={ExternalLink}
          onPress={notifier.openExactAlarmSettings}
        />
      )}
    </ListSection>
  );
}
