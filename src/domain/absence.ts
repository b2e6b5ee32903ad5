import sumBy from 'lodash/sumBy';
import { type DayStatus, getDayStatus, listDayRecords } from './dayRecords';
import type { LocalDate } from './localDate';
import type { DayRecord, StepData } from './model';

export const MIN_ABSENCE_DAYS = 3;

export interface AbsenceSummary {
  dayCount: number;
  metDayCount: number;
  missedDayCount: number;
  noDataDayCount: number;
  addedSteps: number;
  walkbackSteps: number;
}

function countDays(records: DayRecord[], status: DayStatus): number {
  return records.filter(record => getDayStatus(record) === status).length;
}

/** Summarizes the days finalized from `lastForegroundDate` on. Returns null for a short absence. */
export function summarizeAbsence(
  stepData: StepData,
  lastForegroundDate: LocalDate,
): AbsenceSummary | null {
  const records = listDayRecords(stepData, lastForegroundDate, stepData.history.lastFinalizedDate);
  if (records.length < MIN_ABSENCE_DAYS) {
    return null;
  }
  return {
    dayCount: records.length,
    metDayCount: countDays(records, 'met'),
    missedDayCount: countDays(records, 'missed'),
    noDataDayCount: countDays(records, 'noData'),
    addedSteps: sumBy(records, record => record.shortfall),
    walkbackSteps: sumBy(records, record => record.surplusApplied),
  };
}
