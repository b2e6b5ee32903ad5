import { type LocalDate, type TimeZone, toLocalDate } from '../domain/localDate';

export interface Clock extends TimeZone {
  getEpochMs(): number;
}

export function getToday(clock: Clock): LocalDate {
  return toLocalDate(clock.getEpochMs(), clock);
}

export function getIsoTimestamp(clock: Clock): string {
  return new Date(clock.getEpochMs()).toISOString();
}
