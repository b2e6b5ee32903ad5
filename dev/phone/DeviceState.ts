import type { LocalDate } from '../../src/domain/localDate';
import type { FeedbackOutcome } from '../../test/fakeFeedbackClient';
import type { SensorScript } from '../standIns/scriptedStepSource';

export const MOTION_PERMISSIONS = ['granted', 'denied', 'unavailable'] as const;
export const NOTIFICATION_PERMISSIONS = ['granted', 'denied'] as const;
export const AD_OUTCOMES = ['video', 'rewarded', 'dismissed', 'error', 'unavailable'] as const;
export const NETWORK_STATUSES = ['online', 'offline'] as const;

/** The inputs of all stand-ins. It is plain JSON, so that it can outlive a reload. */
export interface DeviceState {
  /** The stand-in clock's time minus the system time. */
  clockSkewMs: number;
  timeZone: string;
  sensorSteps: SensorScript;
  recordingStartDate: LocalDate | null;
  motionPermission: (typeof MOTION_PERMISSIONS)[number];
  notificationPermission: (typeof NOTIFICATION_PERMISSIONS)[number];
  isExactAlarmAllowed: boolean;
  adOutcome: (typeof AD_OUTCOMES)[number];
  networkStatus: (typeof NETWORK_STATUSES)[number];
  /** A value selects the fake client even when the feedback server is running. */
  feedbackOutcome: FeedbackOutcome | null;
  fault: 'unansweredPrompt' | 'stalledAdLoad' | 'fullStorage' | 'renderError' | null;
}

export const DEFAULT_DEVICE_STATE: DeviceState = {
  clockSkewMs: 0,
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  sensorSteps: {},
  recordingStartDate: null,
  motionPermission: 'granted',
  notificationPermission: 'granted',
  isExactAlarmAllowed: true,
  adOutcome: 'video',
  networkStatus: 'online',
  feedbackOutcome: null,
  fault: null,
};
