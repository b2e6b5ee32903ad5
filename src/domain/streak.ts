import findLast from 'lodash/findLast';
import { addDays } from './localDate';
import type { DayRecord, StepData, Streak } from './model';

export type BadgeTier = 'bronze' | 'silver' | 'gold' | 'rainbow';

export interface Milestone {
  tier: BadgeTier;
  dayCount: number;
}

export const MILESTONES: Milestone[] = [
  { tier: 'bronze', dayCount: 3 },
  { tier: 'silver', dayCount: 7 },
  { tier: 'gold', dayCount: 14 },
  { tier: 'rainbow', dayCount: 30 },
];

export const EMPTY_STREAK: Streak = { current: 0, longest: 0, lastMetDate: null };

/**
 * Returns `streak` after the day in `record`. An unfinalized day never breaks a streak: if it is
 * unmet, the streak keeps its length until that day is finalized.
 */
export function advanceStreak(streak: Streak, record: DayRecord): Streak {
  if (!record.met) {
    return record.finalized
      ? { current: 0, longest: streak.longest, lastMetDate: streak.lastMetDate }
      : streak;
  }
  const isAfterUndecidedDay =
    !record.finalized && streak.current > 0 && streak.lastMetDate !== addDays(record.date, -1);
  if (isAfterUndecidedDay) {
    return streak;
  }
  const current = streak.current + 1;
  return { current, longest: Math.max(streak.longest, current), lastMetDate: record.date };
}

export function getCurrentStreak({ history, todayRecord }: StepData): Streak {
  return advanceStreak(history.streakState, todayRecord);
}

/** Returns the highest milestone that a streak of `dayCount` days has reached. */
export function getReachedMilestone(dayCount: number): Milestone | null {
  return findLast(MILESTONES, milestone => dayCount >= milestone.dayCount) ?? null;
}

export function getNextMilestone(dayCount: number): Milestone | null {
  return MILESTONES.find(milestone => dayCount < milestone.dayCount) ?? null;
}

/** Returns the milestone that today's met quota completed. */
export function getTodayMilestone(stepData: StepData): Milestone | null {
  const { current, lastMetDate } = getCurrentStreak(stepData);
  if (lastMetDate !== stepData.todayRecord.date) {
    return null;
  }
  return MILESTONES.find(milestone => milestone.dayCount === current) ?? null;
}

export function getUncelebratedMilestone(stepData: StepData): Milestone | null {
  const { lastCelebratedDate } = stepData.history.streakState;
  return lastCelebratedDate === stepData.todayRecord.date ? null : getTodayMilestone(stepData);
}

export function markCelebrated({ history, todayRecord }: StepData, milestone: Milestone): StepData {
  const streakState = {
    ...history.streakState,
    lastCelebratedMilestone: milestone.dayCount,
    lastCelebratedDate: todayRecord.date,
  };
  return { history: { ...history, streakState }, todayRecord };
}
