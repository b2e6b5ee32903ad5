import type { ReactElement } from 'react';
import { AD_OUTCOMES, type DeviceState } from '../phone/DeviceState';
import { SegmentedField } from './SegmentedField';
import type { Phone } from './usePhone';

type AdOutcome = DeviceState['adOutcome'];

const AD_OUTCOME_LABELS: Record<AdOutcome, string> = {
  video: 'Play the real video',
  rewarded: 'Reward at once',
  dismissed: 'Close early',
  error: 'Fail while playing',
  unavailable: 'Fail to load',
};

export function DeviceCard({ phone }: { phone: Phone }): ReactElement {
  const { device, changeDevice, runCommand } = phone;
  const isLoading = phone.controls === null;

  function changeAdOutcome(outcome: AdOutcome): void {
    runCommand(controls => controls.setAdOutcome(outcome));
    // The outcome applies from the next launch.
    runCommand(controls => controls.relaunchApp());
  }

  return (
    <section className="card">
      <h2>Phone</h2>
      <SegmentedField
        label="Motion access"
        optionLabels={{ granted: 'Allow', denied: 'Deny', unavailable: 'No sensor' }}
        value={device.motionPermission}
        isDisabled={isLoading}
        onChange={status => changeDevice(controls => controls.setMotionPermission(status))}
      />
      <SegmentedField
        label="Notifications"
        optionLabels={{ granted: 'Allow', denied: 'Deny' }}
        value={device.notificationPermission}
        isDisabled={isLoading}
        onChange={status => changeDevice(controls => controls.setNotificationPermission(status))}
      />
      <SegmentedField
        label="Network"
        optionLabels={{ online: 'Online', offline: 'Offline' }}
        value={device.networkStatus}
        isDisabled={isLoading}
        onChange={status => changeDevice(controls => controls.setNetworkStatus(status))}
      />
      <div className="field">
        <label htmlFor="ad-outcome">Ad outcome</label>
        <select
          id="ad-outcome"
          value={device.adOutcome}
          disabled={isLoading}
          onChange={event => changeAdOutcome(event.target.value as AdOutcome)}
        >
          {AD_OUTCOMES.map(outcome => (
            <option key={outcome} value={outcome}>
              {AD_OUTCOME_LABELS[outcome]}
            </option>
          ))}
        </select>
      </div>
    </section>
  );
}
