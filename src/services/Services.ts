import type { ComponentType } from 'react';
import type { AppLifecycle } from './AppLifecycle';
import type { Clock } from './Clock';
import type { FeedbackClient } from './FeedbackClient';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LinearGradientProps, TimePickerProps } from './nativeViews';
import type { Notifier } from './Notifier';
import type { RewardedAd } from './RewardedAd';
import type { StepSource } from './StepSource';

export type HapticKind = 'selection' | 'success';

/** Everything that the app needs from the device. An entry point builds one of these. */
export interface Services {
  stepSource: StepSource;
  rewardedAd: RewardedAd;
  notifier: Notifier;
  feedbackClient: FeedbackClient;
  storage: KeyValueStorage;
  appLifecycle: AppLifecycle;
  clock: Clock;
  appVersion: string;
  openSystemSettings(): Promise<void>;
  triggerHaptic(kind: HapticKind): void;
  hideSplash(): Promise<void>;
  LinearGradient: ComponentType<LinearGradientProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
