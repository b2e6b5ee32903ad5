import { useIsFocused, useNavigation } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useMemo, useState, useSyncExternalStore } from 'react';
import { getStartDate } from '../../domain/dayRecords';
import { addDays, countDaysBetween, type LocalDate } from '../../domain/localDate';
import { findEditableRecord, listEntryOptions } from '../../domain/manualEntry';
import type { DayRecord, StepData } from '../../domain/model';
import {
  calculateLifetimeStatistics,
  type LifetimeStatistics,
  listPeriodDays,
  type PeriodDay,
} from '../../domain/statistics';
import { getCurrentStreak } from '../../domain/streak';
import { Routes } from '../../routes';
import { useStores } from '../../store/StoresContext';
import { useSensorState } from '../../store/useSensorState';

export interface Period {
  today: LocalDate;
  endDate: LocalDate;
  days: PeriodDay[];
  selectedRecord: DayRecord;
  isSelectedEditable: boolean;
  hasEarlierPeriod: boolean;
  selectDate(date: LocalDate): void;
  showEarlierPeriod(): void;
  showLaterPeriod(): void;
  openSelectedEntry(): void;
}

interface History {
  isEmpty: boolean;
  dayCount: number;
  period: Period;
  statistics: LifetimeStatistics;
  streakLength: number;
  setDayCount(dayCount: number): void;
  openLedger(): void;
}

function skipSubscription(): () => void {
  return noop;
}

/** The tab stays mounted behind Home, where it must not render for each new step. */
function useStepDataWhileFocused(): StepData {
  const { stepStore } = useStores();
  const subscribe = useIsFocused() ? stepStore.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => stepStore.getState().stepData);
}

export function useHistory(): History {
  const navigation = useNavigation();
  const stepData = useStepDataWhileFocused();
  const entryOptions = listEntryOptions(stepData, useSensorState());
  const statistics = useMemo(() => calculateLifetimeStatistics(stepData), [stepData]);
  const [page, setPage] = useState({ dayCount: 7, pageIndex: 0 });
  const [selectedDate, selectDate] = useState<LocalDate | null>(null);

  const { todayRecord } = stepData;
  const { dayCount } = page;
  // A corrected clock can remove the page that the user is on.
  const pastDayCount = Math.max(0, countDaysBetween(getStartDate(stepData), todayRecord.date));
  const lastPageIndex = Math.floor(pastDayCount / dayCount);
  const pageIndex = Math.min(page.pageIndex, lastPageIndex);
  const endDate = addDays(todayRecord.date, -pageIndex * dayCount);
  const days = listPeriodDays(stepData, endDate, dayCount);
  const selectedDay = days.find(day => day.date === selectedDate) ?? days.at(-1);
  const selectedRecord = selectedDay?.record ?? todayRecord;

  return {
    isEmpty: pastDayCount === 0 && todayRecord.steps === 0,
    dayCount,
    statistics,
    streakLength: getCurrentStreak(stepData).current,
    setDayCount: newDayCount => setPage({ dayCount: newDayCount, pageIndex: 0 }),
    openLedger: () => navigation.navigate(Routes.ledger),
    period: {
      today: todayRecord.date,
      endDate,
      days,
      selectedRecord,
      isSelectedEditable: findEditableRecord(entryOptions, selectedRecord.date) !== null,
      hasEarlierPeriod: pageIndex < lastPageIndex,
      selectDate,
      showEarlierPeriod: () => setPage({ dayCount, pageIndex: pageIndex + 1 }),
      showLaterPeriod: () => setPage({ dayCount, pageIndex: pageIndex - 1 }),
      openSelectedEntry: () =>
        navigation.navigate(Routes.manualEntry, { date: selectedRecord.date }),
    },
  };
}
