import type { Clock } from '../../src/services/Clock';

export interface SettableClock extends Clock {
  /** The clock keeps running from `isoInstant`. */
  setTime(isoInstant: string): void;
  setTimeZone(ianaName: string): void;
}

function createOffsetFormat(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
}

function calculateSkewMs(isoInstant: string): number {
  const epochMs = Date.parse(isoInstant);
  if (Number.isNaN(epochMs)) {
    throw new RangeError(`time must be an ISO 8601 instant, received "${isoInstant}"`);
  }
  return epochMs - Date.now();
}

export function createSettableClock(options: { time: string; timeZone: string }): SettableClock {
  let skewMs = calculateSkewMs(options.time);
  let offsetFormat = createOffsetFormat(options.timeZone);

  return {
    getEpochMs: () => Date.now() + skewMs,
    getUtcOffsetMinutes(epochMs) {
      const [, sign, hours = 0, minutes = 0] =
        /GMT([+-])(\d\d):(\d\d)/.exec(offsetFormat.format(epochMs)) ?? [];
      return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
    },
    setTime(isoInstant) {
      skewMs = calculateSkewMs(isoInstant);
    },
    setTimeZone(ianaName) {
      offsetFormat = createOffsetFormat(ianaName);
    },
  };
}
