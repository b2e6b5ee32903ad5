import Footprints from 'lucide-react-native/icons/footprints';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { formatNumber } from '../../src/i18n/format';
import { ActionButton } from './ActionButton';
import { addSteps, getTodaySensorSteps, moveToNextDay } from './phoneCommands';
import type { Phone } from './usePhone';

function formatInstant(instant: number | string, timeZone: string): string {
  return new Date(instant).toLocaleString('en-US', {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
  });
}

export function WalkCard({ phone }: { phone: Phone }): ReactElement {
  const { device, nextReminderTime, changeDevice } = phone;
  const isLoading = phone.controls === null;

  return (
    <section className="card" aria-label="Steps and time">
      <dl className="columns">
        <div>
          <dt>The sensor counted today</dt>
          <dd>{formatNumber(getTodaySensorSteps(device))} steps</dd>
        </div>
        <div>
          <dt>The phone's clock</dt>
          <dd>{formatInstant(Date.now() + device.clockSkewMs, device.timeZone)}</dd>
        </div>
        <div>
          <dt>Next reminder</dt>
          <dd>{nextReminderTime ? formatInstant(nextReminderTime, device.timeZone) : 'None'}</dd>
        </div>
      </dl>
      <div className="columns">
        <ActionButton
          variant="primary"
          icon={Footprints}
          label="Walk 1,000 steps"
          isDisabled={isLoading}
          onClick={() => changeDevice(controls => addSteps(controls, 1000))}
        />
        <ActionButton
          variant="primary"
          icon={Sunrise}
          label="Move to the next day"
          isDisabled={isLoading}
          onClick={() => changeDevice(moveToNextDay)}
        />
      </div>
    </section>
  );
}
