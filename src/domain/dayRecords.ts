import sortedIndexBy from 'lodash/sortedIndexBy';
import { listDates, type LocalDate } from './localDate';
import type { DayInput, DayRecord, StepData } from './model';

/** `pending` is an unmet day that is not finalized: today, or a day that waits for a reading. */
export type DayStatus = 'met' | 'missed' | 'noData' | 'pending';

export function createEmptyDay(date: LocalDate, quota: number): DayInput {
  return {
    date,
    steps: 0,
    quota,
    source: 'sensor',
    hasSensorRecord: false,
    utcOffsetMinutes: null,
  };
}

function findInsertionIndex(sortedDays: { date: LocalDate }[], date: LocalDate): number {
  return sortedIndexBy(sortedDays, { date }, day => day.date);
}

export function findRecord(sortedRecords: DayRecord[], date: LocalDate): DayRecord | null {
  const record = sortedRecords[findInsertionIndex(sortedRecords, date)];
  return record?.date === date ? record : null;
}

export function findDay({ history, todayRecord }: StepData, date: LocalDate): DayRecord | null {
  return date === todayRecord.date ? todayRecord : findRecord(history.dayRecords, date);
}

/** Returns the records from `startDate` through `endDate`, oldest first. */
export function listDayRecords(
  stepData: StepData,
  startDate: LocalDate,
  endDate: LocalDate,
): DayRecord[] {
  return listDates(startDate, endDate).flatMap(date => findDay(stepData, date) ?? []);
}

/** Returns `sortedDays` with each of `newDays` inserted, or replacing the day of its date. */
export function mergeDays(sortedDays: DayInput[], newDays: DayInput[]): DayInput[] {
  const mergedDays = sortedDays.slice();
  for (const day of newDays) {
    const index = findInsertionIndex(mergedDays, day.date);
    const deleteCount = mergedDays[index]?.date === day.date ? 1 : 0;
    mergedDays.splice(index, deleteCount, day);
  }
  return mergedDays;
}

/** An entered 0 is data. A sensor's 0 is not, because an empty day and a missing day read the same. */
export function hasStepCount(day: DayInput): boolean {
  return day.steps > 0 || day.source === 'manual';
}

export function getDayStatus(record: DayRecord): DayStatus {
  if (record.met) {
    return 'met';
  }
  if (!record.finalized) {
    return 'pending';
  }
  return hasStepCount(record) ? 'missed' : 'noData';
}

/** Returns the onboarding date, which is the date of the first record. */
export function getStartDate({ history, todayRecord }: StepData): LocalDate {
  return (history.dayRecords[0] ?? todayRecord).date;
}

/** Returns false when travel or a corrected clock has moved today before the onboarding date. */
export function isTodayTracked(stepData: StepData): boolean {
  return stepData.todayRecord.date >= getStartDate(stepData);
}
