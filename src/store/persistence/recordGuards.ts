import { LOCAL_DATE_PATTERN } from '../../domain/localDate';
import type { DayRecord, DebtEntry } from '../../domain/model';

// These guards run once per stored day at launch. zod object schemas allocate per field, which
// would make launch time grow with the length of the history.

type UncheckedFields<Value> = Partial<Record<keyof Value, unknown>>;

function isCount(value: unknown): boolean {
  return typeof value === 'number' && Number.isInteger(value) && value >= 0;
}

function isLocalDate(value: unknown): boolean {
  return typeof value === 'string' && LOCAL_DATE_PATTERN.test(value);
}

export function isDayRecord(value: unknown): value is DayRecord {
  const record: UncheckedFields<DayRecord> = value ?? {};
  return (
    isLocalDate(record.date) &&
    isCount(record.steps) &&
    isCount(record.quota) &&
    record.quota !== 0 &&
    (record.source === 'sensor' || record.source === 'manual') &&
    typeof record.hasSensorRecord === 'boolean' &&
    (record.utcOffsetMinutes === null || typeof record.utcOffsetMinutes === 'number') &&
    typeof record.met === 'boolean' &&
    isCount(record.shortfall) &&
    isCount(record.surplusApplied) &&
    typeof record.finalized === 'boolean'
  );
}

/** Lookups use binary search, and the replay would charge a repeated date twice. */
export function hasAscendingDates(records: DayRecord[]): boolean {
  return records.every((record, index) => record.date > (records[index - 1]?.date ?? ''));
}

export function isDebtEntry(value: unknown): value is DebtEntry {
  const entry: UncheckedFields<DebtEntry> = value ?? {};
  return (
    typeof entry.id === 'string' &&
    isLocalDate(entry.date) &&
    (entry.kind === 'shortfall' || entry.kind === 'walkback' || entry.kind === 'adReset') &&
    Number.isInteger(entry.amount) &&
    isCount(entry.balanceAfter)
  );
}
