import pLimit from 'p-limit';
import { useEffect, useMemo, useState } from 'react';
import { DEFAULT_DEVICE_STATE, type DeviceState } from '../phone/DeviceState';
import type { PreviewControls } from '../phone/previewControls';

const POLL_INTERVAL_MS = 500;

type PhoneCommand = (controls: PreviewControls) => Promise<void>;

interface PhoneStatus {
  device: DeviceState;
  nextReminderTime: string | null;
}

export interface Phone extends PhoneStatus {
  /** Null while the frame is loading. */
  controls: PreviewControls | null;
  setControls(controls: PreviewControls | null): void;
  runCommand(command: PhoneCommand): void;
  /** Runs `command`, then sends an open app to the background and back so that it notices. */
  changeDevice(command: PhoneCommand): void;
}

async function readStatus(controls: PreviewControls): Promise<PhoneStatus> {
  return {
    device: await controls.getDeviceState(),
    nextReminderTime: await controls.getNextReminderTime(),
  };
}

export function usePhone(): Phone {
  const [controls, setControls] = useState<PreviewControls | null>(null);
  const [status, setStatus] = useState<PhoneStatus>({
    device: DEFAULT_DEVICE_STATE,
    nextReminderTime: null,
  });

  useEffect(() => {
    if (controls === null) {
      return undefined;
    }
    const timer = setInterval(() => readStatus(controls).then(setStatus), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [controls]);

  // Commands read and then write the device state, so they run one at a time. Each page has its
  // own queue, because a command never settles once its page is unloaded.
  const runCommand = useMemo(() => {
    const enqueueTask = pLimit(1);
    return (command: PhoneCommand) =>
      enqueueTask(async () => {
        if (controls !== null) {
          await command(controls);
          setStatus(await readStatus(controls));
        }
      });
  }, [controls]);

  function changeDevice(command: PhoneCommand): void {
    runCommand(command);
    runCommand(async ({ isAppOpen, simulateForeground }) => {
      if (await isAppOpen()) {
        await simulateForeground();
      }
    });
  }

  return { ...status, controls, setControls, runCommand, changeDevice };
}
