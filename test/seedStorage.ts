import { createEmptyDay } from '../src/domain/dayRecords';
import { addDays, type LocalDate } from '../src/domain/localDate';
import type { DayInput, Settings, StepData } from '../src/domain/model';
import { createSettings, DEFAULT_PROFILE } from '../src/domain/settings';
import { createStepData, updateStepData } from '../src/domain/stepData';
import { getTodayMilestone, markCelebrated } from '../src/domain/streak';
import type { KeyValueStorage } from '../src/services/KeyValueStorage';
import { writeStoredValue } from '../src/store/persistence/storedValues';

/** A number is a complete sensor record, and null is a day without data. */
export type SeedDay = number | null | Partial<DayInput>;

export interface Seed {
  /** The date on which the app was last open. */
  today: LocalDate;
  /** The finalized days from onboarding to yesterday. */
  pastDays?: SeedDay[];
  todaySteps?: number;
  resetDates?: LocalDate[];
  settings?: Partial<Settings>;
  /** Marks a milestone reached today as already celebrated. */
  isCelebrated?: boolean;
}

function buildDay(seedDay: SeedDay, date: LocalDate, quota: number): DayInput {
  const fields =
    typeof seedDay === 'number' ? { steps: seedDay, hasSensorRecord: seedDay > 0 } : seedDay;
  return { ...createEmptyDay(date, quota), ...fields };
}

function buildSettings({ today, pastDays = [], settings }: Seed): Settings {
  const startDate = addDays(today, -pastDays.length);
  return {
    ...createSettings(DEFAULT_PROFILE, startDate, `${startDate}T08:00:00.000Z`),
    ...settings,
  };
}

export function buildStepData(seed: Seed): StepData {
  const { today, pastDays = [], todaySteps = 0, resetDates = [], isCelebrated = false } = seed;
  const { onboardingDate, onboardedAt, dailyQuota, stepSource } = buildSettings(seed);
  const todaySeed: SeedDay = { steps: todaySteps, source: todaySteps > 0 ? stepSource : 'sensor' };
  const stepData = updateStepData(createStepData(onboardingDate, dailyQuota, onboardedAt), {
    today,
    days: [...pastDays, todaySeed].map((seedDay, index) =>
      buildDay(seedDay, addDays(onboardingDate, index), dailyQuota),
    ),
    lastFinalizedDate: addDays(today, -1),
    resetDates,
    updatedAt: `${today}T00:00:00.000Z`,
  });
  const milestone = getTodayMilestone(stepData);
  return isCelebrated && milestone !== null ? markCelebrated(stepData, milestone) : stepData;
}

/** Writes what the app would have stored after the history in `seed`. */
export function seedStorage(storage: KeyValueStorage, seed: Seed): void {
  const { history, todayRecord } = buildStepData(seed);
  writeStoredValue(storage, 'stepHistory', history);
  writeStoredValue(storage, 'todayRecord', todayRecord);
  writeStoredValue(storage, 'uiState', { mascotLine: null, lastForegroundDate: seed.today });
  writeStoredValue(storage, 'settings', buildSettings(seed));
}
