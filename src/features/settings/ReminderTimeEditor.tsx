import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { Sheet } from '../../components/Sheet';
import { useLeaveScreen } from '../../components/useLeaveScreen';
import { useSheet } from '../../components/useSheet';
import type { LocalTime } from '../../domain/localDate';
import { useServices } from '../../services/ServicesContext';
import { useActions, useSettingsStore } from '../../store/StoresContext';

interface EditorProps {
  title: string;
  savedTime: LocalTime;
  onSave(time: LocalTime): Promise<boolean>;
}

function TimeDialog({ title, savedTime, onSave }: EditorProps): ReactElement {
  const { TimePicker } = useServices();
  const leaveScreen = useLeaveScreen();

  function confirmTime(time: LocalTime): void {
    leaveScreen();
    onSave(time);
  }

  return (
    <TimePicker
      time={savedTime}
      accessibilityLabel={title}
      onChange={confirmTime}
      onDismiss={leaveScreen}
    />
  );
}

function TimeSheet({ title, savedTime, onSave }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const sheet = useSheet();
  const [time, setTime] = useState(savedTime);

  async function saveTime(): Promise<void> {
    if (await onSave(time)) {
      await sheet.closeSheet();
    }
  }

  return (
    <Sheet
      controller={sheet}
      title={title}
      footer={<Button label={t('common.save')} onPress={saveTime} />}
    >
      <TimePicker time={time} accessibilityLabel={title} onChange={setTime} />
      <Hint align="center">{t('settings.reminderTimeHint')}</Hint>
    </Sheet>
  );
}

export function ReminderTimeEditor(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const savedTime = useSettingsStore(state => state.settings.reminderTime);
  const Editor = Platform.OS === 'android' ? TimeDialog : TimeSheet;

  return (
    <Editor
      title={t('settings.reminderTimeTitle')}
      savedTime={savedTime}
      onSave={reminderTime => updateSettings({ reminderTime })}
    />
  );
}
