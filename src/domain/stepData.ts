import isEqual from 'lodash/isEqual';
import { createEmptyDay, findDay, findRecord, getStartDate, mergeDays } from './dayRecords';
import { addDays, type LocalDate } from './localDate';
import type { DayInput, DayRecord, StepData, StepHistory } from './model';
import { replayHistory, replayToday } from './replay';

/** An omitted field keeps its value. */
export interface StepDataChange {
  /** When it moves to a date that has no record, `days` must hold that date. */
  today?: LocalDate;
  days?: DayInput[];
  lastFinalizedDate?: LocalDate;
  resetDates?: LocalDate[];
  updatedAt: string;
}

export function createStepData(today: LocalDate, quota: number, updatedAt: string): StepData {
  const firstDay = createEmptyDay(today, quota);
  const history = replayHistory({
    days: [firstDay],
    resetDates: [],
    lastFinalizedDate: addDays(today, -1),
    today,
    celebrationState: { lastCelebratedMilestone: null, lastCelebratedDate: null },
    updatedAt,
  });
  return { history, todayRecord: replayToday(firstDay) };
}

/** Keeps the `history` object, and skips the replay, when `change` affects today only. */
export function updateStepData(stepData: StepData, change: StepDataChange): StepData {
  const { history, todayRecord } = stepData;
  const {
    today = todayRecord.date,
    days = [],
    lastFinalizedDate = history.lastFinalizedDate,
    resetDates = history.resetDates,
    updatedAt,
  } = change;

  const todayInput = days.find(day => day.date === today) ?? findDay(stepData, today);
  if (todayInput === null) {
    throw new RangeError(`change.days must hold the new today, "${today}"`);
  }
  const isHistoryChanged =
    today !== todayRecord.date ||
    lastFinalizedDate !== history.lastFinalizedDate ||
    resetDates !== history.resetDates ||
    days.some(day => day.date !== today && !isEqual(day, findDay(stepData, day.date)));
  if (!isHistoryChanged) {
    return { history, todayRecord: replayToday(todayInput) };
  }

  const startDate = getStartDate(stepData);
  const trackedDays = [todayRecord, ...days].filter(day => day.date >= startDate);
  return {
    history: replayHistory({
      days: mergeDays(history.dayRecords, trackedDays),
      resetDates,
      lastFinalizedDate,
      today,
      celebrationState: history.streakState,
      updatedAt,
    }),
    todayRecord: replayToday(todayInput),
  };
}

export function recordReset(stepData: StepData, updatedAt: string): StepData {
  const uniqueDates = new Set([...stepData.history.resetDates, stepData.todayRecord.date]);
  return updateStepData(stepData, { resetDates: [...uniqueDates].sort(), updatedAt });
}

/**
 * Joins the two stored values. At a date change `history` is written first, so after a process kill
 * `todayRecord` can be an outdated copy of a finalized day. Returns null if `history` is empty.
 */
export function restoreStepData(
  history: StepHistory,
  todayRecord: DayRecord | null,
): StepData | null {
  if (todayRecord !== null && todayRecord.date > history.lastFinalizedDate) {
    return { history, todayRecord };
  }
  const fallbackRecord =
    findRecord(history.dayRecords, addDays(history.lastFinalizedDate, 1)) ?? history.dayRecords[0];
  return fallbackRecord === undefined ? null : { history, todayRecord: fallbackRecord };
}
