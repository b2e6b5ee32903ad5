import type { LocalTime } from '../../domain/localDate';

// The native picker exchanges instants. Fixing it to UTC makes the conversion independent of the
// time zone that Hermes has cached, and of daylight saving.
export const PICKER_TIME_ZONE = 'UTC';

export function toPickerDate(time: LocalTime): Date {
  return new Date(`2000-01-01T${time}:00Z`);
}

export function toLocalTime(pickerDate: Date): LocalTime {
  return pickerDate.toISOString().slice(11, 16);
}
