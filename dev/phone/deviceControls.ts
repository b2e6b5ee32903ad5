import { LOCAL_DATE_PATTERN } from '../../src/domain/localDate';
import type { SensorScript } from '../standIns/scriptedStepSource';
import type { Device } from './device';
import {
  AD_OUTCOMES,
  type DeviceState,
  MOTION_PERMISSIONS,
  NETWORK_STATUSES,
  NOTIFICATION_PERMISSIONS,
} from './DeviceState';

/** The setters change only the stand-ins, and reject an invalid value before storing it. */
export interface DeviceControls {
  setTime(isoInstant: string): Promise<void>;
  setTimeZone(ianaName: string): Promise<void>;
  setSensorSteps(script: SensorScript): Promise<void>;
  setMotionPermission(status: DeviceState['motionPermission']): Promise<void>;
  setNotificationPermission(status: DeviceState['notificationPermission']): Promise<void>;
  setAdOutcome(outcome: DeviceState['adOutcome']): Promise<void>;
  setNetworkStatus(status: DeviceState['networkStatus']): Promise<void>;
  getNextReminderTime(): Promise<string | null>;
  getDeviceState(): Promise<DeviceState>;
}

function assertSensorScript(script: SensorScript): void {
  for (const [date, steps] of Object.entries(script)) {
    const isReading = typeof steps === 'number' || steps === null || steps === 'error';
    if (!LOCAL_DATE_PATTERN.test(date) || !isReading) {
      throw new RangeError(
        `script must map YYYY-MM-DD to a number, null or "error", received "${date}": "${steps}"`,
      );
    }
  }
}

export function createDeviceControls({ deviceStore, clock, notifier }: Device): DeviceControls {
  function createSetter<Key extends keyof DeviceState>(
    key: Key,
    allowedValues: readonly DeviceState[Key][],
  ): (value: DeviceState[Key]) => Promise<void> {
    return async value => {
      if (!allowedValues.includes(value)) {
        throw new RangeError(
          `${key} must be one of ${allowedValues.join(', ')}, received "${value}"`,
        );
      }
      deviceStore.setState({ [key]: value });
    };
  }

  return {
    async setTime(isoInstant) {
      clock.setTime(isoInstant);
      deviceStore.setState({ clockSkewMs: Date.parse(isoInstant) - Date.now() });
    },
    async setTimeZone(ianaName) {
      clock.setTimeZone(ianaName);
      deviceStore.setState({ timeZone: ianaName });
    },
    async setSensorSteps(script) {
      assertSensorScript(script);
      deviceStore.setState(state => ({ sensorSteps: { ...state.sensorSteps, ...script } }));
    },
    setMotionPermission: createSetter('motionPermission', MOTION_PERMISSIONS),
    setNotificationPermission: createSetter('notificationPermission', NOTIFICATION_PERMISSIONS),
    setAdOutcome: createSetter('adOutcome', AD_OUTCOMES),
    setNetworkStatus: createSetter('networkStatus', NETWORK_STATUSES),
    getNextReminderTime: async () => notifier.getNextReminderTime(),
    getDeviceState: async () => deviceStore.getState(),
  };
}
