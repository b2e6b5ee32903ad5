import range from 'lodash/range';
import type { ReactElement } from 'react';
import type { TimePickerProps } from '../../../src/services/nativeViews';
import { PickerWheel } from './PickerWheel';

function padNumber(value: number): string {
  return `${value}`.padStart(2, '0');
}

const HOUR_OPTIONS = range(12).map(hour => `${hour || 12}`);
const MINUTE_OPTIONS = range(60).map(padNumber);
const PERIOD_OPTIONS = ['AM', 'PM'];

/** Imitates the inline wheels of iOS. */
export function TimePicker({ time, accessibilityLabel, onChange }: TimePickerProps): ReactElement {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  const periodIndex = Math.floor(hour / 12);

  function changeTime(newHour: number, newMinute: number): void {
    onChange(`${padNumber(newHour)}:${padNumber(newMinute)}`);
  }

  return (
    <div className="time-picker" role="group" aria-label={accessibilityLabel}>
      <PickerWheel
        label="Hour"
        options={HOUR_OPTIONS}
        selectedIndex={hour % 12}
        onSelect={index => changeTime(periodIndex * 12 + index, minute)}
      />
      <PickerWheel
        label="Minute"
        options={MINUTE_OPTIONS}
        selectedIndex={minute}
        onSelect={index => changeTime(hour, index)}
      />
      <PickerWheel
        label="AM or PM"
        options={PERIOD_OPTIONS}
        selectedIndex={periodIndex}
        onSelect={index => changeTime(index * 12 + (hour % 12), minute)}
      />
    </div>
  );
}
