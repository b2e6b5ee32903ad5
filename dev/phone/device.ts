import { createFakeNotifier, type FakeNotifier } from '../standIns/fakeNotifier';
import {
  createScriptedAppLifecycle,
  type ScriptedAppLifecycle,
} from '../standIns/scriptedAppLifecycle';
import { createScriptedStepSource, type ScriptedStepSource } from '../standIns/scriptedStepSource';
import { createSettableClock, type SettableClock } from '../standIns/settableClock';
import type { DeviceState } from './DeviceState';
import type { Profile } from './profile';

/** The stand-ins that every launch shares. They follow `deviceStore`. */
export interface Device extends Profile {
  clock: SettableClock;
  stepSource: ScriptedStepSource;
  notifier: FakeNotifier;
  appLifecycle: ScriptedAppLifecycle;
}

export function createDevice(profile: Profile): Device {
  const clock = createSettableClock({ time: new Date().toISOString(), timeZone: 'UTC' });
  const stepSource = createScriptedStepSource(clock);
  const notifier = createFakeNotifier(clock);

  function applyState(state: DeviceState): void {
    clock.setTime(new Date(Date.now() + state.clockSkewMs).toISOString());
    clock.setTimeZone(state.timeZone);
    stepSource.setSteps(state.sensorSteps);
    stepSource.setPermissionStatus(state.motionPermission);
    stepSource.setRecordingStartDate(state.recordingStartDate);
    notifier.setPermissionStatus(state.notificationPermission);
    notifier.setExactAlarmAllowed(state.isExactAlarmAllowed);
  }

  applyState(profile.deviceStore.getState());
  profile.deviceStore.subscribe(applyState);
  return { ...profile, clock, stepSource, notifier, appLifecycle: createScriptedAppLifecycle() };
}
