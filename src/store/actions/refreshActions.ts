import { getLastFinalizableDate, listRefreshDays } from '../../domain/finalization';
import type { DayInput } from '../../domain/model';
import { updateStepData } from '../../domain/stepData';
import type { AppState } from '../../services/AppLifecycle';
import { getIsoTimestamp, getToday } from '../../services/Clock';
import { type ActionContext, isDataReady } from './ActionContext';
import { callSensor, readSensor } from './readSensor';
import { syncReminder } from './reminderActions';

/** The system can deny only the background task, so a background denial keeps `stepSource`. */
async function syncStepSource(context: ActionContext, appState: AppState): Promise<void> {
  const motionStatus = await callSensor(context.services.stepSource.getPermissionStatus());
  if (motionStatus === 'failed' || (motionStatus !== 'granted' && appState === 'background')) {
    return;
  }
  context.permissionStore.setState({ motionStatus });
  const stepSource = motionStatus === 'granted' ? 'sensor' : 'manual';
  context.settingsStore.getState().saveSettings({ stepSource });
}

function reportReplacedEntries(
  { toastStore }: ActionContext,
  storedDays: DayInput[],
  updatedDays: DayInput[],
): void {
  const isEntryReplaced = storedDays.some(
    (day, index) => day.source === 'manual' && updatedDays[index]?.source === 'sensor',
  );
  if (isEntryReplaced) {
    toastStore.getState().showToast('entryReplaced');
  }
}

/** Reads the sensor, finalizes the days that have ended and reschedules the reminder. */
export async function refreshSteps(
  context: ActionContext,
  appState: AppState = 'foreground',
): Promise<void> {
  if (!isDataReady(context)) {
    return;
  }
  const { services, settingsStore, stepStore } = context;
  await syncStepSource(context, appState);

  const { dailyQuota, stepSource } = settingsStore.getState().settings;
  const today = getToday(services.clock);
  const storedDays = listRefreshDays(stepStore.getState().stepData, today, dailyQuota);
  const { days, waitingDates } =
    stepSource === 'sensor'
      ? await readSensor(context, today, storedDays, date =>
          services.stepSource.getStepsForDate(date),
        )
      : { days: storedDays, waitingDates: [] };

  const { stepData, saveStepData } = stepStore.getState();
  const lastFinalizedDate = getLastFinalizableDate(today, waitingDates);
  const updatedAt = getIsoTimestamp(services.clock);
  saveStepData(updateStepData(stepData, { today, days, lastFinalizedDate, updatedAt }));
  stepStore.setState({ waitingDates });
  reportReplacedEntries(context, storedDays, days);
  await syncReminder(context);
}

/** Reads today only. After a date change it discards the reading and runs `refreshSteps`. */
export async function pollTodaySteps(context: ActionContext): Promise<void> {
  const { services, settingsStore, stepStore } = context;
  if (!isDataReady(context) || settingsStore.getState().settings.stepSource !== 'sensor') {
    return;
  }
  const { todayRecord } = stepStore.getState().stepData;
  const today = todayRecord.date;
  const result = await readSensor(context, today, [todayRecord], () =>
    services.stepSource.getTodaySteps(),
  );
  if (getToday(services.clock) !== today) {
    await refreshSteps(context, services.appLifecycle.getAppState());
    return;
  }

  const { stepData, saveStepData, waitingDates } = stepStore.getState();
  const updatedAt = getIsoTimestamp(services.clock);
  const updatedStepData = updateStepData(stepData, { days: result.days, updatedAt });
  saveStepData(updatedStepData);
  const pastWaitingDates = waitingDates.filter(date => date < today);
  stepStore.setState({ waitingDates: [...pastWaitingDates, ...result.waitingDates] });
  reportReplacedEntries(context, [todayRecord], result.days);
  if (updatedStepData.todayRecord.met !== todayRecord.met) {
    await syncReminder(context);
  }
}
