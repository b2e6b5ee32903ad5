import { getStartDate, listDayRecords } from './dayRecords';
import { CORRECTABLE_DAY_COUNT } from './finalization';
import { addDays, getLaterDate, type LocalDate } from './localDate';
import type { DayRecord, StepData, StepSourceKind } from './model';

export interface SensorState {
  stepSource: StepSourceKind;
  /** Null until the sensor has reported it. */
  coverageStartDate: LocalDate | null;
}

export interface EntryOption {
  record: DayRecord;
  isEditable: boolean;
}

/** Returns true when recording started today, so the sensor lacks today's earlier steps. */
export function isTodayPartlyRecorded(today: LocalDate, sensorState: SensorState): boolean {
  const { stepSource, coverageStartDate } = sensorState;
  return stepSource === 'sensor' && coverageStartDate !== null && today < coverageStartDate;
}

/** Returns today and the correctable days since onboarding, oldest first. */
export function listEntryOptions(stepData: StepData, sensorState: SensorState): EntryOption[] {
  const today = stepData.todayRecord.date;
  const firstDate = getLaterDate(addDays(today, -CORRECTABLE_DAY_COUNT), getStartDate(stepData));
  const isTodayEditable =
    sensorState.stepSource === 'manual' || isTodayPartlyRecorded(today, sensorState);

  return listDayRecords(stepData, firstDate, today).map(record => ({
    record,
    isEditable: record.date === today ? isTodayEditable : !record.hasSensorRecord,
  }));
}

export function findEditableRecord(options: EntryOption[], date: LocalDate): DayRecord | null {
  return (
    options.find(({ record, isEditable }) => isEditable && record.date === date)?.record ?? null
  );
}
