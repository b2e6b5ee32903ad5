import { addDays, toEpochMs } from '../../src/domain/localDate';
import { type Clock, getToday } from '../../src/services/Clock';
import type { DeviceState } from '../phone/DeviceState';
import type { PreviewControls } from '../phone/previewControls';
import { createSettableClock } from '../standIns/settableClock';

const MORNING_TIME = '09:00';

function createClock({ clockSkewMs, timeZone }: DeviceState): Clock {
  return createSettableClock({ time: new Date(Date.now() + clockSkewMs).toISOString(), timeZone });
}

export function getTodaySensorSteps(device: DeviceState): number {
  const reading = device.sensorSteps[getToday(createClock(device))];
  return typeof reading === 'number' ? reading : 0;
}

export async function addSteps(controls: PreviewControls, stepCount: number): Promise<void> {
  const device = await controls.getDeviceState();
  const today = getToday(createClock(device));
  await controls.setSensorSteps({ [today]: getTodaySensorSteps(device) + stepCount });
}

export async function moveToNextDay(controls: PreviewControls): Promise<void> {
  const clock = createClock(await controls.getDeviceState());
  const epochMs = toEpochMs(addDays(getToday(clock), 1), MORNING_TIME, clock);
  await controls.setTime(new Date(epochMs).toISOString());
}
