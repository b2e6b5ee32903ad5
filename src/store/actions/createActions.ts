import pLimit from 'p-limit';
import { StorageWriteError } from '../persistence/storedValues';
import type { ActionContext } from './ActionContext';
import type { Actions } from './Actions';
import { eraseAllData } from './dataActions';
import {
  completeOnboarding,
  enterBackground,
  enterForeground,
  retryLoadingData,
  runBackgroundRefresh,
} from './lifecycleActions';
import { addOutboxItem, recordDelivery } from './outboxActions';
import { pollTodaySteps, refreshSteps } from './refreshActions';
import { saveQuota, updateSettings } from './settingsActions';
import { DateNotEditableError, recordCelebration, resetDebt, saveManualEntry } from './stepActions';
import { changeMascotLine, syncUiState } from './uiActions';

type Action<Args extends unknown[], Result> = (context: ActionContext, ...args: Args) => Result;

function reportFailure({ toastStore }: ActionContext, error: unknown): false {
  const { showToast } = toastStore.getState();
  if (error instanceof StorageWriteError) {
    showToast('saveFailed');
  } else if (error instanceof DateNotEditableError) {
    showToast('dateNotEditable');
  } else {
    console.error(error);
    showToast('unexpectedError');
  }
  return false;
}

export function createActions(context: ActionContext): Actions {
  const { stepSource, notifier, rewardedAd } = context.services;
  const enqueueTask = pLimit(1);

  function reportOutcome(task: Promise<unknown>): Promise<boolean> {
    return task.then(
      () => true,
      error => reportFailure(context, error),
    );
  }

  function bindImmediate<Args extends unknown[]>(action: Action<Args, void>) {
    return (...args: Args): boolean => {
      try {
        action(context, ...args);
        return true;
      } catch (error) {
        return reportFailure(context, error);
      }
    };
  }

  /** Queued actions run one at a time, because each awaits the sensor between a read and a write. */
  function bindQueued<Args extends unknown[]>(action: Action<Args, Promise<void>>) {
    return (...args: Args): Promise<boolean> =>
      enqueueTask(() =>
        reportOutcome(action(context, ...args)).finally(bindImmediate(syncUiState)),
      );
  }

  const enqueueRefresh = bindQueued<[]>(refreshSteps);
  const enqueueReset = bindQueued(resetDebt);

  async function watchAd(): Promise<void> {
    if (rewardedAd.getStatus() === 'showing') {
      return;
    }
    const result = await rewardedAd.showAd();
    rewardedAd.loadAd();
    if (result === 'rewarded') {
      await enqueueReset();
    } else {
      context.toastStore.getState().showToast(result === 'dismissed' ? 'adDismissed' : 'adFailed');
    }
  }

  return {
    enterForeground: bindQueued(enterForeground),
    retryLoadingData: bindQueued(retryLoadingData),
    enterBackground: bindImmediate(enterBackground),
    runBackgroundRefresh: () => enqueueTask(() => reportOutcome(runBackgroundRefresh(context))),
    completeOnboarding: bindQueued(completeOnboarding),
    eraseAllData: bindQueued(eraseAllData),
    refreshSteps: () => enqueueRefresh(),
    pollTodaySteps: bindQueued(pollTodaySteps),
    saveManualEntry: bindQueued(saveManualEntry),
    saveQuota: bindQueued(saveQuota),
    updateSettings: bindQueued(updateSettings),
    requestMotionPermission: () =>
      reportOutcome(stepSource.requestPermission().then(() => enqueueRefresh())),
    requestNotificationPermission: () =>
      reportOutcome(notifier.requestPermission().then(() => enqueueRefresh())),
    watchAd: () => reportOutcome(watchAd()),
    recordCelebration: bindImmediate(recordCelebration),
    markAbsenceSeen: () => context.sessionStore.setState({ unseenAbsence: null }),
    changeMascotLine: bindImmediate(changeMascotLine),
    addOutboxItem: bindImmediate(addOutboxItem),
    recordDelivery: bindImmediate(recordDelivery),
  };
}
