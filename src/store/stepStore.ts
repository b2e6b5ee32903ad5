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
  /** True when a process kill or a failure fell between the two writes. The next save does both. */
  hasPartialWrite: boolean;
  /** Writes the parts of `stepData` that changed. */
  saveStepData(stepData: StepData): void;
}

export function createStepStore({ storage, clock }: Services): StoreApi<StepState> {
  return createStore((set, get) => ({
    stepData: createStepData(getToday(clock), DEFAULT_PROFILE.dailyQuota, getIsoTimestamp(clock)),
    coverageStartDate: null,
    waitingDates: [],
    hasPartialWrite: false,
    saveStepData(stepData) {
      const { stepData: previous, hasPartialWrite } = get();
      const isHistoryChanged = hasPartialWrite || stepData.history !== previous.history;
      const isTodayChanged =
        hasPartialWrite || !shallow(stepData.todayRecord, previous.todayRecord);
      // At a date change the history takes the outgoing day before `todayRecord` is overwritten.
      if (isHistoryChanged) {
        writeStoredValue(storage, 'stepHistory', stepData.history);
      }
      if (isTodayChanged && isTodayTracked(stepData)) {
        try {
          writeStoredValue(storage, 'todayRecord', stepData.todayRecord);
        } catch (error) {
          set({ hasPartialWrite: isHistoryChanged });
          throw error;
        }
      }
      if (isHistoryChanged || isTodayChanged) {
        set({ stepData, hasPartialWrite: false });
      }
    },
  }));
}

export function selectBalance(state: StepState): number {
  return state.stepData.history.debtLedger.balance;
}
