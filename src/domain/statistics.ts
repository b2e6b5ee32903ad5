import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import { findDay, hasStepCount } from './dayRecords';
import { divideRounded } from './estimates';
import { addDays, listDates, type LocalDate } from './localDate';
import type { DayRecord, StepData } from './model';
import { getCurrentStreak } from './streak';

export interface LifetimeStatistics {
  totalSteps: number;
  longestStreak: number;
  /** A percentage with one decimal; null when no day is finalized. */
  achievementRate: number | null;
  balance: number;
}

export interface PeriodDay {
  date: LocalDate;
  /** Null before onboarding. */
  record: DayRecord | null;
}

export interface PeriodSummary {
  averageSteps: number;
  bestDay: DayRecord;
}

export function calculateLifetimeStatistics(stepData: StepData): LifetimeStatistics {
  const { history, todayRecord } = stepData;
  const pastRecords = history.dayRecords.filter(record => record.date < todayRecord.date);
  const finalizedRecords = pastRecords.filter(record => record.finalized);
  const metCount = finalizedRecords.filter(record => record.met).length;
  return {
    totalSteps: sumBy(pastRecords, record => record.steps) + todayRecord.steps,
    longestStreak: getCurrentStreak(stepData).longest,
    achievementRate:
      finalizedRecords.length === 0
        ? null
        : divideRounded(metCount * 1000, finalizedRecords.length) / 10,
    balance: history.debtLedger.balance,
  };
}

/** Returns the `dayCount` days that end on `endDate`, oldest first. */
export function listPeriodDays(
  stepData: StepData,
  endDate: LocalDate,
  dayCount: number,
): PeriodDay[] {
  const dates = listDates(addDays(endDate, 1 - dayCount), endDate);
  return dates.map(date => ({ date, record: findDay(stepData, date) }));
}

/** Summarizes the days that have a step count. Returns null when there are none. */
export function summarizePeriod(days: PeriodDay[]): PeriodSummary | null {
  const records = days.flatMap(day => day.record ?? []).filter(hasStepCount);
  const bestDay = maxBy(records, record => record.steps);
  if (bestDay === undefined) {
    return null;
  }
  const totalSteps = sumBy(records, record => record.steps);
  return { averageSteps: divideRounded(totalSteps, records.length), bestDay };
}
