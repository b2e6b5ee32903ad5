import { type LocalDate, type TimeZone, toEpochMs } from './localDate';
import type { DayInput } from './model';

const MAX_PLAUSIBLE_STEPS = 200_000;

export interface ReadingContext {
  today: LocalDate;
  lastFinalizedDate: LocalDate;
  coverageStartDate: LocalDate;
  timeZone: TimeZone;
}

function getDateOffsetMinutes(date: LocalDate, timeZone: TimeZone): number {
  return timeZone.getUtcOffsetMinutes(toEpochMs(date, '12:00', timeZone));
}

/** In another time zone a finalized day has other boundaries, and some steps would count twice. */
export function shouldReadDay(day: DayInput, context: ReadingContext): boolean {
  if (day.date >= context.today) {
    return day.date === context.today;
  }
  const isFinalizedSensorDay = day.date <= context.lastFinalizedDate && day.source === 'sensor';
  const hasOffsetChanged =
    day.utcOffsetMinutes !== null &&
    day.utcOffsetMinutes !== getDateOffsetMinutes(day.date, context.timeZone);
  return !(isFinalizedSensorDay && hasOffsetChanged);
}

function isUsableReading(reading: number | null): reading is number {
  return (
    reading !== null && Number.isInteger(reading) && reading > 0 && reading <= MAX_PLAUSIBLE_STEPS
  );
}

export function applyReading(
  day: DayInput,
  reading: number | null,
  context: ReadingContext,
): DayInput {
  if (!isUsableReading(reading)) {
    return day;
  }
  const isCovered = day.date >= context.coverageStartDate;
  const shouldReplace = reading > day.steps || (day.source === 'manual' && isCovered);
  return {
    ...day,
    steps: shouldReplace ? reading : day.steps,
    source: shouldReplace ? 'sensor' : day.source,
    hasSensorRecord: day.hasSensorRecord || (isCovered && day.date < context.today),
    utcOffsetMinutes: getDateOffsetMinutes(day.date, context.timeZone),
  };
}
