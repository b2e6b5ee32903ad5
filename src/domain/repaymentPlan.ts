import { getDebtLevel } from './mascot';

const MAX_PLAN_DAYS = 90;

export interface RepaymentPlan {
  /** 0, or the highest balance of the next lighter mascot stage when 0 is too far away. */
  targetBalance: number;
  dayCount: number;
}

export function planRepayment(balance: number, dailySurplus: number): RepaymentPlan {
  const isZeroInReach = balance <= dailySurplus * MAX_PLAN_DAYS;
  const targetBalance = isZeroInReach ? 0 : getDebtLevel(balance).minBalance - 1;
  return { targetBalance, dayCount: Math.ceil((balance - targetBalance) / dailySurplus) };
}
