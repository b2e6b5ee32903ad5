import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { TimePickerProps } from '../../services/nativeViews';
import { PICKER_TIME_ZONE, toLocalTime, toPickerDate } from './pickerDate';

/** Opens once per mount. The library's own component resets the dialog when a callback changes. */
export function TimePickerDialog({ time, onChange, onDismiss }: TimePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) => onChange(toLocalTime(date)));
  const reportDismissal = useEffectEvent(() => onDismiss?.());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      timeZoneName: PICKER_TIME_ZONE,
      value: toPickerDate(time),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => reportDismissal(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}
