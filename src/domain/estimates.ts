import type { DayInput } from './model';

const STEPS_PER_MINUTE = 100;

/** Divides two non-negative integers and rounds half up, with no floating-point error. */
export function divideRounded(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

/** Returns `steps × weightKg × 0.0005` in kcal. */
export function estimateCalories(steps: number, weightKg: number): number {
  const weightHectograms = Math.round(weightKg * 10);
  return divideRounded(steps * weightHectograms, 20_000);
}

export function estimateWalkingMinutes(steps: number): number {
  return Math.ceil(steps / STEPS_PER_MINUTE);
}

export interface QuotaProgress {
  /** Floored and capped at 100, so 100 always means that the quota is met. */
  percent: number;
  remainingSteps: number;
  surplusSteps: number;
}

export function getQuotaProgress({
  steps,
  quota,
}: Pick<DayInput, 'steps' | 'quota'>): QuotaProgress {
  return {
    percent: Math.min(100, Math.floor((steps * 100) / quota)),
    remainingSteps: Math.max(0, quota - steps),
    surplusSteps: Math.max(0, steps - quota),
  };
}
