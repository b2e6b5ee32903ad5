import capitalize from 'lodash/capitalize';
import Moon from 'lucide-react-native/icons/moon';
import Power from 'lucide-react-native/icons/power';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { SCENARIO_GROUPS } from '../scenarios';
import { ActionButton } from './ActionButton';
import type { Phone } from './usePhone';
import type { PhonePage } from './usePhonePage';

interface AppCardProps {
  phone: Phone;
  phonePage: PhonePage;
}

export function AppCard({ phone, phonePage }: AppCardProps): ReactElement {
  const isLoading = phone.controls === null;

  return (
    <section className="card">
      <h2>App</h2>
      <div className="field">
        <label htmlFor="scenario">Scenario</label>
        <select
          id="scenario"
          value={phonePage.scenarioName}
          onChange={event => phonePage.openScenario(event.target.value)}
        >
          <option value="">None: your own data</option>
          {Object.entries(SCENARIO_GROUPS).map(([groupName, scenarios]) => (
            <optgroup key={groupName} label={groupName}>
              {Object.keys(scenarios).map(name => (
                <option key={name} value={name}>
                  {capitalize(name.replaceAll('-', ' '))}
                </option>
              ))}
            </optgroup>
          ))}
        </select>
      </div>
      <div className="columns">
        <ActionButton
          icon={RotateCw}
          label="Relaunch"
          isDisabled={isLoading}
          onClick={() => phone.runCommand(controls => controls.relaunchApp())}
        />
        <ActionButton
          icon={Power}
          label="Close the app"
          isDisabled={isLoading}
          onClick={() => phone.runCommand(controls => controls.closeApp())}
        />
        <ActionButton
          icon={Moon}
          label="Background refresh"
          isDisabled={isLoading}
          onClick={() => phone.runCommand(controls => controls.runBackgroundRefresh())}
        />
        <ActionButton
          variant="destructive"
          icon={Trash}
          label="Start fresh"
          onClick={phonePage.resetProfile}
        />
      </div>
      <p>A scenario leaves your own data alone. Start fresh erases it and resets the phone.</p>
    </section>
  );
}
