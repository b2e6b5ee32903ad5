import range from 'lodash/range';
import type { Seed, SeedDay } from '../../test/seedStorage';

/** Returns pseudorandom daily counts that are the same on every run. */
export function generateDays(dayCount: number, minSteps: number, maxSteps: number): number[] {
  return range(1, dayCount + 1).map(dayNumber => {
    const fraction = Math.abs(Math.sin(dayNumber) * 10_000) % 1;
    return minSteps + Math.round(fraction * (maxSteps - minSteps));
  });
}

export function generateMetDays(dayCount: number): number[] {
  return generateDays(dayCount, 6100, 10_400);
}

export function toManualDays(dailySteps: number[]): SeedDay[] {
  return dailySteps.map(steps => ({ steps, source: 'manual' }));
}

/** The history on the design boards: debt 12,480 and a streak of 4. */
export const BOARD_SEED = {
  pastDays: [
    ...generateDays(47, 3200, 9100),
    4105,
    ...generateMetDays(10),
    ...[4520, 3340, 6410, 2485, 2130, 4835, 6900, 2100, 3600, 6300, 7800, 6650, 8450],
  ],
  todaySteps: 3840,
} satisfies Partial<Seed>;

/** Debt 61,250. The sensor counted until Sunday, and the later days are manual entries. */
export const MANUAL_SEED = {
  pastDays: [
    ...[2210, 1480, 2050, 920, 2640, 1790, 2310, 1150, 2480, 1930, 2650],
    ...[1460, 3020],
    ...toManualDays([900, 4300, 6840, 2620]),
  ],
  settings: { stepSource: 'manual' },
} satisfies Partial<Seed>;
