import { getElement } from '../pages/getElement';
import type { Device } from './device';

const STATUS_BAR_INTERVAL_MS = 1000;
const NOTICE_DURATION_MS = 4000;

export function startStatusBar({ clock, deviceStore }: Device): void {
  function drawTime(): void {
    const { timeZone } = deviceStore.getState();
    getElement('status-bar').dataset.time = new Date(clock.getEpochMs())
      .toLocaleTimeString('en-US', { timeStyle: 'short', timeZone })
      .replace(/\s[AP]M$/, '');
  }

  drawTime();
  deviceStore.subscribe(drawTime);
  setInterval(drawTime, STATUS_BAR_INTERVAL_MS);
}

/** Stands in for each link to the system settings. */
export async function showSettingsNotice(): Promise<void> {
  const notice = getElement('system-notice');
  notice.textContent =
    'A phone opens its own settings here. In the preview, use the control panel.';
  notice.animate({ opacity: [0, 1, 1, 0], offset: [0, 0.05, 0.95, 1] }, NOTICE_DURATION_MS);
}
