import mapValues from 'lodash/mapValues';
import pLimit from 'p-limit';
import type { AppHost } from './appHost';
import type { DeviceControls } from './deviceControls';
import type { DisplayControls } from './display';

export type PreviewControls = AppHost & DeviceControls & DisplayControls;

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}

/** Calls run one at a time and after `startup`, so that none meets a half-launched app. */
export function serializeControls<Controls extends object>(
  controls: Controls,
  startup: Promise<void>,
): Controls {
  const enqueueTask = pLimit(1);
  enqueueTask(() => startup);
  return mapValues(
    controls,
    (method: (...args: unknown[]) => Promise<unknown>) =>
      (...args: unknown[]) =>
        enqueueTask(method, ...args),
  ) as Controls;
}
