import { version } from '../../package.json';
import type { AppProps } from '../../src/app/App';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import type { Services } from '../../src/services/Services';
import type { StepSource } from '../../src/services/StepSource';
import { createStores } from '../../src/store/createStores';
import type { Device } from './device';
import { createPreviewAd } from './previewAd';
import { createPreviewFeedbackClient } from './previewFeedbackClient';
import { showSettingsNotice } from './systemUi';
import { LinearGradient } from './views/LinearGradient';
import { TimePicker } from './views/TimePicker';
import { withRenderFault } from './views/withRenderFault';

/** What one operating-system process of the app holds. */
export interface AppProcess {
  appProps: AppProps;
  /** The process's timers outlive it in the page, so this disables their writes and requests. */
  terminateProcess(): void;
}

function createProcessStorage(device: Device, exitSignal: AbortSignal): KeyValueStorage {
  return {
    ...device.storage,
    setString(key, value) {
      if (exitSignal.aborted || device.deviceStore.getState().fault === 'fullStorage') {
        throw new Error(`scripted write of "${key}" failed`);
      }
      device.storage.setString(key, value);
    },
  };
}

function createProcessStepSource({ stepSource, deviceStore }: Device): StepSource {
  return {
    ...stepSource,
    openPermissionSettings: showSettingsNotice,
    requestPermission: () =>
      deviceStore.getState().fault === 'unansweredPrompt'
        ? new Promise(() => {})
        : stepSource.requestPermission(),
  };
}

export function createAppProcess(device: Device): AppProcess {
  const exitController = new AbortController();
  const { rewardedAd, AdPlayerView } = createPreviewAd(device);
  const services: Services = {
    clock: device.clock,
    appLifecycle: device.appLifecycle,
    notifier: { ...device.notifier, openExactAlarmSettings: showSettingsNotice },
    stepSource: createProcessStepSource(device),
    storage: createProcessStorage(device, exitController.signal),
    feedbackClient: createPreviewFeedbackClient(device, exitController.signal),
    rewardedAd,
    appVersion: version,
    openSystemSettings: showSettingsNotice,
    triggerHaptic: () => {},
    hideSplash: async () => {},
    LinearGradient,
    TimePicker,
  };

  return {
    appProps: {
      services,
      stores: createStores(services),
      AdPlayerView: withRenderFault(AdPlayerView, device),
    },
    terminateProcess: () => exitController.abort(),
  };
}
