import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import type { TimePickerProps } from '../../services/nativeViews';
import { PICKER_TIME_ZONE, toLocalTime, toPickerDate } from './pickerDate';

export function InlineTimePicker({
  time,
  accessibilityLabel,
  onChange,
}: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      timeZoneName={PICKER_TIME_ZONE}
      value={toPickerDate(time)}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(toLocalTime(date))}
    />
  );
}
