import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isTodayTracked } from '../domain/dayRecords';
import type { LocalDate } from '../domain/localDate';
import type { StepData } from '../domain/model';
import { DEFAULT_PROFILE } from '../domain/settings';
import { createStepData } from '../domain/stepData';
import { getIsoTimestamp, getToday } from '../services/Clock';
import type { Services } from '../services/Services';
import { writeStoredValue } from './persistence/storedValues';

export interface StepState {
  /** Holds one empty day until stored data is loaded or onboarding completes. */
  stepData: StepData;
  coverageStartDate: LocalDate | null;
  /** The unfinalized dates whose last read failed, oldest first. */
  waitingDates: LocalDate[];
  /** Writes the parts of `stepData` that changed. */
  saveStepData(stepData: StepData): void;
}

export function createStepStore({ storage, clock }: Services): StoreApi<StepState> {
  return createStore((set, get) => ({
    stepData: createStepData(getToday(clock), DEFAULT_PROFILE.dailyQuota, getIsoTimestamp(clock)),
    coverageStartDate: null,
    waitingDates: [],
    saveStepData(stepData) {
      const previous = get().stepData;
      const isHistoryChanged = stepData.history !== previous.history;
      const isTodayChanged = !shallow(stepData.todayRecord, previous.todayRecord);
      // At a date change the history takes the outgoing day before `todayRecord` is overwritten.
      if (isHistoryChanged) {
        writeStoredValue(storage, 'stepHistory', stepData.history);
      }
      if (isTodayChanged && isTodayTracked(stepData)) {
        writeStoredValue(storage, 'todayRecord', stepData.todayRecord);
      }
      if (isHistoryChanged || isTodayChanged) {
        set({ stepData });
      }
    },
  }));
}

export function selectBalance(state: StepState): number {
  return state.stepData.history.debtLedger.balance;
}
