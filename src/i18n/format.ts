import memoize from 'lodash/memoize';

const LOCALE = 'en-US';

const DATE_STYLES = {
  long: { weekday: 'long', month: 'short', day: 'numeric' },
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  short: { month: 'short', day: 'numeric' },
  shortWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'short' },
  dayOfMonth: { day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const numberFormat = new Intl.NumberFormat(LOCALE);

// The values are wall-clock values already, so formatting them in UTC leaves them unchanged.
const getDateFormat = memoize(
  (style: DateStyle) => new Intl.DateTimeFormat(LOCALE, { ...DATE_STYLES[style], timeZone: 'UTC' }),
);

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** `date` is `YYYY-MM-DD`. */
export function formatDate(date: string, style: DateStyle): string {
  return getDateFormat(style).format(new Date(`${date}T00:00:00Z`));
}

/** `time` is `HH:mm`. The device's locale selects the 12-hour or the 24-hour clock. */
export function formatTime(time: string): string {
  const options = { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' } as const;
  return new Intl.DateTimeFormat(undefined, options).format(new Date(`2000-01-01T${time}:00Z`));
}
