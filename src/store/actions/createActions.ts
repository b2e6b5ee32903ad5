import pLimit from 'p-limit';
import type { WalkerProfile } from '../../domain/settings';
import { StorageWriteError } from '../persistence/storedValues';
import { type ActionContext, assertDataStatus, DataStatusError } from './ActionContext';
import type { Actions } from './Actions';
import { eraseAllData } from './dataActions';
import {
  beginOnboarding,
  enterBackground,
  enterForeground,
  finishOnboarding,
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
  } else if (!(error instanceof DataStatusError)) {
    console.error(error);
    showToast('unexpectedError');
  }
  return false;
}

function requireData<Args extends unknown[], Result>(
  action: Action<Args, Result>,
): Action<Args, Result> {
  return (context, ...args) => {
    assertDataStatus(context, 'ready');
    return action(context, ...args);
  };
}

export function createActions(context: ActionContext): Actions {
  const { stepSource, notifier, rewardedAd } = context.services;
  const enqueueTask = pLimit(1);

  /** `task` resolves false for a failure that is already reported. */
  async function runTask(task: () => Promise<boolean | void>): Promise<boolean> {
    try {
      return (await task()) !== false;
    } catch (error) {
      return reportFailure(context, error);
    }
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
        runTask(() => action(context, ...args)).finally(bindImmediate(syncUiState)),
      );
  }

  const enqueueRefresh = bindQueued<[]>(refreshSteps);
  const enqueueReset = bindQueued(requireData(resetDebt));
  const enqueueOnboardingStart = bindQueued(beginOnboarding);
  const enqueueOnboardingEnd = bindQueued(finishOnboarding);

  /** A prompt waits for the user and has no timeout, so it runs outside the queue. */
  async function completeOnboarding(profile: WalkerProfile): Promise<boolean> {
    if (!(await enqueueOnboardingStart(profile))) {
      return false;
    }
    // A failed prompt equals a denial: the refresh reads both statuses, and Settings can ask again.
    await stepSource.requestPermission().catch(() => 'denied');
    await notifier.requestPermission().catch(() => 'denied');
    return enqueueOnboardingEnd();
  }

  async function watchAd(): Promise<boolean> {
    if (rewardedAd.getStatus() === 'showing') {
      return true;
    }
    const result = await rewardedAd.showAd();
    rewardedAd.loadAd();
    if (result === 'rewarded') {
      return enqueueReset();
    }
    context.toastStore.getState().showToast(result === 'dismissed' ? 'adDismissed' : 'adFailed');
    return false;
  }

  return {
    enterForeground: bindQueued(enterForeground),
    retryLoadingData: bindQueued(retryLoadingData),
    enterBackground: bindImmediate(enterBackground),
    runBackgroundRefresh: () => enqueueTask(() => runTask(() => runBackgroundRefresh(context))),
    completeOnboarding: profile => runTask(() => completeOnboarding(profile)),
    eraseAllData: bindQueued(eraseAllData),
    refreshSteps: () => enqueueRefresh(),
    pollTodaySteps: bindQueued(pollTodaySteps),
    saveManualEntry: bindQueued(requireData(saveManualEntry)),
    saveQuota: bindQueued(requireData(saveQuota)),
    updateSettings: bindQueued(requireData(updateSettings)),
    requestMotionPermission: () =>
      runTask(() => stepSource.requestPermission().then(() => enqueueRefresh())),
    requestNotificationPermission: () =>
      runTask(() => notifier.requestPermission().then(() => enqueueRefresh())),
    watchAd: () => runTask(watchAd),
    recordCelebration: bindImmediate(requireData(recordCelebration)),
    markAbsenceSeen: () => context.sessionStore.setState({ unseenAbsence: null }),
    changeMascotLine: bindImmediate(requireData(changeMascotLine)),
    addOutboxItem: bindImmediate(requireData(addOutboxItem)),
    recordDelivery: bindImmediate(recordDelivery),
  };
}
