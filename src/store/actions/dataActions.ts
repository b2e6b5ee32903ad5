import { createSettings, type WalkerProfile } from '../../domain/settings';
import { createStepData, restoreStepData } from '../../domain/stepData';
import { getIsoTimestamp, getToday } from '../../services/Clock';
import {
  readStoredValue,
  removeStoredValues,
  StorageReadError,
  writeStoredValue,
} from '../persistence/storedValues';
import type { DataStatus } from '../sessionStore';
import { INITIAL_UI_STATE } from '../uiStore';
import type { ActionContext } from './ActionContext';
import { cancelReminders } from './reminderActions';

function readIntoStores(context: ActionContext): DataStatus {
  const { storage } = context.services;
  const settings = readStoredValue(storage, 'settings');
  if (settings === null) {
    return 'onboarding';
  }
  const history = readStoredValue(storage, 'stepHistory');
  const todayRecord = readStoredValue(storage, 'todayRecord');
  const stepData = history && restoreStepData(history, todayRecord);
  if (stepData === null) {
    return 'unreadable';
  }
  const items = readStoredValue(storage, 'feedbackOutbox') ?? [];
  const uiState = readStoredValue(storage, 'uiState') ?? INITIAL_UI_STATE;
  // Only the step source uses this value; reading it here validates it.
  readStoredValue(storage, 'stepProvider');

  context.settingsStore.setState({ settings });
  context.stepStore.setState({
    stepData,
    coverageStartDate: null,
    waitingDates: [],
    hasPartialWrite: stepData.todayRecord !== todayRecord,
  });
  context.outboxStore.setState({ items });
  context.uiStore.setState({ uiState });
  return 'ready';
}

/** Writes nothing. Has no effect once the stores hold the stored data or onboarding has begun. */
export function loadStoredData(context: ActionContext): void {
  const { sessionStore } = context;
  const { dataStatus, hasLaunched } = sessionStore.getState();
  if (dataStatus === 'ready' || (dataStatus === 'onboarding' && hasLaunched)) {
    return;
  }
  try {
    sessionStore.setState({ dataStatus: readIntoStores(context) });
  } catch (error) {
    if (!(error instanceof StorageReadError)) {
      throw error;
    }
    sessionStore.setState({ dataStatus: 'unreadable' });
  }
}

/** `settings` is written last: without it, the next launch ignores the other keys. */
export function createInitialData(context: ActionContext, profile: WalkerProfile): void {
  const { storage, clock } = context.services;
  const today = getToday(clock);
  const timestamp = getIsoTimestamp(clock);
  const { history, todayRecord } = createStepData(today, profile.dailyQuota, timestamp);

  removeStoredValues(storage);
  writeStoredValue(storage, 'stepHistory', history);
  writeStoredValue(storage, 'todayRecord', todayRecord);
  writeStoredValue(storage, 'settings', createSettings(profile, today, timestamp));
  readIntoStores(context);
}

/** The removal of `settings` commits the erase, so the app is in onboarding whatever fails later. */
export async function eraseAllData(context: ActionContext): Promise<void> {
  const { storage } = context.services;
  // First, because a launch that finds no settings does not touch the schedule.
  await cancelReminders(context);
  removeStoredValues(storage, ['settings']);
  context.sessionStore.setState({ dataStatus: 'onboarding', unseenAbsence: null });
  context.outboxStore.setState({ items: [] });
  removeStoredValues(storage);
}
