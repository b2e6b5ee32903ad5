import { createFakeNotifier } from '../dev/standIns/fakeNotifier';
import { createFakeRewardedAd } from '../dev/standIns/fakeRewardedAd';
import { createScriptedAppLifecycle } from '../dev/standIns/scriptedAppLifecycle';
import { createScriptedStepSource } from '../dev/standIns/scriptedStepSource';
import { createSettableClock } from '../dev/standIns/settableClock';
import { createFakeFeedbackClient } from './fakeFeedbackClient';
import { createMemoryStorage } from './memoryStorage';

/** The default clock reads Wednesday 2027-03-10, 12:00 in Berlin. */
export const TODAY = '2027-03-10';
export const YESTERDAY = '2027-03-09';

export function createTestServices({
  time = `${TODAY}T12:00:00+01:00`,
  timeZone = 'Europe/Berlin',
} = {}) {
  const clock = createSettableClock({ time, timeZone });
  return {
    clock,
    stepSource: createScriptedStepSource(clock),
    notifier: createFakeNotifier(clock),
    rewardedAd: createFakeRewardedAd(),
    feedbackClient: createFakeFeedbackClient(),
    storage: createMemoryStorage(),
    appLifecycle: createScriptedAppLifecycle(),
    appVersion: '1.0.0',
    openSystemSettings: jest.fn(),
    triggerHaptic: jest.fn(),
    hideSplash: jest.fn(),
    // Host component names, which the test renderer draws with their props.
    LinearGradient: 'LinearGradient',
    TimePicker: 'TimePicker',
  };
}
