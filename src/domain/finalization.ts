import { createEmptyDay, findDay, getStartDate } from './dayRecords';
import { addDays, getEarlierDate, getLaterDate, listDates, type LocalDate } from './localDate';
import type { DayInput, StepData } from './model';

/** The number of days before today that a reading or a manual entry can still correct. */
export const CORRECTABLE_DAY_COUNT = 6;

/**
 * Returns the days that a refresh can change, oldest first: the unfinalized days, the correctable
 * days and today. A date without a record gets an empty day with `quota`.
 *
 * Records after today are included only when `quota` differs from that of the last refresh. A clock
 * that is set back puts finalized days after today, and they must keep their snapshots.
 */
export function listRefreshDays(stepData: StepData, today: LocalDate, quota: number): DayInput[] {
  const { lastFinalizedDate, dayRecords } = stepData.history;
  const firstOpenDate = getEarlierDate(
    addDays(lastFinalizedDate, 1),
    addDays(today, -CORRECTABLE_DAY_COUNT),
  );
  const isQuotaChanged = quota !== stepData.todayRecord.quota;
  const trackedDates = listDates(
    getLaterDate(firstOpenDate, getStartDate(stepData)),
    isQuotaChanged ? getLaterDate(today, dayRecords.at(-1)?.date ?? today) : today,
  );
  const dates = trackedDates.includes(today) ? trackedDates : [today, ...trackedDates];

  return dates.map(date => {
    const day = findDay(stepData, date) ?? createEmptyDay(date, quota);
    return date < today ? day : { ...day, quota, hasSensorRecord: false };
  });
}

/** Returns yesterday, or the day before the first of `waitingDates`, which are oldest first. */
export function getLastFinalizableDate(today: LocalDate, waitingDates: LocalDate[]): LocalDate {
  return addDays(waitingDates[0] ?? today, -1);
}
