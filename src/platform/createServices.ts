import { AppState, Linking, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getVersion } from 'react-native-device-info';
import HapticFeedback, { HapticFeedbackTypes } from 'react-native-haptic-feedback';
import notifyKit from 'react-native-notify-kit';
import pedometer from 'trundle-pedometer';
import { createI18n } from '../i18n/createI18n';
import type { Clock } from '../services/Clock';
import type { RewardedAd } from '../services/RewardedAd';
import type { HapticKind, Services } from '../services/Services';
import { createAppLifecycle } from './appLifecycle';
import { getFeedbackUrl } from './buildConfig';
import { createHttpFeedbackClient } from './httpFeedbackClient';
import { LinearGradient } from './LinearGradient';
import { createMmkvStorage } from './mmkvStorage';
import { createNotifyKitNotifier } from './notifyKitNotifier';
import { createStepSource } from './steps/createStepSource';
import { InlineTimePicker } from './timePicker/InlineTimePicker';
import { TimePickerDialog } from './timePicker/TimePickerDialog';

const HAPTIC_TYPES: Record<HapticKind, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  success: HapticFeedbackTypes.notificationSuccess,
};

export function createServices(rewardedAd: RewardedAd): Services {
  const i18n = createI18n();
  const storage = createMmkvStorage();
  const clock: Clock = {
    getEpochMs: () => Date.now(),
    // Hermes caches the time zone for the life of the process.
    getUtcOffsetMinutes: epochMs => pedometer.getUtcOffsetMinutes(epochMs),
  };

  return {
    stepSource: createStepSource(storage, clock),
    rewardedAd,
    notifier: createNotifyKitNotifier(notifyKit, clock, {
      title: i18n.t('reminder.title'),
      body: i18n.t('reminder.body'),
      channelName: i18n.t('reminder.channelName'),
    }),
    feedbackClient: createHttpFeedbackClient(getFeedbackUrl()),
    storage,
    appLifecycle: createAppLifecycle(AppState),
    clock,
    appVersion: getVersion(),
    openSystemSettings: () => Linking.openSettings(),
    triggerHaptic: kind => HapticFeedback.trigger(HAPTIC_TYPES[kind]),
    hideSplash: () => BootSplash.hide({ fade: true }),
    LinearGradient,
    TimePicker: Platform.OS === 'android' ? TimePickerDialog : InlineTimePicker,
  };
}
