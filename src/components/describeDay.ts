import type { TFunction } from 'i18next';
import { getDayStatus } from '../domain/dayRecords';
import type { DayRecord } from '../domain/model';
import { formatDate } from '../i18n/format';

/** Returns the sentence that a screen reader speaks for a day's mark or bar. */
export function describeDay(t: TFunction, record: DayRecord): string {
  return t(`common.dayDescription.${getDayStatus(record)}`, {
    date: formatDate(record.date, 'long'),
    steps: record.steps,
    quota: record.quota,
  });
}
