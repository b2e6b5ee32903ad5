import range from 'lodash/range';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import { addDays, type LocalDate } from './localDate';
import type { DebtEntry } from './model';

const MAX_INTERVAL_COUNT = 90;

function getBalanceAfter(entries: DebtEntry[], date: LocalDate): number {
  const entryCount = sortedLastIndexBy<{ date: LocalDate }>(entries, { date }, entry => entry.date);
  return entries[entryCount - 1]?.balanceAfter ?? 0;
}

/**
 * Returns evenly spaced balances from before the last `dayCount` days to the end of `endDate`.
 * A long period is sampled, so the cost does not grow with `dayCount`.
 */
export function sampleBalances(
  entries: DebtEntry[],
  endDate: LocalDate,
  dayCount: number,
): number[] {
  const intervalCount = Math.min(dayCount, MAX_INTERVAL_COUNT);
  return range(-intervalCount, 1).map(index => {
    const dayOffset = Math.round((index * dayCount) / intervalCount);
    return getBalanceAfter(entries, addDays(endDate, dayOffset));
  });
}
