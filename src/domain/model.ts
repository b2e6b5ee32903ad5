import type { Feedback } from './feedbackSchema';
import type { LocalDate, LocalTime } from './localDate';

export type StepSourceKind = 'sensor' | 'manual';

export interface Settings {
  dailyQuota: number;
  weightKg: number;
  reminderEnabled: boolean;
  reminderTime: LocalTime;
  stepSource: StepSourceKind;
  onboardedAt: string;
  /** Stored because `onboardedAt` falls on another date in another time zone. */
  onboardingDate: LocalDate;
}

/** The fields of a day that readings, entries and settings assign. */
export interface DayInput {
  date: LocalDate;
  steps: number;
  quota: number;
  /** `manual` only after the user has entered the count. */
  source: StepSourceKind;
  /** True once the sensor has reported the whole day, which closes it to manual entry. */
  hasSensorRecord: boolean;
  /** The UTC offset of `date` at the last usable reading; null before the first. */
  utcOffsetMinutes: number | null;
}

/** A day with the fields that the replay computes. */
export interface DayRecord extends DayInput {
  met: boolean;
  shortfall: number;
  surplusApplied: number;
  finalized: boolean;
}

export type DebtEntryKind = 'shortfall' | 'walkback' | 'adReset';

export interface DebtEntry {
  id: string;
  date: LocalDate;
  kind: DebtEntryKind;
  /** Positive for `shortfall`; negative for `walkback`; negative or 0 for `adReset`. */
  amount: number;
  balanceAfter: number;
}

export interface DebtLedger {
  balance: number;
  updatedAt: string;
}

export interface Streak {
  current: number;
  longest: number;
  lastMetDate: LocalDate | null;
}

export interface CelebrationState {
  lastCelebratedMilestone: number | null;
  lastCelebratedDate: LocalDate | null;
}

export type StreakState = Streak & CelebrationState;

export interface StepHistory {
  /** One record for each date from onboarding onwards, oldest first. */
  dayRecords: DayRecord[];
  /** The dates of ad resets, oldest first. */
  resetDates: LocalDate[];
  lastFinalizedDate: LocalDate;
  debtEntries: DebtEntry[];
  debtLedger: DebtLedger;
  /** Covers the days before today. `getCurrentStreak` adds today. */
  streakState: StreakState;
}

/** `todayRecord` supersedes the record of the same date in `history`, so a step rewrites no history. */
export interface StepData {
  history: StepHistory;
  todayRecord: DayRecord;
}

export type OutboxStatus = 'pending' | 'sent' | 'failed';

export interface OutboxItem extends Feedback {
  status: OutboxStatus;
}
