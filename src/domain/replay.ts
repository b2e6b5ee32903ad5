import { addDays, type LocalDate } from './localDate';
import type {
  CelebrationState,
  DayInput,
  DayRecord,
  DebtEntry,
  DebtEntryKind,
  StepHistory,
} from './model';
import { advanceStreak, EMPTY_STREAK } from './streak';

export interface ReplayInput {
  /** Oldest first, with no gaps. */
  days: DayInput[];
  /** Oldest first. */
  resetDates: LocalDate[];
  lastFinalizedDate: LocalDate;
  today: LocalDate;
  celebrationState: CelebrationState;
  updatedAt: string;
}

/** Returns the steps that the surplus of `day` removes from `balance`. The rest is discarded. */
export function calculateWalkback(balance: number, day: Pick<DayInput, 'steps' | 'quota'>): number {
  return Math.min(balance, Math.max(0, day.steps - day.quota));
}

/** Returns `day` itself if it is an up-to-date record, so that memoized views of it do not render. */
function replayDay(day: DayInput | DayRecord, finalized: boolean, balance: number): DayRecord {
  const met = day.steps >= day.quota;
  const shortfall = finalized && !met ? day.quota - day.steps : 0;
  const surplusApplied = finalized && met ? calculateWalkback(balance, day) : 0;
  const isUpToDate =
    'finalized' in day &&
    day.finalized === finalized &&
    day.met === met &&
    day.shortfall === shortfall &&
    day.surplusApplied === surplusApplied;
  if (isUpToDate) {
    return day;
  }
  return {
    date: day.date,
    steps: day.steps,
    quota: day.quota,
    source: day.source,
    hasSensorRecord: day.hasSensorRecord,
    utcOffsetMinutes: day.utcOffsetMinutes,
    met,
    shortfall,
    surplusApplied,
    finalized,
  };
}

/** Today does not affect the debt, so its record needs no replay of earlier days. */
export function replayToday(day: DayInput): DayRecord {
  return replayDay(day, false, 0);
}

/** Computes every derived field of the history from its inputs, oldest day first. */
export function replayHistory(input: ReplayInput): StepHistory {
  const { days, resetDates, lastFinalizedDate, today, celebrationState, updatedAt } = input;
  const debtEntries: DebtEntry[] = [];
  const remainingResetDates = [...resetDates];
  let balance = 0;
  let streak = EMPTY_STREAK;

  function addEntry(date: LocalDate, kind: DebtEntryKind, balanceAfter: number): void {
    const amount = balanceAfter - balance;
    debtEntries.push({ id: `${date}:${kind}`, date, kind, amount, balanceAfter });
    balance = balanceAfter;
  }

  function applyResetsThrough(date: LocalDate): void {
    while (remainingResetDates[0] !== undefined && remainingResetDates[0] <= date) {
      addEntry(remainingResetDates[0], 'adReset', 0);
      remainingResetDates.shift();
    }
  }

  const dayRecords = days.map(day => {
    const isFinalized = day.date <= lastFinalizedDate;
    if (isFinalized) {
      applyResetsThrough(day.date);
    }
    const record = replayDay(day, isFinalized, balance);
    if (record.shortfall > 0) {
      addEntry(day.date, 'shortfall', balance + record.shortfall);
    }
    if (record.surplusApplied > 0) {
      addEntry(day.date, 'walkback', balance - record.surplusApplied);
    }
    if (day.date < today) {
      streak = advanceStreak(streak, record);
    }
    return record;
  });
  // Westward travel can move the date back by one day after a reset.
  applyResetsThrough(addDays(today, 1));

  return {
    dayRecords,
    resetDates,
    lastFinalizedDate,
    debtEntries,
    debtLedger: { balance, updatedAt },
    streakState: { ...celebrationState, ...streak },
  };
}
